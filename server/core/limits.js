import {RateLimiterMemory, RateLimiterRedis} from 'rate-limiter-flexible';
import {Refusal} from '@exhibition/rules/errors';
import {MINUTE, SECOND} from '@exhibition/rules/time';

const refusal = state =>
  new Refusal('rate_limited', {
    retryAfter: Math.ceil(state.msBeforeNext / SECOND),
  });

/** While Redis is away each node counts for itself. */
function counterFor(redis, options) {
  const own = new RateLimiterMemory(options);
  return redis
    ? new RateLimiterRedis({
        ...options,
        keyPrefix: `exhibition:limit:${options.keyPrefix}`,
        storeClient: redis,
        insuranceLimiter: own,
      })
    : own;
}

export function createLimits({config, cluster}) {
  const limits = {
    /** Allows `count` of something per key within `period` milliseconds. */
    create(name, {count, period}) {
      const counter = counterFor(cluster.redis, {
        keyPrefix: name,
        points: count,
        duration: period / SECOND,
      });

      async function refuseIfSpent(key) {
        const state = await counter.get(key);
        if (state?.consumedPoints >= count) {
          throw refusal(state);
        }
      }

      return {
        /** Counts one use, and throws `rate_limited` past the limit. */
        async spend(key) {
          const state = await counter.penalty(key);
          if (state.consumedPoints > count) {
            throw refusal(state);
          }
        },

        /**
         * Runs a guess and counts it only if it gives nothing. The limit is checked again
         * afterwards, so that guesses sent all at once learn no more than slow ones.
         */
        async guess(key, attempt) {
          await refuseIfSpent(key);
          const result = await attempt();
          await refuseIfSpent(key);
          if (!result) {
            await counter.penalty(key);
          }
          return result;
        },
      };
    },
  };
  return {
    ...limits,
    /** All that one person asks, by HTTP and socket. It stops a runaway script, never an app. */
    requests: limits.create('requests', {
      count: config.requestsPerMinute,
      period: MINUTE,
    }),
  };
}
