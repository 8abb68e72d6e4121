// People in video rooms, through the public API and socket events.
import {roomNameOf} from '@exhibition/rules/rooms';
import {apiClient} from './client.js';
import {offerOf} from './roomsOffer.js';

/**
 * Holds a seat in the room of `owner` and enters it on `socket`. `ask(name, payload)` sends
 * `room:<name>` and gives any answer, and `must` throws a refusal.
 */
export async function enterRoom(show, person, owner, socket) {
  const roomName = roomNameOf(owner);
  const ask = (name, payload) =>
    socket.request(`room:${name}`, {roomName, ...payload});
  async function must(name, payload) {
    const answer = await ask(name, payload);
    if (answer.error) {
      throw new Error(`room:${name} gave ${JSON.stringify(answer)}`);
    }
    return answer;
  }
  const {token} = await person.must('POST', '/rooms/token', {
    eventId: show.id,
    ...owner,
  });
  return {
    ...person,
    ...(await must('enter', {token})),
    socket,
    ask,
    must,
    api: person,
    rosterWhere: matches => socket.next('room:roster', matches),
    publish: (source = 'camera') =>
      ask('publish', {source, offer: offerOf('video', 'sendonly')}),
    watch: streamId =>
      ask('watch', {streamId, offer: offerOf('video', 'recvonly')}),
  };
}

/** Gives `enterRoom` on a new socket, which closes when the test `t` ends. */
export const enterer = (t, show, owner) => async person => {
  const socket = await show.socket(person);
  t.after(socket.close);
  return enterRoom(show, person, owner, socket);
};

/** Many signed-in visitors at little cost. `server` needs its `services`. */
export async function crowdOf({services, origin}, show, size) {
  const {access, db, events, sessions} = services;
  const people = Array.from({length: size}, (_, n) => ({
    email: `guest${n}.${show.id}@example.com`,
    name: `Guest ${n + 1}`,
  }));
  await events.invitations.inviteMany(
    await access.enter({userId: show.organiser.id}, show.id),
    people,
  );
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(
      'authId',
      'in',
      people.map(({email}) => email),
    )
    .execute();
  return Promise.all(
    users.map(async ({id}) => {
      const {accessToken} = await sessions.begin(db, id);
      return {id, ...apiClient(origin, accessToken)};
    }),
  );
}
