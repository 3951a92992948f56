import { LIMITS } from '../../domain/limits.js';
import { memoize } from '../../domain/memoize.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { codePointLength, plainDigits } from '../../domain/text.js';
import { GROUP_ROLES } from './columns.js';
import { readContacts } from './contacts.js';
import { exactGroupNames, groupNamesOf, groupProblem } from './groupNames.js';
import { isOffice } from './groupSpelling.js';
import { roleOfHeading } from './headings.js';
import { hasLostCharacter, isNotAName, wholeName } from './names.js';
import { mapGently } from './pacing.js';
import { adultsOfARow, childrenOfARow } from './persons.js';
import { isInactive } from './status.js';
import { tooManyRows } from './table.js';

const DITTO = /^([〃″々↑]|同上|上に同じ)$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/;
const FORMULA_GUARD = /^'(?=[=+\-@\t\r\n＝＋－＠])/;
const GARBLED = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFD]/u;
const UNSTORABLE = /[\0\p{Cs}]/u;
const NOTHING = /^([-－ー―—−‐×]+|なし|無し?|未定|不明|いいえ|n\/a|none|null|no|false)$/i;
// How a spreadsheet may show 101: as 101.0 or 1.01E+02.
const WHOLE_NUMBER_AS_FLOAT = /^\d{1,6}\.0+$|^\d(\.\d+)?e\+?0?[0-3]$/i;
const NUMBERED_ROLES = ['household', 'number', ...GROUP_ROLES];
const BETWEEN_CHILDREN = /[、､，/／]|(?<![ァ-ー])・/;

/** Group columns at the left edge that start filled and then have gaps, as when 1班 is written only once. */
export function columnsWithGaps(rows, columns) {
  const first = columns.findIndex(({ role }) => ['name', 'child', 'contact'].includes(role));
  return [...columns.keys()].filter(
    (index) =>
      index < first &&
      GROUP_ROLES.includes(columns[index].role) &&
      rows[0].cells[index] &&
      rows.some(({ cells }) => cells[first] && !cells[index]),
  );
}

/** A row's cells as they are meant. A ditto mark repeats the row above, as does a gap in a `filledDown` column. */
const cellsOf = (row, columns, above, filledDown) =>
  columns.map(({ isTitles, role }, index) => {
    const cell = isTitles ? row.titleGroup : (row.cells[index] ?? '').replace(FORMULA_GUARD, '');
    if (row.isExact) return cell;
    if (NUMBERED_ROLES.includes(role) && WHOLE_NUMBER_AS_FLOAT.test(cell)) return String(Number(cell));
    const repeats = DITTO.test(cell) || (cell === '' && filledDown.includes(index));
    return repeats ? (above?.[index] ?? '') : cell;
  });

const tooLong = (key, max, texts) => texts.some((text) => codePointLength(text) > max) && [key, { max }];

/** Gives the key under `rosterProblems` and its values, if a spreadsheet has spoilt these words or contacts. */
function spoilt(words, typed) {
  const values = [...words, ...typed];
  const error = words.find((word) => FORMULA_ERROR.test(word));
  if (error) return ['formulaError', { value: error }];
  return (
    tooLong('cellTooLong', ROSTER_LIMITS.cellLength, values) ||
    (values.some((value) => GARBLED.test(value)) && ['garbled'])
  );
}

function classNumber(cell) {
  const number = Number(
    plainDigits(cell)
      .match(/^(\d+)番?$|組(\d+)番$/)
      ?.slice(1)
      .join(''),
  );
  return number > 0 && number <= ROSTER_LIMITS.classNumber ? number : null;
}

/** Gives `groupsIn(columns, row)`. A whole class writes the same cells, so each combination is read once. */
function groupReader(speller) {
  function read(columns, { valueOf, isExact }) {
    const cells = columns.map((column) => ({ ...column, value: valueOf(column) }));
    if (isExact) return [...new Set(cells.flatMap(({ value }) => exactGroupNames(value, speller)))];
    const byRole = GROUP_ROLES.map((wanted) => [wanted, cells.filter(({ role }) => role === wanted)]);
    return [...new Set(groupNamesOf(Object.fromEntries(byRole), speller))];
  }
  return memoize(read, (columns, { valueOf, isExact }) =>
    JSON.stringify([isExact, columns.map((column) => [column.index, valueOf(column)])]),
  );
}

const nameIn = (columns, { valueOf }) =>
  wholeName(
    columns.map((column) => ({
      value: valueOf(column),
      isFamilyName: column.isFamilyName,
      heading: column.heading,
    })),
  );

/** The children in one set of columns. A cell may hold several, and the classes then follow in the same order. */
function readChildren(columns, row, groupsIn) {
  const split = (text) => (row.isExact ? [text] : text.split(BETWEEN_CHILDREN).map((each) => each.trim()));
  const names = split(nameIn(columns.names, row)).filter(Boolean);
  const readings = split(nameIn(columns.readings, row));
  const named = groupsIn(columns.groups, row);
  const classes = row.isExact ? named : named.filter((name) => !isOffice(name));
  const isShared = names.length === 1 || classes.length === 1;
  const children = names.map((name, place) => ({
    name,
    reading: readings.length === names.length ? readings[place] : '',
    number:
      names.length === 1
        ? ([...columns.numbers, ...columns.groups.filter((column) => row.valueOf(column).endsWith('番'))]
            .map(row.valueOf)
            .map(classNumber)[0] ?? null)
        : null,
    groups: isShared ? classes : classes.length === names.length ? [classes[place]] : [],
    isStruck: columns.names.some(row.isStruck),
  }));
  return {
    children,
    otherGroups: named.filter((name) => !children.some(({ groups }) => groups.includes(name))),
  };
}

function readAdult(columns, row, childName, context) {
  const { t } = context;
  const typed = columns.contacts
    .filter((column) => !row.isStruck(column))
    .map(row.valueOf)
    .filter(Boolean);
  const { contacts, faults } = readContacts(typed, context);
  const written = nameIn(columns.names, row);
  const mistakes = faults.filter(({ isMistake }) => isMistake);
  const parent = typed.length > 0 ? columns.parent : 'guardian';
  const borrowed =
    childName && [...t(`roster.${parent}Of`, { name: childName })].slice(0, LIMITS.displayName).join('');
  const causes = typed.length > 0 ? faults.map(({ cause }) => cause) : [t('rosterProblems.noContact')];
  return {
    // Columns for a second adult stay empty in many rows.
    isThere: contacts.length + mistakes.length > 0 || written !== '',
    isStruck: columns.names.some(row.isStruck) || (typed.length === 0 && columns.contacts.some(row.isStruck)),
    name: written || borrowed,
    isNamed: written !== '',
    reading: written && nameIn(columns.readings, row),
    typed,
    contacts,
    landlines: faults
      .filter(({ isLandline }) => isLandline)
      .map((fault) => fault.typed.replace(/\D/g, '').replace(/^0/, '')),
    cause: contacts.length > 0 ? null : [...new Set(causes)].join(' '),
    notes: contacts.length > 0 ? mistakes.map((mistake) => t('rosterNotes.unreadable', mistake)) : [],
  };
}

/** Gives `read(row)`, which finds the adults and children in a row of these columns. */
function rowReader(columns, context) {
  const { t, speller, includeInactive } = context;
  const { adults: adultColumns, sharedContacts, namesOfNobody } = adultsOfARow(columns);
  const { children: childColumns, adultsGroups } = childrenOfARow(columns);
  const groupsIn = groupReader(speller);
  const indexed = columns.map((column, index) => ({ ...column, index }));
  const withRole = (...roles) => indexed.filter(({ role }) => roles.includes(role));
  const [[household], [code], statuses] = [withRole('household'), withRole('code'), withRole('status')];
  const groupColumns = withRole(...GROUP_ROLES);
  const wordColumns = withRole('name', 'reading', 'child', 'childReading', 'household', ...GROUP_ROLES);
  const kept = indexed.filter(({ keptAs }) => keptAs);

  function readAdults(row, childName) {
    const first = adultColumns.find(({ names }) => names.some(row.valueOf)) ?? adultColumns[0];
    const all = adultColumns.map((each) => {
      const contacts = each === first ? [...each.contacts, ...sharedContacts] : each.contacts;
      return readAdult({ ...each, contacts }, row, childName, context);
    });
    const present = all.filter(({ isThere }) => isThere);
    return present.length > 0 ? present : all.slice(0, 1);
  }

  /** Why none of the row can be imported, as a key under `rosterProblems` and its values. */
  function faultOf(row, { adults, children, groups, number, extras }) {
    const people = [...adults, ...children];
    const words = wordColumns.map(row.valueOf);
    return (
      (row.isExact
        ? words.some((word) => UNSTORABLE.test(word)) && ['garbled']
        : spoilt(
            words,
            adults.flatMap(({ typed }) => typed),
          )) ||
      (extras.some((value) => UNSTORABLE.test(value)) && ['garbled']) ||
      tooLong(
        'nameTooLong',
        LIMITS.displayName,
        people.map(({ name }) => name),
      ) ||
      tooLong(
        'cellTooLong',
        LIMITS.reading,
        people.map(({ reading }) => reading),
      ) ||
      tooLong('cellTooLong', LIMITS.extraValue, extras) ||
      tooLong('cellTooLong', ROSTER_LIMITS.householdNumber, [number]) ||
      (!row.isExact && groupProblem([...groups, ...children.flatMap((child) => child.groups)], speller)) ||
      tooLong('groupTooLong', LIMITS.groupName, [...groups, ...children.flatMap((child) => child.groups)])
    );
  }

  function whyLeftOut(row, people) {
    const status =
      !includeInactive && statuses.find(({ index, heading }) => isInactive(row.cells[index], heading));
    if (status)
      return {
        kind: 'inactive',
        why: t('rosterProblems.inactive', { heading: status.heading, value: row.cells[status.index] }),
      };
    const areAllStruck = people.children.length > 0 && people.children.every(({ isStruck }) => isStruck);
    if (areAllStruck || groupColumns.some(row.isStruck))
      return { kind: 'crossedOut', why: t('rosterProblems.crossedOut') };
    const [key, values] = faultOf(row, people) || [];
    return key && { kind: 'unusable', why: t(`rosterProblems.${key}`, values) };
  }

  return function read(source, cells) {
    const { isExact = false } = source;
    const row = {
      cells,
      isExact,
      // A dash or なし is an empty cell.
      valueOf: ({ index }) => (isExact ? cells[index] : cells[index].replace(NOTHING, '')),
      isStruck: ({ index }) => Boolean(source.struck[index]),
    };
    const sets = childColumns.map((each) => readChildren(each, row, groupsIn));
    const children = sets.flatMap((set) => set.children);
    const adults = readAdults(row, isExact ? '' : (children[0]?.name ?? nameIn(namesOfNobody, row)));
    const people = {
      adults,
      children,
      groups: [...new Set([...groupsIn(adultsGroups, row), ...sets.flatMap((set) => set.otherGroups)])],
      // A surname or a stand-in such as NaN would join strangers.
      number: household && (isExact || /\p{N}/u.test(cells[household.index])) ? cells[household.index] : '',
      extras: kept.map(({ index }) => cells[index]),
    };
    const names = [...adults.filter(({ isNamed }) => isNamed), ...children].map(({ name }) => name);
    const isBare = adults.every(({ typed }) => typed.length === 0);
    if (!isExact && isBare && names.length > 0 && names.every(isNotAName)) return undefined;
    return {
      ...people,
      children: children.filter(({ isStruck }) => !isStruck),
      line: source.line,
      sheets: source.sheets,
      section: [...source.sheets, source.table, source.titleGroup].join(),
      code: code ? cells[code.index] : '',
      isExact,
      leftOut: whyLeftOut(row, people),
      notes: [
        ...(source.isHidden ? [t('rosterNotes.hidden')] : []),
        ...(isExact ? [] : names.filter(hasLostCharacter)).map((name) =>
          t('rosterNotes.lostCharacter', { name }),
        ),
      ],
    };
  };
}

/**
 * Reads each row by itself, into its `adults`, `children`, the adults' own `groups`, its household's `number`, the
 * `extras` in its kept columns, and why it is `leftOut`, if it is.
 */
export async function readRows(rows, columns, filledDown, context) {
  const read = rowReader(columns, context);
  // A numbered row that is otherwise empty shows nobody.
  const showsSomeone = columns.map(
    ({ role, heading }) =>
      !['ignore', 'household', 'number', 'status'].includes(role) || roleOfHeading(heading) === 'name',
  );
  const readings = [];
  const aboveByTable = [];
  let people = 0;
  await mapGently(rows, (row, place) => {
    if (
      !row.isExact &&
      !row.cells.some((cell, at) => showsSomeone[at] && /[\p{L}\p{N}〃″↑]/u.test(cell.replace(NOTHING, '')))
    )
      return;
    const cells = cellsOf(row, columns, aboveByTable[row.table], filledDown);
    aboveByTable[row.table] = cells;
    const reading = read(row, cells);
    if (!reading) return;
    readings.push({ ...reading, place });
    people += reading.adults.length + reading.children.length;
    if (people > LIMITS.membersPerCommunity + LIMITS.childrenPerCommunity) throw tooManyRows();
  });
  return readings;
}
