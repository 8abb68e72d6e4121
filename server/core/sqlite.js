import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import {LRUCache} from 'lru-cache';

// With a plain `begin`, a transaction that reads and then writes fails at once if another
// process wrote in between. Taking the write lock first makes it wait instead.
class WriteFirstDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// SQLite can roll back schema changes; saying so makes a failed migration leave nothing behind.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function connect(file) {
  const database = new Database(file, {timeout: 10_000});
  database.pragma('journal_mode = WAL');
  // In WAL mode only FULL syncs every commit, which an acknowledgement promises.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const statements = new LRUCache({
    max: 500,
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: text => database.prepare(text),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export function sqliteDialect(file) {
  const settings = {database: async () => connect(file)};
  return Object.assign(new SqliteDialect(settings), {
    createDriver: () => new WriteFirstDriver(settings),
    createAdapter: () => new TransactionalAdapter(),
  });
}
