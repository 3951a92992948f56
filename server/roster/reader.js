import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { Refusal } from '../platform/refusal.js';
import { guessColumns } from './columns.js';
import { halfNamedClasses } from './groupNames.js';
import { createSpeller } from './groupSpelling.js';
import { gatherHouseholds } from './households.js';
import { textKey } from './names.js';
import { isPlainList, LIST_ROLES, rowsOfList } from './plainList.js';
import { columnsWithGaps, readRows } from './rows.js';
import { readTable } from './sheets.js';
import { titleColumn } from './titles.js';

function inColumns(table, { speller, t }) {
  const sampleOf = (people, index) => people.find(({ cells }) => cells[index])?.cells[index] ?? '';
  const { people, headings, roles } = table;
  if (roles)
    return {
      people,
      columns: roles.map((role, index) => ({
        heading: headings[index],
        sample: sampleOf(people, index),
        role,
      })),
    };
  if (!isPlainList(table)) return { people, columns: guessColumns(table, speller) };
  const entries = rowsOfList(people, speller);
  const columns = LIST_ROLES.map((role, index) => {
    const sample = sampleOf(entries, index);
    return { heading: sample && t(`roster.role.${role}`), sample, role: sample ? role : 'ignore' };
  });
  return { people: entries, columns };
}

/**
 * Gives each column `keptAs`: the extra column that is to hold it, or null. Until the administrator chooses, only
 * those are kept that the community keeps already.
 */
function withKeptNames(columns, keepColumns, { extraColumns, t }) {
  const existing = new Map(extraColumns.map(({ name }) => [textKey(name), name]));
  const taken = new Set();
  // From the right, since the directory's own file has its extra columns last, and one may be called 氏名.
  return columns.reduceRight((later, column, index) => {
    const heading = column.heading.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
    const isWanted = keepColumns?.includes(index) ?? existing.has(textKey(heading));
    const numbered = t('roster.column', { number: index + 1 });
    const name =
      existing.get(textKey(heading)) ?? ([...heading].slice(0, LIMITS.groupName).join('') || numbered);
    const keptAs = isWanted ? (taken.has(textKey(name)) ? keepColumns && numbered : name) : null;
    if (keptAs) taken.add(textKey(keptAs));
    return [{ ...column, keptAs: keptAs ?? null }, ...later];
  }, []);
}

/** Moves each half-named class, such as 3年, from a person's `groups` to their `unclearGroups`. */
function setUnclearGroupsApart(households, speller) {
  const people = households.flatMap(({ adults, children, code }) => (code ? [] : [...adults, ...children]));
  const halves = halfNamedClasses(
    people.map(({ groups }) => groups),
    speller,
  );
  for (const person of people) {
    person.unclearGroups = person.groups
      .filter((name) => halves.has(name))
      .map((name) => ({ name, classes: halves.get(name) }));
    person.groups = person.groups.filter((name) => !halves.has(name));
  }
}

/**
 * Reads `{bytes}` or `{text}`, with the choices of `rosterInput`, into `{sheets, chosenSheets, columns, canFillDown,
 * households, leftOut}`. `community` is `{config, messenger, t}`, with its live `groups` and its `extraColumns`.
 */
export async function readRoster(source, community) {
  const context = {
    ...community,
    speller: createSpeller(community.groups),
    includeInactive: source.includeInactive,
  };
  const { table, ...sheets } = await readTable(source, context);
  const { people, columns: guessed } = inColumns(table, context);
  const chosen = [...guessed, ...titleColumn(people, guessed, context.t)].map((column, index) =>
    source.columns ? { ...column, role: source.columns[index] ?? 'ignore' } : column,
  );
  if (chosen.filter(({ role }) => role !== 'ignore').length > ROSTER_LIMITS.usedColumns)
    throw new Refusal(400, 'roster_too_many_columns', { max: ROSTER_LIMITS.usedColumns });
  const columns = withKeptNames(chosen, source.keepColumns, context);
  const gapped = columnsWithGaps(people, columns);
  const rows = await readRows(people, columns, source.fillDown ? gapped : [], context);
  if (rows.length === 0) throw new Refusal(400, 'roster_empty');
  const { households, leftOut } = await gatherHouseholds(rows, context.t);
  setUnclearGroupsApart(households, context.speller);
  return { ...sheets, columns, canFillDown: gapped.length > 0, households, leftOut };
}
