import { z } from 'zod';
import { id, idList, requiredText, revision } from './fields.js';
import { LIMITS } from './limits.js';

export const groupName = requiredText(LIMITS.groupName);
export const groupIdList = idList(LIMITS.groupsPerCommunity);

/** Stands for the people in no group, wherever a list is narrowed to a group. */
export const NO_GROUP = 'none';
export const groupOrNone = z.union([id, z.literal(NO_GROUP)]);

/** The app asks which kind a group is; other callers may leave it out. */
export const groupForm = z.object({ name: groupName, selfJoin: z.boolean() });
export const groupInput = groupForm.extend({ selfJoin: z.boolean().default(true), clientId: id.optional() });

export const groupChange = groupForm
  .extend({ archived: z.boolean(), leaderIds: idList(LIMITS.membersPerCommunity) })
  .partial()
  .extend({ revision });

/** `shownIds` is the saved order that the new one was made from. */
export const groupOrder = z.object({ groupIds: groupIdList, shownIds: groupIdList.optional() });
