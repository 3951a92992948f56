import { comparisonKey, inHiragana } from './text.js';

export const POST_TYPES = ['announcement', 'survey', 'vote', 'recruitment', 'safety'];
/** These have options, and are "unanswered" until the member chooses. */
export const QUESTION_TYPES = ['survey', 'vote', 'safety'];
/** With fewer, the counts would show how each person voted. */
export const MIN_ANONYMOUS_AUDIENCE = 3;

export const isQuestion = (post) => QUESTION_TYPES.includes(post.type);

export const isUnanswered = (post) =>
  isQuestion(post) && post.targeted && post.status === 'open' && !post.myResponse;

/** Every field of a post's input: those left out are filled in, and those its type does not use are emptied. */
export const contentOf = (post) => ({
  type: post.type,
  title: post.title,
  body: post.body ?? '',
  audienceAll: Boolean(post.audienceAll),
  audienceGroupIds: post.audienceAll ? [] : [...post.audienceGroupIds].sort(),
  options: isQuestion(post) ? post.options.map(({ label }) => ({ label })) : [],
  multiSelect: post.type === 'survey' && Boolean(post.multiSelect),
  anonymous: post.type === 'vote' && Boolean(post.anonymous),
  capacity: post.type === 'recruitment' ? (post.capacity ?? null) : null,
  deadline: post.deadline ?? null,
  urgent: Boolean(post.urgent),
  pinned: Boolean(post.pinned),
  scheduledFor: post.scheduledFor ?? null,
  attachmentIds: post.attachmentIds ?? post.attachments?.map((file) => file.id) ?? [],
});

/** The fields of `after` that differ from `before`. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );

/** Reads katakana as hiragana, so that a word is found before the keyboard has converted it. */
const searchForm = (words) => inHiragana(comparisonKey(words));

/** Keys hold no white space, so no word matches across two parts. */
export const searchKeyOf = ({ title, body, options }) =>
  [title, body, ...options.map(({ label }) => label)].map(searchForm).join(' ');

export const searchWords = (search = '') => search.split(/\s+/).map(searchForm).filter(Boolean);
