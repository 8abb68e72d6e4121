import {TEXT_LIMITS} from './limits.js';
import {
  choice,
  email,
  filled,
  flag,
  id,
  integer,
  language,
  line,
  listOf,
  shape,
} from './schema.js';

export const ROLES = ['visitor', 'exhibitor', 'organiser'];

export const INVITATION_STATUSES = ['sent', 'accepted', 'revoked'];

const inviteeFields = {
  email: filled(email()),
  name: line(TEXT_LIMITS.personName),
  role: choice(ROLES),
  company: line(TEXT_LIMITS.companyName),
  locale: language().nullable(),
};

export const inviteeInput = shape({
  ...inviteeFields,
  email: email().required(),
});

export const invitationChangeInput = shape({
  ...inviteeFields,
  version: integer(),
});

/** Problems between the fields of a whole invitation. The company names the stand. */
export const inviteeProblems = ({role, company}) =>
  role === 'exhibitor' && !company
    ? {company: {code: 'company_for_exhibitor'}}
    : undefined;

export const credentialsInput = shape({
  invitationIds: listOf(id(), 10_000),
  send: choice(['mail']),
  reissue: flag(),
});

export const unlockInput = shape({code: line(40).required()});
