import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/index.js';
import { createSite } from '../../testing/site.js';
import { latestNight } from './daily.js';
import { writeBackup } from './write.js';

const site = await createSite(null);
const server = await startTestServer({ ...site.env, DATABASE_URL: '' });
after(() => server.close().then(site.remove));

const inData = (name) => path.join(site.env.DATA_DIR, name);
const leftovers = async () =>
  (await fs.readdir(site.env.DATA_DIR)).filter((name) => /backup-work|partial/.test(name));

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

test("a backup reads no table on the server's connection, serves requests throughout, and clears up", async (t) => {
  const { admin } = await server.addCommunity();
  await fs.mkdir(inData('backup-work-killed'));
  const copyOut = t.mock.method(server.db.engine, 'copyOut');
  let isDone = false;
  const backup = writeBackup(server.services, inData('a.tar.gz')).finally(() => (isDone = true));
  let served = 0;
  for (; !isDone; served++) await admin.ok.get('C/posts');
  assert.deepEqual(await backup, { files: 0, lostFiles: [] });
  assert.ok(served > 10);
  assert.equal(copyOut.mock.callCount(), 0);
  assert.deepEqual(await leftovers(), []);
});

test('a backup gives way to a stopping server, and leaves nothing behind', async () => {
  const stopping = { ...server.services, signal: AbortSignal.abort() };
  await assert.rejects(writeBackup(stopping, inData('b.tar.gz')), { name: 'AbortError' });
  await assert.rejects(fs.stat(inData('b.tar.gz')), { code: 'ENOENT' });
  assert.deepEqual(await leftovers(), []);
});

test('a backup that would fill the disk is refused before it starts', async (t) => {
  const statfs = t.mock.method(fs, 'statfs', async () => ({ bavail: 1000, bsize: 4096 }));
  syncBuiltinESMExports();
  t.after(() => {
    statfs.mock.restore();
    syncBuiltinESMExports();
  });
  await assert.rejects(
    writeBackup(server.services, inData('c.tar.gz')),
    /A backup needs \d+ MB free in DATA_DIR/,
  );
});
