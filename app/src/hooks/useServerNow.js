import {useEffect, useReducer} from 'react';
import {HOUR, toMillis} from '@exhibition/rules/time';
import {onForegroundChange} from '../platform/foreground';
import {clock} from '../services/clock';

/** The server's time. The component renders again as each of `instants` passes. */
export default function useServerNow(instants) {
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const now = clock.now();
  const next = Math.min(...instants.map(toMillis).filter(at => at > now));

  useEffect(() => {
    // A timer of over 24 days would fire at once, and none runs while the app sleeps.
    const timer = setTimeout(tick, Math.min(next - clock.now(), HOUR));
    const stops = [clock.onChange(tick), onForegroundChange(tick)];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  }, [next, ticks]);

  return now;
}
