import { readLiveGroups } from '../members/groups.js';
import { withSuggestions } from './outlook.js';

const READ_MEMBERS = `
  SELECT id, display_name, role, household_id, user_id IS NOT NULL AS has_account FROM memberships
  WHERE community_id = $1 AND status = 'active' ORDER BY sort_key, id`;

// A declined household's children grow up too, in case it is listed again.
const READ_CHILDREN = `
  SELECT id, name AS display_name, household_id, number, status = 'active' AS is_counted FROM children
  WHERE community_id = $1 AND status <> 'removed' ORDER BY sort_key, id`;

// `membership_id` is whoever it is for: the listed member, or else the member whose address it went to.
const READ_INVITATIONS = `
  SELECT id, destination, display_name, role, inviter_id, coalesce(membership_id, (
    SELECT (SELECT id FROM memberships WHERE user_id = u.id AND community_id = $1 AND status || '' = 'active')
    FROM users u WHERE u.email = destination OR u.phone = destination)) AS membership_id
  FROM invites WHERE community_id = $1 AND accepted_by IS NULL ORDER BY created_at, id`;

const READ_HOLDERS = `
  SELECT id,
    to_json(ARRAY(SELECT membership_id FROM membership_groups WHERE group_id = given.id AND own)) AS own_ids,
    to_json(ARRAY(
      SELECT membership_id FROM membership_groups WHERE group_id = given.id
      UNION ALL SELECT child_id FROM child_groups WHERE group_id = given.id
      UNION ALL SELECT invite_id FROM invite_groups WHERE group_id = given.id)) AS holder_ids,
    ARRAY(SELECT membership_id FROM group_leaders WHERE group_id = given.id ORDER BY 1) AS leader_ids
  FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, place) ORDER BY place`;

/**
 * The live `groups`, and the `members`, `children` and unused `invitations`, each with its `groupIds`.
 * Joined here, not in SQL: with statistics from before a large import, the planner's join took minutes.
 */
export async function readDirectory(tx, communityId) {
  const groups = withSuggestions(await readLiveGroups(tx, communityId));
  const members = await tx.rows(READ_MEMBERS, [communityId]);
  const children = await tx.rows(READ_CHILDREN, [communityId]);
  const invitations = await tx.rows(READ_INVITATIONS, [communityId]);
  const held = await tx.rows(READ_HOLDERS, [groups.map(({ id }) => id)]);

  const byId = new Map();
  for (const holder of [...members, ...children, ...invitations])
    byId.set(holder.id, Object.assign(holder, { groupIds: [], ownGroupIds: [] }));
  for (const { id, ownIds, holderIds } of held) {
    for (const holderId of holderIds) byId.get(holderId)?.groupIds.push(id);
    for (const holderId of ownIds) byId.get(holderId)?.ownGroupIds.push(id);
  }
  return {
    groups: groups.map((group, place) => ({ ...group, leaderIds: held[place].leaderIds })),
    members,
    children,
    invitations,
  };
}
