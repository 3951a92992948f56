import { columnsOf, tellPlannerOf } from './changes.js';
import { nameColumns } from './membership.js';

/** `rows` are `{id, householdId}`. */
function noteChildren(change, rows) {
  const [children, households] = columnsOf(rows, 'id', 'householdId');
  change.note({ children, households });
}

const FIND_RETURNED = `
  SELECT * FROM (
    SELECT former.id AS from_id, (
      SELECT id FROM children WHERE household_id = former.household_id
        AND (name_key = former.name_key AND status = 'active') IS TRUE LIMIT 1) AS into_id
    FROM children former WHERE household_id = ANY($1) AND (status = 'removed' AND name_key <> '') IS TRUE OFFSET 0
  ) namesakes WHERE into_id IS NOT NULL`;

/** A child who was removed and is in their household again keeps their answers, and so is not counted twice. */
export async function resumeAnswers(change, householdIds) {
  const merges = await change.tx.rows(FIND_RETURNED, [householdIds]);
  if (merges.length > 0) await change.announce('entriesWillMerge', { kind: 'child', merges });
}

/** Each is `{id, householdId, name, reading?, number?}`, of a household that exists. */
export async function addChildren(change, children) {
  if (children.length === 0) return;
  const [ids, householdIds, numbers, names] = columnsOf(children, 'id', 'householdId', 'number', 'name');
  const readings = children.map(({ reading = '' }) => reading);
  await change.tx.run(
    `INSERT INTO children (community_id, id, household_id, number, name, name_key, reading, reading_key)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::integer[], $5::text[], $6::text[], $7::text[], $8::text[])`,
    [change.communityId, ids, householdIds, numbers, ...nameColumns(names, readings)],
  );
  await tellPlannerOf(change, children, 'children');
  await resumeAnswers(change, householdIds);
  change.note({ created: ids, households: householdIds });
}

/** Each is `{id, name?, reading?, number?, householdId?}`. A number of null takes theirs away. */
export async function updateChildren(change, children) {
  if (children.length === 0) return;
  const [ids, householdIds, numbers] = columnsOf(children, 'id', 'householdId', 'number');
  const updated = await change.tx.rows(
    `UPDATE children c SET
       household_id = coalesce(given.household_id, c.household_id),
       number = CASE WHEN given.has_number THEN given.number ELSE c.number END,
       name = coalesce(given.name, c.name), name_key = coalesce(given.name_key, c.name_key),
       reading = coalesce(given.reading, c.reading), reading_key = coalesce(given.reading_key, c.reading_key)
     FROM unnest($1::uuid[], $2::uuid[], $3::integer[], $4::boolean[], $5::text[], $6::text[], $7::text[], $8::text[])
       AS given (id, household_id, number, has_number, name, name_key, reading, reading_key)
       JOIN children was USING (id)
     WHERE c.id = given.id RETURNING c.id, c.household_id, was.household_id AS former_household_id`,
    [
      ids,
      householdIds,
      numbers,
      numbers.map((number) => number !== undefined),
      ...nameColumns(...columnsOf(children, 'name', 'reading')),
    ],
  );
  noteChildren(change, updated);
  change.note({ households: updated.map(({ formerHouseholdId }) => formerHouseholdId) });
}

/** Their groups stay on record, for past answers and last year's class list. */
export async function removeChildren(change, childIds) {
  const removed = await change.tx.rows(
    `UPDATE children SET status = 'removed' WHERE id = ANY($1) AND status <> 'removed' RETURNING id, household_id`,
    [childIds],
  );
  noteChildren(change, removed);
}

const PLACE_CHILDREN = `
  WITH dropped AS (
    DELETE FROM child_groups WHERE (child_id, group_id) IN (SELECT * FROM unnest($4::uuid[], $5::uuid[]))
    RETURNING child_id
  ), added AS (
    INSERT INTO child_groups (community_id, child_id, group_id, imported)
    SELECT $1, child_id, group_id, $6 FROM unnest($2::uuid[], $3::uuid[]) AS given (child_id, group_id)
    ON CONFLICT DO NOTHING RETURNING child_id
  )
  SELECT id, household_id FROM children WHERE id = ANY(ARRAY(TABLE added UNION TABLE dropped))`;

/** `add` and `remove` hold `[childId, groupId]` pairs, of live groups. Gives the ids of those it changed for. */
export async function placeChildren(change, { add = [], remove = [], imported = false }) {
  if (add.length + remove.length === 0) return [];
  const placed = await change.tx.rows(PLACE_CHILDREN, [
    change.communityId,
    ...columnsOf(add, 0, 1),
    ...columnsOf(remove, 0, 1),
    imported,
  ]);
  noteChildren(change, placed);
  return placed.map(({ id }) => id);
}

const MERGE_CHILDREN = `
  WITH merges AS (SELECT * FROM unnest($1::uuid[], $2::uuid[]) AS given (from_id, into_id)),
  left_groups AS (
    DELETE FROM child_groups USING merges WHERE child_id = from_id RETURNING community_id, into_id, group_id, imported
  ), joined_groups AS (
    INSERT INTO child_groups (community_id, child_id, group_id, imported) TABLE left_groups ON CONFLICT DO NOTHING
  ), repointed AS (
    UPDATE children SET merged_into = into_id FROM merges WHERE merged_into = from_id
  ), emptied AS (
    UPDATE children SET merged_into = into_id, status = 'removed', name = '', name_key = '', reading = '',
      reading_key = '', number = NULL
    FROM merges WHERE id = from_id
  )
  UPDATE children kept SET
    number = coalesce(kept.number, gone.number),
    reading = coalesce(nullif(kept.reading, ''), gone.reading),
    reading_key = coalesce(nullif(kept.reading_key, ''), gone.reading_key)
  FROM merges JOIN children gone ON gone.id = from_id WHERE kept.id = into_id`;

/** Each is `{fromId, intoId}`. The one who stays gains the other's groups and answers, and what they lacked. */
export async function mergeChildren(change, merges) {
  if (merges.length === 0) return;
  const { tx } = change;
  const [fromIds, intoIds] = columnsOf(merges, 'fromId', 'intoId');
  await change.announce('entriesWillMerge', { kind: 'child', merges });
  await tx.run(MERGE_CHILDREN, [fromIds, intoIds]);
  const ids = [...fromIds, ...intoIds];
  noteChildren(change, await tx.rows('SELECT id, household_id FROM children WHERE id = ANY($1)', [ids]));
}

/** Two children of one name in one household are one child, whom each parent, or a parent and a roster, had added. */
export async function mergeNamesakeChildren(change, householdIds) {
  const merges = await change.tx.rows(
    `SELECT * FROM (
       SELECT id AS from_id, first_value(id) OVER (PARTITION BY household_id, name_key ORDER BY status, id) AS into_id
       FROM children WHERE household_id = ANY($1) AND status <> 'removed' AND name_key <> '') namesakes
     WHERE from_id <> into_id`,
    [householdIds],
  );
  await mergeChildren(change, merges);
}
