import assert from 'node:assert/strict';
import { createClient } from './client.js';
import { codeIn } from './codes.js';
import { spawnCli, spawnServer } from './process.js';
import { createSite } from './site.js';
import { eventually } from './wait.js';

/** Runs a `ccn` command to its end, checks its exit code and gives what it printed. */
export async function ccn(args, env, expectedCode = 0) {
  const run = spawnCli(args, env);
  assert.equal(await run.exited, expectedCode, run.output);
  return run.output;
}

/** Signs in with the code that a spawned server prints. Gives a client in the person's first community. */
export async function signInFromTerminal(server, destination) {
  const stranger = createClient(server.url);
  const printedBefore = server.output.length;
  await stranger.ok.post('/api/auth/code', { destination });
  const code = await eventually(() => codeIn(server.output.slice(printedBefore)));
  const { token } = await stranger.ok.post('/api/auth/verify', { destination, code });
  const { items } = await createClient(server.url, { token }).ok.get('/api/communities');
  return createClient(server.url, { token, communityId: items[0]?.id });
}

/** What an administrator can read of a community, for comparing two installations. */
export async function portraitOf(admin) {
  const list = async (path) => (await admin.ok.get(`C${path}?limit=200`)).items;
  const textOf = async (path) => (await admin.get(`C${path}`)).bytes.toString();
  const posts = await list('/posts');
  const folders = await list('/folders');
  const files = (await Promise.all(folders.map(({ id }) => list(`/folders/${id}/files`)))).flat();
  return {
    community: await admin.ok.get('C'),
    members: await list('/members'),
    groups: await list('/groups'),
    posts,
    results: await Promise.all(
      posts.filter(({ type }) => type !== 'announcement').map(({ id }) => textOf(`/posts/${id}/results.csv`)),
    ),
    messages: (await admin.ok.get(`C/rooms/${admin.communityId}/messages?peek=true`)).items,
    notices: await list('/notices'),
    expenses: await list('/expenses'),
    files: Object.fromEntries(
      await Promise.all(files.map(async ({ id, name }) => [name, await textOf(`/files/${id}`)])),
    ),
  };
}

/** Restores a backup into a new installation and serves it until the test ends. */
export async function serveRestored(t, file, postgresUrl) {
  const site = await createSite(postgresUrl);
  await ccn(['restore', file], site.env);
  const server = await spawnServer(site.env);
  t.after(() => server.stop().then(site.remove));
  return Object.assign(server, { env: site.env });
}
