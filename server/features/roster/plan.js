import { distinct } from '../../../domain/distinct.js';
import { LIMITS } from '../../../domain/limits.js';
import { Refusal } from '../../platform/refusal.js';
import { nameKey } from '../../roster/names.js';
import { mapGently } from '../../roster/pacing.js';
import { requireRoomForColumns } from '../members/extraColumns.js';
import { requireRoomFor } from '../members/groups.js';
import { compareFamily, joinWrites } from './differences.js';
import { gatherFamilies } from './families.js';
import { createReplacer, placeNewGroups, settleUnclearGroups } from './groupChanges.js';
import { allGroupsOf, matchAdults } from './matching.js';

const isActive = ({ status }) => status === 'active';

/** Gives `ask(adult, topic, text, choices, proposed)`, which puts a question on a row and gives the choice that holds. */
function createAsker(answers) {
  const given = new Set(answers);
  return (adult, topic, text, choices, proposed) => {
    const valueOf = ({ id }) => `${adult.key}.${topic}.${id}`;
    const answered = choices.find((choice) => given.has(valueOf(choice)));
    const choice = answered ?? proposed;
    adult.questions.push({
      text,
      choices: choices.map((each) => ({ value: valueOf(each), label: each.label })),
      candidates: choices.filter(({ entry }) => entry).length,
      chosen: valueOf(choice),
      isAnswered: Boolean(answered),
    });
    return { choice, isAnswered: Boolean(answered) };
  };
}

/** Gives `holderOf(contact)`: the entry that a contact will reach after the import, if any. */
function contactHolders(adults, directory) {
  const holders = new Map();
  for (const { entry, destination } of adults) if (destination) holders.set(destination, entry);
  const rowOf = new Map(adults.map((adult) => [adult.entry, adult]));
  for (const entry of directory.people) {
    const row = rowOf.get(entry);
    const isCorrected = row?.destination && !row.contacts.includes(entry.invited);
    if (entry.status === 'declined') for (const contact of entry.contacts) holders.set(contact, entry);
    else if (entry.invited && !isCorrected) holders.set(entry.invited, entry);
  }
  for (const entry of directory.people.filter(isActive))
    for (const contact of entry.accountContacts) holders.set(contact, entry);
  return (contact) => holders.get(contact);
}

/**
 * The directory's people who are not in the roster. Nobody is missing who may be on a row that is waiting or spoilt,
 * nor an administrator, nor a child when the roster has none.
 */
function findMissing(directory, families, doubtful) {
  const inRoster = new Set(
    families.flatMap(({ adults, children }) => [...adults, ...children].map(({ entry }) => entry)),
  );
  const hints = new Set(
    doubtful.flatMap(({ name, contacts = [] }) => [nameKey(name), ...contacts]).filter(Boolean),
  );
  const isAbsent = (entry) => isActive(entry) && !inRoster.has(entry);
  const isMissing = ({ name, contacts = [], role }) =>
    role !== 'admin' && ![nameKey(name), ...contacts].some((hint) => hints.has(hint));
  const [adults, children] = [directory.people, directory.children].map((some) => some.filter(isAbsent));
  const hasChildren = families.some((family) => family.children.length > 0);
  return {
    absent: [...adults, ...children],
    adults: adults.filter(isMissing),
    children: hasChildren ? children.filter(isMissing) : [],
  };
}

/** Those of the missing whom the administrator lets go, and the adults whose last child is among them. */
function chooseLeavers(missing, families, { leaving, householdsLeave }) {
  const chosen = new Set(leaving);
  const stays = ({ id }) => !chosen.has(id);
  const gaining = new Set(families.filter(({ children }) => children.length > 0).map(({ home }) => home));
  const hasLostLastChild = ({ household }) =>
    household.children.length > 0 &&
    !gaining.has(household) &&
    household.children.every((child) => chosen.has(child.id));
  return {
    adults: missing.adults.filter((adult) => !stays(adult)),
    graduates: householdsLeave
      ? missing.adults.filter((adult) => stays(adult) && hasLostLastChild(adult))
      : [],
    children: missing.children.filter((child) => !stays(child)),
  };
}

function planGroups(writes, directory, { selfJoinGroups, assignClasses }) {
  const existing = new Set(directory.groups.map(({ name }) => name));
  const namesIn = (pairs) => distinct(pairs.map(([, name]) => name));
  const classes = new Set(namesIn(writes.childrenIn));
  const fresh = namesIn([...writes.adultsIn, ...writes.childrenIn]).filter((name) => !existing.has(name));
  if (fresh.length > LIMITS.groupsPerCommunity)
    throw new Refusal(409, 'too_many_groups', { max: LIMITS.groupsPerCommunity });
  const { added, order } = placeNewGroups(fresh, directory.groups);
  const isOpenClass = ({ name, selfJoin }) => selfJoin && classes.has(name);
  return {
    order,
    openClasses: [...directory.groups, ...added].filter(isOpenClass).map(({ name }) => name),
    toAssign: assignClasses ? directory.groups.filter(isOpenClass) : [],
    added: added.map((group) => ({
      name: group.name,
      selfJoin:
        selfJoinGroups?.includes(group.name) ??
        (group.selfJoin && !(assignClasses && classes.has(group.name))),
    })),
  };
}

/** Works out, without writing, everything that importing the roster into the directory does with the chosen `options`. */
export async function planImport(roster, directory, options, t) {
  const context = { ...options, t, ask: createAsker(options.answers) };
  for (const adult of [...roster.households.flatMap(({ adults }) => adults), ...roster.leftOut])
    adult.questions = [];
  await matchAdults(roster.households, directory, context);
  const isWaiting = ({ adults }) => adults.some(({ entry }) => !entry);
  const waiting = roster.households
    .filter(isWaiting)
    .flatMap(({ adults, children }) =>
      adults.map((adult) => ({ ...adult, children, kind: 'waiting', why: t('rosterProblems.waiting') })),
    );
  const families = gatherFamilies(
    roster.households.filter((household) => !isWaiting(household)),
    directory,
    context,
  );
  for (const { adults, standIns, children } of families) {
    for (const adult of adults) settleUnclearGroups(adult, adult, context);
    for (const child of children)
      settleUnclearGroups(
        child,
        [...adults, ...standIns].find(({ keys }) => keys.includes(child.parentKey)) ??
          adults[0] ??
          standIns[0],
        context,
      );
  }

  const leftOut = [...roster.leftOut, ...waiting];
  const doubtful = leftOut
    .filter(({ kind }) => kind === 'waiting' || kind === 'unusable')
    .flatMap((row) => [row, ...row.children]);
  const missing = findMissing(directory, families, doubtful);
  const leavers = chooseLeavers(missing, families, options);
  const going = new Set(Object.values(leavers).flat());
  const keptColumns = roster.columns
    .filter(({ keptAs }) => keptAs)
    .map(({ keptAs }) => directory.extraColumns.find(({ name }) => name === keptAs) ?? { name: keptAs });
  const comparing = {
    ...context,
    keptColumns,
    holderOf: contactHolders(
      families.flatMap(({ adults }) => adults),
      directory,
    ),
    replacedIn: createReplacer(
      families.flatMap(({ adults, children }) => [...adults, ...children]),
      missing.absent.filter((entry) => !going.has(entry)),
    ),
  };
  const compared = await mapGently(families, (family) => ({
    ...compareFamily(family, comparing),
    isNew: family.home.isNew && family.isOneHousehold,
  }));
  const writes = joinWrites(compared.map((family) => family.writes));
  const groupsInRoster = new Set(roster.households.flatMap(({ adults }) => adults.flatMap(allGroupsOf)));
  return {
    families: compared,
    leftOut,
    writes,
    missing: { ...missing, groupsInRoster },
    leavers,
    groups: planGroups(writes, directory, options),
    newColumns: keptColumns.filter(({ id }) => !id).map(({ name }) => name),
  };
}

/** Refuses, before anything is written, a plan that would take the community past a limit. */
export function requireRoom({ writes, leavers, groups, newColumns }, directory) {
  const adults = directory.people.filter(isActive).length + writes.listed.length + writes.relisted.length;
  if (adults - leavers.adults.length - leavers.graduates.length > LIMITS.membersPerCommunity)
    throw new Refusal(409, 'too_many_members', { max: LIMITS.membersPerCommunity });
  if (
    directory.children.filter(isActive).length + writes.children.length - leavers.children.length >
    LIMITS.childrenPerCommunity
  )
    throw new Refusal(409, 'too_many_children', { max: LIMITS.childrenPerCommunity });
  requireRoomFor(
    groups.added.map(({ name }) => name),
    directory.groups,
  );
  requireRoomForColumns(newColumns, directory.extraColumns);
}
