import { test } from 'node:test';
import { startPostgres } from '../../scripts/lib/postgres.mjs';
import { postOf } from '../features/posts/testing.js';
import { assertRefused } from '../testing/client.js';
import { signInFromTerminal } from '../testing/host.js';
import { spawnServer } from '../testing/process.js';
import { createSeededSite } from '../testing/seededSite.js';
import { freePort } from '../testing/site.js';
import { createWriteLoad, seedWriters } from '../testing/writeLoad.js';

test('PostgreSQL crashes three times under load: nothing acknowledged is lost, and the server carries on', async (t) => {
  const postgres = startPostgres(await freePort());
  process.once('exit', postgres.remove);
  const site = await createSeededSite(seedWriters, postgres.url);
  const server = await spawnServer(site.env);
  const load = await createWriteLoad(site);
  t.after(() =>
    load
      .stop()
      .then(() => server.stop())
      .then(site.remove),
  );

  for (let round = 0; round < 3; round++) {
    await load.progress(5);
    postgres.stop();
    const health = await site.admin.get('/api/health').finally(postgres.start);
    assertRefused(health, 500, 'server_error');
  }
  await load.progress(5);
  await load.stop();
  t.diagnostic(`${await load.assertNothingLost()} acknowledged writes`);

  const socket = await (await signInFromTerminal(server, site.member.email)).connect();
  const post = await site.admin.ok.post('C/posts', postOf());
  await socket.waitFor('post:new', ({ id }) => id === post.id);
});
