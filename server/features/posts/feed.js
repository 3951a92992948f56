import { z } from 'zod';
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

// A statement for each mix of filters lets each keep the plan and index that suit it.
function statementFor(conditions) {
  const filter = conditions.join(' AND ');
  if (!statements.has(filter)) {
    const sql = `
      SELECT p.feed_position, ${VIEWED_POST}::text AS json
      FROM memberships m, LATERAL (
        SELECT * FROM posts p
        WHERE p.community_id = m.community_id AND ${canSee('p', 'm')} AND ${filter}
        ORDER BY p.feed_position DESC LIMIT $3
      ) p WHERE m.id = $1 ORDER BY p.feed_position DESC`;
    statements.set(filter, prepared(sql));
  }
  return statements.get(filter);
}

const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** A page of the member's feed, as JSON text. */
export async function readFeed(db, member, { cursor, limit, type, search, ...flags }) {
  const values = [member.id, readCursor(cursor, position) ?? Number.MAX_SAFE_INTEGER, limit + 1];
  const bind = (value) => `$${values.push(value)}`;
  const words = searchWords(search);
  const conditions = ['p.feed_position < $2'];
  if (type) conditions.push(`p.type = ${bind(type)}`);
  if (words.length > 0) conditions.push(`p.search_key LIKE ALL (${bind(words.map(containing))})`);
  for (const name in FLAGS) if (flags[name]) conditions.push(FLAGS[name]);

  const rows = await db.rows(statementFor(conditions), values);
  const { items, nextCursor } = pageOf(rows, limit, (row) => row.feedPosition);
  return `{"items":[${items.map((row) => row.json)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
