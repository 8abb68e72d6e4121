// Inside an event every path starts with /events/<id>, so a link or a reload names its event.
import {getStateFromPath} from '@react-navigation/native';
import {LINK_PREFIX} from '../platform/links';
import {
  newPasswordScreens,
  settingsScreens,
  signedOutScreens,
} from '../screens/accounts/screens';
import {pickerScreen} from '../screens/events/screens';
import {eventScreens, tabs} from './areas';

export const TABS = 'Tabs';

const under = (prefix, screens) =>
  screens.map(screen => ({...screen, path: `${prefix}${screen.path}`}));

const pathsOf = screens =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

/**
 * The screens of one stage, the first of them its home, with React Navigation's `config`.
 * `stage` is a session status.
 */
export function screenMap(stage, eventId) {
  const prefix = eventId ? `events/${eventId}/` : '';
  const screens = {
    signedOut: signedOutScreens,
    mustChangePassword: newPasswordScreens,
    signedIn: [
      pickerScreen,
      ...under(prefix, [...settingsScreens, ...(eventId ? eventScreens : [])]),
    ],
  }[stage];
  const tabPaths = eventId && {
    [TABS]: {screens: pathsOf(under(prefix, tabs))},
  };
  const config = {
    // Going back from a linked screen then leads home.
    initialRouteName: eventId ? TABS : screens[0].name,
    screens: {...tabPaths, ...pathsOf(screens)},
  };
  return {screens, config};
}

/** The navigation state for `path`, if it names one of the map's screens. */
export function stateFor(path, {config}) {
  try {
    return getStateFromPath(path, config);
  } catch {
    // A link that was cut off in the middle of an escape.
    return undefined;
  }
}

// Navigation.jsx follows such a path. A name that no navigator has makes this one ignore it.
const ELSEWHERE = {routes: [{name: 'Elsewhere'}]};

export const linkingOptions = map => ({
  prefixes: [LINK_PREFIX],
  config: map.config,
  getInitialURL: () => null,
  filter: url => Boolean(stateFor(url.slice(LINK_PREFIX.length), map)),
  getStateFromPath: path => stateFor(path, map) ?? ELSEWHERE,
});

export const eventIdOf = path => path.match(/^\/events\/([^/?]+)/)?.[1];

/** A path that names no event, such as `/chats`, means the open one. */
export const inEvent = (path, eventId) =>
  eventId && !/^\/events(\/|\?|$)/.test(path)
    ? `/events/${eventId}${path}`
    : path;

export const isPicker = path => /^\/events\/?(\?|$)/.test(path);

const signedOutMap = screenMap('signedOut');

/** `{name, params}` if `path` is one of the screens before sign-in. */
export const signedOutRoute = path =>
  stateFor(path, signedOutMap)?.routes.at(-1);

/** Where `path` leads once its reader has signed in. */
export function afterSignIn(path) {
  const route = signedOutRoute(path);
  if (!route) {
    return path;
  }
  const next = route.params?.next;
  return typeof next === 'string' && next.startsWith('/') ? next : '/';
}

/** The sign-in page that leads on to `path`. It is in the address, so it survives a reload. */
export function beforeSignIn(path) {
  if (signedOutRoute(path)) {
    return path;
  }
  const isHome = ['/', '/events', '/new-password'].includes(path);
  return isHome ? '/sign-in' : `/sign-in?next=${encodeURIComponent(path)}`;
}
