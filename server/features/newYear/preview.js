import { foreseeNewYear } from '../../../domain/newYear.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { readLiveGroups, requireLiveGroups } from '../members/groups.js';
import { activeAmong } from '../members/membership.js';

/** Joined here, not in SQL: with statistics from before a large import, the planner's join took minutes. */
async function readMembers(tx, communityId, groups) {
  const members = await tx.rows(
    `SELECT id, display_name, role FROM memberships WHERE community_id = $1 AND status = 'active' ORDER BY name_key, id`,
    [communityId],
  );
  const placements = await tx.rows(
    `SELECT membership_id, group_id FROM membership_groups WHERE group_id = ANY($1) ORDER BY array_position($1, group_id)`,
    [groups.map(({ id }) => id)],
  );
  const byId = new Map(members.map((member) => [member.id, { ...member, groupIds: [] }]));
  for (const { membershipId, groupId } of placements) byId.get(membershipId)?.groupIds.push(groupId);
  return [...byId.values()];
}

async function checkPlan(tx, { id, communityId }, plan) {
  if (plan.leaverIds.includes(id)) throw new Refusal(400, 'new_year_removes_self');
  await requireLiveGroups(tx, communityId, [
    ...plan.archiveGroupIds,
    ...plan.leaverGroupIds,
    ...plan.disregardedGroupIds,
  ]);
  const activeIds = new Set(
    await activeAmong(tx, communityId, [
      ...plan.leaverIds,
      ...plan.keptIds,
      ...plan.newAdminIds,
      ...plan.retiringAdminIds,
    ]),
  );
  if (!plan.newAdminIds.every((adminId) => activeIds.has(adminId))) throw new Refusal(400, 'unknown_member');
}

/** What `plan` would do now. It changes nothing. */
export async function previewNewYear(tx, actor, plan) {
  const { communityId } = actor;
  await checkPlan(tx, actor, plan);
  const groups = await readLiveGroups(tx, communityId);
  const members = await readMembers(tx, communityId, groups);
  const { staying, ungrouped, ...people } = foreseeNewYear(plan, members, actor.id);
  if (people.admins.length === 0) throw new Refusal(409, 'last_admin');

  const { yearsBegun, scheduledPosts } = await tx.one(
    `SELECT (SELECT count(*) FROM new_years WHERE community_id = $1) AS years_begun,
       (SELECT count(*) FROM posts WHERE community_id = $1 AND published_at IS NULL AND retracted_at IS NULL
          AND id IN (SELECT post_id FROM post_groups WHERE group_id = ANY($2))) AS scheduled_posts`,
    [communityId, plan.archiveGroupIds],
  );
  const idsOf = (some) => some.map(({ id }) => id).sort();
  return {
    ...people,
    ungrouped: ungrouped.map(({ id, displayName }) => ({ id, displayName })),
    stayingCount: staying.length,
    archivedGroups: groups
      .filter(({ id }) => plan.archiveGroupIds.includes(id))
      .map(({ id, name, selfJoin }) => ({ id, name, selfJoin })),
    scheduledPosts,
    // Differs as soon as other people would leave or be in charge, or another new year has begun.
    previewKey: digest(JSON.stringify([yearsBegun, plan, idsOf(people.leavers), idsOf(people.admins)])),
  };
}
