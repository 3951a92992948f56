import { mayMarkReadFor } from '../../../domain/policy.js';
import { asMember } from '../../platform/communityLock.js';
import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found, Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { findPost } from './read.js';

// An administrator outside the audience may open the post, but is not counted as a reader.
// A mark of their own replaces one that was entered for them.
const MARK_READ = prepared(`
  WITH opened AS (
    SELECT community_id, targeted FROM member_posts WHERE post_id = $1 AND membership_id = $2
  ), marked AS (
    INSERT INTO post_reads AS mark (community_id, post_id, membership_id)
    SELECT community_id, $1, $2 FROM opened WHERE targeted
    ON CONFLICT (post_id, membership_id) DO UPDATE SET entered_by = NULL WHERE mark.entered_by IS NOT NULL
    RETURNING post_id
  )
  SELECT EXISTS (SELECT FROM marked) AS is_new, p.anonymous, CASE WHEN p.leaders_help THEN ARRAY(
      SELECT group_id FROM membership_groups WHERE membership_id = $2
        AND (p.audience_all OR group_id IN (SELECT group_id FROM post_groups WHERE post_id = $1))
    ) ELSE '{}' END AS helped_group_ids
  FROM opened, posts p WHERE p.id = $1`);

/** Tells the reader's devices, administrators, and the leaders who follow up this reader's groups. */
function emitMark(realtime, event, { communityId, postId, readerId, anonymous, helpedGroupIds }) {
  const followers = anonymous ? [] : [rooms.admins(communityId), ...helpedGroupIds.map(rooms.leaders)];
  realtime.emit([rooms.member(readerId)], event, { communityId, postId });
  realtime.cue(followers, 'reach:update', { communityId, postId });
}

export async function markRead({ db, realtime }, { id: readerId, communityId }, postId) {
  const { isNew, ...post } = found(await db.one(MARK_READ, [postId, readerId]));
  if (isNew) emitMark(realtime, 'post:read', { communityId, postId, readerId, ...post });
}

/** Who recorded that this member has read the post, if someone else did. */
export const findWhoMarkedRead = (db, member, postId) =>
  db.one(
    prepared(`SELECT id, display_name AS name FROM memberships
      WHERE id = (SELECT entered_by FROM post_reads WHERE post_id = $1 AND membership_id = $2)`),
    [postId, member.id],
  );

/** Makes a handler that runs `sql` on the post, another reader and the caller, if the caller may mark for them. */
const forAnotherReader = (sql, event, action) =>
  asMember(async ({ realtime, member, params: { postId, membershipId: readerId } }, tx) => {
    const post = await findPost(tx, member, postId);
    const reader = await tx.one(
      `SELECT household_id, has_account, ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = $2) AS group_ids
       FROM post_audience($1) WHERE membership_id = $2`,
      [postId, readerId],
    );
    found(reader && mayMarkReadFor(member, post, reader));
    if (!post.publishedAt) throw new Refusal(409, 'post_not_out');
    if ((await tx.run(sql, [postId, readerId, member.id])) === 0) return;
    await logAction(tx, member, action, { title: post.title, subjectId: readerId });
    const helpedGroupIds = reader.groupIds.filter(
      (groupId) => post.leadersHelp && (post.audienceAll || post.audienceGroupIds.includes(groupId)),
    );
    const { communityId, anonymous } = post;
    tx.afterCommit(() =>
      emitMark(realtime, event, { communityId, postId, readerId, anonymous, helpedGroupIds }),
    );
  });

export const enterReadMark = forAnotherReader(
  `INSERT INTO post_reads (community_id, post_id, membership_id, entered_by)
   SELECT community_id, id, $2, nullif($3::uuid, $2::uuid) FROM posts WHERE id = $1 ON CONFLICT DO NOTHING`,
  'post:read',
  'read_entered',
);

/** A mark that the reader made themselves stays. */
export const removeEnteredReadMark = forAnotherReader(
  `DELETE FROM post_reads WHERE post_id = $1 AND membership_id = $2 AND entered_by IS NOT NULL AND $2 <> $3::uuid`,
  'post:unread',
  'read_entry_removed',
);

/** Makes a post unread for those who read it before its last edit, so that follow-up is about the correction. */
export async function forgetOutdatedReads({ realtime, member: editor }, tx, postId) {
  const readerIds = await tx.column(
    `DELETE FROM post_reads
     WHERE post_id = $1 AND membership_id <> $2 AND read_at <= (SELECT edited_at FROM posts WHERE id = $1)
       AND membership_id = ANY(ARRAY(SELECT membership_id FROM post_audience($1)))
     RETURNING membership_id`,
    [postId, editor.id],
  );
  tx.afterCommit(() =>
    realtime.emit(readerIds.map(rooms.member), 'post:unread', { communityId: editor.communityId, postId }),
  );
}
