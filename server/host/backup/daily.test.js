import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/index.js';
import { latestNight } from './daily.js';

const server = await startTestServer();
after(server.close);

const nightAt = (instant) => latestNight(server.db, Date.parse(instant));
const addCommunityIn = (timeZone) =>
  server.db.run(
    `INSERT INTO communities (name, type, time_zone, created_at) VALUES ('PTA', 'pta', $1, '2099-04-01T12:00+09')`,
    [timeZone],
  );

test('a new daily backup falls due at 03:00 where most communities are, from their first night on', async () => {
  assert.equal(await nightAt('2099-04-05T12:00+09:00'), null);
  await addCommunityIn('Asia/Tokyo');
  assert.equal(await nightAt('2099-04-02T02:59+09:00'), null);
  assert.equal(await nightAt('2099-04-02T03:00+09:00'), '2099-04-02');
  assert.equal(await nightAt('2099-04-03T02:59+09:00'), '2099-04-02');
  assert.equal(await nightAt('2099-04-03T09:00+09:00'), '2099-04-03');

  for (const timeZone of ['America/Sao_Paulo', 'America/Sao_Paulo']) await addCommunityIn(timeZone);
  assert.equal(await nightAt('2099-04-05T02:59-03:00'), '2099-04-04');
  assert.equal(await nightAt('2099-04-05T03:00-03:00'), '2099-04-05');
});
