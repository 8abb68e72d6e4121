import {TEXT_LIMITS} from './limits.js';
import {
  checked,
  choice,
  filled,
  flag,
  id,
  integer,
  language,
  line,
  paragraph,
  shape,
} from './schema.js';

export const CHAT_LIMITS = {
  savedReplies: 50,
  fileName: 200,
  reportNote: 500,
  clientId: 64,
  watched: 100,
};

export const INBOX_FILTERS = ['all', 'unanswered', 'mine', 'blocked'];

export const REPORT_REASONS = ['spam', 'abuse', 'fraud', 'other'];

export const messageInput = shape({
  conversationId: id().required(),
  clientId: line(CHAT_LIMITS.clientId).required(),
  text: paragraph(TEXT_LIMITS.message),
  attachment: shape({
    url: line(200).required(),
    name: line(CHAT_LIMITS.fileName).required(),
  }),
  productId: id(),
  card: flag(),
});

/** Problems between the fields of a whole message. */
export const messageProblems = ({text, attachment, card}) =>
  text || attachment || card ? undefined : {text: {code: 'required'}};

export const conversationInput = checked(
  shape({exhibitorId: id(), userId: id(), asStand: flag()}),
  'required',
  ({exhibitorId, userId}) => Boolean(exhibitorId) !== Boolean(userId),
);

export const readInput = shape({
  seq: integer()
    .min(0)
    .max(2 ** 31 - 1)
    .required(),
});

export const assignmentInput = shape({assigneeId: id().nullable().defined()});

export const reportInput = shape({
  seq: readInput.fields.seq,
  reason: choice(REPORT_REASONS).required(),
  note: paragraph(CHAT_LIMITS.reportNote),
});

export const reportChangeInput = shape({resolved: flag().required()});

export const savedReplyChangeInput = shape({
  text: filled(paragraph(TEXT_LIMITS.message)),
  language: language(),
  version: integer(),
});

export const savedReplyInput = shape({
  text: paragraph(TEXT_LIMITS.message).required(),
  language: language().required(),
});
