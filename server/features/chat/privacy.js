/** Chats stay when someone deletes their content, since they belong to the other side too. */
export const chatPrivacy = ({db}) => ({
  async exportFor(userId) {
    const messages = await db
      .selectFrom('messages')
      .select(['conversationId', 'text', 'fileUrl', 'createdAt'])
      .where('senderId', '=', userId)
      .where('isNote', '=', 0)
      .orderBy('createdAt')
      .execute();
    const reports = await db
      .selectFrom('reports')
      .select(['conversationId', 'reason', 'note', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute();
    return {messages, reports};
  },

  // Else a card made later would show in the chats to which the deleted one was sent.
  async eraseFor(trx, userId) {
    await trx
      .updateTable('messages')
      .set({cardOf: null})
      .where('cardOf', '=', userId)
      .execute();
  },
});
