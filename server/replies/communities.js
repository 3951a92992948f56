import { z } from 'zod';
import { COMMUNITY_TYPES } from '../../domain/communities.js';
import { channel, count, each, flag, id, instant, listOf, object, pageOf, role, text } from './parts.js';

const identity = { id, name: text, type: z.enum(COMMUNITY_TYPES) };

const community = object({
  ...identity,
  timeZone: text,
  ...each(count, 'fiscalStartMonth', 'storageUsedBytes', 'storageLimitBytes', 'revision'),
  leadersSeeContacts: flag,
  createdAt: instant,
  role,
}).meta({ id: 'Community' });

const notificationSettings = object(each(flag, 'push', 'messages'));

export default {
  'GET /registration': object({ allowed: flag }),
  'GET /communities': pageOf(community.extend({ joinedAt: instant, unreadCount: count })),
  'POST /communities': community,
  'GET C': community,
  'PATCH C': community,
  'GET C/setup': object(each(flag, 'hasGroups', 'hasInvited')),
  'GET /deleted-communities': pageOf(
    object({ ...identity, ...each(instant, 'deletedAt', 'purgeAt'), isOnlyAdmin: flag }),
  ),
  'POST /deleted-communities/:communityId/restore': community,
  'GET C/notification-settings': notificationSettings,
  'PATCH C/notification-settings': notificationSettings,
  'GET C/sending': object({
    faults: listOf({ channel, reason: text, since: instant }),
    allowance: object({
      ...each(count, 'mailsADay', 'mailsLeft'),
      held: object(each(count, 'email', 'sms')),
    }).nullable(),
  }),
};
