import {Refusal, invalidField} from '@exhibition/rules/errors';
import {HOUR} from '@exhibition/rules/time';
import {lockRow} from '../../core/database.js';
import {found} from '../../core/replies.js';
import {
  columnOf,
  isBlocked,
  lastSeqOf,
  peopleOn,
  roomsOf,
  sideOf,
} from './sides.js';

export function createConversations(services) {
  const {db, clock, caches, realtime, bus, jobs} = services;

  const parties = caches.create('conversations', async id => {
    const row = await db
      .selectFrom('conversations')
      .select([
        'id',
        'eventId',
        'userId',
        'exhibitorId',
        'peerId',
        'blockedA',
        'blockedB',
        'isStarted',
      ])
      .where('id', '=', id)
      .executeTakeFirst();
    return row && {...row, rooms: roomsOf(row)};
  });

  /** The conversation and the caller's side of it. To anyone else it does not exist. */
  async function membership(caller, id) {
    const conversation = await parties.get(id);
    return {conversation, side: found(sideOf(conversation, caller))};
  }

  const areContacts = ({eventId, userId, peerId}) =>
    services.cards.areContacts(eventId, userId, peerId);

  /** Whether its two sides may still hear from each other. */
  const isOpen = async conversation =>
    !isBlocked(conversation) &&
    (!conversation.peerId || areContacts(conversation));

  const announceChange = conversation =>
    realtime
      .to(roomsOf(conversation))
      .emit('chat:update', {conversationId: conversation.id});

  const change = (trx, id, values) =>
    trx.updateTable('conversations').set(values).where('id', '=', id).execute();

  const locked = async (trx, id) =>
    found(await lockRow(trx, 'conversations', id, 'lastSeqA'));

  // A leaver's chats go back to the team, who are told of those still unread.
  async function releaseLeavers(userIds) {
    const released = await db
      .updateTable('conversations')
      .set({assigneeId: null, noticedSeqB: 0, noticesOwedSince: clock.iso()})
      .where('assigneeId', 'is not', null)
      .$if(Boolean(userIds), query => query.where('assigneeId', 'in', userIds))
      .where(({not, exists, selectFrom}) =>
        not(
          exists(
            selectFrom('exhibitorStaff as staff')
              .select('staff.userId')
              .whereRef('staff.userId', '=', 'conversations.assigneeId')
              .whereRef('staff.exhibitorId', '=', 'conversations.exhibitorId'),
          ),
        ),
      )
      .returningAll()
      .execute();
    released.forEach(announceChange);
  }
  bus.subscribe('invitations:changed', ({userIds}) =>
    jobs.inBackground('chat.leavers', () => releaseLeavers(userIds)),
  );
  jobs.every('chat.leavers', HOUR, () => releaseLeavers());

  return {
    membership,
    areContacts,
    isOpen,
    announceChange,
    partiesOf: parties.get,
    forget: id => parties.invalidate([id]),

    async markRead(caller, id, upTo) {
      const {conversation, side} = await membership(caller, id);
      const announce = await db.transaction().execute(async trx => {
        const row = await locked(trx, id);
        const seq = Math.min(upTo, lastSeqOf(row));
        // A colleague's glance must not hide a message from whoever is to answer it.
        const isGlance =
          side === 'b' && row.assigneeId && row.assigneeId !== caller.userId;
        const moves = !isGlance && seq > row[columnOf('readSeq', side)];
        if (moves) {
          await change(trx, id, {[columnOf('readSeq', side)]: seq});
        }
        const readers = moves
          ? (await peopleOn(trx, [row]))(row, side)
          : [caller.userId];
        const isCaughtUp = seq === lastSeqOf(row);
        const announceNotices = await services.notices.settle(
          trx,
          id,
          isCaughtUp ? readers : [],
        );
        return () => {
          announceNotices();
          realtime
            .to(moves ? conversation.rooms : [])
            .emit('chat:read', {conversationId: id, side, seq});
        };
      });
      announce();
    },

    async assign(caller, id, assigneeId) {
      const {conversation, side} = await membership(caller, id);
      if (side !== 'b' || !conversation.exhibitorId) {
        throw new Refusal('forbidden');
      }
      const {peer} = await services.chat.inbox.one(caller, id);
      const announceNotices = await db.transaction().execute(async trx => {
        const row = await locked(trx, id);
        if (
          assigneeId &&
          !(await peopleOn(trx, [row]))(row, 'b').includes(assigneeId)
        ) {
          throw invalidField('assigneeId', 'not_allowed');
        }
        await change(trx, id, {assigneeId});
        const isNews =
          assigneeId && ![caller.userId, row.assigneeId].includes(assigneeId);
        return services.notices.post(trx, [
          {
            eventId: caller.eventId,
            userIds: isNews ? [assigneeId] : [],
            kind: 'chat_assigned',
            subjectId: id,
            data: {name: peer.name, by: caller.name},
          },
        ]);
      });
      announceNotices();
      announceChange(conversation);
    },

    async setBlocked(caller, id, blocked) {
      const {conversation, side} = await membership(caller, id);
      await change(db, id, {[columnOf('blocked', side)]: Number(blocked)});
      parties.invalidate([id]);
      bus.publish('chat:parted', {rooms: conversation.rooms});
      announceChange(conversation);
    },
  };
}
