import { z } from 'zod';
import { pageOf, readCursor } from '../../platform/paging.js';
import { fileSummary } from '../../platform/storage/index.js';
import { findRoom, listenersOf } from './rooms.js';

/** How many of a room's newest messages get their count in `read:update`. */
const COUNTS_BROADCAST = 30;

export const MESSAGE_COLUMNS = `msg.id, msg.position, msg.community_id, msg.room_id, msg.client_id, msg.text,
  msg.attachment_key, msg.has_attachment, msg.created_at, msg.sender_membership_id,
  (SELECT display_name FROM memberships WHERE id = msg.sender_membership_id) AS sender_name,
  ${fileSummary('msg.attachment_key')} AS attachment`;

/** A room's newest messages, each with how many people other than its sender have read that far. */
const newestMessages = (db, columns, { roomId, before, limit }) =>
  db.rows(
    `WITH page AS (
       SELECT * FROM messages WHERE room_id = $1 AND position < $2 ORDER BY position DESC LIMIT $3
     ), readers AS MATERIALIZED (
       SELECT position, count(*) AS people FROM read_marks
       WHERE room_id = $1 AND position >= (SELECT min(position) FROM page) GROUP BY position
     )
     SELECT ${columns},
       (SELECT coalesce(sum(people), 0) FROM readers WHERE position >= msg.position)
       - coalesce((SELECT (position >= msg.position)::int FROM read_marks
                   WHERE membership_id = msg.sender_membership_id AND room_id = $1), 0) AS read_count
     FROM page msg ORDER BY msg.position DESC`,
    [roomId, before ?? Number.MAX_SAFE_INTEGER, limit],
  );

/** Asking for the newest page opens the room. The app peeks, since it also refetches rooms that are out of sight. */
export async function listMessages(context) {
  const { db, member } = context;
  const { roomId } = context.params;
  const { cursor, limit, peek } = context.query;
  await findRoom(db, member, roomId);
  const before = readCursor(cursor, z.int());
  const messages = await newestMessages(db, MESSAGE_COLUMNS, { roomId, before, limit: limit + 1 });
  if (!cursor && !peek) await markRoomRead(context);
  return pageOf(messages, limit, (message) => message.position);
}

export async function markRoomRead({ db, realtime, member, params: { roomId } }) {
  const { communityId } = await findRoom(db, member, roomId);
  const moved = await db.run(
    `INSERT INTO read_marks (community_id, room_id, membership_id, position)
     SELECT community_id, room_id, $2, position FROM messages WHERE room_id = $1 ORDER BY position DESC LIMIT 1
     ON CONFLICT (membership_id, room_id) DO UPDATE SET position = excluded.position, last_read_at = now()
     WHERE read_marks.position < excluded.position`,
    [roomId, member.id],
  );
  if (!moved) return;
  const counts = await newestMessages(db, 'msg.id', { roomId, limit: COUNTS_BROADCAST });
  realtime.emit(listenersOf({ communityId, roomId }), 'read:update', { communityId, roomId, counts });
}
