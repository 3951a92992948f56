import { z } from 'zod';
import { id, idList, pageQuery, problem, requiredText, text } from './fields.js';
import { groupIdList, groupOrNone } from './groups.js';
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
  clientId: id.optional(),
});

export const inviteListQuery = pageQuery.extend({
  status: z.enum(INVITE_STATUSES).optional(),
  search: searchText,
  groupId: groupOrNone.optional(),
});

export const readdressInput = inviteInput.pick({ destination: true });

/** Without a status: every invite not yet accepted. */
const openStatus = z.enum(OPEN_STATUSES);

export const resendOneInput = z.object({ clientId: id.optional() });

export const resendInput = resendOneInput.extend({ status: openStatus.optional() });
/** `count` is how many the confirmation showed. If there are more by now, none is revoked. */
export const revokeInput = z.object({ status: openStatus, count: z.number().int().min(0).optional() });

export const tokenInput = z.object({ token });

export const acceptInput = z
  .object({ token: token.optional(), inviteId: id.optional() })
  .refine((given) => !given.token !== !given.inviteId, problem('validation.tokenOrInvite'));

/** An expired link is extended, unless `replace` asks for a new one, which leaves its printed sheets dead. */
export const joinLinkInput = z.object({
  groupId: id.nullable().default(null),
  replace: z.boolean().default(false),
});

export const joinRequestInput = z.object({ token, displayName: requiredText(LIMITS.displayName) });

export const decisionInput = z.object({ requestIds: idList(LIMITS.membersPerCommunity).min(1) });

/** `attach` gives, by request id, the listed member whom the applicant is. */
export const approvalInput = decisionInput.extend({ attach: z.record(id, id).default({}) });
