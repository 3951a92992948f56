import { memoize } from '../../../domain/memoize.js';
import { prepared } from '../../platform/database/queries.js';
import { readExtraColumns } from '../members/extraColumns.js';
import { readLiveGroups } from '../members/groups.js';
import { reachOf } from '../members/membership.js';

// The directory as files and class lists show it: far less than an import is compared with.
// A FULL JOIN, which is always hashed, and look-ups by key need no statistics. Lists of ids parse quicker as text.

const ADULTS = prepared(`
  SELECT m.id, household_id, display_name AS name, reading, sort_key,
    coalesce(account.email, listed_email) AS email, coalesce(account.phone, listed_phone) AS phone,
    ${reachOf('m')} AS reach,
    coalesce(held.groups, '') AS groups,
    CASE WHEN $2 THEN (SELECT json_object_agg(column_id, value) FROM extra_values WHERE membership_id = m.id) END AS extras
  FROM (SELECT * FROM memberships WHERE community_id = $1) m FULL JOIN (
    SELECT membership_id, array_agg(group_id)::text AS groups FROM membership_groups
    WHERE community_id = $1 AND own GROUP BY 1
  ) held ON held.membership_id = m.id
  LEFT JOIN LATERAL (SELECT email, phone FROM users WHERE id = user_id LIMIT 1) account ON true
  WHERE (status = 'active') IS TRUE ORDER BY listing_order`);

const CHILDREN = prepared(`
  SELECT household_id, name, reading, sort_key, number,
    ARRAY(SELECT group_id FROM child_groups WHERE child_id = c.id)::text AS groups
  FROM children c WHERE community_id = $1 AND status = 'active'`);

const NUMBERS = `SELECT id, number FROM households WHERE community_id = $1 AND number <> ''`;

/** Gives active `adults` and `children`, each with their `household` and the names of their own live `groups`, in order. */
export async function readCurrentDirectory(db, communityId) {
  const extraColumns = await readExtraColumns(db, communityId);
  const [adults, children, numbered, groups] = await Promise.all([
    db.longWork(() => db.rows(ADULTS, [communityId, extraColumns.length > 0])),
    db.longWork(() => db.rows(CHILDREN, [communityId])),
    db.longWork(() => db.rows(NUMBERS, [communityId])),
    readLiveGroups(db, communityId),
  ]);
  const numbers = new Map(numbered.map(({ id, number }) => [id, number]));
  const namesIn = memoize((ids) => groups.filter(({ id }) => ids.includes(id)).map(({ name }) => name));
  const householdOf = memoize((id) => ({ id, number: numbers.get(id) ?? '', adults: [], children: [] }));
  for (const [list, entries] of Object.entries({ adults, children })) {
    for (const entry of entries) {
      entry.groups = namesIn(entry.groups);
      entry.household = householdOf(entry.householdId);
      entry.household[list].push(entry);
    }
  }
  return { adults, children, groups, extraColumns };
}
