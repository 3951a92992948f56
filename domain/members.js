import { z } from 'zod';
import { id, idList, problem, requiredText, revision, text } from './fields.js';
import { groupIdList, groupOrNone } from './groups.js';
import { LIMITS } from './limits.js';

export const ROLES = ['member', 'admin'];
export const REACHES = ['account', 'invited', 'paper'];

/** People × groups in one bulk change, which keeps the community's lock short. */
const MOST_PLACEMENTS = 50_000;

export const membershipIdList = idList(LIMITS.membersPerCommunity);
export const searchText = text(254).default('');
export const reading = text(LIMITS.reading);

export const profileInput = z.object({
  displayName: requiredText(LIMITS.displayName),
  reading: reading.optional(),
  groupIds: groupIdList.optional(),
  revision,
});

/** A child's or a household's reach is that of its best-reached adult. The group may be an archived one. */
export const directoryFilter = z.object({
  search: searchText,
  groupId: groupOrNone.optional(),
  reach: z.enum(REACHES).optional(),
  status: z.enum(['active', 'declined', 'removed', 'any']).default('active'),
});

export const memberFilter = directoryFilter.extend({ role: z.enum(ROLES).optional() });

/** By column id. An empty value clears it. */
const extraValues = z.record(id, text(LIMITS.extraValue));

/** An empty `destination` is none. */
export const memberForm = z.object({
  displayName: requiredText(LIMITS.displayName),
  reading,
  destination: text(300).nullable(),
  groupIds: groupIdList,
  extraValues,
});

export const memberInput = memberForm.extend({
  reading: reading.default(''),
  destination: memberForm.shape.destination.optional(),
  groupIds: groupIdList.default([]),
  extraValues: extraValues.default({}),
  householdId: id.optional(),
  clientId: id.optional(),
});

/** A `householdId` of null gives the member a household of their own. */
export const memberChange = memberForm
  .extend({ role: z.enum(ROLES), householdId: id.nullable(), leadsGroupIds: groupIdList })
  .partial()
  .extend({ revision });

/** The revision that a confirmation showed. */
export const confirmation = z.object({ revision });

export const mergeInput = confirmation.extend({ fromId: id, fromRevision: revision });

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
