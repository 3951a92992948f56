import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { isNotAmong } from './membership.js';

export const GROUP_COLUMNS = `g.id, g.community_id, g.name, g.self_join, g.position,
  g.archived_at, g.archived_at IS NOT NULL AS archived`;

const REMOVED = `SELECT id FROM memberships WHERE community_id = $1 AND status = 'removed'`;

/** For a query whose `$1` is the community. Leaving out the few who have gone is far quicker than joining the rest. */
export const COUNTED_GROUP_COLUMNS = `${GROUP_COLUMNS},
  (SELECT count(*) FROM membership_groups
   WHERE group_id = g.id AND ${isNotAmong('membership_id', REMOVED)}) AS member_count`;

export const readGroup = (db, communityId, groupId) =>
  db.one(`SELECT ${COUNTED_GROUP_COLUMNS} FROM groups g WHERE g.community_id = $1 AND g.id = $2`, [
    communityId,
    groupId,
  ]);

export const readLiveGroups = (db, communityId) =>
  db.rows(
    `SELECT id, name, name_key, self_join FROM groups
     WHERE community_id = $1 AND archived_at IS NULL ORDER BY position`,
    [communityId],
  );

export async function requireLiveGroups(db, communityId, groupIds) {
  if (groupIds.length === 0) return;
  const live = await db.value(
    'SELECT count(*) FROM groups WHERE community_id = $1 AND id = ANY($2) AND archived_at IS NULL',
    [communityId, groupIds],
  );
  if (live < new Set(groupIds).size) throw new Refusal(400, 'unknown_group');
}

/** Refuses unless groups of these names can stand beside `others`. */
export function requireRoomFor(names, others) {
  if (others.length + names.length > LIMITS.groupsPerCommunity)
    throw new Refusal(409, 'too_many_groups', { max: LIMITS.groupsPerCommunity });
  const taken = new Set(others.map((group) => group.nameKey));
  for (const name of names) {
    if (taken.has(comparisonKey(name))) throw new Refusal(409, 'group_name_taken', { name });
    taken.add(comparisonKey(name));
  }
}

/** Adds groups at the end of the community's order. */
export async function createGroups(tx, communityId, groups) {
  await lockCommunity(tx, communityId);
  const names = groups.map((group) => group.name);
  requireRoomFor(names, await readLiveGroups(tx, communityId));
  return tx.rows(
    `WITH g AS (
       INSERT INTO groups (community_id, name, name_key, self_join, position)
       SELECT $1, name, name_key, self_join,
         place + (SELECT coalesce(max(position), 0) FROM groups WHERE community_id = $1)
       FROM unnest($2::text[], $3::text[], $4::boolean[]) WITH ORDINALITY AS given (name, name_key, self_join, place)
       RETURNING *)
     SELECT ${COUNTED_GROUP_COLUMNS} FROM g ORDER BY g.position`,
    [communityId, names, names.map(comparisonKey), groups.map(({ selfJoin = true }) => selfJoin)],
  );
}

/** Puts these groups first, in this order; the other live groups follow as they were. */
export const orderGroups = (tx, communityId, groupIds) =>
  tx.run(
    `UPDATE groups g SET position = ranked.place
     FROM (SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id), position) AS place
           FROM groups WHERE community_id = $1 AND archived_at IS NULL) ranked
     WHERE g.id = ranked.id`,
    [communityId, groupIds],
  );

/** Archives or restores groups, and gives the ids of their active members. */
export async function setArchived(tx, groupIds, archived) {
  await tx.run('UPDATE groups SET archived_at = CASE WHEN $2 THEN now() END WHERE id = ANY($1)', [
    groupIds,
    archived,
  ]);
  return tx.column(
    `SELECT DISTINCT m.id FROM membership_groups mg JOIN memberships m ON m.id = mg.membership_id
     WHERE mg.group_id = ANY($1) AND m.status = 'active'`,
    [groupIds],
  );
}

/** Has open screens fetch the groups again once the transaction commits. */
export const tellGroupsChanged = ({ realtime }, tx, communityId) =>
  tx.afterCommit(() => realtime.emit([rooms.community(communityId)], 'groups:update', { communityId }));
