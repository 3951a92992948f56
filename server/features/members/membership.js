import { readingKey } from '../../../domain/nameSearch.js';
import { comparisonKey } from '../../../domain/text.js';
import { Refusal } from '../../platform/refusal.js';

// `membership` and `household` name rows in the caller's SQL.

/**
 * An array of one column of the live groups whose ids a query gives, in the community's order.
 * Without the LIMIT, a planner with no statistics reads every group of the host for each row.
 */
export const liveGroupsAmong = (groupIds, column = 'id') => `ARRAY(
  SELECT g.${column} FROM (${groupIds}) held (group_id), LATERAL (SELECT * FROM groups WHERE id = held.group_id LIMIT 1) g
  WHERE g.archived_at IS NULL ORDER BY g.position)`;

export const liveGroups = (membership, column) =>
  liveGroupsAmong(`SELECT group_id FROM membership_groups WHERE membership_id = ${membership}.id`, column);

/** Of a row of `invites`. One that has expired or bounced reaches nobody. */
export const INVITE_REACHES = '(accepted_by IS NULL AND expires_at > now() AND undeliverable_reason IS NULL)';

/** `account`, `invited` or `paper`. */
export const reachOf = (membership) => `(CASE WHEN ${membership}.user_id IS NOT NULL THEN 'account'
  WHEN (SELECT bool_or(${INVITE_REACHES}) FROM invites WHERE membership_id = ${membership}.id)
  THEN 'invited' ELSE 'paper' END)`;

/** That of its best-reached adult: the three happen to be in alphabetical order. */
export const householdReach = (householdId) =>
  `(SELECT min(${reachOf('adult')}) FROM memberships adult WHERE adult.household_id = ${householdId} AND adult.status = 'active')`;

const contactOf = (membership, column) => `coalesce(
  (SELECT ${column} FROM users WHERE id = ${membership}.user_id AND ${membership}.status = 'active'),
  ${membership}.listed_${column}) AS ${column}`;

/**
 * The columns `email` and `phone`, to show. They may be unconfirmed, so nothing is sent to them.
 * Of someone who has left, they hold only what the community itself wrote down.
 */
export const contactsOf = (membership) =>
  `${contactOf(membership, 'email')}, ${contactOf(membership, 'phone')}`;

/** Its own name, or else its first adult's. */
export const householdName = (household) => `coalesce(nullif(${household}.name, ''), (
  SELECT display_name FROM memberships WHERE household_id = ${household}.id AND status = 'active'
  ORDER BY listing_order LIMIT 1), '')`;

/** Always a hash look-up. The planner may turn `NOT IN` into a join, quadratic when its statistics are stale. */
export const isNotAmong = (id, subquery) => `(${id} IN (${subquery})) IS FALSE`;

/** For the membership `m`. `groupIds` also holds their children's groups, and `ownGroupIds` does not. */
export const MEMBERSHIP_COLUMNS = `m.id, m.community_id, m.user_id, m.role, m.status, m.display_name, m.reading,
  m.household_id, m.profile_complete, m.asked_to_regroup, m.joined_at, m.revision, ${reachOf('m')} AS reach,
  ${liveGroups('m', 'id')} AS group_ids,
  ${liveGroupsAmong('SELECT group_id FROM membership_groups WHERE membership_id = m.id AND own')} AS own_group_ids,
  ${liveGroupsAmong('SELECT group_id FROM group_leaders WHERE membership_id = m.id')} AS leads_group_ids`;

export const readMembership = (db, membershipId) =>
  db.one(`SELECT ${MEMBERSHIP_COLUMNS} FROM memberships m WHERE m.id = $1`, [membershipId]);

/** Refuses ids from another community, and leaves out people who have gone since they were chosen. */
export async function activeAmong(db, communityId, membershipIds) {
  const rows = await db.rows('SELECT id, community_id, status FROM memberships WHERE id = ANY($1)', [
    membershipIds,
  ]);
  const known = rows.filter((row) => row.communityId === communityId);
  if (known.length < new Set(membershipIds).size) throw new Refusal(400, 'unknown_member');
  return known.filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** Four arrays for `unnest`: names, their keys, readings and their keys. What is left out stays null. */
export const nameColumns = (names, readings) => [
  names,
  names.map((name) => name && comparisonKey(name)),
  readings,
  readings.map((reading) => reading && readingKey(reading)),
];
