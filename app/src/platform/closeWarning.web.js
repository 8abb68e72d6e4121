/** The browser asks before the tab is closed or reloaded, until the returned function is called. */
export function warnBeforeClosing() {
  const warn = event => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
