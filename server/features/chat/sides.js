// Side `a` of a conversation is one person. Side `b` is a stand's team, or a second person.
import {rooms} from '../../core/realtime.js';

export const otherSide = side => (side === 'a' ? 'b' : 'a');

/** The name of a per-side column, such as `readSeqA`. */
export const columnOf = (name, side) => `${name}${side.toUpperCase()}`;

/** The caller's side, or undefined for someone who is no member. */
export function sideOf(conversation, {eventId, userId, exhibitorId}) {
  if (conversation?.eventId !== eventId) {
    return undefined;
  }
  if (conversation.userId === userId) {
    return 'a';
  }
  const isMember = conversation.exhibitorId
    ? conversation.exhibitorId === exhibitorId
    : conversation.peerId === userId;
  return isMember ? 'b' : undefined;
}

/** The rooms that hold every member's sockets. */
export const roomsOf = ({eventId, userId, exhibitorId, peerId}) => [
  rooms.user(eventId, userId),
  exhibitorId ? rooms.staff(exhibitorId) : rooms.user(eventId, peerId),
];

export const lastSeqOf = ({lastSeqA, lastSeqB}) => Math.max(lastSeqA, lastSeqB);

export const isBlocked = ({blockedA, blockedB}) =>
  Boolean(blockedA || blockedB);

/** Gives a function that lists the people on a side of any of `conversations`. */
export async function peopleOn(trx, conversations) {
  const standIds = [
    ...new Set(conversations.map(({exhibitorId}) => exhibitorId)),
  ].filter(Boolean);
  const teams = new Map(standIds.map(id => [id, []]));
  if (standIds.length > 0) {
    const staff = await trx
      .selectFrom('exhibitorStaff')
      .select(['exhibitorId', 'userId'])
      .where('exhibitorId', 'in', standIds)
      .execute();
    staff.forEach(({exhibitorId, userId}) =>
      teams.get(exhibitorId).push(userId),
    );
  }
  return ({userId, exhibitorId, peerId}, side) => {
    if (side === 'a') {
      return [userId];
    }
    return exhibitorId
      ? teams.get(exhibitorId).filter(id => id !== userId)
      : [peerId];
  };
}
