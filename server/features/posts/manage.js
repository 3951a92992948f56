import { asLeader } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { findPost } from './read.js';

/** Makes a route's handler of `work(context, tx, post)`, run while the caller may manage the post and it holds still. */
export const asManager = (work) =>
  asLeader(async (context, tx) => {
    const post = await findPost(tx, context.member, context.params.postId);
    if (!post.can.manage) throw new Refusal(403, 'not_yours_to_manage');
    return work(context, tx, post);
  });
