import { ACTIVE_MEMBERSHIPS } from '../../platform/access.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';

/** SQL for the advisory lock's key, where $1 is the community. */
export const ROLL_LOCK = 'hashtextextended($1::uuid::text, 0)';

/** Holds who is in a community, and in which groups, still until the transaction ends. Take it before row locks. */
export const lockRoll = (tx, communityId) =>
  tx.run(`SELECT pg_advisory_xact_lock(${ROLL_LOCK})`, [communityId]);

/** Locks the roll and gives the caller's role now: they may have been demoted or removed while they waited. */
export async function lockRollAsMember(tx, member) {
  await lockRoll(tx, member.communityId);
  const role = await tx.value(`SELECT m.role FROM ${ACTIVE_MEMBERSHIPS} WHERE m.id = $1`, [member.id]);
  if (!role) throw new Refusal(403, 'not_member');
  return role;
}

/** Makes a route's handler of `work(context, tx)`, run in a transaction in which the caller stays an administrator. */
export const asAdmin = (work) => (context) =>
  context.db.transaction(async (tx) => {
    if ((await lockRollAsMember(tx, context.member)) !== 'admin') throw new Refusal(403, 'admin_only');
    return work(context, tx);
  });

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
    if (userIds.length > 0) realtime.emit([rooms.admins(communityId)], 'members:update', { communityId });
  });
  return membershipIds;
}
