import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NodeIO, getBounds} from '@gltf-transform/core';
import validator from 'gltf-validator';
import {TEMPLATES} from '@exhibition/rules/stands';
import {bundleModels} from '../bundle.js';
import {BOOTH, LEVELS} from '../dimensions.js';

const models = await bundleModels();
const read = async name =>
  (await new NodeIO().readBinary(models[name])).getRoot();

for (const name of Object.keys(models)) {
  test(`the Khronos validator has no error or warning for ${name}`, async () => {
    const {issues} = await validator.validateBytes(
      new Uint8Array(models[name]),
    );
    assert.deepEqual(
      issues.messages.filter(({severity}) => severity <= 1),
      [],
    );
  });
}

for (const name of TEMPLATES) {
  test(`${name} stays on its plot and takes all of a stand's look`, async () => {
    const root = await read(name);
    assert.deepEqual(
      root.listScenes().map(scene => scene.getName()),
      LEVELS,
    );
    const {min, max} = getBounds(root.getDefaultScene());
    assert.ok(Math.max(-min[0], max[0]) < BOOTH.width / 2 + 0.1);
    assert.ok(Math.max(-min[2], max[2]) < BOOTH.depth / 2 + 0.1);

    const taken = root
      .listMaterials()
      .map(material => material.getExtras())
      .map(({picture, paint}) => picture ?? paint);
    assert.deepEqual([...new Set(taken.filter(Boolean))].sort(), [
      'banner',
      'logo',
      'name',
      'primary',
      'product1',
      'product2',
      'product3',
      'secondary',
    ]);
  });
}
