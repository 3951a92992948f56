export const QUESTION_KINDS = ['single', 'multiple', 'number', 'text'];
export const ANSWER_PER = ['member', 'household', 'child'];

export const isChoice = ({ kind }) => kind === 'single' || kind === 'multiple';

export const optionsOf = (questions) => questions.flatMap(({ options }) => options);

/** A recruitment's slots, each with its `capacity` or null. */
export const slotsOf = ({ type, questions }) => (type === 'recruitment' ? optionsOf(questions) : []);

/** The one question of a post that was made with `options`: its title does the asking. */
export const plainQuestion = (options, multiSelect) => ({
  label: '',
  kind: multiSelect ? 'multiple' : 'single',
  required: true,
  options,
});

/** The post's only question, if that is a choice. */
export const soleChoiceOf = (questions) =>
  questions.length === 1 && isChoice(questions[0]) ? questions[0] : undefined;

/** What answers depend on. Capacities and "needs help" marks are left out: they may change after the first. */
export const wordingOf = (questions) =>
  JSON.stringify(
    questions.map(({ label, kind, required, options }) => [
      label,
      kind,
      required,
      options.map((option) => option.label),
    ]),
  );

/** How many of `total` respondents must vote to meet a quorum. */
export function quorumNeeded({ numerator, denominator, moreThan }, total) {
  const share = (total * numerator) / denominator;
  return moreThan ? Math.floor(share) + 1 : Math.ceil(share);
}
