import {
  count,
  many,
  maybeText,
  record,
  text,
  yesNo,
} from '../../core/replies.js';

const identity = {userId: text, name: text, title: text, company: text};

const cardFields = {
  ...identity,
  eventId: text,
  phone: maybeText,
  email: maybeText,
  website: maybeText,
  photoUrl: maybeText,
  updatedAt: text,
};

export const card = record(cardFields);

export const ownCard = record({
  ...cardFields,
  shareOnVisit: yesNo,
  listed: yesNo,
  interests: many(text),
  version: count,
});

const swapFields = {
  id: text,
  eventId: text,
  status: text,
  fromUserId: text,
  toUserId: maybeText,
  exhibitorId: maybeText,
  createdAt: text,
};

export const swap = record(swapFields);

const request = record({...swapFields, name: text, title: text, company: text});

export const requests = record({
  incoming: many(request),
  outgoing: many(request),
});

export const contact = record({
  card,
  note: text,
  swappedAt: text,
  exhibitorId: maybeText,
});

export const holder = record({
  exhibitorId: text,
  companyName: text,
  since: text,
});

export const listedPerson = record({...identity, exhibitorId: maybeText});

const reason = record({kind: text, categoryIds: many(text)});

export const suggestions = record({
  stands: many(
    record({id: text, companyName: text, logoUrl: maybeText, reason}),
  ),
  people: many(record({...identity, exhibitorId: maybeText, reason})),
});

const member = record({userId: text, name: text});

const named = record({id: text, name: text});

export const lead = record({
  id: text,
  card,
  source: text,
  consent: record({basis: text, at: text}),
  visits: count,
  lastVisitAt: maybeText,
  products: many(named),
  documents: many(named),
  meetings: many(
    record({id: text, status: text, chosenSlot: maybeText, topic: maybeText}),
  ),
  rating: count,
  tags: many(text),
  owner: member.nullable(),
  note: text,
  version: count,
});

export const leadChoices = record({tags: many(text), team: many(member)});
