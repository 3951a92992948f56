import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { isNotAmong } from './membership.js';

export const GROUP_COLUMNS = `g.id, g.community_id, g.name, g.self_join, g.position, g.revision,
  g.archived_at, g.archived_at IS NOT NULL AS archived`;

const uncounted = (table) => `SELECT id FROM ${table} WHERE community_id = $1 AND status <> 'active'`;

/** For a query whose `$1` is the community. Leaving out the few who have gone is far quicker than joining the rest. */
export const COUNTED_GROUP_COLUMNS = `${GROUP_COLUMNS},
  (SELECT count(*) FROM membership_groups
   WHERE group_id = g.id AND ${isNotAmong('membership_id', uncounted('memberships'))}) AS member_count,
  (SELECT count(*) FROM child_groups
   WHERE group_id = g.id AND ${isNotAmong('child_id', uncounted('children'))}) AS child_count,
  ARRAY(SELECT membership_id FROM group_leaders WHERE group_id = g.id ORDER BY 1) AS leader_ids,
  (SELECT coalesce(json_agg(json_build_object('id', m.id, 'displayName', m.display_name) ORDER BY m.sort_key), '[]')
   FROM memberships m WHERE m.id = ANY(ARRAY(SELECT membership_id FROM group_leaders WHERE group_id = g.id))) AS leaders`;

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

/** Checks that these are live groups, and gives them in the community's order, as replies do. */
export async function inGroupOrder(db, communityId, groupIds) {
  await requireLiveGroups(db, communityId, groupIds);
  return (await readLiveGroups(db, communityId)).map(({ id }) => id).filter((id) => groupIds.includes(id));
}

/**
 * The groups held after a member ticks `chosenIds` for themselves or their child, in the community's order.
 * Assigned groups stay whatever is sent, and only an administrator can add one.
 */
export async function chooseGroups(db, { communityId, isAdmin }, heldIds, chosenIds) {
  await requireLiveGroups(db, communityId, chosenIds);
  const groups = (await readLiveGroups(db, communityId)).filter(
    ({ id, selfJoin }) => chosenIds.includes(id) || (!selfJoin && heldIds.includes(id)),
  );
  const barred = groups.find(({ id, selfJoin }) => !selfJoin && !heldIds.includes(id));
  if (barred && !isAdmin) throw new Refusal(403, 'group_is_assigned', { name: barred.name });
  return groups.map(({ id }) => id);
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

/** Adds groups, each `{name, selfJoin?, newId?}`, at the end of the community's order. */
export async function createGroups(tx, communityId, groups) {
  await lockCommunity(tx, communityId);
  const names = groups.map((group) => group.name);
  requireRoomFor(names, await readLiveGroups(tx, communityId));
  return tx.rows(
    `WITH g AS (
       INSERT INTO groups (community_id, id, name, name_key, self_join, position)
       SELECT $1, coalesce(id, gen_random_uuid()), name, name_key, self_join,
         place + (SELECT coalesce(max(position), 0) FROM groups WHERE community_id = $1)
       FROM unnest($2::text[], $3::text[], $4::boolean[], $5::uuid[])
         WITH ORDINALITY AS given (name, name_key, self_join, id, place)
       RETURNING *)
     SELECT ${COUNTED_GROUP_COLUMNS} FROM g ORDER BY g.position`,
    [
      communityId,
      names,
      names.map(comparisonKey),
      groups.map(({ selfJoin = true }) => selfJoin),
      groups.map(({ newId }) => newId),
    ],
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

/** Archives groups, which ends their leading, or restores them. */
export async function setArchived(change, groupIds, archived) {
  const { tx } = change;
  await tx.run(
    'UPDATE groups SET archived_at = CASE WHEN $2 THEN now() END, revision = revision + 1 WHERE id = ANY($1)',
    [groupIds, archived],
  );
  const affected = await tx.column('SELECT membership_id FROM membership_groups WHERE group_id = ANY($1)', [
    groupIds,
  ]);
  change.note({ affected });
  if (archived) {
    await tx.run('DELETE FROM group_leaders WHERE group_id = ANY($1)', [groupIds]);
    await change.announce('groupsArchived', { groupIds });
  } else {
    // An adult may have joined one of these children's households since.
    const households = await tx.column(
      'SELECT household_id FROM children WHERE id = ANY(ARRAY(SELECT child_id FROM child_groups WHERE group_id = ANY($1)))',
      [groupIds],
    );
    change.note({ households });
  }
}

/** Has open screens fetch the groups again once the transaction commits. */
export const tellGroupsChanged = ({ realtime }, tx, communityId) =>
  tx.afterCommit(() => realtime.cue([rooms.community(communityId)], 'groups:update', { communityId }));
