import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient, startTestServer } from '../../testing/index.js';
import { admitMembers } from './roll.js';

const server = await startTestServer();
after(server.close);

const admit = (communityId, ...people) =>
  server.db.transaction((tx) => admitMembers(server.services, tx, communityId, people));

test('a newcomer has a prefilled profile, which saving completes', async () => {
  const { id, groups } = await server.addCommunity({ groups: ['A', 'B'] });
  const { userId, token } = await server.addUser();
  await admit(id, { userId, role: 'member', displayName: '髙橋 花子', groupIds: [groups.B] });
  const hanako = createClient(server.url, { token, communityId: id });
  const { displayName, groupIds, profileComplete } = await hanako.ok.get('C/profile');
  assert.deepEqual([displayName, groupIds, profileComplete], ['髙橋 花子', [groups.B], false]);
  const saved = await hanako.ok.put('C/profile', { displayName, groupIds });
  assert.deepEqual([saved.groupIds, saved.profileComplete], [[groups.B], true]);
});

test('an active administrator keeps role, name and groups, and gains the new groups', async () => {
  const { id, groups, addMember } = await server.addCommunity({ groups: ['A', 'B'] });
  const { userId } = await addMember({ name: '副会長', role: 'admin', groups: ['A'] });
  const [kept] = await admit(id, { userId, role: 'member', displayName: '名簿の名前', groupIds: [groups.B] });
  assert.deepEqual(
    [kept.role, kept.displayName, kept.groupIds, kept.profileComplete],
    ['admin', '副会長', [groups.A, groups.B], true],
  );
});

test('a returning member reuses the membership, with none of the old role or groups', async () => {
  const { id, admin, groups, addMember } = await server.addCommunity({ groups: ['役員', '旧役員', 'A'] });
  const former = await addMember({ name: '前会長', role: 'admin', groups: ['役員', '旧役員', 'A'] });
  await admin.ok.patch(`C/groups/${groups.旧役員}`, { archived: true });
  await admin.ok.delete(`C/members/${former.id}`);
  const [back] = await admit(id, { userId: former.userId, role: 'member', groupIds: [groups.A] });
  assert.deepEqual(
    [back.id, back.role, back.displayName, back.profileComplete],
    [former.id, 'member', '前会長', false],
  );
  const held = await server.db.column('SELECT group_id FROM membership_groups WHERE membership_id = $1', [
    back.id,
  ]);
  assert.deepEqual(held, [groups.A]);
});

test('one person listed twice is admitted once, without archived or foreign groups', async () => {
  const { id, admin, groups } = await server.addCommunity({ groups: ['A', 'B', '昨年'] });
  const foreign = await server.addCommunity({ groups: ['X'] });
  await admin.ok.patch(`C/groups/${groups.昨年}`, { archived: true });
  const fresh = await admin.ok.post('C/groups', { name: '今年' });
  const { userId } = await server.addUser();
  const admitted = await admit(
    id,
    { userId, role: 'member', groupIds: [groups.A, groups.昨年, fresh.id] },
    { userId, role: 'admin', groupIds: [groups.A, groups.B, foreign.groups.X] },
  );
  assert.deepEqual(
    admitted.map(({ role, groupIds }) => [role, groupIds]),
    [['admin', [groups.A, groups.B, fresh.id]]],
  );
  assert.equal((await admin.ok.get('C/members')).total, 2);
});
