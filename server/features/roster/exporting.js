import { setImmediate as letOthersRun } from 'node:timers/promises';
import { asDialled } from '../../../domain/text.js';
import { todayIn, wallClock } from '../../../domain/time.js';
import { fileName, writeTable } from '../../platform/tables/file.js';
import { codeOf, DIRECTORY_COLUMNS } from '../../roster/directoryFile.js';
import { indexBy } from '../../roster/grouping.js';
import { GROUP_SEPARATOR } from '../../roster/groupNames.js';
import { logAction } from '../members/actionLog.js';
import { requireLiveGroups } from '../members/groups.js';
import { readCurrentDirectory } from './current.js';

/** By class number, for those who have one, and then by reading. */
async function inListOrder(entries) {
  await letOthersRun();
  return entries.sort(
    (one, other) =>
      (one.number ?? Infinity) - (other.number ?? Infinity) ||
      (one.sortKey < other.sortKey ? -1 : Number(one.sortKey > other.sortKey)),
  );
}

/** Each of the chosen groups, or of all, with its `children` and the `adults` who are in it by themselves. */
async function readLists({ db, member, query: { groupIds } }) {
  await requireLiveGroups(db, member.communityId, groupIds);
  const directory = await readCurrentDirectory(db, member.communityId);
  const adults = await inListOrder(directory.adults);
  const children = await inListOrder(directory.children);
  await letOthersRun();
  const [adultsIn, childrenIn] = [adults, children].map((all) => indexBy(all, ({ groups }) => groups));
  const chosen = directory.groups.filter(({ id }) => groupIds.length === 0 || groupIds.includes(id));
  const lists = chosen.map(({ name }) => ({
    name,
    children: childrenIn.get(name) ?? [],
    adults: (adultsIn.get(name) ?? []).filter(
      ({ household }) => !household.children.some(({ groups }) => groups.includes(name)),
    ),
  }));
  const ungrouped = {
    name: null,
    children: children.filter(({ groups }) => groups.length === 0),
    adults: adults.filter(({ groups, household }) => groups.length === 0 && household.children.length === 0),
  };
  return { directory, lists: groupIds.length > 0 ? lists : [...lists, ungrouped] };
}

/** A household's rows: its first adult beside its first child, and so on. A file by group holds whole households. */
function rowsOf(household) {
  const { adults, children } = household;
  const longer = adults.length > children.length ? adults : children;
  return longer.map((_, place) => ({ household, adult: adults[place], child: children[place] }));
}

function tableOf({ directory, lists }, { query, member, t }) {
  const reach = Object.fromEntries(
    ['account', 'invited', 'paper'].map((kind) => [kind, t(`directoryFile.reach.${kind}`)]),
  );
  const households = new Set(
    lists.flatMap(({ children, adults }) => [...children, ...adults].map(({ household }) => household)),
  );
  const columns = Object.keys(DIRECTORY_COLUMNS);

  function rowOf({ household, adult, child }) {
    const cells = {
      household: household.number,
      name: adult?.name,
      reading: adult?.reading,
      email: adult?.email,
      phone: asDialled(adult?.phone),
      groups: adult?.groups.join(GROUP_SEPARATOR),
      child: child?.name,
      childReading: child?.reading,
      childGroups: child?.groups.join(GROUP_SEPARATOR),
      number: child?.number,
      reach: adult && reach[adult.reach],
      code: codeOf(household.id, adult?.id),
    };
    return [
      ...columns.map((column) => cells[column]),
      ...directory.extraColumns.map(({ id }) => adult?.extras?.[id]),
    ].map((cell) => cell || null);
  }

  const [first, ...more] = query.groupIds.length > 0 ? lists : [];
  return {
    header: [
      ...columns.map((column) => t(`directoryFile.columns.${column}`)),
      ...directory.extraColumns.map(({ name }) => name),
    ],
    items: [...households].flatMap(rowsOf),
    rowOf,
    title: t('directoryFile.name'),
    name: t('directoryFile.name'),
    scope: first
      ? [more.length > 0 ? t('exports.groupAndMore', { name: first.name, more: more.length }) : first.name]
      : [],
    madeAt: t('exports.madeAt', { time: wallClock(member.timeZone)(Date.now()) }),
  };
}

export async function describeDirectoryFile(context, format) {
  const { db, member } = context;
  const table = tableOf(await readLists(context), context);
  return {
    name: fileName([table.name, todayIn(member.timeZone), ...table.scope], format),
    chunks: await writeTable(table, format),
    beforeSending: () => logAction(db, member, 'directory_exported', { format: format.toUpperCase() }),
  };
}

/** What class lists print, which is no contact and no extra column: they are handed round. */
export async function listClasses(context) {
  const { lists } = await readLists(context);
  const present = (isChild) => (entry) => ({
    name: entry.name,
    reading: entry.reading,
    number: entry.number ?? null,
    adults: isChild ? entry.household.adults.map(({ name }) => name) : [],
    isOnPaper: (isChild ? entry.household.adults : [entry]).every(({ reach }) => reach !== 'account'),
  });
  return {
    lists: lists
      .map(({ name, children, adults }) => ({
        name,
        people: [...children.map(present(true)), ...adults.map(present(false))],
      }))
      .filter(({ people }) => people.length > 0),
  };
}
