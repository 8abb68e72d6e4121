import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {cardShow} from '../../testing/cards.js';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const open = (show, person, body) =>
  person.call('POST', `${show.path}/conversations`, body);

async function say(show, person, conversationId, text) {
  const socket = await show.socket(person);
  return socket
    .request('message:send', {conversationId, clientId: text, text})
    .finally(socket.close);
}

test('two people chat in private, for as long as they are contacts', async () => {
  const show = await cardShow(server);
  const [ana, staff] = [
    await show.visitor('Ana'),
    await show.stand('Acme', 'Sam'),
  ];
  const colleague = await show.colleague('Acme', 'Cleo');
  assert.equal((await open(show, ana, {userId: staff.id})).status, 404);

  await ana.scan(staff);
  const [one, other] = await Promise.all([
    open(show, ana, {userId: staff.id}),
    open(show, staff, {userId: ana.id}),
  ]);
  const {id, kind, peer} = other.body;
  assert.deepEqual(
    [one.body.id, kind, peer.name, peer.timezone],
    [id, 'direct', 'Ana', null],
  );
  assert.equal((await say(show, ana, id, 'Hello')).message.seq, 1);
  assert.equal((await say(show, colleague, id, 'Me too')).error, 'not_found');

  await ana.does('DELETE', `/contacts/${staff.id}`);
  assert.equal((await say(show, ana, id, 'Hello')).message.seq, 1, 'a resend');
  const socket = await show.socket(staff);
  const {people} = await socket
    .request('chat:watch', {conversationIds: [id]})
    .finally(socket.close);
  assert.deepEqual(people, {});
  assert.equal((await say(show, staff, id, 'Come back')).error, 'forbidden');
  assert.equal(
    (await staff.does('GET', `/conversations/${id}/messages`)).items.length,
    1,
  );
});

test('a stand can write first only to someone who shared their card with it', async () => {
  const show = await cardShow(server);
  const [ana, staff, rival] = [
    await show.visitor('Ana'),
    await show.stand('Acme', 'Sam'),
    await show.stand('Rival', 'Rita'),
  ];
  await ana.scan(staff);
  const asStand = {userId: ana.id, asStand: true};
  assert.equal((await open(show, rival, asStand)).status, 404);
  const {body} = await open(show, staff, asStand);
  assert.equal(
    (await open(show, ana, {exhibitorId: staff.exhibitorId})).body.id,
    body.id,
  );
});

test('a chat counts as started once, at its first words and not at a note', async () => {
  const show = await cardShow(server);
  const [ana, {exhibitorId}] = [
    await show.visitor('Ana'),
    await show.stand('Acme', 'Sam'),
  ];
  const {access, chat, db} = server.services;
  const starts = async () =>
    (
      await db
        .selectFrom('analyticsEvents')
        .select('id')
        .where(eb => eb.and({exhibitorId, type: 'chat_start'}))
        .execute()
    ).length;

  const caller = await access.enter({userId: ana.id}, show.id);
  const {conversationId} = await chat.postNote(
    caller,
    {userId: ana.id, exhibitorId},
    'note',
    {meeting: {id: randomUUID()}},
  );
  assert.equal(await starts(), 0);
  await Promise.all([
    say(show, ana, conversationId, 'One'),
    say(show, ana, conversationId, 'Two'),
  ]);
  assert.equal(await starts(), 1);
});
