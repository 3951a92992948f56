import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { ccn } from '../testing/host.js';
import { spawnServer } from '../testing/process.js';
import { createSeededSite } from '../testing/seededSite.js';
import { eventually } from '../testing/wait.js';
import { createWriteLoad, seedWriters } from '../testing/writeLoad.js';

const ADVICE = /Check that the disk of DATA_DIR has space/;

test('a disk that fills under the embedded database stops the server with advice, and loses nothing', async (t) => {
  const site = await createSeededSite(seedWriters, null);
  const env = { ...site.env, NODE_OPTIONS: `--import=${import.meta.resolve('../testing/fullDisk.js')}` };
  const marker = path.join(env.DATA_DIR, 'disk-is-full');
  let server = await spawnServer(env);
  const load = await createWriteLoad(site);
  t.after(() => server.stop('SIGKILL').then(load.stop).then(site.remove));
  await load.progress(3);

  await writeFile(marker, '');
  await eventually(() => server.child.exitCode !== null);
  assert.equal(await server.exited, 1);
  assert.match(server.output, ADVICE);
  assert.match(await ccn(['serve'], env, 1), ADVICE);

  await rm(marker);
  server = await spawnServer(env);
  await load.progress(1);
  await load.stop();
  await load.assertNothingLost();
});
