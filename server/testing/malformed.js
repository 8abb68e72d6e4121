// Inputs for any schema that are right but for one field.
import {validate} from '@exhibition/rules/schema';

const PLAUSIBLE = [
  'Some plain words',
  '2030-01-07T10:00:00.000Z',
  '2030-01-07',
  '09:00',
  'someone@example.com',
  'example.com',
  'Europe/Berlin',
  '#14508C',
  '00000000-0000-4000-8000-000000000000',
  1,
  5,
  30,
  true,
  [],
];

export const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e\r\n',
  `'";--%_\\`,
  '../..',
  '_',
  '{{x}} $t(y)',
  '__proto__',
  'constructor',
  '-1',
  'x'.repeat(150),
  '😀'.repeat(5000),
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2030-02-30T25:00:00Z',
  '00000000-0000-4000-8000-000000000000',
];

const BAD_VALUES = [
  ...BAD_TEXTS,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  [[]],
  {},
  {toString: 1},
  JSON.parse('{"__proto__": {"length": 1}}'),
];

const fits = (schema, value) => !validate(schema, value).fields;

/** A value that `schema` takes, if one is found. Of an object, only the fields that it needs. */
function plausible(schema, name, known) {
  if (name in known && fits(schema, known[name])) {
    return known[name];
  }
  if (schema.innerType) {
    return [plausible(schema.innerType, name.replace(/s$/, ''), known)];
  }
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.fields)
        .filter(([, field]) => !field.spec.optional)
        .map(([key, field]) => [key, plausible(field, key, known)]),
    );
  }
  return [...schema.describe().oneOf, ...PLAUSIBLE].find(value =>
    fits(schema, value),
  );
}

/** `known` holds real values by the name of their field. */
export function malformed(schema, known, name = '') {
  const right = plausible(schema, name, known);
  const inputs = [right, ...BAD_VALUES];
  if (schema.innerType) {
    const items = malformed(schema.innerType, known, name.replace(/s$/, ''));
    inputs.push([...right, ...right], ...items.map(item => [item]));
  }
  // Every language's translation is checked alike.
  const fields = Object.entries(schema.fields ?? {}).slice(
    0,
    name === 'translations' ? 1 : Infinity,
  );
  for (const [key, field] of fields) {
    inputs.push(
      ...malformed(field, known, key).map(value => ({...right, [key]: value})),
    );
  }
  return inputs;
}

/** Those that pass the schema reach the handler, and so matter most. */
export function sorted(schema, inputs) {
  const groups = {passing: [], refused: []};
  const distinct = new Map(inputs.map(input => [JSON.stringify(input), input]));
  for (const input of distinct.values()) {
    groups[fits(schema, input) ? 'passing' : 'refused'].push(input);
  }
  return groups;
}
