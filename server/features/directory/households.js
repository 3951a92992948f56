import { idForCreate } from '../../platform/clientIds.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { logAction, logForEach } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import { updateChildren } from '../members/children.js';
import { mergeHouseholds, moveAdults, saveHouseholds } from '../members/households.js';
import { activeAmong } from '../members/membership.js';
import { ifActive, readChild, readHousehold, wasMerged } from './read.js';

/** A household named in a body. */
export async function requireHousehold(db, communityId, householdId) {
  const household = await readHousehold(db, communityId, householdId);
  if (!household) throw new Refusal(400, 'unknown_household');
  return household;
}

/** The household in the path. */
export const findHousehold = async (db, { member, params }) =>
  found(await readHousehold(db, member.communityId, params.householdId));

/** Names and children, and nothing that administrators keep about them. */
export async function readOwnHousehold({ db, member }) {
  const { id, name, members, children } = found(
    await readHousehold(db, member.communityId, member.householdId),
  );
  return { id, name, members, children };
}

export async function editHousehold(context, tx) {
  const { member, body } = context;
  const household = await findHousehold(tx, context);
  const { ownName: name, number } = changesTo(household, body);
  if (name === undefined && number === undefined) return household;
  await changeDirectory(context, tx, member, (change) =>
    saveHouseholds(change, [{ id: household.id, name, number }]),
  );
  await logAction(tx, member, 'household_edited', { subjectId: household.members[0].id });
  return findHousehold(tx, context);
}

/** Splits people off, or brings them together. Children who are not named stay while their household has an adult. */
export async function formHousehold(context, tx) {
  const { member, body } = context;
  const { communityId } = member;
  const householdId = idForCreate(member.id, body.clientId);
  const earlier = await readHousehold(tx, communityId, householdId);
  const areAmong = (ids, entries) => ids.every((id) => entries.some((entry) => entry.id === id));
  if (earlier && areAmong(body.membershipIds, earlier.members) && areAmong(body.childIds, earlier.children))
    return earlier;
  if (earlier) throw new Refusal(409, 'already_added');
  if (body.fromId) requireRevision(await requireHousehold(tx, communityId, body.fromId), body.fromRevision);
  const adultIds = await activeAmong(tx, communityId, body.membershipIds);
  if (adultIds.length < body.membershipIds.length) throw new Refusal(400, 'unknown_member');
  for (const id of body.childIds)
    if (!ifActive(await readChild(tx, communityId, id))) throw new Refusal(400, 'unknown_child');

  const moving = (ids) => ids.map((id) => ({ id, householdId }));
  await changeDirectory(context, tx, member, async (change) => {
    await saveHouseholds(change, [{ id: householdId, name: body.ownName, number: body.number }]);
    await updateChildren(change, moving(body.childIds));
    await moveAdults(change, moving(adultIds));
  });
  await logForEach(tx, member, 'household_joined', adultIds);
  return readHousehold(tx, communityId, householdId);
}

export async function joinHouseholds(context, tx) {
  const { member, body } = context;
  const into = await findHousehold(tx, context);
  const merge = { fromId: body.fromId, intoId: into.id };
  if (merge.fromId === into.id || (await wasMerged(tx, 'households', merge))) return into;
  const from = await requireHousehold(tx, member.communityId, body.fromId);
  requireRevision(into, body.revision);
  requireRevision(from, body.fromRevision);
  await changeDirectory(context, tx, member, (change) => mergeHouseholds(change, [merge]));
  await logForEach(
    tx,
    member,
    'household_joined',
    from.members.map(({ id }) => id),
  );
  return findHousehold(tx, context);
}
