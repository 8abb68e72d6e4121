// Files lie in DATA_DIR/files/<event>/, and uploads wait in DATA_DIR/incoming/.
import {randomUUID} from 'node:crypto';
import {createWriteStream, mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {isId} from '../access.js';

export function createDisk({config, clock}) {
  const [root, incoming] = ['files', 'incoming'].map(name =>
    path.join(config.dataDir, name),
  );
  [root, incoming].forEach(folder => mkdirSync(folder, {recursive: true}));

  const pathOf = ({eventId, id, type}, size) =>
    path.join(
      root,
      eventId,
      `${id}${size === 'thumb' ? '.thumb' : ''}.${type}`,
    );

  const remove = target => fs.rm(target, {recursive: true, force: true});

  return {
    pathOf,

    /** Keeps room for the database, which must always be able to write. */
    async requireRoom(bytes) {
      const {bavail, bsize} = await fs.statfs(root);
      if (bavail * bsize - bytes < config.freeSpaceFloor) {
        throw new Refusal('storage_full');
      }
    },

    /** Streams `source` to a file that lasts as long as `use(path, size)` runs. */
    async spool(source, use) {
      const spooled = path.join(incoming, `${clock.now()}-${randomUUID()}`);
      const sink = createWriteStream(spooled);
      try {
        await pipeline(source, sink).catch(error => {
          // A failing disk is a fault of the server. A cancelled or cut-off upload is not.
          throw error.syscall ? error : invalidField('file', 'invalid');
        });
        return await use(spooled, sink.bytesWritten);
      } finally {
        await remove(spooled);
      }
    },

    async write(file, {full, thumb}) {
      await fs.mkdir(path.dirname(pathOf(file)), {recursive: true});
      await Promise.all([
        fs.writeFile(pathOf(file), full, {flush: true}),
        thumb && fs.writeFile(pathOf(file, 'thumb'), thumb, {flush: true}),
      ]);
    },

    remove: file =>
      Promise.all([pathOf(file), pathOf(file, 'thumb')].map(remove)),

    eventIds: async () => (await fs.readdir(root)).filter(isId),

    removeEvent: eventId => remove(path.join(root, eventId)),

    /** Removes what a crash left half received before `time`. */
    async removeSpooledBefore(time) {
      const stale = (await fs.readdir(incoming)).filter(
        name => parseInt(name, 10) < time,
      );
      await Promise.all(stale.map(name => remove(path.join(incoming, name))));
    },
  };
}
