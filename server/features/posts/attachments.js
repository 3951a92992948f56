import { attachmentQuery } from '../../../domain/postInputs.js';
import { isShownInline, UNKNOWN_TYPE } from '../../../domain/storage.js';
import { prepared } from '../../platform/database/queries.js';
import { found, Refusal } from '../../platform/refusal.js';
import { lockSpace, receiveUpload } from '../../platform/storage/index.js';
import { asLeader, lockCommunity } from '../../platform/communityLock.js';
import { keepSmallPhoto, makeSmallPhoto, readSmallPhoto } from './smallPhotos.js';

/** Makes these the post's attachments, in this order, and frees the space of any others that it had. */
export async function setAttachments({ storage, member }, tx, postId, fileIds) {
  // Deleting a file from the storage screen waits here, rather than halfway through.
  await lockSpace(tx, member.communityId);
  const earlier = await tx.column('DELETE FROM post_attachments WHERE post_id = $1 RETURNING file_id', [
    postId,
  ]);
  const attached = await tx.run(
    `INSERT INTO post_attachments (file_id, community_id, post_id, position)
     SELECT id, community_id, $2, array_position($3::uuid[], id) FROM unused_uploads
     WHERE community_id = $1 AND id = ANY($3) AND (uploader_id = $4 OR id = ANY($5))`,
    [member.communityId, postId, fileIds, member.id, earlier],
  );
  if (attached < fileIds.length) throw new Refusal(400, 'attachment_gone');
  const dropped = earlier.filter((fileId) => !fileIds.includes(fileId));
  if (dropped.length > 0) await storage.remove(tx, member.communityId, dropped);
}

/** In one community, or with null in all. */
const findAbandoned = (db, communityId) =>
  db.rows(
    `SELECT id, community_id FROM unused_uploads
     WHERE created_at < now() - interval '7 days' AND ($1::uuid IS NULL OR community_id = $1)`,
    [communityId],
  );

export async function sweepUnusedUploads({ db, storage }) {
  for (const communityId of new Set((await findAbandoned(db, null)).map((file) => file.communityId))) {
    await db.transaction(async (tx) => {
      // Posts take their attachments under this lock.
      await lockCommunity(tx, communityId);
      const fileIds = (await findAbandoned(tx, communityId)).map(({ id }) => id);
      await storage.remove(tx, communityId, fileIds);
    });
  }
}

export const attachmentRoutes = [
  {
    method: 'post',
    path: '/attachments',
    access: 'leader',
    summary: "Upload a photo or PDF, to be named in a post's attachmentIds within 7 days",
    readBody: receiveUpload('file', { prepare: makeSmallPhoto }),
    upload: 'file',
    status: 201,
    handle: asLeader(async ({ storage, member, req: { upload } }, tx) => {
      if (upload.mimeType !== 'application/pdf' && !isShownInline(upload.mimeType))
        throw new Refusal(400, 'attachment_kind');
      const file = await storage.keep(tx, member, 'post', upload);
      await keepSmallPhoto(tx, upload);
      return file;
    }),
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
        prepared(`
          SELECT $1::uuid FROM member_posts
          WHERE post_id = (SELECT post_id FROM post_attachments WHERE file_id = $1) AND membership_id = $2
          UNION ALL
          SELECT id FROM unused_uploads WHERE id = $1 AND uploader_id = $2`),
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
    access: 'leader',
    summary: "Delete the caller's own upload that no post uses",
    handle: asLeader(async ({ storage, member, params }, tx) => {
      const fileId = await tx.value('SELECT id FROM unused_uploads WHERE id = $1 AND uploader_id = $2', [
        params.attachmentId,
        member.id,
      ]);
      await storage.remove(tx, member.communityId, [found(fileId)]);
    }),
  },
];
