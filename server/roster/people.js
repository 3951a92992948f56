import { setImmediate as breathe } from 'node:timers/promises';
import { LIMITS } from '../../domain/limits.js';
import { memoize } from '../../domain/memoize.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { codePointLength } from '../../domain/text.js';
import { adultsOfARow } from './adults.js';
import { GROUP_ROLES } from './columns.js';
import { readContacts } from './contacts.js';
import { groupNamesOf, groupProblem } from './groupNames.js';
import { roleOfHeading } from './headings.js';
import { mergeSiblings } from './merging.js';
import { tooManyRows } from './table.js';

const ROWS_PER_BREATH = 250;
const DITTO = /^([〃″々↑]|同上|上に同じ)$/;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/;
const GARBLED = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFD]/u;
const NOTHING = /^([-－ー―—−‐×]+|なし|無し?|未定|不明|いいえ|n\/a|none|null|no|false)$/i;

/** Group columns at the left edge that start filled and then have gaps, as when 1班 is written only once. */
export function columnsWithGaps(rows, columns) {
  const first = columns.findIndex(({ role }) => role === 'name' || role === 'contact');
  return [...columns.keys()].filter(
    (index) =>
      index < first &&
      GROUP_ROLES.includes(columns[index].role) &&
      rows[0].cells[index] &&
      rows.some(({ cells }) => cells[first] && !cells[index]),
  );
}

/** A row's value in each used column. A ditto mark repeats the row above, and a dash or なし is an empty cell. */
const valuesOf = (row, columns, above, filledDown) =>
  columns.map(({ role, isTitles }, index) => {
    if (role === 'ignore') return '';
    const cell = isTitles ? row.titleGroup : (row.cells[index] ?? '');
    const repeats = DITTO.test(cell) || (cell === '' && filledDown.includes(index));
    return repeats ? (above?.[index] ?? '') : cell.replace(NOTHING, '');
  });

function textProblem(words, typed) {
  const values = [...words, ...typed];
  const error = words.find((word) => FORMULA_ERROR.test(word));
  if (error) return ['formulaError', { value: error }];
  if (values.some((value) => value.length > ROSTER_LIMITS.cellLength))
    return ['cellTooLong', { max: ROSTER_LIMITS.cellLength }];
  return values.some((value) => GARBLED.test(value)) && ['garbled'];
}

/** Gives `groupsOf(values)`. A whole class writes the same cells, so each combination is read once. */
function groupReader(columns, speller) {
  const indexes = [...columns.keys()].filter((index) => GROUP_ROLES.includes(columns[index].role));

  function read(values) {
    const cells = indexes.map((index) => ({ ...columns[index], value: values[index] }));
    const byRole = GROUP_ROLES.map((wanted) => [wanted, cells.filter(({ role }) => role === wanted)]);
    const names = [...new Set(groupNamesOf(Object.fromEntries(byRole), speller))];
    return {
      names: names.slice(0, ROSTER_LIMITS.groupsPerRow),
      indexes,
      problem: groupProblem(names, speller),
    };
  }

  return memoize(read, (values) => JSON.stringify(indexes.map((index) => values[index])));
}

function readAdult(adult, { row, values, groups }, context) {
  const { t } = context;
  const filled = (indexes) => indexes.map((index) => values[index]).filter(Boolean);
  const isStruck = (index) => row.struck[index];
  const typed = filled(adult.contacts.filter((index) => !isStruck(index)));
  const { contacts, faults } = readContacts(typed, context);
  const [parts = []] = [filled(adult.names), filled(adult.spareNames)].filter(({ length }) => length > 0);
  const written = parts.join(' ').replace(/\s*[\n\t]\s*/g, ' ');
  const name =
    adult.parent && written && typed.length > 0 ? t(`roster.${adult.parent}Of`, { name: written }) : written;
  const wordColumns = [...adult.names, ...groups.indexes];
  const [key, details] =
    ((wordColumns.some(isStruck) || (typed.length === 0 && adult.contacts.some(isStruck))) && [
      'crossedOut',
    ]) ||
    textProblem(filled(wordColumns), typed) ||
    (codePointLength(name) > LIMITS.displayName && ['nameTooLong', { max: LIMITS.displayName }]) ||
    groups.problem ||
    (typed.length === 0 ? ['noContact'] : []);
  const unreachable = contacts.length === 0 && [...new Set(faults.map(({ cause }) => cause))].join(' ');
  const problem = key ? t(`rosterProblems.${key}`, details) : unreachable || null;
  const mistakes = faults.filter(({ isMistake }) => isMistake);
  const notes = [
    ...mistakes.map((mistake) => t('rosterNotes.unreadable', mistake)),
    ...(row.isHidden ? [t('rosterNotes.hidden')] : []),
  ];
  return {
    // Columns for a second adult stay empty in many rows.
    isThere: contacts.length + mistakes.length > 0 || (written !== '' && !adult.parent),
    entry: {
      line: row.line,
      lines: [row.line],
      sheets: row.sheets,
      name,
      destination: contacts[0] ?? typed[0] ?? '',
      groups: groups.names,
      problem,
      notes: problem ? [] : notes,
      contacts,
    },
  };
}

/** Gives one entry for each person, and one for each that cannot be used. Gaps in `filledDown` columns repeat the row above. */
export async function readPeople(rows, columns, filledDown, context) {
  const adults = adultsOfARow(columns);
  const groupsOf = groupReader(columns, context.speller);
  // A child whose family gave no details is reported too, but a numbered empty row is not.
  const showsSomeone = columns.map(
    ({ role, heading }) => role !== 'ignore' || roleOfHeading(heading) === 'name',
  );
  const entries = [];
  const aboveByTable = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_BREATH === 0) await breathe();
    if (!row.cells.some((cell, at) => showsSomeone[at] && cell.replace(NOTHING, ''))) continue;
    const values = valuesOf(row, columns, aboveByTable[row.table], filledDown);
    aboveByTable[row.table] = values;
    const groups = groupsOf(values);
    const readings = adults.map((adult) => readAdult(adult, { row, values, groups }, context));
    const present = readings.filter(({ isThere }) => isThere);
    entries.push(...(present.length > 0 ? present : readings.slice(0, 1)).map(({ entry }) => entry));
    if (entries.length > LIMITS.membersPerCommunity) throw tooManyRows();
  }
  return mergeSiblings(entries, context.t);
}
