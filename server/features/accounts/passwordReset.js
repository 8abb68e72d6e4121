import {randomBytes} from 'node:crypto';
import {invalidField} from '@exhibition/rules/errors';
import {DEFAULT_LANGUAGE} from '@exhibition/rules/languages';
import {HOUR} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';
import {fastHash} from '../../core/secrets.js';
import {hashChosen} from './passwords.js';

const LINK_LIFETIME = HOUR;
const MAX_OPEN_LINKS = 3;

function resetLetter(user, language, url) {
  const t = mailTexts(language);
  return {
    to: {name: user.name, address: user.email},
    language,
    subject: t('accounts.reset.subject'),
    parts: [
      t('accounts.reset.intro', {email: user.email}),
      {label: t('accounts.reset.action'), url},
      t('accounts.reset.note'),
    ],
  };
}

export function createPasswordReset(services, accounts) {
  const {config, db, clock, sessions, mail, jobs} = services;

  const isOpen = query => query.where('expiresAt', '>', clock.iso());

  jobs.every('passwordResets.sweep', HOUR, () =>
    db
      .deleteFrom('passwordResets')
      .where('expiresAt', '<=', clock.iso())
      .execute(),
  );

  async function mailLink(email) {
    const user = await accounts.byEmail(email);
    if (!user) {
      return;
    }
    const language =
      user.locale ??
      (await services.events.invitedLanguage(user.id)) ??
      DEFAULT_LANGUAGE;
    const token = randomBytes(32).toString('base64url');
    await db.transaction().execute(async trx => {
      await accounts.lock(trx, [user.id]);
      const open = await isOpen(trx.selectFrom('passwordResets'))
        .select('userId')
        .where('userId', '=', user.id)
        .execute();
      // Anyone can ask, so nobody's mailbox may be flooded.
      if (open.length >= MAX_OPEN_LINKS) {
        return;
      }
      await trx
        .insertInto('passwordResets')
        .values({
          tokenHash: fastHash(token),
          userId: user.id,
          expiresAt: clock.iso(LINK_LIFETIME),
        })
        .execute();
      const url = `${config.publicUrl}/reset-password?token=${token}`;
      await mail.queue(trx, [resetLetter(user, language, url)], {urgent: true});
    });
  }

  async function openLink(query, token) {
    const link = await isOpen(query)
      .where('tokenHash', '=', fastHash(token))
      .executeTakeFirst();
    if (!link) {
      throw invalidField('token', 'link_expired');
    }
    return link;
  }

  return {
    /** The work follows the reply, whose timing must not tell whether the account exists. */
    requestReset(email) {
      mail.requireConfigured();
      jobs.inBackground('passwordResets.mail', () => mailLink(email));
    },

    async resetPassword({token, password}) {
      // Checked before hashing, so that a made-up link costs nothing.
      await openLink(db.selectFrom('passwordResets').select('userId'), token);
      const hash = await hashChosen(password);
      const ended = await db.transaction().execute(async trx => {
        const {userId} = await openLink(
          trx.deleteFrom('passwordResets').returning('userId'),
          token,
        );
        return accounts.replacePasswords(trx, new Map([[userId, hash]]), {
          issued: false,
        });
      });
      sessions.announceEnded(ended);
    },
  };
}
