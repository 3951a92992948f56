import { pageQuery } from '../../../domain/fields.js';
import { bulkRegrouping, memberChange, memberFilter, memberSelection } from '../../../domain/members.js';
import { found } from '../../platform/refusal.js';
import { asAdmin } from '../../platform/communityLock.js';
import { changeMemberships } from './changes.js';
import { listMemberIds, listMembers, readMember } from './directory.js';
import { readLiveGroups, requireLiveGroups } from './groups.js';
import { readMembership } from './membership.js';
import { regroup, replaceGroups } from './placements.js';
import { activeAmong, removeMembers, setRole } from './roll.js';

async function editMember(context, tx) {
  const { member, params, body } = context;
  const { communityId } = member;
  const { id } = found(await readMember(tx, communityId, params.membershipId));
  if (body.groupIds) {
    await requireLiveGroups(tx, communityId, body.groupIds);
    const groups = await readLiveGroups(tx, communityId);
    await changeMemberships(context, tx, communityId, () =>
      replaceGroups(tx, member, id, body.groupIds, groups),
    );
  }
  if (body.role) await setRole(context, tx, member, [id], body.role);
  return readMember(tx, communityId, id);
}

async function removeOne(context, tx) {
  const { member, params } = context;
  const { id } = found(await readMember(tx, member.communityId, params.membershipId));
  await removeMembers(context, tx, member, [id]);
  return readMembership(tx, id);
}

async function regroupMany(context, tx) {
  const { member, body } = context;
  const membershipIds = await activeAmong(tx, member.communityId, body.membershipIds);
  await requireLiveGroups(tx, member.communityId, [...body.addGroupIds, ...body.removeGroupIds]);
  const changedIds = await changeMemberships(context, tx, member.communityId, () =>
    regroup(tx, member, { ...body, membershipIds }),
  );
  return { changed: changedIds.length };
}

async function removeMany(context, tx) {
  const { member, body } = context;
  const membershipIds = await activeAmong(tx, member.communityId, body.membershipIds);
  const removedIds = await removeMembers(context, tx, member, membershipIds);
  return { removed: removedIds.length };
}

export const memberRoutes = [
  {
    method: 'get',
    path: '/members',
    summary: 'List members by name, with their addresses and numbers',
    query: pageQuery.extend(memberFilter.shape),
    handle: ({ db, member, query }) => listMembers(db, member.communityId, query),
  },
  {
    method: 'get',
    path: '/members/ids',
    summary: 'Give the id of every member that passes a filter, for a bulk change',
    query: memberFilter,
    handle: async ({ db, member, query }) => ({
      membershipIds: await listMemberIds(db, member.communityId, query),
    }),
  },
  {
    method: 'post',
    path: '/members/regroup',
    summary: 'Add members to groups and take them out of others',
    body: bulkRegrouping,
    handle: asAdmin(regroupMany),
  },
  {
    method: 'post',
    path: '/members/remove',
    summary: 'Remove several members',
    body: memberSelection,
    handle: asAdmin(removeMany),
  },
  {
    method: 'get',
    path: '/members/:membershipId',
    summary: 'Read a member, with their address and number',
    handle: async ({ db, member, params }) =>
      found(await readMember(db, member.communityId, params.membershipId)),
  },
  {
    method: 'patch',
    path: '/members/:membershipId',
    summary: "Change a member's role or groups",
    body: memberChange,
    handle: asAdmin(editMember),
  },
  {
    method: 'delete',
    path: '/members/:membershipId',
    summary: 'Remove a member',
    handle: asAdmin(removeOne),
  },
].map((route) => ({ ...route, access: 'admin' }));
