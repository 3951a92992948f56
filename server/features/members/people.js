import { Refusal } from '../../platform/refusal.js';
import { logForEach } from './actionLog.js';
import { columnsOf, tellPlannerOf } from './changes.js';
import { ensureHouseholds } from './households.js';
import { nameColumns } from './membership.js';

/**
 * Lists adults who have no account, each `{id, householdId, displayName, reading?, email?, phone?}`.
 * A household's first adult is the one listed first.
 */
export async function listPeople(change, people) {
  if (people.length === 0) return;
  const [ids, householdIds, emails, phones] = columnsOf(people, 'id', 'householdId', 'email', 'phone');
  await ensureHouseholds(change, householdIds);
  await change.tx.run(
    `INSERT INTO memberships (
       community_id, id, household_id, listed_email, listed_phone, display_name, name_key, reading, reading_key)
     SELECT $1, * FROM unnest(
       $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[], $9::text[])`,
    [
      change.communityId,
      ids,
      householdIds,
      emails,
      phones,
      ...nameColumns(
        people.map(({ displayName }) => displayName),
        people.map(({ reading = '' }) => reading),
      ),
    ],
  );
  await tellPlannerOf(change, people, 'memberships');
  change.note({ adults: ids, created: ids, households: householdIds });
}

/** Each is `{id, displayName?, reading?}`. */
export async function updatePeople(change, people) {
  if (people.length === 0) return;
  const [ids, names, readings] = columnsOf(people, 'id', 'displayName', 'reading');
  await change.tx.run(
    `UPDATE memberships m SET
       display_name = coalesce(given.name, m.display_name), name_key = coalesce(given.name_key, m.name_key),
       reading = coalesce(given.reading, m.reading), reading_key = coalesce(given.reading_key, m.reading_key)
     FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[])
       AS given (id, name, name_key, reading, reading_key)
     WHERE m.id = given.id`,
    [ids, ...nameColumns(names, readings)],
  );
  change.note({ adults: ids });
}

/** Counts again people without an account who declined or were removed, in the household and groups they had. */
export async function relistPeople(change, membershipIds) {
  const relisted = await change.tx.rows(
    `UPDATE memberships SET status = 'active', removal_reason = NULL, role = 'member'
     WHERE id = ANY($1) AND user_id IS NULL AND status <> 'active' AND merged_into IS NULL
     RETURNING id, household_id`,
    [membershipIds],
  );
  const [adults, households] = columnsOf(relisted, 'id', 'householdId');
  change.note({ adults, households });
}

/** Stops counting a listed member who has declined their invitation. */
export async function markDeclined(change, membershipId) {
  const households = await change.tx.column(
    `UPDATE memberships SET status = 'declined' WHERE id = $1 AND user_id IS NULL AND status = 'active'
     RETURNING household_id`,
    [membershipId],
  );
  change.note({ adults: [membershipId], households });
}

/** A deleted community needs none, so that its last administrator can go on to delete their account. */
async function requireAnAdmin({ tx, communityId }) {
  const isInOrder = await tx.value(
    `SELECT deleted_at IS NOT NULL
       OR EXISTS (SELECT 1 FROM memberships WHERE community_id = $1 AND status = 'active' AND role = 'admin')
     FROM communities WHERE id = $1`,
    [communityId],
  );
  if (!isInOrder) throw new Refusal(409, 'last_admin');
}

/**
 * Ends memberships and gives their ids, refusing if no administrator would remain. `reason` is what they are told:
 * `removed` or `graduated`. Someone who removes themselves has `left`.
 */
export async function removeMembers(change, membershipIds, reason = 'removed') {
  const { tx, actor } = change;
  const removed = await tx.rows(
    `UPDATE memberships SET status = 'removed', removal_reason = CASE WHEN id = $2 THEN 'left' ELSE $3 END
     WHERE id = ANY($1) AND status <> 'removed' RETURNING id, household_id`,
    [membershipIds, actor.id, reason],
  );
  if (removed.length === 0) return [];
  const [ids, households] = columnsOf(removed, 'id', 'householdId');
  await requireAnAdmin(change);
  await tx.run('DELETE FROM group_leaders WHERE membership_id = ANY($1)', [ids]);
  const otherIds = ids.filter((id) => id !== actor.id);
  await logForEach(tx, actor, 'member_removed', otherIds);
  if (ids.includes(actor.id)) await logForEach(tx, actor, 'member_left', [actor.id]);
  change.note({ adults: ids, households });
  return ids;
}

/** Whoever leads or administers must be able to sign in. */
export async function requireAccounts(db, membershipIds) {
  const listed = await db.one(
    'SELECT display_name AS name FROM memberships WHERE id = ANY($1) AND user_id IS NULL LIMIT 1',
    [membershipIds],
  );
  if (listed) throw new Refusal(409, 'account_needed', listed);
}

/** Gives members a role, refusing if no administrator would remain. */
export async function setRole(change, membershipIds, role) {
  const { tx, actor } = change;
  if (role === 'admin') await requireAccounts(tx, membershipIds);
  const changedIds = await tx.column(
    `UPDATE memberships SET role = $2 WHERE id = ANY($1) AND status = 'active' AND role <> $2 RETURNING id`,
    [membershipIds, role],
  );
  await requireAnAdmin(change);
  await logForEach(tx, actor, role === 'admin' ? 'member_promoted' : 'member_demoted', changedIds);
  if (role !== 'admin') await change.announce('adminsDemoted', { membershipIds: changedIds });
  change.note({ adults: changedIds });
}
