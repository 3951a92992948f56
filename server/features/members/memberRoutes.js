import { pageQuery } from '../../../domain/fields.js';
import { bulkRegrouping, memberChange, memberFilter, memberSelection } from '../../../domain/members.js';
import { found } from '../../platform/refusal.js';
import { asAdmin } from '../../platform/communityLock.js';
import { changeDirectory } from './changes.js';
import { listMemberIds, listMembers, readMember } from './directory.js';
import { requireLiveGroups } from './groups.js';
import { activeAmong, readMembership } from './membership.js';
import { removeMembers, setRole } from './people.js';
import { movesBetween, ownAmong, pairsOf, placeAdults } from './placements.js';

async function editMember(context, tx) {
  const { member, params, body } = context;
  const { communityId } = member;
  const person = found(await readMember(tx, communityId, params.membershipId));
  await changeDirectory(context, tx, member, async (change) => {
    if (body.groupIds) {
      await requireLiveGroups(tx, communityId, body.groupIds);
      await placeAdults(change, movesBetween(person.id, person.ownGroupIds, ownAmong(person, body.groupIds)));
    }
    if (body.role) await setRole(change, [person.id], body.role);
  });
  return readMember(tx, communityId, person.id);
}

async function removeOne(context, tx) {
  const { member, params } = context;
  const { id } = found(await readMember(tx, member.communityId, params.membershipId));
  await changeDirectory(context, tx, member, (change) => removeMembers(change, [id]));
  return readMembership(tx, id);
}

async function regroupMany(context, tx) {
  const { member, body } = context;
  const ids = await activeAmong(tx, member.communityId, body.membershipIds);
  await requireLiveGroups(tx, member.communityId, [...body.addGroupIds, ...body.removeGroupIds]);
  const changedIds = await changeDirectory(context, tx, member, (change) =>
    placeAdults(change, { add: pairsOf(ids, body.addGroupIds), remove: pairsOf(ids, body.removeGroupIds) }),
  );
  return { changed: changedIds.length };
}

async function removeMany(context, tx) {
  const { member, body } = context;
  const ids = await activeAmong(tx, member.communityId, body.membershipIds);
  const removedIds = await changeDirectory(context, tx, member, (change) => removeMembers(change, ids));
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
