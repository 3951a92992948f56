import { isChoice, optionsOf, quorumNeeded, slotsOf, soleChoiceOf } from './questions.js';

// A post's `figures` are what the server counted for it, or for some of its groups:
// `{audienceSize, responders, shared, needHelp, withoutAccount, chosen: {optionId: n}, written: {questionId: {answered, sum}}}`.

export const helpOptionIds = (post) =>
  post.type === 'safety'
    ? optionsOf(post.questions).flatMap(({ id, needsHelp }) => (needsHelp ? [id] : []))
    : [];

/** How many must vote for a share of `{numerator, denominator, moreThan}`, and whether they have. */
export function quorumOf(share, { responders, audienceSize }) {
  const needed = quorumNeeded(share, audienceSize);
  return { ...share, needed, met: responders >= needed };
}

/** How many of each slot are taken, or null where there are no slots. */
export function slotsTaken(post, { chosen }) {
  const slots = slotsOf(post);
  return slots.length > 0 ? Object.fromEntries(slots.map(({ id }) => [id, chosen[id] ?? 0])) : null;
}

/** Whether a recruitment can take nobody else. */
export function isFull(post, { responders, chosen }) {
  if (post.type !== 'recruitment') return false;
  if (post.capacity && responders >= post.capacity) return true;
  const slots = slotsOf(post);
  return slots.length > 0 && slots.every(({ id, capacity }) => capacity && (chosen[id] ?? 0) >= capacity);
}

function questionCounts({ id, label, kind, options }, { chosen, written }, isSealed) {
  const { answered = 0, sum = 0 } = written[id] ?? {};
  return {
    id,
    label,
    kind,
    options: options.map((option) => ({
      ...option,
      count: isSealed ? null : (chosen[option.id] ?? 0),
    })),
    ...(!isChoice({ kind }) && { answered }),
    ...(kind === 'number' && { sum }),
  };
}

/** The numbers alone, which say nothing of any person. A quorum is of the whole, so a leader's share has none. */
export function countsOf(post, figures) {
  const questions = post.questions.map((question) => questionCounts(question, figures, post.isSealed));
  return {
    responders: figures.responders,
    audienceSize: figures.audienceSize,
    answerPer: post.answerPer,
    sealed: post.isSealed,
    quorum: post.quorum && !post.scope ? quorumOf(post.quorum, figures) : null,
    questions,
    options: soleChoiceOf(questions)?.options.map(({ id, label, count }) => ({ id, label, count })) ?? [],
  };
}

/** What those who follow a post up see. `scope` is the groups that it is cut to, or null. */
export const tallyOf = (post, figures, invited) => ({
  ...countsOf(post, figures),
  scope: post.scope,
  invited,
  withoutAccount: figures.withoutAccount,
  needHelp: figures.needHelp,
  taken: post.scope ? null : slotsTaken(post, figures),
});

/** What to call a respondent. One without a name has yet to give it, or has left and been erased. */
export const wordRespondent = (t, { displayName, hasLeft }) =>
  displayName || t(hasLeft ? 'common.formerMember' : 'members.unnamed');

/** What to call those who are in none of the groups that a post's results are split by. */
export function wordOthers(t, { audienceAll, toChosenPeople }) {
  if (audienceAll) return t('results.noGroup');
  return t(toChosenPeople ? 'results.outsideGroups' : 'results.otherGroups');
}
