import { readAnswers, wholeNumberOf } from './answers.js';
import { LIMITS } from './limits.js';
import { isChoice } from './questions.js';
import { labelsOf } from './responses.js';
import { codePointLength } from './text.js';

// A form's `values` hold, under each question's id, the ids of the chosen options or what was typed,
// and the `comment`.

/** The values that show a saved response, or a blank form. */
export function valuesOf(questions, response) {
  const values = { comment: response?.comment ?? '' };
  for (const question of questions) {
    const { optionIds, number, text } =
      response?.answers.find(({ questionId }) => questionId === question.id) ?? {};
    values[question.id] = isChoice(question) ? (optionIds ?? []) : String(number ?? text ?? '');
  }
  return values;
}

/** `values` with a draft's `changes`, less the questions and options that an edit has since removed. */
export function withChanges(questions, values, changes = {}) {
  const changed = { comment: changes.comment ?? values.comment };
  for (const question of questions) {
    const value = changes[question.id] ?? values[question.id];
    changed[question.id] = isChoice(question)
      ? question.options.map(({ id }) => id).filter((id) => value.includes(id))
      : String(value);
  }
  return changed;
}

/** Whether the two would be saved alike, as `2` and `２人` are. */
export function areSameValues(questions, one, other) {
  const isSame = ({ id, kind }) =>
    String(one[id]) === String(other[id]) ||
    (kind === 'number' && wholeNumberOf(one[id]) === wholeNumberOf(other[id]));
  return one.comment === other.comment && questions.every(isSame);
}

/** The `answers` of a request. */
export const answersIn = (questions, values) =>
  questions.map((question) => ({
    questionId: question.id,
    [isChoice(question) ? 'optionIds' : question.kind]: values[question.id],
  }));

/** What the server would refuse, as `{code, values}` under the same keys. */
export function faultsIn(questions, values) {
  const { faults } = readAnswers(questions, { answers: answersIn(questions, values) });
  const isCommentLong = codePointLength(values.comment) > LIMITS.comment;
  return {
    ...Object.fromEntries(faults.map(({ questionId, ...fault }) => [questionId, fault])),
    ...(isCommentLong && { comment: { code: 'text_too_long', values: { max: LIMITS.comment } } }),
  };
}

/** A question's value in words. */
export const wordValue = (question, value, separator) =>
  isChoice(question) ? labelsOf(question.options, value).join(separator) : value;
