import { z } from 'zod';
import { pageByName, pageOf, readCursor } from '../../platform/paging.js';
import { POST_ROLL, rollOf } from './roll.js';

// Groups are looked up after paging, for the people on the page alone.
const withPeople = (page, order, columns = []) => `
  SELECT ${['page.*', 'who.display_name', 'who.group_ids', 'who.group_names', ...columns]}
  FROM (${page} ORDER BY ${order} LIMIT $4) page JOIN posts p ON p.id = $1,
    LATERAL (SELECT * FROM ${rollOf('p')} roll WHERE roll.membership_id = page.membership_id LIMIT 1) who
  ORDER BY ${order}`;

const RESPONSES = withPeople(
  `SELECT id, membership_id, option_ids, comment, created_at, updated_at, arrival FROM responses
   WHERE post_id = $1 AND arrival > $2 AND ($3::uuid IS NULL OR $3 = ANY(option_ids))
     AND (NOT $5 OR comment IS NOT NULL)`,
  'arrival',
);

// Whoever is counted without having answered is active, or was when the post closed.
const NON_RESPONDERS = withPeople(
  `SELECT roll.membership_id, roll.name_key FROM ${POST_ROLL}
   WHERE roll.membership_id NOT IN (SELECT membership_id FROM responses WHERE post_id = $1)
     AND ($2::text IS NULL OR (roll.name_key, roll.membership_id) > ($2, $3::uuid))`,
  'name_key, membership_id',
  [
    'p.community_id',
    'who.role',
    'who.joined_at',
    `'active' AS status`,
    '(SELECT user_id FROM memberships WHERE id = page.membership_id)',
  ],
);

export async function listResponses(db, post, { cursor, limit, optionId, commented = false }) {
  const after = readCursor(cursor, z.int()) ?? 0;
  const rows = await db.rows(RESPONSES, [post.id, after, optionId, limit + 1, commented]);
  const { items, nextCursor } = pageOf(rows, limit, (row) => row.arrival);
  return { items: items.map(({ arrival, ...response }) => response), nextCursor };
}

export const listNonResponders = (db, post, query) =>
  pageByName(query, async (page) => {
    const people = await db.rows(NON_RESPONDERS, [post.id, ...page]);
    return people.map(({ membershipId, ...person }) => ({ id: membershipId, ...person }));
  });
