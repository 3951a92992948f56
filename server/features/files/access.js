import { found, Refusal } from '../../platform/refusal.js';
import { grantFor } from './passwords.js';

/** The one rule for who may see and open a folder, given that they can open its parent. */
export function folderRules({ member, session, req }) {
  const grants = new Set(req.get('X-Folder-Grant')?.split(/[\s,]+/));
  return {
    isHidden: (folder) => !member.isAdmin && folder.access === 'admin_only',
    isLocked: (folder) =>
      !member.isAdmin && folder.access === 'password' && !grants.has(grantFor(folder, session)),
  };
}

/** A folder followed by its ancestors, or nothing when the community has no such folder. */
export const readLineage = (db, communityId, folderId) =>
  db.rows(
    `WITH RECURSIVE lineage AS (
       SELECT *, 0 AS height FROM folders WHERE community_id = $1 AND id = $2
       UNION ALL
       SELECT parent.*, height + 1 FROM folders parent JOIN lineage ON parent.id = lineage.parent_id)
     SELECT id, name, access, password_hash, revision, content_revision FROM lineage ORDER BY height`,
    [communityId, folderId],
  );

/** Gives the folder and whether it or an ancestor is locked. Refuses when any of them is hidden. */
export async function findFolder(db, context, folderId) {
  const { isHidden, isLocked } = folderRules(context);
  const lineage = await readLineage(db, context.member.communityId, folderId);
  return { ...found(!lineage.some(isHidden) && lineage[0]), locked: lineage.some(isLocked) };
}

/** Tells a deletion that was confirmed earlier, of any of these folders, that they now hold more. */
export const noteAddition = (tx, lineage) =>
  tx.run('UPDATE folders SET content_revision = content_revision + 1 WHERE id = ANY($1)', [
    lineage.map((folder) => folder.id),
  ]);

export async function requireOpenFolder(db, context, folderId) {
  const { locked } = await findFolder(db, context, folderId);
  if (locked) throw new Refusal(403, 'folder_locked');
}
