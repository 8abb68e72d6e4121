import {choice, flag, id, listOf, shape} from './schema.js';

/** Each kind of notice, with the switch in Settings that silences it. */
export const NOTICE_SWITCHES = {
  chat: 'chat',
  chat_assigned: 'chat',
  report: 'reports',
};

export const SWITCH_NAMES = [...new Set(Object.values(NOTICE_SWITCHES))];

export const DEFAULT_NOTICE_SETTINGS = {muted: [], mail: true};

/** A muted notice still reaches the inbox, but rings no device and sends no mail. */
export const isMuted = (settings, kind) =>
  settings.muted.includes(NOTICE_SWITCHES[kind]);

export const noticeSettingsInput = shape({
  muted: listOf(choice(SWITCH_NAMES), SWITCH_NAMES.length),
  mail: flag(),
});

export const noticesReadInput = shape({ids: listOf(id(), 200)});
