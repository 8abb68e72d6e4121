// Who sees what of a stand: its staff see all, and others only what is published.
import {fileUrl} from '@exhibition/rules/files';
import {found} from '../../core/replies.js';
import {previewOf} from './drafts.js';
import {
  FILE_OWNER,
  contentOf,
  fromRow,
  publishedProducts,
  tileOf,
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

  /** `stand` with all that its screen shows. */
  const whole = async stand => ({
    ...stand,
    products: await contentOf(db, 'products', stand.id),
    documents: await contentOf(db, 'documents', stand.id),
    staff: await db
      .selectFrom('exhibitorStaff')
      .select(['userId', 'name'])
      .where('exhibitorId', '=', stand.id)
      .orderBy('name')
      .orderBy('userId')
      .execute(),
  });

  const load = async id =>
    fromRow(found(await standById(id).selectAll().executeTakeFirst()));

  return {
    publishedStand,
    canSee,
    whole,

    preview: async ({exhibitorId}) =>
      whole(await previewOf(db, await load(exhibitorId))),

    async stand(caller, exhibitorId) {
      const stand = await load(exhibitorId);
      if (stand.published && stand.eventId === caller.eventId) {
        return whole(stand);
      }
      found(caller.exhibitorId === exhibitorId);
      return whole(await previewOf(db, stand));
    },

    async productsOf(caller, exhibitorId) {
      found(await canSee(caller, exhibitorId));
      return contentOf(db, 'products', exhibitorId);
    },

    async product(caller, productId) {
      const product = found(
        await db
          .selectFrom('products')
          .innerJoin('exhibitors', 'exhibitors.id', 'products.exhibitorId')
          .selectAll('products')
          .select('companyName')
          .where('products.id', '=', productId)
          .executeTakeFirst(),
      );
      found(await canSee(caller, product.exhibitorId));
      return fromRow(product);
    },

    async productChip(eventId, productId) {
      const row = await publishedProducts(db, eventId)
        .where('products.id', '=', productId)
        .executeTakeFirst();
      return row && tileOf(fromRow(row));
    },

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
        .select('id')
        .where('id', 'in', among('exhibitorId'))
        .where('eventId', '=', eventId)
        .where('publishedAt', 'is not', null)
        .execute();
      const products = await trx
        .selectFrom('products')
        .select(['id', 'exhibitorId'])
        .where('id', 'in', among('productId'))
        .execute();
      const shown = new Set(stands.map(({id}) => id));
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
