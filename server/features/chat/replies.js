import {
  anyRecord,
  count,
  many,
  maybeText,
  record,
  text,
  yesNo,
} from '../../core/replies.js';

export const message = record({
  id: text,
  conversationId: text,
  seq: count,
  side: text,
  senderId: text,
  senderName: text,
  clientId: text,
  text,
  createdAt: text,
  card: record({userId: text}),
  meeting: anyRecord,
  call: anyRecord,
  attachment: record({url: text, name: text, type: text, sizeBytes: count}),
  product: record({
    id: text,
    exhibitorId: text,
    name: text,
    translations: anyRecord,
    imageUrl: maybeText,
  }),
});

export const member = record({userId: text, name: text});

export const conversation = record({
  id: text,
  eventId: text,
  chatProviderId: text,
  kind: text,
  exhibitorId: maybeText,
  side: text,
  memberIds: many(text),
  peer: record({
    userId: maybeText,
    name: text,
    company: text,
    logoUrl: maybeText,
    locale: maybeText,
    timezone: maybeText,
  }),
  assignee: member.nullable(),
  lastSeq: count,
  lastMessage: message.nullable(),
  readSeq: count,
  peerReadSeq: count,
  unread: count,
  unanswered: yesNo,
  blockedByMe: yesNo,
  blockedByPeer: yesNo,
});

export const savedReply = record({
  id: text,
  text,
  language: text,
  version: count,
});

const person = record({
  name: text,
  company: text,
  email: text,
  invitationId: text,
  status: text,
});

export const report = record({
  id: text,
  reason: text,
  note: text,
  resolved: yesNo,
  createdAt: text,
  reporter: person,
  sender: person,
  message,
});
