export const accountsPrivacy = ({db}) => ({
  exportFor: async userId => ({
    ...(await db
      .selectFrom('users')
      .select([
        'id',
        'email',
        'name',
        'locale',
        'formats',
        'timezone',
        'createdAt',
      ])
      .where('id', '=', userId)
      .executeTakeFirst()),
    invitations: await db
      .selectFrom('invitations')
      .innerJoin('events', 'events.id', 'invitations.eventId')
      .select(['eventId', 'events.name as event', 'invitations.name'])
      .select(['company', 'role', 'invitations.status', 'enteredAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
});
