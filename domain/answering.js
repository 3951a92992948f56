import { answersOf, readAnswers } from './answers.js';
import { capacityAtHome, capacityToAnswer, postPowers } from './policy.js';
import { slotsOf } from './questions.js';

// Whether a member may give, change or withdraw a response. `post` is as that member sees it, and a
// `respondent` is `{id, householdId, groupIds, hasAccount, response}`.

const refused = (code, values) => ({ faults: [{ code, values }] });

/** Why the post takes no answer from anyone now, if so. */
export function whyNotAnswerable(post) {
  if (post.type === 'announcement') return 'takes_no_answers';
  if (!post.publishedAt) return 'post_not_out';
  return post.status === 'closed' ? 'answers_closed' : undefined;
}

/** A household's or child's secret ballot is known only to the adult who cast it. */
const isSecretFrom = (member, post, { savedBy }) =>
  post.anonymous && Boolean(savedBy) && savedBy.id !== member.id;

/** What someone else entered for a housemate is that housemate's personal answer. It can be replaced, but not read. */
const isHousematesAnswer = (member, post, respondent) =>
  respondent.response?.via === 'entered' &&
  respondent.response.savedBy?.id !== member.id &&
  capacityAtHome(member, post, respondent) === 'entered' &&
  !capacityToAnswer(member, { ...post, targeted: false }, respondent);

const isSameResponse = (one, other) =>
  one.comment === other.comment &&
  [...one.optionIds].sort().join() === [...other.optionIds].sort().join() &&
  Object.keys({ ...one.written, ...other.written }).every((id) => one.written[id] === other.written[id]);

const isStale = (revision, saved) => revision !== undefined && (revision ?? 0) !== (saved?.revision ?? 0);

function whyNotTheirs(member, post, capacity, saved) {
  if (!capacity) return 'not_yours_to_answer';
  if (saved && isSecretFrom(member, post, saved)) return 'ballot_cast_by_other';
  return saved && capacity === 'entered' && saved.via !== 'entered' ? 'answered_themselves' : undefined;
}

/** A link may have been forwarded, so it casts no vote, and touches only what the same browser gave. */
function whyNotThroughLink(post, saved, { via, browserHash }) {
  if (via !== 'link') return undefined;
  if (post.type === 'vote') return 'vote_needs_sign_in';
  return saved && !(browserHash && saved.browserHash === browserHash) ? 'answered_elsewhere' : undefined;
}

/** Places that the respondent already holds stay theirs, and the rest are taken all together or not at all. */
function checkPlaces(post, saved, optionIds) {
  if (!saved && post.capacity && post.responders >= post.capacity) return refused('full');
  const full = slotsOf(post).find(
    ({ id, capacity }) =>
      capacity && optionIds.includes(id) && !saved?.optionIds.includes(id) && post.taken[id] >= capacity,
  );
  return full && refused('full', { context: 'slot', slot: full.label });
}

function commentFor(post, typed, saved) {
  if (post.anonymous) return null;
  if (typed === undefined) return saved?.comment ?? null;
  return typed?.trim() ? typed : null;
}

/**
 * Decides on `given`, as `responseInput` parses it. Gives `{faults}`, `{isRepeat}`, or the `response` to keep.
 * `via` is `app`, or `link` with the `browserHash` that tells its browser from others.
 */
export function checkAnswer({ member, post, respondent, given, via = 'app', browserHash }) {
  const saved = respondent.response;
  const capacity = capacityToAnswer(member, post, respondent);
  const obstacle =
    whyNotAnswerable(post) ??
    whyNotThroughLink(post, capacity && saved, { via, browserHash }) ??
    whyNotTheirs(member, post, capacity, saved);
  if (obstacle) return refused(obstacle);
  if (post.hasTooFewVoters && !saved) return refused('too_few_voters_left');

  const shown = isHousematesAnswer(member, post, respondent) ? null : saved;
  const { faults, optionIds, written } = readAnswers(post.questions, given);
  if (faults.length > 0) return { faults };
  const response = {
    optionIds,
    written,
    comment: commentFor(post, given.comment, shown),
    via: capacity === 'entered' ? 'entered' : via,
    ...(browserHash && { browserHash }),
  };
  const isSame = shown && isSameResponse(response, shown);
  // Confirming what was entered for them makes it their own.
  if (isSame && (saved.via !== 'entered' || capacity === 'entered')) return { isRepeat: true };
  if (!isSame && isStale(given.revision, saved)) return refused('stale');
  return checkPlaces(post, saved, optionIds) ?? { response };
}

/** Gives `{faults}`, `{isRepeat}` where there is nothing to withdraw, or a null `response`. */
export function checkWithdrawal({ member, post, respondent, given, via, browserHash }) {
  const saved = respondent.response;
  const capacity = capacityToAnswer(member, post, respondent);
  const isRelease = post.type === 'recruitment' && postPowers(member, post).releasePlaces;
  const obstacle =
    whyNotAnswerable(post) ??
    whyNotThroughLink(post, capacity && saved, { via, browserHash }) ??
    (!isRelease && whyNotTheirs(member, post, capacity, saved));
  if (obstacle) return refused(obstacle);
  if (!saved) return { isRepeat: true };
  if (isHousematesAnswer(member, post, respondent)) return refused('entered_by_other');
  return isStale(given.revision, saved) ? refused('stale') : { response: null };
}

export const presentResponse = (post, response) => ({
  optionIds: response.optionIds,
  answers: answersOf(post.questions, response),
  comment: response.comment,
  via: response.via,
  savedBy: response.savedBy,
  revision: response.revision,
  updatedAt: response.updatedAt,
});

/** A respondent as replies show them to a member who may answer for them. */
export function presentRespondent(member, post, respondent) {
  const { id, name, response } = respondent;
  const isHousemates = isHousematesAnswer(member, post, respondent);
  const isShown = response && !isHousemates && !isSecretFrom(member, post, response);
  return {
    id,
    name,
    own: capacityAtHome(member, post, respondent) === 'own',
    answered: Boolean(response),
    response: isShown ? presentResponse(post, response) : null,
    ...(isHousemates && { hiddenRevision: response.revision }),
  };
}
