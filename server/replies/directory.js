import { z } from 'zod';
import { REACHES } from '../../domain/members.js';
import { communityPowers } from '../../domain/policy.js';
import {
  contacts,
  count,
  each,
  flag,
  id,
  ids,
  instant,
  listOf,
  named,
  object,
  pageOf,
  reach,
  role,
  text,
  texts,
} from './parts.js';

export const membership = object({
  ...each(id, 'id', 'communityId', 'householdId'),
  userId: id.nullable(),
  role,
  status: z.enum(['active', 'removed', 'declined']),
  ...each(text, 'displayName', 'reading'),
  ...each(flag, 'profileComplete', 'askedToRegroup'),
  joinedAt: instant,
  revision: count,
  reach,
  ...each(ids, 'groupIds', 'ownGroupIds', 'leadsGroupIds'),
}).meta({ id: 'Membership' });

const profile = membership.extend({
  can: object(each(flag, ...Object.keys(communityPowers({ isAdmin: true })))),
});

const member = membership
  .extend({
    ...contacts,
    ...each(text.nullable(), 'removalReason', 'destination'),
    inviteId: id.nullable(),
    extraValues: z.record(text, text),
  })
  .meta({ id: 'Member' });

const group = object({
  id,
  communityId: id,
  name: text,
  ...each(flag, 'selfJoin', 'archived'),
  ...each(count, 'position', 'revision'),
  archivedAt: instant.nullable(),
  ...each(count.optional(), 'memberCount', 'childCount'),
  leaderIds: ids.optional(),
  leaders: listOf({ id, displayName: text }).optional(),
}).meta({ id: 'Group' });

const childAtHome = object({
  id,
  name: text,
  reading: text,
  number: count.nullable(),
  revision: count,
  groupIds: ids,
});

const child = childAtHome
  .extend({
    communityId: id,
    householdId: id,
    status: text,
    reach: reach.nullable(),
    householdName: text.nullable(),
  })
  .meta({ id: 'Child' });

const ownHousehold = object({
  id,
  name: text.nullable(),
  members: listOf({ id, displayName: text, reading: text, reach }),
  children: z.array(childAtHome),
});

const household = ownHousehold
  .extend({ communityId: id, ownName: text, number: text, revision: count, reach: reach.nullable() })
  .meta({ id: 'Household' });

const extraColumn = named.extend({ revision: count });
const total = { total: count.optional() };

export default {
  'GET C/profile': profile,
  'PUT C/profile': profile,
  'GET C/groups': pageOf(group),
  'POST C/groups': group,
  'PATCH C/groups/:groupId': group,
  'GET C/log': pageOf(
    object({
      id: text,
      action: text,
      details: z.record(text, z.unknown()),
      createdAt: instant,
      ...each(id.nullable(), 'actorId', 'subjectId'),
      ...each(text.nullable(), 'actorName', 'subjectName'),
    }),
  ),
  'GET C/directory': object({
    uses: object(each(flag, 'listed', 'households', 'children', 'readings', 'leaders', 'extraColumns')),
    counts: object({
      ...each(count, 'people', 'households', 'children', 'declined', 'removed'),
      byReach: object(each(count, ...REACHES)),
    }).optional(),
  }),
  'GET C/members': pageOf(member, total),
  'POST C/members': member,
  'GET C/members/ids': object({ membershipIds: ids, names: texts }),
  'POST C/members/regroup': object({ changed: count }),
  'POST C/members/remove': object({ removed: count }),
  'GET C/members/:membershipId': member,
  'PATCH C/members/:membershipId': member,
  'DELETE C/members/:membershipId': member,
  'POST C/members/:membershipId/invite': member,
  'POST C/members/:membershipId/relist': member,
  'POST C/members/:membershipId/merge': member,
  'GET C/household': ownHousehold,
  'GET C/households': pageOf(household, total),
  'POST C/households': household,
  'GET C/households/:householdId': household,
  'PATCH C/households/:householdId': household,
  'POST C/households/:householdId/merge': household,
  'GET C/children': pageOf(child, total),
  'POST C/children': child,
  'GET C/children/:childId': child,
  'PATCH C/children/:childId': child,
  'POST C/children/:childId/merge': child,
  'GET C/extra-columns': pageOf(extraColumn.extend({ valueCount: count })),
  'POST C/extra-columns': extraColumn,
  'PATCH C/extra-columns/:extraColumnId': extraColumn,
};
