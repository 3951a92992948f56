import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { searchWords } from '../../../domain/posts.js';
import { prepared } from '../../platform/database/queries.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { canSee } from './audience.js';
import { TARGETED, UNANSWERED, VIEWED_POST } from './read.js';
import { awaitsReading } from './unread.js';

const FLAGS = {
  pinned: 'p.pinned',
  unanswered: UNANSWERED,
  unread: `${awaitsReading('p', 'm')} AND ${TARGETED}`,
};

const position = z.int();
const statements = new Map();

// A statement for each role and mix of filters lets each keep the plan and index that suit it.
function statementFor(role, filter, rowCount) {
  const key = `${role} ${filter} ${rowCount}`;
  if (!statements.has(key)) {
    const sql = `
      SELECT p.feed_position, ${VIEWED_POST}::text AS json
      FROM (SELECT id, community_id, status, joined_at, '${role}' AS role FROM memberships WHERE id = $1) m,
      LATERAL (
        SELECT * FROM posts p
        WHERE p.community_id = m.community_id AND ${canSee('p', 'm')} AND ${filter}
        ORDER BY p.feed_position DESC LIMIT ${rowCount}
      ) p ORDER BY p.feed_position DESC`;
    statements.set(key, prepared(sql));
  }
  return statements.get(key);
}

const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** A page of the member's feed, as JSON text. */
export async function readFeed(db, member, { cursor, limit, type, search, ...flags }) {
  const values = [member.id, readCursor(cursor, position) ?? Number.MAX_SAFE_INTEGER];
  const bind = (value) => `$${values.push(value)}`;
  const words = searchWords(search);
  const conditions = ['p.feed_position < $2'];
  if (type) conditions.push(`p.type = ${bind(type)}`);
  if (words.length > 0) conditions.push(`p.search_key LIKE ALL (${bind(words.map(containing))})`);
  for (const name in FLAGS) if (flags[name]) conditions.push(FLAGS[name]);

  // PostgreSQL plans a statement afresh each time if its LIMIT is a parameter, so the usual one is written in.
  const rowCount = limit === LIMITS.defaultPageSize ? limit + 1 : bind(limit + 1);
  const role = member.isAdmin ? 'admin' : 'member';

  const rows = await db.rows(statementFor(role, conditions.join(' AND '), rowCount), values);
  const { items, nextCursor } = pageOf(rows, limit, (row) => row.feedPosition);
  return `{"items":[${items.map((row) => row.json)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
