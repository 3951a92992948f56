import { isChoice, optionsOf, plainQuestion, soleChoiceOf } from './questions.js';
import { comparisonKey, inHiragana } from './text.js';

export const POST_TYPES = ['announcement', 'survey', 'vote', 'recruitment', 'safety'];
/** These ask something of everyone, and are "unanswered" until it is given. */
export const QUESTION_TYPES = ['survey', 'vote', 'safety'];
/** With fewer, the counts would show how each person voted. */
export const MIN_ANONYMOUS_AUDIENCE = 3;

/** How a post reads that uses none of these. Its `post:new` goes to a whole crowd, and so leaves them out. */
export const UNUSED_EXTRAS = {
  language: null,
  toChosenPeople: false,
  audienceMemberIds: [],
  questions: [],
  answerPer: 'member',
  quorum: null,
  byLeader: false,
  leadersHelp: false,
  countsShown: false,
  remindBeforeDeadline: false,
  event: null,
  taken: null,
};

export const isQuestion = (post) => QUESTION_TYPES.includes(post.type);

/** Leaders help with their own groups' people, so not with a secret ballot or a post only to chosen people. */
export const allowsLeadersHelp = (post) =>
  !post.anonymous && Boolean(post.audienceAll || post.audienceGroupIds?.length);

const optionContent = (type) => (option) => ({
  label: option.label,
  ...(type === 'recruitment' && { capacity: option.capacity ?? null }),
  ...(type === 'safety' && option.needsHelp !== undefined && { needsHelp: option.needsHelp }),
});

/** A lone, required choice with no words of its own is written as `options`, and anything more as `questions`. */
function askingOf({ type, questions, options, multiSelect }) {
  const nothing = { questions: [], options: [], multiSelect: false };
  if (type === 'announcement') return nothing;
  if (!questions?.length && type === 'recruitment') return nothing;
  const asked = (
    questions?.length ? questions : [plainQuestion(options ?? [], type === 'survey' && multiSelect)]
  ).map((question) => ({
    label: question.label ?? '',
    kind: question.kind,
    required: type === 'recruitment' || (question.required ?? true),
    options: isChoice(question) ? (question.options ?? []).map(optionContent(type)) : [],
  }));
  const sole = type !== 'recruitment' && soleChoiceOf(asked);
  const isPlain = sole && sole.label === '' && sole.required && (type === 'survey' || sole.kind === 'single');
  return isPlain
    ? { ...nothing, options: sole.options, multiSelect: sole.kind === 'multiple' }
    : { ...nothing, questions: asked };
}

/** The questions that content asks, in whichever way it writes them. */
export const questionsIn = ({ questions, options, multiSelect }) =>
  options.length > 0 ? [plainQuestion(options, multiSelect)] : questions;

const quorumContent = ({ numerator, denominator, moreThan }) => ({
  numerator,
  denominator,
  moreThan: Boolean(moreThan),
});

const eventContent = ({ date, time, endTime, place }) => ({
  date,
  time: time ?? null,
  endTime: endTime ?? null,
  place: place ?? '',
});

/**
 * Every field of a post's input: those left out are filled in, and those its type does not use are emptied.
 * `leadersHelp` is null where it is left to the default.
 */
export function contentOf(post) {
  const takesAnswers = post.type !== 'announcement';
  const audience = {
    audienceAll: Boolean(post.audienceAll),
    audienceGroupIds: post.audienceAll ? [] : [...(post.audienceGroupIds ?? [])].sort(),
    audienceMemberIds: post.audienceAll ? [] : [...(post.audienceMemberIds ?? [])].sort(),
    anonymous: post.type === 'vote' && Boolean(post.anonymous),
  };
  return {
    type: post.type,
    title: post.title,
    body: post.body ?? '',
    language: post.language ?? null,
    ...audience,
    ...askingOf(post),
    answerPer: (takesAnswers && post.answerPer) || 'member',
    quorum: post.type === 'vote' && post.quorum ? quorumContent(post.quorum) : null,
    leadersHelp: post.leadersHelp ? allowsLeadersHelp(audience) : (post.leadersHelp ?? null),
    capacity: post.type === 'recruitment' ? (post.capacity ?? null) : null,
    deadline: post.deadline ?? null,
    remindBeforeDeadline: takesAnswers && Boolean(post.remindBeforeDeadline),
    event: post.event ? eventContent(post.event) : null,
    urgent: Boolean(post.urgent),
    pinned: Boolean(post.pinned),
    scheduledFor: post.scheduledFor ?? null,
    attachmentIds: post.attachmentIds ?? post.attachments?.map((file) => file.id) ?? [],
  };
}

/** The fields of `after` that differ from `before`. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );

/** Reads katakana as hiragana, so that a word is found before the keyboard has converted it. */
const searchForm = (words) => inHiragana(comparisonKey(words));

/** Keys hold no white space, so no word matches across two parts. */
export const searchKeyOf = ({ title, body, questions = [], event, attachments = [] }) =>
  [
    title,
    body,
    ...[...questions, ...optionsOf(questions)].map(({ label }) => label),
    event?.place ?? '',
    ...attachments.map(({ name }) => name),
  ]
    .map(searchForm)
    .join(' ');

export const searchWords = (search = '') => search.split(/\s+/).map(searchForm).filter(Boolean);
