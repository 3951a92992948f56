import { Refusal } from '../../platform/refusal.js';

const STATUS = {
  not_member: 403,
  outside_audience: 403,
  vote_needs_sign_in: 403,
  not_found: 404,
  post_not_out: 409,
  answers_closed: 409,
  answered_themselves: 409,
  answered_elsewhere: 409,
  stale: 409,
  ballot_cast_by_other: 409,
  ballot_with_former_household: 409,
  too_few_voters_left: 409,
  entered_by_other: 409,
  full: 409,
};

export function refusalOf({ code, values }) {
  // Whether someone is a respondent is not for just anyone to learn.
  if (code === 'not_yours_to_answer') return new Refusal(404, 'not_found');
  return new Refusal(STATUS[code] ?? 400, code, values);
}

/**
 * Refuses with the first fault. One in an answer names its question, and its respondent among several;
 * `fields` then words each by `questionId`, or among several by `respondentId.questionId`.
 */
export function refusalOfFaults(faults, { post, t, isSeveral }) {
  const [first] = faults;
  const question = post.questions.find(({ id }) => id === first.questionId);
  const where = question && [isSeveral && first.respondent.name, question.label].filter(Boolean).join(' / ');
  if (!where) return refusalOf(first);
  const wordOf = ({ code, values }) => t(`errors.${code}`, values);
  const keyOf = ({ respondent, questionId }) => (isSeveral ? `${respondent.id}.${questionId}` : questionId);
  const refusal = new Refusal(400, 'bad_answer', { question: where, problem: wordOf(first) });
  refusal.fields = Object.fromEntries(
    faults.filter(({ questionId }) => questionId).map((fault) => [keyOf(fault), wordOf(fault)]),
  );
  return refusal;
}
