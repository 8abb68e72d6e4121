// Who sees what of a stand: its staff see all, and others only what is published.
import {LRUCache} from 'lru-cache';
import {fileUrl} from '@exhibition/rules/files';
import {MB} from '@exhibition/rules/limits';
import {found} from '../../core/replies.js';
import {previewOf} from './drafts.js';
import {pack} from './packed.js';
import {
  FILE_OWNER,
  contentOf,
  fromRow,
  isShownIn,
  productsWithStand,
  shownTiles,
} from './rows.js';

export function createReading(services) {
  const {db, caches, bus, files} = services;

  const standById = id => db.selectFrom('exhibitors').where('id', '=', id);

  const published = caches.create('publishedStands', id =>
    standById(id)
      .select([
        'id',
        'eventId',
        'companyName',
        'logoUrl',
        'bannerUrl',
        'colorPrimary',
      ])
      .where('published', '=', 1)
      .executeTakeFirst(),
  );
  bus.subscribe('hall:changed', ({exhibitorId}) =>
    published.invalidate([exhibitorId]),
  );

  async function publishedStand(eventId, exhibitorId) {
    const stand = await published.get(exhibitorId);
    return stand?.eventId === eventId ? stand : undefined;
  }

  const canSee = async (caller, exhibitorId) =>
    caller.exhibitorId === exhibitorId ||
    Boolean(await publishedStand(caller.eventId, exhibitorId));

  files.ownedBy(FILE_OWNER, {
    async canRead(caller, {id, ownerId, purpose}) {
      if (caller.exhibitorId === ownerId) {
        return true;
      }
      const stand = await publishedStand(caller.eventId, ownerId);
      // Only a logo or a banner can be waiting in the draft of a published stand.
      const hasDrafts = purpose === 'logo' || purpose === 'banner';
      return (
        stand &&
        (!hasDrafts || [stand.logoUrl, stand.bannerUrl].includes(fileUrl(id)))
      );
    },

    async onDownload(caller, {id, ownerId: exhibitorId}) {
      const documents = await contentOf(db, 'documents', exhibitorId);
      const subjectId = documents.find(
        document => document.fileUrl === fileUrl(id),
      )?.id;
      await services.stats.record(db, caller, {
        type: 'doc_download',
        exhibitorId,
        subjectId,
      });
    },
  });

  const staffOf = exhibitorId =>
    db
      .selectFrom('exhibitorStaff')
      .select(['userId', 'name'])
      .where('exhibitorId', '=', exhibitorId)
      .orderBy('name')
      .orderBy('userId')
      .execute();

  /** `stand` with all that its screen shows. */
  const whole = async stand => ({
    ...stand,
    products: await contentOf(db, 'products', stand.id),
    documents: await contentOf(db, 'documents', stand.id),
    staff: await staffOf(stand.id),
  });

  // A key holds all that its reply depends on, so no entry can go stale.
  const packedStands = new LRUCache({
    maxSize: 32 * MB,
    sizeCalculation: ({gzipped}) => gzipped.length,
  });

  const productById = id => productsWithStand(db).where('products.id', '=', id);

  const load = async id =>
    fromRow(found(await standById(id).selectAll().executeTakeFirst()));

  return {
    publishedStand,
    canSee,
    whole,

    preview: async ({exhibitorId}) =>
      whole(await previewOf(db, await load(exhibitorId))),

    /** The whole stand, turned into JSON by `serialise` and packed. */
    async packedStand(caller, exhibitorId, serialise) {
      const stand = await load(exhibitorId);
      if (!isShownIn(caller.eventId)(stand)) {
        found(caller.exhibitorId === exhibitorId);
        return pack(serialise(await whole(await previewOf(db, stand))));
      }
      const {updatedAt, gridX, gridY, category} = stand;
      const key = JSON.stringify([
        exhibitorId,
        updatedAt,
        gridX,
        gridY,
        category,
        await staffOf(exhibitorId),
      ]);
      const packed =
        packedStands.get(key) ?? (await pack(serialise(await whole(stand))));
      packedStands.set(key, packed);
      return packed;
    },

    async productsOf(caller, exhibitorId) {
      found(await canSee(caller, exhibitorId));
      return contentOf(db, 'products', exhibitorId);
    },

    async product(caller, productId) {
      const product = found(await productById(productId).executeTakeFirst());
      found(await canSee(caller, product.exhibitorId));
      return fromRow(product);
    },

    productChip: async (eventId, productId) =>
      (await shownTiles(productById(productId), eventId))[0],

    /**
     * Those of `reports` (`{exhibitorId, productId?}`) that visitors to the event could have
     * seen. A late one still holds after its stand is unpublished or its product deleted.
     */
    async onceVisible(trx, eventId, reports) {
      const among = field => [
        '',
        ...new Set(reports.map(report => report[field] ?? '')),
      ];
      const stands = await trx
        .selectFrom('exhibitors')
        .select(['id', 'eventId'])
        .where('id', 'in', among('exhibitorId'))
        .where('publishedAt', 'is not', null)
        .execute();
      const products = await trx
        .selectFrom('products')
        .select(['id', 'exhibitorId'])
        .where('id', 'in', among('productId'))
        .execute();
      const shown = new Set(
        stands.filter(stand => stand.eventId === eventId).map(({id}) => id),
      );
      const standOf = new Map(
        products.map(({id, exhibitorId}) => [id, exhibitorId]),
      );
      return reports.filter(
        ({exhibitorId, productId}) =>
          shown.has(exhibitorId) &&
          (standOf.get(productId) ?? exhibitorId) === exhibitorId,
      );
    },
  };
}
