import { ACTIVE_MEMBERSHIPS, sessionIsLive } from '../../platform/access.js';
import { prepared } from '../../platform/database/queries.js';
import { found, Refusal } from '../../platform/refusal.js';
import { countSocketMessage } from './limit.js';
import { MESSAGE_COLUMNS } from './messages.js';
import { admits, findRoom, listenersOf } from './rooms.js';

// One round trip checks the session, the membership and the room, and stores the message.
const INSERT_MESSAGE = prepared(`
  INSERT INTO messages AS msg
    (community_id, group_id, room_id, sender_membership_id, client_id, text, attachment_key, has_attachment)
  SELECT r.community_id, r.group_id, r.id, m.id, $3, $4, $5::uuid, $5 IS NOT NULL
  FROM sessions s
  JOIN ${ACTIVE_MEMBERSHIPS} ON m.user_id = s.user_id
  JOIN chat_rooms r ON r.community_id = m.community_id
  WHERE s.id = $1 AND ${sessionIsLive('s')} AND r.id = $2 AND NOT r.archived AND ${admits('m.id')}
  ON CONFLICT (sender_membership_id, client_id) DO NOTHING
  RETURNING ${MESSAGE_COLUMNS}`);

/** Gives nothing when the sender may not write there, or has sent this message before. */
export const insertMessage = (db, session, { roomId, clientId, text, attachmentKey }) =>
  db.one(INSERT_MESSAGE, [session.id, roomId, clientId, text, attachmentKey]);

export const broadcastMessage = (realtime, message) =>
  realtime.emit(listenersOf(message), 'message:new', message);

export const findSentMessage = (db, member, clientId) =>
  db.one(`SELECT ${MESSAGE_COLUMNS} FROM messages msg WHERE sender_membership_id = $1 AND client_id = $2`, [
    member.id,
    clientId,
  ]);

export async function requireOpenRoom(db, member, roomId) {
  const { archived } = await findRoom(db, member, roomId);
  if (archived) throw new Refusal(409, 'room_archived');
}

/** Why nothing was stored: gives the earlier copy of a resent message, or else throws the refusal. */
async function explainUnstored({ db, authorizeIn, payload: { roomId, clientId } }) {
  const communityId = await db.value('SELECT community_id FROM chat_rooms WHERE id = $1', [roomId]);
  const { member } = await authorizeIn(found(communityId));
  const sent = await findSentMessage(db, member, clientId);
  if (!sent) await requireOpenRoom(db, member, roomId);
  return found(sent);
}

async function storeAndBroadcast(context) {
  await countSocketMessage(context);
  const message = await insertMessage(context.db, context.session, context.payload);
  if (!message) return explainUnstored(context);
  broadcastMessage(context.realtime, message);
  return message;
}

const lastSends = new WeakMap();

/** A socket's messages are stored in the order sent, even when it does not wait for acknowledgements. */
export function afterEarlierSends(socket, send) {
  const sending = lastSends.get(socket)?.then(send, send) ?? send();
  lastSends.set(socket, sending);
  return sending;
}

export const sendMessage = (context) => afterEarlierSends(context.socket, () => storeAndBroadcast(context));
