import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { searchWords } from '../../../domain/posts.js';
import { todayIn } from '../../../domain/time.js';
import { prepared } from '../../platform/database/queries.js';
import { pageByInstant, pageOf, readCursor } from '../../platform/paging.js';
import { encodePages } from './feedBytes.js';
import { presentPosts } from './read.js';

// Both take the community, the memberships who ask, and the feed position to go on from.
// Each gives one list of numbers for each membership, which is several times cheaper to write and read than rows.

// What every app asks for as it opens. It is planned once, which needs the LIMIT written in and the
// position kept from the planner's sight in a subquery.
const LATEST = prepared(`
  SELECT to_json(ARRAY(
    SELECT ARRAY[feed_position, targeted::int, unread::int, unanswered::int] FROM member_posts
    WHERE community_id = (SELECT $1::uuid) AND membership_id = asked.id::uuid
      AND feed_position < (SELECT coalesce($3::bigint, ${Number.MAX_SAFE_INTEGER}))
    ORDER BY feed_position DESC LIMIT ${LIMITS.defaultPageSize + 1}))
  FROM json_array_elements_text($2) WITH ORDINALITY AS asked (id, place) ORDER BY place`);

// Planned for each call, so the filters that are off drop out, and each that is on can use its index.
// With $10, today's date, it lists events from that day on, soonest first.
const FILTERED = `
  SELECT to_json(ARRAY(
    SELECT ARRAY[feed_position, targeted::int, unread::int, unanswered::int] FROM member_posts
    WHERE community_id = $1 AND membership_id = asked.id::uuid AND feed_position IS NOT NULL
      AND ($5::text IS NULL OR type = $5)
      AND ($6::text[] IS NULL OR search_key LIKE ALL ($6))
      AND (NOT $7 OR pinned) AND (NOT $8 OR unread) AND (NOT $9 OR unanswered)
      AND ($10::text IS NULL OR event_start >= $10)
      AND ($3::bigint IS NULL OR CASE WHEN $10 IS NULL THEN feed_position < $3
        ELSE (event_start, -feed_position)
          > ((SELECT event_start FROM posts WHERE community_id = $1 AND feed_position = $3), -$3) END)
    ORDER BY CASE WHEN $10 IS NOT NULL THEN event_start END, feed_position DESC LIMIT $4))
  FROM json_array_elements_text($2) WITH ORDINALITY AS asked (id, place) ORDER BY place`;

const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

async function readFeeds(db, members, query) {
  const { cursor, limit, type, search, pinned, unread, unanswered, upcoming } = query;
  const [{ communityId, timeZone }] = members;
  const words = searchWords(search);
  const filters = [
    type,
    words.length > 0 ? words.map(containing) : null,
    ...[pinned, unread, unanswered].map(Boolean),
    upcoming ? todayIn(timeZone) : null,
  ];
  const asked = [communityId, JSON.stringify(members.map(({ id }) => id)), readCursor(cursor, z.int())];
  const lists = await (filters.some(Boolean) || limit !== LIMITS.defaultPageSize
    ? db.column(FILTERED, [...asked, limit + 1, ...filters])
    : db.column(LATEST, asked));

  const pages = members.map(({ id: membershipId, householdId }, place) => {
    const sightings = lists[place].map(([feedPosition, targeted, unread, unanswered]) => ({
      feedPosition,
      membershipId,
      householdId,
      targeted: targeted === 1,
      unread: unread === 1,
      unanswered: unanswered === 1,
    }));
    return pageOf(sightings, limit, (last) => last.feedPosition);
  });
  return encodePages(db, members, pages);
}

/** A page of the member's feed, as the bytes of its JSON. Members who ask for it together share the queries. */
export const readFeed = ({ db, member, query }) =>
  db.batched(
    `feed ${member.communityId} ${JSON.stringify(query)}`,
    member,
    (members) => readFeeds(db, members, query),
    // The database reads for one batch while the server sends another.
    { atOnce: 3 },
  );

export const listScheduled = ({ db, member, query }) =>
  pageByInstant(query, 'scheduledFor', async (page) => {
    const sightings = await db.rows(
      `SELECT post_id, membership_id, household_id, targeted, unread, unanswered FROM member_posts
       WHERE membership_id = $1 AND scheduled_for IS NOT NULL
         AND ($2::timestamptz IS NULL OR (scheduled_for, post_id) > ($2, $3))
       ORDER BY scheduled_for, post_id LIMIT $4`,
      [member.id, ...page],
    );
    return presentPosts(db, new Map([[member.id, member]]), sightings);
  });
