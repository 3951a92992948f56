import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { searchWords } from '../../../domain/posts.js';
import { todayIn } from '../../../domain/time.js';
import { prepared } from '../../platform/database/queries.js';
import { pageByInstant, pageOf, readCursor } from '../../platform/paging.js';
import { presentInParts, presentPosts } from './read.js';

// Both take the community, the memberships who ask, and the feed position to go on from.
// Each gives one list for each membership, which the driver reads faster than a row for each post.

// What every app asks for as it opens. It is planned once, which needs the LIMIT written in and the
// position kept from the planner's sight in a subquery.
const LATEST = prepared(`
  SELECT to_json(ARRAY(
    SELECT json_build_array(post_id, feed_position, targeted, unread, unanswered) FROM member_posts
    WHERE community_id = (SELECT $1::uuid) AND membership_id = asked.id::uuid
      AND feed_position < (SELECT coalesce($3::bigint, ${Number.MAX_SAFE_INTEGER}))
    ORDER BY feed_position DESC LIMIT ${LIMITS.defaultPageSize + 1}))
  FROM json_array_elements_text($2) WITH ORDINALITY AS asked (id, place) ORDER BY place`);

// Planned for each call, so the filters that are off drop out, and each that is on can use its index.
// With $10, today's date, it lists events from that day on, soonest first.
const FILTERED = `
  SELECT to_json(ARRAY(
    SELECT json_build_array(post_id, feed_position, targeted, unread, unanswered) FROM member_posts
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

const [COMMA, PAGE_END] = [',', ']}'].map((text) => Buffer.from(text));

/** Gives a function that encodes a part of a post only once, for as long as viewers share that part. */
function encoder(textOf) {
  const encoded = new WeakMap();
  return (part) => encoded.get(part) ?? encoded.set(part, Buffer.from(textOf(part))).get(part);
}

const openingOf = encoder((shared) => `${JSON.stringify(shared).slice(0, -1)},`);
const endingOf = encoder((own) => JSON.stringify(own).slice(1));

/** `{items, nextCursor}` as JSON. A page is some 40 kB, and most of it is the same for everyone who asks. */
function writePage(posts, nextCursor) {
  const pieces = [Buffer.from(`{"nextCursor":${JSON.stringify(nextCursor)},"items":[`)];
  for (const { shared, own } of posts) pieces.push(openingOf(shared), endingOf(own), COMMA);
  if (posts.length > 0) pieces.pop();
  return Buffer.concat([...pieces, PAGE_END]);
}

async function readFeeds(db, members, query) {
  const { cursor, limit, type, search, pinned, unread, unanswered, upcoming } = query;
  const [{ communityId, timeZone }] = members;
  const membersById = new Map(members.map((member) => [member.id, member]));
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
    const sightings = lists[place].map(([postId, feedPosition, targeted, unread, unanswered]) => ({
      postId,
      membershipId,
      householdId,
      targeted,
      unread,
      unanswered,
      feedPosition,
    }));
    return pageOf(sightings, limit, (last) => last.feedPosition);
  });
  const posts = await presentInParts(
    db,
    membersById,
    pages.flatMap(({ items }) => items),
  );
  return pages.map(({ items, nextCursor }) => writePage(posts.splice(0, items.length), nextCursor));
}

/** A page of the member's feed, as the bytes of its JSON. Members who ask for it together share the queries. */
export const readFeed = ({ db, member, query }) =>
  db.batched(
    `feed ${member.communityId} ${JSON.stringify(query)}`,
    member,
    (members) => readFeeds(db, members, query),
    { atOnce: 2 },
  );

export const listScheduled = ({ db, member, query }) =>
  pageByInstant(query, 'scheduledFor', async (page) => {
    const sightings = await db.rows(
      `SELECT post_id, membership_id, household_id, type, targeted, unread, unanswered FROM member_posts
       WHERE membership_id = $1 AND scheduled_for IS NOT NULL
         AND ($2::timestamptz IS NULL OR (scheduled_for, post_id) > ($2, $3))
       ORDER BY scheduled_for, post_id LIMIT $4`,
      [member.id, ...page],
    );
    return presentPosts(db, member, sightings);
  });
