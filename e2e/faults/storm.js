import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import fc from 'fast-check';
import {OUTBOX_SIZE} from '@exhibition/rules/limits';
import {until} from './device.js';
import {ACKNOWLEDGEMENT, NEW_MESSAGE} from './link.js';
import {startPair, wholeThread} from './pair.js';

const WEIGHTS = {
  write: 24,
  loseAck: 3,
  loseNews: 2,
  cut: 2,
  mend: 6,
  restart: 2,
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  side: fc.constantFrom('a', 'b'),
  // So that each fault strikes at another moment of a message's journey.
  afterMs: fc.nat(25),
});

/**
 * Both sides write while links are cut, frames are lost, apps restart and the server is killed
 * `kills` times. In the end all must hold every message once, in the order written.
 */
export async function weatherStorm(t, {seed, steps, kills}) {
  const {server, show, visitor, staff, phone, desk, history, ask} =
    await startPair(t);
  const devices = {a: phone, b: desk};
  const written = {a: [], b: []};
  let revival;

  const listed = async () =>
    (await staff.must('GET', `${show.path}/conversations`)).items;

  // As in the app, the list is how a device learns of a conversation whose news it missed.
  const openFromList = async () =>
    (await listed()).forEach(desk.chat.threads.introduce);

  async function write(side) {
    const device = devices[side];
    const text = `${side} ${written[side].length + 1}`;
    const canWrite = () =>
      device.outbox.length < OUTBOX_SIZE &&
      (side === 'a' || desk.thread.conversation);
    if (!canWrite()) {
      [phone, desk].forEach(({link}) => link.heal());
      await revival;
      await until(async () => {
        await openFromList();
        return canWrite();
      });
    }
    await (side === 'a'
      ? ask(text)
      : desk.chat.send({conversationId: desk.thread.conversation.id}, {text}));
    written[side].push(text);
  }

  // However slow the machine, each life of the server loses at least one acknowledgement.
  async function loseAcknowledgement() {
    const {link} = phone;
    const before = link.losses;
    link.mend();
    await until(() => phone.outbox.length === 0);
    link.loseNext(ACKNOWLEDGEMENT);
    await write('a');
    await until(() => link.losses > before);
  }

  const actions = {
    write,
    loseAck: side => devices[side].link.loseNext(ACKNOWLEDGEMENT),
    loseNews: side => devices[side].link.loseNext(NEW_MESSAGE),
    cut: side => devices[side].link.cut(),
    mend: side => devices[side].link.mend(),
    restart: side => devices[side].restart(),
  };

  await write('a');
  const script = fc.sample(fc.noBias(step), {seed, numRuns: steps});
  const stretch = Math.ceil(steps / (kills + 1));
  for (const [index, {action, side, afterMs}] of script.entries()) {
    if (index > 0 && index % stretch === 0) {
      await write('a');
      await write('b');
      await setTimeout(afterMs % 5);
      revival = server.restart('SIGKILL');
    } else if (index % stretch === 10) {
      // A few steps fall into the outage, and the rest meet a running server.
      await revival;
      await loseAcknowledgement();
    }
    await setTimeout(afterMs);
    await actions[action](side);
  }
  await revival;

  [phone, desk].forEach(({link}) => link.heal());
  await until(() => phone.outbox.length + desk.outbox.length === 0);
  // Real links lose frames only by breaking, and a reconnection is what finds a lost last one.
  for (const {link} of [phone, desk]) {
    link.cut();
    link.mend();
  }

  await openFromList();
  const stored = await history(visitor);
  for (const side of ['a', 'b']) {
    const texts = stored
      .filter(message => message.side === side)
      .map(({text}) => text);
    assert.deepEqual(texts, written[side]);
    assert.deepEqual(await wholeThread(devices[side], stored.length), stored);
  }
  assert.equal((await listed()).length, 1);
  t.diagnostic(
    `${written.a.length} + ${written.b.length} messages, ${phone.link.losses + desk.link.losses} lost frames`,
  );
}
