import { countInvitees } from '../invites/pending.js';
import { AUDIENCE_COLUMNS } from './countedPost.js';
import { rollOf } from './roll.js';

// One statement, so that every figure is of the same moment.
const COUNTS = `
  SELECT p.type, p.options, ${AUDIENCE_COLUMNS},
    (SELECT invited FROM frozen_results WHERE post_id = p.id) AS frozen_invited,
    (SELECT count(*) FROM ${rollOf('p')} roll) AS audience_size,
    (SELECT count(*) FROM responses WHERE post_id = $1) AS responders,
    (SELECT json_object_agg(option_id, count) FROM (
      SELECT option_id, count(*) FROM responses, unnest(option_ids) option_id WHERE post_id = $1 GROUP BY 1
    ) chosen) AS counts
  FROM posts p WHERE p.id = $1 AND p.retracted_at IS NULL`;

/** Gives `{post, tally}`, or nothing when the post is gone. */
export async function countAnswers(db, postId) {
  const post = await db.one(COUNTS, [postId]);
  if (!post) return undefined;
  const tally = {
    responders: post.responders,
    audienceSize: post.audienceSize,
    invited: post.frozenInvited ?? (await countInvitees(db, post)),
    options: post.options.map(({ id, label }) => ({ id, label, count: post.counts?.[id] ?? 0 })),
  };
  return { post, tally };
}
