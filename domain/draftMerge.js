import { wordingOf } from './questions.js';

// An edit meets a post that has changed since it was begun. Each of these is a draft (postDraft.js):
// `before` is what the edit began from, `typed` is the edit, and `saved` is the post as it is now.

const ASKING = ['questions', 'options', 'multiSelect'];
const LISTS = ['attachments', 'audienceGroupIds', 'audienceMemberIds'];
const FIXED_ONCE_OUT = ['type', 'anonymous', 'answerPer', 'scheduledFor', 'audienceAll'];

// A part is one field, except that the ways of writing questions stand or fall together, as `questions`.
const partsOf = (draft) => Object.keys(draft).filter((name) => !ASKING.slice(1).includes(name));

export const partOf = (draft, part) =>
  Object.fromEntries((part === 'questions' ? ASKING : [part]).map((name) => [name, draft[name]]));

const agree = (one, other, part) => JSON.stringify(partOf(one, part)) === JSON.stringify(partOf(other, part));

/** The parts that someone else has saved. What the edit holds already is no news: its reply may have been lost. */
export const newsIn = ({ before, typed, saved }) =>
  partsOf(saved).filter((part) => !agree(before, saved, part) && !agree(typed, saved, part));

function mergeList(before, typed, saved, mayShrink) {
  const isIn = (list) => (item) => list.some((other) => (other.id ?? other) === (item.id ?? item));
  const kept = saved.filter((item) => !mayShrink || isIn(typed)(item) || !isIn(before)(item));
  return [...kept, ...typed.filter((item) => !isIn(before)(item) && !isIn(saved)(item))];
}

const askedIn = ({ questions, options, multiSelect }) =>
  wordingOf(questions.length > 0 ? questions : [{ kind: multiSelect, options }]);

function isFixed(part, { typed, saved }, { isOut, isAnswered }) {
  if (part === 'questions') return isAnswered && askedIn(typed) !== askedIn(saved);
  if (part === 'leadersHelp') return isAnswered && !saved.leadersHelp;
  return isOut && FIXED_ONCE_OUT.includes(part);
}

/**
 * Moves an edit onto the saved post, and gives its new `before` and `typed`. Untouched parts follow the post,
 * as do those that can no longer change, and lists take both sides' changes. A part that both have rewritten
 * keeps what was typed, and stays in `newsIn` until the writer has chosen.
 */
export function mergeEdit(drafts, state) {
  const { before, typed, saved } = drafts;
  const news = newsIn(drafts);
  const merged = { before: { ...saved }, typed: { ...typed } };
  for (const part of partsOf(saved)) {
    if (agree(before, typed, part) || isFixed(part, drafts, state))
      Object.assign(merged.typed, partOf(saved, part));
    else if (LISTS.includes(part)) {
      const mayShrink = part === 'attachments' || !state.isOut;
      merged.typed[part] = mergeList(before[part], typed[part], saved[part], mayShrink);
    } else if (news.includes(part)) Object.assign(merged.before, partOf(before, part));
  }
  return merged;
}

/** A `before` for an edit that was kept without one. It removes nothing, and overwrites nothing unasked. */
export const unknownBefore = (saved, changes) => ({
  ...saved,
  ...Object.fromEntries(Object.keys(changes).map((name) => [name, LISTS.includes(name) ? [] : 'unknown'])),
});
