import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {migrate} from '../core/database.js';
import {
  SQLITE_FILE,
  copyToPostgres,
  requireEmpty,
  withDatabase,
  withSqlite,
} from './copy.js';

/** Fails while any other process has the file open, and keeps them out from then on. */
function takeOver(sqlite) {
  sqlite.pragma('busy_timeout = 0');
  sqlite.pragma('locking_mode = exclusive');
  try {
    sqlite.exec('begin exclusive; commit');
  } catch (cause) {
    throw new Error('the SQLite database is in use; stop the server first', {
      cause,
    });
  }
}

/** Moves the SQLite database in DATA_DIR to DATABASE_URL. Gives the name that the old file is kept under. */
export async function moveToPostgres(config) {
  const {dataDir, databaseUrl} = config;
  const file = path.join(dataDir, SQLITE_FILE);
  if (!databaseUrl) {
    throw new Error('set DATABASE_URL to the PostgreSQL database to move to');
  }
  if (!existsSync(file)) {
    throw new Error(`${file} does not exist; check DATA_DIR`);
  }
  await requireEmpty(config);
  await withSqlite(dataDir, takeOver);
  await withDatabase({dataDir}, migrate);
  await withSqlite(dataDir, sqlite => {
    takeOver(sqlite);
    return copyToPostgres(sqlite, config);
  });
  // Else a start without DATABASE_URL would quietly serve the old state.
  await fs.rename(file, `${file}.moved`);
  return `${file}.moved`;
}
