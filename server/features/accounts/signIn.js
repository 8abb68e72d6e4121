import {Refusal, invalidField} from '@exhibition/rules/errors';
import {MINUTE} from '@exhibition/rules/time';
import {hashChosen, isIssuedPassword, isRightPassword} from './passwords.js';

export function createSignIn(services, accounts) {
  const {db, sessions, limits} = services;
  const failures = limits.create('passwords', {count: 10, period: 15 * MINUTE});

  // Counted per account and network address together: an office is not slowed by its
  // colleagues, and a stranger elsewhere cannot lock the owner out. A reset starts afresh.
  const checkPassword = (email, ip, user, password) =>
    failures.guess(`${email} ${ip} ${user?.passwordHash}`, () =>
      isRightPassword(user, password),
    );

  /** Runs `work` unless the password was replaced while Argon2 was checking it. */
  const whileUnchanged = (user, refusal, work) =>
    db.transaction().execute(async trx => {
      const [now] = await accounts.lock(trx, [user.id]);
      if (now?.passwordHash !== user.passwordHash) {
        throw new Refusal(refusal);
      }
      return work(trx);
    });

  async function describe(tokens) {
    const user = await accounts.byId(tokens.userId);
    return {...tokens, user, mustChangePassword: user.passwordIssued};
  }

  async function checkChange(user, {password, currentPassword}, ip) {
    if (!user.passwordIssued) {
      if (!currentPassword) {
        throw invalidField('currentPassword', 'required');
      }
      if (!(await checkPassword(user.authId, ip, user, currentPassword))) {
        throw invalidField('currentPassword', 'wrong_password');
      }
    } else if (isIssuedPassword(user, password)) {
      // The organiser has seen the issued one.
      throw invalidField('password', 'same_password');
    }
  }

  return {
    async signIn({email, password, useCookie}, ip) {
      const user = await accounts.byEmail(email);
      if (!(await checkPassword(email, ip, user, password))) {
        throw new Refusal('invalid_credentials');
      }
      if (!user.isAdmin) {
        await services.events.requireSomeEntry(user.id);
      }
      const begin = trx => sessions.begin(trx, user.id, useCookie);
      return describe(await whileUnchanged(user, 'invalid_credentials', begin));
    },

    refresh: async token => describe(await sessions.refresh(token)),

    async changePassword(caller, input, ip) {
      const user = await accounts.byId(caller.userId);
      // Read after the user, so that a session which a parallel change ended cannot go on.
      if ((await sessions.endedAmong([caller.sessionId])).length > 0) {
        throw new Refusal('invalid_token');
      }
      await checkChange(user, input, ip);
      const hashes = new Map([[user.id, await hashChosen(input.password)]]);
      const {ended, tokens} = await whileUnchanged(
        user,
        'invalid_token',
        async trx => ({
          ended: await accounts.replacePasswords(trx, hashes, {issued: false}),
          tokens: await sessions.begin(trx, user.id, caller.inCookie),
        }),
      );
      sessions.announceEnded(ended);
      return describe(tokens);
    },
  };
}
