import {Linking} from 'react-native';

export const LINK_PREFIX = 'exhibition://';

const pathOf = url =>
  url?.startsWith(LINK_PREFIX) ? `/${url.slice(LINK_PREFIX.length)}` : '/';

/** The path that the app was opened with. */
export const initialPath = async () => pathOf(await Linking.getInitialURL());

/** Tells `listener` of each path that arrives from outside the running app. */
export function onPath(listener) {
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(pathOf(url)),
  );
  return () => subscription.remove();
}

/** A phone has no history besides the navigator's. */
export const keepInHistory = () => {};

/** The console is made for a desk, so phones do not link to it. */
export const openConsole = undefined;
