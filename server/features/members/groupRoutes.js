import { z } from 'zod';
import { flag, id, pageQuery } from '../../../domain/fields.js';
import { groupChange, groupInput, groupOrder } from '../../../domain/groups.js';
import { hasStanding } from '../../../domain/policy.js';
import { comparisonKey } from '../../../domain/text.js';
import { asRepeatOf, idForCreate } from '../../platform/clientIds.js';
import { asAdmin } from '../../platform/communityLock.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { changesTo } from '../../platform/revision.js';
import { logAction } from './actionLog.js';
import { changeDirectory } from './changes.js';
import {
  COUNTED_GROUP_COLUMNS,
  createGroups,
  GROUP_COLUMNS,
  orderGroups,
  readGroup,
  readLiveGroups,
  requireLiveGroups,
  requireRoomFor,
  setArchived,
  tellGroupsChanged,
} from './groups.js';
import { setLeaders } from './leaders.js';
import { activeAmong } from './membership.js';
import { pairsOf } from './placements.js';

async function listGroups({ db, member, query }) {
  const [position, groupId] = readCursor(query.cursor, z.tuple([z.int32(), id])) ?? [];
  const rows = await db.rows(
    `SELECT ${hasStanding(member, 'leader') ? COUNTED_GROUP_COLUMNS : GROUP_COLUMNS} FROM groups g
     WHERE g.community_id = $1 AND ($2 OR g.archived_at IS NULL)
       AND ($3::integer IS NULL OR (g.position, g.id) > ($3, $4::uuid))
     ORDER BY g.position, g.id LIMIT $5`,
    [member.communityId, query.includeArchived, position, groupId, query.limit + 1],
  );
  const shown = rows.map((group) => {
    const { memberCount, childCount, leaderIds, leaders, ...plain } = group;
    return member.isAdmin || member.leadsGroupIds.includes(group.id) ? group : plain;
  });
  return pageOf(shown, query.limit, (group) => [group.position, group.id]);
}

async function addGroup(context, tx) {
  const { member, body } = context;
  const { clientId, ...fields } = body;
  const newId = idForCreate(member.id, clientId);
  const earlier = await readGroup(tx, member.communityId, newId);
  if (earlier) return asRepeatOf(earlier, fields);
  const [group] = await createGroups(tx, member.communityId, [{ ...fields, newId }]);
  await logAction(tx, member, 'group_created', { name: group.name });
  tellGroupsChanged(context, tx, member.communityId);
  return group;
}

async function changeLeaders(change, group, leaderIds) {
  const [addedIds, removedIds] = [
    leaderIds.filter((id) => !group.leaderIds.includes(id)),
    group.leaderIds.filter((id) => !leaderIds.includes(id)),
  ];
  const activeIds = await activeAmong(change.tx, change.communityId, addedIds);
  if (activeIds.length < addedIds.length) throw new Refusal(400, 'unknown_member');
  if (addedIds.length > 0) await requireLiveGroups(change.tx, change.communityId, [group.id]);
  await setLeaders(change, { add: pairsOf(addedIds, [group.id]), remove: pairsOf(removedIds, [group.id]) });
}

async function editGroup(context, tx) {
  const { member, params, body } = context;
  const { communityId } = member;
  const group = found(await readGroup(tx, communityId, params.groupId));
  const changes = changesTo(group, { ...body, leaderIds: body.leaderIds?.toSorted() });
  if (Object.keys(changes).length === 0) return group;
  const { name, selfJoin, archived } = { ...group, ...changes };
  const others = (await readLiveGroups(tx, communityId)).filter((other) => other.id !== group.id);
  if (!archived || !group.archived) requireRoomFor([name], others);

  await changeDirectory(context, tx, member, async (change) => {
    await tx.run(
      'UPDATE groups SET name = $2, name_key = $3, self_join = $4, revision = revision + 1 WHERE id = $1',
      [group.id, name, comparisonKey(name), selfJoin],
    );
    if (name !== group.name) await logAction(tx, member, 'group_renamed', { from: group.name, name });
    if (selfJoin !== group.selfJoin)
      await logAction(tx, member, selfJoin ? 'group_opened' : 'group_restricted', { name });
    if (archived !== group.archived) {
      await logAction(tx, member, archived ? 'group_archived' : 'group_restored', { name });
      await setArchived(change, [group.id], archived);
      await orderGroups(
        tx,
        communityId,
        others.map((other) => other.id),
      );
    }
    if (changes.leaderIds) await changeLeaders(change, group, changes.leaderIds);
  });
  tellGroupsChanged(context, tx, communityId);
  return readGroup(tx, communityId, group.id);
}

async function reorderGroups(context, tx) {
  const { member, body } = context;
  const savedOrder = (await readLiveGroups(tx, member.communityId)).map((group) => group.id).join();
  if (savedOrder === body.groupIds.join()) return;
  if (body.shownIds && body.shownIds.join() !== savedOrder) throw new Refusal(409, 'stale');
  await requireLiveGroups(tx, member.communityId, body.groupIds);
  await changeDirectory(context, tx, member, () => orderGroups(tx, member.communityId, body.groupIds));
  await logAction(tx, member, 'groups_reordered');
  tellGroupsChanged(context, tx, member.communityId);
}

export const groupRoutes = [
  {
    method: 'get',
    path: '/groups',
    access: 'member',
    summary: 'List groups in order, with counts and leaders for administrators and those who lead them',
    query: pageQuery.extend({ includeArchived: flag.default(false) }),
    handle: listGroups,
  },
  {
    method: 'post',
    path: '/groups',
    access: 'admin',
    summary: 'Create a group',
    body: groupInput,
    status: 201,
    handle: asAdmin(addGroup),
  },
  {
    method: 'put',
    path: '/groups/order',
    access: 'admin',
    summary: 'Put groups in order',
    body: groupOrder,
    handle: asAdmin(reorderGroups),
  },
  {
    method: 'patch',
    path: '/groups/:groupId',
    access: 'admin',
    summary: 'Rename, archive or restore a group, or change who may join it and who leads it',
    body: groupChange,
    handle: asAdmin(editGroup),
  },
];
