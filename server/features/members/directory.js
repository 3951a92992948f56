import { NO_GROUP } from '../../../domain/groups.js';
import { namePattern, numberPart } from '../../../domain/nameSearch.js';
import { comparisonKey } from '../../../domain/text.js';
import { pageByName } from '../../platform/paging.js';
import { contactsOf, isNotAmong, MEMBERSHIP_COLUMNS } from './membership.js';

// What is read here holds addresses and numbers, so it is for administrators' routes only.

const COLUMNS = `${MEMBERSHIP_COLUMNS}, ${contactsOf('m')}`;

const IN_A_LIVE_GROUP = `SELECT DISTINCT membership_id FROM membership_groups
  WHERE group_id = ANY(ARRAY(SELECT id FROM groups WHERE community_id = $1 AND archived_at IS NULL))`;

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
export async function listMembers(db, communityId, query) {
  const { from, values, bind } = matching(communityId, query);
  const total = query.cursor ? undefined : await db.value(`SELECT count(*) ${from}`, values);
  const page = await pageByName(query, ([nameKey, id, limit]) => {
    const rest = id ? `AND (m.name_key, m.id) > (${bind(nameKey)}, ${bind(id)})` : '';
    return db.rows(
      `SELECT ${COLUMNS}, m.name_key
       FROM (SELECT m.* ${from} ${rest} ORDER BY m.name_key, m.id LIMIT ${bind(limit)}) m
       ORDER BY m.name_key, m.id`,
      values,
    );
  });
  return { ...page, total };
}

export function listMemberIds(db, communityId, filter) {
  const { from, values } = matching(communityId, filter);
  return db.column(`SELECT m.id ${from}`, values);
}

export const readMember = (db, communityId, membershipId) =>
  db.one(
    `SELECT ${COLUMNS} FROM memberships m
     WHERE m.community_id = $1 AND m.id = $2 AND m.status = 'active'`,
    [communityId, membershipId],
  );
