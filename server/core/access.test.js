// Calls every declared route and socket event as every kind of caller.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import Fastify from 'fastify';
import {DAY, toIso} from '@exhibition/rules/time';
import {apiClient} from '../testing/client.js';
import {startTestServer} from '../testing/server.js';
import {createShow, newAdmin, signIn} from '../testing/show.js';
import {route, serveRoutes} from './routes.js';

const server = await startTestServer();
after(server.close);

const show = await createShow(server);
const elsewhere = await createShow(server);
const staff = await show.openStand('Acme');

const pending = await show.invite('visitor');
const revoked = await show.join('visitor');
await show.organiser.must(
  'DELETE',
  `${show.path}/invitations/${revoked.invitationId}`,
);
const locked = await elsewhere.join('visitor');
await show.invite('visitor', {email: locked.email});

const callers = {
  anonymous: server.anonymous,
  forged: apiClient(server.origin, `${staff.token}x`),
  readToken: apiClient(server.origin, staff.session.readToken),
  pending: await signIn(server, pending.email, pending.password),
  stranger: await elsewhere.join('organiser'),
  admin: await newAdmin(server),
  revoked,
  locked,
  visitor: await show.join('visitor'),
  rival: await show.openStand('Rival'),
  staff,
  organiser: await show.join('organiser'),
};

// Spelt out here, so that a slip in the policies cannot agree with itself.
const UNSIGNED = {
  anonymous: 'invalid_token',
  forged: 'invalid_token',
  readToken: 'invalid_token',
};
const UNREADY = {...UNSIGNED, pending: 'must_change_password'};
const UNINVITED = {
  ...UNREADY,
  stranger: 'not_found',
  admin: 'not_found',
  revoked: 'no_active_invitation',
};
const OUTSIDE = {...UNINVITED, locked: 'invitation_locked'};
const forbid = (...names) =>
  Object.fromEntries(names.map(name => [name, 'forbidden']));
const REFUSED = {
  public: {},
  passwordPending: UNSIGNED,
  signedIn: UNREADY,
  reader: UNREADY,
  admin: {
    ...UNREADY,
    ...forbid(
      'stranger',
      'revoked',
      'locked',
      'visitor',
      'rival',
      'staff',
      'organiser',
    ),
  },
  invited: UNINVITED,
  invitee: OUTSIDE,
  exhibitor: {...OUTSIDE, ...forbid('visitor', 'organiser')},
  standStaff: {...OUTSIDE, ...forbid('visitor', 'rival', 'organiser')},
  organiser: {...OUTSIDE, ...forbid('visitor', 'rival', 'staff')},
};
const ACCESS_ERRORS = [
  'must_change_password',
  'no_active_invitation',
  'invitation_locked',
  'forbidden',
];

// A read token serves any event, so a reader's route within one checks the invitation itself.
const refusedBy = ({access, url}) =>
  access === 'reader' && url.includes(':eventId') ? OUTSIDE : REFUSED[access];

const target = {eventId: show.id, exhibitorId: staff.exhibitorId};

function callRoute({method, url}, name) {
  const caller = callers[name];
  const params = {...target, readToken: caller.session?.readToken ?? 'none'};
  const path = url.replace(/:(\w+)/g, (_, key) => params[key] ?? randomUUID());
  return caller.call(
    method,
    path,
    ['GET', 'DELETE'].includes(method) ? undefined : target,
  );
}

for (const declaration of server.app.declared.routes) {
  test(`${declaration.name} is for ${declaration.access}`, async () => {
    for (const name of Object.keys(callers)) {
      const {status, body} = await callRoute(declaration, name);
      const expected = refusedBy(declaration)[name];
      const seen = `${name} got ${status} ${body.error}`;
      if (expected) {
        assert.equal(body.error, expected, seen);
      } else {
        const isSignedOut = status === 401 && declaration.access !== 'public';
        assert.ok(
          status < 500 && !isSignedOut && !ACCESS_ERRORS.includes(body.error),
          seen,
        );
      }
    }
  });
}

test('an event id that is no text is not found', async () => {
  const refusal = await staff.refusal('POST', '/analytics', {
    eventId: {toString: 1},
    events: [],
  });
  assert.equal(refusal.error, 'not_found');
});

test('only the documented routes are public', () => {
  const open = server.app.declared.routes.filter(
    ({access}) => access === 'public',
  );
  assert.deepEqual(open.map(({url}) => url).sort(), [
    '/auth/forgot',
    '/auth/login',
    '/auth/logout',
    '/auth/refresh',
    '/auth/reset',
    '/health',
    '/openapi.json',
  ]);
});

test('sockets admit invitees only, and each event keeps to its policy', async () => {
  for (const [name, caller] of Object.entries(callers)) {
    if (OUTSIDE[name]) {
      await assert.rejects(show.socket(caller), {message: OUTSIDE[name]});
      continue;
    }
    const socket = await show.socket(caller);
    for (const declaration of server.app.declared.socketEvents) {
      const {error} = await socket.request(declaration.name, target);
      const isAllowed = error !== 'forbidden' && error !== 'server_error';
      assert.equal(
        isAllowed,
        !REFUSED[declaration.access][name],
        `${declaration.name} as ${name}: ${error}`,
      );
    }
    assert.deepEqual(await socket.request('constructor', {}), {
      error: 'not_found',
    });
    socket.close();
  }
});

test('whatever needs a live event is refused outside it', async () => {
  const times = {
    startsAt: toIso(server.now() + DAY),
    endsAt: toIso(server.now() + 2 * DAY),
  };
  await show.organiser.must('PATCH', show.path, times);
  const {routes, socketEvents} = server.app.declared;
  const nameFor = ({access}) =>
    access === 'organiser' ? 'organiser' : 'staff';
  for (const declaration of routes.filter(({live}) => live)) {
    const {body} = await callRoute(declaration, nameFor(declaration));
    assert.equal(body.error, 'event_not_live', declaration.name);
  }
  for (const declaration of socketEvents.filter(({live}) => live)) {
    const socket = await show.socket(callers[nameFor(declaration)]);
    assert.deepEqual(await socket.request(declaration.name, target), {
      error: 'event_not_live',
    });
    socket.close();
  }
});

test('a route without a policy stops the server at start', async () => {
  const declarations = [route('GET /secret', {summary: 'Forgotten'}, () => {})];
  const app = Fastify().register(serveRoutes, {
    declarations,
    services: server.services,
  });
  await assert.rejects(
    app.ready(),
    /GET \/secret declares no usable access policy/,
  );
});
