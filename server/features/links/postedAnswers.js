import { answersIn } from '../../../domain/answerValues.js';
import { isChoice } from '../../../domain/questions.js';
import { isBlank } from '../../../domain/text.js';

/** The name of one of a respondent's fields: a question's id, `comment`, `revision` or `applies`. */
export const fieldName = (respondent, key) => `${respondent.id}.${key}`;

function readEntry(form, { questions }, respondent) {
  // Browsers send a line break as two characters.
  const typed = (key) => (form.get(fieldName(respondent, key)) ?? '').replace(/\r\n?/g, '\n');
  const chosen = (key) => form.getAll(fieldName(respondent, key)).filter(Boolean);
  const values = { comment: typed('comment') };
  for (const question of questions) values[question.id] = (isChoice(question) ? chosen : typed)(question.id);
  const applies = typed('applies') !== '';
  const isFilled = applies || Object.values(values).some((value) => !isBlank(String(value)));
  return { respondent, values, applies, isFilled, revision: typed('revision') || undefined };
}

/** Left blank on a page that showed no answer. It says nothing of one that was given since. */
const isPassedOver = ({ respondent, isFilled, revision }) =>
  !isFilled && revision === '0' && respondent.answered;

/**
 * What a posted form holds for each respondent on it, as `{respondent, values, applies, isFilled, isSent}`.
 * As in the app, someone whose part is blank is left out, unless nobody's is filled in.
 */
export function readPostedAnswers(form, post) {
  const names = [...form.keys()];
  const posted = post.respondents
    .filter(({ id }) => names.some((name) => name.startsWith(id)))
    .map((respondent) => readEntry(form, post, respondent));
  const entries = posted.some(({ isFilled }) => isFilled)
    ? posted.filter((each) => !isPassedOver(each))
    : posted;
  const isMeant = ({ isFilled, respondent }) => isFilled || Boolean(respondent.response);
  const own = entries.filter(({ respondent }) => respondent.own);
  // One of several applies only when chosen, while everyone is asked a question.
  const byDefault = post.type === 'recruitment' && own.length > 1 ? [] : own;
  const sent = entries.some(isMeant) ? entries.filter(isMeant) : byDefault;
  return entries.map((entry) => ({ ...entry, isSent: sent.includes(entry) }));
}

const ANSWER_FIELD = /^[\da-f-]{36}\.(?!revision$)/;

/** The `[name, value]` of each field that was filled in for a question or respondent that the post no longer has. */
export function outdatedFieldsIn(form, { questions, respondents }) {
  const keys = ['comment', 'applies', ...questions.map(({ id }) => id)];
  const current = new Set(respondents.flatMap((respondent) => keys.map((key) => fieldName(respondent, key))));
  return [...form].filter(
    ([name, value]) => ANSWER_FIELD.test(name) && !current.has(name) && !isBlank(value),
  );
}

const TYPED_FIELD = /^[\da-f-]{36}\.(comment|[\da-f-]{36})$/;
const OPTION_ID = /^[\da-f-]{36}$/;

/** What was typed into fields that can no longer be shown. A choice is only an id, and is left out. */
export const typedTextsIn = (fields) =>
  [...fields]
    .filter(([name, value]) => TYPED_FIELD.test(name) && !OPTION_ID.test(value) && !isBlank(value))
    .map(([, value]) => value);

export const responseOf = ({ questions }, { respondent, values, revision }) => ({
  respondentId: respondent.id,
  answers: answersIn(questions, values),
  comment: values.comment,
  revision,
});
