import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {filePath} from '@exhibition/rules/files';
import {startTestServer} from '../../testing/server.js';
import {firstSignIn} from '../../testing/show.js';
import {readFile} from '../../testing/uploads.js';
import {categories, stands, talks} from './content/index.js';

const server = await startTestServer();
after(server.close);
const {signIns} = await server.services.sample.makeOnce();
const show = `/events/${(await server.services.sample.find()).id}`;

function enterAs(wanted) {
  const {email, password} = signIns.find(({role}) => role === wanted);
  return firstSignIn(server, email, password);
}
const visitor = await enterAs('visitor');

test('a visitor finds every sample stand published, with pictures and a brochure', async () => {
  const hall = `${show}/exhibitors`;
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

test('the schedule opens with a recording, and a talk that the exhibitor can start at once', async () => {
  const {items} = await visitor.must('GET', `${show}/seminars`);
  assert.equal(items.length, talks.length);
  const [recorded, next] = items;
  assert.equal(recorded.state, 'ended');
  assert.ok(recorded.recordingUrl);

  const exhibitor = await enterAs('exhibitor');
  const live = await exhibitor.must(
    'POST',
    `${show}/seminars/${next.id}/start`,
  );
  assert.equal(live.state, 'live');
});
