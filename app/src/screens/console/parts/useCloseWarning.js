import {useEffect} from 'react';

/** While `active`, the browser asks before the tab is closed or reloaded. */
export default function useCloseWarning(active) {
  useEffect(() => {
    if (active) {
      const warn = event => event.preventDefault();
      window.addEventListener('beforeunload', warn);
      return () => window.removeEventListener('beforeunload', warn);
    }
  }, [active]);
}
