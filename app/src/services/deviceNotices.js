// What the device itself shows: news while the app is in the background, and reminders.
import {
  DEFAULT_NOTICE_SETTINGS,
  isMuted,
  switchOf,
} from '@exhibition/rules/notices';
import {createQueue} from '@exhibition/rules/queue';
import {toMillis} from '@exhibition/rules/time';
import {isInForeground} from '../platform/foreground';
import {notifications} from '../platform/notifications';
import {clock} from './clock';
import {i18n} from './i18n';
import {session} from './session';
import {declareSetting} from './stored';

const wasAsked = declareSetting({name: 'notices.asked', version: 1});
const inTurn = createQueue();
const reminderGroups = new Map();
let hasAsked = false;
let settings = DEFAULT_NOTICE_SETTINGS;

// A device that cannot notify loses nothing: the inbox and the screens hold the same news.
const attempt = work => inTurn(work).catch(() => {});

const channelOf = kind => ({
  id: switchOf(kind),
  name: i18n.t(`notices.switch.${switchOf(kind)}`),
});

async function askUnlessAskedBefore() {
  if (!(await wasAsked.read())) {
    await wasAsked.write(true);
    await notifications.ask();
  }
}

/** Asks for permission once on a device, at the first moment when it is of use. */
export async function askAtFirstUse() {
  if (!hasAsked) {
    hasAsked = true;
    await askUnlessAskedBefore().catch(() => {});
  }
}

/** Shows `{id, kind, title, body, path}`, unless the app is on screen or its kind is muted. */
export const announce = ({kind, ...notification}) =>
  attempt(async () => {
    if (
      !isInForeground() &&
      !isMuted(settings, kind) &&
      (await notifications.isAllowed())
    ) {
      await notifications.show({...notification, channel: channelOf(kind)});
    }
  });

export const devicePermission = {
  isAllowed: notifications.isAllowed,

  /** After a refusal a phone does not ask again, so its settings open instead. */
  async request() {
    const isAllowed = await notifications.ask();
    if (!isAllowed) {
      await notifications.openSettings?.();
    }
    return isAllowed;
  },
};

export const withdraw = id => attempt(() => notifications.cancel(id));

const schedule = group =>
  attempt(async () => {
    const [kind] = group.split(':');
    const reminders = isMuted(settings, kind)
      ? []
      : (reminderGroups.get(group) ?? []);
    for (const id of await notifications.scheduledIds()) {
      if (id.startsWith(`${group} `)) {
        await notifications.cancel(id);
      }
    }
    for (const {id, at, ...content} of reminders) {
      // `at` is on the server's clock, and the device's may be wrong.
      const delay = toMillis(at) - clock.now();
      if (delay > 0) {
        await notifications.schedule(
          {...content, id: `${group} ${id}`, channel: channelOf(kind)},
          Date.now() + delay,
        );
      }
    }
  });

/**
 * Replaces the reminders of `group`, each `{id, at, title, body, path}`. A group is the name
 * of a switch in Settings and an event's id: `meetings:<eventId>`. `path` starts `/events/`.
 */
export function setReminders(group, reminders) {
  reminderGroups.set(group, reminders);
  if (reminders.length > 0) {
    askAtFirstUse();
  }
  return schedule(group);
}

// The device may hold reminders from an earlier run, of an event that is not open now.
async function allGroups() {
  const ids = (await attempt(notifications.scheduledIds)) ?? [];
  return [
    ...new Set([...reminderGroups.keys(), ...ids.map(id => id.split(' ')[0])]),
  ];
}

export async function applyNoticeSettings(next) {
  settings = next;
  const isAffected = group =>
    reminderGroups.has(group) || isMuted(settings, group.split(':')[0]);
  await Promise.all((await allGroups()).filter(isAffected).map(schedule));
}

/** Removes the reminders of an event that the person can no longer enter. */
export async function dropRemindersOf(eventId) {
  const groups = (await allGroups()).filter(group =>
    group.endsWith(`:${eventId}`),
  );
  await Promise.all(groups.map(group => setReminders(group, [])));
}

session.onEnd(() => {
  reminderGroups.clear();
  settings = DEFAULT_NOTICE_SETTINGS;
  attempt(notifications.cancelAll);
});
