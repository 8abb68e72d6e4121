import assert from 'node:assert/strict';
import {test} from 'node:test';
import {filePath} from '@exhibition/rules/files';
import {startTestServer} from '../../testing/server.js';
import {firstSignIn} from '../../testing/show.js';
import {readFile} from '../../testing/uploads.js';
import {categories, stands} from './content/index.js';

test('a visitor finds every sample stand published, with pictures and a brochure', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const {signIns} = await server.services.sample.makeOnce();
  const {email, password} = signIns.find(({role}) => role === 'visitor');
  const visitor = await firstSignIn(server, email, password);
  const hall = `/events/${(await server.services.sample.find()).id}/exhibitors`;

  const list = await visitor.must('GET', hall);
  assert.equal(list.items.length, stands.length);
  assert.equal(
    new Set(list.items.map(({category}) => category)).size,
    categories.length,
  );
  for (const {
    id,
    logoUrl,
    bannerUrl,
    productImages: [first, second],
  } of list.items) {
    const {documents} = await visitor.must('GET', `${hall}/${id}`);
    const thumbs = [logoUrl, bannerUrl, first, second].map(url =>
      filePath(url, {thumb: true}),
    );
    for (const url of [...thumbs, documents[0].fileUrl]) {
      assert.equal((await readFile(visitor, url)).status, 200);
    }
  }
});
