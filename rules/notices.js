import {choice, flag, id, listOf, shape} from './schema.js';

/** The switches in Settings. A notice's kind starts with the name of its own: `chat_assigned`. */
export const SWITCH_NAMES = [
  'chat',
  'cards',
  'meetings',
  'seminars',
  'rooms',
  'announcements',
  'report',
];

export const switchOf = kind => kind.split('_')[0];

export const DEFAULT_NOTICE_SETTINGS = {muted: [], mail: true};

/** A muted notice still reaches the inbox, but rings no device and sends no mail. */
export const isMuted = (settings, kind) =>
  settings.muted.includes(switchOf(kind));

export const noticeSettingsInput = shape({
  muted: listOf(choice(SWITCH_NAMES), SWITCH_NAMES.length),
  mail: flag(),
});

export const noticesReadInput = shape({ids: listOf(id(), 200)});
