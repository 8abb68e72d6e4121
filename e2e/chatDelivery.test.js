import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '@exhibition/rules/time';
import {signIn} from '../server/testing/show.js';
import {until} from './faults/device.js';
import {ACKNOWLEDGEMENT, NEW_MESSAGE} from './faults/link.js';
import {startPair, wholeThread} from './faults/pair.js';
import {weatherStorm} from './faults/storm.js';

const numbered = count =>
  Array.from({length: count}, (_, index) => String(index + 1));
const textsOf = messages => messages.map(({text}) => text);

const A_WEEK_LATER = `--import=data:text/javascript,${encodeURIComponent(
  `const {now} = Date; Date.now = () => now() + ${7 * DAY};`,
)}`;

/** The stand writes without a device of its own. */
async function tell({show, staff}, conversationId, texts) {
  const socket = await show.socket(staff);
  await Promise.all(
    texts.map(text =>
      socket.request('message:send', {conversationId, clientId: text, text}),
    ),
  );
  socket.close();
}

async function openConversation({show, visitor, staff, phone}) {
  const conversation = await visitor.must(
    'POST',
    `${show.path}/conversations`,
    {exhibitorId: staff.exhibitorId},
  );
  phone.chat.threads.describe(conversation);
  await until(() => phone.thread.cursor === 0);
  return conversation.id;
}

test('a message resent a week after a lost acknowledgement is stored and shown once', async t => {
  const {server, visitor, phone, history, ask} = await startPair(t);
  phone.link.loseNext(NEW_MESSAGE);
  phone.link.loseNext(ACKNOWLEDGEMENT);
  // Otherwise the device would find the message in the thread, and never resend it.
  phone.failsToRead = true;
  let attempts = 0;
  phone.failsToSend = () => ++attempts > 1;
  await ask('Do you ship to Oman?');
  await until(() => phone.link.losses > 0);
  phone.stop();
  const [original] = await history();
  const [{clientId}] = phone.outbox;

  server.env.NODE_OPTIONS = A_WEEK_LATER;
  await server.restart('SIGKILL');
  const returned = await signIn(server, visitor.email);
  phone.failsToSend = undefined;
  phone.token = returned.token;
  phone.link.heal();
  await phone.start();
  await until(() => phone.outbox.length === 0);
  phone.failsToRead = false;

  assert.deepEqual(await history(returned), [original]);
  assert.deepEqual(await wholeThread(phone, 1), [original]);
  assert.equal(original.clientId, clientId);
  const {now} = await returned.must('GET', '/health');
  assert.ok(new Date(now) - new Date(original.createdAt) >= 7 * DAY);
});

test('a message typed at reconnection waits for the queue, even when one in it fails once', async t => {
  const {phone, desk, ask} = await startPair(t);
  phone.link.cut();
  await until(() => !phone.isConnected());
  for (const text of numbered(10)) {
    await ask(text);
  }
  const toFail = new Set(['3']);
  phone.failsToSend = ({text}) => toFail.delete(text);
  phone.link.mend();
  await until(phone.isConnected);
  await ask('test');

  const expected = [...numbered(10), 'test'];
  assert.deepEqual(textsOf(await wholeThread(phone, 11)), expected);
  assert.deepEqual(textsOf(await wholeThread(desk, 11)), expected);
  assert.equal(toFail.size, 0);
});

test('a reader who was away for 120 messages and a restart gets each once, in order', async t => {
  const pair = await startPair(t);
  const {server, phone} = pair;
  const id = await openConversation(pair);
  phone.link.cut();
  await tell(pair, id, numbered(120));
  await server.restart('SIGKILL');
  phone.link.mend();
  await tell(pair, id, ['121']);

  await until(() => phone.thread.cursor === 121);
  assert.deepEqual(phone.texts(), numbered(121));
});

test('a gap in the numbers is noticed and filled without a reconnection', async t => {
  const pair = await startPair(t);
  const {phone} = pair;
  const id = await openConversation(pair);
  phone.link.loseNext(NEW_MESSAGE);
  await tell(pair, id, ['1']);
  await until(() => phone.link.losses === 1);
  await tell(pair, id, ['2']);

  await until(() => phone.thread.cursor === 2);
  assert.deepEqual(phone.texts(), ['1', '2']);
});

test('a reader who is far behind starts at the latest page, and a restart shows it offline', async t => {
  const pair = await startPair(t);
  const {phone} = pair;
  const id = await openConversation(pair);
  phone.link.cut();
  await tell(pair, id, numbered(400));
  phone.link.mend();
  await until(() => phone.thread.cursor === 400);
  assert.deepEqual(phone.texts(), numbered(400).slice(-50));
  assert.deepEqual(textsOf(await wholeThread(phone, 400)), numbered(400));

  phone.link.cut();
  await phone.restart();
  assert.deepEqual(phone.texts(), numbered(400).slice(-50));
});

test('a refused message keeps its text and holds up no other', async t => {
  const {phone, desk, ask} = await startPair(t);
  const tooLong = 'x'.repeat(4001);
  for (const text of ['1', tooLong, '2']) {
    await ask(text);
  }
  assert.deepEqual(textsOf(await wholeThread(desk, 2)), ['1', '2']);
  await until(() => phone.outbox.length === 1);
  await phone.restart();
  assert.deepEqual(
    phone.outbox.map(({text, refusal}) => [text, refusal.error]),
    [[tooLong, 'invalid']],
  );
});

test('no message is lost, doubled or reordered in a storm of faults', t =>
  weatherStorm(t, {seed: 1, steps: 150, kills: 2}));
