import {randomUUID} from 'node:crypto';
import nodemailer from 'nodemailer';
import {Refusal} from '@exhibition/rules/errors';
import {MINUTE, SECOND} from '@exhibition/rules/time';
import {layOut} from './layout.js';

const AT_ONCE = 20;
// Waits of 1, 2, 4 … 512 minutes: about 17 hours in all.
const MAX_ATTEMPTS = 11;
const SENDING_TIME = 10 * MINUTE;

// A refused sign-in or sender is the operator's to fix, so only this recipient's 5xx is final.
const isFinal = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

/**
 * Mail waits in the database, so a restart or a mail server's outage loses none. Letters
 * can hold passwords, so they are sealed while they wait and erased once they are done.
 */
export function createMail({config, db, clock, secrets, jobs, log}) {
  const url = config.smtpUrl && new URL(config.smtpUrl);
  url?.searchParams?.set('pool', 'true');
  const transport = url && nodemailer.createTransport(url.href);
  let stopping = false;

  const due = query =>
    query.where('state', '=', 'queued').where('dueAt', '<=', clock.iso());

  // Moving `dueAt` on claims a letter. If this node dies, it falls due again for another.
  const claim = () =>
    due(db.updateTable('mails'))
      .set(eb => ({
        dueAt: clock.iso(SENDING_TIME),
        attempts: eb('attempts', '+', 1),
      }))
      .where(
        'id',
        'in',
        due(db.selectFrom('mails'))
          .select('id')
          .orderBy('dueAt')
          .limit(AT_ONCE),
      )
      .returningAll()
      .execute();

  async function attempt({id, letter: sealed, attempts}) {
    try {
      const letter = secrets.unseal(sealed);
      const {to, headers, icalEvent} = letter;
      await transport.sendMail({
        from: config.mailFrom,
        to,
        headers,
        icalEvent,
        ...layOut(letter),
      });
      return {state: 'sent', letter: null};
    } catch (err) {
      log.warn({err, mailId: id}, 'mail not delivered');
      return isFinal(err) || attempts >= MAX_ATTEMPTS
        ? {state: 'failed', letter: null}
        : {dueAt: clock.iso(2 ** (attempts - 1) * MINUTE)};
    }
  }

  async function deliver(mail) {
    const outcome = await attempt(mail);
    await db
      .updateTable('mails')
      .set(outcome)
      .where('id', '=', mail.id)
      .execute();
  }

  async function deliverDue() {
    let mails;
    do {
      mails = stopping ? [] : await claim();
      await Promise.all(mails.map(deliver));
    } while (mails.length > 0);
  }

  if (transport) {
    jobs.every('mail', SECOND, deliverDue, {onEveryNode: true});
  }

  return {
    isConfigured: Boolean(transport),

    requireConfigured() {
      if (!transport) {
        throw new Refusal('mail_not_configured');
      }
    },

    /**
     * Queues letters, each `{to: {name, address}, language, subject, parts, headers?, icalEvent?}`, in
     * the caller's transaction, and gives their ids. `urgent` ones pass a waiting mailing.
     */
    async queue(trx, letters, {urgent = false} = {}) {
      const rows = letters.map(letter => ({
        id: randomUUID(),
        letter: secrets.seal(letter),
        state: 'queued',
        attempts: 0,
        dueAt: urgent ? new Date(0).toISOString() : clock.iso(),
      }));
      if (rows.length > 0) {
        await trx.insertInto('mails').values(rows).execute();
      }
      return rows.map(row => row.id);
    },

    /** Takes back a letter that has not gone out yet. */
    cancel: (trx, id) =>
      trx
        .updateTable('mails')
        .set({state: 'failed', letter: null})
        .where('id', '=', id ?? '')
        .where('state', '=', 'queued')
        .execute(),

    /** Lets the letters in hand finish and leaves the rest queued. */
    drain() {
      stopping = true;
    },

    close: () => transport && transport.close(),
  };
}
