import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found } from '../../platform/refusal.js';
import { canSee, isOut, isTargeted } from './audience.js';

// An administrator outside the audience may open the post, but is not counted as a reader.
const MARK_READ = prepared(`
  WITH opened AS (
    SELECT p.community_id, p.anonymous, ${isOut('p')} AND ${isTargeted('p', 'm')} AS counts
    FROM posts p, memberships m WHERE p.id = $1 AND m.id = $2 AND ${canSee('p', 'm')}
  ), marked AS (
    INSERT INTO post_reads (community_id, post_id, membership_id)
    SELECT community_id, $1, $2 FROM opened WHERE counts ON CONFLICT DO NOTHING RETURNING post_id
  )
  SELECT anonymous, EXISTS (SELECT FROM marked) AS is_first FROM opened`);

export async function markRead({ db, realtime, member, params: { postId } }) {
  const { anonymous, isFirst } = found(await db.one(MARK_READ, [postId, member.id]));
  if (!isFirst) return;
  const payload = { communityId: member.communityId, postId };
  realtime.emit([rooms.member(member.id)], 'post:read', payload);
  if (!anonymous) realtime.emit([rooms.admins(member.communityId)], 'reach:update', payload);
}

/** Makes a post unread for those who read it before its last edit, so that follow-up is about the correction. */
export async function forgetOutdatedReads({ realtime, member: editor }, tx, postId) {
  const readerIds = await tx.column(
    `DELETE FROM post_reads r USING posts p, memberships m
     WHERE p.id = $1 AND r.post_id = p.id AND m.id = r.membership_id AND m.id <> $2
       AND r.read_at <= p.edited_at AND ${isTargeted('p', 'm')}
     RETURNING m.id`,
    [postId, editor.id],
  );
  tx.afterCommit(() =>
    realtime.emit(readerIds.map(rooms.member), 'post:unread', { communityId: editor.communityId, postId }),
  );
}
