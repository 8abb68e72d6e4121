import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {DAY, toIso} from '@exhibition/rules/time';
import {standChat} from '../../testing/chat.js';
import {launchServer, startTestServer} from '../../testing/server.js';

const server = await startTestServer({CHAT_PER_MINUTE: '1000'});
after(server.close);

const numbers = length => Array.from({length}, (_, n) => String(n + 1));

test('a message reaches the visitor and the whole team, and nobody else', async t => {
  const {show, visitor, staff, colleague, path, id, member} = await standChat(
    t,
    server,
  );
  const rival = await member(await show.openStand('Rival'));
  const {message} = await visitor.say(' Do you ship to <Oman>? ');
  assert.deepEqual(
    [message.seq, message.senderId, message.text],
    [1, visitor.id, 'Do you ship to <Oman>?'],
  );
  for (const person of [visitor, staff, colleague]) {
    assert.deepEqual(await person.socket.next('message:new'), message);
    assert.deepEqual(
      (await person.must('GET', `${path}/messages?after=0`)).items,
      [message],
    );
  }
  assert.deepEqual(await rival.say('Hello'), {error: 'not_found'});
  assert.deepEqual(
    rival.socket.received.filter(([name]) => name === 'message:new'),
    [],
  );
  for (const outsider of [rival, show.organiser]) {
    for (const part of ['', '/messages', '/files']) {
      assert.equal(
        (await outsider.refusal('GET', path + part)).error,
        'not_found',
      );
    }
  }
  const again = () =>
    visitor.must('POST', `${show.path}/conversations`, {
      exhibitorId: staff.exhibitorId,
    });
  assert.deepEqual(
    (await Promise.all([again(), again()])).map(found => found.id),
    [id, id],
  );
});

test('hundreds of unacknowledged messages from two sides keep their order, without gaps', async t => {
  const {visitor, staff, path, history} = await standChat(t, server);
  await Promise.all(
    numbers(300).flatMap(text => [visitor.say(text), staff.say(text)]),
  );
  const messages = await history();
  assert.deepEqual(
    messages.map(({seq}) => String(seq)),
    numbers(600),
  );
  for (const side of ['a', 'b']) {
    assert.deepEqual(
      messages.filter(message => message.side === side).map(({text}) => text),
      numbers(300),
    );
  }
  const seqs = async query =>
    (await staff.must('GET', `${path}/messages?${query}`)).items.map(
      ({seq}) => seq,
    );
  assert.deepEqual((await seqs('before=0')).slice(-2), [599, 600]);
  assert.deepEqual(await seqs('before=3'), [1, 2]);
});

test('a repeat in the same batch is stored once and fails nobody', async t => {
  const {visitor, staff, history} = await standChat(t, server);
  const clientId = 'the same';
  const replies = await Promise.all([
    visitor.say('one', {clientId}),
    visitor.say('one', {clientId}),
    staff.say('mine', {clientId}),
    visitor.say('two'),
  ]);
  assert.deepEqual(replies[0], replies[1]);
  assert.deepEqual((await history()).map(({text}) => text).sort(), [
    'mine',
    'one',
    'two',
  ]);
});

test('a message resent after a crash, and after the show, is the same message', async t => {
  const killable = await launchServer();
  t.after(killable.close);
  const {show, visitor, history, member} = await standChat(t, killable);
  const {message} = await visitor.say('Are you there?', {clientId: 'c1'});
  await killable.restart('SIGKILL');
  const returned = await member(visitor);
  assert.deepEqual(await returned.say('Are you there?', {clientId: 'c1'}), {
    message,
  });

  await show.organiser.must('PATCH', show.path, {
    endsAt: toIso(Date.now() - DAY),
  });
  assert.deepEqual(await returned.say('Are you there?', {clientId: 'c1'}), {
    message,
  });
  assert.deepEqual(await returned.say('Too late'), {error: 'event_not_live'});
  assert.deepEqual(await history(), [message]);
});

test('bad messages are refused by name, and the next one goes through', async t => {
  const {visitor, id} = await standChat(t, server);
  assert.deepEqual((await visitor.say('😀'.repeat(4001))).fields, {
    text: {code: 'too_long', max: 4000},
  });
  assert.equal((await visitor.say('x'.repeat(500_000))).error, 'invalid');
  assert.deepEqual((await visitor.say(' \n\0')).fields, {
    text: {code: 'required'},
  });
  for (const payload of [
    null,
    'text',
    [],
    {constructor: 1},
    {conversationId: id, clientId: {}, text: []},
  ]) {
    assert.equal(
      (await visitor.socket.request('message:send', payload)).error,
      'invalid',
    );
  }
  assert.equal((await visitor.say('😀'.repeat(4000))).message.seq, 1);
});

test('a flood is refused, and harms nobody else', async t => {
  const strict = await startTestServer();
  t.after(strict.close);
  const {visitor, staff} = await standChat(t, strict);
  const replies = await Promise.all(
    numbers(130).map(text => visitor.say(text)),
  );
  assert.equal(replies.filter(({message}) => message).length, 120);
  assert.equal(replies.at(-1).error, 'rate_limited');
  assert.ok(replies.at(-1).retryAfter > 0);
  assert.equal((await staff.say('Slow down')).message.seq, 121);
});

test('an attachment is for members only, until it is reported', async t => {
  const {show, visitor, staff, path} = await standChat(t, server);
  const form = new FormData();
  form.append('eventId', show.id);
  form.append('purpose', 'attachment');
  const picture = sharp({
    create: {width: 8, height: 8, channels: 3, background: 'red'},
  });
  form.append('file', new Blob([await picture.jpeg().toBuffer()]), 'plan.jpg');
  const {url} = await visitor.must('POST', '/uploads', form);
  const statusFor = async person =>
    (await person.call('GET', url.replace('/api', ''))).status;
  const attachment = {url, name: 'Plan.jpg'};

  assert.equal(
    (await staff.say('', {attachment})).fields.attachment.code,
    'unknown_file',
  );
  const {message} = await visitor.say('', {attachment, clientId: 'c1'});
  assert.deepEqual(await visitor.say('', {attachment, clientId: 'c1'}), {
    message,
  });
  assert.equal(message.attachment.type, 'jpg');
  assert.deepEqual((await staff.must('GET', `${path}/files`)).items, [message]);

  const stranger = await show.join('visitor');
  assert.deepEqual(
    await Promise.all([staff, stranger, show.organiser].map(statusFor)),
    [200, 404, 404],
  );
  await staff.must('POST', `${path}/reports`, {seq: 1, reason: 'abuse'});
  assert.deepEqual(
    await Promise.all([stranger, show.organiser].map(statusFor)),
    [404, 200],
  );
});

test('a question carries its product, but never a draft one', async t => {
  const {show, visitor, staff} = await standChat(t, server);
  const product = await staff.must('POST', `${staff.stand}/products`, {
    name: 'Lamp',
    translations: {de: {name: 'Lampe'}},
  });
  const {message} = await visitor.say('How bright?', {productId: product.id});
  assert.deepEqual(
    [message.product.name, message.product.translations.de.name],
    ['Lamp', 'Lampe'],
  );

  const hidden = await show.join('exhibitor', {company: 'Stealth'});
  const secret = await hidden.must(
    'POST',
    `${show.path}/exhibitors/${hidden.exhibitorId}/products`,
    {name: 'Secret'},
  );
  assert.equal(
    (await visitor.say('And this?', {productId: secret.id})).message.product,
    undefined,
  );
  const opening = await visitor.refusal('POST', `${show.path}/conversations`, {
    exhibitorId: hidden.exhibitorId,
  });
  assert.equal(opening.error, 'not_found');
});

test('typing and presence go to the other side alone', async t => {
  const {show, visitor, staff, id, member} = await standChat(t, server);
  const stranger = await member(await show.join('visitor'));
  const watch = person =>
    person.socket.request('chat:watch', {conversationIds: [id]});
  assert.equal((await watch(visitor)).stands[staff.exhibitorId], 2);
  assert.deepEqual((await watch(staff)).people, {[visitor.id]: true});
  assert.deepEqual(await watch(stranger), {error: 'not_found'});

  await staff.socket.request('chat:typing', {conversationId: id});
  assert.deepEqual(await visitor.socket.next('chat:typing'), {
    conversationId: id,
    userId: staff.id,
    name: 'Sam Staff',
  });
  visitor.socket.close();
  await staff.socket.next(
    'presence:update',
    ({people}) => people?.[visitor.id] === false,
  );
});
