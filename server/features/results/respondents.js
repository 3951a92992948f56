import { reachOf } from '../members/membership.js';

// Whom a post counts, as SQL. Whom it is sent to is another list: `post_audience`.
//
// The planner has no statistics for a new post or community, and takes thousands of rows for one. So this file
// uses only forms that it cannot turn into a scan for each respondent: a FULL JOIN, which is hashed;
// `(x IN (…)) IS TRUE`, which is hashed once; and look-ups by key behind OFFSET 0 or LIMIT 1.
// A column that the caller does not select is never worked out.

const isAmong = (id, subquery) => `(${id} IN (${subquery})) IS TRUE`;

// Written so that the index on households is used, and not one on the community's active members.
const activeAdultsOf = (householdId) =>
  `SELECT id FROM memberships WHERE household_id = ${householdId} AND (status = 'active') IS TRUE`;

/** A household goes by its own name, or else by that of its first adult. */
const householdOf = (householdId) => `
  SELECT h.id, coalesce(nullif(h.name, ''), first.display_name, '') AS name, h.number,
    first.id AS first_adult_id, first.reading, first.sort_key
  FROM households h LEFT JOIN LATERAL (
    SELECT * FROM memberships WHERE household_id = h.id ORDER BY status <> 'active', listing_order LIMIT 1
  ) first ON true
  WHERE h.id = ${householdId} OFFSET 0`;

/**
 * Those who are told for a household: its adults in the audience, or all of them once it has moved out.
 * Its reach is the best of theirs, and the three sort from best to worst.
 */
const adultsOf = (householdId, postId) => `
  SELECT coalesce(array_agg(id) FILTER (WHERE is_told), array_agg(id), '{}') AS ids,
    coalesce(min(reach) FILTER (WHERE is_told), min(reach)) AS best_reach
  FROM (
    SELECT id, ${reachOf('adult')} AS reach,
      ${isAmong('id', `SELECT membership_id FROM post_audience(${postId})`)} AS is_told
    FROM memberships adult WHERE household_id = ${householdId} AND (status = 'active') IS TRUE
    ORDER BY listing_order) adults`;

/** For each `answerPer`: a respondent as the directory has them now, whether they are still there, and who is in some groups. */
const KINDS = {
  member: {
    entry: (id) => `
      SELECT display_name, sort_key, reading, NULL::integer AS class_number, role, joined_at, household_id,
        ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = m.id) AS group_ids,
        ARRAY[m.id] AS adult_ids, CASE WHEN status = 'active' THEN ${reachOf('m')} END AS reach
      FROM memberships m WHERE m.id = ${id}`,
    isPresent: (id) => `(SELECT status = 'active' FROM memberships WHERE id = ${id})`,
    inGroups: (groupIds) => `SELECT membership_id FROM membership_groups WHERE group_id = ANY(${groupIds})`,
  },
  household: {
    entry: (id, postId) => `
      SELECT h.name AS display_name, coalesce(h.sort_key, '') AS sort_key, coalesce(h.reading, '') AS reading,
        NULL::integer AS class_number, NULL::text AS role, NULL::timestamptz AS joined_at, h.id AS household_id,
        ARRAY(SELECT DISTINCT group_id FROM (${activeAdultsOf('h.id')}) adult,
          LATERAL (SELECT group_id FROM membership_groups WHERE membership_id = adult.id OFFSET 0) held) AS group_ids,
        adults.ids AS adult_ids, adults.best_reach AS reach
      FROM (${householdOf(id)}) h, LATERAL (${adultsOf('h.id', postId)}) adults`,
    isPresent: (id) => `EXISTS (${activeAdultsOf(id)} OFFSET 0)`,
    inGroups: (groupIds) => `
      SELECT (SELECT household_id FROM memberships WHERE id = membership_id AND (status = 'active') IS TRUE)
      FROM membership_groups WHERE group_id = ANY(${groupIds})`,
  },
  child: {
    entry: (id, postId) => `
      SELECT name AS display_name, sort_key, reading, number AS class_number, NULL::text AS role,
        NULL::timestamptz AS joined_at, household_id,
        ARRAY(SELECT group_id FROM child_groups WHERE child_id = c.id) AS group_ids,
        adults.ids AS adult_ids, adults.best_reach AS reach
      FROM children c, LATERAL (${adultsOf('c.household_id', postId)}) adults WHERE c.id = ${id}`,
    isPresent: (id) =>
      `(SELECT status = 'active' AND EXISTS (${activeAdultsOf('c.household_id')} OFFSET 0) FROM children c WHERE id = ${id})`,
    inGroups: (groupIds) => `SELECT child_id FROM child_groups WHERE group_id = ANY(${groupIds})`,
  },
};

function whoIsAsked(post, postId, among) {
  if (among) return `SELECT unnest(${among}) AS respondent_id`;
  const now = `SELECT respondent_id FROM post_respondents(${postId})`;
  const earlier = `SELECT respondent_id FROM anonymous_audiences WHERE post_id = ${postId}`;
  return post.anonymous ? `${now} UNION ${earlier}` : now;
}

function openRespondents(post, { postId, scope, among, answers, withHousehold }) {
  const kind = KINDS[post.answerPer];
  const household = `, LATERAL (
    SELECT name AS household_name, number AS household_number, first_adult_id
    FROM (${householdOf('entry.household_id')}) h) household`;
  return `
    SELECT *, NOT ${kind.isPresent('counted.respondent_id')} AS has_left
    FROM ((${whoIsAsked(post, postId, among)}) asked FULL JOIN (${answers}) answer USING (respondent_id)) counted,
      LATERAL (${kind.entry('counted.respondent_id', postId)} OFFSET 0) entry ${withHousehold ? household : ''}
    WHERE ${scope ? isAmong('counted.respondent_id', kind.inGroups(scope)) : 'true'}`;
}

const frozenRespondents = (post, { postId, scope, among, answers }) => `
  SELECT *, NOT ${KINDS[post.answerPer].isPresent('counted.respondent_id')} AS has_left
  FROM ((
    SELECT respondent_id, display_name, sort_key, reading, class_number, role, joined_at, group_ids, reach,
      household_id, household_name, household_number, coalesce(adult_ids, ARRAY[respondent_id]) AS adult_ids
    FROM frozen_respondents WHERE post_id = ${postId} AND ${among ? `respondent_id = ANY(${among})` : 'true'}
  ) frozen FULL JOIN (${answers}) answer USING (respondent_id)) counted
  WHERE ${scope ? `coalesce(group_ids && ${scope}, false)` : 'true'}`;

/**
 * A subquery with a row for each respondent within the post's `scope`: those whom it asks now and anyone who
 * answered and has left, or those who were counted at its close. `among` are ids from an earlier reading.
 *
 * - The respondent: `respondent_id, display_name, sort_key, reading, class_number, group_ids, reach, has_left,
 *   household_id`, and a member's `role, joined_at`. `withHousehold` adds `household_name, household_number`.
 *   `has_left_unnamed` spares the look-up where all that matters is what to call someone without a name.
 * - The `adult_ids` who are told for them, and `read_at`, when the first of those read the post.
 * - The answer, or nulls: `response_id, arrival, option_ids, written, comment, via, saved_by, created_at,
 *   updated_at`, and an applicant's `turn`.
 */
export function respondentsOf(post, bind, { among, withHousehold } = {}) {
  const postId = `${bind(post.id)}::uuid`;
  const ids = among && `${bind(among)}::uuid[]`;
  const turn = post.type === 'recruitment' ? 'row_number() OVER (ORDER BY arrival)' : 'NULL::bigint';
  const answers = `
    SELECT * FROM (
      SELECT respondent_id, id AS response_id, arrival, option_ids, written, comment, via, saved_by, created_at,
        updated_at, ${turn} AS turn
      FROM responses WHERE post_id = ${postId}) given
    WHERE ${ids ? `respondent_id = ANY(${ids})` : 'true'}`;
  const scope = post.scope && `${bind(post.scope)}::uuid[]`;
  const source = post.isFrozen ? frozenRespondents : openRespondents;
  return `(
    SELECT *, CASE WHEN display_name = '' THEN has_left END AS has_left_unnamed, (
      SELECT min((SELECT read_at FROM post_reads WHERE post_id = ${postId} AND membership_id = adult_id))
      FROM unnest(adult_ids) adult_id) AS read_at
    FROM (${source(post, { postId, scope, among: ids, answers, withHousehold })}) respondent OFFSET 0)`;
}
