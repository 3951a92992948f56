import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { assertRefused, createClient, startTestServer } from '../../testing/index.js';
import { addSchool, postEventsOf, titlesFor } from '../posts/testing.js';
import { admitMembers } from './admission.js';
import { groupIdsOf, listedNames } from './testing.js';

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

test('a full community admits nobody more', async () => {
  const { id, admin } = await server.addCommunity();
  await server.db.run('INSERT INTO memberships (community_id) SELECT $1 FROM generate_series(3, $2)', [
    id,
    LIMITS.membersPerCommunity,
  ]);
  await admit(id, await server.addUser());
  await assert.rejects(admit(id, await server.addUser()), { code: 'too_many_members' });
  assert.equal((await admin.ok.get('C/members')).total, LIMITS.membersPerCommunity);
});

test('the only administrator can neither leave, step down nor remove themselves', async () => {
  const { admin, inA, A } = await addSchool(server);
  const replies = [
    await admin.delete('C/profile'),
    await admin.patch(`C/members/${admin.id}`, { role: 'member', groupIds: [A] }),
    await admin.delete(`C/members/${admin.id}`),
    await admin.post('C/members/remove', { membershipIds: [inA.id, admin.id] }),
  ];
  for (const reply of replies) assertRefused(reply, 409, 'last_admin');
  assert.deepEqual(await groupIdsOf(admin), []);
  assert.equal((await admin.ok.get('C/members')).total, 3);
});

const waysToLoseAnAdmin = {
  'demote each other': (actor, other) => actor.patch(`C/members/${other.id}`, { role: 'member' }),
  'remove each other': (actor, other) => actor.delete(`C/members/${other.id}`),
  'step down': (actor) => actor.patch(`C/members/${actor.id}`, { role: 'member' }),
  leave: (actor) => actor.delete('C/profile'),
};

for (const [way, act] of Object.entries(waysToLoseAnAdmin)) {
  test(`when two administrators ${way} at once, exactly one succeeds`, async () => {
    for (let round = 0; round < 5; round++) {
      const { id, admin, addMember } = await server.addCommunity();
      const deputy = await addMember({ role: 'admin' });
      const replies = await Promise.all([act(admin, deputy), act(deputy, admin)]);
      const [first, second] = replies.map(({ status }) => status).sort();
      assert.ok(first < 300 && [403, 409].includes(second), `gave ${first} and ${second}`);
      const admins = await server.db.value(
        `SELECT count(*) FROM memberships WHERE community_id = $1 AND status = 'active' AND role = 'admin'`,
        [id],
      );
      assert.equal(admins, 1);
    }
  });
}

test('an open socket follows a change of role at once', async () => {
  const { admin, inA, B, publish } = await addSchool(server);
  const socket = await inA.connect();
  await admin.ok.patch(`C/members/${inA.id}`, { role: 'admin' });
  await publish({ audienceGroupIds: [B] });
  await admin.ok.patch(`C/members/${inA.id}`, { role: 'member' });
  await publish({ audienceGroupIds: [B] });
  assert.deepEqual(await postEventsOf(socket), ['post:new']);
  assert.deepEqual(await titlesFor(inA), []);
  assertRefused(await inA.get('C/members'), 403, 'admin_only');
});

test('a removed member is told so, and then hears and reads nothing', async () => {
  const { admin, inA, A, publish } = await addSchool(server);
  const elsewhere = await (await server.addCommunity()).addMember({ user: inA, name: '青木 父' });
  const socket = await inA.connect();
  assert.equal((await admin.ok.delete(`C/members/${inA.id}`)).status, 'removed');
  await publish();
  await publish({ audienceGroupIds: [A] });
  await admin.ok.post('C/groups', { name: 'C' });

  assert.equal((await socket.settle()).error.code, 'not_member');
  assert.deepEqual(
    socket.heard.map(({ name }) => name),
    ['membership:update'],
  );
  assertRefused(await inA.get('C/posts'), 403, 'not_member');
  assertRefused(await inA.put('C/profile', { displayName: '青木' }), 403, 'not_member');
  assertRefused(await admin.patch(`C/members/${inA.id}`, { role: 'admin' }), 404, 'not_found');
  assert.equal((await elsewhere.ok.get('C/profile')).displayName, '青木 父');
});

test('leaving ends access, and only administrators hear of it', async () => {
  const { admin, inA, inB } = await addSchool(server);
  const [adminSocket, memberSocket] = [await admin.connect(), await inB.connect()];
  await inA.ok.delete('C/profile');
  await adminSocket.waitFor('members:update');
  await memberSocket.settle();
  assert.deepEqual(memberSocket.heard, []);
  assertRefused(await inA.get('C/profile'), 403, 'not_member');
  assert.deepEqual(await listedNames(admin, { role: 'member' }), ['馬場']);
});
