// People who keep at it whatever happens to the servers, and remember what was acknowledged.
import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import {apiClient} from '../../server/testing/client.js';
import {liveSeminar} from '../../server/testing/seminars.js';
import {createShow} from '../../server/testing/show.js';
import {startDevice, until} from './device.js';
import {wholeThread} from './pair.js';

const PACE = 40;
const STRIDE = 5;

/** As the app does, takes a lost reply or a 5xx for being offline. Any refusal is a failure. */
async function insist(client, method, path, body) {
  let reply;
  await until(async () => {
    reply = await client.call(method, path, body).catch(() => ({status: 503}));
    return reply.status < 500;
  });
  assert.ok(reply.status < 300, `${method} ${path} gave ${reply.bytes}`);
  return reply.body;
}

/**
 * A visitor on `near` and a stand on `far` chat, while the visitor also edits their
 * card, votes and renews their sign-in. Each server is looked up by its `origin` at every
 * new connection, as a load balancer would.
 */
export async function startTraffic(t, near, far = near) {
  const show = await createShow(near);
  const [visitor, staff] = await Promise.all([
    show.join('visitor'),
    show.openStand('Lumen'),
  ]);
  const seminar = await liveSeminar(near, show);
  const question = await staff.must('POST', `${seminar.path}/questions`, {
    text: 'Why?',
  });
  const {id: conversationId} = await visitor.must(
    'POST',
    `${show.path}/conversations`,
    {
      exhibitorId: staff.exhibitorId,
    },
  );
  const conversationPath = `${show.path}/conversations/${conversationId}`;
  const devices = {
    a: await startDevice(t, near, show, visitor),
    b: await startDevice(t, far, show, staff),
  };
  devices.a.chat.threads.describe(await visitor.must('GET', conversationPath));
  devices.b.chat.threads.describe(await staff.must('GET', conversationPath));
  const [asVisitor, asStaff] = [devices.a, devices.b].map(({link, token}) =>
    apiClient(link.origin, token),
  );
  let {refreshToken} = visitor.session;

  const write = side => async n => {
    await devices[side].chat.send({conversationId}, {text: String(n)});
    await until(() => devices[side].outbox.length < STRIDE);
  };

  // Each writes through one server, and reads back through the other.
  const chores = {
    a: write('a'),
    b: write('b'),
    async card(n) {
      await insist(asVisitor, 'PUT', `${show.path}/card`, {title: String(n)});
      const {title} = await insist(
        apiClient(devices.b.link.origin, visitor.token),
        'GET',
        `${show.path}/card`,
      );
      assert.equal(title, String(n));
    },
    async vote(n) {
      const isFor = n % 2 === 0;
      await insist(
        asVisitor,
        isFor ? 'PUT' : 'DELETE',
        `${seminar.path}/questions/${question.id}/vote`,
      );
      const {items} = await insist(asStaff, 'GET', `${seminar.path}/questions`);
      assert.equal(items[0].upvotes, Number(isFor));
    },
    async signIn() {
      ({refreshToken} = await insist(asVisitor, 'POST', '/auth/refresh', {
        refreshToken,
      }));
    },
  };

  const done = Object.fromEntries(Object.keys(chores).map(name => [name, 0]));
  let isRunning = true;
  const running = Promise.all(
    Object.entries(chores).map(async ([name, chore]) => {
      while (isRunning) {
        await chore(done[name]);
        done[name] += 1;
        await setTimeout(PACE);
      }
    }),
  );
  running.catch(() => (isRunning = false));
  t.after(() => (isRunning = false));

  async function history(cursor = 0) {
    const {items, next} = await insist(
      asVisitor,
      'GET',
      `${conversationPath}/messages?cursor=${cursor}`,
    );
    return next ? [...items, ...(await history(next))] : items;
  }

  return {
    show,
    visitor,

    /** Waits until everyone has got more done than can wait in an outbox. */
    flows() {
      const before = {...done};
      const hasMoved = name => done[name] > before[name] + STRIDE;
      return Promise.race([
        running,
        until(() => Object.keys(done).every(hasMoved)),
      ]);
    },

    /** The server and both devices must hold every message once, in the order written. */
    async finish() {
      isRunning = false;
      await running;
      await until(
        () => devices.a.outbox.length + devices.b.outbox.length === 0,
      );
      const stored = await history();
      for (const side of ['a', 'b']) {
        assert.deepEqual(
          stored
            .filter(message => message.side === side)
            .map(({text}) => Number(text)),
          [...Array(done[side]).keys()],
        );
        assert.deepEqual(
          await wholeThread(devices[side], stored.length),
          stored,
        );
      }
      t.diagnostic(JSON.stringify(done));
    },
  };
}
