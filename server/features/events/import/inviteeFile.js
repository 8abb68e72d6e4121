import {fileTypeFromBuffer} from 'file-type';
import {Refusal} from '@exhibition/rules/errors';
import {parseMatching} from '@exhibition/rules/inviteeFile';
import {INVITEE_FILE} from '@exhibition/rules/limits';
import {findTable} from './columns.js';
import {readCsv} from './csv.js';
import {readInvitees} from './invitees.js';
import {holdsAddress} from './vocabulary.js';
import {readWorkbook} from './workbook.js';

// Room for titles and the header, so that a file far over the limit is not read to its end.
const MOST_ROWS_READ = INVITEE_FILE.rows + 1000;

const WORKBOOK_TYPES = ['xlsx', 'xlsm', 'xltx'];

const tooManyRows = () =>
  new Refusal('invalid_file', {cause: 'too_many_rows', max: INVITEE_FILE.rows});

// A signature can be as short as "BM" or "MZ", which a name in a text file can start with too.
const hasControlBytes = bytes => bytes.subarray(0, 1024).some(byte => byte < 9);

// The byte-order mark of UTF-16 text is also a valid start for MPEG audio.
const isUtf16 = bytes => bytes[0] === 0xff && bytes[1] === 0xfe;

/** The type is judged by content, because exports are often named `.xls` whatever they hold. */
async function readSheets(bytes, encoding) {
  // A cut-off zip file makes the detector throw.
  const type = await fileTypeFromBuffer(bytes).catch(() => ({ext: 'zip'}));
  if (type?.ext === 'zip' || WORKBOOK_TYPES.includes(type?.ext)) {
    return {format: 'xlsx', ...(await readWorkbook(bytes))};
  }
  if (type?.ext === 'cfb') {
    throw new Refusal('unsupported_type', {cause: 'old_workbook'});
  }
  const isText =
    !type || isUtf16(bytes) || (type.ext !== 'pdf' && !hasControlBytes(bytes));
  if (!isText) {
    const cause = type.mime.startsWith('image/') ? 'picture' : 'other_type';
    throw new Refusal('unsupported_type', {cause, type: type.ext});
  }
  return {format: 'csv', ...readCsv(bytes, encoding)};
}

/** Numbers the rows as a spreadsheet does, then drops the empty ones. */
function filledRows(rows) {
  const filled = [];
  let line = 0;
  for (const row of rows) {
    line += 1;
    const cells = row.cells.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      filled.push({...row, line, cells});
    }
    if (filled.length > MOST_ROWS_READ) {
      break;
    }
  }
  return filled;
}

/** The first sheet with the most addresses, which passes over cover sheets and notes. */
function likeliestSheet(sheets) {
  const counts = sheets.map(
    rows => rows.filter(row => row.cells.some(holdsAddress)).length,
  );
  return counts.indexOf(Math.max(...counts)) + 1;
}

/** Gives `{file, items}`: how the file was understood, and an item for each of its rows. */
export async function readInviteeFile(bytes, options = {}) {
  const {format, encoding, sheets} = await readSheets(bytes, options.encoding);
  const contents = sheets.map(({rows}) => filledRows(rows));
  const sheet =
    options.sheet ?? (contents.length > 1 ? likeliestSheet(contents) : 1);
  const rows = contents[sheet - 1];
  if (!rows) {
    throw new Refusal('invalid_file', {cause: 'no_such_sheet'});
  }

  const table = findTable(
    rows,
    options.columns && parseMatching(options.columns),
  );
  if (rows.length > MOST_ROWS_READ || table.body.length > INVITEE_FILE.rows) {
    throw tooManyRows();
  }
  const file = {
    format,
    encoding,
    sheet,
    sheets: sheets.map(({name}) => name).filter(Boolean),
    headerLine: table.header?.line,
    columns: table.columns,
  };
  // These refusals describe the file, so that another sheet or encoding can be chosen.
  if (table.body.length === 0) {
    throw new Refusal('invalid_file', {cause: 'no_rows', file});
  }
  if (!table.columns.some(column => column.field === 'email')) {
    throw new Refusal('invalid_file', {cause: 'no_addresses', file});
  }
  return {file, items: readInvitees(table)};
}
