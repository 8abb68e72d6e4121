// A thread's messages in the server's order. `cursor` is the number up to which none is
// missing, and is undefined until a first page has been read.

function merged(messages, arrivals) {
  const bySeq = new Map(
    [...arrivals, ...messages].map(message => [message.seq, message]),
  );
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}

export function withMessages({messages, cursor}, arrivals) {
  const all = merged(messages, arrivals);
  return {
    messages: all,
    cursor: all.reduce(
      (upTo, {seq}) => (seq === upTo + 1 ? seq : upTo),
      cursor,
    ),
  };
}

/** Starts again from the latest page, keeping whatever arrived while it was on its way. */
export function fromLatest({messages}, page) {
  const cursor = page.at(-1)?.seq ?? 0;
  const later = messages.filter(({seq}) => seq > cursor);
  return withMessages({messages: later, cursor}, page);
}

export const hasGap = ({messages, cursor}) =>
  cursor === undefined || messages.at(-1)?.seq > cursor;

export const hasOlder = ({messages, cursor}) =>
  cursor !== undefined && messages[0]?.seq > 1;

/** Whether `message` is the server's copy of an outbox entry of `userId`. */
export const isCopyOf = (entry, message, userId) =>
  message.clientId === entry.clientId && message.senderId === userId;
