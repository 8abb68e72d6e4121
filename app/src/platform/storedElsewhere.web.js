/**
 * Tells `listener` when another tab has changed a key of the stored state `name`. A broadcast
 * would not do, because it can arrive before this tab is able to read the change.
 */
export function onStoredElsewhere(name, listener) {
  const receive = ({key}) => key?.includes(`/${name}/`) && listener();
  window.addEventListener('storage', receive);
  return () => window.removeEventListener('storage', receive);
}
