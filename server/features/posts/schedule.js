import { mayAddress } from '../../../domain/policy.js';
import { readMember } from '../../platform/access.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { hasArchivedGroup, reachesNobody, whyUnanswerable } from './audience.js';
import { emitUpdate } from './events.js';
import { announcePublished } from './publish.js';
import { readPost } from './read.js';

/** The posts whose sending time has come: one of them, or with null all. */
const findDue = (db, postId) =>
  db.rows(
    `SELECT id, community_id, scheduled_by_leader, is_open(status, deadline) AS in_time FROM posts p
     WHERE scheduled_for <= statement_timestamp() AND retracted_at IS NULL AND held_because IS NULL
       AND (SELECT deleted_at IS NULL FROM communities WHERE id = p.community_id) AND ($1::uuid IS NULL OR id = $1)
     ORDER BY scheduled_for, created_at`,
    [postId],
  );

async function reasonToHold(tx, post, { inTime, scheduledByLeader }) {
  if (!inTime) return 'deadline_passed';
  if (await hasArchivedGroup(tx, post)) return 'group_archived';
  if (scheduledByLeader) {
    const leader = await readMember(tx, scheduledByLeader);
    if (!leader || !mayAddress(leader, post)) return 'author_not_allowed';
  }
  const reason = await whyUnanswerable(tx, post);
  if (reason === 'too_few_voters') return reason;
  return reason || (await reachesNobody(tx, post)) ? 'nobody_addressed' : undefined;
}

async function hold(services, tx, postId, reason) {
  await tx.run('UPDATE posts SET held_because = $2, revision = revision + 1 WHERE id = $1', [postId, reason]);
  await emitUpdate(services, tx, await readPost(tx, postId));
}

async function releaseOrHold(services, tx, postId) {
  // Another process may have sent it, or its author changed it, while this one waited for the lock.
  const [due] = await findDue(tx, postId);
  if (!due) return;
  const post = await readPost(tx, postId);
  const reason = await reasonToHold(tx, post, due);
  if (reason) return hold(services, tx, postId, reason);
  await tx.run(
    `UPDATE posts SET published_at = statement_timestamp(), feed_position = nextval('feed_positions'),
       scheduled_for = NULL, scheduled_by_leader = NULL, revision = revision + 1 WHERE id = $1`,
    [postId],
  );
  await announcePublished(services, tx, post);
}

export async function releaseDuePosts(services) {
  const { db, log } = services;
  for (const post of await findDue(db, null)) {
    await db
      .transaction(async (tx) => {
        await lockCommunity(tx, post.communityId);
        await releaseOrHold(services, tx, post.id);
      })
      // One post's fault must not hold up the others.
      .catch((err) => log.error({ err }, 'scheduled post not sent'));
  }
}

/** Holds them at once, so that administrators see it well before the sending time. */
export async function holdPostsToGroups(services, tx, { communityId, groupIds }) {
  const postIds = await tx.column(
    `SELECT id FROM posts p
     WHERE community_id = $1 AND scheduled_for IS NOT NULL AND retracted_at IS NULL AND held_because IS NULL
       AND EXISTS (SELECT FROM post_groups WHERE post_id = p.id AND group_id = ANY($2))`,
    [communityId, groupIds],
  );
  for (const postId of postIds) await hold(services, tx, postId, 'group_archived');
}
