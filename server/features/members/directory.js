import { z } from 'zod';
import { id, text } from '../../../domain/fields.js';
import { NO_GROUP } from '../../../domain/members.js';
import { namePattern } from '../../../domain/nameSearch.js';
import { comparisonKey, plainDigits } from '../../../domain/text.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { isNotAmong, MEMBERSHIP_COLUMNS } from './membership.js';

// What is read here holds addresses and numbers, so it is for administrators' routes only.

const withContact = (memberships) =>
  `SELECT ${MEMBERSHIP_COLUMNS}, u.email, u.phone FROM ${memberships} m JOIN users u ON u.id = m.user_id`;

const IN_A_LIVE_GROUP = `SELECT DISTINCT membership_id FROM membership_groups
  WHERE group_id = ANY(ARRAY(SELECT id FROM groups WHERE community_id = $1 AND archived_at IS NULL))`;

/** Numbers are stored as `+8190…` and searched for as `090-…`. */
const numberPart = (search) =>
  plainDigits(search)
    .replace(/[-()]/g, '')
    .match(/^[0+]?(\d{2,})$/)?.[1];

/** SQL for the active memberships `m` that pass a filter, and `bind` to add to its values. */
function matching(communityId, { search, role, groupId }) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = [`m.community_id = ${bind(communityId)}`, `m.status = 'active'`];
  if (role) conditions.push(`m.role = ${bind(role)}`);
  if (groupId === NO_GROUP) {
    conditions.push(isNotAmong('m.id', IN_A_LIVE_GROUP));
  } else if (groupId) {
    conditions.push(
      `m.id IN (SELECT membership_id FROM membership_groups WHERE group_id = ${bind(groupId)})`,
    );
  }
  if (search) {
    conditions.push(`(m.name_key ~ ${bind(namePattern(search))}
      OR strpos(u.email, ${bind(comparisonKey(search))}) > 0 OR strpos(u.phone, ${bind(numberPart(search))}) > 0)`);
  }
  const from = `FROM memberships m LEFT JOIN users u ON u.id = m.user_id WHERE ${conditions.join(' AND ')}`;
  return { from, values, bind };
}

/** A page in name order. The first also says how many match in all. */
export async function listMembers(db, communityId, { cursor, limit, ...filter }) {
  const after = readCursor(cursor, z.tuple([text(1000), id]));
  const { from, values, bind } = matching(communityId, filter);
  const total = after ? undefined : await db.value(`SELECT count(*) ${from}`, values);
  const rest = after ? `AND (m.name_key, m.id) > (${bind(comparisonKey(after[0]))}, ${bind(after[1])})` : '';
  const page = `(SELECT m.* ${from} ${rest} ORDER BY m.name_key, m.id LIMIT ${bind(limit + 1)})`;
  const rows = await db.rows(`${withContact(page)} ORDER BY m.name_key, m.id`, values);
  return { ...pageOf(rows, limit, (row) => [row.displayName, row.id]), total };
}

export function listMemberIds(db, communityId, filter) {
  const { from, values } = matching(communityId, filter);
  return db.column(`SELECT m.id ${from}`, values);
}

export const readMember = (db, communityId, membershipId) =>
  db.one(`${withContact('memberships')} WHERE m.community_id = $1 AND m.id = $2 AND m.status = 'active'`, [
    communityId,
    membershipId,
  ]);
