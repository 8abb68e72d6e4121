// Building blocks for reply schemas. Only declared fields are sent, so none leaks by accident.
import {convertSchema} from '@sodaru/yup-to-json-schema';
import Papa from 'papaparse';
import {array, boolean, number, object, string} from 'yup';
import {Refusal} from '@exhibition/rules/errors';
import {inBatches} from './database.js';

export const text = string();
export const maybeText = string().nullable();
export const count = number().integer();
/** Stored as 0 or 1, sent as false or true. */
export const yesNo = boolean();
export const record = fields => object(fields).default(undefined);
/** An object whose keys are not fixed. Only for values that the server built for this reader. */
export const anyRecord = record({}).meta({
  jsonSchema: {additionalProperties: true},
});
export const many = item => array(item);
export const page = (item, more = {}) =>
  record({items: many(item), next: text, ...more});

export const toJsonSchema = schema => convertSchema(schema);

/** Gives `row`, or refuses with `not_found`. */
export function found(row) {
  if (!row) {
    throw new Refusal('not_found');
  }
  return row;
}

export const foundIn = (rows, id) => found(rows.find(row => row.id === id));

/** Refuses a write that was made from an older `version` of `row`. Sending none is allowed. */
export function requireVersion(row, version) {
  if (version !== undefined && version !== row.version) {
    throw new Refusal('stale_version');
  }
}

/** `fileName` is ours, never a user's text. */
export const sendDownload = (reply, fileName, type, body) =>
  reply
    .type(type)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(body);

/** Sends rows as a download that Excel reads as UTF-8 and in which no cell runs as a formula. */
export async function sendCsv(reply, fileName, rows) {
  const slices = await inBatches(rows, slice => [
    `${Papa.unparse(slice, {escapeFormulae: /^[=+\-@\t\r]/})}\r\n`,
  ]);
  return sendDownload(
    reply,
    fileName,
    'text/csv; charset=utf-8',
    Papa.BYTE_ORDER_MARK + slices.join(''),
  );
}
