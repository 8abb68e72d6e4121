// The columns of exports. A reader gets their own language and zone. A program, which names
// neither, gets headings and values that never change, so that a saved mapping keeps working.
import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {sortableInZone} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';

const names = items => items.map(({name}) => name).join('; ');

const meetingLine = ({status, chosenSlot, topic}, {word, time}) =>
  [word(`app:cards.lead.meeting.${status}`, status), time(chosenSlot), topic]
    .filter(Boolean)
    .join(' ');

// Each is the fixed heading, the key of the reader's, and the cell.
const CARD_COLUMNS = [
  ['Name', 'app:cards.field.name', ({card}) => card.name],
  ['Job title', 'app:cards.field.title', ({card}) => card.title],
  ['Company', 'app:cards.field.company', ({card}) => card.company],
  ['Email', 'app:cards.field.email', ({card}) => card.email],
  ['Phone', 'app:cards.field.phone', ({card}) => card.phone],
  ['Website', 'app:cards.field.website', ({card}) => card.website],
];

const CONTACT_COLUMNS = [
  ...CARD_COLUMNS,
  ['Swapped at', 'cards.table.swappedAt', (one, {time}) => time(one.swappedAt)],
  ['Note', 'app:cards.note.title', contact => contact.note],
];

const LEAD_COLUMNS = [
  ['Lead ID', 'cards.table.leadId', lead => lead.id],
  ...CARD_COLUMNS,
  [
    'Source',
    'app:cards.lead.fact.source',
    ({source}, {word}) => word(`app:cards.lead.source.${source}`, source),
  ],
  [
    'Consent basis',
    'app:cards.lead.fact.consent',
    ({consent: {basis}}, {word}) =>
      word(`app:cards.lead.basis.${basis}`, basis),
  ],
  [
    'Consent at',
    'cards.table.consentAt',
    (lead, {time}) => time(lead.consent.at),
  ],
  ['Visits', 'app:cards.lead.fact.visits', lead => lead.visits],
  [
    'Last visit at',
    'cards.table.lastVisitAt',
    (lead, {time}) => time(lead.lastVisitAt),
  ],
  [
    'Products viewed',
    'app:cards.lead.fact.products',
    lead => names(lead.products),
  ],
  [
    'Documents taken',
    'app:cards.lead.fact.documents',
    lead => names(lead.documents),
  ],
  [
    'Meetings',
    'app:cards.lead.fact.meetings',
    (lead, wording) =>
      lead.meetings.map(one => meetingLine(one, wording)).join('; '),
  ],
  ['Rating', 'app:cards.lead.field.rating', lead => lead.rating || ''],
  ['Tags', 'app:cards.lead.field.tags', lead => lead.tags.join('; ')],
  ['Owner', 'app:cards.lead.field.ownerId', lead => lead.owner?.name],
  ['Team note', 'app:cards.lead.field.note', lead => lead.note],
];

function wordingFor({language, zone}) {
  const translate = language && mailTexts(language);
  // Thousands of rows ask for the same few words.
  const words = new Map();
  return {
    word(key, fixed) {
      if (!words.has(key)) {
        words.set(key, translate ? translate(key) : fixed);
      }
      return words.get(key);
    },
    time: instant =>
      instant && zone ? sortableInZone(instant, zone, language) : instant,
  };
}

const plain = cell =>
  typeof cell === 'string' ? withoutDirectionMarks(cell) : (cell ?? '');

function table(columns, wording) {
  return {
    headings: columns.map(([fixed, key]) => plain(wording.word(key, fixed))),
    row: item => columns.map(([, , cellOf]) => plain(cellOf(item, wording))),
  };
}

/** `reader` is `{language?, zone?}`. */
export const contactTable = reader =>
  table(CONTACT_COLUMNS, wordingFor(reader));

export function leadTable(reader) {
  const wording = wordingFor(reader);
  return {
    ...table(LEAD_COLUMNS, wording),
    title: wording.word('app:cards.leads.title', 'Leads'),
  };
}
