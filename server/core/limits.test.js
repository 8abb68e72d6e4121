import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {standChat} from '../testing/chat.js';
import {startTestServer} from '../testing/server.js';
import {readFile, uploadSample} from '../testing/uploads.js';

const server = await startTestServer({REQUESTS_PER_MINUTE: '2000'});
after(server.close);

test('a runaway client is stopped, and nobody else at its address', async t => {
  const {show, visitor, staff} = await standChat(t, server);
  const photo = await uploadSample(visitor, show.id, 'photo');
  const ask = count =>
    Promise.all(
      Array.from({length: count}, () =>
        visitor.socket.request('hall:unwatch', {}),
      ),
    );
  assert.ok((await ask(1990)).every(({error}) => !error));
  assert.equal((await ask(20)).at(-1).error, 'rate_limited');

  const {status, headers} = await visitor.call('GET', show.path);
  assert.equal(status, 429);
  assert.ok(headers.get('retry-after') > 0);
  await staff.must('GET', show.path);
  assert.equal((await readFile(visitor, photo)).status, 200);
  assert.ok((await visitor.say('Chat has a limit of its own')).message);
});
