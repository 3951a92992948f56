import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { prepared } from '../../platform/database/queries.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found } from '../../platform/refusal.js';

/**
 * SQL that is true when `r`, a room or a message in it, is open to a member of its community.
 * Being an administrator does not help.
 */
export const admits = (membershipId) => `(r.group_id IS NULL OR EXISTS (
  SELECT FROM membership_groups WHERE membership_id = ${membershipId} AND group_id = r.group_id))`;

/** The sockets that may hear a chat room. */
export const listenersOf = ({ communityId, roomId }) => [
  roomId === communityId ? rooms.community(roomId) : rooms.group(roomId),
];

const COLUMNS = 'r.id, r.community_id, r.group_id, r.name, r.archived, r.position';

const FIND_ROOM = prepared(
  `SELECT ${COLUMNS} FROM chat_rooms r WHERE r.community_id = $1 AND ${admits('$2')} AND r.id = $3`,
);

export const findRoom = async (db, member, roomId) =>
  found(await db.one(FIND_ROOM, [member.communityId, member.id, roomId]));

// A tab shows "99+" from there on, so years of unread messages are never counted.
const MOST_UNREAD_COUNTED = 100;
// By these a device that was away learns that its saved copy of a room holds a deleted message.
const MOST_DELETIONS_LISTED = 30;

export async function listRooms({ db, member, query: { cursor, limit } }) {
  const after = readCursor(cursor, z.tuple([z.boolean(), z.int32(), id])) ?? [null, null, null];
  const listed = await db.rows(
    `SELECT ${COLUMNS}, latest.preview AS last_message,
       coalesce(latest.sender_membership_id <> $2 AND latest.position > coalesce(mark.position, 0), false) AS unread,
       CASE WHEN latest.sender_membership_id <> $2 THEN (
         SELECT count(*) FILTER (WHERE sender_membership_id <> $2) FROM (
           SELECT sender_membership_id FROM messages WHERE room_id = r.id AND position > coalesce(mark.position, 0)
           ORDER BY position DESC LIMIT ${MOST_UNREAD_COUNTED}) newest
       ) ELSE 0 END AS unread_count,
       ARRAY(SELECT to_json(position) FROM messages WHERE room_id = r.id AND deleted_at IS NOT NULL
             ORDER BY deleted_at DESC LIMIT ${MOST_DELETIONS_LISTED}) AS deleted_positions
     FROM chat_rooms r
     LEFT JOIN read_marks mark ON mark.membership_id = $2 AND mark.room_id = r.id
     LEFT JOIN LATERAL (
       SELECT position, sender_membership_id, json_build_object(
         'position', position,
         'text', text,
         'deleted', deleted_at IS NOT NULL,
         'senderName', (SELECT display_name FROM memberships WHERE id = sender_membership_id)) AS preview
       FROM messages WHERE room_id = r.id ORDER BY position DESC LIMIT 1
     ) latest ON true
     WHERE r.community_id = $1 AND ${admits('$2')}
       AND ($3::boolean IS NULL OR (r.archived, r.position, r.id) > ($3, $4, $5))
     ORDER BY r.archived, r.position, r.id LIMIT $6`,
    [member.communityId, member.id, ...after, limit + 1],
  );
  return pageOf(listed, limit, (room) => [room.archived, room.position, room.id]);
}
