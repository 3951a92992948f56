import { postInput, postTiming } from '../../../domain/postInputs.js';
import { contentOf, differences } from '../../../domain/posts.js';
import { slotsOf, wordingOf } from '../../../domain/questions.js';
import { Refusal } from '../../platform/refusal.js';
import { requireRevision } from '../../platform/revision.js';
import { validate } from '../../platform/validate.js';
import { logAction } from '../members/actionLog.js';
import { setAttachments } from './attachments.js';
import {
  addAudience,
  dropAudience,
  hasArchivedGroup,
  requireAnswerable,
  requireMayAddress,
} from './audience.js';
import { savePost, saveSearchKey, settleContent } from './content.js';
import { emitUpdate } from './events.js';
import { asManager } from './manage.js';
import { announcePublished, presentSaved } from './publish.js';
import { readPost } from './read.js';
import { forgetOutdatedReads } from './readMarks.js';

/** Changing only these leaves what readers were told as it was, so the post is not marked as edited. */
const QUIET_FIELDS = [
  'pinned',
  'audienceGroupIds',
  'audienceMemberIds',
  'leadersHelp',
  'countsShown',
  'remindBeforeDeadline',
  'language',
];

const without = (items, others) => items.filter((item) => !others.includes(item));

/** What a request would make of the post: its whole `content`, and the `changes` from `before`. */
function readEdit(before, { countsShown = before.countsShown, ...asked }, t) {
  const input = { ...contentOf(before), ...asked };
  if (asked.options?.length && !asked.questions && input.type !== 'recruitment') input.questions = [];
  // An edit that was open while the post went out still holds the sending time.
  if (before.publishedAt && asked.scheduledFor <= new Date().toISOString()) input.scheduledFor = null;
  const content = settleContent(validate(postInput, input, t), {
    t,
    byLeader: before.byLeader,
    earlierQuestions: before.questions,
  });
  const changes = differences(
    { ...contentOf(before), countsShown: before.countsShown },
    { ...contentOf(content), countsShown },
  );
  const compared = (field) => [
    without(content[field], before[field]),
    without(before[field], content[field]),
  ];
  const [addedGroupIds, droppedGroupIds] = compared('audienceGroupIds');
  const [addedMemberIds, droppedMemberIds] = compared('audienceMemberIds');
  return { content, changes, addedGroupIds, droppedGroupIds, addedMemberIds, droppedMemberIds };
}

function requireAllowedOnceOut(before, { content, changes, droppedGroupIds, droppedMemberIds }, isAnswered) {
  const touches = (...names) => names.some((name) => name in changes);
  if (touches('type', 'anonymous', 'answerPer', 'scheduledFor'))
    throw new Refusal(409, 'fixed_at_publication');
  if (touches('audienceAll') || droppedGroupIds.length > 0 || droppedMemberIds.length > 0)
    throw new Refusal(409, 'only_add_groups');
  if (!isAnswered) return;
  if (wordingOf(content.questions) !== wordingOf(before.questions)) throw new Refusal(409, 'options_fixed');
  // Those who have answered were told who would see it.
  if (changes.leadersHelp) throw new Refusal(409, 'leaders_help_too_late');
  const limits = [
    { capacity: changes.capacity, taken: before.responders },
    ...slotsOf(content).map(({ id, capacity }) => ({ capacity, taken: before.taken[id] })),
  ];
  const overfull = limits.find(({ capacity, taken }) => capacity && capacity < taken);
  if (overfull) throw new Refusal(409, 'capacity_below_applicants', { min: overfull.taken });
}

async function saveEdit(context, tx, postId, edit) {
  const { content, changes } = edit;
  await savePost(tx, context.member, postId, content);
  await dropAudience(tx, postId, edit.droppedGroupIds, edit.droppedMemberIds);
  await addAudience(tx, context.member, postId, edit.addedGroupIds, edit.addedMemberIds);
  if (changes.attachmentIds) await setAttachments(context, tx, postId, changes.attachmentIds);
  const post = await readPost(tx, postId);
  await saveSearchKey(tx, post);
  return post;
}

async function reschedule(context, tx, before, edit, { revision }) {
  if (Object.keys(edit.changes).length === 0 && !before.heldBecause) return;
  requireRevision(before, revision);
  validate(postTiming, edit.content, context.t);
  const post = await saveEdit(context, tx, before.id, edit);
  if (await hasArchivedGroup(tx, post)) throw new Refusal(400, 'unknown_group');
  await requireAnswerable(tx, post);
  const action = post.publishedAt ? 'post_published' : 'post_rescheduled';
  await logAction(tx, context.member, action, { title: post.title });
  await (post.publishedAt ? announcePublished : emitUpdate)(context, tx, post);
}

async function logCorrection(
  tx,
  member,
  post,
  { changes, addedGroupIds, addedMemberIds },
  { reworded, notifies },
) {
  const actions = [
    reworded && 'post_edited',
    addedGroupIds.length > 0 && 'post_groups_added',
    addedMemberIds.length > 0 && 'post_people_added',
    notifies && 'post_notified_again',
    'pinned' in changes && (post.pinned ? 'post_pinned' : 'post_unpinned'),
    'leadersHelp' in changes && (post.leadersHelp ? 'post_leaders_asked' : 'post_leaders_excused'),
    'countsShown' in changes && (post.countsShown ? 'post_counts_shown' : 'post_counts_hidden'),
  ];
  for (const action of actions.filter(Boolean)) await logAction(tx, member, action, { title: post.title });
}

async function correct(context, tx, before, edit, { revision, notifyAgain }) {
  const { changes, addedGroupIds, addedMemberIds } = edit;
  const changed = Object.keys(changes);
  const { correctionUntold, isAnswered } = await tx.one(
    `SELECT correction_untold, EXISTS (SELECT FROM responses WHERE post_id = $1) AS is_answered
     FROM posts WHERE id = $1`,
    [before.id],
  );
  const reworded = without(changed, QUIET_FIELDS).length > 0;
  // Each correction is announced once, so a save that is repeated sends nothing more.
  const notifies = notifyAgain && (reworded || correctionUntold);

  if (before.status === 'closed' && (notifyAgain || without(changed, ['pinned', 'countsShown']).length > 0))
    throw new Refusal(409, 'closed_to_edits');
  if (notifyAgain && !notifies && changed.length === 0 && revision === before.revision)
    throw new Refusal(409, 'nothing_to_announce');
  if (changed.length === 0 && !notifies) return;
  requireRevision(before, revision);
  requireAllowedOnceOut(before, edit, isAnswered);
  validate(postTiming, changes, context.t);

  await tx.run(
    `UPDATE posts SET edited_at = CASE WHEN $2 THEN statement_timestamp() ELSE edited_at END,
       correction_untold = $3, counts_shown = $4 WHERE id = $1`,
    [
      before.id,
      reworded,
      !notifies && (reworded || correctionUntold),
      changes.countsShown ?? before.countsShown,
    ],
  );
  const post = await saveEdit(context, tx, before.id, edit);
  await logCorrection(tx, context.member, post, edit, { reworded, notifies });
  if (notifies) await forgetOutdatedReads(context, tx, post.id);
  const madeUrgent = changes.urgent === true;
  await context.announce(tx, 'postEdited', {
    post,
    notifyAgain: notifies,
    addedGroupIds,
    addedMemberIds,
    madeUrgent,
  });
  await emitUpdate(context, tx, post);
}

export const editPost = asManager(async (context, tx, before) => {
  const { member, t } = context;
  const { revision, notifyAgain, ...asked } = context.body;
  const edit = readEdit(before, asked, t);
  requireMayAddress(member, edit.content);
  if ('countsShown' in edit.changes) {
    if (!before.can.showCounts) throw new Refusal(403, 'admin_only');
    if (before.status !== 'closed' || before.type === 'announcement')
      throw new Refusal(409, 'counts_after_close');
  }
  await (before.publishedAt ? correct : reschedule)(context, tx, before, edit, { revision, notifyAgain });
  // A repeat of "send now" gets the same reply as the first.
  const wasToGoOut = !before.publishedAt || asked.scheduledFor === null;
  return presentSaved(tx, member, before.id, wasToGoOut && !edit.content.scheduledFor);
});
