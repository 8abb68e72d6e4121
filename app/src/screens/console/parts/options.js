import {ROLES} from '@exhibition/rules/invitations';
import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export const roleOptions = t =>
  ROLES.map(value => ({value, label: t(`events.role.${value}`)}));
