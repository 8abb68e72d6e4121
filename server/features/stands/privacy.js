export const standsPrivacy = ({db}) => ({
  exportFor: async userId => ({
    favourites: await db
      .selectFrom('favourites')
      .innerJoin('products', 'products.id', 'productId')
      .select(['productId', 'name', 'savedAt'])
      .where('userId', '=', userId)
      .execute(),
    savedStands: await db
      .selectFrom('savedStands')
      .innerJoin('exhibitors', 'exhibitors.id', 'exhibitorId')
      .select(['exhibitorId', 'companyName', 'savedAt'])
      .where('userId', '=', userId)
      .execute(),
  }),

  async eraseFor(trx, userId) {
    for (const table of ['favourites', 'savedStands']) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
  },
});
