import {ROLES} from '@exhibition/rules/invitations';

export const roleOptions = t =>
  ROLES.map(value => ({value, label: t(`events.role.${value}`)}));
