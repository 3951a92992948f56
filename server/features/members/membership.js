/** SQL for an array of one column of a membership's live groups, in the community's order. */
export const liveGroups = (membership, column) => `ARRAY(
  SELECT g.${column} FROM membership_groups mg JOIN groups g ON g.id = mg.group_id
  WHERE mg.membership_id = ${membership}.id AND g.archived_at IS NULL ORDER BY g.position)`;

/** Always a hash look-up. The planner may turn `NOT IN` into a join, quadratic when its statistics are stale. */
export const isNotAmong = (id, subquery) => `(${id} IN (${subquery})) IS FALSE`;

export const MEMBERSHIP_COLUMNS = `m.id, m.community_id, m.user_id, m.role, m.status, m.display_name,
  m.profile_complete, m.asked_to_regroup, m.joined_at, ${liveGroups('m', 'id')} AS group_ids`;

export const readMembership = (db, membershipId) =>
  db.one(`SELECT ${MEMBERSHIP_COLUMNS} FROM memberships m WHERE m.id = $1`, [membershipId]);
