import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {DAY, MINUTE, toIso} from '@exhibition/rules/time';
import {cardShow, namesOf} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';
import {signIn} from '../../testing/show.js';

const server = await startTestServer();
after(server.close);
const {db} = server.services;

const rowsOf = (table, show) =>
  db.selectFrom(table).selectAll().where('eventId', '=', show.id).execute();

const noticeKinds = async person =>
  (await person.does('GET', '/notices')).items
    .filter(({read}) => !read)
    .map(({kind}) => kind);

async function twoListed() {
  const show = await cardShow(server);
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map(name => show.visitor(name, {listed: true})),
  );
  return {show, ana, ben};
}

test('a scan swaps at once, tells both sides and counts once', async t => {
  const {show, ana, ben} = await twoListed();
  const sockets = await Promise.all([ana, ben].map(show.socket));
  sockets.forEach(socket => t.after(socket.close));
  const code = await ben.code();
  assert.match(code, /^[A-Z2-9]{10}$/);

  const swap = await ana.ask({code: `  ${code.toLowerCase()} `});
  assert.equal(swap.status, 'accepted');
  for (const socket of sockets) {
    assert.equal((await socket.next('swap:update')).id, swap.id);
  }
  assert.deepEqual(namesOf(await ana.contacts()), ['Ben']);
  assert.deepEqual(namesOf(await ben.contacts()), ['Ana']);
  assert.equal((await sockets[1].next('notice:new')).data.name, 'Ana');

  assert.equal((await ana.ask({code})).id, swap.id);
  assert.equal((await sockets[1].next('notice:new')).kind, 'cards_scanned');
  await ana.does('DELETE', `/contacts/${ben.id}`);
  await ben.scan(ana);
  assert.equal((await rowsOf('analyticsEvents', show)).length, 1);
});

test('a bad code says what is wrong with it', async () => {
  const {ana, ben} = await twoListed();
  const problemWith = async code =>
    (await ana.fails('POST', '/swaps', {code})).fields.code.code;
  const stranger = await (await cardShow(server)).visitor('Elsewhere');
  const code = await ben.code();

  assert.equal(await problemWith('https://example.com/menu'), 'not_a_code');
  assert.equal(await problemWith('AAAAAAAAAA'), 'code_unknown');
  assert.equal(await problemWith(await ana.code()), 'code_own');
  assert.equal(await problemWith(await stranger.code()), 'code_foreign');
  server.advance(10 * MINUTE);
  assert.equal(await problemWith(code), 'code_expired');
  assert.deepEqual(await ana.contacts(), []);
});

test('wrong codes are limited, for the guesser alone', async () => {
  const {ana, ben} = await twoListed();
  for (let guess = 0; guess < 10; guess += 1) {
    await ana.fails('POST', '/swaps', {code: `AAAAAAAAA${guess}`});
  }
  const refused = await ana.fails('POST', '/swaps', {code: await ben.code()});
  assert.equal(refused.error, 'rate_limited');
  assert.equal((await ben.scan(ana)).status, 'accepted');
});

test('a request waits for an answer, and cannot be repeated', async t => {
  const {show, ana, ben} = await twoListed();
  const socket = await show.socket(ben);
  t.after(socket.close);
  const {id, status} = await ana.ask({toUserId: ben.id});
  assert.equal(status, 'pending');
  assert.equal((await socket.next('swap:request')).id, id);
  assert.deepEqual(await ana.fails('POST', '/swaps', {toUserId: ben.id}), {
    error: 'duplicate_request',
  });
  assert.deepEqual(namesOf((await ben.does('GET', '/swaps')).incoming), [
    'Ana',
  ]);
  assert.deepEqual(namesOf((await ana.does('GET', '/swaps')).outgoing), [
    'Ben',
  ]);
  assert.deepEqual(await noticeKinds(ben), ['cards_request']);
  assert.deepEqual(await ana.contacts(), []);
  assert.equal((await ana.tries('POST', `/swaps/${id}/accept`)).status, 404);

  await ben.does('POST', `/swaps/${id}/accept`);
  const again = await ben.does('POST', `/swaps/${id}/accept`);
  assert.equal(again.status, 'accepted');
  assert.deepEqual(namesOf(await ana.contacts()), ['Ben']);
  assert.deepEqual(await noticeKinds(ana), ['cards_accepted']);
  assert.deepEqual(await noticeKinds(ben), []);
});

test('someone who is not listed looks like nobody', async () => {
  const {show, ana} = await twoListed();
  const hidden = await show.visitor('Hidden');
  for (const toUserId of [hidden.id, randomUUID()]) {
    assert.deepEqual(await ana.fails('POST', '/swaps', {toUserId}), {
      error: 'not_found',
    });
  }
  await hidden.ask({toUserId: ana.id});
  assert.equal((await ana.ask({toUserId: hidden.id})).status, 'accepted');
});

test('crossing requests and scans at one moment give one swap', async () => {
  const show = await cardShow(server);
  const staff = await show.stand('Acme', 'Sam');
  const guests = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name => show.visitor(name, {listed: true})),
  );
  const staffCode = await staff.code();
  await Promise.all(
    guests.map(async (guest, index) => {
      const requests = [
        [guest, {toUserId: staff.id}],
        [staff, {toUserId: guest.id}],
        [guest, {exhibitorId: staff.exhibitorId}],
      ];
      const scans = [
        [guest, {code: staffCode}],
        [staff, {code: await guest.code()}],
      ];
      await Promise.all(
        [...requests, ...(index % 2 ? scans : [])].map(([person, target]) =>
          person.ask(target),
        ),
      );
    }),
  );
  const swaps = await rowsOf('cardSwaps', show);
  assert.deepEqual(
    swaps.map(({status}) => status),
    guests.map(() => 'accepted'),
  );
  assert.equal((await rowsOf('analyticsEvents', show)).length, guests.length);
  assert.deepEqual(namesOf(await staff.leads('?sort=name')), [...'ABCD']);
});

test('a request to a stand goes to its team, and the first to accept answers', async t => {
  const show = await cardShow(server);
  const team = [
    await show.stand('Acme', 'Sam'),
    await show.colleague('Acme', 'Cleo'),
  ];
  const rival = await show.stand('Rival', 'Rita');
  const ana = await show.visitor('Ana');
  const socket = await show.socket(team[1]);
  t.after(socket.close);

  const {exhibitorId} = team[0];
  const {id} = await ana.ask({exhibitorId});
  assert.equal((await socket.next('swap:request')).id, id);
  assert.equal((await rival.tries('POST', `/swaps/${id}/accept`)).status, 404);
  const answers = await Promise.all(
    team.map(member => member.tries('POST', `/swaps/${id}/accept`)),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 404]);
  assert.equal((await socket.next('swap:update')).status, 'accepted');
  assert.equal((await ana.contacts()).length, 1);
  for (const member of team) {
    assert.deepEqual(namesOf(await member.leads()), ['Ana']);
    assert.deepEqual(await noticeKinds(member), []);
  }
  assert.equal((await ana.ask({exhibitorId})).id, id);
  const [counted] = await rowsOf('analyticsEvents', show);
  assert.deepEqual(
    [counted.type, counted.userId, counted.exhibitorId],
    ['card_swap', ana.id, exhibitorId],
  );
});

test('either side of a thread can ask, unless it is blocked', async () => {
  const show = await cardShow(server);
  const staff = await show.stand('Acme', 'Sam');
  const ana = await show.visitor('Ana');
  const {id: conversationId} = await ana.does('POST', '/conversations', {
    exhibitorId: staff.exhibitorId,
  });
  await ana.does('PUT', `/conversations/${conversationId}/block`);
  const refused = await staff.fails('POST', '/swaps', {conversationId});
  assert.equal(refused.error, 'blocked');
  await ana.does('DELETE', `/conversations/${conversationId}/block`);

  assert.equal((await staff.ask({conversationId})).status, 'pending');
  assert.equal((await ana.ask({conversationId})).status, 'accepted');
  assert.equal((await staff.leads())[0].source, 'chat');
});

test('outside the live event swaps stop, and contacts, notes and exports go on', async () => {
  const {show, ana, ben} = await twoListed();
  const code = await ben.code();
  await ana.ask({code});
  await show.organiser.must('PATCH', show.path, {endsAt: toIso(server.now())});
  const refused = await ana.fails('POST', '/swaps', {code});
  assert.equal(refused.error, 'event_not_live');
  await ana.does('PUT', `/contacts/${ben.id}/note`, {note: 'Call in May'});
  const {bytes} = await ana.tries('GET', '/contacts.csv');
  assert.match(bytes.toString(), /Ben.*Call in May/);
});

test('whoever was declined waits a day, and a withdrawn request does not', async () => {
  const {show, ana, ben} = await twoListed();
  const target = {toUserId: ben.id};
  const {id} = await ana.ask(target);
  await ana.does('DELETE', `/swaps/${id}`);
  assert.deepEqual(await noticeKinds(ben), []);
  await ana.ask(target);
  await ben.does('POST', `/swaps/${id}/decline`);
  assert.equal((await ben.tries('POST', `/swaps/${id}/accept`)).status, 404);
  assert.deepEqual(await ana.fails('POST', '/swaps', target), {
    error: 'duplicate_request',
    declined: true,
  });
  server.advance(DAY);
  const later = show.equip(await signIn(server, ana.email));
  assert.equal((await later.ask(target)).status, 'pending');
});
