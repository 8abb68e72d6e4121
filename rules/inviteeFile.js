import {string} from 'yup';
import {MB} from './limits.js';
import {checked, choice, flag, integer, shape} from './schema.js';

/** What a column of an invitee file can hold. */
export const COLUMN_FIELDS = [
  'email',
  'name',
  'firstName',
  'lastName',
  'role',
  'company',
  'locale',
];

export const IMPORT_OUTCOMES = [
  'new',
  'updated',
  'unchanged',
  'duplicate',
  'invalid',
];

/** What spreadsheets around the world save CSV in. */
export const ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'macintosh',
  'IBM850',
  'Shift_JIS',
  'EUC-JP',
  'GB18030',
  'Big5',
  'EUC-KR',
];

/** A workbook is a zip file. 100,000 rows of twenty columns unpack to about this much. */
export const UNPACKED_BYTES = 128 * MB;

/** A matching travels as each column's field in order, with a gap for a column left out. */
export const formatMatching = fields => fields.join(',');

export const parseMatching = text =>
  text.split(',').map(field => field.trim() || null);

function isMatching(text) {
  const fields = parseMatching(text).filter(Boolean);
  return (
    fields.includes('email') &&
    fields.every(field => COLUMN_FIELDS.includes(field)) &&
    new Set(fields).size === fields.length
  );
}

export const importOptionsInput = shape({
  dryRun: flag(),
  encoding: choice(ENCODINGS),
  sheet: integer().min(1),
  columns: checked(string(), 'invalid', isMatching),
});
