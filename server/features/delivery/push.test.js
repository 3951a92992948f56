import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';

const server = await startTestServer();
after(server.close);

const register = (person, token) => person.post('/api/push-tokens', { token, platform: 'android' });
const tokensOf = ({ userId }) =>
  server.db.column('SELECT token FROM push_tokens JOIN sessions s ON s.id = session_id WHERE user_id = $1', [
    userId,
  ]);

test('a device has one token, which only its owner can remove', async () => {
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const replies = await Promise.all(['a', 'b', 'b'].map((token) => register(owner, token)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [204, 204, 204],
  );
  await register(owner, 'latest');
  await other.ok.delete('/api/push-tokens', { token: 'latest' });
  assert.deepEqual(await tokensOf(owner), ['latest']);
  await owner.ok.delete('/api/push-tokens', { token: 'latest', platform: 'android' });
  assert.deepEqual(await tokensOf(owner), []);
  assertRefused(await register(owner, 'nul\0'), 400, 'bad_input');
});

test('a token follows its device to the next user, and ends with the session', async () => {
  const [mother, father] = [await server.addUser(), await server.addUser()];
  await register(mother, 'tablet');
  await register(father, 'tablet');
  assert.deepEqual([await tokensOf(mother), await tokensOf(father)], [[], ['tablet']]);
  await father.ok.post('/api/auth/sign-out');
  assert.deepEqual(await tokensOf(father), []);
});

test('the memory of sends is bounded, by sends and by recipients', async () => {
  const { push } = server.services;
  for (let count = 1; count <= 300; count++) await push.send(['someone'], 'title', String(count));
  assert.deepEqual([push.sends.length, push.sends.at(-1).body], [200, '300']);
  for (let count = 0; count < 3; count++) await push.send(Array(10_000).fill('someone'), 'title', 'body');
  assert.equal(push.sends.length, 2);
});
