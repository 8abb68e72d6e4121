import {fileUrl} from '@exhibition/rules/files';
import {sideOf} from './sides.js';

/** A file sent in a chat can be read by its members, and by organisers once it is reported. */
export function createAttachments({db, files}, {partiesOf}, reports) {
  files.ownedBy('conversation', {
    canRead: async (caller, {id, ownerId}) =>
      Boolean(sideOf(await partiesOf(ownerId), caller)) ||
      (caller.role === 'organiser' &&
        reports.isFileReported(ownerId, fileUrl(id))),
  });

  return {
    async attach(caller, conversation, {url, name}) {
      const owner = {kind: 'conversation', id: conversation.id};
      const {type, sizeBytes} = await db.transaction().execute(trx =>
        files.attach(trx, caller, owner, {
          url,
          purpose: 'attachment',
          field: 'attachment',
        }),
      );
      return {url, name, type, sizeBytes};
    },
  };
}
