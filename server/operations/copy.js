// Copies every row between an SQLite file and PostgreSQL. Both hold the same tables.
import path from 'node:path';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import {migrate, openDatabase} from '../core/database.js';

export const SQLITE_FILE = 'exhibition.sqlite';

// Few enough that the widest table stays under both engines' limits on parameters.
const ROWS_AT_ONCE = 500;

/** Runs `work(db)` on the database that `config` names, and closes it. */
export async function withDatabase(config, work) {
  const db = openDatabase(config, console);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Runs `work(sqlite)` on the SQLite file in `folder`, which must exist, and closes it. */
export async function withSqlite(folder, work) {
  const sqlite = new Database(path.join(folder, SQLITE_FILE), {
    fileMustExist: true,
  });
  try {
    return await work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** The product's tables, each after those that it points to. */
function tablesOf(sqlite) {
  const parentsOf = sqlite
    .prepare('select "table" from pragma_foreign_key_list(?)')
    .pluck();
  const [seen, ordered] = [new Set(), []];
  function visit(table) {
    if (!seen.has(table)) {
      seen.add(table);
      parentsOf.all(table).forEach(visit);
      ordered.push(table);
    }
  }
  sqlite
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all()
    .filter(name => !/^(sqlite|kysely)_/.test(name))
    .forEach(visit);
  return ordered;
}

async function lastMigration(db) {
  const {name} = await db
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirst();
  return name;
}

export async function requireEmpty(config) {
  const tables = await withDatabase(config, db => db.introspection.getTables());
  const holdsPeople =
    tables.some(({name}) => name === 'users') &&
    (await withDatabase(config, db =>
      db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
    ));
  if (holdsPeople) {
    throw new Error(
      'the database at DATABASE_URL already holds accounts; give an empty one',
    );
  }
}

/** Fills the empty PostgreSQL database of `config` from `sqlite`, wholly or not at all. */
export const copyToPostgres = (sqlite, config) =>
  withDatabase(config, async db => {
    await migrate(db);
    const tables = tablesOf(sqlite);
    await db.transaction().execute(async trx => {
      // Migrations leave a few rows of their own.
      await sql`truncate ${sql.join(tables.map(table => sql.table(table)))}`.execute(
        trx,
      );
      for (const table of tables) {
        let rows = [];
        const flush = () => trx.insertInto(table).values(rows).execute();
        for (const row of sqlite
          .prepare(`select * from "${table}"`)
          .iterate()) {
          if (rows.length === ROWS_AT_ONCE) {
            await flush();
            rows = [];
          }
          rows.push(row);
        }
        if (rows.length > 0) {
          await flush();
        }
      }
    });
  });

/** Writes the PostgreSQL database of `config`, as it is at one instant, to an SQLite file in `folder`. */
export const copyFromPostgres = (config, folder) =>
  withDatabase({dataDir: folder}, async target => {
    await migrate(target);
    const tables = await withSqlite(folder, tablesOf);

    async function copy(source) {
      if ((await lastMigration(source)) !== (await lastMigration(target))) {
        throw new Error(
          'the database belongs to another release; back it up with that one',
        );
      }
      await target.transaction().execute(async trx => {
        for (const table of tables) {
          await trx.deleteFrom(table).execute();
          await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(
            source,
          );
          const next = async () =>
            (
              await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`.execute(
                source,
              )
            ).rows;
          for (let rows = await next(); rows.length > 0; rows = await next()) {
            await trx.insertInto(table).values(rows).execute();
          }
          await sql`close copied`.execute(source);
        }
      });
    }

    await withDatabase(config, db =>
      db.transaction().setIsolationLevel('repeatable read').execute(copy),
    );
  });
