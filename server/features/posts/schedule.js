import { pageByInstant } from '../../platform/paging.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { canSee, isTargeted } from './audience.js';
import { emitUpdate } from './changes.js';
import { announcePublished } from './publish.js';
import { isOpen, POST_COLUMNS, readPost, VIEWED_POST } from './read.js';
import { hasTooFewVoters } from './recipients.js';

const DUE = `p.scheduled_for <= statement_timestamp() AND p.retracted_at IS NULL AND p.held_because IS NULL
  AND (SELECT deleted_at IS NULL FROM communities WHERE id = p.community_id)`;

/** Sends a scheduled post now. The caller holds `lockCommunity`. */
export async function release(services, tx, postId) {
  await tx.run(
    `WITH p AS (
       UPDATE posts SET published_at = statement_timestamp(), feed_position = nextval('feed_positions'),
         scheduled_for = NULL WHERE id = $1 RETURNING *)
     INSERT INTO post_reads (community_id, post_id, membership_id)
     SELECT p.community_id, p.id, m.id FROM p JOIN memberships m ON m.id = p.author_id
     WHERE ${isTargeted('p', 'm')}`,
    [postId],
  );
  await announcePublished(services, tx, await readPost(tx, postId));
}

async function releaseOrHold(services, tx, postId) {
  // Another process may have sent it, or an administrator changed it, while this one waited for the lock.
  const due = await tx.one(
    `SELECT ${POST_COLUMNS}, ${isOpen('p')} AS in_time FROM posts p WHERE p.id = $1 AND ${DUE}`,
    [postId],
  );
  if (!due) return;
  const { inTime, ...post } = due;
  if (inTime && !(await hasTooFewVoters(tx, post))) return release(services, tx, postId);
  const heldBecause = inTime ? 'too_few_voters' : 'deadline_passed';
  await tx.run('UPDATE posts SET held_because = $2 WHERE id = $1', [postId, heldBecause]);
  emitUpdate(services, tx, { ...post, heldBecause });
}

export async function releaseDuePosts(services) {
  const { db, log } = services;
  const due = await db.rows(
    `SELECT id, community_id FROM posts p WHERE ${DUE} ORDER BY scheduled_for, created_at`,
  );
  for (const post of due) {
    await db
      .transaction(async (tx) => {
        await lockCommunity(tx, post.communityId);
        await releaseOrHold(services, tx, post.id);
      })
      // One post's fault must not hold up the others.
      .catch((err) => log.error({ err }, 'scheduled post not sent'));
  }
}

export const listScheduled = (db, member, query) =>
  pageByInstant(query, 'scheduledFor', (page) =>
    db.column(
      `SELECT ${VIEWED_POST} FROM posts p JOIN memberships m USING (community_id)
       WHERE m.id = $1 AND p.scheduled_for IS NOT NULL AND p.retracted_at IS NULL AND ${canSee('p', 'm')}
         AND ($2::timestamptz IS NULL OR (p.scheduled_for, p.id) > ($2, $3))
       ORDER BY p.scheduled_for, p.id LIMIT $4`,
      [member.id, ...page],
    ),
  );
