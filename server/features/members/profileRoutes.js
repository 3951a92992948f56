import { profileInput } from '../../../domain/members.js';
import { communityPowers } from '../../../domain/policy.js';
import { comparisonKey } from '../../../domain/text.js';
import { Refusal } from '../../platform/refusal.js';
import { lockAs } from '../../platform/communityLock.js';
import { changeMemberships } from './changes.js';
import { readLiveGroups, requireLiveGroups } from './groups.js';
import { readMembership } from './membership.js';
import { replaceGroups } from './placements.js';
import { removeMembers } from './roll.js';

const readProfile = async (db, member) => ({
  ...(await readMembership(db, member.id)),
  can: communityPowers(member),
});

/** Assigned and archived groups stay whatever is sent. Only an administrator can add an assigned one. */
async function chooseGroups(tx, member, groupIds) {
  await requireLiveGroups(tx, member.communityId, groupIds);
  const groups = await readLiveGroups(tx, member.communityId);
  const { role, groupIds: heldIds } = await readMembership(tx, member.id);
  const barred = groups.find(
    ({ id, selfJoin }) => !selfJoin && groupIds.includes(id) && !heldIds.includes(id),
  );
  if (barred && role !== 'admin') throw new Refusal(403, 'group_is_assigned', { name: barred.name });
  await replaceGroups(
    tx,
    member,
    member.id,
    groupIds,
    groups.filter((group) => group.selfJoin),
  );
}

function saveProfile(context) {
  const { db, member, body } = context;
  return db.transaction(async (tx) => {
    await lockAs(tx, member, 'member');
    await changeMemberships(context, tx, member.communityId, async () => {
      if (body.groupIds) await chooseGroups(tx, member, body.groupIds);
      await tx.run(
        `UPDATE memberships SET display_name = $2, name_key = $3, profile_complete = true, asked_to_regroup = false
         WHERE id = $1`,
        [member.id, body.displayName, comparisonKey(body.displayName)],
      );
      return [member.id];
    });
    return readProfile(tx, member);
  });
}

async function leave(context) {
  const { db, member } = context;
  await db.transaction((tx) => removeMembers(context, tx, member, [member.id]));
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
    summary: "Save the caller's name and chosen groups",
    body: profileInput,
    handle: saveProfile,
  },
  { method: 'delete', path: '/profile', access: 'member', summary: 'Leave the community', handle: leave },
];
