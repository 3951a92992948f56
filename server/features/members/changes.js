import { LIMITS } from '../../../domain/limits.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { householdName } from './membership.js';

const MANY_ROWS = 500;

// In the alphabet, as here, active comes before declined, and declined before removed.
const CHILDREN_FOLLOW_ADULTS = `
  UPDATE children c SET status = household.status, revision = revision + 1
  FROM (
    SELECT id, coalesce((SELECT min(status) FROM memberships WHERE household_id = given.id), 'removed') AS status
    FROM unnest($1::uuid[]) AS given (id)) household
  WHERE c.household_id = household.id AND c.status <> 'removed' AND c.status <> household.status`;

// Archived groups are left alone, so that last year's class stays readable to those who were in it.
// Set operations stand in for joins, which go quadratic when an import outruns the planner's statistics.
// So does `status = 'active'` without IS TRUE, along an index of all who are active.
const ADULTS_FOLLOW_CHILDREN = `
  WITH live AS (SELECT ARRAY(SELECT id FROM groups WHERE community_id = $1 AND archived_at IS NULL) AS ids),
  due AS (
    SELECT m.id AS membership_id, unnest(ARRAY(
      SELECT cg.group_id FROM children c JOIN child_groups cg ON cg.child_id = c.id
      WHERE c.household_id = m.household_id AND (c.status = 'active') IS TRUE)) AS group_id
    FROM memberships m WHERE m.id = ANY($2)
  ), dropped AS (
    DELETE FROM membership_groups WHERE (membership_id, group_id) IN (
      SELECT membership_id, group_id FROM membership_groups
      WHERE membership_id = ANY($2) AND NOT own AND array_position((TABLE live), group_id) IS NOT NULL
      EXCEPT TABLE due)
  )
  INSERT INTO membership_groups (community_id, membership_id, group_id, own)
  SELECT $1, membership_id, group_id, false FROM due WHERE array_position((TABLE live), group_id) IS NOT NULL
  ON CONFLICT DO NOTHING`;

const CROWDED_HOUSEHOLD = `
  SELECT ${householdName('h')} AS name, adults
  FROM households h,
    LATERAL (SELECT count(*) AS adults FROM memberships WHERE household_id = h.id AND (status = 'active') IS TRUE) a,
    LATERAL (SELECT count(*) AS children FROM children WHERE household_id = h.id AND (status = 'active') IS TRUE) c
  WHERE h.id = ANY($1) AND (adults > $2 OR children > $3)`;

const HEAD_COUNT = `SELECT
  (SELECT count(*) FROM memberships WHERE community_id = $1 AND status = 'active') AS members,
  (SELECT count(*) FROM children WHERE community_id = $1 AND status = 'active') AS children`;

async function requireLimits({ tx, communityId }, householdIds) {
  const { adultsPerHousehold, childrenPerHousehold, membersPerCommunity, childrenPerCommunity } = LIMITS;
  const { members, children } = await tx.one(HEAD_COUNT, [communityId]);
  if (members > membersPerCommunity) throw new Refusal(409, 'too_many_members', { max: membersPerCommunity });
  if (children > childrenPerCommunity)
    throw new Refusal(409, 'too_many_children', { max: childrenPerCommunity });
  const crowded = await tx.one(CROWDED_HOUSEHOLD, [householdIds, adultsPerHousehold, childrenPerHousehold]);
  if (!crowded) return;
  throw crowded.adults > adultsPerHousehold
    ? new Refusal(409, 'too_many_adults_in_household', { name: crowded.name, max: adultsPerHousehold })
    : new Refusal(409, 'too_many_children_in_household', { name: crowded.name, max: childrenPerHousehold });
}

/** Restores the rules that span tables, and gives the adults whom the change affects. */
async function settle(change, notes) {
  const { tx, communityId } = change;
  const householdIds = [...notes.households];
  if (householdIds.length > 0) {
    await tx.run(CHILDREN_FOLLOW_ADULTS, [householdIds]);
    await requireLimits(change, householdIds);
  }
  const adults = await tx.rows(
    'SELECT id, user_id, status FROM memberships WHERE id = ANY($1) OR household_id = ANY($2)',
    [[...notes.adults, ...notes.affected], householdIds],
  );
  const activeIds = adults.filter(({ status }) => status === 'active').map(({ id }) => id);
  if (activeIds.length > 0) await tx.run(ADULTS_FOLLOW_CHILDREN, [communityId, activeIds]);

  const edited = { memberships: notes.adults, children: notes.children, households: notes.households };
  for (const [table, ids] of Object.entries(edited)) {
    const older = [...ids].filter((id) => !notes.created.has(id));
    if (older.length > 0)
      await tx.run(`UPDATE ${table} SET revision = revision + 1 WHERE id = ANY($1)`, [older]);
  }
  return adults.filter(({ id, status }) => status === 'active' || notes.adults.has(id));
}

/**
 * Every change to people, children, households, the groups they hold or leaders goes through here, so that limits
 * hold and results, invitations and open sockets follow. `actor` is `{id, communityId}`, with no id for the host or
 * for people's own invitations. Gives what `work(change)` gives.
 *
 * The directory's write functions take `change`, trust that their ids are this community's, and call `change.note`
 * with the ids of the `adults`, `children` and `households` they edit, of the entries they have `created`, and of
 * adults who are `affected` without being edited.
 */
export async function changeDirectory(services, tx, actor, work) {
  const { announce, realtime } = services;
  const { communityId } = actor;
  const notes = Object.fromEntries(
    ['adults', 'children', 'households', 'created', 'affected'].map((kind) => [kind, new Set()]),
  );
  const change = {
    services,
    tx,
    actor,
    communityId,
    note(idsByKind) {
      for (const [kind, ids] of Object.entries(idsByKind)) for (const id of ids) notes[kind].add(id);
    },
    announce: (name, details) => announce(tx, name, { communityId, ...details }),
  };

  await lockCommunity(tx, communityId);
  await change.announce('membershipsWillChange');
  const result = await work(change);
  const adults = await settle(change, notes);
  await change.announce('membershipsChanged', { membershipIds: adults.map(({ id }) => id) });

  const userIds = adults.flatMap(({ userId }) => userId ?? []);
  tx.afterCommit(async () => {
    await realtime.recheck(userIds);
    realtime.cue(userIds.map(rooms.user), 'membership:update', { communityId });
    if (adults.length > 0) realtime.cue([rooms.admins(communityId)], 'members:update', { communityId });
  });
  return result;
}

/** Going by the table as it was, the planner would read the whole community to check each key into these new rows. */
export async function tellPlannerOf({ tx }, added, table) {
  if (added.length >= MANY_ROWS) await tx.run(`ANALYZE (SKIP_LOCKED) ${table} (community_id, status)`);
}

/** One array for each field, as `unnest` takes rows. */
export const columnsOf = (rows, ...fields) => fields.map((field) => rows.map((row) => row[field]));
