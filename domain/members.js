import { z } from 'zod';
import { idList, problem, requiredText, revision, text } from './fields.js';
import { groupIdList, groupOrNone } from './groups.js';
import { LIMITS } from './limits.js';

export const ROLES = ['member', 'admin'];

/** People × groups in one bulk change, which keeps the roll's lock short. */
const MOST_PLACEMENTS = 50_000;

export const membershipIdList = idList(LIMITS.membersPerCommunity);
export const searchText = text(254).default('');

export const profileInput = z.object({
  displayName: requiredText(LIMITS.displayName),
  reading: text(LIMITS.reading).optional(),
  groupIds: groupIdList.optional(),
  revision,
});

export const memberFilter = z.object({
  search: searchText,
  role: z.enum(ROLES).optional(),
  groupId: groupOrNone.optional(),
});

export const memberChange = z.object({ role: z.enum(ROLES), groupIds: groupIdList }).partial();

export const memberSelection = z.object({ membershipIds: membershipIdList.min(1) });

export const bulkRegrouping = memberSelection
  .extend({ addGroupIds: groupIdList.default([]), removeGroupIds: groupIdList.default([]) })
  .refine(
    ({ addGroupIds, removeGroupIds }) => !addGroupIds.some((groupId) => removeGroupIds.includes(groupId)),
    problem('validation.addedAndRemoved', {}, ['removeGroupIds']),
  )
  .refine(
    ({ membershipIds, addGroupIds }) => membershipIds.length * addGroupIds.length <= MOST_PLACEMENTS,
    problem('validation.tooManyPlacements', { max: MOST_PLACEMENTS }, ['addGroupIds']),
  );
