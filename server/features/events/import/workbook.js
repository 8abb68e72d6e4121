import {unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {Refusal} from '@exhibition/rules/errors';
import {UNPACKED_BYTES} from '@exhibition/rules/inviteeFile';

/** From the zip's directory, without unpacking. No part can unpack to more than it declares. */
function unpackedSize(bytes) {
  let total = 0;
  unzipSync(bytes, {
    filter: part => {
      total += part.originalSize;
      return false;
    },
  });
  return total;
}

const cellText = value =>
  value instanceof Date ? value.toISOString().slice(0, 10) : `${value ?? ''}`;

function* rowsOf(data) {
  for (const values of data) {
    yield {cells: values.map(cellText)};
  }
}

/** Gives every sheet. A formula reads as its saved result, and a link as its text. */
export async function readWorkbook(bytes) {
  try {
    // Buffers lie outside the worker's memory limit, so they are limited here.
    if (unpackedSize(bytes) > UNPACKED_BYTES) {
      throw new Refusal('invalid_file', {cause: 'too_complex'});
    }
    const sheets = await readExcelFile(bytes, {parseNumber: digits => digits});
    return {
      sheets: sheets.map(({sheet, data}) => ({
        name: sheet,
        rows: rowsOf(data),
      })),
    };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('invalid_file', {cause: 'damaged'});
  }
}
