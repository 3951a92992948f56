import { z } from 'zod';
import { id, idList, pageQuery, problem, requiredText, text } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { ROLES, searchText } from './members.js';

export const INVITE_STATUSES = ['pending', 'accepted', 'expired', 'undeliverable'];
export const OPEN_STATUSES = INVITE_STATUSES.filter((status) => status !== 'accepted');

const token = requiredText(200);

export const inviteInput = z.object({
  destination: requiredText(300),
  role: z.enum(ROLES).default('member'),
  displayName: text(LIMITS.displayName).default(''),
  groupIds: groupIdList.default([]),
});

export const inviteListQuery = pageQuery.extend({
  status: z.enum(INVITE_STATUSES).optional(),
  search: searchText,
});

/** Without a status: every invite not yet accepted. */
export const resendInput = z.object({ status: z.enum(OPEN_STATUSES).optional() });
export const revokeInput = resendInput.required();

export const tokenInput = z.object({ token });

export const acceptInput = z
  .object({ token: token.optional(), inviteId: id.optional() })
  .refine((given) => !given.token !== !given.inviteId, problem('validation.tokenOrInvite'));

export const joinLinkInput = z.object({ groupId: id.nullable().default(null) });

export const joinRequestInput = z.object({ token, displayName: requiredText(LIMITS.displayName) });

export const decisionInput = z.object({ requestIds: idList(LIMITS.membersPerCommunity).min(1) });
