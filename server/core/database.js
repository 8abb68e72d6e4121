import fs from 'node:fs/promises';
import path from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  CompiledQuery,
  Kysely,
  Migrator,
  PostgresAdapter,
  PostgresDialect,
  sql,
} from 'kysely';
import pg from 'pg';
import {sqliteDialect} from './sqlite.js';

// A machine that loses power closes no connection, and PostgreSQL would keep its row locks
// for two hours. With these it lets go after about twenty seconds.
const PROBE_THIS_NODE = CompiledQuery.raw(`
  set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 3;
  set tcp_keepalives_count = 3; set tcp_user_timeout = 20000`);

function postgresDialect(connectionString, log) {
  // Counts and sums arrive as bigint, which pg would hand over as text.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', err => log.warn({err}, 'idle database connection lost'));
  // A lost connection fails its running query; unheard, it would also end the process.
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({
    pool,
    onCreateConnection: connection => connection.executeQuery(PROBE_THIS_NODE),
  });
}

export const openDatabase = ({databaseUrl, dataDir}, log, writeGate) =>
  new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl, log)
      : sqliteDialect(path.join(dataDir, 'exhibition.sqlite'), writeGate),
  });

const isPostgres = db => db.getExecutor().adapter instanceof PostgresAdapter;

/** Runs `work` while no other node runs work of this `name`. SQLite has no other nodes. */
export function exclusively(db, name, work) {
  if (!isPostgres(db)) {
    return work();
  }
  return db.transaction().execute(async holder => {
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(holder);
    return work();
  });
}

async function getMigrations() {
  const folder = new URL('../migrations/', import.meta.url);
  const files = (await fs.readdir(folder)).filter(name =>
    /^\d+-[a-z]+\.js$/.test(name),
  );
  const load = async name => [
    path.parse(name).name,
    await import(new URL(name, folder)),
  ];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

export async function migrate(db) {
  const migrator = new Migrator({db, provider: {getMigrations}});
  const {error} = await exclusively(db, 'migrate', () =>
    migrator.migrateToLatest(),
  );
  if (error) {
    throw error;
  }
}

/**
 * Locks rows until the transaction ends, and returns them as they now are. PostgreSQL takes
 * them in id order, so that two batches cannot deadlock. SQLite has no row locks, and gets
 * an update of `column` that changes nothing.
 */
export const lockRows = (trx, table, ids, column = 'version') =>
  (isPostgres(trx)
    ? trx.selectFrom(table).selectAll().orderBy('id').forNoKeyUpdate()
    : trx
        .updateTable(table)
        .set({[column]: sql.ref(column)})
        .returningAll()
  )
    .where('id', 'in', ids)
    .execute();

export const lockRow = async (trx, table, id, column) =>
  (await lockRows(trx, table, [id], column))[0];

/**
 * A table of `rows`, whose `columns` map names to `text` or `integer`. It travels as one JSON
 * value, so that a statement costs as little to build and plan for 500 rows as for one. Texts
 * must be tidied: PostgreSQL refuses half a surrogate pair here.
 */
export function tableOf(db, columns, rows) {
  const names = Object.keys(columns);
  const json = JSON.stringify(rows.map(row => names.map(name => row[name])));
  const fields = names.map(
    (name, index) =>
      `cast(value ->> ${index} as ${columns[name]}) as "${name}"`,
  );
  const each = isPostgres(db) ? 'jsonb_array_elements' : 'json_each';
  return sql`(select ${sql.raw(fields.join(', '))} from ${sql.raw(each)}(${json}))`;
}

/** Starts an insert of `rows` by way of `tableOf`. SQLite needs the `where` before `on conflict`. */
export const insertRows = (db, table, columns, rows) =>
  db
    .insertInto(table)
    .columns(Object.keys(columns))
    .expression(
      sql`select * from ${tableOf(db, columns, rows)} as given where true`,
    );

/** Gives each row its own text in `column`, in one statement. `values` maps ids to texts. */
export async function setEach(trx, table, column, values, alsoSet = {}) {
  if (values.size === 0) {
    return;
  }
  const cases = [...values].map(([id, value]) => sql`when ${id} then ${value}`);
  await trx
    .updateTable(table)
    .set({[column]: sql`case id ${sql.join(cases, sql` `)} end`, ...alsoSet})
    .where('id', 'in', [...values.keys()])
    .execute();
}

/** A condition: `column` (a name or SQL) holds `term` as plain text, with no wildcard honoured. */
export const contains = (column, term) =>
  sql`${typeof column === 'string' ? sql.ref(column) : column} like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Runs `work` on slices of `items`, letting other requests in between, and joins its results. */
export async function inBatches(items, work, size = 250) {
  const results = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(
      ...((await work(items.slice(start, start + size), start)) ?? []),
    );
    await nextTurn();
  }
  return results;
}
