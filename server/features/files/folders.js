import { id } from '../../../domain/fields.js';
import { folderInput, FOLDERS_PER_COMMUNITY, foldersBelow } from '../../../domain/folders.js';
import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { lockSpace } from '../../platform/storage/index.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { findFolder, folderRules, readLineage } from './access.js';
import { hashPassword } from './passwords.js';

const ACCESS_ACTIONS = { all: 'folder_opened', password: 'folder_password_set', admin_only: 'folder_hidden' };

const FOLDER_COLUMNS = `id, community_id, parent_id, name, access, false AS locked,
  (SELECT count(*) FROM folder_files WHERE folder_id = folders.id) AS file_count`;

const readFolders = (db, communityId) =>
  db.rows(`SELECT ${FOLDER_COLUMNS}, password_hash FROM folders WHERE community_id = $1 ORDER BY id`, [
    communityId,
  ]);

function refuseTakenName(error) {
  throw error.constraint === 'folders_name' ? new Refusal(409, 'folder_name_taken') : error;
}

export async function listFolders(context) {
  const { db, member, query } = context;
  const after = readCursor(query.cursor, id) ?? '';
  const { isHidden, isLocked } = folderRules(context);
  const folders = (await readFolders(db, member.communityId)).filter((folder) => !isHidden(folder));
  const reachable = foldersBelow(
    folders.filter((folder) => !isLocked(folder)),
    null,
  );
  const open = new Set([null, ...reachable.map((folder) => folder.id)]);
  const listed = folders
    .filter((folder) => open.has(folder.parentId) && folder.id > after)
    .map(({ passwordHash, ...folder }) =>
      open.has(folder.id) ? folder : { ...folder, locked: true, fileCount: null },
    );
  return pageOf(listed, query.limit, (folder) => folder.id);
}

export async function createFolder({ db, member, body: { name, parentId, access, password } }) {
  const { communityId } = member;
  const passwordHash = access === 'password' ? await hashPassword(password) : null;
  return db.transaction(async (tx) => {
    await lockSpace(tx, communityId);
    const ancestors = await readLineage(tx, communityId, parentId);
    if (parentId && ancestors.length === 0) throw new Refusal(400, 'unknown_folder');
    if (ancestors.length >= LIMITS.folderDepth)
      throw new Refusal(400, 'folder_too_deep', { max: LIMITS.folderDepth });
    const count = await tx.value('SELECT count(*) FROM folders WHERE community_id = $1', [communityId]);
    if (count >= FOLDERS_PER_COMMUNITY)
      throw new Refusal(409, 'too_many_folders', { max: FOLDERS_PER_COMMUNITY });
    await logAction(tx, member, 'folder_created', { name });
    return tx
      .one(
        `INSERT INTO folders (community_id, parent_id, name, name_key, access, password_hash)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${FOLDER_COLUMNS}`,
        [communityId, parentId, name, comparisonKey(name), access, passwordHash],
      )
      .catch(refuseTakenName);
  });
}

export async function changeFolder(context) {
  const { db, member, params, body, t } = context;
  const newHash = body.password && (await hashPassword(body.password));
  return db.transaction(async (tx) => {
    await lockSpace(tx, member.communityId);
    const folder = await findFolder(tx, context, params.folderId);
    const { name = folder.name, access = folder.access, password } = body;
    if (password && !body.access && !folder.passwordHash) throw new Refusal(409, 'folder_has_no_password');
    // With no password to keep, the rules for a new folder apply.
    if (!folder.passwordHash) validate(folderInput, { name, access, password }, t);
    const passwordHash = access === 'password' ? newHash || folder.passwordHash : null;
    if (name !== folder.name) await logAction(tx, member, 'folder_renamed', { name, earlier: folder.name });
    if (access !== folder.access || passwordHash !== folder.passwordHash)
      await logAction(tx, member, ACCESS_ACTIONS[access], { name });
    return tx
      .one(
        `UPDATE folders SET name = $2, name_key = $3, access = $4, password_hash = $5
         WHERE id = $1 RETURNING ${FOLDER_COLUMNS}`,
        [folder.id, name, comparisonKey(name), access, passwordHash],
      )
      .catch(refuseTakenName);
  });
}

export function deleteFolder(context) {
  const { db, storage, member, params } = context;
  return db.transaction(async (tx) => {
    await lockSpace(tx, member.communityId);
    const folder = await findFolder(tx, context, params.folderId);
    const doomed = [folder, ...foldersBelow(await readFolders(tx, member.communityId), folder.id)];
    const fileIds = await tx.column('SELECT file_id FROM folder_files WHERE folder_id = ANY($1)', [
      doomed.map((each) => each.id),
    ]);
    await storage.remove(tx, member.communityId, fileIds);
    await tx.run('DELETE FROM folders WHERE id = $1', [folder.id]);
    await logAction(tx, member, 'folder_deleted', { name: folder.name, files: fileIds.length });
  });
}
