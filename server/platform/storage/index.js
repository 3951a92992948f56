import { sizeInWords } from '../../../domain/storage.js';
import { Refusal } from '../refusal.js';
import { createDisk } from './disk.js';
import { refuseUnavailable, sendFile } from './download.js';
import { createLooseFiles } from './looseFiles.js';
import { removeLocation } from './media.js';
import { uploadMiddleware } from './upload.js';

/** SQL for the columns of a stored file that clients see. */
export const fileColumns = (file) =>
  ['id', 'name', 'mime_type', 'size_bytes', 'uploader_id', 'created_at']
    .map((column) => `${file}.${column}`)
    .join(', ');

/** SQL for the `{name, mimeType, sizeBytes}` of a stored file, or null without one. */
export const fileSummary = (fileId) => `(
  SELECT json_build_object('name', name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
  FROM stored_files WHERE id = ${fileId})`;

/** Holds a community's usage still until the transaction ends, and gives the bytes that remain. */
export const lockSpace = (tx, communityId) =>
  tx.value(
    'SELECT storage_limit_bytes - storage_used_bytes FROM communities WHERE id = $1 FOR NO KEY UPDATE',
    [communityId],
  );

/**
 * A route's `readBody`: streams the file in `field` to disk, and describes it in `req.upload`.
 * Unless the handler keeps it, it is erased when the request ends. `prepare(upload)` may rework
 * the bytes at `upload.path` first, and gives the fields that changed.
 */
export const receiveUpload = (field, options) => (services) => services.storage.receive(field, options);

export function createStorage({ config, db, log }) {
  const disk = createDisk(config.DATA_DIR);
  const looseFiles = createLooseFiles(db, disk);
  const tidying = new Set();
  let lastCleanedId = '00000000-0000-0000-0000-000000000000';

  async function removeWhere(tx, communityId, condition, values) {
    await lockSpace(tx, communityId);
    const removed = await tx.rows(
      `DELETE FROM stored_files WHERE community_id = $1 AND ${condition} RETURNING id, kind, name`,
      [communityId, ...values],
    );
    tx.afterCommit(() => looseFiles.erase(removed.map(({ id }) => id)));
    return removed;
  }

  /** For a file stored before videos lost their position. It is not sent until this has succeeded. */
  async function removeStoredLocation(file) {
    await removeLocation(disk.pathOf(file));
    await db.run('UPDATE stored_files SET may_hold_location = false WHERE id = $1', [file.id]);
  }

  return {
    receive: (field, options) => uploadMiddleware({ disk, looseFiles, tidying, log }, field, options),

    /** Counts the upload against the member's community, and gives its `stored_files` row. */
    async keep(tx, member, kind, { id, name, mimeType, sizeBytes, clientId }) {
      const remaining = await lockSpace(tx, member.communityId);
      if (sizeBytes > remaining)
        throw new Refusal(413, 'storage_full', { remaining: sizeInWords(remaining) });
      if (!(await looseFiles.claim(tx, id))) throw new Refusal(400, 'upload_broken');
      return tx.one(
        `WITH counted AS (
           UPDATE communities SET storage_used_bytes = storage_used_bytes + $6::integer WHERE id = $2)
         INSERT INTO stored_files AS f (id, community_id, kind, name, mime_type, size_bytes, uploader_id, client_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${fileColumns('f')}`,
        [id, member.communityId, kind, name, mimeType, sizeBytes, member.id, clientId],
      );
    },

    /** Answers with the file's bytes. The caller has checked who may see it, and holds no transaction. */
    async send(res, communityId, fileId) {
      const file = await db.one(
        `SELECT id, community_id, name, mime_type, may_hold_location FROM stored_files
         WHERE community_id = $1 AND id = $2`,
        [communityId, fileId],
      );
      if (file?.mayHoldLocation) await removeStoredLocation(file).catch(refuseUnavailable(log, file));
      await sendFile({ disk, log }, res, file);
    },

    /** Frees the space at once and erases the bytes after the commit. Gives the files that were there. */
    remove: (tx, communityId, fileIds) => removeWhere(tx, communityId, 'id = ANY($2)', [fileIds]),

    async removeCommunity(tx, communityId) {
      await removeWhere(tx, communityId, 'true', []);
      tx.afterCommit(() => disk.eraseCommunity(communityId));
    },

    /** Erases what killed processes and failing disks left behind. */
    async sweep() {
      await looseFiles.eraseDue();
      await disk.eraseAbandoned();
    },

    /** Takes the next few of those files, so that in time the disk and its backups hold no position either. */
    async removeStoredLocations() {
      const files = await db.rows(
        'SELECT id, community_id FROM stored_files WHERE may_hold_location AND id > $1 ORDER BY id LIMIT 20',
        [lastCleanedId],
      );
      for (const file of files) {
        lastCleanedId = file.id;
        await removeStoredLocation(file).catch((err) =>
          log.warn({ err, fileId: file.id }, 'a stored file cannot be cleared of its location'),
        );
      }
    },

    /** Uploads are tidied up after their reply, which still needs the database. */
    close: () => Promise.all(tidying),
  };
}
