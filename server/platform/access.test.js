import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, createClient, startTestServer } from '../testing/index.js';
import { rooms } from './realtime/rooms.js';

const server = await startTestServer();
after(server.close);

test('a community answers its members only', async () => {
  const [home, other] = [await server.addCommunity(), await server.addCommunity()];
  assert.equal((await home.admin.ok.get('C')).id, home.id);
  assertRefused(await other.admin.get(`/api/communities/${home.id}`), 403, 'not_member');
  assertRefused(await other.admin.get('/api/communities/nonsense'), 403, 'not_member');
  assertRefused(await server.stranger.get(`/api/communities/${home.id}`), 401, 'not_signed_in');
  await assert.rejects(createClient(server.url, { token: 'guess' }).connect(), /not_signed_in/);
});

test('a sign-in lasts until 90 days after its last use', async () => {
  const { admin } = await server.addCommunity();
  const age = (days) =>
    server.db.run(
      `UPDATE sessions SET last_used_at = last_used_at - $2 * interval '1 day' WHERE user_id = $1`,
      [admin.userId, days],
    );
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await age(days);
    assert.equal((await admin.get('C')).status, status);
  }
});

test('an event for no rooms reaches nobody, and a recheck takes a removed member out', async () => {
  const { realtime } = server.services;
  const community = await server.addCommunity({ groups: ['A'] });
  const member = await community.addMember({ groups: ['A'] });
  const socket = await member.connect();
  realtime.emit([], 'probe', 'nobody');
  realtime.emit([rooms.group(community.groups.A)], 'probe', 'before');
  await server.db.run(`UPDATE memberships SET status = 'removed' WHERE id = $1`, [member.id]);
  await realtime.recheck([member.userId]);
  realtime.emit([rooms.group(community.groups.A)], 'probe', 'after');
  await socket.settle();
  assert.deepEqual(socket.payloads('probe'), ['before']);
});
