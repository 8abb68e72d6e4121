import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SelectQueryNode,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import {LRUCache} from 'lru-cache';

/**
 * SQLite has one writer at a time, and waiting for its lock stops the event loop. A thread
 * that writes to the same file says so here, so that writes wait for it without blocking.
 */
export function createWriteGate() {
  const gate = {
    /** Closes the gate until the function that it gives is called. */
    hold() {
      let open;
      gate.opened = new Promise(resolve => (open = resolve));
      return () => {
        gate.opened = undefined;
        open();
      };
    },
  };
  return gate;
}

class Driver extends SqliteDriver {
  #gate;
  #gated;
  #holdsLock;

  constructor(database, gate) {
    super({database});
    this.#holdsLock = () => database.inTransaction;
    this.#gate = gate;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    this.#gated ??= {
      executeQuery: async compiled => {
        if (
          this.#gate?.opened &&
          !this.#holdsLock() &&
          !SelectQueryNode.is(compiled.query)
        ) {
          await this.#gate.opened;
        }
        return connection.executeQuery(compiled);
      },
    };
    return this.#gated;
  }

  // With a plain `begin`, a transaction that reads and then writes fails at once if another
  // process wrote in between. Taking the write lock first makes it wait instead.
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
  // Pages that change again and again are then copied to the main file less often.
  database.pragma('wal_autocheckpoint = 8000');
  // Else every statement that changes several rows journals its pages to a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  // What someone deletes is overwritten, not left in the file's free space.
  database.pragma('secure_delete = ON');
  // SQLite's own knows only ASCII.
  database.function(
    'lower',
    {deterministic: true},
    text => text?.toLowerCase() ?? null,
  );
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

export function sqliteDialect(file, gate) {
  const settings = {database: connect(file)};
  return Object.assign(new SqliteDialect(settings), {
    createDriver: () => new Driver(settings.database, gate),
    createAdapter: () => new TransactionalAdapter(),
  });
}
