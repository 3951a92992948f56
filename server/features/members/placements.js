const PLACE = `
  WITH dropped AS (
    DELETE FROM membership_groups
    WHERE membership_id IN (SELECT unnest($5::uuid[])) AND group_id IN (SELECT unnest($6::uuid[]))
    RETURNING membership_id, group_id, false AS is_added
  ), added AS (
    INSERT INTO membership_groups (community_id, membership_id, group_id)
    SELECT $1, membership_id, group_id FROM unnest($3::uuid[], $4::uuid[]) AS given (membership_id, group_id)
    JOIN groups g ON g.id = group_id AND g.community_id = $1 AND g.archived_at IS NULL
    ON CONFLICT DO NOTHING
    RETURNING membership_id, group_id, true AS is_added
  )
  INSERT INTO action_log (community_id, actor_id, subject_id, action, details)
  SELECT $1, coalesce($2::uuid, membership_id), membership_id,
    CASE WHEN $2 IS NULL THEN 'groups_given' WHEN $2 = membership_id THEN 'groups_chosen' ELSE 'groups_changed' END,
    jsonb_strip_nulls(jsonb_build_object(
      'joinedGroups', jsonb_agg(g.name ORDER BY g.position) FILTER (WHERE is_added),
      'leftGroups', jsonb_agg(g.name ORDER BY g.position) FILTER (WHERE NOT is_added)))
  FROM (TABLE added UNION ALL TABLE dropped) moved JOIN groups g ON g.id = group_id
  GROUP BY membership_id
  RETURNING subject_id`;

/**
 * The one write to who is in which group; call it inside `changeMemberships`. `add` holds
 * `[membershipId, groupId]` pairs. An `actor` without an id stands for each person's own invite.
 * Logs what really changed, and gives the ids of those it changed for.
 */
export const placeInGroups = (tx, actor, { add, membershipIds = [], removeGroupIds = [] }) =>
  tx.column(PLACE, [
    actor.communityId,
    actor.id,
    add.map(([membershipId]) => membershipId),
    add.map(([, groupId]) => groupId),
    membershipIds,
    removeGroupIds,
  ]);

/** Makes the same change for each of the members. */
export const regroup = (tx, actor, { membershipIds, addGroupIds, removeGroupIds }) =>
  placeInGroups(tx, actor, {
    add: membershipIds.flatMap((membershipId) => addGroupIds.map((groupId) => [membershipId, groupId])),
    membershipIds,
    removeGroupIds,
  });

/** Puts a member in `groupIds` and takes them out of the rest of `replaceable`. Their other groups stay. */
export const replaceGroups = (tx, actor, membershipId, groupIds, replaceable) =>
  regroup(tx, actor, {
    membershipIds: [membershipId],
    addGroupIds: groupIds,
    removeGroupIds: replaceable.map((group) => group.id).filter((id) => !groupIds.includes(id)),
  });
