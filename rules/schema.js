// Building blocks for input rules. A form and its route validate with the same schema, and
// both report a problem as `{code, ...details}`, which the app turns into words.
import {
  ValidationError,
  array,
  boolean,
  number,
  object,
  setLocale,
  string,
} from 'yup';
import {LANGUAGES} from './languages.js';
import {TEXT_LIMITS} from './limits.js';
import {
  countCharacters,
  isEmail,
  normaliseEmail,
  plainDigits,
  tidyLine,
  tidyText,
} from './text.js';
import {isCalendarDate, isInstant, isZone, toIso} from './time.js';

export const problem = (code, details) => () => ({code, ...details});

setLocale({
  mixed: {
    default: problem('invalid'),
    notType: problem('invalid'),
    oneOf: problem('not_allowed'),
    required: problem('required'),
    defined: problem('required'),
    notNull: problem('required'),
  },
  string: {matches: problem('invalid'), uuid: problem('invalid')},
  number: {
    min: ({min}) => ({code: 'too_small', min}),
    max: ({max}) => ({code: 'too_large', max}),
    integer: problem('whole_number'),
  },
  array: {
    min: ({min}) => ({code: 'too_few', min}),
    max: ({max}) => ({code: 'too_many', max}),
  },
});

const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** An object that drops unknown keys before yup sees them (`constructor` would throw). */
export const shape = fields =>
  object(fields)
    .default(undefined)
    .transform(value =>
      isRecord(value)
        ? Object.fromEntries(
            Object.keys(fields)
              .filter(key => value[key] !== undefined)
              .map(key => [key, value[key]]),
          )
        : value,
    );

/** A string that is first passed through `tidy`. */
export const tidied = tidy =>
  string().transform(value =>
    typeof value === 'string' ? tidy(value) : value,
  );

/** Adds a check that passes when the value is absent or empty. */
export const checked = (schema, code, isGood, details) =>
  schema.test({
    name: code,
    message: problem(code, details),
    test: value => !value || isGood(value),
  });

// No character takes more than eight code units, so a huge text is refused without counting.
const fits = (text, max) =>
  text.length <= 8 * max && countCharacters(text) <= max;

export const limited = (schema, max) =>
  checked(schema, 'too_long', value => fits(value, max), {
    max,
  }).meta({jsonSchema: {maxLength: max}});

export const line = max => limited(tidied(tidyLine), max);

export const paragraph = max => limited(tidied(tidyText), max);

/** May be left out, as in a PATCH, but not sent empty. */
export const filled = schema =>
  schema.test('filled', problem('required'), value => value !== '');

export const email = () =>
  checked(limited(tidied(normaliseEmail), TEXT_LIMITS.email), 'email', isEmail);

export const id = () => string().uuid();

export const flag = () => boolean();

export const integer = () =>
  number()
    .transform((value, typed) =>
      Number.isNaN(value) && typeof typed === 'string' && typed.trim()
        ? Number(plainDigits(typed))
        : value,
    )
    .integer();

export const choice = values => string().oneOf(values);

// One item too many is enough to refuse it, so the rest are never looked at.
export const listOf = (item, max) =>
  array(item.required())
    .max(max)
    .transform(value =>
      Array.isArray(value) ? value.slice(0, max + 1) : value,
    );

export const language = () => choice(LANGUAGES);

export const zone = () => filled(checked(string(), 'zone', isZone));

export const calendarDate = () =>
  filled(checked(string(), 'date', isCalendarDate));

/** Accepts any offset and gives UTC, so that instants compare as text. */
export const instant = () =>
  filled(
    checked(
      tidied(value => (isInstant(value) ? toIso(value) : value)),
      'instant',
      isInstant,
    ),
  ).meta({jsonSchema: {format: 'date-time'}});

/** `{de: {name: '…'}}`, for the translatable `fields` of a record. */
export const translationsOf = fields =>
  shape(Object.fromEntries(LANGUAGES.map(tag => [tag, shape(fields)])));

/** Gives `{value}`, tidied, or `{fields}` with the first problem of each bad field by its path. */
export function validate(schema, input) {
  try {
    const options = {abortEarly: false, disableStackTrace: true};
    return {value: schema.validateSync(input ?? {}, options)};
  } catch (error) {
    // yup throws a TypeError when it cannot even print a value, such as {toString: 1}.
    if (!ValidationError.isError(error)) {
      return {fields: {body: {code: 'invalid'}}};
    }
    const fields = {};
    for (const {path, errors} of error.inner) {
      fields[path || 'body'] ??= errors[0];
    }
    return {fields};
  }
}
