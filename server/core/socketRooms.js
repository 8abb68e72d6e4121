/** The rooms that every socket is put in. */
export const rooms = {
  event: eventId => `event:${eventId}`,
  role: (eventId, role) => `role:${eventId}:${role}`,
  user: (eventId, userId) => `user:${eventId}:${userId}`,
  staff: exhibitorId => `staff:${exhibitorId}`,
  session: sessionId => `session:${sessionId}`,
};
