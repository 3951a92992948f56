import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { spawnServer } from '../testing/process.js';
import { createSeededSite } from '../testing/seededSite.js';
import { eventually } from '../testing/wait.js';
import { createWriteLoad, seedWriters } from '../testing/writeLoad.js';

const site = await createSeededSite(async (seeder) => ({
  killed: await seedWriters(seeder),
  stopped: await seedWriters(seeder),
}));
let server = await spawnServer(site.env);
after(async () => {
  await server.stop();
  await site.remove();
});

test('20 rounds of kill -9 during writes lose nothing that was acknowledged', async (t) => {
  const load = await createWriteLoad(site.killed);
  t.after(load.stop);
  for (const writes of fc.sample(fc.integer({ min: 1, max: 8 }), { seed: 9, numRuns: 20 })) {
    await load.progress(writes);
    await server.stop('SIGKILL');
    server = await spawnServer(site.env);
  }
  await load.stop();
  t.diagnostic(`${await load.assertNothingLost()} acknowledged writes`);
});

test('SIGTERM during writes lets a request under way finish, then exits cleanly', async (t) => {
  const { admin } = site.stopped;
  const load = await createWriteLoad(site.stopped);
  t.after(load.stop);
  await load.progress(3);
  const slow = request(`${server.url}/api/communities/${admin.communityId}/groups`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  await eventually(() =>
    admin.get('/api/health').then(
      () => false,
      () => true,
    ),
  );
  const [reply] = await once(slow.end(JSON.stringify({ name: '広報' })), 'response');
  assert.equal((await json(reply)).name, '広報');
  assert.equal(await exited, 0);
  assert.doesNotMatch(server.output, /"level":[456]0/);

  await load.stop();
  server = await spawnServer(site.env);
  await load.assertNothingLost();
  assert.equal((await admin.ok.get('C/groups')).items[0].name, '広報');
});
