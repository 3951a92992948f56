import { asAdmin } from '../../platform/communityLock.js';
import { pageByInstant } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { fileColumns } from '../../platform/storage/index.js';
import { logAction } from '../members/actionLog.js';
import { noteAddition, readLineage, requireOpenFolder } from './access.js';

export async function listFiles(context) {
  const { db, params, query } = context;
  await requireOpenFolder(db, context, params.folderId);
  return pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `SELECT ${fileColumns('f')}, folder_id, f.id AS storage_key
       FROM folder_files JOIN stored_files f ON f.id = file_id
       WHERE folder_id = $1 AND ($2::timestamptz IS NULL OR (f.created_at, f.id) < ($2, $3))
       ORDER BY f.created_at DESC, f.id DESC LIMIT $4`,
      [params.folderId, ...page],
    ),
  );
}

export const addFile = asAdmin(
  async ({ storage, member, params: { folderId }, body: { clientId }, req }, tx) => {
    const lineage = await readLineage(tx, member.communityId, folderId);
    found(lineage[0]);
    let file = await tx.one(
      `SELECT ${fileColumns('f')} FROM folder_files JOIN stored_files f ON f.id = file_id
     WHERE folder_id = $1 AND f.uploader_id = $2 AND f.client_id = $3`,
      [folderId, member.id, clientId],
    );
    if (!file) {
      file = await storage.keep(tx, member, 'file', { ...req.upload, clientId });
      await tx.run('INSERT INTO folder_files (community_id, folder_id, file_id) VALUES ($1, $2, $3)', [
        member.communityId,
        folderId,
        file.id,
      ]);
      await noteAddition(tx, lineage);
    }
    return { ...file, folderId, storageKey: file.id };
  },
);

export async function downloadFile(context) {
  const { db, storage, member, params, res } = context;
  const folderId = await db.value('SELECT folder_id FROM folder_files WHERE file_id = $1', [params.fileId]);
  await requireOpenFolder(db, context, folderId);
  await storage.send(res, member.communityId, params.fileId);
}

export const deleteFile = asAdmin(async ({ storage, member, params }, tx) => {
  const [removed] = await storage.remove(tx, member.communityId, [params.fileId]);
  const { kind, name } = found(removed);
  // Every administrator reads the log, but not every chat room.
  if (kind === 'chat') await logAction(tx, member, 'chat_file_deleted');
  else await logAction(tx, member, 'file_deleted', { name });
});
