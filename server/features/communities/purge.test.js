import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { tablesHolding } from '../../testing/tables.js';
import { addSchool, titlesFor } from '../posts/testing.js';
import { purgeDeletedCommunities } from './purge.js';

const server = await startTestServer();
after(server.close);
const { db } = server;

const ROWS_PER_PIECE = 2000;

/** Deleted long ago, with 200 members who have read 30 posts, and 5,000 chat messages. */
async function addDueCommunity() {
  const community = await server.addCommunity();
  for (const sql of [
    'INSERT INTO memberships (community_id) SELECT $1 FROM generate_series(2, 200)',
    `INSERT INTO posts (community_id, author_id, type, title, audience_all)
     SELECT $1, id, 'announcement', '連絡', true FROM memberships WHERE community_id = $1 LIMIT 30`,
    `INSERT INTO post_reads (community_id, post_id, membership_id)
     SELECT $1, p.id, m.id FROM posts p JOIN memberships m USING (community_id) WHERE community_id = $1`,
    `INSERT INTO messages (community_id, room_id, sender_membership_id, client_id, text)
     SELECT $1, $1, id, gen_random_uuid(), '了解' FROM memberships, generate_series(1, 25) WHERE community_id = $1`,
    `UPDATE communities SET deleted_at = now() - interval '31 days' WHERE id = $1`,
  ])
    await db.run(sql, [community.id]);
  return community;
}

const rowsOf = ({ id }) =>
  db.value(
    `SELECT ${['memberships', 'households', 'posts', 'post_reads', 'messages']
      .map((table) => `(SELECT count(*) FROM ${table} WHERE community_id = $1)`)
      .join(' + ')}`,
    [id],
  );

/** The server's services, with `afterEach` awaited after each transaction. */
const watching = (afterEach) => ({
  ...server.services,
  db: { ...db, transaction: (work) => db.transaction(work).finally(afterEach) },
});

test('a purge deletes a bounded number of rows at a time, and others are served in between', async () => {
  const [community, neighbour] = [await addDueCommunity(), await addSchool(server)];
  await neighbour.publish({ title: '連絡' });
  const remaining = [await rowsOf(community)];
  await purgeDeletedCommunities(
    watching(async () => {
      remaining.push(await rowsOf(community));
      assert.deepEqual(await titlesFor(neighbour.inA), ['連絡']);
    }),
    ROWS_PER_PIECE,
  );
  assert.ok(remaining[0] > 5 * ROWS_PER_PIECE);
  assert.ok(remaining.slice(1).every((rows, piece) => remaining[piece] - rows <= ROWS_PER_PIECE));
  assert.deepEqual(await tablesHolding(db, community.id), []);
});

test('a purge that is stopped halfway leaves nothing to restore, and the next one finishes it', async () => {
  const community = await addDueCommunity();
  const whole = await rowsOf(community);
  const stop = new AbortController();
  const stopping = watching(async () => (await rowsOf(community)) < whole && stop.abort());
  await assert.rejects(purgeDeletedCommunities({ ...stopping, signal: stop.signal }, ROWS_PER_PIECE), {
    name: 'AbortError',
  });
  assert.ok((await rowsOf(community)) > 0);
  assertRefused(
    await community.admin.post(`/api/deleted-communities/${community.id}/restore`),
    404,
    'not_found',
  );

  await purgeDeletedCommunities(server.services);
  assert.deepEqual(await tablesHolding(db, community.id), []);
});
