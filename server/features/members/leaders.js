import { columnsOf } from './changes.js';
import { requireAccounts } from './people.js';
import { placeAdults } from './placements.js';

const SET_LEADERS = `
  WITH ended AS (
    DELETE FROM group_leaders WHERE (membership_id, group_id) IN (SELECT * FROM unnest($5::uuid[], $6::uuid[]))
    RETURNING membership_id, group_id, 'leader_removed' AS action
  ), begun AS (
    INSERT INTO group_leaders (community_id, membership_id, group_id) SELECT $1, * FROM unnest($3::uuid[], $4::uuid[])
    ON CONFLICT DO NOTHING RETURNING membership_id, group_id, 'leader_added' AS action
  )
  INSERT INTO action_log (community_id, actor_id, subject_id, action, details)
  SELECT $1, $2, membership_id, action, jsonb_build_object('name', g.name)
  FROM (TABLE ended UNION ALL TABLE begun) changed JOIN groups g ON g.id = group_id
  RETURNING subject_id`;

/**
 * `add` and `remove` hold `[membershipId, groupId]` pairs, of active members and live groups.
 * Someone outside the group is put in it; someone who stops leading stays in it.
 */
export async function setLeaders(change, { add = [], remove = [] }) {
  if (add.length + remove.length === 0) return;
  const { tx, communityId, actor } = change;
  const [leaderIds, groupIds] = columnsOf(add, 0, 1);
  await requireAccounts(tx, leaderIds);
  const outsiders = await tx.rows(
    `SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS given (membership_id, group_id)
     EXCEPT SELECT membership_id, group_id FROM membership_groups WHERE membership_id = ANY($1)`,
    [leaderIds, groupIds],
  );
  await placeAdults(change, { add: outsiders.map(({ membershipId, groupId }) => [membershipId, groupId]) });
  const values = [communityId, actor.id, leaderIds, groupIds, ...columnsOf(remove, 0, 1)];
  change.note({ adults: await tx.column(SET_LEADERS, values) });
}
