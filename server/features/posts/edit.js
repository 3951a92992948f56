import { postInput, postTiming } from '../../../domain/postInputs.js';
import { contentOf, differences } from '../../../domain/posts.js';
import { Refusal } from '../../platform/refusal.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { requireLiveGroups } from '../members/groups.js';
import { setAttachments } from './attachments.js';
import { emitUpdate, lockPost } from './changes.js';
import { CONTENT_COLUMNS, contentValues } from './publish.js';
import { findPost, readPost } from './read.js';
import { forgetOutdatedReads } from './readMarks.js';
import { requireEnoughVoters } from './recipients.js';
import { release } from './schedule.js';

/** Changing only these leaves what readers were told as it was, so the post is not marked as edited. */
const QUIET_FIELDS = ['pinned', 'audienceGroupIds'];

const without = (items, others) => items.filter((item) => !others.includes(item));

async function requireAllowedOnceOut(tx, post, changes, notifyAgain) {
  const changed = Object.keys(changes);
  const touches = (...names) => names.some((name) => changed.includes(name));
  if (post.status === 'closed' && (notifyAgain || without(changed, ['pinned']).length > 0))
    throw new Refusal(409, 'closed_to_edits');
  if (touches('type', 'anonymous', 'scheduledFor')) throw new Refusal(409, 'fixed_at_publication');
  const dropped = without(post.audienceGroupIds, changes.audienceGroupIds ?? post.audienceGroupIds);
  if (touches('audienceAll') || dropped.length > 0) throw new Refusal(409, 'only_add_groups');
  if (!touches('options', 'multiSelect', 'capacity')) return;
  const answers = await tx.value('SELECT count(*) FROM responses WHERE post_id = $1', [post.id]);
  if (answers > 0 && touches('options', 'multiSelect')) throw new Refusal(409, 'options_fixed');
  if (changes.capacity && changes.capacity < answers)
    throw new Refusal(409, 'capacity_below_applicants', { min: answers });
}

async function logCorrection(
  tx,
  member,
  { title, pinned },
  { reworded, addedGroupIds, notifyAgain, changes },
) {
  const actions = [
    reworded && 'post_edited',
    addedGroupIds.length > 0 && 'post_groups_added',
    notifyAgain && 'post_notified_again',
    'pinned' in changes && (pinned ? 'post_pinned' : 'post_unpinned'),
  ];
  for (const action of actions.filter(Boolean)) await logAction(tx, member, action, { title });
}

async function followReschedule(context, tx, post) {
  await requireEnoughVoters(tx, post);
  const action = post.scheduledFor ? 'post_rescheduled' : 'post_published';
  await logAction(tx, context.member, action, { title: post.title });
  if (post.scheduledFor) emitUpdate(context, tx, post);
  else await release(context, tx, post.id);
}

export function editPost(context) {
  const { db, member, params, t } = context;
  const { notifyAgain, ...asked } = context.body;
  return db.transaction(async (tx) => {
    const before = await lockPost(tx, member, params.postId);
    const isOut = before.publishedAt !== null;
    const content = contentOf(validate(postInput, { ...contentOf(before), ...asked }, t));
    const changes = differences(contentOf(before), content);
    const addedGroupIds = without(content.audienceGroupIds, before.audienceGroupIds);
    const reworded = without(Object.keys(changes), QUIET_FIELDS).length > 0;

    if (isOut) await requireAllowedOnceOut(tx, before, changes, notifyAgain);
    validate(postTiming, isOut ? changes : content, t);
    await requireLiveGroups(tx, member.communityId, addedGroupIds);

    await tx.run(
      `WITH dropped AS (DELETE FROM post_groups WHERE post_id = $14 AND group_id <> ALL($16)),
       added AS (
         INSERT INTO post_groups (community_id, post_id, group_id) SELECT $15, $14, unnest($16)
         ON CONFLICT DO NOTHING)
       UPDATE posts SET (${CONTENT_COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13),
         held_because = NULL, edited_at = CASE WHEN $17 THEN statement_timestamp() ELSE edited_at END
       WHERE id = $14`,
      [
        ...contentValues(content, before.options),
        before.id,
        member.communityId,
        content.audienceGroupIds,
        isOut && reworded,
      ],
    );

    if (changes.attachmentIds) await setAttachments(context, tx, before.id, changes.attachmentIds);

    const post = await readPost(tx, before.id);
    if (isOut) {
      await logCorrection(tx, member, post, { reworded, addedGroupIds, notifyAgain, changes });
      if (notifyAgain) await forgetOutdatedReads(context, tx, post.id);
      await context.announce(tx, 'postEdited', { post, notifyAgain, addedGroupIds });
      emitUpdate(context, tx, post);
    } else {
      await followReschedule(context, tx, post);
    }
    return findPost(tx, member, post.id);
  });
}
