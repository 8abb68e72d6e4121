// A backup is a gzipped tar of DATA_DIR in which the database is always an SQLite file,
// so that it restores onto either engine.
import fs from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import {migrate} from '../core/database.js';
import {
  SQLITE_FILE,
  copyFromPostgres,
  copyToPostgres,
  requireEmpty,
  withDatabase,
  withSqlite,
} from './copy.js';

const SECRET = 'secret';
const FOLDERS = ['files', 'streams'];
const PARTS = [SQLITE_FILE, SECRET, ...FOLDERS];

const tolerate =
  (...codes) =>
  error => {
    if (!codes.includes(error.code)) {
      throw error;
    }
  };

const entriesOf = async folder =>
  (await fs.readdir(folder, {withFileTypes: true}).catch(tolerate('ENOENT'))) ??
  [];

/** A hard link costs no space, and keeps a file that the running server deletes. */
async function linkAll(from, to) {
  await fs.mkdir(to, {recursive: true});
  for (const entry of await entriesOf(from)) {
    const [source, target] = [from, to].map(folder =>
      path.join(folder, entry.name),
    );
    await (entry.isDirectory()
      ? linkAll(source, target)
      : fs.link(source, target).catch(tolerate('ENOENT', 'EEXIST')));
  }
}

async function withStaging(dataDir, work) {
  const staging = await fs.mkdtemp(path.join(dataDir, 'staging-'));
  try {
    return await work(staging);
  } finally {
    await fs.rm(staging, {recursive: true, force: true});
  }
}

export async function backup(config, file) {
  const {dataDir} = config;
  if (!(await entriesOf(dataDir)).some(({name}) => name === SECRET)) {
    throw new Error(`${dataDir} holds no installation; check DATA_DIR`);
  }
  await withStaging(dataDir, async staging => {
    const linkFiles = () =>
      Promise.all(
        FOLDERS.map(name =>
          linkAll(path.join(dataDir, name), path.join(staging, name)),
        ),
      );
    // Before and after, so that every file that the snapshot names is held, however new or soon deleted.
    await linkFiles();
    await (config.databaseUrl
      ? copyFromPostgres(config, staging)
      : withSqlite(dataDir, sqlite =>
          sqlite.prepare('vacuum into ?').run(path.join(staging, SQLITE_FILE)),
        ));
    await linkFiles();
    await fs.copyFile(path.join(dataDir, SECRET), path.join(staging, SECRET));

    // An earlier backup of this name stays until the new one is whole.
    const partial = `${file}.partial`;
    try {
      const archive = tar.create(
        {cwd: staging, gzip: {level: 1}, portable: true, strict: true},
        PARTS,
      );
      await fs.writeFile(partial, archive, {mode: 0o600, flush: true});
      await fs.rename(partial, file);
    } finally {
      await fs.rm(partial, {force: true});
    }
  });
}

async function unpack(file, staging) {
  await fs.access(file);
  const isPart = (name, {type}) =>
    PARTS.includes(name.split('/')[0]) && ['File', 'Directory'].includes(type);
  try {
    await tar.extract({
      file,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: isPart,
    });
    await Promise.all(PARTS.map(part => fs.access(path.join(staging, part))));
  } catch (error) {
    throw error.code === 'ENOSPC'
      ? error
      : new Error(`${file} is not a whole backup (${error.code})`, {
          cause: error,
        });
  }
}

export async function restore(config, file) {
  const {dataDir, databaseUrl} = config;
  // A freshly formatted volume has this one folder.
  if ((await entriesOf(dataDir)).some(({name}) => name !== 'lost+found')) {
    throw new Error(`${dataDir} is not empty; restore wants an empty DATA_DIR`);
  }
  if (databaseUrl) {
    await requireEmpty(config);
  }
  await fs.mkdir(dataDir, {recursive: true, mode: 0o700});
  await withStaging(dataDir, async staging => {
    await unpack(file, staging);
    await withDatabase({dataDir: staging}, migrate);
    if (databaseUrl) {
      await withSqlite(staging, sqlite => copyToPostgres(sqlite, config));
    }
    for (const part of PARTS.filter(
      name => !databaseUrl || name !== SQLITE_FILE,
    )) {
      await fs.rename(path.join(staging, part), path.join(dataDir, part));
    }
  });
}
