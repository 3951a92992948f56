import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { feedQuery, postInput } from '../../../domain/postInputs.js';
import { readMember } from '../../platform/access.js';
import { translator } from '../../platform/translate.js';
import { startTestServer } from '../../testing/index.js';
import { tablesReadWidely } from '../../testing/rowsRead.js';
import { saveResponses } from '../answers/save.js';
import { readFeed } from './feed.js';
import { createPost } from './publish.js';
import { findPost } from './read.js';
import { addSchool, postOf } from './testing.js';

const server = await startTestServer();
after(server.close);

const CROWD = 1500;

const GROW = [
  `WITH adults AS (
     INSERT INTO memberships (community_id, display_name, name_key)
     SELECT $1, n, n FROM generate_series(1, ${CROWD}) n RETURNING id, household_id),
   placed AS (INSERT INTO membership_groups (community_id, membership_id, group_id) SELECT $1, id, $2 FROM adults)
   INSERT INTO children (community_id, household_id, name, name_key) SELECT $1, household_id, '子', '子' FROM adults`,
  `WITH sent AS (
     INSERT INTO posts (community_id, author_id, type, title, audience_all, answer_per, published_at, feed_position)
     SELECT $1, (SELECT id FROM memberships WHERE community_id = $1 AND role = 'admin'), 'survey', n, n % 2 = 0,
       ('{member,household,child}'::text[])[n % 3 + 1], now(), nextval('feed_positions')
     FROM generate_series(1, ${CROWD}) n RETURNING id, audience_all)
   INSERT INTO post_groups SELECT $1, id, $2 FROM sent WHERE NOT audience_all`,
  `WITH answered AS (
     INSERT INTO responses (community_id, post_id, membership_id)
     SELECT $1, (SELECT id FROM posts WHERE community_id = $1 AND title = '${CROWD}'), membership_id
     FROM membership_groups WHERE group_id = $2 RETURNING community_id, post_id, membership_id)
   INSERT INTO post_reads SELECT * FROM answered`,
];

test('the feed, a post and an answer read few rows of a large community that was never analysed', async () => {
  const { id, inA, A, addChild } = await addSchool(server);
  const child = await addChild({ householdId: inA.householdId, groups: ['A'] });
  // Within one transaction no statistics can be gathered, and the rows read are counted exactly.
  await server.db.transaction(async (tx) => {
    for (const sql of GROW) await tx.run(sql, [id, A]);
    const db = {
      ...tx,
      afterCommit() {},
      transaction: (work) => work(db),
      batched: async (topic, key, readAll) => (await readAll([key]))[0],
    };
    const member = await readMember(tx, inA.id);
    const feed = (query) => () => readFeed({ db, member, query: feedQuery.parse(query) });
    const { items } = JSON.parse(await feed({})());
    const answer = (answerPer, respondentId) => async () => {
      const post = items.find((each) => each.answerPer === answerPer);
      const entries = [{ respondentId, optionIds: [], comment: String(Math.random()) }];
      assert.equal((await saveResponses({ db }, member, post.id, { entries })).items.length, 1);
    };
    const jobs = {
      feed: feed({}),
      unansweredFeed: feed({ unanswered: 'true' }),
      post: () => findPost(db, member, items[0].id),
      memberAnswer: answer('member'),
      householdAnswer: answer('household'),
      childAnswer: answer('child', child.id),
    };
    const tooMany = new Set();
    for (const [name, job] of Object.entries(jobs)) {
      // From its sixth run a prepared statement may change to a plan made for any values.
      for (let run = 0; run < 7; run++) {
        for (const read of await tablesReadWidely(tx, CROWD / 3, job)) tooMany.add(`${name}: ${read}`);
      }
    }
    assert.deepEqual([...tooMany], []);
  });
});

test('publishing reads few rows of a large community, by plans made for any values', async () => {
  const { id, admin, inA, A } = await addSchool(server);
  const context = { ...server.services, t: translator('en') };
  await server.db.plannedOnce(async (tx) => {
    for (const sql of GROW) await tx.run(sql, [id, A]);
    const member = await readMember(tx, admin.id);
    for (const audience of [
      {},
      { audienceGroupIds: [A] },
      { audienceAll: false, audienceMemberIds: [inA.id] },
    ]) {
      const body = postInput.parse(postOf({ type: 'safety', clientId: randomUUID(), ...audience }));
      assert.deepEqual(
        await tablesReadWidely(tx, CROWD / 3, () => createPost(context, tx, member, body)),
        [],
      );
    }
  });
});
