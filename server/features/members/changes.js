import { lockCommunity } from '../../platform/communityLock.js';
import { rooms } from '../../platform/realtime/rooms.js';

/**
 * Every change to a membership's status, role, name or groups goes through here, so that results,
 * invites and open sockets follow it. `change` does the writes and gives the ids of the memberships touched.
 */
export async function changeMemberships({ announce, realtime }, tx, communityId, change) {
  await lockCommunity(tx, communityId);
  await announce(tx, 'membershipsWillChange', { communityId });
  const membershipIds = await change();
  await announce(tx, 'membershipsChanged', { communityId, membershipIds });
  const userIds = await tx.column('SELECT user_id FROM memberships WHERE id = ANY($1)', [membershipIds]);
  tx.afterCommit(async () => {
    await realtime.recheck(userIds);
    realtime.emit(userIds.map(rooms.user), 'membership:update', { communityId });
    if (userIds.length > 0) realtime.emit([rooms.admins(communityId)], 'members:update', { communityId });
  });
  return membershipIds;
}
