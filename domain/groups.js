import { z } from 'zod';
import { idList, requiredText } from './fields.js';
import { LIMITS } from './limits.js';

export const groupName = requiredText(LIMITS.groupName);
export const groupIdList = idList(LIMITS.groupsPerCommunity);

/** The app asks which kind a group is; other callers may leave it out. */
export const groupForm = z.object({ name: groupName, selfJoin: z.boolean() });
export const groupInput = groupForm.extend({ selfJoin: z.boolean().default(true) });

export const groupChange = groupForm.extend({ archived: z.boolean() }).partial();

export const groupOrder = z.object({ groupIds: groupIdList });
