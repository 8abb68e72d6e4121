/** Meetings stay when someone deletes their content, since they belong to the other side too. */
export const meetingsPrivacy = ({db}) => ({
  async exportFor(userId) {
    const meetings = await db
      .selectFrom('meetings')
      .innerJoin('exhibitors', 'exhibitors.id', 'meetings.exhibitorId')
      .select(['meetings.eventId', 'companyName as stand', 'topic', 'status'])
      .select(['slots', 'startsAt', 'endsAt', 'reason', 'createdAt'])
      .where(eb => eb.or({requesterId: userId, assigneeId: userId}))
      .orderBy('createdAt')
      .execute();
    const availability = await db
      .selectFrom('availability')
      .select(['eventId', 'settings'])
      .where('userId', '=', userId)
      .execute();
    return {
      meetings: meetings.map(row => ({...row, slots: JSON.parse(row.slots)})),
      availability: availability.map(({eventId, settings}) => ({
        eventId,
        ...JSON.parse(settings),
      })),
    };
  },
});
