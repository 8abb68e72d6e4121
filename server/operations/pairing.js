// Files that the database does not know are swept away, so DATA_DIR must never be served
// with another database, as a forgotten or mistyped DATABASE_URL would bring about.
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {exclusively} from '../core/database.js';

export const requireOwnDatabase = ({config, db, clock}) =>
  exclusively(db, 'pairing', async () => {
    const file = path.join(config.dataDir, 'paired-with');
    if (!existsSync(file)) {
      const name = `data:${randomUUID()}`;
      await db
        .insertInto('milestones')
        .values({name, at: clock.iso()})
        .execute();
      await fs.writeFile(`${file}.new`, name, {flush: true});
      await fs.rename(`${file}.new`, file);
      return;
    }
    const name = await fs.readFile(file, 'utf8');
    const isKnown = await db
      .selectFrom('milestones')
      .select('name')
      .where('name', '=', name)
      .executeTakeFirst();
    if (!isKnown) {
      throw new Error(
        `${config.dataDir} was used with another database; check DATABASE_URL. ` +
          `To go on and lose the files of that database's events, delete ${file}`,
      );
    }
  });
