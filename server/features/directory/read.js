import {
  contactsOf,
  householdName,
  householdReach,
  liveGroupsAmong,
  MEMBERSHIP_COLUMNS,
  reachOf,
} from '../members/membership.js';

// People hold contacts and extra values, so only administrators' routes may give them.
export const PERSON_COLUMNS = `${MEMBERSHIP_COLUMNS}, m.removal_reason, ${contactsOf('m')},
  coalesce(m.listed_email, m.listed_phone) AS destination,
  (SELECT id FROM invites WHERE membership_id = m.id AND accepted_by IS NULL LIMIT 1) AS invite_id,
  (SELECT coalesce(json_object_agg(column_id, value), '{}') FROM extra_values WHERE membership_id = m.id) AS extra_values`;

const CHILD_GROUP_IDS = liveGroupsAmong('SELECT group_id FROM child_groups WHERE child_id = c.id');

export const CHILD_COLUMNS = `c.id, c.community_id, c.household_id, c.status, c.name, c.reading, c.number, c.revision,
  ${CHILD_GROUP_IDS} AS group_ids, ${householdReach('c.household_id')} AS reach,
  (SELECT ${householdName('h')} FROM households h WHERE h.id = c.household_id) AS household_name`;

export const HOUSEHOLD_COLUMNS = `h.id, h.community_id, ${householdName('h')} AS name, h.name AS own_name, h.number,
  h.revision, ${householdReach('h.id')} AS reach,
  (SELECT coalesce(json_agg(json_build_object(
     'id', m.id, 'displayName', m.display_name, 'reading', m.reading, 'reach', ${reachOf('m')}
   ) ORDER BY m.listing_order), '[]') FROM memberships m WHERE m.household_id = h.id AND m.status = 'active') AS members,
  (SELECT coalesce(json_agg(json_build_object(
     'id', c.id, 'name', c.name, 'reading', c.reading, 'number', c.number, 'revision', c.revision,
     'groupIds', ${CHILD_GROUP_IDS}
   ) ORDER BY c.sort_key, c.id), '[]') FROM children c WHERE c.household_id = h.id AND c.status = 'active') AS children`;

/** Whatever their status, unless they were merged into another. */
export const readPerson = (db, communityId, id) =>
  db.one(
    `SELECT ${PERSON_COLUMNS} FROM memberships m WHERE community_id = $1 AND id = $2 AND merged_into IS NULL`,
    [communityId, id],
  );

/** Whatever their status, unless they were merged into another. */
export const readChild = (db, communityId, id) =>
  db.one(
    `SELECT ${CHILD_COLUMNS} FROM children c WHERE community_id = $1 AND id = $2 AND merged_into IS NULL`,
    [communityId, id],
  );

/** Only while it has an adult. */
export async function readHousehold(db, communityId, id) {
  const household = await db.one(
    `SELECT ${HOUSEHOLD_COLUMNS} FROM households h WHERE community_id = $1 AND id = $2`,
    [communityId, id],
  );
  return household?.members.length > 0 ? household : undefined;
}

export const ifActive = (entry) => (entry?.status === 'active' ? entry : undefined);

/** Tells a repeated merge from one of an entry that is missing. */
export const wasMerged = (db, table, { fromId, intoId }) =>
  db.value(`SELECT EXISTS (SELECT FROM ${table} WHERE id = $1 AND merged_into = $2)`, [fromId, intoId]);
