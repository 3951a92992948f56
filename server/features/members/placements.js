import { columnsOf } from './changes.js';

// Leaving a group only clears `own`. The row goes when the change settles, unless a child holds the adult there.
const PLACE_ADULTS = `
  WITH dropped AS (
    UPDATE membership_groups SET own = false, imported = false
    WHERE own AND (membership_id, group_id) IN (SELECT * FROM unnest($4::uuid[], $5::uuid[]))
    RETURNING membership_id, group_id, false AS is_added
  ), added AS (
    INSERT INTO membership_groups AS held (community_id, membership_id, group_id, imported)
    SELECT DISTINCT $1::uuid, membership_id, group_id, $6::boolean
    FROM unnest($2::uuid[], $3::uuid[]) AS given (membership_id, group_id)
    WHERE group_id = ANY(ARRAY(SELECT id FROM groups WHERE community_id = $1 AND archived_at IS NULL))
    ON CONFLICT (membership_id, group_id) DO UPDATE SET own = true, imported = $6 WHERE NOT held.own
    RETURNING membership_id, group_id, true AS is_added
  ), moved AS (
    TABLE added UNION ALL TABLE dropped
  ), logged AS (
    INSERT INTO action_log (community_id, actor_id, subject_id, action, details)
    SELECT $1, coalesce($7::uuid, membership_id), membership_id,
      CASE WHEN $7 IS NULL THEN 'groups_given' WHEN $7 = membership_id THEN 'groups_chosen' ELSE 'groups_changed' END,
      jsonb_strip_nulls(jsonb_build_object(
        'joinedGroups', jsonb_agg(g.name ORDER BY g.position) FILTER (WHERE is_added),
        'leftGroups', jsonb_agg(g.name ORDER BY g.position) FILTER (WHERE NOT is_added)))
    FROM moved JOIN groups g ON g.id = group_id
    WHERE NOT $6 OR (SELECT user_id FROM memberships WHERE id = membership_id) IS NOT NULL
    GROUP BY membership_id
  )
  SELECT DISTINCT membership_id FROM moved`;

/**
 * The one write to adults' own groups. `add` and `remove` hold `[membershipId, groupId]` pairs; a group archived since
 * is not added. Gives the ids of those it changed for, and logs each, except an import's people without an account.
 */
export async function placeAdults(change, { add = [], remove = [], imported = false }) {
  if (add.length + remove.length === 0) return [];
  const adults = await change.tx.column(PLACE_ADULTS, [
    change.communityId,
    ...columnsOf(add, 0, 1),
    ...columnsOf(remove, 0, 1),
    imported,
    change.actor.id,
  ]);
  change.note({ adults });
  return adults;
}

/** Every `[id, groupId]` pair. */
export const pairsOf = (ids, groupIds) => ids.flatMap((id) => groupIds.map((groupId) => [id, groupId]));

/** The pairs that take someone from the groups `heldIds` to `wantedIds`. */
export const movesBetween = (id, heldIds, wantedIds) => ({
  add: pairsOf(
    [id],
    wantedIds.filter((groupId) => !heldIds.includes(groupId)),
  ),
  remove: pairsOf(
    [id],
    heldIds.filter((groupId) => !wantedIds.includes(groupId)),
  ),
});

/** The adult's own groups after a save of `groupIds`. One that they hold through a child does not become their own. */
export const ownAmong = (membership, groupIds) =>
  groupIds.filter((id) => membership.ownGroupIds.includes(id) || !membership.groupIds.includes(id));
