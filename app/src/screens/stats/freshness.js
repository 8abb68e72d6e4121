import {SECOND} from '@exhibition/rules/time';

/** Options for a query whose figures change while someone looks at them. */
export const KEPT_FRESH = {
  pollingInterval: 30 * SECOND,
  refetchOnMountOrArgChange: true,
};
