import {string} from 'yup';
import {isFormats} from './formats.js';
import {PASSWORD_LENGTH, TEXT_LIMITS} from './limits.js';
import {
  checked,
  email,
  filled,
  flag,
  language,
  limited,
  line,
  shape,
  tidied,
  zone,
} from './schema.js';
import {countCharacters, normaliseEmail} from './text.js';

// Passwords are never tidied: a space in one is part of it.
const typedPassword = () => limited(string(), PASSWORD_LENGTH.max);

const newPassword = () =>
  checked(
    typedPassword(),
    'too_short',
    value => countCharacters(value) >= PASSWORD_LENGTH.min,
    {min: PASSWORD_LENGTH.min},
  ).required();

export const signInInput = shape({
  // Its form is not checked, so that a malformed address fails like an unknown one.
  email: limited(tidied(normaliseEmail), TEXT_LIMITS.email).required(),
  password: typedPassword().required(),
  useCookie: flag(),
});

export const passwordChangeInput = shape({
  password: newPassword(),
  currentPassword: typedPassword(),
});

export const addressInput = shape({email: email().required()});

export const passwordResetInput = shape({
  token: line(200).required(),
  password: newPassword(),
});

export const refreshInput = shape({refreshToken: line(200)});

export const profileInput = shape({
  name: filled(line(TEXT_LIMITS.personName)),
  locale: language(),
  formats: filled(checked(string(), 'invalid', isFormats)),
  timezone: zone(),
  zoneChosen: flag(),
  deviceZone: zone(),
});
