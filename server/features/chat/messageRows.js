import {sql} from 'kysely';

/** A stored message as its readers get it, by socket and by HTTP alike. */
export const shownMessage = row => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  side: row.side,
  senderId: row.senderId,
  senderName: row.senderName,
  clientId: row.clientId,
  text: row.text,
  createdAt: row.createdAt,
  ...(row.extras && JSON.parse(row.extras)),
});

export const messagesOf = (db, conversationId) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId);

/** The messages at these `[conversationId, seq]` places, by conversation id and seq. */
export async function messagesAt(db, places) {
  const values = places.map(([id, seq]) => sql`(${id}, ${seq})`);
  const query = sql`
    with place (id, seq) as (values ${sql.join(values)})
    select messages.* from place join messages
      on messages."conversationId" = place.id and messages.seq = cast(place.seq as integer)`;
  const {rows} = places.length > 0 ? await query.execute(db) : {rows: []};
  const byPlace = new Map(
    rows.map(row => [`${row.conversationId} ${row.seq}`, shownMessage(row)]),
  );
  return (conversationId, seq) => byPlace.get(`${conversationId} ${seq}`);
}
