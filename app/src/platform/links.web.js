export const LINK_PREFIX = window.location.origin;

const currentPath = () => window.location.pathname + window.location.search;

export const initialPath = async () => currentPath();

export function onPath(listener) {
  const report = () => listener(currentPath());
  window.addEventListener('popstate', report);
  return () => window.removeEventListener('popstate', report);
}

/** A new navigator replaces the current entry, so this copies it for the back button. */
export const keepInHistory = () => window.history.pushState(null, '');

export const openConsole = () => window.location.assign('/console');
