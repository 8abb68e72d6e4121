import assert from 'node:assert/strict';
import {once} from 'node:events';
import net from 'node:net';
import {after, test} from 'node:test';
import {launchServer, sampleSignIns} from './testing/server.js';
import {PASSWORD, firstSignIn, newAdmin, signIn} from './testing/show.js';

const server = await launchServer({SAMPLE_SHOW: 'on'});
after(server.close);

test('`admin` creates and resets an admin while the server runs', async () => {
  const email = 'ana@example.com';
  const admin = await firstSignIn(
    server,
    email,
    await server.makeAdmin(' Ana@Example.com'),
  );
  assert.equal((await admin.must('GET', '/me')).isAdmin, true);

  const again = await server.makeAdmin(email);
  assert.equal(
    (await admin.refusal('POST', '/auth/refresh', admin.session)).error,
    'invalid_token',
  );
  await assert.rejects(signIn(server, email, PASSWORD), /invalid_credentials/);
  assert.equal(
    (await signIn(server, email, again)).session.mustChangePassword,
    true,
  );
  await assert.rejects(
    server.cli('admin', 'ana'),
    /"ana" is not an email address/,
  );
});

test('a silent connection does not keep the server from stopping', async () => {
  const other = await launchServer();
  const silent = net.connect(other.env.PORT, '127.0.0.1').on('error', () => {});
  await once(silent, 'connect');
  await other.close();
  await assert.rejects(fetch(other.origin));
});

test('the sample show is made once, is live, and never returns after its removal', async () => {
  const signIns = sampleSignIns(server.output);
  assert.deepEqual(Object.keys(signIns), ['organiser', 'exhibitor', 'visitor']);
  await server.restart();
  assert.deepEqual(sampleSignIns(server.output), {});

  const people = {};
  for (const [role, {email, password}] of Object.entries(signIns)) {
    people[role] = await firstSignIn(server, email, password);
    const {items, now} = await people[role].must('GET', '/events');
    assert.deepEqual(
      items.map(event => [event.role, event.status]),
      [[role, 'open']],
    );
    assert.ok(items[0].startsAt <= now && now < items[0].endsAt);
  }
  const {id} = await people.organiser.must('GET', '/sample-show');
  assert.equal(
    (await people.visitor.must('GET', `/events/${id}/exhibitors`)).items.length,
    24,
  );
  assert.equal(
    (await people.exhibitor.refusal('DELETE', '/sample-show')).error,
    'not_found',
  );

  await (await newAdmin(server)).must('DELETE', '/sample-show');
  await assert.rejects(
    signIn(server, signIns.visitor.email),
    /invalid_credentials/,
  );
  await server.restart();
  assert.doesNotMatch(server.output, /sample/);
});
