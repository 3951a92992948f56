import { randomUUID } from 'node:crypto';
import { comparisonKey } from '../../../domain/text.js';
import { changeDirectory, columnsOf } from './changes.js';
import { ensureHouseholds } from './households.js';
import { MEMBERSHIP_COLUMNS } from './membership.js';
import { mergeMembers } from './merging.js';
import { pairsOf, placeAdults } from './placements.js';

// A housemate who returns at the same time counts too.
const READ_ENTRIES = `
  SELECT id, user_id, role, status, display_name, household_id, (
    SELECT count(*) FROM memberships
    WHERE household_id = m.household_id AND id <> m.id AND (status <> 'removed' OR user_id = ANY($2))
  ) > 0 AS has_housemates
  FROM memberships m WHERE id = ANY($3) OR (user_id = ANY($2) AND community_id = $1)`;

/** One person for each account, with the higher role and all the groups. */
function onePerAccount(people) {
  const byUser = new Map();
  for (const { role = 'member', groupIds = [], ...person } of people) {
    const earlier = byUser.get(person.userId);
    byUser.set(person.userId, {
      ...person,
      ...earlier,
      role: earlier?.role === 'admin' ? 'admin' : role,
      groupIds: [...(earlier?.groupIds ?? []), ...groupIds],
    });
  }
  return [...byUser.values()];
}

/**
 * The membership that a person gets, given their account's `own` earlier one and the `listed` one they are attached to.
 * Someone who returns gets back none of their old role, groups or housemates: only the new invitation speaks for them.
 */
function planAdmission(person, own, listed) {
  const entry = own ?? listed;
  const isActive = own?.status === 'active';
  const isReturning = own?.status === 'removed';
  const names = [isActive && own.displayName, listed?.displayName, person.displayName, own?.displayName];
  const role = isActive && own.role === 'admin' ? 'admin' : person.role;
  return {
    ...person,
    id: entry?.id ?? randomUUID(),
    householdId: !entry || (isReturning && own.hasHousemates) ? randomUUID() : entry.householdId,
    displayName: names.find(Boolean) ?? '',
    role,
    isReturning,
    isNews: !isActive || role !== own.role,
    mergesListed: Boolean(own && listed),
  };
}

const SAVE_ADMISSIONS = `
  INSERT INTO memberships AS m (community_id, id, user_id, household_id, role, display_name, name_key)
  SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::text[])
  ON CONFLICT (id) DO UPDATE SET
    user_id = excluded.user_id, household_id = excluded.household_id, role = excluded.role,
    display_name = excluded.display_name, name_key = excluded.name_key, status = 'active', removal_reason = NULL,
    profile_complete = m.profile_complete AND m.status = 'active',
    asked_to_regroup = m.asked_to_regroup AND m.status = 'active',
    joined_at = CASE m.status WHEN 'active' THEN m.joined_at ELSE now() END`;

const LOG_ARRIVALS = `
  INSERT INTO action_log (community_id, actor_id, subject_id, action)
  SELECT $1, id, id, CASE role WHEN 'admin' THEN 'joined_as_admin' ELSE 'joined_as_member' END
  FROM unnest($2::uuid[], $3::text[]) AS arrival (id, role)`;

async function admit(change, people) {
  const { tx, communityId } = change;
  const entries = await tx.rows(READ_ENTRIES, [communityId, ...columnsOf(people, 'userId', 'listedId')]);
  const byUserOrId = new Map(entries.map((entry) => [entry.userId ?? entry.id, entry]));
  const plans = people.map((person) =>
    planAdmission(person, byUserOrId.get(person.userId), byUserOrId.get(person.listedId)),
  );
  const idsOf = (some) => some.map(({ id }) => id);
  const columns = columnsOf(plans, 'id', 'userId', 'householdId', 'role', 'displayName');
  const [ids, , householdIds, , names] = columns;

  await ensureHouseholds(change, householdIds);
  await tx.run('DELETE FROM membership_groups WHERE membership_id = ANY($1)', [
    idsOf(plans.filter((plan) => plan.isReturning)),
  ]);
  await tx.run(SAVE_ADMISSIONS, [communityId, ...columns, names.map(comparisonKey)]);
  change.note({ adults: ids, households: householdIds });
  const arrivals = plans.filter((plan) => plan.isNews);
  await tx.run(LOG_ARRIVALS, [communityId, ...columnsOf(arrivals, 'id', 'role')]);

  for (const { id, listedId, mergesListed } of plans)
    if (mergesListed) await mergeMembers(change, { fromId: listedId, intoId: id });
  await placeAdults(change, { add: plans.flatMap(({ id, groupIds }) => pairsOf([id], groupIds)) });
  return ids;
}

/**
 * Makes `people` (`{userId, role?, displayName?, groupIds?, listedId?}`) active members and gives their memberships.
 * With `listedId` the account is attached to that listed member, or merged with them if it has a membership already.
 * Someone already active keeps their name and gains the groups. Groups archived since are left out.
 */
export async function admitMembers(services, tx, communityId, people) {
  const ids = await changeDirectory(services, tx, { communityId }, (change) =>
    admit(change, onePerAccount(people)),
  );
  return tx.rows(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, place)
     JOIN memberships m USING (id) ORDER BY place`,
    [ids],
  );
}
