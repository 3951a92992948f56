import { presentRespondent } from '../../../domain/answering.js';
import { scopeOf } from '../../../domain/policy.js';
import { pageByName } from '../../platform/paging.js';
import { findPost } from '../posts/read.js';

const IN_SCOPE = `
  SELECT id, household_id, name, sort_key, has_account, group_ids, response FROM respondents_with_responses($1)
  WHERE ($2::uuid[] IS NULL OR group_ids && $2 OR id = ANY($3)) AND ($4::text IS NULL OR (sort_key, id) > ($4, $5))
  ORDER BY sort_key, id LIMIT $6`;

/** Those for whom the caller may answer: their own household's and, where they may enter answers, their scope's. */
export async function listRespondents({ db, member, params: { postId }, query }) {
  const post = await findPost(db, member, postId);
  if (query.household || !post.can.enterAnswers || post.type === 'announcement')
    return { items: post.respondents, nextCursor: null };
  const atHome = post.respondents.map(({ id }) => id);
  return pageByName(query, async (page) => {
    const respondents = await db.rows(IN_SCOPE, [postId, scopeOf(member), atHome, ...page]);
    return respondents.map((each) => ({ ...presentRespondent(member, post, each), nameKey: each.sortKey }));
  });
}
