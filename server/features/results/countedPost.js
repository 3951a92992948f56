import { maySeeContacts, postPowers, scopeOf } from '../../../domain/policy.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { prepared } from '../../platform/database/queries.js';
import { found, Refusal } from '../../platform/refusal.js';
import { closeOverdueIn } from '../posts/close.js';

// Results keep the groups of the post's own time: one archived since it went out still shows, and the new
// year's group of the same name does not. Counts are sealed until the close is stored, not until the deadline:
// an answer accepted just before it may still be on its way in.
const COUNTED_POST = prepared(`
  SELECT p.id, p.community_id, p.type, p.title, p.questions, p.answer_per, p.anonymous, p.quorum, p.capacity,
    p.urgent, p.by_leader, p.leaders_help, p.counts_shown, p.published_at, p.audience_all, p.to_chosen_people,
    ARRAY(SELECT group_id FROM post_groups WHERE post_id = p.id) AS audience_group_ids,
    ARRAY(SELECT membership_id FROM post_members WHERE post_id = p.id) AS audience_member_ids,
    CASE WHEN is_open(p.status, p.deadline) OR p.published_at IS NULL THEN 'open' ELSE 'closed' END AS status,
    p.status = 'closed' AS is_frozen, p.anonymous AND p.status = 'open' AS is_sealed,
    c.leaders_see_contacts, frozen.invited AS frozen_invited,
    coalesce(frozen.groups, (
      SELECT jsonb_agg(jsonb_build_object('id', id, 'name', name) ORDER BY position, id) FROM (
        SELECT g.*, g.id IN (SELECT group_id FROM post_groups WHERE post_id = p.id) AS is_aimed_at,
          row_number() OVER (PARTITION BY name_key, is_of_its_time ORDER BY archived_at) = 1 AS is_first_of_name,
          is_of_its_time
        FROM groups g,
          coalesce(g.archived_at > coalesce(p.groups_kept_since, p.published_at, now()), true) AS is_of_its_time
        WHERE g.community_id = p.community_id) known
      WHERE is_aimed_at OR is_of_its_time AND is_first_of_name
    ), '[]') AS groups
  FROM posts p JOIN communities c ON c.id = p.community_id LEFT JOIN frozen_results frozen ON frozen.post_id = p.id
  WHERE p.id = $1 AND p.retracted_at IS NULL
    AND ($2::uuid IS NULL OR (SELECT true FROM member_posts WHERE post_id = $1 AND membership_id = $2))`);

/**
 * What counting needs of a post, with the `groups` that its results may mention. It is nothing if the post is
 * retracted, or hidden from `viewer` where one is given.
 */
export async function readCountedPost(db, postId, viewer) {
  const post = await db.one(COUNTED_POST, [postId, viewer?.id]);
  return post && { ...post, scope: null };
}

/** The post with every count and list cut to the people and children of these groups. Null cuts nothing. */
export const cutTo = (post, scope) =>
  scope
    ? { ...post, scope: scope.toSorted(), groups: post.groups.filter(({ id }) => scope.includes(id)) }
    : post;

/** The post as this member may follow it up: cut to a leader's groups. */
export async function findCountedPost(db, member, postId) {
  const post = found(await readCountedPost(db, postId, member));
  if (!postPowers(member, post).followUp) throw new Refusal(403, 'admin_only');
  return { ...cutTo(post, scopeOf(member)), showsContacts: maySeeContacts(member, post) };
}

/**
 * Runs `read(tx, post)` on one moment; with `isLong`, in the queue for long work.
 * A vote past its deadline is closed first, so that its counts open.
 */
export async function readResults(context, postId, read, { find = findCountedPost, isLong } = {}) {
  const { db, member } = context;
  const atOneMoment = isLong ? db.snapshot : db.atOneMoment;
  const { result, isOverdue } = await atOneMoment(async (tx) => {
    const post = await find(tx, member, postId);
    return post.isSealed && post.status === 'closed' ? { isOverdue: true } : { result: await read(tx, post) };
  });
  if (!isOverdue) return result;
  await db.transaction(async (tx) => {
    await lockCommunity(tx, member.communityId);
    await closeOverdueIn(context, tx, member);
  });
  return atOneMoment(async (tx) => read(tx, await find(tx, member, postId)));
}

/** Guards everything that tells of people or groups. */
export function requireNamed(post) {
  if (post.anonymous) throw new Refusal(403, 'anonymous_results');
  return post;
}

/** Makes a route of `read(tx, post, query)`, for a view that tells of people or groups. */
export const namedView = ({ path, read, ...route }) => ({
  method: 'get',
  path: `/posts/:postId${path}`,
  access: 'leader',
  ...route,
  handle: (context) =>
    readResults(context, context.params.postId, (tx, post) => read(tx, requireNamed(post), context.query)),
});

export const aimedGroupsOf = ({ groups, audienceGroupIds }) =>
  groups.filter(({ id }) => audienceGroupIds.includes(id));

/** The groups that a post's results are split by: those it was aimed at, or else all. */
export function splitGroupsOf(post) {
  if (post.anonymous) return [];
  const aimed = aimedGroupsOf(post);
  return aimed.length > 0 ? aimed : post.groups;
}
