import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/distinct.js';
import { asDialled } from '../../../domain/text.js';
import { channelOf } from '../../platform/destination.js';
import { without } from '../../roster/grouping.js';
import { hasLostCharacter, isPartOfName, kanaKey, textKey } from '../../roster/names.js';
import { allGroupsOf } from './matching.js';

// How one adult's or child's row differs from their entry. Each difference is added to the family's `writes`, and
// told to `note` for the preview. An empty cell erases nothing.

const isSameValue = (one, other) =>
  [one, other]
    .map((text) => text.replace(/\s/g, '').replace(/^'+/, ''))
    .every((text, _, [first]) => text === first);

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
  const isReached = staysInvited && !entry.hasLapsed;
  if (isReached && adult.contacts.length === 0)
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
    willInvite || isReached ? null : taken || adult.cause || t('rosterProblems.notInvitedAgain');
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
export function compareChild(child, householdId, family, writes, note, context) {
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

export function compareAdult(adult, childrensGroups, family, writes, note, context) {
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
