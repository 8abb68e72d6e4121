import {TEXT_LIMITS} from './limits.js';
import {httpsLink} from './links.js';
import {
  checked,
  email,
  filled,
  flag,
  id,
  integer,
  language,
  limited,
  line,
  listOf,
  paragraph,
  shape,
  tidied,
  zone,
} from './schema.js';
import {plainDigits, tidyLine} from './text.js';
import {DAY, MINUTE, toMillis} from './time.js';

export const CARD_LIMITS = {title: 120, phone: 40, interests: 10, note: 2000};

export const CODE_LENGTH = 10;
export const CODE_LIFE = 10 * MINUTE;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Text copied from a right-to-left screen carries these unseen, and they corrupt exports. */
export const withoutDirectionMarks = text => text.replace(DIRECTION_MARKS, '');

const cardLine = max =>
  limited(
    tidied(text => tidyLine(withoutDirectionMarks(text))),
    max,
  );

/** A phone number as typed, but with the digits and signs that a dialler knows. */
export const tidyPhone = typed =>
  tidyLine(plainDigits(withoutDirectionMarks(typed)).normalize('NFKC')).replace(
    /[\u2010-\u2015\u2212\u30fc]/g,
    '-',
  );

const PHONE = /^(\(?\+?[\d ()./-]+?)(?: ?(?:x|ext\.?) ?(\d+))?$/i;

const isPhone = phone =>
  (PHONE.exec(phone)?.[1].match(/\d/g)?.length ?? 0) >= 3;

/** The `tel:` address of a number. The `(0)` in `+49 (0)30…` is not dialled from abroad. */
export function dialAddress(phone) {
  const [, number, extension] = PHONE.exec(phone);
  const dialled = number.includes('+') ? number.replace('(0)', '') : number;
  return `tel:${dialled.replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}

export const cardInput = shape({
  name: filled(cardLine(TEXT_LIMITS.personName)),
  title: cardLine(CARD_LIMITS.title),
  company: cardLine(TEXT_LIMITS.companyName),
  phone: checked(
    limited(tidied(tidyPhone), CARD_LIMITS.phone),
    'phone',
    isPhone,
  ).nullable(),
  email: email().nullable(),
  website: httpsLink().nullable(),
  photoUrl: line(200).nullable(),
  shareOnVisit: flag(),
  listed: flag(),
  interests: listOf(id(), CARD_LIMITS.interests),
  version: integer(),
});

/** A code as it is compared: case, width, spaces and dashes make no difference. */
export const tidyCode = typed =>
  tidyPhone(typed).replace(/[\s-]/g, '').toUpperCase();

export const isCode = code =>
  code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code);

/** In two groups, for reading aloud. */
export const spacedCode = code => code.replace(/^.{5}/, '$& ');

const code = () => checked(tidied(tidyCode), 'not_a_code', isCode);

export const codeInput = shape({code: code().required()});

export const swapInput = checked(
  shape({
    code: code(),
    toUserId: id(),
    exhibitorId: id(),
    conversationId: id(),
  }),
  'required',
  ways => Object.values(ways).filter(Boolean).length === 1,
);

const PAUSE_AFTER_REFUSAL = DAY;

/** Someone who was declined or removed waits a day before asking that person or stand again. */
export const mayAskAgain = ({endedBy, changedAt}, userId, now) =>
  endedBy === userId || now >= toMillis(changedAt) + PAUSE_AFTER_REFUSAL;

/** Who reads a table of contacts or leads. A program gives neither. */
export const exportInput = shape({language: language(), zone: zone()});

export const noteInput = shape({
  note: paragraph(CARD_LIMITS.note).defined(),
  base: paragraph(10 * CARD_LIMITS.note),
});

/**
 * The note to keep when one that was written over `base` arrives. If another device has
 * changed it meanwhile both texts are kept, so that writing offline never loses one.
 */
export function mergeNotes(stored, {note, base = stored}) {
  if (stored === base || note.includes(stored)) {
    return note;
  }
  return stored.includes(note) ? stored : `${stored}\n\n${note}`;
}

/** The `mailto:` address. Escaped, so that a `?` in it cannot add a subject or a recipient. */
export const mailAddress = address =>
  `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
