import {randomUUID} from 'node:crypto';
import {invalidField} from '@exhibition/rules/errors';
import {STAND_LIMITS} from '@exhibition/rules/stands';
import {nameKey} from '@exhibition/rules/text';
import {lockRow} from '../../core/database.js';
import {found, foundIn, requireVersion} from '../../core/replies.js';
import {categoriesOf, fromRow, nextPosition, toRow} from './rows.js';

function requireFreeName(categories, {id, name}) {
  if (
    categories.some(
      other => other.id !== id && nameKey(other.name) === nameKey(name),
    )
  ) {
    throw invalidField('name', 'taken');
  }
}

export function createCategories({db, bus}) {
  async function withCategories({eventId}, work) {
    const result = await db.transaction().execute(async trx => {
      found(await lockRow(trx, 'events', eventId));
      return work(trx, await categoriesOf(trx, eventId));
    });
    bus.publish('hall:changed', {eventId});
    return result;
  }

  return {
    list: eventId => categoriesOf(db, eventId),

    create: (caller, input) =>
      withCategories(caller, async (trx, categories) => {
        if (categories.length >= STAND_LIMITS.categories) {
          throw invalidField('name', 'too_many', {
            max: STAND_LIMITS.categories,
          });
        }
        const row = toRow({
          ...input,
          id: randomUUID(),
          eventId: caller.eventId,
          position: nextPosition(categories),
          version: 1,
        });
        requireFreeName(categories, row);
        await trx.insertInto('categories').values(row).execute();
        return fromRow(row);
      }),

    update: (caller, id, {version, ...changes}) =>
      withCategories(caller, async (trx, categories) => {
        const category = foundIn(categories, id);
        requireVersion(category, version);
        const row = toRow({
          ...category,
          ...changes,
          version: category.version + 1,
        });
        requireFreeName(categories, row);
        await trx
          .updateTable('categories')
          .set(row)
          .where('id', '=', id)
          .execute();
        return fromRow(row);
      }),

    remove: (caller, id) =>
      withCategories(caller, (trx, categories) =>
        trx
          .deleteFrom('categories')
          .where('id', '=', foundIn(categories, id).id)
          .execute(),
      ),
  };
}
