import assert from 'node:assert/strict';
import {createShow} from '../../server/testing/show.js';
import {assertAccessible, screenshot} from '../support/index.js';

export const PHONE = {viewport: 'phone'};
export const DESK = {viewport: 'desk'};

/** A visitor's conversation with a stand of two. `say(person, text)` writes in it without a page. */
export async function standChat(server) {
  const show = await createShow(server);
  const [visitor, sam, cleo] = await Promise.all([
    show.join('visitor', {name: 'Aiko Tanaka', company: 'Hikari Trading'}),
    show.openStand('Lumen', undefined, {name: 'Sam Okafor'}),
    show.join('exhibitor', {company: 'Lumen', name: 'Cleo Marchetti'}),
  ]);
  const {id} = await visitor.must('POST', `${show.path}/conversations`, {
    exhibitorId: sam.exhibitorId,
  });

  async function say(person, ...texts) {
    const socket = await show.socket(person);
    const answers = await Promise.all(
      texts.map(text =>
        socket.request('message:send', {
          conversationId: id,
          clientId: crypto.randomUUID(),
          text,
        }),
      ),
    );
    socket.close();
    assert.deepEqual(
      answers.filter(({error}) => error),
      [],
    );
  }

  const read = (person, path = '') =>
    person.must('GET', `${show.path}/conversations/${id}${path}`);
  const texts = async () =>
    (await read(visitor, '/messages')).items.map(({text}) => text);
  return {show, visitor, sam, cleo, say, read, texts, thread: `thread/${id}`};
}

/** Holds the page to the access rules, and keeps a picture of it. */
export async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `chat-${name}`);
}
