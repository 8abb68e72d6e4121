import {LRUCache} from 'lru-cache';
import {MINUTE} from '@exhibition/rules/time';

export function createCaches({bus}) {
  return {
    /**
     * A cache in front of `load(key)`. Parallel readers share one load, and neither a
     * failure nor a missing record is kept. `ttl` bounds how long a change that was never
     * announced, such as one from the command line, stays unseen.
     */
    create(name, load, {max = 20_000, ttl = MINUTE} = {}) {
      const entries = new LRUCache({max, ttl});
      bus.subscribe(`cache:${name}`, keys =>
        keys.forEach(key => entries.delete(key)),
      );
      bus.subscribe('bus:missed', () => entries.clear());

      function fill(key) {
        const entry = load(key);
        const drop = () => entries.peek(key) === entry && entries.delete(key);
        entries.set(key, entry);
        entry.then(value => value ?? drop(), drop);
        return entry;
      }

      return {
        get: key => entries.get(key) ?? fill(key),
        /** Call after the commit: a read that began before it is then dropped too. */
        invalidate: keys => bus.publish(`cache:${name}`, keys),
      };
    },
  };
}
