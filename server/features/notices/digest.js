// No push service is used, so mail is the only way to reach someone whose app is closed.
import {isMuted} from '@exhibition/rules/notices';
import {DAY, MINUTE, formatInZone} from '@exhibition/rules/time';
import {inBatches} from '../../core/database.js';
import {mailTexts} from '../../core/mail/texts.js';

const MAX_LINES = 10;
const LOOK_AGAIN = 15 * MINUTE;

function digestLetter({reader, event, notices, publicUrl}) {
  const {language, to} = reader;
  const t = mailTexts(language);
  const settingsUrl = `${publicUrl}/events/${event.id}/notifications`;
  const when = instant => formatInZone(instant, reader);
  function line({kind, data, at}) {
    const values = JSON.parse(data);
    // As `replace`, so that no field of a notice can be taken for an option.
    const replace = {...values, time: values.time && when(values.time)};
    return `${when(at)}: ${t(`notices.kind.${kind}`, {replace})}`;
  }
  return {
    to,
    language,
    subject: t('notices.subject', {event: event.name}),
    headers: {
      'List-Unsubscribe': `<${settingsUrl}>`,
      'Auto-Submitted': 'auto-generated',
    },
    parts: [
      t('common.greeting', {name: to.name}),
      ...notices.slice(0, MAX_LINES).map(line),
      ...(notices.length > MAX_LINES ? [t('notices.more')] : []),
      {label: t('notices.open'), url: `${publicUrl}/events/${event.id}/inbox`},
      {label: t('notices.optOut'), url: settingsUrl, quiet: true},
    ],
  };
}

export function scheduleDigests(services, settingsOf) {
  const {config, db, clock, access, mail, jobs} = services;

  async function mailOne({eventId, userId}) {
    const theirs = query =>
      query.where('userId', '=', userId).where('eventId', '=', eventId);
    const event = await access.event(eventId);
    const reader = event && (await services.events.readerOf(event, userId));
    const settings = await settingsOf(userId);

    await db.transaction().execute(async trx => {
      const pending = theirs(trx.updateTable('notices')).where(
        'mailDueAt',
        'is not',
        null,
      );
      const wasMailedLately = await theirs(trx.selectFrom('notices'))
        .select('id')
        .where('mailedAt', '>', clock.iso(-DAY))
        .executeTakeFirst();
      if (wasMailedLately) {
        await pending.set({mailDueAt: clock.iso(LOOK_AGAIN)}).execute();
        return;
      }
      const notices = (
        await pending.set({mailDueAt: null}).returningAll().execute()
      )
        .filter(({kind}) => !isMuted(settings, kind))
        .sort((a, b) => (a.at < b.at ? 1 : -1));
      if (settings.mail && reader && notices.length > 0) {
        await trx
          .updateTable('notices')
          .set({mailedAt: clock.iso()})
          .where(
            'id',
            'in',
            notices.slice(0, MAX_LINES).map(({id}) => id),
          )
          .execute();
        await mail.queue(trx, [
          digestLetter({reader, event, notices, publicUrl: config.publicUrl}),
        ]);
      }
    });
  }

  jobs.every('notices.mail', MINUTE, async () => {
    if (!mail.isConfigured) {
      // Else an operator who adds a mail server later would mail everyone their old news.
      await db
        .updateTable('notices')
        .set({mailDueAt: null})
        .where('mailDueAt', '<=', clock.iso())
        .execute();
      return;
    }
    const people = await db
      .selectFrom('notices')
      .select(['eventId', 'userId'])
      .distinct()
      .where('mailDueAt', '<=', clock.iso())
      .execute();
    await inBatches(people, batch => Promise.all(batch.map(mailOne)), 10);
  });
}
