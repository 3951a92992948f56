import { attachmentQuery } from '../../../domain/postInputs.js';
import { isShownInline, UNKNOWN_TYPE } from '../../../domain/storage.js';
import { found, Refusal } from '../../platform/refusal.js';
import { lockSpace, receiveUpload } from '../../platform/storage/index.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { canSee } from './audience.js';
import { keepSmallPhoto, makeSmallPhoto, readSmallPhoto } from './smallPhotos.js';

const UNUSED = `f.kind = 'post' AND NOT EXISTS (SELECT FROM post_attachments WHERE file_id = f.id)`;
const ABANDONED = `${UNUSED} AND f.created_at < now() - interval '7 days'`;

/** Makes these the post's attachments, in this order, and frees the space of any others that it had. */
export async function setAttachments({ storage, member }, tx, postId, fileIds) {
  // Deleting a file from the storage screen waits here, rather than halfway through.
  await lockSpace(tx, member.communityId);
  const earlier = await tx.column('DELETE FROM post_attachments WHERE post_id = $1 RETURNING file_id', [
    postId,
  ]);
  const attached = await tx.run(
    `INSERT INTO post_attachments (file_id, community_id, post_id, position)
     SELECT id, community_id, $2, array_position($3::uuid[], id) FROM stored_files f
     WHERE community_id = $1 AND id = ANY($3) AND ${UNUSED} AND (uploader_id = $4 OR id = ANY($5))`,
    [member.communityId, postId, fileIds, member.id, earlier],
  );
  if (attached < fileIds.length) throw new Refusal(400, 'attachment_gone');
  const dropped = earlier.filter((fileId) => !fileIds.includes(fileId));
  if (dropped.length > 0) await storage.remove(tx, member.communityId, dropped);
}

const removeUploads = ({ db, storage }, communityId, condition, values = []) =>
  db.transaction(async (tx) => {
    // Posts take their attachments under this lock.
    await lockCommunity(tx, communityId);
    const fileIds = await tx.column(
      `SELECT id FROM stored_files f WHERE community_id = $1 AND ${condition}`,
      [communityId, ...values],
    );
    return storage.remove(tx, communityId, fileIds);
  });

export async function sweepUnusedUploads(services) {
  const communityIds = await services.db.column(
    `SELECT DISTINCT community_id FROM stored_files f WHERE ${ABANDONED}`,
  );
  for (const communityId of communityIds) await removeUploads(services, communityId, ABANDONED);
}

export const attachmentRoutes = [
  {
    method: 'post',
    path: '/attachments',
    access: 'admin',
    summary: "Upload a photo or PDF, to be named in a post's attachmentIds within 7 days",
    readBody: receiveUpload('file', { prepare: makeSmallPhoto }),
    upload: 'file',
    status: 201,
    handle({ db, storage, member, req: { upload } }) {
      if (upload.mimeType !== 'application/pdf' && !isShownInline(upload.mimeType))
        throw new Refusal(400, 'attachment_kind');
      return db.transaction(async (tx) => {
        const file = await storage.keep(tx, member, 'post', upload);
        await keepSmallPhoto(tx, upload);
        return file;
      });
    },
  },
  {
    method: 'get',
    path: '/attachments/:attachmentId',
    access: 'member',
    summary: "Download an attachment of a post that the caller can see, or the caller's own unused upload",
    query: attachmentQuery,
    produces: UNKNOWN_TYPE,
    async handle({ db, storage, member, params, query, res }) {
      const fileId = await db.value(
        `SELECT f.id FROM stored_files f JOIN memberships m USING (community_id)
         LEFT JOIN post_attachments a ON a.file_id = f.id LEFT JOIN posts p ON p.id = a.post_id
         WHERE f.id = $1 AND m.id = $2 AND f.kind = 'post'
           AND CASE WHEN p.id IS NULL THEN f.uploader_id = m.id ELSE ${canSee('p', 'm')} END`,
        [params.attachmentId, member.id],
      );
      found(fileId);
      const smallPhoto = query.small && (await readSmallPhoto(db, fileId));
      return smallPhoto ? res.type('webp').send(smallPhoto) : storage.send(res, member.communityId, fileId);
    },
  },
  {
    method: 'delete',
    path: '/attachments/:attachmentId',
    access: 'admin',
    summary: "Delete the caller's own upload that no post uses",
    async handle(context) {
      const { member, params } = context;
      const condition = `${UNUSED} AND f.id = $2 AND f.uploader_id = $3`;
      const [removed] = await removeUploads(context, member.communityId, condition, [
        params.attachmentId,
        member.id,
      ]);
      found(removed);
    },
  },
];
