import { z } from 'zod';
import { flag, id, idList, instant, pageQuery, problem, requiredText, text } from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { isQuestion, POST_TYPES } from './posts.js';

const fields = {
  type: z.enum(POST_TYPES),
  title: requiredText(LIMITS.title),
  body: text(LIMITS.body),
  audienceAll: z.boolean(),
  audienceGroupIds: groupIdList,
  options: z.array(z.object({ label: requiredText(LIMITS.optionLabel) })).max(LIMITS.maxOptions),
  multiSelect: z.boolean(),
  anonymous: z.boolean(),
  capacity: z.int().min(1).max(LIMITS.membersPerCommunity).nullable(),
  deadline: instant.nullable(),
  urgent: z.boolean(),
  pinned: z.boolean(),
  scheduledFor: instant.nullable(),
  attachmentIds: idList(LIMITS.attachmentsPerPost),
};

const reporter = (context) => (key, path, values) =>
  context.addIssue({ code: 'custom', ...problem(`validation.${key}`, values, path) });

function checkWhole(post, context) {
  const report = reporter(context);
  if (!post.audienceAll && !post.audienceGroupIds?.length) report('noAudience', ['audienceGroupIds']);
  if (post.type !== 'announcement' && !post.deadline) report('required', ['deadline']);
  // Dropping this quietly would collect names under a promise of secrecy.
  if (post.anonymous && post.type !== 'vote') report('onlyVotesAnonymous', ['anonymous']);
  if (!isQuestion(post) || (post.type === 'safety' && !post.options)) return;
  const labels = (post.options ?? []).map(({ label }) => label.trim());
  if (labels.length < LIMITS.minOptions) report('tooFew', ['options'], { min: LIMITS.minOptions });
  labels.forEach((label, index) => {
    if (label && labels.indexOf(label) < index) report('repeatedOption', ['options', index, 'label']);
  });
}

/** Apart from `postInput`, because a retry of what was already sent must succeed however late it comes. */
export function checkTiming({ deadline, scheduledFor }, context) {
  const report = reporter(context);
  const now = new Date().toISOString();
  if (scheduledFor && scheduledFor <= now) report('timePassed', ['scheduledFor']);
  if (deadline && deadline <= now) report('timePassed', ['deadline']);
  else if (deadline && scheduledFor && deadline <= scheduledFor)
    report('deadlineBeforeSending', ['deadline']);
}

export const postTiming = z.any().superRefine(checkTiming);

const anyFields = z.object(fields).partial();

export const postInput = anyFields
  .extend({ type: fields.type, title: fields.title, clientId: id.optional() })
  .superRefine(checkWhole);

export const postChanges = anyFields.extend({ notifyAgain: z.boolean().default(false) });

export const audienceInput = z.object({
  audienceAll: fields.audienceAll.default(false),
  audienceGroupIds: fields.audienceGroupIds.default([]),
});

export const feedQuery = pageQuery.extend({
  type: fields.type.optional(),
  unread: flag.optional(),
  unanswered: flag.optional(),
  pinned: flag.optional(),
  search: text(LIMITS.title).optional(),
});

/** `small` asks for a photo's lighter copy, where it has one. */
export const attachmentQuery = z.object({ small: flag.optional() });
