import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { digest } from '../../platform/secrets.js';
import { codeIn } from '../../testing/codes.js';
import { createClient, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { contentOf, differences } from './testing.js';

// Release 0.1.0 wrote this backup, which has rows in every table, and gave these replies once it had restored it.
// Whatever can expire does so in 2099.
const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const release = JSON.parse(readFileSync(beside('fixtures/0.1.0.json')));
const replies = readFileSync(beside('fixtures/0.1.0.replies.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(JSON.parse);

const posts = replies.find(({ as, path }) => as === 'chair' && path === 'C/posts?limit=200').gave.items;
const openBallot = posts.find(({ anonymous, status }) => anonymous && status === 'open');

/** What today's release gives differently on purpose. Each is a test of `(path, {at, before, now})`. */
const INTENDED_CHANGES = {
  'a file labels a deleted account, where it left the name blank': (path, { before, now }) =>
    typeof now === 'string' && now.replace(/"?Former member"?/g, '') === (before ?? ''),
  'an open anonymous vote keeps its counts sealed': (path, { at }) =>
    path.includes(openBallot.id) ? /\/results\.|\.options\./.test(path + at) : at.includes(openBallot.title),
};

const server = await startTestServer(
  { PUBLIC_URL: 'http://localhost:3000' },
  beside('fixtures/0.1.0.tar.gz'),
);
after(server.close);
await queueEmptied(server.db);
const clientOf = (token) => createClient(server.url, { token, communityId: release.communityId });

test('released migrations are unchanged', () => {
  for (const [name, hash] of Object.entries(release.migrations))
    assert.equal(digest(readFileSync(beside(`../../migrations/${name}`))), hash, name);
});

test('each message that was waiting goes out, once', () => {
  for (const { to, mentions } of release.mail) {
    const sent = server.gateways.messages.filter(
      (message) => message.to === to && `${message.subject}${message.text}`.includes(mentions),
    );
    assert.equal(sent.length, 1, `${to}: ${mentions}`);
  }
});

test('every list, tally, export and file still has what 0.1.0 gave', async () => {
  const unintended = [];
  for (const { as, path, gave } of replies) {
    for (const difference of differences(gave, await contentOf(clientOf(release.tokens[as]), path))) {
      if (!Object.values(INTENDED_CHANGES).some((explains) => explains(path, difference)))
        unintended.push(`${as} ${path} ${JSON.stringify(difference)}`);
    }
  }
  assert.deepEqual(unintended, []);
});

test('a waiting sign-in code, an invitation and a folder password still work', async () => {
  const destination = 'code@example.jp';
  const code = codeIn((await server.gateways.next(destination)).text);
  await server.stranger.ok.post('/api/auth/verify', { destination, code });

  const invitee = clientOf((await server.addUser({ email: release.invitation.to })).token);
  await invitee.ok.post('/api/invites/accept', { token: release.invitation.token });
  assert.equal((await invitee.ok.get('C/profile')).displayName, '上田 舞');

  const { id, password } = release.folder;
  await clientOf(release.tokens.hanako).ok.post(`C/folders/${id}/unlock`, { password });
});

test('communities from before the sending allowance are trusted', async () => {
  assert.equal(await server.db.value('SELECT bool_and(trusted) FROM communities'), true);
});
