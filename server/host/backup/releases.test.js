import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createVisitor } from '../../features/links/testing.js';
import { digest } from '../../platform/secrets.js';
import { codeIn } from '../../testing/codes.js';
import { createClient, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { contentOf, differences } from './testing.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

/**
 * Serves the backup that a release wrote, and gives the replies that it gave once it had restored it.
 * Whatever can expire does so in 2099.
 */
async function restoreRelease(version) {
  const fixture = (ending) => beside(`fixtures/${version}.${ending}`);
  const release = JSON.parse(readFileSync(fixture('json')));
  const replies = readFileSync(fixture('replies.jsonl'), 'utf8').trim().split('\n').map(JSON.parse);
  const server = await startTestServer({ PUBLIC_URL: 'http://localhost:3000' }, fixture('tar.gz'));
  await queueEmptied(server.db);
  const clientOf = (token) => createClient(server.url, { token, communityId: release.communityId });
  return { ...release, version, replies, server, clientOf };
}

const [first, second] = await Promise.all(['0.1.0', '0.2.0'].map(restoreRelease));
after(() => Promise.all([first.server.close(), second.server.close()]));

const posts = first.replies.find(({ as, path }) => as === 'chair' && path === 'C/posts?limit=200').gave.items;
const openBallot = posts.find(({ anonymous, status }) => anonymous && status === 'open');

/** What today's release gives differently from 0.1.0, on purpose. Each is a test of `(path, {at, before, now})`. */
const INTENDED_CHANGES = {
  'a file labels a deleted account, where it left the name blank': (path, { before, now }) =>
    typeof now === 'string' && now.replace(/"?Former member"?/g, '') === (before ?? ''),
  'an open anonymous vote keeps its counts sealed': (path, { at }) =>
    path.includes(openBallot.id) ? /\/results\.|\.options\./.test(path + at) : at.includes(openBallot.title),
};

for (const [{ version, migrations, replies, tokens, clientOf }, intendedChanges] of [
  [first, INTENDED_CHANGES],
  [second, {}],
]) {
  test(`the migrations of ${version} are unchanged`, () => {
    for (const [name, hash] of Object.entries(migrations))
      assert.equal(digest(readFileSync(beside(`../../migrations/${name}`))), hash, name);
  });

  test(`every list, tally, export and file still has what ${version} gave`, async () => {
    const unintended = [];
    for (const { as, path, gave } of replies) {
      for (const difference of differences(gave, await contentOf(clientOf(tokens[as]), path))) {
        if (!Object.values(intendedChanges).some((explains) => explains(path, difference)))
          unintended.push(`${as} ${path} ${JSON.stringify(difference)}`);
      }
    }
    assert.deepEqual(unintended, []);
  });
}

test('each message that was waiting in 0.1.0 goes out, once', () => {
  for (const { to, mentions } of first.mail) {
    const sent = first.server.gateways.messages.filter(
      (message) => message.to === to && `${message.subject}${message.text}`.includes(mentions),
    );
    assert.equal(sent.length, 1, `${to}: ${mentions}`);
  }
});

test('a waiting sign-in code, an invitation and a folder password of 0.1.0 still work', async () => {
  const destination = 'code@example.jp';
  const code = codeIn((await first.server.gateways.next(destination)).text);
  await first.server.stranger.ok.post('/api/auth/verify', { destination, code });

  const invitee = first.clientOf((await first.server.addUser({ email: first.invitation.to })).token);
  await invitee.ok.post('/api/invites/accept', { token: first.invitation.token });
  assert.equal((await invitee.ok.get('C/profile')).displayName, '上田 舞');

  const { id, password } = first.folder;
  await first.clientOf(first.tokens.hanako).ok.post(`C/folders/${id}/unlock`, { password });
});

test('communities from before the sending allowance are trusted', async () => {
  assert.equal(await first.server.db.value('SELECT bool_and(trusted) FROM communities'), true);
});

test('a personal link sent by 0.2.0 still opens its post', async () => {
  const page = await createVisitor(second.server.url).open(`/r/${second.link.token}`);
  assert.ok(page.words.includes(second.link.title) && page.hasForm());
});
