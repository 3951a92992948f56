import { lockCommunity } from '../../platform/communityLock.js';
import { viewerRooms } from './audience.js';
import { findPost } from './read.js';

/** Gives the post, with its audience and its answers held still until the transaction ends. */
export async function lockPost(tx, member, postId) {
  await lockCommunity(tx, member.communityId);
  await tx.run('SELECT FROM posts WHERE id = $1 AND community_id = $2 FOR NO KEY UPDATE', [
    postId,
    member.communityId,
  ]);
  return findPost(tx, member, postId);
}

/** `post` must hold nothing about a viewer: take it from `readPost`. */
export const emitUpdate = ({ realtime }, tx, post) =>
  tx.afterCommit(() => realtime.emit(viewerRooms(post), 'post:update', post));
