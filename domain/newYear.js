import { z } from 'zod';
import { id, problem, requiredText, text } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { membershipIdList } from './members.js';
import { comparisonKey } from './text.js';

const groupIds = groupIdList.default([]);
const membershipIds = membershipIdList.default([]);
const perGroup = (fields) =>
  z
    .array(z.object({ groupId: id, ...fields }))
    .max(LIMITS.groupsPerCommunity)
    .default([]);

export const chosenLeaderIds = (plan) => [...new Set(plan.leaders.flatMap(({ leaderIds }) => leaderIds))];

const areApart = (some, others) => new Set([...some, ...others]).size === some.length + others.length;

export const newYearPlan = z
  .object({
    archiveGroupIds: groupIds,
    renewGroups: z.boolean().default(true),
    leaverGroupIds: groupIds,
    // Being in any other group keeps a member of a leaving group; being in one of these does not.
    disregardedGroupIds: groupIds,
    leaverIds: membershipIds,
    keptIds: membershipIds,
    askToRegroup: z.boolean().default(false),
    announcement: z.object({ title: requiredText(LIMITS.title), body: text(LIMITS.body) }).optional(),
    newAdminIds: membershipIds,
    retiringAdminIds: membershipIds,
    // Overrules where an archived group's people go. Here and below, an archived group stands for its successor.
    moves: perGroup({ toGroupId: id.nullable() }),
    // The year's roster is to be imported next, and will give the classes.
    awaitsRoster: z.boolean().default(false),
    leaders: perGroup({ leaderIds: membershipIds }),
    // How many had begun when these choices were made.
    yearsBegun: z.number().int().min(0).optional(),
  })
  .refine(
    (plan) => areApart(plan.newAdminIds, plan.leaverIds) && areApart(plan.newAdminIds, plan.retiringAdminIds),
    problem('validation.newAdminLeaves', {}, ['newAdminIds']),
  )
  .refine(
    (plan) => areApart(chosenLeaderIds(plan), plan.leaverIds),
    problem('validation.newLeaderLeaves', {}, ['leaders']),
  );

export const confirmedNewYear = newYearPlan.safeExtend({ previewKey: requiredText(100) });

/** An officers' or committee's group says nothing of a younger child, so at first it keeps nobody. */
export const looksLikeCommittee = (group) =>
  /役員|委員|係|本部|会計|officer|committee|board/.test(comparisonKey(group.name));

/** Whether there will be a group of this one's name in the new year. */
export const existsNextYear = (plan, groupId) => plan.renewGroups || !plan.archiveGroupIds.includes(groupId);

/** Where the people of `group` (`{id, suggestedId}`) belong in the new year, or null for nowhere. */
export function destinationOf(plan, { id: groupId, suggestedId }) {
  if (!plan.archiveGroupIds.includes(groupId)) return groupId;
  if (plan.leaverGroupIds.includes(groupId)) return null;
  const { toGroupId = suggestedId } = plan.moves.find((move) => move.groupId === groupId) ?? {};
  return toGroupId && existsNextYear(plan, toGroupId) ? toGroupId : null;
}
