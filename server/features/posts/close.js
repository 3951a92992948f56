import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { isOut } from './audience.js';
import { emitUpdate, lockPost } from './changes.js';
import { findPost, POST_COLUMNS } from './read.js';

const OVERDUE = `p.status = 'open' AND p.deadline <= statement_timestamp() AND ${isOut('p')}`;

async function closeWhere(services, tx, condition, values) {
  const posts = await tx.rows(
    `UPDATE posts p SET status = 'closed', closed_at = least(p.deadline, statement_timestamp())
     WHERE ${condition} RETURNING ${POST_COLUMNS}`,
    values,
  );
  if (posts.length === 0) return;
  await services.announce(tx, 'postsClosed', { postIds: posts.map((post) => post.id) });
  for (const post of posts) emitUpdate(services, tx, post);
}

/** The caller holds `lockCommunity`. */
export const closeOverdueIn = (services, tx, { communityId }) =>
  closeWhere(services, tx, `p.community_id = $1 AND ${OVERDUE}`, [communityId]);

export async function closeOverduePosts(services) {
  const { db } = services;
  for (const communityId of await db.column(`SELECT DISTINCT community_id FROM posts p WHERE ${OVERDUE}`)) {
    await db.transaction(async (tx) => {
      await lockCommunity(tx, communityId);
      await closeOverdueIn(services, tx, { communityId });
    });
  }
}

export function closePost(context) {
  const { db, member, params } = context;
  return db.transaction(async (tx) => {
    const post = await lockPost(tx, member, params.postId);
    if (!post.publishedAt) throw new Refusal(409, 'post_not_out');
    if (post.status === 'closed') return post;
    await closeWhere(context, tx, 'p.id = $1', [post.id]);
    await logAction(tx, member, 'post_closed', { title: post.title });
    return findPost(tx, member, post.id);
  });
}
