// A stream's files lie in DATA_DIR/streams/<event>/<seminar>/. None is ever changed.
import fs from 'node:fs/promises';
import path from 'node:path';
import {LRUCache} from 'lru-cache';
import {MB} from '@exhibition/rules/limits';
import {createDisk} from '../../core/files/disk.js';
import {streamProblem} from './problems.js';

const namesIn = folder => fs.readdir(folder).catch(() => []);

const removeAll = folder =>
  fs.rm(folder, {recursive: true, force: true, maxRetries: 3});

export function createStore(services) {
  const root = path.join(services.config.dataDir, 'streams');
  const disk = createDisk(services);
  const folderOf = ({eventId, id}) => path.join(root, eventId, id);

  // Everyone who watches live wants the same few files.
  const recent = new LRUCache({
    max: 1000,
    maxSize: 64 * MB,
    sizeCalculation: bytes => bytes.length || 1,
    ignoreFetchAbort: true,
    fetchMethod: file => fs.readFile(file),
  });

  return {
    async makeFolder(seminar) {
      await fs.mkdir(folderOf(seminar), {recursive: true});
      return folderOf(seminar);
    },

    async read(seminar, {file}, [offset, length]) {
      const bytes = await recent.fetch(path.join(folderOf(seminar), file));
      return bytes.subarray(offset, offset + length);
    },

    requireRoom: () =>
      disk.requireRoom(0).catch(error => {
        throw error.code === 'storage_full' ? streamProblem('storage') : error;
      }),

    remove: seminar => removeAll(folderOf(seminar)),

    removeEvent: eventId => removeAll(path.join(root, eventId)),

    /** `{eventId, id}` of every seminar that has a folder. */
    async seminars() {
      const found = [];
      for (const eventId of await namesIn(root)) {
        const ids = await namesIn(path.join(root, eventId));
        found.push(...ids.map(id => ({eventId, id})));
      }
      return found;
    },
  };
}
