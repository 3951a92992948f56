import { comparisonKey } from '../../../domain/text.js';
import { asRepeatOf, idForCreate } from '../../platform/clientIds.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { found } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { logAction } from '../members/actionLog.js';
import { addExtraColumns, readExtraColumns, requireRoomForColumns } from '../members/extraColumns.js';

const LIST_COLUMNS = `
  SELECT id, name, revision, (SELECT count(*) FROM extra_values WHERE column_id = c.id) AS value_count
  FROM extra_columns c WHERE community_id = $1 ORDER BY position`;

export const listColumns = async ({ db, member }) => ({
  items: await db.rows(LIST_COLUMNS, [member.communityId]),
  nextCursor: null,
});

async function record({ member, realtime }, tx, action, details) {
  const { communityId } = member;
  await logAction(tx, member, action, details);
  tx.afterCommit(() => realtime.cue([rooms.admins(communityId)], 'members:update', { communityId }));
}

export async function addColumn(context, tx) {
  const { member, body } = context;
  const { communityId } = member;
  const id = idForCreate(member.id, body.clientId);
  const earlier = (await readExtraColumns(tx, communityId)).find((column) => column.id === id);
  if (earlier) return asRepeatOf(earlier, { name: body.name });
  const [column] = await addExtraColumns({ tx, communityId }, [body.name], [id]);
  await record(context, tx, 'extra_column_added', { name: body.name });
  return column;
}

export async function renameColumn(context, tx) {
  const { member, params, body } = context;
  const columns = await readExtraColumns(tx, member.communityId);
  const column = found(columns.find(({ id }) => id === params.extraColumnId));
  const { name } = changesTo(column, body);
  if (!name) return column;
  requireRoomForColumns(
    [name],
    columns.filter((other) => other !== column),
  );
  await record(context, tx, 'extra_column_renamed', { from: column.name, name });
  return tx.one(
    'UPDATE extra_columns SET name = $2, name_key = $3, revision = revision + 1 WHERE id = $1 RETURNING id, name, revision',
    [column.id, name, comparisonKey(name)],
  );
}

export async function deleteColumn(context, tx) {
  const { member, params, query } = context;
  const columns = await tx.rows(LIST_COLUMNS, [member.communityId]);
  const column = found(columns.find(({ id }) => id === params.extraColumnId));
  requireRevision(column, query.revision);
  requireRevision({ revision: column.valueCount }, query.valueCount);
  await tx.run('DELETE FROM extra_columns WHERE id = $1', [column.id]);
  await record(context, tx, 'extra_column_deleted', { name: column.name });
}
