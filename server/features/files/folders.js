import { id } from '../../../domain/fields.js';
import { folderInput, FOLDERS_PER_COMMUNITY, foldersBelow } from '../../../domain/folders.js';
import { LIMITS } from '../../../domain/limits.js';
import { comparisonKey } from '../../../domain/text.js';
import { asAdmin } from '../../platform/communityLock.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { findFolder, folderRules, noteAddition, readLineage } from './access.js';
import { hashPassword, isPasswordOf } from './passwords.js';

const ACCESS_ACTIONS = { all: 'folder_opened', password: 'folder_password_set', admin_only: 'folder_hidden' };

const FOLDER_COLUMNS = `id, community_id, parent_id, name, access, revision, content_revision, false AS locked,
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
    .map(({ passwordHash, ...folder }) => ({
      ...folder,
      ...(!open.has(folder.id) && { locked: true, fileCount: null }),
      // It would tell of additions to folders that are hidden.
      ...(!member.isAdmin && { contentRevision: null }),
    }));
  return pageOf(listed, query.limit, (folder) => folder.id);
}

/** Hashing takes a while, so it is done before the community is locked. */
const withHashedPassword = (save) => async (context) => {
  const { password } = context.body;
  const newHash = password ? await hashPassword(password) : null;
  return asAdmin(save)({ ...context, newHash });
};

async function applyChanges(context, tx, folderId, { name, access, password, revision }) {
  const { member, newHash, t } = context;
  const folder = await findFolder(tx, context, folderId);
  const changes = changesTo(folder, { name, access, revision });
  const next = { ...folder, ...changes };
  const mayBeRepeat = context.body.clientId || revision < folder.revision;
  const isRepeat = password && mayBeRepeat && folder.passwordHash && (await isPasswordOf(folder, password));
  const setsPassword = Boolean(password) && !isRepeat;
  if (setsPassword) requireRevision(folder, revision);
  if (password && !access && !folder.passwordHash) throw new Refusal(409, 'folder_has_no_password');
  // With no password to keep, the rules for a new folder apply.
  if (!folder.passwordHash) validate(folderInput, { name: next.name, access: next.access, password }, t);

  const passwordHash = next.access !== 'password' ? null : setsPassword ? newHash : folder.passwordHash;
  const changesAccess = next.access !== folder.access || passwordHash !== folder.passwordHash;
  if (changes.name) await logAction(tx, member, 'folder_renamed', { name, earlier: folder.name });
  if (changesAccess) await logAction(tx, member, ACCESS_ACTIONS[next.access], { name: next.name });
  return tx
    .one(
      `UPDATE folders SET name = $2, name_key = $3, access = $4, password_hash = $5, revision = $6
       WHERE id = $1 RETURNING ${FOLDER_COLUMNS}`,
      [
        folder.id,
        next.name,
        comparisonKey(next.name),
        next.access,
        passwordHash,
        changes.name || changesAccess ? folder.revision + 1 : folder.revision,
      ],
    )
    .catch(refuseTakenName);
}

export const createFolder = withHashedPassword(async (context, tx) => {
  const { member, body, newHash } = context;
  const { name, parentId, access, clientId } = body;
  const { communityId } = member;
  const madeBefore = await tx.value('SELECT id FROM folders WHERE community_id = $1 AND client_id = $2', [
    communityId,
    clientId,
  ]);
  if (madeBefore) return applyChanges(context, tx, madeBefore, { ...body, revision: 1 });

  const ancestors = await readLineage(tx, communityId, parentId);
  if (parentId && ancestors.length === 0) throw new Refusal(400, 'unknown_folder');
  if (ancestors.length >= LIMITS.folderDepth)
    throw new Refusal(400, 'folder_too_deep', { max: LIMITS.folderDepth });
  const count = await tx.value('SELECT count(*) FROM folders WHERE community_id = $1', [communityId]);
  if (count >= FOLDERS_PER_COMMUNITY)
    throw new Refusal(409, 'too_many_folders', { max: FOLDERS_PER_COMMUNITY });
  await noteAddition(tx, ancestors);
  await logAction(tx, member, 'folder_created', { name });
  return tx
    .one(
      `INSERT INTO folders (community_id, parent_id, name, name_key, access, password_hash, client_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${FOLDER_COLUMNS}`,
      [
        communityId,
        parentId,
        name,
        comparisonKey(name),
        access,
        access === 'password' ? newHash : null,
        clientId,
      ],
    )
    .catch(refuseTakenName);
});

export const changeFolder = withHashedPassword((context, tx) =>
  applyChanges(context, tx, context.params.folderId, context.body),
);

export const deleteFolder = asAdmin(async (context, tx) => {
  const { storage, member, params, query } = context;
  const folder = await findFolder(tx, context, params.folderId);
  requireRevision(folder, query.revision);
  requireRevision({ revision: folder.contentRevision }, query.contentRevision);
  const doomed = [folder, ...foldersBelow(await readFolders(tx, member.communityId), folder.id)];
  const fileIds = await tx.column('SELECT file_id FROM folder_files WHERE folder_id = ANY($1)', [
    doomed.map((each) => each.id),
  ]);
  await storage.remove(tx, member.communityId, fileIds);
  await tx.run('DELETE FROM folders WHERE id = $1', [folder.id]);
  await logAction(tx, member, 'folder_deleted', { name: folder.name, files: fileIds.length });
});
