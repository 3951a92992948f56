import { HOUR } from '../../platform/rateLimits.js';

export const MESSAGES_AN_HOUR = { code: 'too_many_messages', points: 3000, seconds: HOUR };

const COUNTED_AHEAD = 10;

/** A socket's messages are counted ten at a time, so that most cost no further trip to the database. */
export async function countSocketMessage({ db, rateLimits, session, socket }) {
  if (!socket.data.messagesLeft) {
    await rateLimits.spend(db, MESSAGES_AN_HOUR, session.userId, COUNTED_AHEAD);
    socket.data.messagesLeft = COUNTED_AHEAD;
  }
  socket.data.messagesLeft--;
}
