import { asDialled } from '../../../domain/text.js';
import { todayIn, wallClock } from '../../../domain/time.js';
import { fileName, writeTable } from '../../platform/tables/file.js';
import { codeOf, DIRECTORY_COLUMNS } from '../../roster/directoryFile.js';
import { indexBy } from '../../roster/grouping.js';
import { GROUP_SEPARATOR } from '../../roster/groupNames.js';
import { logAction } from '../members/actionLog.js';
import { requireLiveGroups } from '../members/groups.js';
import { readDirectory } from './known.js';

const isActive = ({ status }) => status === 'active';
const adultsOf = ({ household }) => household.adults.filter(isActive);
const reachOf = ({ hasAccount, invited }) => (hasAccount ? 'account' : invited ? 'invited' : 'paper');

/** By class number, for those who have one, and then by reading. */
const inListOrder = (entries) =>
  entries.sort(
    (one, other) =>
      (one.number ?? Infinity) - (other.number ?? Infinity) ||
      (one.sortKey < other.sortKey ? -1 : Number(one.sortKey > other.sortKey)),
  );

/** Each of the chosen groups, or of all, with its `children` and the `adults` who are in it by themselves. */
async function readLists({ db, member, query: { groupIds } }) {
  await requireLiveGroups(db, member.communityId, groupIds);
  const directory = await readDirectory(db, member.communityId);
  const [adults, children] = [directory.people, directory.children].map((all) =>
    inListOrder(all.filter(isActive)),
  );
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
  const adults = household.adults.filter(isActive);
  const { children } = household;
  const longer = adults.length > children.length ? adults : children;
  return longer.map((_, place) => ({ household, adult: adults[place], child: children[place] }));
}

function tableOf({ directory, lists }, { query, member, t }) {
  const places = new Map(directory.groups.map(({ name }, place) => [name, place]));
  const groupsOf = (entry) =>
    entry?.groups.toSorted((one, other) => places.get(one) - places.get(other)).join(GROUP_SEPARATOR);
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
      email: adult?.hasAccount ? adult.accountEmail : adult?.email,
      phone: asDialled(adult?.hasAccount ? adult.accountPhone : adult?.phone),
      groups: groupsOf(adult),
      child: child?.name,
      childReading: child?.reading,
      childGroups: groupsOf(child),
      number: child?.number,
      reach: adult && reach[reachOf(adult)],
      code: codeOf(household.id, adult?.id),
    };
    return [
      ...columns.map((column) => cells[column]),
      ...directory.extraColumns.map(({ id }) => adult?.extras[id]),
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
    adults: isChild ? adultsOf(entry).map(({ name }) => name) : [],
    isOnPaper: (isChild ? adultsOf(entry) : [entry]).every(({ hasAccount }) => !hasAccount),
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
