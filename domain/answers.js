import { LIMITS } from './limits.js';
import { isChoice } from './questions.js';
import { codePointLength, isBlank, plainDigits } from './text.js';

// A response keeps every chosen option in `optionIds`, and numbers and texts in `written` by their question's id.
// A fault is `{code, values}`, worded by `errors.CODE` in the catalogue.

const KANJI_NUMBERS = '〇一二三四五六七八九十';
// Only words that count: 2万, 2人半 and 2以上 are not two.
const COUNTER = /(人|名様?|世帯|セット|[個枚食台本冊円歳才回件部口組着足箱袋席泊日匹頭つ]|people|persons?)$/;

/** A whole number as people type it, such as `２`, `2人` or `1,200円`; otherwise NaN. */
export function wholeNumberOf(typed) {
  if (typeof typed === 'number') return Number.isInteger(typed) && typed >= 0 ? typed : NaN;
  if (/\p{Nd}\s+\p{Nd}/u.test(typed)) return NaN;
  const digits = plainDigits(typed).replace(COUNTER, '');
  if (digits.length === 1 && KANJI_NUMBERS.includes(digits)) return KANJI_NUMBERS.indexOf(digits);
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(digits) ? Number(digits.replace(/,/g, '')) : NaN;
}

const isGiven = (value) =>
  value !== undefined && value !== null && (typeof value === 'number' || !isBlank(value));

const faulty = (code, values) => ({ fault: { code, values } });

function readChoice({ kind, required, options }, optionIds) {
  const value = options.map(({ id }) => id).filter((id) => optionIds.includes(id));
  if (value.length < optionIds.length) return faulty('unknown_option');
  if (kind === 'single' && value.length > 1) return faulty('choose_one');
  if (required && value.length === 0) return faulty(kind === 'single' ? 'choose_one' : 'choose_some');
  return { value };
}

function readWritten({ kind, required }, typed) {
  if (!isGiven(typed)) return required ? faulty('answer_required') : {};
  if (kind === 'text')
    return codePointLength(typed) > LIMITS.textAnswer
      ? faulty('text_too_long', { max: LIMITS.textAnswer })
      : { value: typed };
  const value = wholeNumberOf(typed);
  return value <= LIMITS.numberAnswer
    ? { value }
    : faulty('not_a_whole_number', { max: LIMITS.numberAnswer });
}

function readAnswer(question, { optionIds, number, text }) {
  const { kind } = question;
  const isMisplaced =
    (!isChoice(question) && optionIds?.length > 0) ||
    (kind !== 'number' && isGiven(number)) ||
    (kind !== 'text' && isGiven(text));
  if (isMisplaced) return faulty('wrong_kind_of_answer');
  if (isChoice(question)) return readChoice(question, optionIds ?? []);
  return readWritten(question, kind === 'number' ? number : text);
}

/** The reverse of `readAnswers`: a response's `[{questionId, optionIds or number or text}]`. */
export const answersOf = (questions, { optionIds, written = {} }) =>
  questions
    .map(({ id: questionId, kind, options }) => {
      if (questionId in written) return { questionId, [kind]: written[questionId] };
      const chosen = options.map(({ id }) => id).filter((id) => optionIds.includes(id));
      return chosen.length > 0 && { questionId, optionIds: chosen };
    })
    .filter(Boolean);

/**
 * Checks `{answers}`, or bare `{optionIds}`, against a post's questions. Gives `{optionIds, written, faults}`,
 * with each fault's `questionId` where it has one.
 */
export function readAnswers(questions, given) {
  const answers = given.answers ?? answersOf(questions, given);
  const read = { optionIds: [], written: {}, faults: [] };
  if (!given.answers && answers.flatMap(({ optionIds }) => optionIds).length < given.optionIds.length)
    read.faults.push({ code: 'unknown_option' });
  const answerTo = ({ id }) => answers.find(({ questionId }) => questionId === id);
  if (questions.filter(answerTo).length < answers.length) read.faults.push({ code: 'unknown_question' });

  for (const question of questions) {
    const { value, fault } = readAnswer(question, answerTo(question) ?? {});
    if (fault) read.faults.push({ ...fault, questionId: question.id });
    else if (isChoice(question)) read.optionIds.push(...value);
    else if (value !== undefined) read.written[question.id] = value;
  }
  return read;
}
