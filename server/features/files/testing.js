import { formWith } from '../../testing/uploads.js';

/** A new folder, with `files` (its list's path) and `upload(bytes, {name, type})`, which gives the reply. */
export async function addFolder(admin, fields) {
  const folder = await admin.ok.post('C/folders', { name: '総会資料', ...fields });
  const files = `C/folders/${folder.id}/files`;
  return { ...folder, files, upload: (bytes, options) => admin.post(files, formWith(bytes, options)) };
}

export const usedBytes = async (member) => (await member.ok.get('C')).storageUsedBytes;

export const setStorageLimit = (db, communityId, bytes) =>
  db.run('UPDATE communities SET storage_limit_bytes = $2 WHERE id = $1', [communityId, bytes]);

/** The administrators' log as `[action, details]`, oldest first. */
export const loggedBy = async (admin) =>
  (await admin.ok.get('C/log')).items.map(({ action, details }) => [action, details]).reverse();
