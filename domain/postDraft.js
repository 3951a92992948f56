import { z } from 'zod';
import { wholeNumberOf } from './answers.js';
import { checkTiming, postInput } from './postInputs.js';
import { contentOf, questionsIn } from './posts.js';
import { isBlank } from './text.js';
import { DAY_MS, instantAt, todayIn, wallClock } from './time.js';

// A draft is a post as the composer holds it: times are `{date, time}` on the community's clocks,
// numbers are text, and the fields of other types keep what was typed. `questions` are a recruitment's slots
// or any other type's form, and whichever of the two the type does not use waits in `questionsAside`.

export const draftOption = ({ label = '', capacity, needsHelp = false } = {}) => ({
  label,
  capacity: String(capacity ?? ''),
  needsHelp,
});

export const BLANK_OPTIONS = [draftOption(), draftOption()];
export const BLANK_EVENT = { date: '', time: '', endTime: '', place: '' };
export const MAJORITY = { numerator: '1', denominator: '2', moreThan: true };

const draftOptions = (options) => (options.length > 0 ? options : BLANK_OPTIONS).map(draftOption);

export const draftQuestion = ({ label = '', kind = 'single', required = true, options = [] }) => ({
  label,
  kind,
  required,
  options: draftOptions(options),
});

export const hasWords = ({ label, options }) => Boolean(label) || options.some((option) => option.label);

function toClock(instant, timeZone) {
  if (!instant) return null;
  const [date, time] = wallClock(timeZone)(instant).split(' ');
  return { date, time: time.slice(0, 5) };
}

function toInstant(clock, timeZone) {
  if (!clock) return null;
  if (!clock.date || !clock.time) return '';
  return new Date(instantAt(`${clock.date} ${clock.time}`, timeZone)).toJSON() ?? '';
}

const inDays = (days, time, timeZone) => ({ ...toClock(Date.now() + days * DAY_MS, timeZone), time });

export const suggestedDeadline = (type, timeZone) => inDays(type === 'safety' ? 3 : 7, '23:59', timeZone);

export const suggestedSendingTime = (timeZone) => inDays(1, '08:00', timeZone);

export const usualDeadline = (type, timeZone) =>
  type === 'announcement' ? null : suggestedDeadline(type, timeZone);

export function draftOf(post, timeZone) {
  const { attachmentIds, options, capacity, deadline, scheduledFor, ...content } = contentOf(post);
  const { questions, quorum, event } = content;
  return {
    ...content,
    options: draftOptions(options),
    questions: questions.map(draftQuestion),
    questionsAside: [],
    quorum: quorum && {
      ...quorum,
      numerator: String(quorum.numerator),
      denominator: String(quorum.denominator),
    },
    event: event && { ...event, time: event.time ?? '', endTime: event.endTime ?? '' },
    capacity: String(capacity ?? ''),
    deadline: toClock(deadline, timeZone),
    scheduledFor: toClock(scheduledFor, timeZone),
    attachments: post.attachments ?? [],
  };
}

export const BLANK_DRAFT = draftOf({ type: 'announcement', title: '', audienceAll: true });

/** Drafts saved by 0.1.0 have options with only a label. Those among `helpLabels` mean "needs help". */
export function resumed(changes, helpLabels) {
  if (!changes.options) return changes;
  const complete = (option) => draftOption({ needsHelp: helpLabels.includes(option.label), ...option });
  return { ...changes, options: changes.options.map(complete) };
}

/**
 * A copy keeps the words, the form and those groups that are still live. With none left, it is still not for
 * everyone. An event whose day has passed needs a new one.
 */
export function copyOf(post, liveGroupIds, timeZone) {
  const { event, ...draft } = draftOf(
    { ...post, attachments: [], scheduledFor: null, pinned: false },
    timeZone,
  );
  return {
    ...draft,
    event: event && { ...event, date: event.date < todayIn(timeZone) ? '' : event.date },
    audienceGroupIds: post.audienceGroupIds.filter((id) => liveGroupIds.includes(id)),
    deadline: usualDeadline(post.type, timeZone),
  };
}

const toNumber = (typed) => (isBlank(typed) ? null : wholeNumberOf(typed));

export function inputOf(draft, timeZone) {
  const { questions, quorum, event } = draft;
  return contentOf({
    ...draft,
    questions: questions.map((question) => ({
      ...question,
      options: question.options.map((option) => ({ ...option, capacity: toNumber(option.capacity) })),
    })),
    quorum: quorum && {
      ...quorum,
      numerator: toNumber(quorum.numerator),
      denominator: toNumber(quorum.denominator),
    },
    event: event && { ...event, time: event.time || null, endTime: event.endTime || null },
    capacity: toNumber(draft.capacity),
    deadline: toInstant(draft.deadline, timeZone),
    scheduledFor: toInstant(draft.scheduledFor, timeZone),
  });
}

// A lone question with no words is sent as `options`, but its faults must show where it was typed.
function asTyped(draft, timeZone) {
  const input = inputOf(draft, timeZone);
  return draft.questions.length > 0 ? { ...input, questions: questionsIn(input), options: [] } : input;
}

/** Checks a draft by the server's rules, and gives the input to send. */
export const draftSchema = (timeZone) =>
  z.preprocess((draft) => asTyped(draft, timeZone), postInput.superRefine(checkTiming).transform(contentOf));

// Japanese is dense, so a few of its names in an English text weigh little, and the reverse likewise.
const LATIN_LETTERS_TO_A_JAPANESE = 4;
// Chinese shares the kanji, but Japanese this long always has kana.
const MOST_KANJI_WITHOUT_KANA = 40;

/**
 * The language of a post. Its script tells Japanese from the rest, which keep the mark they have.
 * Latin letters could be many languages, and count as English only for someone who uses the app in it.
 */
export function languageOf({ title, body, language }, appLanguage) {
  const words = `${title} ${body}`.replace(/https?:[!-~]+/g, '');
  const count = (letters) => words.match(letters)?.length ?? 0;
  const [kana, kanji, latin] = [/[ぁ-ヿｦ-ﾟ]/g, /[一-鿿]/g, /[a-z]/gi].map(count);
  const other = language === 'ja' ? null : language;
  if (latin > (kana + kanji) * LATIN_LETTERS_TO_A_JAPANESE)
    return other ?? (appLanguage === 'en' ? 'en' : null);
  return kana > 0 || (kanji > 0 && kanji <= MOST_KANJI_WITHOUT_KANA) ? 'ja' : other;
}
