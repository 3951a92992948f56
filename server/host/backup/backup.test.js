import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { postOf } from '../../features/posts/testing.js';
import { readConfig } from '../../platform/config.js';
import { withDatabase } from '../../services.js';
import { ccn, portraitOf, serveRestored, signInFromTerminal } from '../../testing/host.js';
import { spawnServer } from '../../testing/process.js';
import { createSite } from '../../testing/site.js';
import { formWith } from '../../testing/uploads.js';
import { eventually } from '../../testing/wait.js';

const CHAIR = 'kaicho@example.jp';

// The source is always embedded, so the run on PostgreSQL also moves data between the engines.
const source = await createSite(null);
const inSource = (...steps) => path.join(source.env.DATA_DIR, ...steps);
const oldBackups = [1, 2, 3, 4, 5, 6, 7].map((day) => `daily-2020-01-0${day}.tar.gz`);
await ccn(['demo'], source.env);
await withDatabase(readConfig(source.env), ({ db }) =>
  db.run(`UPDATE communities SET created_at = created_at - interval '2 days'`),
);
await mkdir(inSource('backups'));
for (const name of [...oldBackups, 'before-upgrade.tar.gz']) await writeFile(inSource('backups', name), '');
const server = await spawnServer(source.env);
const chair = await signInFromTerminal(server, CHAIR);
after(async () => {
  await server.stop();
  await source.remove();
});

test('the server keeps a week of daily backups, each of which restores', async (t) => {
  const kept = await eventually(async () => {
    const names = await readdir(inSource('backups'));
    return !names.includes(oldBackups[0]) && names.sort();
  });
  assert.deepEqual(kept.slice(0, -1), ['before-upgrade.tar.gz', ...oldBackups.slice(1)]);
  const restored = await serveRestored(t, inSource('backups', kept.at(-1)));
  const original = await portraitOf(chair);
  assert.deepEqual(await portraitOf(await signInFromTerminal(restored, CHAIR)), original);

  await ccn(['backup', inSource('again.tar.gz')], restored.env);
  const embeddedAgain = await serveRestored(t, inSource('again.tar.gz'), null);
  assert.deepEqual(await portraitOf(await signInFromTerminal(embeddedAgain, CHAIR)), original);
});

test('a backup taken while files come and go is whole, private, and takes new writes', async (t) => {
  const { id: folderId } = await chair.ok.post('C/folders', { name: '出し入れ' });
  let isDone = false;
  const backup = ccn(['backup', inSource('busy.tar.gz')], source.env).finally(() => (isDone = true));
  for (let round = 0, previous; !isDone; round++) {
    const file = await chair.ok.post(
      `C/folders/${folderId}/files`,
      formWith(`${round}`, { name: `${round}` }),
    );
    if (previous) await chair.ok.delete(`C/files/${previous.id}`);
    previous = file;
  }
  await backup;
  assert.equal((await stat(inSource('busy.tar.gz'))).mode & 0o077, 0);

  const admin = await signInFromTerminal(await serveRestored(t, inSource('busy.tar.gz')), CHAIR);
  const { community, files } = await portraitOf(admin);
  assert.ok(Object.keys(files).length > 2);
  assert.equal(Buffer.byteLength(Object.values(files).join('')), community.storageUsedBytes);
  const post = await admin.ok.post('C/posts', postOf());
  assert.equal((await admin.ok.get('C/posts')).items[0].id, post.id);
});

test('restore refuses a cut archive, and a target that holds data', async (t) => {
  const target = await createSite();
  t.after(target.remove);
  await ccn(['backup', inSource('whole.tar.gz')], source.env);
  const whole = await readFile(inSource('whole.tar.gz'));
  for (const length of [0, whole.length >> 1, whole.length - 60]) {
    await writeFile(inSource('cut.tar.gz'), whole.subarray(0, length));
    assert.match(await ccn(['restore', inSource('cut.tar.gz')], target.env, 1), /is not a whole backup/);
  }
  await ccn(['restore', inSource('whole.tar.gz')], target.env);
  assert.match(await ccn(['restore', inSource('whole.tar.gz')], target.env, 1), /needs an empty target/);
});
