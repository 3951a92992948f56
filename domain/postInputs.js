import { z } from 'zod';
import {
  calendarDate,
  clockTime,
  flag,
  id,
  idList,
  instant,
  pageQuery,
  problem,
  requiredText,
  revision,
  text,
} from './fields.js';
import { groupIdList } from './groups.js';
import { LIMITS } from './limits.js';
import { allowsLeadersHelp, isQuestion, POST_TYPES } from './posts.js';
import { ANSWER_PER, isChoice, QUESTION_KINDS } from './questions.js';
import { isBlank } from './text.js';

const capacity = z.int().min(1).max(LIMITS.membersPerCommunity).nullable();

const option = z.object({
  label: requiredText(LIMITS.optionLabel),
  capacity: capacity.optional(),
  needsHelp: z.boolean().optional(),
});

const question = z.object({
  label: text(LIMITS.questionLabel).optional(),
  kind: z.enum(QUESTION_KINDS),
  required: z.boolean().optional(),
  options: z.array(option).max(LIMITS.slots).optional(),
});

const sharePart = z.int().min(1).max(100);

const quorum = z
  .object({ numerator: sharePart, denominator: sharePart, moreThan: z.boolean().optional() })
  .refine(
    ({ numerator, denominator, moreThan }) => (moreThan ? numerator < denominator : numerator <= denominator),
    problem('validation.quorumOutOfReach'),
  );

const event = z
  .object({
    date: calendarDate,
    time: clockTime.nullish(),
    endTime: clockTime.nullish(),
    place: text(LIMITS.title).nullish(),
  })
  .refine(
    ({ time, endTime }) => !endTime || (time && time < endTime),
    problem('validation.endBeforeStart', {}, ['endTime']),
  );

const fields = {
  type: z.enum(POST_TYPES),
  title: requiredText(LIMITS.title),
  body: text(LIMITS.body),
  language: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/)
    .nullable(),
  audienceAll: z.boolean(),
  audienceGroupIds: groupIdList,
  audienceMemberIds: idList(LIMITS.chosenPeople),
  options: z.array(option).max(LIMITS.slots),
  multiSelect: z.boolean(),
  questions: z.array(question).max(LIMITS.questions),
  answerPer: z.enum(ANSWER_PER),
  quorum: quorum.nullable(),
  anonymous: z.boolean(),
  leadersHelp: z.boolean().nullable(),
  capacity,
  deadline: instant.nullable(),
  remindBeforeDeadline: z.boolean(),
  event: event.nullable(),
  urgent: z.boolean(),
  pinned: z.boolean(),
  scheduledFor: instant.nullable(),
  attachmentIds: idList(LIMITS.attachmentsPerPost),
};

const reporter = (context) => (key, path, values) =>
  context.addIssue({ code: 'custom', ...problem(`validation.${key}`, values, path) });

function checkNoRepeats(items, key, path, report) {
  const labels = items.map(({ label = '' }) => label.trim());
  labels.forEach((label, index) => {
    if (label && labels.indexOf(label) < index) report(key, [...path, index, 'label']);
  });
}

function checkOptions(type, options = [], path, report) {
  const areSlots = type === 'recruitment';
  const min = areSlots ? 1 : LIMITS.minOptions;
  if (options.length < min) report('tooFew', path, { min });
  if (!areSlots && options.length > LIMITS.maxOptions) report('tooMany', path, { max: LIMITS.maxOptions });
  checkNoRepeats(options, 'repeatedOption', path, report);
  // Dropping this quietly would let any number of people take a place that was meant to be limited.
  const limited = areSlots ? -1 : options.findIndex((each) => each.capacity);
  if (limited >= 0) report('onlySlotsLimited', [...path, limited, 'capacity']);
}

function checkQuestions({ type, questions }, report) {
  if (type === 'recruitment' && questions.length > 1) report('tooMany', ['questions'], { max: 1 });
  checkNoRepeats(questions, 'repeatedQuestion', ['questions'], report);
  questions.forEach((each, index) => {
    const at = (field) => ['questions', index, field];
    if (questions.length > 1 && isBlank(each.label ?? '')) report('required', at('label'));
    if (isChoice(each)) checkOptions(type, each.options, at('options'), report);
    else if (type === 'vote' || type === 'recruitment') report('choicesOnly', at('kind'));
  });
}

function checkWhole(post, context) {
  const report = reporter(context);
  if (!post.audienceAll && !post.audienceGroupIds?.length && !post.audienceMemberIds?.length)
    report('noAudience', ['audienceGroupIds']);
  else if (post.leadersHelp && !allowsLeadersHelp(post)) report('noLeadersHelp', ['leadersHelp']);
  // Dropping this quietly would collect names under a promise of secrecy.
  if (post.anonymous && post.type !== 'vote') report('onlyVotesAnonymous', ['anonymous']);
  if (post.type === 'announcement') return;
  if (!post.deadline) report('required', ['deadline']);
  if (post.questions?.length) checkQuestions(post, report);
  else if (isQuestion(post) && (post.type !== 'safety' || post.options))
    checkOptions(post.type, post.options, ['options'], report);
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

export const postChanges = anyFields.extend({
  countsShown: z.boolean().optional(),
  notifyAgain: z.boolean().default(false),
  revision,
});

export const closeInput = z.object({ revision });

/** `scheduled` says that the caller means to cancel a post that has not gone out. */
export const retractQuery = z.object({ revision, scheduled: flag.optional() });

export const audienceInput = z.object({
  audienceAll: fields.audienceAll.default(false),
  audienceGroupIds: fields.audienceGroupIds.default([]),
  audienceMemberIds: fields.audienceMemberIds.default([]),
});

export const feedQuery = pageQuery.extend({
  type: fields.type.optional(),
  unread: flag.optional(),
  unanswered: flag.optional(),
  pinned: flag.optional(),
  upcoming: flag.optional(),
  search: text(LIMITS.title).optional(),
});

/** `small` asks for a photo's lighter copy, where it has one. */
export const attachmentQuery = z.object({ small: flag.optional() });
