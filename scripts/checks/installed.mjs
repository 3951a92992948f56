import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createClient } from '../../server/testing/client.js';
import { portraitOf, signInFromTerminal } from '../../server/testing/host.js';
import { spawnCli, spawnServer } from '../../server/testing/process.js';
import { createBareSite } from '../../server/testing/site.js';
import { formWith } from '../../server/testing/uploads.js';

export const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--loglevel=error'], { cwd, encoding: 'utf8' });

/** Installs the package from `sourceFor(folder)` into an empty folder, and uses it there. */
export async function assertInstallWorks(t, sourceFor) {
  const site = await createBareSite();
  const folder = site.env.DATA_DIR;
  npm(folder, 'install', '--prefix', folder, sourceFor(folder));
  const installed = (name) => path.join(folder, 'node_modules', name);
  assert.deepEqual(
    ['expo', 'react', 'react-native', 'eslint'].filter((name) => existsSync(installed(name))),
    [],
  );

  const demo = spawnCli(['demo'], site.env, installed('.bin/ccn'));
  assert.equal(await demo.exited, 0, demo.output);
  const server = await spawnServer(site.env, installed('.bin/ccn'));
  t.after(() => server.stop().then(site.remove));

  const addresses = new Set(['/c/any/address', '/sw.js', '/manifest.webmanifest']);
  for (const address of addresses) {
    const { status, bytes } = await createClient(server.url).get(address);
    assert.equal(status, 200, address);
    for (const [linked] of String(bytes).matchAll(
      /(?<=["'(])\/(_expo|assets)\/[^"')]+\.(js|css|ttf|woff2)\b/g,
    ))
      addresses.add(linked);
  }
  assert.ok(addresses.size > 6);

  const chair = await signInFromTerminal(server, 'kaicho@example.jp');
  const { members, posts } = await portraitOf(chair);
  assert.equal(members.length, 77);
  // These load their libraries on first use.
  await chair.ok.get(`C/posts/${posts[0].id}/results.xlsx`);
  assert.match(String((await chair.get('/guide')).bytes), /<h1>管理者の手引き/);
  await chair.ok.post('C/roster/preview', formWith('new@example.jp'));
  assert.equal(await spawnCli(['backup', 'backup.tar.gz'], site.env, installed('.bin/ccn')).exited, 0);
}
