import {invalidField} from '@exhibition/rules/errors';

/** Why a sender is turned away: `busy`, `key`, `codec`, `keyframes`, `broken`, `storage`… */
export const streamProblem = code => invalidField('stream', code);

/** The code in a `streamProblem`, or nothing for any other error. */
export const problemOf = error => error.details?.fields?.stream?.code;
