import { lockCommunity } from '../../platform/communityLock.js';
import { Refusal } from '../../platform/refusal.js';
import { changeDirectory } from '../members/changes.js';
import { erasePeople } from '../members/erasing.js';

// An account's entries are its memberships, and the listed members who were invited at its addresses and have not
// answered or have declined. Always in this order, so that two people who leave at once cannot each hold a lock that
// the other needs.
const READ_ENTRIES = `
  WITH addresses AS (SELECT unnest(ARRAY[email, phone]) AS address FROM users WHERE id = $1), entries AS (
    SELECT id FROM memberships WHERE user_id = $1
    UNION SELECT membership_id FROM invites WHERE destination IN (TABLE addresses) AND accepted_by IS NULL
    UNION SELECT id FROM memberships, addresses WHERE address IN (listed_email, listed_phone) AND status = 'declined'
  )
  SELECT m.id, m.community_id, c.name FROM entries JOIN memberships m USING (id)
  JOIN communities c ON c.id = m.community_id ORDER BY m.community_id, m.id`;

// Someone else may share the address, so they stay, on paper.
const FORGET_ADDRESSES = `
  UPDATE memberships m SET listed_email = nullif(listed_email, u.email), listed_phone = nullif(listed_phone, u.phone),
    revision = revision + 1
  FROM users u WHERE u.id = $1 AND (m.listed_email = u.email OR m.listed_phone = u.phone)`;

async function erase(services, tx, entry) {
  try {
    await changeDirectory(services, tx, entry, (change) => erasePeople(change, [entry.id]));
  } catch (error) {
    throw error.code === 'last_admin' ? new Refusal(409, 'last_admin_of', { name: entry.name }) : error;
  }
}

/** The memberships stay, without a name, so that past results keep their counts. */
export async function deleteAccount(context) {
  const { db, announce, realtime } = context;
  const { userId } = context.session;
  await db.transaction(async (tx) => {
    for (const { communityId } of await tx.rows(READ_ENTRIES, [userId])) await lockCommunity(tx, communityId);
    // From here on no membership can be added, so the second reading is complete.
    await tx.run('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
    const entries = await tx.rows(READ_ENTRIES, [userId]);
    for (const entry of entries) await erase(context, tx, entry);
    await tx.run(FORGET_ADDRESSES, [userId]);
    await announce(tx, 'accountWillBeDeleted', { userId, membershipIds: entries.map(({ id }) => id) });
    await tx.run('DELETE FROM users WHERE id = $1', [userId]);
    tx.afterCommit(() => realtime.recheck([userId]));
  });
}
