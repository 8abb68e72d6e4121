// A stand's products and documents: two ordered, limited lists whose entries can have a file.
import {randomUUID} from 'node:crypto';
import {Refusal} from '@exhibition/rules/errors';
import {inEveryLanguage, searchable} from '@exhibition/rules/standSearch';
import {STAND_LIMITS} from '@exhibition/rules/stands';
import {foundIn, requireVersion} from '../../core/replies.js';
import {asFileOwner, contentOf, fromRow, nextPosition, toRow} from './rows.js';

export const PRODUCTS = {
  table: 'products',
  limitCode: 'product_limit',
  file: {field: 'imageUrl', purpose: 'product'},
  derived: product => ({
    isNew: product.isNew ? 1 : 0,
    searchName: searchable(inEveryLanguage(product, 'name')),
    searchDescription: searchable(inEveryLanguage(product, 'description')),
  }),
};

export const DOCUMENTS = {
  table: 'documents',
  limitCode: 'document_limit',
  file: {field: 'fileUrl', purpose: 'document'},
  derived: (_, file) => ({sizeBytes: file.sizeBytes}),
};

export function createContent(
  {clock, files},
  changeStand,
  {table, limitCode, file, derived},
) {
  const max = STAND_LIMITS[table];

  async function rowFor(trx, caller, entry) {
    const url = entry[file.field];
    const attached =
      url &&
      (await files.attach(trx, caller, asFileOwner(caller.exhibitorId), {
        ...file,
        url,
      }));
    return toRow({...entry, ...derived(entry, attached)});
  }

  const withEntries = (caller, work) =>
    changeStand(caller, async (trx, stand) =>
      work(trx, await contentOf(trx, table, stand.id)),
    );

  return {
    create: (caller, input) =>
      withEntries(caller, async (trx, entries) => {
        if (entries.length >= max) {
          throw new Refusal(limitCode, {max});
        }
        const row = await rowFor(trx, caller, {
          ...input,
          id: randomUUID(),
          exhibitorId: caller.exhibitorId,
          position: nextPosition(entries),
          createdAt: clock.iso(),
        });
        return fromRow(
          await trx
            .insertInto(table)
            .values(row)
            .returningAll()
            .executeTakeFirst(),
        );
      }),

    update: (caller, id, {version, ...changes}) =>
      withEntries(caller, async (trx, entries) => {
        const entry = foundIn(entries, id);
        requireVersion(entry, version);
        const row = await rowFor(trx, caller, {
          ...entry,
          ...changes,
          version: entry.version + 1,
        });
        await trx.updateTable(table).set(row).where('id', '=', id).execute();
        return fromRow(row);
      }),

    remove: (caller, id) =>
      withEntries(caller, (trx, entries) =>
        trx
          .deleteFrom(table)
          .where('id', '=', foundIn(entries, id).id)
          .execute(),
      ),

    /** What a colleague added meanwhile goes last, and what they deleted is passed over. */
    reorder: (caller, ids) =>
      withEntries(caller, async (trx, entries) => {
        const rank = ({id}) =>
          ids.includes(id) ? ids.indexOf(id) : ids.length;
        entries.sort((a, b) => rank(a) - rank(b));
        for (const [position, {id}] of entries.entries()) {
          await trx
            .updateTable(table)
            .set({position})
            .where('id', '=', id)
            .execute();
        }
        return entries;
      }),
  };
}
