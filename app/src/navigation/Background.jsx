import {useEffect} from 'react';
import {SECOND} from '@exhibition/rules/time';
import Slot from '../components/Slot';
import {keepOfflineCopy} from '../platform/offlineCopy';
import {tabs} from './areas';
import {preloadScreen} from './lazyScreen';

// Long enough for the first screen's own data and pictures to go first.
const PRELOAD_DELAY = 2 * SECOND;

/** What runs for as long as an event is open. */
export default function Background({screens}) {
  // A browser must have the other screens' code before its connection drops.
  useEffect(() => {
    let isOpen = true;
    let stopKeeping;
    async function preload() {
      const outcomes = await Promise.allSettled(
        [...tabs, ...screens].map(({load}) => preloadScreen(load)),
      );
      if (isOpen && outcomes.every(({status}) => status === 'fulfilled')) {
        stopKeeping = keepOfflineCopy();
      }
    }
    const timer = setTimeout(preload, PRELOAD_DELAY);
    return () => {
      isOpen = false;
      clearTimeout(timer);
      stopKeeping?.();
    };
  }, [screens]);

  return <Slot name="background" />;
}
