import { Refusal } from '../../platform/refusal.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { removeMembers } from '../members/roll.js';

// Always in this order, so that two people who leave at once cannot each hold a lock that the other needs.
const membershipsOf = (tx, userId) =>
  tx.rows(
    `SELECT m.id, m.community_id, m.status, c.name FROM memberships m JOIN communities c ON c.id = m.community_id
     WHERE m.user_id = $1 ORDER BY m.community_id`,
    [userId],
  );

async function leave(services, tx, membership) {
  try {
    await removeMembers(services, tx, membership, [membership.id]);
  } catch (error) {
    throw error.code === 'last_admin' ? new Refusal(409, 'last_admin_of', { name: membership.name }) : error;
  }
}

/** The memberships stay, without a name, so that past results keep their counts. */
export async function deleteAccount(context) {
  const { db, announce, realtime } = context;
  const { userId } = context.session;
  await db.transaction(async (tx) => {
    for (const { communityId } of await membershipsOf(tx, userId)) await lockCommunity(tx, communityId);
    // From here on no membership can be added, so the second reading is complete.
    await tx.run('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
    const memberships = await membershipsOf(tx, userId);
    for (const membership of memberships) {
      if (membership.status === 'active') await leave(context, tx, membership);
    }
    await announce(tx, 'accountWillBeDeleted', { userId, membershipIds: memberships.map(({ id }) => id) });
    await tx.run(`UPDATE memberships SET display_name = '', name_key = '' WHERE user_id = $1`, [userId]);
    await tx.run('DELETE FROM users WHERE id = $1', [userId]);
    tx.afterCommit(() => realtime.recheck([userId]));
  });
}
