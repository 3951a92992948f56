import { fileSummary } from '../../platform/storage/index.js';

export const MESSAGE_COLUMNS = `msg.id, msg.position, msg.community_id, msg.room_id, msg.client_id, msg.text,
  msg.attachment_key, msg.has_attachment, msg.created_at, msg.sender_membership_id,
  msg.deleted_at IS NOT NULL AS deleted,
  (SELECT display_name FROM memberships WHERE id = msg.sender_membership_id) AS sender_name,
  ${fileSummary('msg.attachment_key')} AS attachment`;

/** A room's newest messages, each with how many people other than its sender have read that far. */
export const newestMessages = (db, columns, { roomId, before, after = 0, limit }) =>
  db.rows(
    `WITH page AS (
       SELECT * FROM messages WHERE room_id = $1 AND position < $2 AND position > $4
       ORDER BY position DESC LIMIT $3
     ), readers AS MATERIALIZED (
       SELECT position, count(*) AS people FROM read_marks
       WHERE room_id = $1 AND position >= (SELECT min(position) FROM page) GROUP BY position
     )
     SELECT ${columns},
       (SELECT coalesce(sum(people), 0) FROM readers WHERE position >= msg.position)
       - coalesce((SELECT (position >= msg.position)::int FROM read_marks
                   WHERE membership_id = msg.sender_membership_id AND room_id = $1), 0) AS read_count
     FROM page msg ORDER BY msg.position DESC`,
    [roomId, before ?? Number.MAX_SAFE_INTEGER, limit, after],
  );
