import {SECOND} from '@exhibition/rules/time';
import {inBatches, lockRows} from '../../core/database.js';
import {messagesAt} from './messageRows.js';
import {columnOf, otherSide, peopleOn} from './sides.js';

// Long enough for someone who has the thread open to have read it.
const GRACE = 2 * SECOND;
const EXCERPT = 120;

function excerptOf({text, attachment, card}) {
  const characters = Array.from(
    (text || attachment?.name || (card ? '📇' : '')).replace(/\s+/g, ' '),
  );
  return (
    characters.slice(0, EXCERPT).join('') +
    (characters.length > EXCERPT ? '…' : '')
  );
}

/** Turns messages that stay unread into notices, away from the path of sending. */
export function scheduleUnreadNotices(services) {
  const {db, clock, jobs} = services;

  async function writeNotices(trx, ids) {
    const conversations = await lockRows(trx, 'conversations', ids, 'lastSeqA');
    const owed = conversations.flatMap(conversation =>
      ['a', 'b'].flatMap(side => {
        const seq = conversation[columnOf('wordsSeq', otherSide(side))];
        const known = Math.max(
          ...['readSeq', 'noticedSeq'].map(
            name => conversation[columnOf(name, side)],
          ),
        );
        return seq > known ? [{conversation, side, seq}] : [];
      }),
    );
    const people = await peopleOn(trx, conversations);
    const messageAt = await messagesAt(
      trx,
      owed.map(({conversation, seq}) => [conversation.id, seq]),
    );
    await trx
      .updateTable('conversations')
      .set(eb => ({
        noticesOwedSince: null,
        noticedSeqA: eb.ref('wordsSeqB'),
        noticedSeqB: eb.ref('wordsSeqA'),
      }))
      .where('id', 'in', ids)
      .execute();

    const notices = owed.map(({conversation, side, seq}) => {
      const {id, eventId, assigneeId} = conversation;
      const message = messageAt(id, seq);
      return {
        eventId,
        userIds:
          side === 'b' && assigneeId
            ? [assigneeId]
            : people(conversation, side),
        kind: 'chat',
        subjectId: id,
        data: {name: message.senderName, text: excerptOf(message)},
      };
    });
    return services.notices.post(trx, notices);
  }

  async function notifyOwed() {
    const rows = await db
      .selectFrom('conversations')
      .select('id')
      .where('noticesOwedSince', '<=', clock.iso(-GRACE))
      .execute();
    const notifyBatch = async ids => {
      const announce = await db
        .transaction()
        .execute(trx => writeNotices(trx, ids));
      announce();
    };
    await inBatches(
      rows.map(({id}) => id),
      notifyBatch,
      50,
    );
  }

  // Safe on every node at once, since the rows are locked; and an idle server writes nothing.
  jobs.every('chat.notices', SECOND, notifyOwed, {onEveryNode: true});
}
