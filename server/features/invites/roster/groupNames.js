import { LIMITS } from '../../../../domain/limits.js';
import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { codePointLength, comparisonKey } from '../../../../domain/text.js';

const SEPARATOR = /[、､,，;；/／|\n]/;
const BARE_LABEL = /^(\d{1,2}|[a-z])$/;
const WHOLE_CLASS = /^\d年.{1,4}組$/;
// What a spreadsheet makes of a class typed as 1-2: a date, in words or as its serial number.
const DATE_LIKE =
  /^(\d{4}年)?\d{1,2}月\d{1,2}日$|^\d{4}[-/]\d{1,2}[-/]\d{1,2}$|^\d{1,2}-(jan|feb|mar|apr|may|jun|jul|aug|sep)$|^[45]\d{4}$/;

const split = (cell, separator) =>
  cell
    .split(separator)
    .map((name) => name.trim())
    .filter(Boolean);

/** `2` under the heading 組 is 2組. */
const withUnit = (value, unit) =>
  BARE_LABEL.test(comparisonKey(value)) ? value.normalize('NFKC') + unit : value;

function namesIn({ value, heading }, isKnownGroup) {
  if (isKnownGroup(value) || DATE_LIKE.test(value)) return [value];
  const [unit = ''] = heading.match(/(組|班|丁目)$/) ?? [];
  return split(value, SEPARATOR).flatMap((name) => {
    // A space or middle dot can be part of a name, as in 広報・文化部.
    const words = split(name, /[\s・･]/);
    const isSeveral =
      !isKnownGroup(name) &&
      words.every((word) => isKnownGroup(word) || WHOLE_CLASS.test(comparisonKey(word)));
    return isSeveral ? words : [withUnit(name, unit)];
  });
}

/** Siblings may share a row, as with grade `1、3` beside class `1、2`. */
function classNames({ value, heading }, roomCell, isKnownGroup) {
  const [grades, rooms] = [value, roomCell].map((cell) => split(cell.replace(/[・･]/g, ','), SEPARATOR));
  return Array.from({ length: Math.max(grades.length, rooms.length) }, (_, index) => {
    const [grade = '', room = ''] = [grades, rooms].map((parts) => parts[parts.length === 1 ? 0 : index]);
    const japanese = withUnit(grade.replace(/年生$/, '年'), '年') + withUnit(room, '組');
    const isEnglish = heading !== '' && /^[ -~]+$/.test(heading + grade + room);
    return isEnglish && !isKnownGroup(japanese) ? [grade, room].filter(Boolean).join('-') : japanese;
  });
}

/** The groups that one row names. Each argument lists that role's cells as `{value, heading}`, in column order. */
export function groupNamesOf({ groups, grade: grades, class: rooms }, isKnownGroup) {
  const standsAlone = (room, index) => !grades[index]?.value || /[年-]/.test(room.value);
  return [
    ...grades.flatMap((grade, index) => {
      const room = rooms[index] ?? { value: '' };
      return standsAlone(room, index) ? [] : classNames(grade, room.value, isKnownGroup);
    }),
    ...[...rooms.filter(standsAlone), ...groups].flatMap((cell) => namesIn(cell, isKnownGroup)),
  ];
}

/** Gives the key under `rosterProblems` and its values, for the first fault among a row's groups. */
export function groupProblem(names, isKnownGroup) {
  if (names.length > ROSTER_LIMITS.groupsPerRow)
    return ['tooManyGroups', { max: ROSTER_LIMITS.groupsPerRow }];
  const fresh = names.filter((name) => !isKnownGroup(name));
  if (fresh.some((name) => codePointLength(name) > LIMITS.groupName))
    return ['groupTooLong', { max: LIMITS.groupName }];
  const date = fresh.find((name) => DATE_LIKE.test(comparisonKey(name)));
  return date && ['groupIsDate', { name: date }];
}
