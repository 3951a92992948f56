import { z } from 'zod';
import { INVITE_STATUSES } from '../../domain/invites.js';
import { membership } from './directory.js';
import {
  channel,
  count,
  each,
  flag,
  id,
  ids,
  instant,
  listOf,
  object,
  pageOf,
  role,
  text,
  texts,
} from './parts.js';

const inGroups = { groupIds: ids, groupNames: texts };
const counted = object({ count });

const anyInvite = object({
  ...each(id, 'id', 'communityId'),
  membershipId: id.nullable(),
  ...each(text, 'destination', 'displayName'),
  role,
  channel,
  ...inGroups,
  status: z.enum(INVITE_STATUSES),
  ...each(instant, 'createdAt', 'expiresAt'),
  alreadyMember: flag.optional(),
});
const sentInvite = anyInvite
  .extend({ sending: flag, undeliverableReason: text.nullable() })
  .meta({ id: 'Invite' });
const receivedInvite = anyInvite.extend(each(text, 'communityName', 'inviterName'));

const joinLink = object({
  ...each(id, 'id', 'communityId'),
  groupId: id.nullable(),
  groupName: text.nullable(),
  ...each(instant, 'createdAt', 'expiresAt'),
  expired: flag,
  url: z.url(),
}).meta({ id: 'JoinLink' });

const anyRequest = object({
  id,
  communityId: id,
  displayName: text,
  status: text,
  createdAt: instant,
  ...inGroups,
});
const ownRequest = anyRequest.extend({ communityName: text });

export default {
  'GET C/invites': pageOf(sentInvite),
  'GET C/invites/summary': object({
    counts: object(each(count, ...INVITE_STATUSES)),
    resendable: object(each(count, 'pending', 'expired', 'undeliverable')),
    ...each(count, 'sending', 'batchSize'),
  }),
  'POST C/invites': sentInvite,
  'POST C/invites/resend': counted,
  'POST C/invites/revoke': counted,
  'POST C/invites/:inviteId/resend': sentInvite,
  'POST C/invites/:inviteId/readdress': sentInvite,
  'GET /invites': pageOf(receivedInvite),
  'POST /invites/look-up': receivedInvite,
  'POST /invites/accept': membership,
  'POST /invites/peek': object({
    communityId: id,
    ...each(text, 'communityName', 'hint', 'language', 'status', 'timeZone'),
    channel,
    role,
    expiresAt: instant,
    ...each(flag, 'needsSignIn', 'needsName'),
  }),
  'GET C/join-links': pageOf(joinLink),
  'POST C/join-links': joinLink,
  'GET C/join-links/:joinLinkId': joinLink,
  'POST C/join-links/:joinLinkId/extend': joinLink,
  'GET C/join-requests': pageOf(
    anyRequest.extend({
      destination: text,
      ...each(text.nullable(), 'membershipStatus', 'invitedName'),
      declinedAt: instant.nullable(),
      listedMatches: listOf({ id, displayName: text, groupNames: texts, by: z.enum(['contact', 'name']) }),
    }),
  ),
  'GET C/join-requests/summary': object({ waiting: count }),
  'POST C/join-requests/approve': counted,
  'POST C/join-requests/decline': counted,
  'POST /join-links/look-up': object({
    communityId: id,
    communityName: text,
    groupId: id.nullable(),
    ...each(text.nullable(), 'groupName', 'displayName'),
    ...each(flag, 'expired', 'joined'),
    request: ownRequest.nullable(),
  }),
  'GET /join-requests': pageOf(ownRequest),
  'POST /join-requests': ownRequest,
};
