import {useEffect, useState} from 'react';
import {SECOND} from '@exhibition/rules/time';

const RETRY_AFTER = 2 * SECOND;
// A browser may refuse to start by itself, and then its play button must not stay covered.
const TRUSTED_AFTER = 10 * SECOND;

/**
 * Counts a new `attempt` after each `fail()`, but not while `mustWait`. `isRecovering` lasts until
 * that attempt reports `playing()`, or has gone a while without failing.
 */
export default function useRecovery(mustWait) {
  const [state, setState] = useState({attempt: 0, phase: 'sound'});
  const {attempt, phase} = state;

  useEffect(() => {
    const after = (delay, next) => {
      const timer = setTimeout(() => setState(next), delay);
      return () => clearTimeout(timer);
    };
    if (phase === 'failed' && !mustWait) {
      // Spread out, since a whole audience fails at the same moment.
      const delay = RETRY_AFTER * (0.5 + Math.random());
      return after(delay, {attempt: attempt + 1, phase: 'trying'});
    }
    if (phase === 'trying') {
      return after(TRUSTED_AFTER, {attempt, phase: 'sound'});
    }
  }, [attempt, phase, mustWait]);

  return {
    attempt,
    isRecovering: phase !== 'sound',
    fail: () => setState(now => ({...now, phase: 'failed'})),
    playing: () =>
      setState(now =>
        now.phase === 'trying' ? {...now, phase: 'sound'} : now,
      ),
  };
}
