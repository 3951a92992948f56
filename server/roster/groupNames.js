import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { codePointLength, comparisonKey } from '../../domain/text.js';
import { gradeOf, isGrade, isOffice, isWholeClass, roomOf } from './groupSpelling.js';

/** Stands between the groups in a cell of the directory's own file. */
export const GROUP_SEPARATOR = '; ';

const SEPARATOR = /[、､,，;；/／|\n]/;
const ADDRESS_BOOKS_OWN = /^\*\s|^(my\s?contacts|starred)$|^imported\s(on\s)?\d|にインポート/i;
const CLASS_AND_MORE =
  /^([\d０-９一二三四五六]\s*(?:年.{1,4}?組|[-－ーの・･][\d０-９]{1,2}(?![\d０-９])組?))(.+)$/;
const CLASS_UNITS = ['組', 'クラス'];
const BARE_LABEL = /^(\d{1,2}|[a-z])$/;
const WHOSE_CLASS = /\s*[(（][^(（]*[)）]$/;
const GRADE_THEN_CLASS = /(?<=年)生?\s*[/／・･、,，]\s*(?=[^年、,，/／]{1,4}組)/g;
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

export const isTick = (value) => /^([○◯〇●◎✓✔☑レ]|はい|yes|true)\uFE0F?$/i.test(value);

/** The community's group that a short name stands for: `A` under チーム or Team, or `さくら` under クラス. */
function knownAs(name, unit, heading, speller) {
  const units = CLASS_UNITS.includes(unit) ? CLASS_UNITS : [unit];
  return [name, ...units.map((each) => name + each), heading + name].find(speller.isKnown);
}

/** The class in `1年1組5番` or `3-2 次郎`. With an office after it, as in `1年1組役員`, it is another group. */
function withoutPupil(name, speller) {
  const [, first, rest] = name.match(CLASS_AND_MORE) ?? [];
  const isClass =
    first && isWholeClass(first) && (speller.isKnown(first) || first.endsWith('組') || /^\s/.test(rest));
  return isClass && !isOffice(rest) && !speller.isKnown(name) ? first : name;
}

function namesIn({ value, heading }, speller) {
  if (isTick(value)) return heading ? [heading] : [];
  if (speller.isKnown(value) || DATE_LIKE.test(value)) return [value];
  const [unit = ''] = heading.match(/(組|班|丁目|チーム|クラス|ブロック|コース)(?=(名|番号)?$)/) ?? [];
  const labels = split(value, ':::').filter((label) => !ADDRESS_BOOKS_OWN.test(label));
  return split(labels.join().replace(GRADE_THEN_CLASS, ''), SEPARATOR).flatMap((written) => {
    const bare = written.replace(WHOSE_CLASS, '');
    const name = isWholeClass(bare) && !speller.isKnown(written) ? bare : written;
    const known = knownAs(name, unit, heading, speller);
    // A space or middle dot can be part of a name, as in 広報・文化部.
    const words = split(name, /[\s・･]/);
    const isSeveral = words.every((word) => speller.isKnown(word) || isWholeClass(word));
    return known ?? (isSeveral ? words : withUnit(withoutPupil(name, speller), unit));
  });
}

/** Siblings may share a row, as with grade `1、3` beside class `1、2`. */
function classNames({ value, heading }, roomCell, speller) {
  const [grades, rooms] = [value, roomCell].map((cell) => split(cell.replace(/[・･]/g, ','), SEPARATOR));
  return Array.from({ length: Math.max(grades.length, rooms.length) }, (_, index) => {
    const [grade = '', room = ''] = [grades, rooms].map((parts) => parts[parts.length === 1 ? 0 : index]);
    const japanese = withoutPupil(
      withUnit(grade.replace(/年生$/, '年'), '年') + withUnit(room, '組'),
      speller,
    );
    if (speller.isKnown(japanese)) return japanese;
    // A class with a name of its own needs no grade.
    const named = /^[^\d０-９]+$/.test(room) && knownAs(room, '組', 'Class', speller);
    const isEnglish = heading !== '' && /^[ -~]+$/.test(heading + grade + room);
    return named || (isEnglish ? [grade, room].filter(Boolean).join('-') : japanese);
  });
}

/** The groups that one row names. Each argument lists that role's cells as `{value, heading}`, in column order. */
export function groupNamesOf({ groups, grade: grades, class: rooms }, speller) {
  const standsAlone = (room, index) => !grades[index]?.value || /年|[\d０-９][-－ー]/.test(room.value);
  return [
    ...grades.flatMap((grade, index) => {
      const room = rooms[index] ?? { value: '' };
      return standsAlone(room, index) ? [] : classNames(grade, room.value, speller);
    }),
    ...[...rooms.filter(standsAlone), ...groups].flatMap((cell) => namesIn(cell, speller)),
  ].map(speller.spell);
}

/** The groups in a cell of the directory's own file, where a name may hold the separator itself. */
export function exactGroupNames(cell, speller) {
  const pieces = cell.split(GROUP_SEPARATOR);
  const names = [];
  while (pieces.length > 0) {
    const last = pieces.findLastIndex((_, at) =>
      speller.isKnown(pieces.slice(0, at + 1).join(GROUP_SEPARATOR)),
    );
    names.push(pieces.splice(0, Math.max(last, 0) + 1).join(GROUP_SEPARATOR));
  }
  return names.filter(Boolean).map(speller.spell);
}

/**
 * Where there are whole classes, 3年 or 2組 is half of one and no new group, unless somebody is given both.
 * Maps each such name among `lists` of groups to the classes that it may mean.
 */
export function halfNamedClasses(lists, speller) {
  const classes = speller.names().filter(isWholeClass);
  const halves = new Map();
  for (const name of classes.length > 0 ? new Set(lists.flat()) : []) {
    const half = isGrade(name) ? gradeOf : /^.{1,2}組$/.test(name) && roomOf;
    if (!half || speller.isKnown(name) || isWholeClass(name)) continue;
    const meant = classes.filter((each) => half(each) === half(name));
    const isGivenBeside = (list) => list.includes(name) && list.some((each) => meant.includes(each));
    if ((half === gradeOf || meant.length > 0) && !lists.some(isGivenBeside)) halves.set(name, meant);
  }
  return halves;
}

/** Gives the key under `rosterProblems` and its values, for the first fault among a row's groups. */
export function groupProblem(names, speller) {
  if (names.length > ROSTER_LIMITS.groupsPerRow)
    return ['tooManyGroups', { max: ROSTER_LIMITS.groupsPerRow }];
  const fresh = names.filter((name) => !speller.isKnown(name));
  if (fresh.some((name) => codePointLength(name) > LIMITS.groupName))
    return ['groupTooLong', { max: LIMITS.groupName }];
  const date = fresh.find((name) => DATE_LIKE.test(comparisonKey(name)));
  return date && ['groupIsDate', { name: date }];
}
