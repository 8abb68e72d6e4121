import {contains} from '../../core/database.js';

export const noticesPrivacy = ({db}, settingsOf) => ({
  async exportFor(userId) {
    const {muted, mail} = await settingsOf(userId);
    const rows = await db
      .selectFrom('notices')
      .select(['eventId', 'kind', 'data', 'at'])
      .where('userId', '=', userId)
      .orderBy('at')
      .execute();
    const inbox = rows.map(row => ({...row, data: JSON.parse(row.data)}));
    return {settings: {muted, mail}, inbox};
  },

  // A notice about a swap holds the name on the other person's card.
  async eraseFor(trx, userId) {
    await trx
      .deleteFrom('notices')
      .where(contains('kind', 'cards_'))
      .where(eb => eb.or([eb('userId', '=', userId), contains('data', userId)]))
      .execute();
  },
});
