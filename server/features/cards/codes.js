import {CODE_LENGTH, CODE_LIFE} from '@exhibition/rules/cards';
import {invalidField} from '@exhibition/rules/errors';
import {DAY, HOUR, MINUTE} from '@exhibition/rules/time';
import {typeableHash, typeableSecret} from '../../core/secrets.js';

const WRONG_CODES = {count: 10, period: 5 * MINUTE};

export function createCodes({db, clock, limits, jobs}, ownCards) {
  const wrongCodes = limits.create('cardCodes', WRONG_CODES);

  // Kept a day past their end, to tell a late scan that the code expired.
  jobs.every('cards.codes', HOUR, () =>
    db
      .deleteFrom('cardCodes')
      .where('expiresAt', '<', clock.iso(-DAY))
      .execute(),
  );

  return {
    /** Earlier codes last out their time, since someone may be half-way through typing one. */
    async issue(caller) {
      const {eventId, userId} = await ownCards.read(caller);
      const code = typeableSecret(1, CODE_LENGTH).toUpperCase();
      const expiresAt = clock.iso(CODE_LIFE);
      await db
        .insertInto('cardCodes')
        .values({eventId, userId, codeHash: typeableHash(code), expiresAt})
        .execute();
      return {code, expiresAt};
    },

    /** The id of the person who shows `code`, or a refusal that says what is wrong with it. */
    async ownerOf(caller, code) {
      const row = await wrongCodes.guess(caller.userId, () =>
        db
          .selectFrom('cardCodes')
          .selectAll()
          .where('codeHash', '=', typeableHash(code))
          .executeTakeFirst(),
      );
      const problem =
        (!row && 'code_unknown') ||
        (row.eventId !== caller.eventId && 'code_foreign') ||
        (row.userId === caller.userId && 'code_own') ||
        (row.expiresAt <= clock.iso() && 'code_expired');
      if (problem) {
        throw invalidField('code', problem);
      }
      return row.userId;
    },
  };
}
