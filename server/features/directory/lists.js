import { NO_GROUP } from '../../../domain/groups.js';
import { pageByName } from '../../platform/paging.js';
import { householdReach, isNotAmong, reachOf } from '../members/membership.js';
import { CHILD_COLUMNS, HOUSEHOLD_COLUMNS, PERSON_COLUMNS } from './read.js';
import { candidatesFor, householdsCalled, matchesSearch } from './search.js';

const ADULTS = {
  table: 'memberships',
  links: 'membership_groups',
  key: 'membership_id',
  reach: reachOf('e'),
};
const CHILDREN = {
  table: 'children',
  links: 'child_groups',
  key: 'child_id',
  reach: householdReach('e.household_id'),
};

/** `bind(value)` gives the placeholder of a value in `values`. */
function createParameters() {
  const values = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}

/** The FROM and WHERE of the adults or children, as `e`, that pass a filter. */
function entriesMatching(kind, communityId, { status = 'active', groupId, reach, role, search }, bind) {
  const community = bind(communityId);
  const conditions = [`e.community_id = ${community}`];
  if (status !== 'any') conditions.push(`e.status = ${bind(status)}`);
  // Erased and merged entries have nothing left to show.
  if (status !== 'active') conditions.push(`(e.status <> 'removed' OR e.name_key <> '')`);
  if (role) conditions.push(`e.role = ${bind(role)}`);
  if (reach) conditions.push(`${kind.reach} = ${bind(reach)}`);
  if (search) conditions.push(matchesSearch(kind.table, search, bind));

  let source = kind.table;
  if (groupId === NO_GROUP) {
    const live = `ARRAY(SELECT id FROM groups WHERE community_id = ${community} AND archived_at IS NULL)`;
    conditions.push(
      isNotAmong('e.id', `SELECT DISTINCT ${kind.key} FROM ${kind.links} WHERE group_id = ANY(${live})`),
    );
  } else if (groupId) {
    // The LIMIT makes the planner start from the group, and so read no more than its people.
    source = `(SELECT held.* FROM ${kind.links} link, LATERAL (
      SELECT * FROM ${kind.table} WHERE id = link.${kind.key} LIMIT 1) held WHERE link.group_id = ${bind(groupId)})`;
  } else if (search) source = candidatesFor(kind.table, communityId, search, bind);
  return `FROM ${source} e WHERE ${conditions.join(' AND ')}`;
}

/** Households are listed through their adults. One passes a search by its own name or number, or by anyone in it. */
function adultsOfHouseholdsMatching(communityId, { groupId, reach, search }, bind) {
  const householdsOf = (kind, filter) =>
    `SELECT e.household_id ${entriesMatching(kind, communityId, filter, bind)}`;
  const narrowings = [
    groupId && householdsOf(ADULTS, { groupId }),
    search &&
      [
        householdsOf(ADULTS, { search }),
        householdsOf(CHILDREN, { search }),
        householdsCalled(communityId, search, bind),
      ].join(' UNION '),
  ].filter(Boolean);
  const adults =
    narrowings.length === 0
      ? entriesMatching(ADULTS, communityId, {}, bind)
      : `FROM (SELECT DISTINCT * FROM ((${narrowings.join(') INTERSECT (')})) ids) found, LATERAL (
          SELECT * FROM memberships WHERE household_id = found.household_id OFFSET 0) e WHERE e.status = 'active'`;
  return reach ? `${adults} AND ${householdReach('e.household_id')} = ${bind(reach)}` : adults;
}

/** A whole list is counted by `summariseDirectory`, so that its first page need not wait for that. */
const isNarrowed = ({ search, groupId, reach, status = 'active' }) =>
  Boolean(search || groupId || reach) || status !== 'active';

/** A page in reading order. The first also says how many match in all, unless nothing is to be `counted`. */
async function readPage(db, query, { matching, counted, only = 'true', present }) {
  const { values, bind } = createParameters();
  const from = matching(bind);
  const filterValues = [...values];
  const [page, total] = await Promise.all([
    pageByName(query, ([sortKey, id, limit]) => {
      const isFurther = id ? `(e.sort_key, e.id) > (${bind(sortKey)}, ${bind(id)})` : 'true';
      const entries = `(SELECT e.* ${from} AND ${only} AND ${isFurther} ORDER BY e.sort_key, e.id LIMIT ${bind(limit)})`;
      return db.rows(present(entries), values);
    }),
    query.cursor || !counted ? undefined : db.value(`SELECT count(${counted}) ${from}`, filterValues),
  ]);
  return { ...page, total };
}

export const listMembers = ({ db, member, query }) =>
  readPage(db, query, {
    matching: (bind) => entriesMatching(ADULTS, member.communityId, query, bind),
    counted: '*',
    present: (entries) =>
      `SELECT ${PERSON_COLUMNS}, m.sort_key AS name_key FROM ${entries} m ORDER BY m.sort_key, m.id`,
  });

export const listChildren = ({ db, member, query }) =>
  readPage(db, query, {
    matching: (bind) => entriesMatching(CHILDREN, member.communityId, query, bind),
    counted: isNarrowed(query) && '*',
    present: (entries) =>
      `SELECT ${CHILD_COLUMNS}, c.sort_key AS name_key FROM ${entries} c ORDER BY c.sort_key, c.id`,
  });

/** In the order of their first adults, whose ids the cursor holds. */
export async function listHouseholds({ db, member, query }) {
  const { items, ...page } = await readPage(db, query, {
    matching: (bind) => adultsOfHouseholdsMatching(member.communityId, query, bind),
    counted: isNarrowed(query) && 'DISTINCT e.household_id',
    only: `e.id = (SELECT id FROM memberships WHERE household_id = e.household_id AND status = 'active'
      ORDER BY listing_order LIMIT 1)`,
    present: (entries) =>
      `SELECT household.*, household.id AS household_id, head.id, head.sort_key AS name_key FROM ${entries} head,
         LATERAL (SELECT ${HOUSEHOLD_COLUMNS} FROM households h WHERE h.id = head.household_id LIMIT 1) household
       ORDER BY head.sort_key, head.id`,
  });
  return {
    items: items.map(({ householdId, ...household }) => ({ ...household, id: householdId })),
    ...page,
  };
}

export async function listMemberIds({ db, member, query }) {
  const { values, bind } = createParameters();
  const from = entriesMatching(ADULTS, member.communityId, query, bind);
  const people = await db.rows(`SELECT e.id, e.display_name ${from} ORDER BY e.sort_key, e.id`, values);
  return { membershipIds: people.map(({ id }) => id), names: people.map(({ displayName }) => displayName) };
}

const READ_USES = `SELECT
  EXISTS (SELECT FROM memberships WHERE community_id = $1 AND status <> 'removed' AND user_id IS NULL) AS listed,
  EXISTS (SELECT FROM memberships WHERE community_id = $1 AND status = 'active' GROUP BY household_id HAVING count(*) > 1)
    AS households,
  EXISTS (SELECT FROM children WHERE community_id = $1 AND status = 'active') AS children,
  EXISTS (SELECT FROM memberships WHERE community_id = $1 AND status = 'active' AND reading_key <> '')
    OR EXISTS (SELECT FROM children WHERE community_id = $1 AND status = 'active' AND reading_key <> '') AS readings,
  EXISTS (SELECT FROM group_leaders WHERE group_id = ANY(ARRAY(SELECT id FROM groups WHERE community_id = $1))) AS leaders,
  EXISTS (SELECT FROM extra_columns WHERE community_id = $1) AS extra_columns`;

function countEntries(db, communityId, groupId) {
  const { values, bind } = createParameters();
  const matching = (kind, status) => entriesMatching(kind, communityId, { groupId, status }, bind);
  return db.one(
    `SELECT count(*) AS people, count(DISTINCT household_id) AS households,
       json_build_object(
         'account', count(*) FILTER (WHERE reach = 'account'),
         'invited', count(*) FILTER (WHERE reach = 'invited'),
         'paper', count(*) FILTER (WHERE reach = 'paper')) AS by_reach,
       (SELECT count(*) ${matching(CHILDREN)}) AS children,
       (SELECT count(*) ${matching(ADULTS, 'declined')}) AS declined,
       (SELECT count(*) ${matching(ADULTS, 'removed')}) AS removed
     FROM (SELECT e.household_id, ${ADULTS.reach} AS reach ${matching(ADULTS)} OFFSET 0) adults`,
    values,
  );
}

/** Lets screens keep out of sight what the community has not asked for. */
export const readUses = (db, communityId) => db.one(READ_USES, [communityId]);

export async function summariseDirectory({ db, member, query }) {
  const [uses, counts] = await Promise.all([
    readUses(db, member.communityId),
    member.isAdmin ? countEntries(db, member.communityId, query.groupId) : undefined,
  ]);
  return { uses, counts };
}
