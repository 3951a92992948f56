import { lockCommunity } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { requireRevision } from '../../platform/revision.js';
import { logAction } from '../members/actionLog.js';
import { setAttachments } from './attachments.js';
import { emitRetract, emitUpdate } from './events.js';
import { asManager } from './manage.js';
import { findPost, readPosts } from './read.js';

// The ways in which a post ends: its deadline, a close by hand, and retraction.

async function close(services, tx, postIds) {
  if (postIds.length === 0) return;
  await tx.run(
    `UPDATE posts SET status = 'closed', closed_at = least(deadline, statement_timestamp()), revision = revision + 1
     WHERE id = ANY($1)`,
    [postIds],
  );
  await services.announce(tx, 'postsClosed', { postIds });
  for (const post of await readPosts(tx, postIds)) await emitUpdate(services, tx, post);
}

/** In one community, or with null in all. */
const findOverdue = (db, communityId) =>
  db.rows(
    `SELECT id, community_id FROM posts
     WHERE status = 'open' AND deadline <= statement_timestamp() AND is_out(published_at, retracted_at)
       AND ($1::uuid IS NULL OR community_id = $1)`,
    [communityId],
  );

/** The caller holds `lockCommunity`. */
export async function closeOverdueIn(services, tx, { communityId }) {
  const postIds = (await findOverdue(tx, communityId)).map(({ id }) => id);
  await close(services, tx, postIds);
}

export async function closeOverduePosts(services) {
  const overdue = await findOverdue(services.db, null);
  for (const communityId of new Set(overdue.map((post) => post.communityId))) {
    await services.db.transaction(async (tx) => {
      await lockCommunity(tx, communityId);
      await closeOverdueIn(services, tx, { communityId });
    });
  }
}

export const closePost = asManager(async (context, tx, post) => {
  const { member, body } = context;
  if (!post.publishedAt) throw new Refusal(409, 'post_not_out');
  if (post.status === 'closed') return post;
  requireRevision(post, body.revision);
  await close(context, tx, [post.id]);
  await logAction(tx, member, 'post_closed', { title: post.title });
  return findPost(tx, member, post.id);
});

/** Takes back a post that has gone out, or cancels a scheduled one. */
export const retractPost = asManager(async (context, tx, post) => {
  const { member, query } = context;
  if (query.scheduled && post.publishedAt) throw new Refusal(409, 'already_sent');
  requireRevision(post, query.revision);
  await emitRetract(context, tx, post);
  await tx.run('UPDATE posts SET retracted_at = statement_timestamp() WHERE id = $1', [post.id]);
  await setAttachments(context, tx, post.id, []);
  await logAction(tx, member, post.publishedAt ? 'post_retracted' : 'post_cancelled', { title: post.title });
});
