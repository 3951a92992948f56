import { isSameText } from '../../../domain/text.js';
import { asRepeatOf, idForCreate } from '../../platform/clientIds.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo, requireRevision } from '../../platform/revision.js';
import { logAction } from '../members/actionLog.js';
import { changeDirectory } from '../members/changes.js';
import {
  addChildren,
  mergeChildren,
  placeChildren,
  removeChildren,
  updateChildren,
} from '../members/children.js';
import { eraseChildren } from '../members/erasing.js';
import { chooseGroups, inGroupOrder, readLiveGroups } from '../members/groups.js';
import { movesBetween } from '../members/placements.js';
import { requireHousehold } from './households.js';
import { ifActive, readChild, wasMerged } from './read.js';

const mayKeep = (member, householdId) => member.isAdmin || member.householdId === householdId;

/** The child in the path, whatever their status. Another household's is hidden from members. */
async function findAnyChild(db, { member, params }) {
  const child = found(await readChild(db, member.communityId, params.childId));
  return found(mayKeep(member, child.householdId) && child);
}

export const findChild = async (db, context) => found(ifActive(await findAnyChild(db, context)));

/** The household that a child is saved into. Both parents may think of adding the same child. */
async function requirePlaceIn(tx, member, householdId, { id, name }) {
  if (!mayKeep(member, householdId)) throw new Refusal(400, 'unknown_household');
  const household = await requireHousehold(tx, member.communityId, householdId);
  if (household.children.some((child) => child.id !== id && isSameText(child.name, name)))
    throw new Refusal(409, 'child_name_taken', { name });
  return household;
}

const groupsFor = (tx, member, heldIds, groupIds) =>
  member.isAdmin
    ? inGroupOrder(tx, member.communityId, groupIds)
    : chooseGroups(tx, member, heldIds, groupIds);

/** The log names the household's first adult and never the child, whose name must be erasable. */
const logFor = (tx, member, household, action) =>
  logAction(tx, member, action, { subjectId: household.members[0].id });

/** `changeDirectory` for one child. Others hear when it is of the caller's own household, whatever their role. */
const changeChild = (context, tx, { id: childId, householdId, isNew }, work) =>
  changeDirectory(context, tx, context.member, async (change) => {
    const isOwn = householdId === context.member.householdId;
    if (isOwn && !isNew) await change.announce('ownChildWillChange', { childId });
    await work(change);
    if (isOwn) await change.announce('ownChildChanged', { childId, isNew });
  });

export async function addChild(context, tx) {
  const { member, body } = context;
  const { name, reading, number, householdId = member.householdId } = body;
  const id = idForCreate(member.id, body.clientId);
  const groupIds = await groupsFor(tx, member, [], body.groupIds);
  const household = await requirePlaceIn(tx, member, householdId, { id, name });
  const child = { id, householdId, name, reading, number };
  const earlier = await readChild(tx, member.communityId, id);
  if (earlier) return asRepeatOf(earlier, { ...child, groupIds });

  await changeChild(context, tx, { ...child, isNew: true }, async (change) => {
    await addChildren(change, [child]);
    await placeChildren(change, movesBetween(id, [], groupIds));
  });
  await logFor(tx, member, household, 'child_added');
  return readChild(tx, member.communityId, id);
}

export async function editChild(context, tx) {
  const { member, body } = context;
  const child = await findChild(tx, context);
  const wantedIds = body.groupIds && (await groupsFor(tx, member, child.groupIds, body.groupIds));
  const changes = changesTo(child, { ...body, groupIds: wantedIds });
  if (Object.keys(changes).length === 0) return child;
  const { groupIds, ...fields } = changes;
  const edited = { ...child, ...fields };
  const household = await requirePlaceIn(tx, member, edited.householdId, edited);

  await changeChild(context, tx, edited, async (change) => {
    await updateChildren(change, [{ id: child.id, ...fields }]);
    if (groupIds) await placeChildren(change, movesBetween(child.id, child.groupIds, groupIds));
  });
  await logFor(tx, member, household, 'child_edited');
  return findChild(tx, context);
}

export async function removeChild(context, tx) {
  const { member, query } = context;
  const child = await findAnyChild(tx, context);
  if (!ifActive(child)) return;
  requireRevision(child, query.revision);
  const groups = await readLiveGroups(tx, member.communityId);
  const assigned = groups.find(({ id, selfJoin }) => !selfJoin && child.groupIds.includes(id));
  if (assigned && !member.isAdmin) throw new Refusal(403, 'group_is_assigned', { name: assigned.name });
  await changeChild(context, tx, child, (change) => removeChildren(change, [child.id]));
  await logFor(
    tx,
    member,
    await requireHousehold(tx, member.communityId, child.householdId),
    'child_removed',
  );
}

export async function eraseChild(context, tx) {
  const { member, body } = context;
  const child = await findAnyChild(tx, context);
  if (child.status === 'removed' && !child.name) return;
  requireRevision(child, body.revision);
  await changeDirectory(context, tx, member, (change) => eraseChildren(change, [child.id]));
  await logAction(tx, member, 'child_erased');
}

/** The child in the path stays, in their own household. */
export async function mergeChild(context, tx) {
  const { member, body } = context;
  const into = await findChild(tx, context);
  const merge = { fromId: body.fromId, intoId: into.id };
  if (await wasMerged(tx, 'children', merge)) return into;
  const from = ifActive(await readChild(tx, member.communityId, body.fromId));
  if (!from || from.id === into.id) throw new Refusal(400, 'unknown_child');
  requireRevision(into, body.revision);
  requireRevision(from, body.fromRevision);
  await changeDirectory(context, tx, member, (change) => mergeChildren(change, [merge]));
  await logFor(
    tx,
    member,
    await requireHousehold(tx, member.communityId, into.householdId),
    'children_merged',
  );
  return findChild(tx, context);
}
