// Sends bad input to every declared route and socket event. MALFORMED_EACH=10000 sends it all.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import fc from 'fast-check';
import WebSocket from 'ws';
import {reportedEventInput} from '@exhibition/rules/visits';
import {furnish} from '../testing/furnished.js';
import {BAD_TEXTS, malformed, sorted} from '../testing/malformed.js';
import {startTestServer} from '../testing/server.js';
import {createShow} from '../testing/show.js';

const EACH = Number(process.env.MALFORMED_EACH ?? 10);

const server = await startTestServer({CHAT_PER_MINUTE: '100000'});
const show = await createShow(server);
const [visitor, staff] = await Promise.all([
  show.join('visitor'),
  show.openStand('Acme'),
]);
const {known, socket, pathOf, callerOf} = await furnish(server, show, {
  visitor,
  staff,
  exhibitorId: staff.exhibitorId,
});
after(() => {
  socket.close();
  return server.close();
});
const {routes, socketEvents} = server.app.declared;

let seed = 0;
function some(items, count) {
  const length = Math.min(Math.ceil(count), items.length);
  const picks = fc.shuffledSubarray(items, {
    minLength: length,
    maxLength: length,
  });
  return fc.sample(fc.noBias(picks), {seed: ++seed, numRuns: 1})[0];
}

function inputsFor(schema) {
  const {passing, refused} = sorted(
    schema,
    some(malformed(schema, known), 6 * EACH),
  );
  return [...some(passing, EACH), ...some(refused, EACH / 5)];
}

/** A test that fails on any error in the log, and says which input came just before it. */
const survives = (name, send) =>
  test(name, async () => {
    const failures = [];
    let read = server.logs.length;
    const check = (what, input) => {
      const errors = server.logs
        .slice(read)
        .filter(line => JSON.parse(line).level >= 50);
      read = server.logs.length;
      if (errors.length > 0) {
        failures.push(`${what} ${JSON.stringify(input)?.slice(0, 200)}`);
      }
    };
    await send(check);
    await server.runJobs();
    check('timed work');
    assert.deepEqual(failures, []);
    await server.anonymous.must('GET', '/health');
  });

const asQuery = input =>
  new URLSearchParams(
    Object.entries(Object(input)).flatMap(([key, value]) =>
      [value]
        .flat()
        .map(one => [
          key,
          (typeof one === 'string' ? one : (JSON.stringify(one) ?? '')).slice(
            0,
            500,
          ),
        ]),
    ),
  );

survives('no socket event fails on a bad payload', async check => {
  for (const {name, payload} of socketEvents) {
    for (const input of payload ? inputsFor(payload) : [null, 'text']) {
      await socket.request(name, input);
      check(name, input);
    }
  }
});

survives(
  'frames that break the socket protocol end only their own connection',
  async check => {
    const auth = `40${JSON.stringify({token: visitor.token, eventId: show.id})}`;
    const frames = [
      ['40null'],
      ['40{"token":{"toString":1},"eventId":[]}'],
      ['40/other,{}'],
      ['42["hall:watch"]'],
      ...[
        '42',
        '42[]',
        '42[{"toString":1}]',
        '42["error"]',
        '42["disconnect"]',
        '43999[]',
        '4599-["x"]',
        '9',
        auth,
        Buffer.alloc(9),
        'x'.repeat(2e6),
      ].map(frame => [auth, frame]),
    ];
    for (const sequence of frames) {
      const wire = new WebSocket(
        `${server.origin}/socket.io/?EIO=4&transport=websocket`,
      );
      const closed = new Promise(resolve =>
        wire.on('close', resolve).on('error', () => {}),
      );
      for (const frame of sequence) {
        await once(wire, 'message');
        wire.send(frame);
      }
      wire.close();
      await closed;
      check('frames', sequence);
    }
    assert.deepEqual(await socket.request('hall:unwatch', {}), {});
  },
);

survives(
  'no row of a batch, which its route checks itself, makes it fail',
  async check => {
    for (const row of inputsFor(reportedEventInput)) {
      await visitor.call('POST', '/analytics', {
        eventId: show.id,
        events: [row],
      });
      check('row', row);
    }
  },
);

survives('no route fails on a bad query or field', async check => {
  // Changing the event can close it to the routes that follow.
  const isLast = ({name}) => Number(name === 'PATCH /events/:eventId');
  for (const route of [...routes].sort((a, b) => isLast(a) - isLast(b))) {
    const {name, method, url, query, body} = route;
    const {call} = callerOf(route);
    for (const input of query ? inputsFor(query) : []) {
      await call(method, `${pathOf(url)}?${asQuery(input)}`);
      check(name, input);
    }
    for (const input of body ? inputsFor(body) : []) {
      await call(method, pathOf(url), input);
      check(name, input);
    }
  }
  const {startsAt, endsAt, status} = show.event;
  await show.organiser.must('PATCH', show.path, {startsAt, endsAt, status});
});

survives('no route fails on a bad address', async check => {
  const parts = [
    '%',
    '%ff',
    ...BAD_TEXTS.map(text =>
      encodeURIComponent(text.slice(0, 150).toWellFormed()),
    ),
  ];
  for (const route of routes) {
    for (const [, name] of route.url.matchAll(/:(\w+)/g)) {
      // Ids are all checked in one place.
      const count = /^id$|Id$/.test(name) ? 1 : EACH;
      for (const part of some(parts.filter(Boolean), count)) {
        await callerOf(route).call(
          route.method,
          pathOf(route.url, {[name]: part}),
        );
        check(route.name, {[name]: part});
      }
    }
  }
});

const part = (disposition, content) =>
  `--b\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const FILE = 'name="file"; filename="a"';
const FIELDS =
  part('name="eventId"', show.id) + part('name="purpose"', 'photo');
const BROKEN_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['text/plain', 'words'],
  ['nonsense', 'words'],
];
const BROKEN_FORMS = [
  ['multipart/form-data', 'no boundary'],
  ...[
    '',
    '--b--',
    '--b\r\nno header',
    `${FIELDS}--b--`,
    FIELDS + part(FILE, 'cut short'),
    `${FIELDS}${part(FILE, '')}--b--`,
    `${FIELDS}${part(FILE, 'PK\x03\x04\0\0')}--b--`,
    `${FIELDS}${FIELDS}${part(FILE, 'one')}${part(FILE, 'two')}--b--`,
    `${part('name="__proto__"', 'x')}${part(FILE, '\0')}--b--`,
  ].map(form => ['multipart/form-data; boundary=b', form]),
];

survives('no route fails on a broken body', async check => {
  for (const route of routes.filter(({body, upload}) => body || upload)) {
    const all = [...BROKEN_BODIES, ...BROKEN_FORMS];
    for (const [type, body] of route.upload ? all : some(all, EACH / 5)) {
      const reply = await fetch(`${server.origin}/api${pathOf(route.url)}`, {
        method: route.method,
        headers: {
          authorization: `Bearer ${callerOf(route).token}`,
          'content-type': type,
        },
        body,
      });
      await reply.arrayBuffer();
      check(route.name, body);
    }
  }
});
