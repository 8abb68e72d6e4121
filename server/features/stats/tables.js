// The rows of the exports, under headings in the reader's language.
import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {DEFAULT_LANGUAGE} from '@exhibition/rules/languages';
import {FIGURES} from '@exhibition/rules/stats';
import {sortableInZone} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';

const headings = (keys, language = DEFAULT_LANGUAGE) =>
  keys.map(key => mailTexts(language)(key));

const FIGURE_KEYS = FIGURES.map(figure => `app:stats.figure.${figure}`);

const figuresOf = item => FIGURES.map(figure => item[figure]);

/** Hours and days are the event's, in its `zone`, wherever the reader is. */
export const timeTable = (items, {by = 'day', language}, zone) => [
  ['UTC', ...headings([`app:stats.span.${by}`, ...FIGURE_KEYS], language)],
  ...items.map(item => [
    item.start,
    sortableInZone(item.start, zone, language),
    ...figuresOf(item),
  ]),
];

export const standTable = (stands, {language}) => [
  headings(['app:stats.stand', ...FIGURE_KEYS], language),
  ...stands.map(stand => [stand.companyName, ...figuresOf(stand)]),
];

const CARD_FIELDS = ['name', 'title', 'company'];

export const visitorTable = (visitors, {language}) => [
  headings(
    CARD_FIELDS.map(field => `app:cards.field.${field}`),
    language,
  ),
  ...visitors.map(visitor =>
    CARD_FIELDS.map(field => withoutDirectionMarks(visitor[field])),
  ),
];
