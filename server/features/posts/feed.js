import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { memoize } from '../../../domain/memoize.js';
import { searchWords } from '../../../domain/posts.js';
import { prepared } from '../../platform/database/queries.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { canSee } from './audience.js';
import { postJson, TARGETED, UNANSWERED, VIEWER_COLUMN_NAMES, VIEWER_COLUMNS } from './read.js';
import { awaitsReading } from './unread.js';

const FLAGS = {
  pinned: 'p.pinned',
  unanswered: UNANSWERED,
  unread: `${awaitsReading('p', 'm')} AND ${TARGETED}`,
};

const position = z.int();

// A row is a post's JSON, written once for all those among the memberships in $1 who see it alike.
const feedsSql = (role, filter, rowCount) => `
  SELECT feed_position, places, (SELECT ${postJson(VIEWER_COLUMN_NAMES)}::text FROM posts p WHERE p.id = alike.id) AS json
  FROM (
    SELECT feed_position, id, ${VIEWER_COLUMN_NAMES}, json_agg(place - 1) AS places
    FROM json_array_elements_text($1) WITH ORDINALITY AS asked (membership_id, place),
    LATERAL (
      SELECT p.feed_position, p.id, ${VIEWER_COLUMNS}
      FROM (
        SELECT id, community_id, status, joined_at, '${role}' AS role FROM memberships
        WHERE id = asked.membership_id::uuid
      ) m, LATERAL (
        SELECT * FROM posts p WHERE p.community_id = m.community_id AND ${canSee('p', 'm')} AND ${filter}
        ORDER BY p.feed_position DESC LIMIT ${rowCount}
      ) p OFFSET 0
    ) shown
    GROUP BY feed_position, id, ${VIEWER_COLUMN_NAMES} ORDER BY feed_position DESC
  ) alike ORDER BY feed_position DESC`;

// A statement for each role and mix of filters lets each keep the plan and index that suit it.
const statementFor = memoize(
  (...shape) => prepared(feedsSql(...shape)),
  (...shape) => shape.join(),
);

const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

const [OPENING, COMMA] = ['{"items":[', ','].map((text) => Buffer.from(text));

function pageJson({ items, nextCursor }) {
  const posts = items.flatMap(({ bytes }) => [COMMA, bytes]).slice(1);
  return Buffer.concat([OPENING, ...posts, Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`)]);
}

async function readFeeds(db, membershipIds, role, { cursor, limit, type, search, ...flags }) {
  const values = [JSON.stringify(membershipIds), readCursor(cursor, position) ?? Number.MAX_SAFE_INTEGER];
  const bind = (value) => `$${values.push(value)}`;
  const words = searchWords(search);
  // Values are hidden from the planner in subqueries, or it would plan afresh for each, which costs more than the read.
  const conditions = ['p.feed_position < (SELECT $2::bigint)'];
  if (type) conditions.push(`p.type = (SELECT ${bind(type)})`);
  if (words.length > 0) conditions.push(`p.search_key LIKE ALL (${bind(words.map(containing))})`);
  for (const name in FLAGS) if (flags[name]) conditions.push(FLAGS[name]);

  // PostgreSQL plans a statement afresh each time if its LIMIT is a parameter, so the usual one is written in.
  const rowCount = limit === LIMITS.defaultPageSize ? limit + 1 : bind(limit + 1);
  const rows = await db.rows(statementFor(role, conditions.join(' AND '), rowCount), values);

  const feeds = membershipIds.map(() => []);
  for (const { feedPosition, places, json } of rows) {
    const post = { feedPosition, bytes: Buffer.from(json) };
    for (const place of places) feeds[place].push(post);
  }
  return feeds.map((posts) => pageJson(pageOf(posts, limit, (post) => post.feedPosition)));
}

/** A page of the member's feed, as the bytes of its JSON. Members who ask for it together share one query. */
export function readFeed(db, member, query) {
  const role = member.isAdmin ? 'admin' : 'member';
  const topic = `feed ${member.communityId} ${role} ${JSON.stringify(query)}`;
  return db.batched(topic, member.id, (membershipIds) => readFeeds(db, membershipIds, role, query));
}
