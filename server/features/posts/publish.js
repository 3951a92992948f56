import { randomUUID } from 'node:crypto';
import { postTiming } from '../../../domain/postInputs.js';
import { contentOf } from '../../../domain/posts.js';
import { lockAs } from '../../platform/communityLock.js';
import { prepared } from '../../platform/database/queries.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { setAttachments } from './attachments.js';
import { addAudience, requireAnswerable, requireMayAddress } from './audience.js';
import { savePost, saveSearchKey, settleContent } from './content.js';
import { emitNew, emitUpdate } from './events.js';
import { findPost, readPost } from './read.js';

const IS_SENT_TO_ANYONE = prepared('SELECT true FROM post_audience($1) WHERE has_account LIMIT 1');

/** The reply to whoever has just saved a post, which says so if it went out and nobody could be notified. */
export async function presentSaved(db, member, postId, wentOut) {
  const post = await findPost(db, member, postId);
  return wentOut && !post.targeted && !(await db.value(IS_SENT_TO_ANYONE, [postId]))
    ? { ...post, reachesNobody: true }
    : post;
}

const MARK_READ_BY_AUTHOR = prepared(`
  INSERT INTO post_reads (community_id, post_id, membership_id)
  SELECT community_id, post_id, membership_id FROM post_member_pairs
  WHERE post_id = $1 AND membership_id = $2 AND addressed`);

/** Tells other features, and after the commit open screens, that the post has gone out. */
export async function announcePublished(services, tx, { id, communityId, authorId, type, urgent }) {
  // Side by side, so that the database has work in hand while each waits for a reply.
  await Promise.all([
    services.announce(tx, 'postPublished', { post: { id, communityId, type, urgent } }),
    tx.send(MARK_READ_BY_AUTHOR, [id, authorId]),
    readPost(tx, id).then((post) => emitNew(services, tx, post)),
  ]);
}

const FIND_EARLIER_TRY = prepared(
  'SELECT id, client_digest, retracted_at FROM posts WHERE community_id = $1 AND client_id = $2',
);

/** The id of the post that an earlier try with this client id made, if there was one. */
async function findEarlierTry(tx, member, { clientId, clientDigest }) {
  const earlier = await tx.one(FIND_EARLIER_TRY, [member.communityId, clientId]);
  if (earlier && (earlier.retractedAt || earlier.clientDigest !== clientDigest))
    throw new Refusal(409, 'already_posted');
  return earlier?.id;
}

/** Publishes or schedules `body`, as parsed by `postInput`, and gives its id. `member` comes from `lockAs`. */
export async function createPost(context, tx, member, body) {
  const { t } = context;
  const content = settleContent(body, { t, byLeader: !member.isAdmin });
  requireMayAddress(member, content);
  const origin = body.clientId && {
    clientId: body.clientId,
    clientDigest: digest(JSON.stringify(contentOf(content))),
  };
  const earlierId = origin && (await findEarlierTry(tx, member, origin));
  if (earlierId) return earlierId;
  validate(postTiming, content, t);

  const post = { ...content, id: randomUUID(), communityId: member.communityId, authorId: member.id };
  await savePost(tx, member, post.id, content, origin);
  await addAudience(tx, member, post.id, post.audienceGroupIds, post.audienceMemberIds);
  if (post.attachmentIds.length > 0) {
    await setAttachments({ ...context, member }, tx, post.id, post.attachmentIds);
    await saveSearchKey(tx, await readPost(tx, post.id));
  }
  await requireAnswerable(tx, post);
  await logAction(tx, member, post.scheduledFor ? 'post_scheduled' : 'post_published', { title: post.title });
  if (post.scheduledFor) await emitUpdate(context, tx, await readPost(tx, post.id));
  else await announcePublished(context, tx, post);
  return post.id;
}

export async function publishPost(context) {
  const { db, body } = context;
  // The author's own view is read after the commit, so that the audience does not wait for it.
  const postId = await db.plannedOnce(async (tx) =>
    createPost(context, tx, await lockAs(tx, context.member, 'leader'), body),
  );
  return presentSaved(db, context.member, postId, !body.scheduledFor);
}
