// Finds where the table starts in a sheet, and what each of its columns holds.
import {
  fieldOfHeading,
  holdsAddress,
  languageOfWord,
  roleOfWord,
} from './vocabulary.js';

const SEARCHED_ROWS = 200;
const MOST_COLUMNS = 200;
const SHOWN_VALUES = 3;
const SHOWN_LENGTH = 120;

const hasAddress = row => row.cells.some(holdsAddress);

const filledCount = row => row.cells.filter(Boolean).length;

const headingsOf = row =>
  new Set(hasAddress(row) ? [] : row.cells.map(fieldOfHeading).filter(Boolean));

/** The row with the most known headings. Below an address, only an address heading counts. */
function knownHeader(rows, firstAddress) {
  let best = {index: -1, size: 0};
  rows.forEach((row, index) => {
    const headings = headingsOf(row);
    const qualifies = index < firstAddress || headings.has('email');
    if (qualifies && headings.size > best.size) {
      best = {index, size: headings.size};
    }
  });
  return best.index;
}

/** Splits off the header, if any, and the titles above the table. */
function splitHeader(rows) {
  const top = rows.slice(0, SEARCHED_ROWS);
  // A mistyped address starts the table too, so that it is reported and not taken for a title.
  const firstAddress = top.findIndex(row =>
    row.cells.some(cell => holdsAddress(cell) || /^\S+@\S*$/.test(cell)),
  );
  const known = knownHeader(top, firstAddress < 0 ? top.length : firstAddress);
  if (known >= 0) {
    return {header: rows[known], body: rows.slice(known + 1)};
  }
  const body = rows.slice(Math.max(firstAddress, 0));
  // Headings in another language fill the row above the first address; a title does not.
  const above = rows[firstAddress - 1];
  const isHeader =
    above && filledCount(above) >= Math.min(2, filledCount(body[0]));
  return {header: isHeader ? above : undefined, body};
}

/** The column with the most addresses, among those headed as addresses if there are any. */
function addressColumn(columns) {
  const headed = columns.filter(column => column.headedAs === 'email');
  const counted = (headed.length > 0 ? headed : columns).map(column => ({
    column,
    count: column.values.filter(holdsAddress).length,
  }));
  const [best] = counted.sort((a, b) => b.count - a.count);
  return headed.length > 0 || best?.count > 0 ? best.column : undefined;
}

function matchByHeading(columns, matched) {
  for (const column of columns) {
    if (column.headedAs && column !== matched.email) {
      matched[column.headedAs] ??= column;
    }
  }
  // Beside one half of a name, "Name" is the other half ("Vorname, Name" and "Nombre, Apellidos"),
  // unless it holds the first as well.
  const {name, firstName, lastName} = matched;
  const half = firstName ?? lastName;
  const repeatsHalf = () =>
    half.values.some(part => name.values[0]?.includes(part));
  if (name && half && !(firstName && lastName) && !repeatsHalf()) {
    matched[firstName ? 'lastName' : 'firstName'] = name;
    delete matched.name;
  }
}

/** With no header, words reveal the role and language, and a lone text column is the name. */
function matchByContent(columns, matched) {
  const unmatched = () =>
    columns.filter(
      column =>
        column.values.some(value => /\p{L}/u.test(value)) &&
        !Object.values(matched).includes(column),
    );
  const mostly = meaningOf =>
    unmatched().find(
      ({values}) => values.filter(meaningOf).length > values.length / 2,
    );
  matched.role = mostly(roleOfWord);
  matched.locale = mostly(languageOfWord);
  const only = list => (list.length === 1 ? list[0] : undefined);
  const roleIndex = matched.role?.index ?? Infinity;
  matched.name = only(unmatched().filter(({index}) => index < roleIndex));
  matched.company = only(unmatched().filter(({index}) => index > roleIndex));
}

function matchColumns(columns, hasHeader) {
  const matched = {email: addressColumn(columns)};
  (hasHeader ? matchByHeading : matchByContent)(columns, matched);
  const fields = Object.keys(matched);
  return columns.map(column => fields.find(field => matched[field] === column));
}

/** Addresses copied from a mail's recipients arrive side by side on one line. */
const stacked = rows =>
  rows.length === 1 && rows[0].cells.filter(Boolean).every(holdsAddress)
    ? rows[0].cells.filter(Boolean).map(cell => ({...rows[0], cells: [cell]}))
    : rows;

/** A few of a column's values. One has letters beyond ASCII if any has, to prove the encoding. */
function samplesOf({index, values}, body) {
  const isBeyondAscii = row => /[^\p{ASCII}]/u.test(row.cells[index] ?? '');
  const proof = body.find(isBeyondAscii)?.cells[index];
  const first = values.slice(0, SHOWN_VALUES);
  const shown =
    proof && !first.includes(proof)
      ? [...first.slice(0, SHOWN_VALUES - 1), proof]
      : first;
  return shown.map(value => value.slice(0, SHOWN_LENGTH));
}

/** `chosen` is the organiser's own matching: a field or null for each column. */
export function findTable(rows, chosen) {
  const {header, body} = splitHeader(stacked(rows));
  const sample = body.slice(0, SEARCHED_ROWS);
  const width = Math.max(
    0,
    ...(header ? [header] : sample).map(row => row.cells.length),
  );
  const columns = Array.from(
    {length: Math.min(width, MOST_COLUMNS)},
    (_, index) => ({
      index,
      headedAs: header && fieldOfHeading(header.cells[index]),
      values: sample.map(row => row.cells[index]).filter(Boolean),
    }),
  );
  const fields = chosen ?? matchColumns(columns, Boolean(header));
  return {
    header,
    body,
    columns: columns.map(column => ({
      heading: header?.cells[column.index].slice(0, SHOWN_LENGTH) ?? '',
      samples: samplesOf(column, body),
      field: fields[column.index] ?? null,
    })),
  };
}
