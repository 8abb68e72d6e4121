import {inviteeProblems} from '@exhibition/rules/invitations';

const DETAILS = ['name', 'role', 'company', 'locale'];

/**
 * What inviting `invitee` would do, given their `existing` invitation, if any. A detail
 * that is left out never changes a stored one, so a list of bare addresses demotes nobody.
 */
export function planInvitation(invitee, existing) {
  const given = Object.entries(invitee).filter(
    ([, value]) => value !== undefined,
  );
  const details = {
    role: 'visitor',
    company: '',
    locale: null,
    ...existing,
    ...Object.fromEntries(given),
  };
  // Others see this name, so the part that says where to write is left out.
  details.name ||= existing?.name ?? details.email.split('@')[0];

  const fields = inviteeProblems(details);
  const isSame =
    existing && DETAILS.every(key => details[key] === existing[key]);
  const change = existing ? 'updated' : 'new';
  const outcome = isSame ? 'unchanged' : change;
  return {...details, existing, fields, outcome: fields ? 'invalid' : outcome};
}
