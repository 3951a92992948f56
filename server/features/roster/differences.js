import { randomUUID } from 'node:crypto';
import { asDialled } from '../../../domain/text.js';
import { channelOf } from '../../platform/destination.js';
import { distinct, indexBy } from '../../roster/grouping.js';
import { numberKey } from '../../roster/households.js';
import { hasLostCharacter, isPartOfName, kanaKey, textKey } from '../../roster/names.js';
import { allGroupsOf } from './matching.js';

// What bringing one family into line takes: `writes` for the directory, and a preview row for each adult.
// An empty cell erases nothing.

const WRITES = [
  'households',
  'merges',
  'listed',
  'adopted',
  'relisted',
  'edited',
  'contacts',
  'invited',
  'extras',
  'adultsIn',
  'adultsOut',
  'adultsKept',
  'handedOver',
  'children',
  'childEdits',
  'childrenIn',
  'childrenOut',
  'childrenKept',
];

/** Joins several families' writes. */
export const joinWrites = (all) =>
  Object.fromEntries(WRITES.map((kind) => [kind, all.flatMap((writes) => writes[kind])]));

const without = (some, others) => some.filter((each) => !others.includes(each));
const isSameValue = (one, other) =>
  [one, other]
    .map((text) => text.replace(/\s/g, '').replace(/^'+/, ''))
    .every((text, _, [first]) => text === first);

/** Rows that turned out to be one person. */
const asOneAdult = ([first, ...others]) =>
  others.reduce(
    (adult, other) => ({
      ...adult,
      ...Object.fromEntries(
        ['keys', 'lines', 'sheets', 'contacts', 'groups', 'notes', 'questions'].map((list) => [
          list,
          distinct([...adult[list], ...other[list]]),
        ]),
      ),
      reading: adult.reading || other.reading,
      destination: adult.destination ?? other.destination,
      extras: adult.extras.map((value, column) => value || other.extras[column]),
    }),
    first,
  );

/** The `name` and `reading` that the row corrects. */
function correctedNames(row, entry, mayRename) {
  const isShorter =
    isPartOfName(row.name, entry.name) && textKey(row.name).length < textKey(entry.name).length;
  const isOther = row.name !== '' && textKey(row.name) !== textKey(entry.name);
  const isRenamed =
    isOther &&
    ((entry.name === '' && (row.isNamed || !entry.hasAccount)) ||
      (mayRename && !isShorter && !hasLostCharacter(row.name)));
  const isReread = row.reading !== '' && kanaKey(row.reading) !== kanaKey(entry.reading);
  return {
    name: isRenamed ? row.name : undefined,
    reading: isReread && !row.keepsName ? row.reading : undefined,
  };
}

/** A listed person's contacts after the import. A row that has none of their old ones replaces them all. */
function correctedContacts(adult, entry, { holderOf }) {
  const isOwn = (contact) => entry.contacts.includes(contact);
  const usable = adult.contacts.filter((contact) => isOwn(contact) || (holderOf(contact) ?? entry) === entry);
  const keepsOld = !adult.destination || adult.contacts.some(isOwn);
  const [email, phone] = [
    ['email', entry.email],
    ['sms', entry.phone],
  ].map(([channel, old]) => {
    const given = usable.filter((contact) => channelOf(contact) === channel);
    return given.includes(old) ? old : (given[0] ?? (keepsOld ? old : null));
  });
  return { email, phone };
}

/** Compares a listed or new person's contacts, and says whether an invitation goes, or else why not. */
function compareContacts(adult, entry, writes, note, context) {
  const { t, holderOf } = context;
  const { id } = entry;
  const { email, phone } = correctedContacts(adult, entry, context);
  const [old, now] = [
    [entry.email, entry.phone],
    [email, phone],
  ].map((pair) => pair.filter(Boolean));
  const isChanged = email !== entry.email || phone !== entry.phone;
  const staysInvited = Boolean(entry.invited) && (!isChanged || now.includes(entry.invited));
  const willInvite =
    !staysInvited && now.length > 0 && (!old.includes(now[0]) || entry.status === 'declined');
  if (isChanged && (!entry.isNew || entry.inviteId)) {
    writes.contacts.push({ id, email, phone });
    note(entry.invited && !staysInvited ? 'contactAndLink' : 'contact', {
      from: old.map(asDialled),
      to: now.map(asDialled),
    });
  }
  if (willInvite) writes.invited.push(id);
  if (staysInvited && adult.contacts.length === 0)
    adult.notes.push(t('rosterNotes.stillInvited', { contact: asDialled(entry.invited) }));

  const holder = adult.destination && holderOf(adult.destination);
  const isTaken = holder && holder !== entry && !now.includes(adult.destination);
  const taken =
    isTaken &&
    t('rosterProblems.contactTaken', {
      contact: asDialled(adult.destination),
      name: holder.name || t('invites.nameless'),
    });
  if (taken && !(holder.household && holder.household === entry.household))
    adult.notes.push(t('rosterNotes.contactTaken'));
  const problem =
    willInvite || staysInvited ? null : taken || adult.cause || t('rosterProblems.notInvitedAgain');
  return { email, phone, willInvite, problem };
}

function compareGroups(row, entry, given, { isChild, isExact }, { replacedIn, addGroups }) {
  if (!addGroups && (!entry.isNew || entry.inviteId)) return { joined: [], left: [], kept: [] };
  return {
    joined: without(row.groups, entry.groups),
    left: replacedIn(entry, given, isChild),
    // From now on a roster may correct these, though they were not a roster's at first.
    kept: isExact
      ? []
      : without(
          row.groups.filter((name) => entry.groups.includes(name)),
          entry.importedGroups,
        ),
  };
}

/** Gives the child's groups after the import. */
function compareChild(child, householdId, family, writes, note, context) {
  const entry = child.entry ?? { id: randomUUID(), isNew: true, groups: [], importedGroups: [] };
  const { id } = entry;
  const { joined, left, kept } = compareGroups(
    child,
    entry,
    child.groups,
    { ...family, isChild: true },
    context,
  );
  const pairs = (names) => names.map((name) => [id, name]);
  writes.childrenIn.push(...pairs(joined));
  writes.childrenOut.push(...pairs(left));
  writes.childrenKept.push(...pairs(kept));
  if (entry.isNew) {
    writes.children.push({ id, householdId, name: child.name, reading: child.reading, number: child.number });
    note('childAdded', { child: child.name, to: joined });
    return joined;
  }
  const edit = {
    ...correctedNames(child, entry, true),
    number: child.number !== null && child.number !== entry.number ? child.number : undefined,
  };
  const fields = Object.keys(edit).filter((field) => edit[field] !== undefined);
  if (fields.length > 0) writes.childEdits.push({ id, ...edit });
  for (const field of fields) note(field, { child: entry.name, from: entry[field], to: edit[field] });
  const groups = [...without(entry.groups, left), ...joined];
  if (joined.length + left.length > 0) note('groups', { child: entry.name, from: entry.groups, to: groups });
  return groups;
}

function compareAdult(adult, childrensGroups, family, writes, note, context) {
  const { entry } = adult;
  const { id } = entry;
  const isKnown = !entry.isNew || Boolean(entry.inviteId);
  const { name, reading } = correctedNames(
    adult,
    entry,
    adult.isNamed && !adult.keepsName && !entry.hasAccount,
  );
  const reach = entry.hasAccount
    ? { willInvite: false, problem: null }
    : compareContacts(adult, entry, writes, note, context);
  if (
    entry.hasAccount &&
    adult.destination &&
    !adult.contacts.some((contact) => entry.contacts.includes(contact))
  )
    adult.notes.push(context.t('rosterNotes.accountStays', { contact: asDialled(entry.accountContacts[0]) }));

  if (entry.isNew) {
    const { email, phone } = reach;
    writes.listed.push({
      id,
      householdId: family.home.id,
      displayName: name ?? entry.name,
      reading: adult.reading,
      email,
      phone,
    });
    if (entry.inviteId) writes.adopted.push({ inviteId: entry.inviteId, membershipId: id });
    if (entry.inviteId) note('nowListed');
  } else if (name !== undefined || reading !== undefined) {
    writes.edited.push({ id, displayName: name, reading });
    for (const [field, to] of Object.entries({ name, reading }))
      if (to !== undefined) note(field, { from: entry[field], to });
  }

  const given = distinct([...adult.groups, ...family.children.flatMap(({ groups }) => groups)]);
  const { joined, left, kept } = compareGroups(adult, entry, given, family, context);
  // A class held through a child follows the child, so the adult does not hold it a second time.
  const handedOver =
    family.isExact || !context.addGroups
      ? []
      : entry.groups.filter((each) => family.children.some(({ groups }) => groups.includes(each)));
  const pairs = (names) => names.map((each) => [id, each]);
  const ownJoined = family.isExact ? joined : without(joined, childrensGroups);
  writes.adultsIn.push(...pairs(ownJoined));
  writes.adultsOut.push(...pairs(left));
  writes.adultsKept.push(...pairs(without(kept, handedOver)));
  writes.handedOver.push(...pairs(handedOver));
  if (isKnown && ownJoined.length + left.length > 0)
    note('groups', { from: entry.groups, to: [...without(entry.groups, left), ...ownJoined] });

  for (const [place, value] of adult.extras.entries()) {
    const column = context.keptColumns[place];
    const old = entry.extras[column.id] ?? '';
    if (value === '' || isSameValue(value, old)) continue;
    writes.extras.push({ membershipId: id, name: column.name, value });
    if (!entry.isNew) note('extra', { column: column.name, from: old, to: value });
  }
  return { ...reach, missingGroups: isKnown ? without(given, allGroupsOf(entry)) : [] };
}

/** Someone who declined stays out, unless the row has another contact and the administrator says that it is right. */
function comesBack(adult, { ask, t }) {
  if (adult.entry.status !== 'declined') return false;
  if (!adult.destination || adult.contacts.some((contact) => adult.entry.contacts.includes(contact)))
    return false;
  const choices = ['stayDeclined', 'inviteAgain'].map((id) => ({ id, label: t(`rosterQuestions.${id}`) }));
  return (
    ask(adult, 'declined', t('rosterQuestions.declinedElsewhere'), choices, choices[0]).choice === choices[1]
  );
}

function standingOf({ status, hasAccount, invited, isNew }) {
  if (status !== 'active') return status === 'declined' ? 'declined' : 'former';
  return hasAccount ? 'member' : invited ? 'invited' : isNew ? 'new' : 'paper';
}

/** Gives the family's `writes`, and its `rows`: each adult with their `standing`, `changes` and `problem`. */
export function compareFamily(family, context) {
  const { t } = context;
  const { home, joining, apart, numbers } = family;
  const writes = joinWrites([]);
  const rows = [...indexBy(family.adults, ({ entry }) => entry).values()].map(asOneAdult);
  for (const row of rows)
    Object.assign(row, { standing: standingOf(row.entry), changes: [], children: family.children });
  rows[0]?.questions.push(...family.standIns.flatMap(({ questions }) => questions));
  const counted = rows.filter((row) => row.entry.status === 'active' || comesBack(row, context));
  for (const row of without(rows, counted))
    Object.assign(row, { isLeftOut: true, problem: t(`rosterProblems.${row.standing}`) });
  if (rows.length > 0 && counted.length === 0) return { writes, rows };
  // Children whose row names no adult, in a household that the directory has.
  if (rows.length === 0)
    rows.push({
      ...asOneAdult(family.standIns),
      name: home.adults[0].name,
      standing: standingOf(home.adults[0]),
      changes: [],
      children: family.children,
      problem: null,
    });

  const [first = rows[0]] = counted;
  const noteOn = (row) => (kind, values) => row.changes.push({ kind, ...values });
  const current = home.number || joining.find(({ number }) => number)?.number || '';
  if (
    numbers.length > 0 &&
    !numbers.some(
      (number) => numberKey(number) === numberKey(current) || textKey(number) === textKey(current),
    )
  ) {
    writes.households.push({ id: home.id, number: numbers[0] });
    if (!home.isNew) noteOn(first)('householdNumber', { from: current, to: numbers[0] });
  }
  writes.merges.push(...joining.map(({ id }) => ({ fromId: id, intoId: home.id })));
  const staying = [home, ...joining].flatMap(({ children }) => children);
  const childrensGroups = staying
    .filter((child) => !family.children.some(({ entry }) => entry === child))
    .flatMap(({ groups }) => groups);
  for (const child of family.children) {
    const parent = counted.find(({ keys }) => keys.includes(child.parentKey)) ?? first;
    const { id } = apart.includes(parent.entry.household) ? parent.entry.household : home;
    const note = parent.standing === 'new' && home.isNew ? () => {} : noteOn(parent);
    childrensGroups.push(...compareChild(child, id, family, writes, note, context));
  }

  for (const row of counted) {
    const { household, status, id, isNew } = row.entry;
    if (status === 'declined') writes.relisted.push(id);
    if (joining.includes(household) || (isNew && !home.isNew))
      noteOn(row)('joinsHousehold', { to: home.adults.map(({ name }) => name) });
    if (apart.includes(household)) row.notes.push(t('rosterNotes.keptApart', { name: home.adults[0]?.name }));
    Object.assign(row, compareAdult(row, childrensGroups, family, writes, noteOn(row), context));
  }
  return { writes, rows };
}
