import {
  choice,
  filled,
  id,
  integer,
  line,
  listOf,
  paragraph,
  shape,
  translationsOf,
} from './schema.js';
import {ROLES} from './invitations.js';

export const ANNOUNCEMENT_LIMITS = {title: 100, text: 1000, perEvent: 200};

export const AUDIENCES = ['all', ...ROLES];

/** Organisers read every announcement, so that they know what was said to whom. */
export const isFor = ({audience}, role) =>
  role === 'organiser' || audience === 'all' || audience === role;

const words = {
  title: line(ANNOUNCEMENT_LIMITS.title),
  text: paragraph(ANNOUNCEMENT_LIMITS.text),
};

export const newAnnouncementInput = shape({
  ...words,
  title: words.title.required(),
  translations: translationsOf(words),
  audience: choice(AUDIENCES),
});

/** The audience stays: those who have read it cannot be made to forget. */
export const announcementChangeInput = shape({
  ...words,
  title: filled(words.title),
  translations: translationsOf(words),
  version: integer(),
});

export const announcementsReadInput = shape({
  ids: listOf(id(), ANNOUNCEMENT_LIMITS.perEvent).required(),
});
