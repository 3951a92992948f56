import { z } from 'zod';
import { idList, requiredText } from './fields.js';
import { LIMITS } from './limits.js';

export const groupName = requiredText(LIMITS.groupName);
export const groupIdList = idList(LIMITS.groupsPerCommunity);

export const groupInput = z.object({ name: groupName, selfJoin: z.boolean().default(true) });

export const groupChange = z
  .object({ name: groupName, selfJoin: z.boolean(), archived: z.boolean() })
  .partial();

export const groupOrder = z.object({ groupIds: groupIdList });
