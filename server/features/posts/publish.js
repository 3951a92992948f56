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
export async function announcePublished(services, tx, post) {
  await tx.run(MARK_READ_BY_AUTHOR, [post.id, post.authorId]);
  await emitNew(services, tx, post);
  await services.announce(tx, 'postPublished', { post });
}

/** The id of the post that an earlier try with this client id made, if there was one. */
async function findEarlierTry(tx, member, { clientId, clientDigest }) {
  const earlier = await tx.one(
    'SELECT id, client_digest, retracted_at FROM posts WHERE community_id = $1 AND client_id = $2',
    [member.communityId, clientId],
  );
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

  const postId = randomUUID();
  const hasAttachments = content.attachmentIds.length > 0;
  await savePost(tx, member, postId, content, origin);
  await addAudience(tx, member, postId, content.audienceGroupIds, content.audienceMemberIds);
  if (hasAttachments) await setAttachments({ ...context, member }, tx, postId, content.attachmentIds);
  const post = await readPost(tx, postId);
  if (hasAttachments) await saveSearchKey(tx, post);
  await requireAnswerable(tx, post);
  await logAction(tx, member, post.publishedAt ? 'post_published' : 'post_scheduled', { title: post.title });
  await (post.publishedAt ? announcePublished : emitUpdate)(context, tx, post);
  return postId;
}

export async function publishPost(context) {
  const { db, body } = context;
  // The author's own view is read after the commit, so that the audience does not wait for it.
  const postId = await db.transaction(async (tx) =>
    createPost(context, tx, await lockAs(tx, context.member, 'leader'), body),
  );
  return presentSaved(db, context.member, postId, !body.scheduledFor);
}
