import { reachOf } from '../members/membership.js';

// Whom a post counts, as SQL. Whom it is sent to is another list: `post_audience`.
//
// The planner has no statistics for a new post or community, and takes thousands of rows for one. So this file
// uses only forms that it cannot turn into a scan for each respondent: a FULL JOIN, which is hashed;
// `(x IN (…)) IS TRUE`, which is hashed once; and look-ups by key. A column that nobody selects is never worked out.

const isAmong = (id, subquery) => `(${id} IN (${subquery})) IS TRUE`;

// Written so that the index on households is used, and not one on the community's active members.
const activeAdultsOf = (householdId) =>
  `memberships adult WHERE adult.household_id = ${householdId} AND (adult.status = 'active') IS TRUE`;

/** A household goes by its own name, or else by that of its first adult. `only(column)` chooses the households. */
const households = (only) => `
  SELECT h.id, coalesce(nullif(h.name, ''), first.display_name, '') AS name, h.number, first.id AS first_adult_id,
    coalesce(first.reading, '') AS reading, coalesce(first.sort_key, '') AS sort_key
  FROM (SELECT * FROM households WHERE ${only('id')}) h FULL JOIN (
    SELECT DISTINCT ON (household_id) household_id, id, display_name, reading, sort_key FROM memberships
    WHERE ${only('household_id')} ORDER BY household_id, status <> 'active', listing_order
  ) first ON first.household_id = h.id OFFSET 0`;

/**
 * Those who are told for a household: its adults in the audience, or all of them once it has moved out.
 * Its reach is the best of theirs, and the three sort from best to worst.
 */
function adultColumns(householdId, postId) {
  const isTold = isAmong('adult.id', `SELECT membership_id FROM post_audience(${postId})`);
  const ofThoseTold = (aggregate) =>
    `(SELECT coalesce(${aggregate} FILTER (WHERE ${isTold}), ${aggregate}) FROM ${activeAdultsOf(householdId)})`;
  return `coalesce(${ofThoseTold('array_agg(adult.id ORDER BY adult.listing_order)')}, '{}') AS adult_ids,
    ${ofThoseTold(`min(${reachOf('adult')})`)} AS reach`;
}

/**
 * For each `answerPer`: the directory's `entries`, the `columns` of one of them as `entry`, whether one is
 * still there, and which are in some groups.
 */
const KINDS = {
  member: {
    entries: (only) => `SELECT * FROM memberships WHERE ${only('id')}`,
    columns: () => `entry.display_name, entry.sort_key, entry.reading, NULL::integer AS class_number,
      entry.role, entry.joined_at, entry.household_id,
      ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = entry.id) AS group_ids,
      ARRAY[entry.id] AS adult_ids, CASE WHEN entry.status = 'active' THEN ${reachOf('entry')} END AS reach`,
    isPresent: (id) => `(SELECT status = 'active' FROM memberships WHERE id = ${id})`,
    inGroups: (groupIds) => `SELECT membership_id FROM membership_groups WHERE group_id = ANY(${groupIds})`,
  },
  household: {
    entries: households,
    columns: (
      postId,
    ) => `entry.name AS display_name, entry.sort_key, entry.reading, NULL::integer AS class_number,
      NULL::text AS role, NULL::timestamptz AS joined_at, entry.id AS household_id,
      ARRAY(SELECT DISTINCT unnest(ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = adult.id))
        FROM ${activeAdultsOf('entry.id')}) AS group_ids,
      ${adultColumns('entry.id', postId)}`,
    isPresent: (id) => `EXISTS (SELECT FROM ${activeAdultsOf(id)} OFFSET 0)`,
    inGroups: (groupIds) => `
      SELECT (SELECT household_id FROM memberships WHERE id = membership_id AND (status = 'active') IS TRUE)
      FROM membership_groups WHERE group_id = ANY(${groupIds})`,
  },
  child: {
    entries: (only) => `SELECT * FROM children WHERE ${only('id')}`,
    columns: (
      postId,
    ) => `entry.name AS display_name, entry.sort_key, entry.reading, entry.number AS class_number,
      NULL::text AS role, NULL::timestamptz AS joined_at, entry.household_id,
      ARRAY(SELECT group_id FROM child_groups WHERE child_id = entry.id) AS group_ids,
      ${adultColumns('entry.household_id', postId)}`,
    isPresent: (id) => `(
      SELECT status = 'active' AND EXISTS (SELECT FROM ${activeAdultsOf('child.household_id')} OFFSET 0)
      FROM children child WHERE id = ${id})`,
    inGroups: (groupIds) => `SELECT child_id FROM child_groups WHERE group_id = ANY(${groupIds})`,
  },
};

const ANSWER_COLUMNS = `answer.id AS response_id, answer.arrival, answer.option_ids, answer.written, answer.comment,
  answer.via, answer.saved_by, answer.created_at, answer.updated_at, answer.turn,
  answer.revision AS response_revision`;

function openRespondents(post, bind, { postId, scope, among, answers, withHousehold, onlyAnswered }) {
  const kind = KINDS[post.answerPer];
  const inCommunity = () => `community_id = ${bind(post.communityId)}::uuid`;
  const only = among ? (column) => `${column} = ANY(${among})` : inCommunity;
  const askedEarlier = `SELECT respondent_id FROM anonymous_audiences WHERE post_id = ${postId}`;
  const isAsked = `${isAmong('entry.id', `SELECT respondent_id FROM post_respondents(${postId})`)}
    ${post.anonymous ? `OR ${isAmong('entry.id', askedEarlier)}` : ''}`;
  const isCounted = `(answer.arrival IS NOT NULL) IS TRUE ${onlyAnswered ? '' : `OR ${isAsked}`}`;
  const respondents = `
    SELECT entry.id AS respondent_id, ${kind.columns(postId)}, ${ANSWER_COLUMNS}
    FROM (${kind.entries(only)}) entry FULL JOIN (${answers}) answer ON answer.respondent_id = entry.id
    WHERE (${among ? 'true' : isCounted})
      AND ${scope ? isAmong('coalesce(entry.id, answer.respondent_id)', kind.inGroups(scope)) : 'true'}`;
  if (!withHousehold) return respondents;
  return `
    SELECT counted.*, h.name AS household_name, h.number AS household_number, h.first_adult_id
    FROM (${respondents} OFFSET 0) counted FULL JOIN (${households(inCommunity)}) h ON h.id = counted.household_id
    WHERE (counted.respondent_id IS NOT NULL) IS TRUE`;
}

const frozenRespondents = ({ postId, scope, among, answers }) => `
  SELECT entry.respondent_id, display_name, sort_key, reading, class_number, role, joined_at, entry.household_id,
    household_name, household_number, group_ids, coalesce(adult_ids, ARRAY[entry.respondent_id]) AS adult_ids, reach,
    ${ANSWER_COLUMNS}
  FROM (
    SELECT * FROM frozen_respondents WHERE post_id = ${postId} AND ${among ? `respondent_id = ANY(${among})` : 'true'}
  ) entry FULL JOIN (${answers}) answer ON answer.respondent_id = entry.respondent_id
  WHERE ${scope ? `coalesce(group_ids && ${scope}, false)` : 'true'}`;

/** A subquery for the best row, by `order`, that `table` holds on a post for the adults of the respondent `who`. */
export function rowOfAdults(post, { table, postId, who, order }) {
  const rowOf = (id) =>
    `(SELECT * FROM ${table} WHERE post_id = ${postId} AND membership_id = ${id} LIMIT 1)`;
  if (post.answerPer === 'member') return rowOf(`${who}.respondent_id`);
  return `(SELECT own.* FROM unnest(${who}.adult_ids) adult_id, LATERAL ${rowOf('adult_id')} own ORDER BY ${order} LIMIT 1)`;
}

/**
 * A subquery with a row for each respondent within the post's `scope`: those whom it asks now and anyone who
 * answered and has left, or those who were counted at its close. `among` are ids from an earlier reading.
 * A caller that keeps `onlyAnswered` rows can say so, which spares planning the audience.
 *
 * - The respondent: `respondent_id, display_name, sort_key, reading, class_number, group_ids, reach, has_left,
 *   household_id`, and a member's `role, joined_at`. `withHousehold` adds `household_name, household_number`.
 *   `has_left_unnamed` spares the look-up where all that matters is what to call someone without a name.
 * - The `adult_ids` who are told for them, and `read_at, read_entered_by` of the first of those to read it.
 * - The answer, or nulls: `response_id, arrival, option_ids, written, comment, via, saved_by, created_at,
 *   updated_at, response_revision`, and an applicant's `turn`.
 */
export function respondentsOf(post, bind, { among, withHousehold, onlyAnswered } = {}) {
  const postId = `${bind(post.id)}::uuid`;
  const ids = among && `${bind(among)}::uuid[]`;
  const scope = post.scope && `${bind(post.scope)}::uuid[]`;
  const turn = post.type === 'recruitment' ? 'row_number() OVER (ORDER BY arrival)' : 'NULL::bigint';
  const answers = `
    SELECT * FROM (SELECT *, ${turn} AS turn FROM responses WHERE post_id = ${postId}) given
    WHERE ${ids ? `respondent_id = ANY(${ids})` : 'true'}`;
  const parts = { postId, scope, among: ids, answers, withHousehold, onlyAnswered };
  const hasLeft = `NOT ${KINDS[post.answerPer].isPresent('respondent.respondent_id')}`;
  const firstRead = rowOfAdults(post, { table: 'post_reads', postId, who: 'respondent', order: 'read_at' });
  return `(
    SELECT *, ${hasLeft} AS has_left, CASE WHEN display_name = '' THEN ${hasLeft} END AS has_left_unnamed,
      (SELECT read_at FROM ${firstRead} first_read) AS read_at,
      (SELECT entered_by FROM ${firstRead} first_read) AS read_entered_by
    FROM (${post.isFrozen ? frozenRespondents(parts) : openRespondents(post, bind, parts)}) respondent OFFSET 0)`;
}
