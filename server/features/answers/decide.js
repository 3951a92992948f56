import { randomUUID } from 'node:crypto';
import { checkAnswer, checkWithdrawal, whyNotAnswerable } from '../../../domain/answering.js';
import { capacityToAnswer, withoutPowers } from '../../../domain/policy.js';
import { refusalOf, refusalOfFaults } from './refusals.js';

// A request is `{memberId, entries, isWithdrawal, isSeveral, via, browserHash, t}`. An entry is a `responseInput`,
// with a `respondentId` unless it is for the member or their household.

export const respondentIdOf = (post, member, { respondentId }) =>
  respondentId ?? (post.answerPer === 'household' ? member.householdId : member.id);

/** The post with its places as they are once `before` is replaced by `after`. */
function withPlacesMoved(post, before, after) {
  if (post.type !== 'recruitment') return post;
  const taken = post.taken && { ...post.taken };
  for (const slotId of before?.optionIds ?? []) taken[slotId] -= 1;
  for (const slotId of after?.optionIds ?? []) taken[slotId] += 1;
  return { ...post, taken, responders: post.responders - Number(Boolean(before)) + Number(Boolean(after)) };
}

function stamped(response, member, { id: respondentId, response: saved, withdrawnRevision }) {
  const now = new Date().toISOString();
  return {
    ...response,
    id: saved?.id ?? randomUUID(),
    savedBy: respondentId === member.id ? null : { id: member.id, name: member.name },
    revision: (saved?.revision ?? withdrawnRevision) + 1,
    createdAt: saved?.createdAt ?? now,
    updatedAt: now,
  };
}

function missingRespondent(post, member, entry) {
  if (!entry.respondentId && post.answerPer === 'child') return { code: 'answer_each_child' };
  const isOwnHousehold = respondentIdOf(post, member, entry) === member.householdId;
  if (post.targeted && post.type === 'vote' && post.answerPer === 'household' && isOwnHousehold)
    return { code: 'ballot_with_former_household' };
  const isSelf = !entry.respondentId || entry.respondentId === member.id;
  return { code: isSelf && !post.targeted ? 'outside_audience' : 'not_found' };
}

/**
 * Decides one request on `state`: `{post, members, sightings, respondents}`, the last three by id.
 * Gives a step `{member, respondent, before, after, isRepeat}` for each entry and takes them all in `state`,
 * or throws a refusal and leaves it as it was.
 */
export function decide(state, request) {
  const { entries, isWithdrawal, via, browserHash } = request;
  const caller = state.members.get(request.memberId);
  if (!caller) throw refusalOf({ code: 'not_member' });
  const member = via === 'link' ? withoutPowers(caller) : caller;
  const sighting = state.sightings.get(member.id);
  if (!sighting || (via === 'link' && !sighting.targeted)) throw refusalOf({ code: 'not_found' });
  let post = { ...state.post, targeted: sighting.targeted };
  const obstacle = whyNotAnswerable(post);
  if (obstacle) throw refusalOf({ code: obstacle });

  const steps = [];
  const faults = [];
  for (const given of entries) {
    const respondent = state.respondents.get(respondentIdOf(post, member, given));
    if (!respondent || (!given.respondentId && !post.targeted))
      throw refusalOf(missingRespondent(post, member, given));
    const verdict = (isWithdrawal ? checkWithdrawal : checkAnswer)({
      member,
      post,
      respondent,
      given,
      via,
      browserHash,
    });
    faults.push(...(verdict.faults ?? []).map((fault) => ({ ...fault, respondent })));
    if (verdict.faults) continue;
    const { isRepeat, response } = verdict;
    const before = respondent.response;
    const after = isRepeat ? before : response && stamped(response, member, respondent);
    const isOwn = capacityToAnswer(member, post, respondent) === 'own';
    post = withPlacesMoved(post, before, after);
    steps.push({ member, respondent, before, after, isRepeat, isOwn });
  }
  if (faults.length > 0) throw refusalOfFaults(faults, { ...request, post });

  state.post = post;
  for (const { respondent, before, after } of steps) {
    respondent.response = after;
    if (before && !after) respondent.withdrawnRevision = before.revision;
  }
  return steps;
}
