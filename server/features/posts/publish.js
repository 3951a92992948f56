import { randomUUID } from 'node:crypto';
import { postTiming } from '../../../domain/postInputs.js';
import { contentOf, isQuestion, searchKeyOf } from '../../../domain/posts.js';
import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { requireLiveGroups } from '../members/groups.js';
import { setAttachments } from './attachments.js';
import { audienceRooms } from './audience.js';
import { emitUpdate } from './changes.js';
import { findPost, POST_COLUMNS, readPost } from './read.js';
import { requireEnoughVoters } from './recipients.js';

export const CONTENT_COLUMNS = `type, title, body, audience_all, questions, answer_per, anonymous, capacity,
  deadline, urgent, pinned, scheduled_for, search_key`;

/** A reworded option gets a new id, so that an answer from a screen showing the old words is refused. */
const withIds = (options, earlier) =>
  options.map(({ label }) => earlier.find((option) => option.label === label) ?? { id: randomUUID(), label });

export const contentValues = (content, earlierOptions = []) => [
  content.type,
  content.title,
  content.body,
  content.audienceAll,
  JSON.stringify(
    content.options.length === 0
      ? []
      : [
          {
            id: randomUUID(),
            label: '',
            kind: content.multiSelect ? 'multiple' : 'single',
            required: true,
            options: withIds(content.options, earlierOptions),
          },
        ],
  ),
  'member',
  content.anonymous,
  content.capacity,
  content.deadline,
  content.urgent,
  content.pinned,
  content.scheduledFor,
  searchKeyOf(content),
];

// One statement saves the post, its groups and the author's own read mark, and reads the post back.
const INSERT_POST = prepared(`
  WITH p AS (
    INSERT INTO posts (
      ${CONTENT_COLUMNS}, community_id, author_id, client_id, client_digest, published_at, feed_position)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17,
      CASE WHEN $12::timestamptz IS NULL THEN statement_timestamp() END,
      CASE WHEN $12::timestamptz IS NULL THEN nextval('feed_positions') END)
    ON CONFLICT (community_id, client_id) DO NOTHING RETURNING *
  ), aimed AS (
    INSERT INTO post_groups (community_id, post_id, group_id)
    SELECT p.community_id, p.id, g.id FROM p JOIN groups g USING (community_id) WHERE g.id = ANY($18)
  ), seen AS (
    INSERT INTO post_reads (community_id, post_id, membership_id)
    SELECT community_id, id, author_id FROM p WHERE published_at IS NOT NULL AND (audience_all OR EXISTS (
      SELECT FROM membership_groups WHERE membership_id = author_id AND group_id = ANY($18)))
    RETURNING post_id
  )
  SELECT ${POST_COLUMNS}, EXISTS (SELECT FROM seen) AS targets_author FROM p`);

const asNew = (post, targeted) => ({
  ...post,
  targeted,
  unread: targeted,
  unanswered: targeted && isQuestion(post),
  myResponse: null,
});

/** Tells other features, and after the commit open screens, that the post has gone out. */
export async function announcePublished({ announce, realtime }, tx, post) {
  tx.afterCommit(() => {
    const audience = audienceRooms(post);
    realtime.emit(audience, 'post:new', asNew(post, true));
    if (!post.audienceAll)
      realtime.emit([rooms.admins(post.communityId)], 'post:new', asNew(post, false), { except: audience });
  });
  await announce(tx, 'postPublished', { post });
}

async function findEarlierTry(tx, member, clientId, contentDigest) {
  const postId = await tx.value(
    'SELECT id FROM posts WHERE community_id = $1 AND client_id = $2 AND client_digest = $3 AND retracted_at IS NULL',
    [member.communityId, clientId, contentDigest],
  );
  if (!postId) throw new Refusal(409, 'already_posted');
  return findPost(tx, member, postId);
}

/** Publishes or schedules `body`, as parsed by `postInput`. `context` is a route handler's. */
export async function createPost(context, tx, member, body) {
  const { t } = context;
  const options =
    body.options ?? t('posts.safetyOptions', { returnObjects: true }).map((label) => ({ label }));
  const content = contentOf({ ...body, options });
  const { attachmentIds, audienceGroupIds, scheduledFor, title } = content;
  const contentDigest = body.clientId && digest(JSON.stringify(content));

  await lockCommunity(tx, member.communityId);
  const origin = [member.communityId, member.id, body.clientId, contentDigest];
  const saved = await tx.one(INSERT_POST, [...contentValues(content), ...origin, audienceGroupIds]);
  if (!saved) return findEarlierTry(tx, member, body.clientId, contentDigest);

  const { targetsAuthor, ...post } = { ...saved, audienceGroupIds };
  validate(postTiming, content, t);
  if (!post.audienceAll) await requireLiveGroups(tx, member.communityId, audienceGroupIds);
  await requireEnoughVoters(tx, post);
  if (attachmentIds.length > 0) {
    await setAttachments(context, tx, post.id, attachmentIds);
    post.attachments = (await readPost(tx, post.id)).attachments;
  }
  await logAction(tx, member, scheduledFor ? 'post_scheduled' : 'post_published', { title });
  if (scheduledFor) emitUpdate(context, tx, post);
  else await announcePublished(context, tx, post);
  return { ...asNew(post, targetsAuthor), unread: false };
}
