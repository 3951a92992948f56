import { groupBy } from '../../platform/grouping.js';
import { mapGently } from '../../roster/pacing.js';
import { readExtraColumns } from '../members/extraColumns.js';
import { readLiveGroups } from '../members/groups.js';
import { INVITE_REACHES } from '../members/membership.js';

// The directory as a roster is compared with it. Each table is read by itself, since an import outruns the
// planner's statistics and a join then goes quadratic.

const TABLES = {
  people: `SELECT id, household_id, status, role, display_name AS name, reading, listed_email AS email,
      listed_phone AS phone, listing_order, (SELECT email FROM users WHERE id = user_id AND user_id IS NOT NULL) AS account_email,
      (SELECT phone FROM users WHERE id = user_id AND user_id IS NOT NULL) AS account_phone
    FROM memberships WHERE community_id = $1 AND merged_into IS NULL`,
  children: `SELECT id, household_id, status, name, reading, number
    FROM children WHERE community_id = $1 AND merged_into IS NULL`,
  numbers: `SELECT id, number FROM households WHERE community_id = $1 AND number <> ''`,
  held: `SELECT membership_id AS holder_id, group_id, imported FROM membership_groups WHERE community_id = $1 AND own
    UNION ALL SELECT child_id, group_id, imported FROM child_groups WHERE community_id = $1
    UNION ALL SELECT invite_id, group_id, true FROM invite_groups WHERE community_id = $1`,
  invites: `SELECT id, membership_id, destination, display_name AS name
    FROM invites WHERE community_id = $1 AND accepted_by IS NULL`,
  extras: 'SELECT membership_id, column_id, value FROM extra_values WHERE community_id = $1',
};

// Only the preview's words depend on it, so a bounce during an import is no reason to start again.
const LAPSED = `SELECT destination FROM invites WHERE community_id = $1 AND accepted_by IS NULL AND NOT ${INVITE_REACHES}`;

const FINGERPRINTS = [
  ...Object.values(TABLES),
  'SELECT id, name, self_join, position FROM groups WHERE community_id = $1 AND archived_at IS NULL',
  'SELECT id, name FROM extra_columns WHERE community_id = $1',
].map((table) => `SELECT sum(hash_record(each)) FROM (${table}) each`);

/** Differs once anything that an import's writes depend on has changed. */
export async function readFingerprint(db, communityId) {
  const sums = [];
  for (const sql of FINGERPRINTS) sums.push(await db.value(sql, [communityId]));
  return sums.join();
}

/**
 * Gives `people` and `children`, those who have gone included, each with their `household` and the live groups that
 * they hold themselves, and the `bareInvites`, which list nobody yet.
 */
export async function readDirectory(db, communityId) {
  const rows = {};
  await Promise.all(
    Object.entries(TABLES).map(async ([name, sql]) => {
      rows[name] = await db.longWork(() => db.rows(sql, [communityId]));
    }),
  );
  const groups = await readLiveGroups(db, communityId);
  const lapsed = new Set(await db.column(LAPSED, [communityId]));
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  const held = groupBy(
    rows.held.filter(({ groupId }) => groupNames.has(groupId)),
    ({ holderId }) => holderId,
  );
  const groupsOf = (id) => {
    const own = held.get(id) ?? [];
    const names = (some) => some.map(({ groupId }) => groupNames.get(groupId));
    return { groups: names(own), importedGroups: names(own.filter(({ imported }) => imported)) };
  };
  const invited = new Map(rows.invites.map(({ membershipId, destination }) => [membershipId, destination]));
  const extras = groupBy(rows.extras, ({ membershipId }) => membershipId);
  const numbers = new Map(rows.numbers.map(({ id, number }) => [id, number]));

  const households = new Map();
  function moveIn(entry, list) {
    const id = entry.householdId;
    if (!households.has(id))
      households.set(id, { id, number: numbers.get(id) ?? '', adults: [], children: [], formerChildren: [] });
    entry.household = households.get(id);
    if (list) entry.household[list].push(entry);
    return Object.assign(entry, groupsOf(entry.id));
  }

  rows.people.sort((one, other) => one.listingOrder - other.listingOrder);
  const people = await mapGently(rows.people, (person) => {
    person.accountContacts = [person.accountEmail, person.accountPhone].filter(Boolean);
    person.hasAccount = person.accountContacts.length > 0;
    person.invited = invited.get(person.id);
    person.hasLapsed = lapsed.has(person.invited);
    person.contacts = [...person.accountContacts, person.email, person.phone, person.invited].filter(Boolean);
    person.extras = Object.fromEntries(
      (extras.get(person.id) ?? []).map(({ columnId, value }) => [columnId, value]),
    );
    return moveIn(person, person.status !== 'removed' && 'adults');
  });
  const children = await mapGently(rows.children, (child) =>
    moveIn(child, child.status === 'removed' ? 'formerChildren' : 'children'),
  );
  return {
    people,
    children,
    bareInvites: rows.invites
      .filter(({ membershipId }) => !membershipId)
      .map((invite) => ({ ...invite, ...groupsOf(invite.id), hasLapsed: lapsed.has(invite.destination) })),
    groups,
    extraColumns: await readExtraColumns(db, communityId),
  };
}
