// Turns a drawn model into a binary glTF file with one scene for each level of detail.
import {Document, NodeIO} from '@gltf-transform/core';
import sharp from 'sharp';
import {Color, Triangle, Vector3} from 'three';
import {LEVELS} from '../dimensions.js';
import {FINISHES} from './finishes.js';
import {LIGHT_MAP_SIDE, bakeLightMap} from './lightMap.js';

const shorts = values => Uint16Array.from(values, v => Math.round(v * 65535));

function trianglesOf(surfaces, level) {
  const [positions, lightUvs, pictureUvs, indices] = [[], [], [], []];
  for (const {at, mesh, patch} of surfaces) {
    const {corners, triangles} = mesh(level);
    const points = corners.map(corner => at(...corner));
    const first = positions.length / 3;
    corners.forEach(([u, v], n) => {
      positions.push(...points[n][0]);
      // From the middle of the first texel to the middle of the last, clear of the neighbours.
      lightUvs.push(
        (patch.x + 0.5 + u * (patch.width - 1)) / LIGHT_MAP_SIDE,
        (patch.y + 0.5 + v * (patch.height - 1)) / LIGHT_MAP_SIDE,
      );
      pictureUvs.push(u, 1 - v);
    });
    for (const triangle of triangles) {
      const [u, v] = [0, 1].map(axis =>
        triangle.reduce((sum, n) => sum + corners[n][axis] / 3, 0),
      );
      const facing = new Triangle(...triangle.map(n => points[n][0]))
        .getNormal(new Vector3())
        .dot(at(u, v)[1]);
      const wound = facing > 0 ? triangle : triangle.toReversed();
      indices.push(...wound.map(n => first + n));
    }
  }
  return {positions, lightUvs, pictureUvs, indices};
}

export async function toGlb(model) {
  const document = new Document();
  const buffer = document.createBuffer();
  const raw = {width: LIGHT_MAP_SIDE, height: LIGHT_MAP_SIDE, channels: 1};
  const lightMap = document
    .createTexture('light')
    .setMimeType('image/png')
    .setImage(
      await sharp(bakeLightMap(model), {raw})
        .toColourspace('b-w')
        .png()
        .toBuffer(),
    );
  const accessor = (type, array) =>
    document.createAccessor('', buffer).setType(type).setArray(array);
  const uvs = values => accessor('VEC2', shorts(values)).setNormalized(true);

  const meshes = LEVELS.map(level => {
    const mesh = document.createMesh(level);
    document.createScene(level).addChild(document.createNode().setMesh(mesh));
    return mesh;
  });
  document.getRoot().setDefaultScene(document.getRoot().listScenes()[0]);

  for (const finish of new Set(model.surfaces.map(each => each.finish))) {
    const {colour, ...extras} = FINISHES[finish];
    const material = document
      .createMaterial(finish)
      .setBaseColorFactor([...new Color(colour), 1])
      .setEmissiveFactor(extras.glows ? [...new Color(colour)] : [0, 0, 0])
      .setMetallicFactor(0)
      .setOcclusionTexture(lightMap)
      .setExtras(extras);
    meshes.forEach((mesh, level) => {
      const {positions, lightUvs, pictureUvs, indices} = trianglesOf(
        model.surfaces.filter(
          each => each.finish === finish && level <= each.lastLevel,
        ),
        level,
      );
      if (indices.length > 0) {
        mesh.addPrimitive(
          document
            .createPrimitive()
            .setMaterial(material)
            .setIndices(accessor('SCALAR', Uint16Array.from(indices)))
            .setAttribute(
              'POSITION',
              accessor('VEC3', Float32Array.from(positions)),
            )
            .setAttribute('TEXCOORD_0', uvs(lightUvs))
            .setAttribute(
              'TEXCOORD_1',
              extras.picture ? uvs(pictureUvs) : null,
            ),
        );
      }
    });
  }
  return new NodeIO().writeBinary(document);
}
