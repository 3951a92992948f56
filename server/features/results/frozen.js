import { statement } from '../../platform/database/statement.js';
import { countInvitees } from '../invites/pending.js';
import { readCountedPost } from './countedPost.js';
import { respondentsOf } from './respondents.js';

// A closed post's results are copied, so that nothing that happens later changes a count: not even a merge.

const copyNamed = (post) =>
  statement(
    (bind) => `
    INSERT INTO frozen_respondents (
      community_id, post_id, respondent_id, display_name, sort_key, reading, class_number, role, joined_at,
      group_ids, reach, household_id, household_name, household_number, first_adult_id, adult_ids)
    SELECT ${bind(post.communityId)}, ${bind(post.id)}, respondent_id, display_name, sort_key, reading, class_number,
      role, joined_at, group_ids, reach, household_id, household_name, household_number,
      nullif(first_adult_id, respondent_id), ${post.answerPer === 'member' ? 'NULL' : 'adult_ids'}
    FROM ${respondentsOf(post, bind, { withHousehold: true })} who`,
  );

const copyAnonymous = (post) =>
  statement(
    (bind) => `
    INSERT INTO frozen_respondents (community_id, post_id, respondent_id, display_name, sort_key, group_ids)
    SELECT ${bind(post.communityId)}, ${bind(post.id)}, respondent_id, '', '', '{}'
    FROM ${respondentsOf(post, bind)} who`,
  );

export async function freeze(tx, postId) {
  // The post is marked closed already, but is read from the directory this one last time.
  const post = { ...(await readCountedPost(tx, postId)), isFrozen: false };
  await tx.run(...(post.anonymous ? copyAnonymous : copyNamed)(post));
  await tx.run('DELETE FROM anonymous_audiences WHERE post_id = $1', [postId]);
  await tx.run(
    'INSERT INTO frozen_results (community_id, post_id, invited, groups) VALUES ($1, $2, $3, $4)',
    [post.communityId, postId, await countInvitees(tx, post), JSON.stringify(post.groups)],
  );
}

// A household that went by an erased adult's name takes that of its next adult, if it has one.
const RENAME_HOUSEHOLDS = `
  UPDATE frozen_respondents f SET (first_adult_id, household_name, display_name, reading, sort_key) = (
    SELECT next.id, named.name,
      CASE WHEN is_household THEN named.name ELSE f.display_name END,
      CASE WHEN is_household THEN coalesce(next.reading, '') ELSE f.reading END,
      CASE WHEN is_household THEN coalesce(next.sort_key, '') ELSE f.sort_key END
    FROM households h LEFT JOIN LATERAL (
      SELECT * FROM memberships WHERE household_id = h.id AND status = 'active' AND id <> ALL($1)
      ORDER BY listing_order LIMIT 1
    ) next ON true, LATERAL (
      SELECT CASE WHEN h.id = ANY($1) THEN '' ELSE coalesce(nullif(h.name, ''), next.display_name, '') END AS name,
        (SELECT answer_per FROM posts WHERE id = f.post_id) = 'household' AS is_household
    ) named
    WHERE h.id = f.household_id)
  WHERE first_adult_id = ANY($1)`;

// There is no index by respondent, which would slow every close, so rows are found post by post.
const BLANK_NAMES = `
  UPDATE frozen_respondents SET display_name = '', sort_key = '', reading = '', class_number = NULL,
    household_name = '', household_number = '', first_adult_id = NULL
  WHERE ctid = ANY(ARRAY(
    SELECT (SELECT ctid FROM frozen_respondents WHERE post_id = closed.post_id AND respondent_id = erased.id)
    FROM frozen_results closed, unnest($2::uuid[]) AS erased (id) WHERE closed.community_id = $1))`;

/** Takes members, households and children out of closed results by name. They stay counted. */
export async function eraseNames(tx, communityId, ids) {
  await tx.run(RENAME_HOUSEHOLDS, [ids]);
  await tx.run(BLANK_NAMES, [communityId, ids]);
}
