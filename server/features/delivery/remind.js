import { canRemind, isPressing } from '../../../domain/delivery.js';
import { MINUTE } from '../../platform/rateLimits.js';
import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { findPost } from '../posts/read.js';
import { startRound } from './fanOut.js';
import { isDue, RECIPIENTS } from './recipients.js';

// Covers a double tap, a retry, and two administrators with the same thought.
const ONE_REMINDER = { code: 'reminded_recently', points: 1, seconds: 5 * MINUTE, fixed: true };

const COUNT_DUE = `SELECT count(*) FROM ${RECIPIENTS}
  WHERE p.id = $1 AND ${isDue('$2::text')} AND ($3 OR coalesce(s.push OR s.messages, true))`;

export function remind(context) {
  const {
    db,
    rateLimits,
    member,
    params,
    body: { who },
  } = context;
  return db.transaction(async (tx) => {
    const post = await findPost(tx, member, params.postId);
    if (!canRemind(post, who)) throw new Refusal(409, 'cannot_remind');
    // Counted before and after moving someone, it would show whether they had voted.
    const count = post.anonymous ? null : await tx.value(COUNT_DUE, [post.id, who, isPressing(post)]);
    if (count !== 0) {
      await rateLimits.spend(tx, ONE_REMINDER, `${post.id} ${who}`);
      await logAction(tx, member, 'post_reminded', { title: post.title });
      await startRound(context, tx, post, who);
    }
    return { count };
  });
}
