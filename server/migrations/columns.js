// Column kinds that mean the same on SQLite and PostgreSQL. Instants are ISO 8601 text in
// UTC, which sorts in time order; flags are 0 or 1; structured values are JSON text.

export const primary = column => column.primaryKey().notNull();

export const required = column => column.notNull();

export const startingAt = value => column => column.notNull().defaultTo(value);

/** A row that goes when its parent in `table` does. */
export const ownedBy = table => column =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** A link that is cleared when its target in `table` goes. */
export const pointingTo = table => column =>
  column.references(`${table}.id`).onDelete('set null');

export const index = (db, table, ...columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);
