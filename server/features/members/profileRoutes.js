import { profileInput } from '../../../domain/members.js';
import { communityPowers } from '../../../domain/policy.js';
import { asMember } from '../../platform/communityLock.js';
import { changesTo } from '../../platform/revision.js';
import { changeDirectory } from './changes.js';
import { chooseGroups } from './groups.js';
import { readMembership } from './membership.js';
import { removeMembers, updatePeople } from './people.js';
import { movesBetween, ownAmong, placeAdults } from './placements.js';

async function readProfile(db, member) {
  const membership = await readMembership(db, member.id);
  return { ...membership, can: communityPowers({ ...member, leadsGroupIds: membership.leadsGroupIds }) };
}

async function saveProfile(context, tx) {
  const { member, body } = context;
  const profile = await readMembership(tx, member.id);
  const ownGroupIds =
    body.groupIds && (await chooseGroups(tx, member, profile.ownGroupIds, ownAmong(profile, body.groupIds)));
  const { displayName, reading } = changesTo(profile, { ...body, groupIds: undefined, ownGroupIds });
  await changeDirectory(context, tx, member, async (change) => {
    if (ownGroupIds) await placeAdults(change, movesBetween(member.id, profile.ownGroupIds, ownGroupIds));
    await updatePeople(change, [{ id: member.id, displayName, reading }]);
    await tx.run('UPDATE memberships SET profile_complete = true, asked_to_regroup = false WHERE id = $1', [
      member.id,
    ]);
  });
  return readProfile(tx, member);
}

async function leave(context, tx) {
  const { member } = context;
  await changeDirectory(context, tx, member, (change) => removeMembers(change, [member.id]));
}

export const profileRoutes = [
  {
    method: 'get',
    path: '/profile',
    access: 'member',
    summary: "Read the caller's membership",
    handle: ({ db, member }) => readProfile(db, member),
  },
  {
    method: 'put',
    path: '/profile',
    access: 'member',
    summary: "Save the caller's name, reading and chosen groups",
    body: profileInput,
    handle: asMember(saveProfile),
  },
  {
    method: 'delete',
    path: '/profile',
    access: 'member',
    summary: 'Leave the community',
    handle: asMember(leave),
  },
];
