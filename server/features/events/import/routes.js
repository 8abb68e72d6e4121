import {inviteeInput} from '@exhibition/rules/invitations';
import {importOptionsInput} from '@exhibition/rules/inviteeFile';
import {INVITEE_FILE} from '@exhibition/rules/limits';
import {
  count,
  many,
  maybeText,
  record,
  text,
  yesNo,
} from '../../../core/replies.js';
import {route} from '../../../core/routes.js';
import {uploadedBytes} from '../../../core/uploadedBytes.js';
import {createFileReader} from './reader.js';

const INVITEE_FIELDS = Object.keys(inviteeInput.fields);

const each = (keys, schema) =>
  Object.fromEntries(keys.map(key => [key, schema]));

const problem = record({code: text, max: count});

const item = record({
  line: count,
  ...each(INVITEE_FIELDS, text),
  outcome: text,
  fields: record(each([...INVITEE_FIELDS, 'row'], problem)),
  duplicateOf: count,
  revoked: yesNo,
  unknownLanguage: text,
});

const file = record({
  format: text,
  encoding: text,
  sheet: count,
  sheets: many(text),
  headerLine: count,
  columns: many(record({heading: text, samples: many(text), field: maybeText})),
});

const inviteeOf = ({email, name, role, company, locale}) => ({
  email,
  name,
  role,
  company,
  locale,
});

export function importRoutes({events, realtime}) {
  const readFile = createFileReader();

  async function importFile(request) {
    const {caller, query} = request;
    const {dryRun = false} = query;
    const reading = await readFile(
      await uploadedBytes(request, INVITEE_FILE.bytes),
      query,
    );
    const ready = reading.items.filter(({outcome}) => !outcome);
    const results = await events.invitations.inviteMany(
      caller,
      ready.map(inviteeOf),
      {
        dryRun,
        onProgress: progress =>
          realtime
            .toUser(caller.eventId, caller.userId)
            .emit('import:progress', {...progress, dryRun}),
      },
    );
    ready.forEach((row, index) => Object.assign(row, results[index]));
    return reading;
  }

  return [
    route(
      'POST /events/:eventId/invitations/import',
      {
        access: 'organiser',
        summary: 'Preview or import an invitee file',
        query: importOptionsInput,
        upload: ['file'],
        reply: record({file, items: many(item)}),
      },
      importFile,
    ),
  ];
}
