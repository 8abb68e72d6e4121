import {randomUUID} from 'node:crypto';
import {createShow} from './show.js';

/**
 * A show in which a visitor has opened a chat with a stand of two. Each member has a
 * `socket`, closed when the test `t` ends, and can `say(text, more)` in that chat.
 */
export async function standChat(t, server) {
  const show = await createShow(server);
  const [visitor, staff, colleague] = await Promise.all([
    show.join('visitor', {name: 'Zoë Visitor'}),
    show.openStand('Acme', undefined, {name: 'Sam Staff'}),
    show.join('exhibitor', {company: 'Acme', name: 'Cleo Colleague'}),
  ]);
  const {id} = await visitor.must('POST', `${show.path}/conversations`, {
    exhibitorId: staff.exhibitorId,
  });
  const path = `${show.path}/conversations/${id}`;

  async function member(person) {
    const socket = await show.socket(person);
    t.after(socket.close);
    const say = (text, more) =>
      socket.request('message:send', {
        conversationId: id,
        clientId: randomUUID(),
        text,
        ...more,
      });
    return {...person, socket, say};
  }

  async function history(cursor = 0) {
    const {items, next} = await visitor.must(
      'GET',
      `${path}/messages?cursor=${cursor}`,
    );
    return next ? [...items, ...(await history(next))] : items;
  }

  return {
    show,
    id,
    path,
    member,
    history,
    visitor: await member(visitor),
    staff: await member(staff),
    colleague: await member(colleague),
  };
}
