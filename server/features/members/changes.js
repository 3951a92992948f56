import { rooms } from '../../platform/realtime/rooms.js';

/** Holds who is in a community, and in which groups, still until the transaction ends. Take it before row locks. */
export const lockRoll = (tx, communityId) =>
  tx.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [communityId]);

/**
 * Every change to a membership's status, role, name or groups goes through here, so that results,
 * invites and open sockets follow it. `change` does the writes and gives the ids of the memberships touched.
 */
export async function changeMemberships({ announce, realtime }, tx, communityId, change) {
  await lockRoll(tx, communityId);
  await announce(tx, 'membershipsWillChange', { communityId });
  const membershipIds = await change();
  await announce(tx, 'membershipsChanged', { communityId, membershipIds });
  const userIds = await tx.column('SELECT user_id FROM memberships WHERE id = ANY($1)', [membershipIds]);
  tx.afterCommit(async () => {
    await realtime.recheck(userIds);
    realtime.emit(userIds.map(rooms.user), 'membership:update', { communityId });
  });
  return membershipIds;
}
