import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { Refusal } from '../../platform/refusal.js';
import { columnsOf } from './changes.js';

export const readExtraColumns = (db, communityId) =>
  db.rows('SELECT id, name, revision FROM extra_columns WHERE community_id = $1 ORDER BY position', [
    communityId,
  ]);

/** Refuses unless columns of these names can stand beside `others`. */
export function requireRoomForColumns(names, others) {
  if (others.length + names.length > LIMITS.extraColumns)
    throw new Refusal(409, 'too_many_extra_columns', { max: LIMITS.extraColumns });
  const taken = new Set(others.map(({ name }) => comparisonKey(name)));
  for (const name of names) {
    if (taken.has(comparisonKey(name))) throw new Refusal(409, 'extra_column_name_taken', { name });
    taken.add(comparisonKey(name));
  }
}

/** Adds columns at the end, and gives them as `{id, name, revision}`. */
export async function addExtraColumns({ tx, communityId }, names, ids = names.map(() => randomUUID())) {
  if (names.length === 0) return [];
  requireRoomForColumns(names, await readExtraColumns(tx, communityId));
  return tx.rows(
    `INSERT INTO extra_columns (community_id, id, name, name_key, position)
     SELECT $1, id, name, name_key, place + (SELECT coalesce(max(position), 0) FROM extra_columns WHERE community_id = $1)
     FROM unnest($2::text[], $3::text[], $4::uuid[]) WITH ORDINALITY AS given (name, name_key, id, place)
     RETURNING id, name, revision`,
    [communityId, names, names.map(comparisonKey), ids],
  );
}

const SET_VALUES = `
  WITH given AS (SELECT * FROM unnest($2::uuid[], $3::uuid[], $4::text[]) AS given (membership_id, column_id, value)),
  cleared AS (
    DELETE FROM extra_values
    WHERE (membership_id, column_id) IN (SELECT membership_id, column_id FROM given WHERE value = '')
  )
  INSERT INTO extra_values (community_id, membership_id, column_id, value) SELECT $1, * FROM given WHERE value <> ''
  ON CONFLICT (membership_id, column_id) DO UPDATE SET value = excluded.value`;

/** Each is `{membershipId, columnId, value}`, at most once. An empty value clears it. */
export async function setExtraValues(change, values) {
  if (values.length === 0) return;
  const columns = columnsOf(values, 'membershipId', 'columnId', 'value');
  await change.tx.run(SET_VALUES, [change.communityId, ...columns]);
  change.note({ adults: columns[0] });
}
