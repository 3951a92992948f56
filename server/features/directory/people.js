import { randomUUID } from 'node:crypto';
import { isBlank } from '../../../domain/text.js';
import { asRepeatOf, idForCreate } from '../../platform/clientIds.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { contactsWith, findHolders, inviteListed, replaceContacts } from '../invites/listed.js';
import { renewInvite, requireInvitable } from '../invites/manage.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { erasePeople } from '../members/erasing.js';
import { readExtraColumns, setExtraValues } from '../members/extraColumns.js';
import { inGroupOrder, requireLiveGroups } from '../members/groups.js';
import { moveAdults } from '../members/households.js';
import { setLeaders } from '../members/leaders.js';
import { activeAmong } from '../members/membership.js';
import { mergeMembers } from '../members/merging.js';
import { listPeople, relistPeople, removeMembers, setRole, updatePeople } from '../members/people.js';
import { movesBetween, ownAmong, pairsOf, placeAdults } from '../members/placements.js';
import { requireHousehold } from './households.js';
import { ifActive, readPerson, wasMerged } from './read.js';

/** The person in the path. Someone who declined is still in the directory; someone removed is not. */
export async function findPerson(db, { member, params }) {
  const person = found(await readPerson(db, member.communityId, params.membershipId));
  return found(person.status !== 'removed' && person);
}

/** Null when nothing is typed. */
const destinationIn = (context) =>
  isBlank(context.body.destination ?? '') ? null : requireInvitable(context, context.body.destination);

/** Only one household shares an address. Anywhere else it is a slip, or the same person twice. */
async function requireOwnDestination({ tx, communityId }, destination, householdId) {
  const holderId = (await findHolders(tx, communityId, [destination])).get(destination)?.membershipId;
  const holder = holderId && (await readPerson(tx, communityId, holderId));
  if (holder && holder.householdId !== householdId)
    throw new Refusal(409, 'destination_in_use', { name: holder.displayName || destination });
}

async function saveExtraValues(change, membershipId, values) {
  const columnIds = (await readExtraColumns(change.tx, change.communityId)).map(({ id }) => id);
  if (Object.keys(values).some((id) => !columnIds.includes(id)))
    throw new Refusal(400, 'unknown_extra_column');
  await setExtraValues(
    change,
    Object.entries(values).map(([columnId, value]) => ({ membershipId, columnId, value })),
  );
}

export async function addPerson(context, tx) {
  const { member, body } = context;
  const { communityId } = member;
  const { displayName, reading, householdId = randomUUID() } = body;
  const id = idForCreate(member.id, body.clientId);
  const destination = destinationIn(context);
  const groupIds = await inGroupOrder(tx, communityId, body.groupIds);
  const earlier = await readPerson(tx, communityId, id);
  if (earlier) {
    const extraValues = Object.fromEntries(Object.entries(body.extraValues).filter(([, value]) => value));
    const { householdId } = body;
    return asRepeatOf(earlier, {
      displayName,
      reading,
      destination,
      householdId,
      ownGroupIds: groupIds,
      extraValues,
    });
  }
  if (body.householdId) await requireHousehold(tx, communityId, householdId);

  await changeDirectory(context, tx, member, async (change) => {
    if (destination) await requireOwnDestination(change, destination, householdId);
    await listPeople(change, [{ id, householdId, displayName, reading, ...contactsWith({}, destination) }]);
    await logAction(tx, member, 'member_listed', { subjectId: id });
    await placeAdults(change, { add: pairsOf([id], groupIds) });
    await saveExtraValues(change, id, body.extraValues);
    await inviteListed(change, [id]);
  });
  return readPerson(tx, communityId, id);
}

/** What a save would change, with each field in the form that the person has it. */
async function changesToPerson(tx, context, person) {
  const { groupIds, leadsGroupIds, extraValues = {}, ...fields } = context.body;
  const ordered = (ids) => ids && inGroupOrder(tx, person.communityId, ids);
  if (fields.destination !== undefined) fields.destination = destinationIn(context);
  if (fields.householdId === null) {
    const { members } = await requireHousehold(tx, person.communityId, person.householdId);
    fields.householdId = members.length > 1 ? null : person.householdId;
  }
  const editedValues = Object.entries(extraValues).filter(
    ([id, value]) => value !== (person.extraValues[id] ?? ''),
  );
  // Ticking someone as a leader puts them in the group, whatever `groupIds` says.
  const ledOwn = person.ownGroupIds.filter((id) => leadsGroupIds?.includes(id));
  return changesTo(person, {
    ...fields,
    ownGroupIds: await ordered(groupIds && [...ownAmong(person, groupIds), ...ledOwn]),
    leadsGroupIds: await ordered(leadsGroupIds),
    editedValues: editedValues.length > 0 ? Object.fromEntries(editedValues) : undefined,
  });
}

async function changeDestination(change, person, { destination, householdId = person.householdId }) {
  if (destination && person.userId) throw new Refusal(409, 'contact_is_own');
  if (destination) await requireOwnDestination(change, destination, householdId);
  await replaceContacts(change, [{ id: person.id, ...contactsWith(person, destination) }]);
  await inviteListed(change, [person.id]);
}

export async function editPerson(context, tx) {
  const { member } = context;
  const person = found(ifActive(await findPerson(tx, context)));
  const { id, communityId } = person;
  const changes = await changesToPerson(tx, context, person);
  if (Object.keys(changes).length === 0) return person;
  const { role, ownGroupIds, leadsGroupIds, householdId, ...details } = changes;
  const { displayName, reading, destination, editedValues } = details;
  if (householdId) await requireHousehold(tx, communityId, householdId);

  await changeDirectory(context, tx, member, async (change) => {
    if (displayName !== undefined || reading !== undefined)
      await updatePeople(change, [{ id, displayName, reading }]);
    if (editedValues) await saveExtraValues(change, id, editedValues);
    if (householdId !== undefined) {
      await moveAdults(change, [{ id, householdId: householdId ?? randomUUID() }]);
      await logAction(tx, member, householdId ? 'household_joined' : 'household_left', { subjectId: id });
    }
    if (destination !== undefined) await changeDestination(change, person, changes);
    if (Object.keys(details).length > 0) await logAction(tx, member, 'member_edited', { subjectId: id });
    if (ownGroupIds) await placeAdults(change, movesBetween(id, person.ownGroupIds, ownGroupIds));
    if (leadsGroupIds) await setLeaders(change, movesBetween(id, person.leadsGroupIds, leadsGroupIds));
    if (role) await setRole(change, [id], role);
  });
  return readPerson(tx, communityId, id);
}

/** Gives back a place to someone without an account who declined or was removed. It invites nobody. */
export async function relistPerson(context, tx) {
  const { member, params } = context;
  const { id, userId, status, displayName, destination } = found(
    await readPerson(tx, member.communityId, params.membershipId),
  );
  if (status !== 'active') {
    if (userId) throw new Refusal(409, 'has_account');
    found(displayName || destination);
    await changeDirectory(context, tx, member, (change) => relistPeople(change, [id]));
    await logAction(tx, member, 'member_listed', { subjectId: id });
  }
  return readPerson(tx, member.communityId, id);
}

/** Invites a listed member at the contact on record. An invitation that still stands is left alone. */
export async function invitePerson(context, tx) {
  const { member } = context;
  const person = found(ifActive(await findPerson(tx, context)));
  const { id, destination, inviteId } = person;
  if (person.userId) throw new Refusal(409, 'has_account');
  if (!destination) throw new Refusal(409, 'no_contact_listed');
  if (person.reach === 'invited') return person;
  await changeDirectory(context, tx, member, async (change) => {
    if (!inviteId) await requireOwnDestination(change, destination, null);
    await (inviteId ? renewInvite(context, tx, inviteId) : inviteListed(change, [id]));
    await logAction(tx, member, 'listed_member_invited', { subjectId: id });
    change.note({ affected: [id] });
  });
  return readPerson(tx, member.communityId, id);
}

/** The person in the path stays, unless only the other has an account or counts. */
export async function mergePeople(context, tx) {
  const { member, params, body } = context;
  const { communityId } = member;
  const ids = [params.membershipId, body.fromId];
  for (const [intoId, fromId] of [ids, ids.toReversed()])
    if (await wasMerged(tx, 'memberships', { fromId, intoId }))
      return found(await readPerson(tx, communityId, intoId));

  const person = await findPerson(tx, context);
  const other = await readPerson(tx, communityId, body.fromId);
  if (!other || other.status === 'removed' || other.id === person.id)
    throw new Refusal(400, 'unknown_member');
  if (person.userId && other.userId) throw new Refusal(409, 'both_have_accounts');
  requireRevision(person, body.revision);
  requireRevision(other, body.fromRevision);
  const [into, from] = other.userId || !ifActive(person) ? [other, person] : [person, other];
  await changeDirectory(context, tx, member, (change) =>
    mergeMembers(change, { fromId: from.id, intoId: into.id }),
  );
  await logAction(tx, member, 'members_merged', { subjectId: into.id });
  return readPerson(tx, communityId, into.id);
}

export async function erasePerson(context, tx) {
  const { member, params, body } = context;
  const person = found(await readPerson(tx, member.communityId, params.membershipId));
  if (person.userId) throw new Refusal(409, 'has_account');
  if (person.status === 'removed' && !person.displayName && !person.destination) return;
  requireRevision(person, body.revision);
  await changeDirectory(context, tx, member, (change) => erasePeople(change, [person.id]));
  await logAction(tx, member, 'member_erased');
}

export async function removePerson(context, tx) {
  const { member } = context;
  const person = await findPerson(tx, context);
  requireRevision(person, context.query.revision);
  await changeDirectory(context, tx, member, (change) => removeMembers(change, [person.id]));
  return readPerson(tx, member.communityId, person.id);
}

export async function regroupMany(context, tx) {
  const { member, body } = context;
  const ids = await activeAmong(tx, member.communityId, body.membershipIds);
  await requireLiveGroups(tx, member.communityId, [...body.addGroupIds, ...body.removeGroupIds]);
  const changedIds = await changeDirectory(context, tx, member, (change) =>
    placeAdults(change, { add: pairsOf(ids, body.addGroupIds), remove: pairsOf(ids, body.removeGroupIds) }),
  );
  return { changed: changedIds.length };
}

export async function removeMany(context, tx) {
  const { member, body } = context;
  const ids = await activeAmong(tx, member.communityId, body.membershipIds);
  const removedIds = await changeDirectory(context, tx, member, (change) => removeMembers(change, ids));
  return { removed: removedIds.length };
}
