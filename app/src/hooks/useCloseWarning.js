import {useEffect} from 'react';
import {warnBeforeClosing} from '../platform/closeWarning';

/** While `active`, a browser asks before the tab is closed or reloaded. */
export default function useCloseWarning(active) {
  useEffect(() => (active ? warnBeforeClosing() : undefined), [active]);
}
