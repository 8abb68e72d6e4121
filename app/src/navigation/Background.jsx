import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {SECOND} from '@exhibition/rules/time';
import Slot from '../components/Slot';
import {keepOfflineCopy} from '../platform/offlineCopy';
import {api} from '../store/api';
import {tabs} from './areas';
import {preloadScreen} from './lazyScreen';

// Long enough for the first screen's own data and pictures to go first.
const PRELOAD_DELAY = 2 * SECOND;

/** What runs for as long as an event is open. */
export default function Background({screens}) {
  const dispatch = useDispatch();

  // A browser must have the other screens' code before its connection drops.
  useEffect(() => {
    let isOpen = true;
    let stopKeeping;
    async function preload() {
      // On a poor connection the data is still on its way.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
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
  }, [dispatch, screens]);

  return <Slot name="background" />;
}
