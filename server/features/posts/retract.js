import { logAction } from '../members/actionLog.js';
import { setAttachments } from './attachments.js';
import { viewerRooms } from './audience.js';
import { lockPost } from './changes.js';

/** Takes back a post that has gone out, or cancels a scheduled one. */
export function retractPost(context) {
  const { db, realtime, member, params } = context;
  return db.transaction(async (tx) => {
    const post = await lockPost(tx, member, params.postId);
    await tx.run('UPDATE posts SET retracted_at = statement_timestamp() WHERE id = $1', [post.id]);
    await setAttachments(context, tx, post.id, []);
    await logAction(tx, member, post.publishedAt ? 'post_retracted' : 'post_cancelled', {
      title: post.title,
    });
    tx.afterCommit(() =>
      realtime.emit(viewerRooms(post), 'post:retract', { communityId: post.communityId, postId: post.id }),
    );
  });
}
