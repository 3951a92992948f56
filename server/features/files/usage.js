import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { STORED_KINDS } from '../../../domain/storage.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { fileColumns } from '../../platform/storage/index.js';
import { admits } from '../chat/rooms.js';

const largestFirst = z.tuple([z.int32(), id]);

export async function readUsage({ db, member }) {
  const sums = await db.rows(
    'SELECT kind, sum(size_bytes) AS bytes FROM stored_files WHERE community_id = $1 GROUP BY kind',
    [member.communityId],
  );
  const bytesOf = (kind) => sums.find((sum) => sum.kind === kind)?.bytes ?? 0;
  return { bytesByKind: Object.fromEntries(STORED_KINDS.map((kind) => [kind, bytesOf(kind)])) };
}

/** A group's room is closed to administrators outside the group, so they learn only the size and date. */
const withoutPrivateDetails = ({ isPrivate, ...file }) =>
  isPrivate ? { ...file, name: null, mimeType: null, uploaderId: null, uploaderName: null } : file;

export async function listStoredFiles({ db, member, query }) {
  const [sizeBytes, fileId] = readCursor(query.cursor, largestFirst) ?? [];
  const files = await db.rows(
    `SELECT ${fileColumns('f')}, f.kind, uploader.display_name AS uploader_name,
       coalesce(
         (SELECT name FROM folder_files JOIN folders ON id = folder_id WHERE file_id = f.id),
         (SELECT title FROM post_attachments JOIN posts ON id = post_id WHERE file_id = f.id),
         (SELECT category FROM expenses WHERE receipt_key = f.id),
         (SELECT g.name FROM messages JOIN groups g ON g.id = group_id WHERE attachment_key = f.id LIMIT 1)
       ) AS place,
       f.kind = 'chat'
         AND (SELECT count(*) = 0 FROM messages r WHERE attachment_key = f.id AND ${admits('$2')}) AS is_private
     FROM stored_files f JOIN memberships uploader ON uploader.id = f.uploader_id
     WHERE f.community_id = $1 AND ($3::text IS NULL OR f.kind = $3)
       AND ($4::integer IS NULL OR (f.size_bytes, f.id) < ($4, $5))
     ORDER BY f.size_bytes DESC, f.id DESC LIMIT $6`,
    [member.communityId, member.id, query.kind, sizeBytes, fileId, query.limit + 1],
  );
  return pageOf(files.map(withoutPrivateDetails), query.limit, (file) => [file.sizeBytes, file.id]);
}
