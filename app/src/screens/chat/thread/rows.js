import {MINUTE, toMillis} from '@exhibition/rules/time';

const RUN_GAP = 5 * MINUTE;

function stateOf({seq, refusal}, conversation, isOnline) {
  if (seq) {
    return seq <= conversation.peerReadSeq ? 'read' : 'sent';
  }
  if (refusal) {
    return 'failed';
  }
  return isOnline ? 'sending' : 'queued';
}

const continues = (row, next) =>
  Boolean(row && next) &&
  row.senderId === next.senderId &&
  row.day === next.day &&
  !row.isNote &&
  !next.isNote &&
  toMillis(next.message.createdAt) - toMillis(row.message.createdAt) < RUN_GAP;

/**
 * The rows of a thread, newest first: the server's messages in its order, then the unsent.
 * One writer's run of messages is named at its start, and has its time and state at its end.
 */
export function rowsOf(
  {conversation, messages, unsent},
  {userId, isOnline, dayOf, isNote},
) {
  let day;
  const rows = [...(conversation ? messages : []), ...unsent].map(message => {
    const senderId = message.senderId ?? userId;
    const isOwn = !message.seq || message.side === conversation.side;
    const written = dayOf(message.createdAt);
    // A message that has waited since yesterday does not turn the calendar back.
    const startsDay = !day || written > day;
    day = startsDay ? written : day;
    return {
      // The same before and after sending, so that the bubble stays in place.
      key: `${senderId} ${message.clientId}`,
      message,
      senderId,
      isOwn,
      isNote: isNote(message),
      day,
      startsDay,
      state: isOwn ? stateOf(message, conversation, isOnline) : undefined,
    };
  });
  return rows
    .map((row, index) => ({
      ...row,
      isNamed:
        conversation?.kind === 'stand' &&
        row.message.side === 'b' &&
        row.senderId !== userId &&
        !continues(rows[index - 1], row),
      endsRun:
        !continues(row, rows[index + 1]) ||
        row.state === 'failed' ||
        row.state !== rows[index + 1].state,
    }))
    .reverse();
}
