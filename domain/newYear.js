import { z } from 'zod';
import { problem, requiredText, text } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { membershipIdList } from './members.js';
import { comparisonKey } from './text.js';

const groupIds = groupIdList.default([]);
const membershipIds = membershipIdList.default([]);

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
  })
  .refine(
    (plan) => areApart(plan.newAdminIds, plan.leaverIds) && areApart(plan.newAdminIds, plan.retiringAdminIds),
    problem('validation.newAdminLeaves', {}, ['newAdminIds']),
  );

export const confirmedNewYear = newYearPlan.safeExtend({ previewKey: requiredText(100) });

/** An officers' or committee's group says nothing of a younger child, so at first it keeps nobody. */
export const looksLikeCommittee = (group) =>
  /役員|委員|係|本部|会計|officer|committee|board/.test(comparisonKey(group.name));

/**
 * Works out what `plan` does to `members` (`{id, role, groupIds}`): who leaves, who is in a leaving group but
 * is spared and why, who stays, and which of those are administrators or in no group afterwards.
 */
export function foreseeNewYear(plan, members, actorId) {
  const [archived, leaving, disregarded, named, kept, promoted, retiring] = [
    plan.archiveGroupIds,
    plan.leaverGroupIds,
    plan.disregardedGroupIds,
    plan.leaverIds,
    plan.keptIds,
    plan.newAdminIds,
    plan.retiringAdminIds,
  ].map((ids) => new Set(ids));
  const willBeAdmin = ({ id, role }) => promoted.has(id) || (role === 'admin' && !retiring.has(id));

  function reasonToSpare(member) {
    if (member.id === actorId) return 'self';
    if (willBeAdmin(member)) return 'admin';
    if (member.groupIds.some((id) => !leaving.has(id) && !disregarded.has(id))) return 'otherGroup';
    return kept.has(member.id) ? 'kept' : null;
  }

  const outcome = { leavers: [], spared: [], staying: [] };
  for (const member of members) {
    const isInLeavingGroup = member.groupIds.some((id) => leaving.has(id));
    const reason = isInLeavingGroup && reasonToSpare(member);
    if (named.has(member.id) || (isInLeavingGroup && !reason)) {
      outcome.leavers.push(member);
    } else {
      outcome.staying.push(member);
      if (reason) outcome.spared.push({ ...member, reason });
    }
  }
  return {
    ...outcome,
    admins: outcome.staying.filter(willBeAdmin),
    ungrouped: outcome.staying.filter((member) => member.groupIds.every((id) => archived.has(id))),
  };
}
