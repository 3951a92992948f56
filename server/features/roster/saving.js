import { adoptInvites, inviteListed, replaceContacts } from '../invites/listed.js';
import { columnsOf } from '../members/changes.js';
import { addChildren, placeChildren, removeChildren, updateChildren } from '../members/children.js';
import { addExtraColumns, readExtraColumns, setExtraValues } from '../members/extraColumns.js';
import { createGroups, orderGroups, readLiveGroups, tellGroupsChanged } from '../members/groups.js';
import { mergeHouseholds, saveHouseholds } from '../members/households.js';
import { listPeople, relistPeople, removeMembers, updatePeople } from '../members/people.js';
import { placeAdults } from '../members/placements.js';

const idsOf = (entries) => entries.map(({ id }) => id);
const idsByName = (rows) => new Map(rows.map(({ name, id }) => [name, id]));

/** The plan's new groups and extra columns, which its people need. */
export async function saveGroupsAndColumns(change, { groups, newColumns }) {
  const { services, tx, communityId } = change;
  await addExtraColumns(change, newColumns);
  if (groups.added.length > 0) {
    await createGroups(tx, communityId, groups.added);
    const ids = idsByName(await readLiveGroups(tx, communityId));
    await orderGroups(
      tx,
      communityId,
      groups.order.map((name) => ids.get(name)),
    );
  }
  if (groups.toAssign.length > 0)
    await tx.run('UPDATE groups SET self_join = false, revision = revision + 1 WHERE id = ANY($1)', [
      idsOf(groups.toAssign),
    ]);
  if (groups.added.length + groups.toAssign.length > 0) tellGroupsChanged(services, tx, communityId);
}

export async function saveLeavers(change, { adults, graduates, children }) {
  if (children.length > 0) await removeChildren(change, idsOf(children));
  if (adults.length > 0) await removeMembers(change, idsOf(adults));
  if (graduates.length > 0) await removeMembers(change, idsOf(graduates), 'graduated');
}

const heldAlready = (table, holder, setting) => (tx, pairs) =>
  pairs.length > 0 &&
  tx.run(
    `UPDATE ${table} SET ${setting} WHERE (${holder}, group_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))`,
    columnsOf(pairs, 0, 1),
  );

// These change only on whose word a group is held, so nothing is logged and nobody is told.
const markAdultsImported = heldAlready('membership_groups', 'membership_id', 'imported = true');
const markChildrenImported = heldAlready('child_groups', 'child_id', 'imported = true');
const handOverToChildren = heldAlready('membership_groups', 'membership_id', 'own = false, imported = false');

/** Saves families' joined writes, which name their groups and extra columns. */
export async function saveFamilies(change, writes, sending) {
  const { tx, communityId } = change;
  const groupIds = idsByName(await readLiveGroups(tx, communityId));
  const columnIds = idsByName(await readExtraColumns(tx, communityId));
  const byId = (pairs) =>
    pairs.filter(([, name]) => groupIds.has(name)).map(([id, name]) => [id, groupIds.get(name)]);

  await listPeople(change, writes.listed);
  await adoptInvites(change, writes.adopted);
  if (writes.relisted.length > 0) await relistPeople(change, writes.relisted);
  await updatePeople(change, writes.edited);
  await replaceContacts(change, writes.contacts);
  await setExtraValues(
    change,
    writes.extras
      .filter(({ name }) => columnIds.has(name))
      .map((extra) => ({ ...extra, columnId: columnIds.get(extra.name) })),
  );

  await addChildren(change, writes.children);
  await updateChildren(change, writes.childEdits);
  await placeChildren(change, {
    add: byId(writes.childrenIn),
    remove: byId(writes.childrenOut),
    imported: true,
  });
  await placeAdults(change, { add: byId(writes.adultsIn), remove: byId(writes.adultsOut), imported: true });
  await markAdultsImported(tx, byId(writes.adultsKept));
  await markChildrenImported(tx, byId(writes.childrenKept));
  await handOverToChildren(tx, byId(writes.handedOver));
  await mergeHouseholds(change, writes.merges);
  await saveHouseholds(change, writes.households);
  if (writes.invited.length > 0) await inviteListed(change, writes.invited, sending);
}
