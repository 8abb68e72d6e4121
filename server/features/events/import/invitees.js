// Turns the rows of a table into invitees, or into reports of what is wrong with them.
import {inviteeInput} from '@exhibition/rules/invitations';
import {validate} from '@exhibition/rules/schema';
import {languageOfWord, readAddress, roleOfWord} from './vocabulary.js';

const FAMILY_NAME_FIRST = /^[\p{scx=Han}\p{scx=Hiragana}\p{scx=Hangul}]+$/u;

// What a decoder leaves in place of bytes that its encoding does not have.
const UNREADABLE = '\ufffd';

// What a spreadsheet saves in place of letters that the chosen encoding does not have.
const LOST_LETTERS = /^\?[?\s]*\?$/;

// A failed formula is blank in a workbook, so it is blank in the CSV saved from it too.
const FORMULA_ERROR = /^#(N\/A|NV|[A-Z]+(\/0)?[!?])$/;

const LONGEST_ECHO = 300;

function fullName({name, firstName = '', lastName = ''}) {
  const parts = FAMILY_NAME_FIRST.test(lastName)
    ? [lastName, firstName]
    : [firstName, lastName];
  return name || parts.join(' ').trim();
}

/** Blank cells stay undefined, so that they never change a stored value. */
function typedInvitee(cells) {
  const address = readAddress(cells.email ?? '');
  return {
    email: address.email || undefined,
    name: fullName(cells) || address.name || undefined,
    role: cells.role && (roleOfWord(cells.role) ?? cells.role),
    company: cells.company,
    locale: cells.locale && languageOfWord(cells.locale),
  };
}

function rowProblem(row, cells, header) {
  if (row.problem) {
    return row.problem;
  }
  // An unquoted separator inside a cell has pushed the others along.
  if (header && row.cells.slice(header.cells.length).some(Boolean)) {
    return 'extra_cells';
  }
  const texts = Object.values(cells);
  if (texts.some(text => text.includes(UNREADABLE))) {
    return 'wrong_encoding';
  }
  return texts.some(text => LOST_LETTERS.test(text))
    ? 'lost_letters'
    : undefined;
}

function readRow(row, {header, matched}) {
  const cells = Object.fromEntries(
    matched
      .map(({field, index}) => [field, row.cells[index]])
      .filter(([, cell]) => cell && !FORMULA_ERROR.test(cell)),
  );
  const typed = typedInvitee(cells);
  const problem = rowProblem(row, cells, header);
  const {value, fields} = problem
    ? {fields: {row: {code: problem}}}
    : validate(inviteeInput, typed);
  if (fields) {
    const echo = Object.entries(typed).map(([field, text]) => [
      field,
      text?.slice(0, LONGEST_ECHO),
    ]);
    return {...Object.fromEntries(echo), outcome: 'invalid', fields};
  }
  // Someone whose language is not offered is still invited, and gets the event's.
  const isOffered = !cells.locale || typed.locale;
  return isOffered
    ? value
    : {...value, unknownLanguage: cells.locale.slice(0, LONGEST_ECHO)};
}

/** Gives an item for each row. Those without an `outcome` are ready to be invited. */
export function readInvitees({header, body, columns}) {
  const matched = columns
    .map(({field}, index) => ({field, index}))
    .filter(({field}) => field);
  // Exports that were pasted together repeat their header.
  const repeatsHeader = row =>
    header?.cells.every((cell, index) => cell === (row.cells[index] ?? ''));
  const firstLines = new Map();

  return body
    .filter(row => !repeatsHeader(row))
    .map(row => {
      const item = {line: row.line, ...readRow(row, {header, matched})};
      if (item.outcome) {
        return item;
      }
      if (firstLines.has(item.email)) {
        const duplicateOf = firstLines.get(item.email);
        return {...item, outcome: 'duplicate', duplicateOf};
      }
      firstLines.set(item.email, item.line);
      return item;
    });
}
