import { columnsOf } from './changes.js';
import { mergeNamesakeChildren, resumeAnswers } from './children.js';

/** Makes those of the households that do not exist yet. */
export async function ensureHouseholds(change, householdIds) {
  const created = await change.tx.column(
    'INSERT INTO households (community_id, id) SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING RETURNING id',
    [change.communityId, [...new Set(householdIds)]],
  );
  change.note({ created });
}

/** Makes or changes households, each `{id, name?, number?}`. */
export async function saveHouseholds(change, households) {
  if (households.length === 0) return;
  const [ids, names, numbers] = columnsOf(households, 'id', 'name', 'number');
  await ensureHouseholds(change, ids);
  await change.tx.run(
    `UPDATE households h SET name = coalesce(given.name, h.name), number = coalesce(given.number, h.number)
     FROM unnest($1::uuid[], $2::text[], $3::text[]) AS given (id, name, number) WHERE h.id = given.id`,
    [ids, names, numbers],
  );
  change.note({ households: ids });
}

const MERGE_HOUSEHOLDS = `
  WITH merges AS (SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS given (from_id, into_id)),
  adults_moved AS (
    UPDATE memberships SET household_id = into_id, revision = revision + 1 FROM merges WHERE household_id = from_id
  ), children_moved AS (
    UPDATE children SET household_id = into_id, revision = revision + 1 FROM merges WHERE household_id = from_id
  ), repointed AS (
    UPDATE households SET merged_into = into_id FROM merges WHERE merged_into = from_id
  ), emptied AS (
    UPDATE households SET merged_into = into_id, name = '', number = '' FROM merges WHERE id = from_id
  )
  UPDATE households kept SET
    name = coalesce(nullif(kept.name, ''), gone.name), number = coalesce(nullif(kept.number, ''), gone.number)
  FROM merges JOIN households gone ON gone.id = from_id WHERE kept.id = into_id`;

/** Each is `{fromId, intoId}`. Adults, children and answers move over, and a child who is in both is kept once. */
export async function mergeHouseholds(change, merges) {
  if (merges.length === 0) return;
  const [fromIds, intoIds] = columnsOf(merges, 'fromId', 'intoId');
  await change.announce('entriesWillMerge', { kind: 'household', merges });
  await change.tx.run(MERGE_HOUSEHOLDS, [fromIds, intoIds]);
  await mergeNamesakeChildren(change, intoIds);
  await resumeAnswers(change, intoIds);
  change.note({ households: [...fromIds, ...intoIds] });
}

/**
 * Moves active adults, each `{id, householdId}`. Children and answers stay with a household while it has an adult;
 * when its last ones move, it follows the first of them.
 */
export async function moveAdults(change, moves) {
  if (moves.length === 0) return;
  const { tx } = change;
  const [ids, householdIds] = columnsOf(moves, 'id', 'householdId');
  await ensureHouseholds(change, householdIds);
  const moved = await tx.rows(
    `WITH moved AS (
       UPDATE memberships m SET household_id = given.household_id
       FROM unnest($1::uuid[], $2::uuid[]) AS given (id, household_id) JOIN memberships was USING (id)
       WHERE m.id = given.id AND was.household_id <> given.household_id
       RETURNING m.id, m.listing_order, was.household_id AS from_id, given.household_id AS into_id)
     SELECT id, from_id, into_id FROM moved ORDER BY listing_order DESC`,
    [ids, householdIds],
  );
  const [adults, fromIds, intoIds] = columnsOf(moved, 'id', 'fromId', 'intoId');
  change.note({ adults, households: [...fromIds, ...intoIds] });

  const emptiedIds = await tx.column(
    `SELECT unnest($1::uuid[])
     EXCEPT SELECT household_id FROM memberships WHERE household_id = ANY($1) AND status = 'active'`,
    [fromIds],
  );
  const successors = new Map(moved.map(({ fromId, intoId }) => [fromId, intoId]));
  await mergeHouseholds(
    change,
    emptiedIds.map((fromId) => ({ fromId, intoId: successors.get(fromId) })),
  );
}
