import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { unzipSync } from 'fflate';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { inHours } from '../posts/testing.js';
import { addSchool, cellsOf, choose, recordsOf } from '../results/testing.js';

const server = await startTestServer();
after(server.close);

const YEAR = 'from=2020-04-01&to=2021-03-31';
const EVER = 'from=1900-01-01&to=9999-12-31';

test('the zip holds every result of the period, by the community’s calendar', async () => {
  const { admin, inA, A, B, publish, close, csv } = await addSchool(server);
  async function publishAt(instant, fields) {
    const post = await publish({ type: 'survey', title: '4/10 出欠', ...fields });
    await server.db.run('UPDATE posts SET published_at = $2 WHERE id = $1', [post.id, instant]);
    return post;
  }
  await publishAt('2020-03-31T14:59:59Z');
  const first = await publishAt('2020-03-31T15:00:00Z', {
    body: 'ご回答ください',
    deadline: '2999-01-01T00:00:00Z',
  });
  const last = await publishAt('2021-03-31T14:59:59Z', { type: 'recruitment', audienceGroupIds: [B, A] });
  await publishAt('2021-03-31T15:00:00Z');
  await choose(inA, first, '賛成');
  await close(last);
  await server.db.run(`UPDATE posts SET closed_at = '2021-04-02T03:00:00Z' WHERE id = $1`, [last.id]);

  const files = unzipSync((await admin.get(`C/results.zip?${YEAR}`)).bytes);
  assert.deepEqual(
    Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, recordsOf(bytes)])),
    {
      '000_Posts.csv': [
        'No.|Published|Type|Title|Sent to|Status|Closing time|Audience|Answered|Text',
        '1|2020-04-01 00:00:00|Survey|4/10 出欠|Everyone|Open|2999-01-01 09:00:00|3|1|ご回答ください',
        '2|2021-03-31 23:59:59|Recruitment|4/10 出欠|A; B|Closed|2021-04-02 12:00:00|2|0|',
      ].map((line) => line.split('|')),
      '001_4_10 出欠_Answers.csv': await csv(first),
      '001_4_10 出欠_Summary.csv': await csv(first, 'table=summary'),
      '002_4_10 出欠_Applicants.csv': await csv(last),
      '002_4_10 出欠_Summary.csv': await csv(last, 'table=summary'),
    },
  );
  const [entry] = (await admin.ok.get('C/log?limit=200')).items.filter(
    ({ action }) => action === 'period_exported',
  );
  assert.deepEqual(entry.details, { from: '2020-04-01', to: '2021-03-31' });

  const workbooks = unzipSync((await admin.get(`C/results.zip?${YEAR}&format=xlsx`)).bytes);
  assert.deepEqual((await cellsOf(workbooks['001_4_10 出欠_Answers.xlsx']))[1].slice(0, 3), [
    '青木',
    'A',
    '賛成',
  ]);
  const { posts, postCount } = await admin.ok.get(`C/results/preview?${YEAR}`);
  assert.deepEqual([postCount, posts.map(({ id }) => id)], [2, [first.id, last.id]]);
});

test('the list of posts says that a vote was anonymous, and whom it was sent to', async () => {
  const { admin, A, addMembers, publish } = await addSchool(server);
  await addMembers(2, { groups: ['A'] });
  await publish({ type: 'vote', anonymous: true, title: '信任', audienceGroupIds: [A] });
  const files = unzipSync((await admin.get(`C/results.zip?${EVER}`)).bytes);
  assert.deepEqual(recordsOf(files['000_Posts.csv'])[1].slice(2, 5), ['Anonymous vote', '信任', 'A']);
});

test('announcements, and scheduled, retracted and other communities’ posts stay out', async () => {
  const { admin, publish } = await addSchool(server);
  await (await addSchool(server)).publish({ type: 'vote' });
  await publish();
  await publish({ type: 'vote', scheduledFor: inHours(1) });
  await admin.ok.delete(`C/posts/${(await publish({ type: 'vote' })).id}`);
  assert.deepEqual(Object.keys(unzipSync((await admin.get(`C/results.zip?${EVER}`)).bytes)), [
    '000_Posts.csv',
  ]);
});

test('only the administrator who asked hears how far the zip has come', async () => {
  const { admin, addMember, publish } = await addSchool(server);
  const [asker, other] = [await admin.connect(), await (await addMember({ role: 'admin' })).connect()];
  for (const type of ['vote', 'safety']) await publish({ type });
  const transferId = randomUUID();
  await admin.ok.get(`C/results.zip?${EVER}&transferId=${transferId}`);
  await asker.waitFor('export:progress', ({ progress }) => progress === 1);
  await other.settle();
  assert.deepEqual(
    asker.payloads('export:progress'),
    [0.5, 1].map((progress) => ({ transferId, progress })),
  );
  assert.deepEqual(other.payloads('export:progress'), []);
});

test('a post that is retracted while the zip is made is left out', async (t) => {
  const { admin, publish } = await addSchool(server);
  await publish({ type: 'vote', title: '予算' });
  const retracted = await publish({ type: 'vote', title: '取り消し' });
  await publish({ type: 'vote', title: '役員' });
  // The posts have been listed by the time that the first is read.
  const { db } = server.services;
  const { snapshot } = db;
  let retracting;
  t.mock.method(db, 'snapshot', async (read) => {
    await (retracting ??= admin.ok.delete(`C/posts/${retracted.id}`));
    return snapshot(read);
  });
  const files = unzipSync((await admin.get(`C/results.zip?${EVER}`)).bytes);
  assert.deepEqual(
    Object.keys(files).filter((name) => name.includes('Answers')),
    ['001_予算_Answers.csv', '002_役員_Answers.csv'],
  );
  assert.equal(recordsOf(files['000_Posts.csv']).length, 3);
});

test('a member, a bad period and too many posts are refused, and nothing is logged', async () => {
  const { id, admin, inA } = await addSchool(server);
  await server.db.run(
    `INSERT INTO posts (community_id, author_id, type, title, audience_all, published_at, feed_position)
     SELECT $1, $2, 'recruitment', '募集', true, now(), nextval('feed_positions') FROM generate_series(1, 501)`,
    [id, admin.id],
  );
  for (const path of ['C/results.zip', 'C/results/preview']) {
    assertRefused(await inA.get(`${path}?${YEAR}`), 403, 'admin_only');
    assertRefused(await admin.get(`${path}?${EVER}`), 413, 'period_too_long');
    for (const query of [
      '',
      'from=2021-04-02&to=2021-04-01',
      'from=2021-02-30&to=2021-04-01',
      `${YEAR}&format=pdf`,
    ])
      assertRefused(await admin.get(`${path}?${query}`), 400, 'bad_input');
  }
  assert.deepEqual((await admin.ok.get('C/log')).items, []);
});
