import {formatInZone} from '@exhibition/rules/time';
import {mailTexts} from '../../core/mail/texts.js';

function signInParts(t, {email, password, code}) {
  const address = {label: t('events.invitation.email'), value: email};
  if (password) {
    return [
      t('events.invitation.withPassword'),
      address,
      {label: t('events.invitation.password'), value: password},
    ];
  }
  if (code) {
    return [
      t('events.invitation.withCode'),
      address,
      {label: t('events.invitation.code'), value: code},
    ];
  }
  return [t('events.invitation.withOwnPassword'), address];
}

/** Whom to address, in which language and zone: their own choice, else the organiser's. */
export const readerOf = (invitation, user, event) => ({
  to: {name: invitation.name, address: invitation.email},
  language: user.locale ?? invitation.locale ?? event.languages[0],
  zone: user.timezone ?? event.timezone,
  formats: user.formats,
});

/** The mail that carries an invitation's credentials, in the reader's language and zone. */
export function invitationLetter(invitation, event, {publicUrl}) {
  const {user, email, name, role, company} = invitation;
  const reader = readerOf(invitation, user, event);
  const {to, language} = reader;
  const t = mailTexts(language);
  const when = instant => formatInZone(instant, reader);
  const query = fields => new URLSearchParams(fields).toString();
  return {
    to,
    language,
    subject: t('events.invitation.subject', {event: event.name}),
    parts: [
      t('common.greeting', {name}),
      t(`events.invitation.role.${role}`, {event: event.name, company}),
      t('events.invitation.dates', {
        start: when(event.startsAt),
        end: when(event.endsAt),
      }),
      ...signInParts(t, invitation),
      {
        label: t('events.invitation.signIn'),
        url: `${publicUrl}/sign-in?${query({email})}`,
      },
      {
        label: t('events.invitation.openApp'),
        url: `exhibition://sign-in?${query({server: publicUrl, email})}`,
        quiet: true,
      },
    ],
  };
}
