import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { addSchool, postEventsOf, postOf, titlesFor } from '../posts/testing.js';
import { groupIdsOf, groupsOf } from './testing.js';

const server = await startTestServer();
after(server.close);

const groupNames = async (person) => (await groupsOf(person)).map((group) => group.name);
const saveGroups = (person, ...groupIds) => person.put('C/profile', { displayName: person.name, groupIds });

test('a new group goes last, is open unless told otherwise, and reaches open screens', async () => {
  const { admin, inA } = await addSchool(server);
  const socket = await inA.connect();
  await admin.ok.post('C/groups', { name: '読み聞かせ' });
  await admin.ok.post('C/groups', { name: '役員', selfJoin: false });
  await socket.waitFor('groups:update');
  assert.deepEqual(
    (await groupsOf(admin)).map(({ name, selfJoin, memberCount }) => [name, selfJoin, memberCount]),
    [
      ['A', true, 1],
      ['B', true, 1],
      ['読み聞かせ', true, 0],
      ['役員', false, 0],
    ],
  );
});

test('counts leave out removed members, and are for administrators', async () => {
  const { admin, inA, inB, addMember } = await addSchool(server);
  await addMember({ groups: ['A', 'B'] });
  await admin.ok.delete(`C/members/${inB.id}`);
  const counts = async (person) => (await groupsOf(person)).map((group) => group.memberCount);
  assert.deepEqual(await counts(admin), [2, 1]);
  assert.deepEqual(await counts(inA), [undefined, undefined]);
});

test('names that differ only in width, case or spaces are one name, also in a race', async () => {
  const { admin, A } = await addSchool(server);
  const replies = await Promise.all(['1年1組', '１年 １組'].map((name) => admin.post('C/groups', { name })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  for (const name of ['ｂ', 'B\u200B'])
    assertRefused(await admin.patch(`C/groups/${A}`, { name }), 409, 'group_name_taken');
  assert.equal((await admin.ok.patch(`C/groups/${A}`, { name: 'ａ' })).name, 'ａ');
});

test('a name holds 1 to 30 characters', async () => {
  const { admin } = await server.addCommunity();
  await admin.ok.post('C/groups', { name: '𠮷'.repeat(30) });
  for (const name of ['', '　', '\u200B\u3164', '𠮷'.repeat(31)]) {
    assertRefused(await admin.post('C/groups', { name }), 400, 'bad_input');
    assertRefused(await admin.put('C/profile', { displayName: name }), 400, 'bad_input');
  }
});

test('renaming an assigned group does not open it', async () => {
  const { admin } = await server.addCommunity();
  const { id } = await admin.ok.post('C/groups', { name: '役員', selfJoin: false });
  assert.equal((await admin.ok.patch(`C/groups/${id}`, { name: '本部役員' })).selfJoin, false);
});

test('the limit counts groups in use, and pages give each group once', async () => {
  const names = Array.from({ length: LIMITS.groupsPerCommunity }, (_, index) => `${index}班`);
  const { admin, groups } = await server.addCommunity({ groups: names });
  const first = `C/groups/${groups['0班']}`;
  assertRefused(await admin.post('C/groups', { name: '新班' }), 409, 'too_many_groups');
  await admin.ok.patch(first, { archived: true });
  await admin.ok.post('C/groups', { name: '新班' });
  assertRefused(await admin.patch(first, { archived: false }), 409, 'too_many_groups');

  const page = await admin.ok.get('C/groups?includeArchived=true&limit=200');
  const rest = await admin.ok.get(`C/groups?includeArchived=true&cursor=${page.nextCursor}`);
  assert.deepEqual([...page.items, ...rest.items].map(({ name }) => name).sort(), [...names, '新班'].sort());
});

test('reordering keeps a group that was created meanwhile', async () => {
  const { admin, inA, A, B } = await addSchool(server);
  await admin.ok.post('C/groups', { name: 'C' });
  await admin.ok.put('C/groups/order', { groupIds: [B, A] });
  assert.deepEqual(await groupNames(inA), ['B', 'A', 'C']);
});

test('an archived group takes nothing new, and only its old members read it', async () => {
  const { admin, inA, inB, A, B, publish } = await addSchool(server);
  await publish({ title: '昨年の連絡', audienceGroupIds: [A] });
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  assert.deepEqual(await groupNames(admin), ['B']);
  assertRefused(await admin.post('C/posts', postOf({ audienceGroupIds: [A] })), 400, 'unknown_group');
  assertRefused(await saveGroups(inB, A), 400, 'unknown_group');

  const namesake = await admin.ok.post('C/groups', { name: 'A' });
  await saveGroups(inA, B);
  await saveGroups(inB, namesake.id);
  assert.deepEqual([await groupIdsOf(inA), await titlesFor(inA)], [[B], ['昨年の連絡']]);
  assert.deepEqual([await groupIdsOf(inB), await titlesFor(inB)], [[namesake.id], []]);
});

test('a restored group has its members back, under a name that is free', async () => {
  const { admin, inA, A } = await addSchool(server);
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  await admin.ok.post('C/groups', { name: 'A' });
  assertRefused(await admin.patch(`C/groups/${A}`, { archived: false }), 409, 'group_name_taken');
  await admin.ok.patch(`C/groups/${A}`, { archived: false, name: '旧A' });
  assert.deepEqual(await groupNames(admin), ['B', 'A', '旧A']);
  assert.deepEqual(await groupIdsOf(inA), [A]);
});

test("another community's group can be neither changed, ordered nor joined", async () => {
  const { admin, inA } = await addSchool(server);
  const { X } = (await server.addCommunity({ groups: ['X'] })).groups;
  assertRefused(await admin.patch(`C/groups/${X}`, { archived: true }), 404, 'not_found');
  assertRefused(await admin.put('C/groups/order', { groupIds: [X] }), 400, 'unknown_group');
  assertRefused(await admin.patch(`C/members/${inA.id}`, { groupIds: [X] }), 400, 'unknown_group');
  assertRefused(await saveGroups(inA, X), 400, 'unknown_group');
});

test('a profile keeps assigned groups and cannot gain one', async () => {
  const { admin, inA, inB, A, B } = await addSchool(server);
  await admin.ok.patch(`C/groups/${A}`, { selfJoin: false });
  assert.deepEqual((await saveGroups(inA)).body.groupIds, [A]);
  assert.deepEqual((await saveGroups(inA, A, B)).body.groupIds, [A, B]);

  assertRefused(await inB.put('C/profile', { displayName: '別名', groupIds: [A] }), 403, 'group_is_assigned');
  const { displayName, groupIds } = await inB.ok.get('C/profile');
  assert.deepEqual([displayName, groupIds], ['馬場', [B]]);
  assert.deepEqual((await saveGroups(admin, A)).body.groupIds, [A]);
});

test('a name is stored as typed, and saving it alone keeps the groups', async () => {
  const { inA, A } = await addSchool(server);
  // Even NFC would rewrite this form of 神.
  const typed = '\ufa19田　ﾊﾅｺ';
  const { displayName, groupIds } = await inA.ok.put('C/profile', { displayName: typed });
  assert.deepEqual([displayName, groupIds], [typed, [A]]);
});

test('an open socket follows a change of groups at once', async () => {
  const { inA, A, B, publish } = await addSchool(server);
  const socket = await inA.connect();
  await saveGroups(inA, B);
  await publish({ audienceGroupIds: [A] });
  assert.deepEqual(await postEventsOf(socket), []);
  await publish({ audienceGroupIds: [B] });
  assert.deepEqual(await postEventsOf(socket), ['post:new']);
});

test('a leader ticked on the group or the person is put in it, and the log and their profile follow', async () => {
  const { admin, inA, inB, A, B } = await addSchool(server);
  const socket = await inB.connect();
  const group = await admin.ok.patch(`C/groups/${A}`, { leaderIds: [inB.id] });
  assert.deepEqual([group.leaders, group.memberCount], [[{ id: inB.id, displayName: '馬場' }], 2]);
  await socket.waitFor('membership:update');
  const { role, groupIds, leadsGroupIds, can } = await inB.ok.get('C/profile');
  assert.deepEqual([role, groupIds, leadsGroupIds, can.post], ['member', [A, B], [A], true]);
  assert.deepEqual(
    (await groupsOf(inB)).map(({ memberCount }) => memberCount),
    [2, undefined],
  );

  assert.deepEqual((await admin.ok.patch(`C/members/${inA.id}`, { leadsGroupIds: [B] })).groupIds, [A, B]);
  assert.deepEqual((await admin.ok.patch(`C/members/${inA.id}`, { leadsGroupIds: [] })).groupIds, [A, B]);
  const { items } = await admin.ok.get('C/log');
  assert.deepEqual(
    items
      .filter(({ action }) => action.startsWith('leader'))
      .map(({ action, details }) => [action, details.name]),
    [
      ['leader_removed', 'B'],
      ['leader_added', 'B'],
      ['leader_added', 'A'],
    ],
  );
});

const ENDS_OF_LEADING = {
  'leaving the group': ({ inA }) => saveGroups(inA),
  removal: ({ admin, inA }) => admin.ok.delete(`C/members/${inA.id}`),
  async 'archiving, for good'({ admin, A }) {
    for (const archived of [true, false]) await admin.ok.patch(`C/groups/${A}`, { archived });
  },
};
for (const [way, end] of Object.entries(ENDS_OF_LEADING)) {
  test(`leading ends with ${way}, and a screen from before cannot save it back`, async () => {
    const school = await addSchool(server);
    const { admin, inA, inB, A } = school;
    const { revision } = await admin.ok.patch(`C/groups/${A}`, { leaderIds: [inA.id] });
    await end(school);
    assert.deepEqual((await groupsOf(admin)).find(({ id }) => id === A).leaderIds, []);
    assertRefused(
      await admin.patch(`C/groups/${A}`, { revision, leaderIds: [inA.id, inB.id] }),
      409,
      'stale',
    );
  });
}

test('a group is created once however often it is sent, and a stale save is refused but a repeat is not', async () => {
  const { admin } = await server.addCommunity();
  const sent = { name: '役員', clientId: crypto.randomUUID() };
  const { id, revision } = await admin.ok.post('C/groups', sent);
  assert.equal((await admin.ok.post('C/groups', sent)).id, id);
  for (let tries = 0; tries < 2; tries++)
    await admin.ok.patch(`C/groups/${id}`, { revision, selfJoin: false });
  assertRefused(
    await admin.patch(`C/groups/${id}`, { revision, name: '本部', selfJoin: true }),
    409,
    'stale',
  );
});
