import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { wordLogEntry } from '../../../domain/actionLog.js';
import { translator } from '../../platform/translate.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { addSchool } from '../posts/testing.js';
import { groupIdsOf, listedNames } from '../members/testing.js';

const server = await startTestServer();
after(server.close);

test('search finds a name, address or number however it is typed', async () => {
  const { admin, addMember } = await server.addCommunity();
  await addMember({ name: '髙橋 花子', email: 'hanako@example.jp' });
  await addMember({ name: 'さとう 一郎', phone: '+819012345678' });
  await addMember({ name: 'Maria Santos (母)', email: 'm@example.com' });
  await addMember({ name: '吉田', email: 'y@example.com' });
  await addMember({ name: '辻\u{E0100} 恵', email: 't@example.com' });
  const searches = {
    '髙橋 花子': ['髙橋花子', '高橋', '　花子 ', 'ＨＡＮＡＫＯ＠'],
    'さとう 一郎': ['サトウ', 'ｻﾄｳ', '090-1234-5678', '０９０ー１２３４ー５６', '+81 90 1234'],
    'Maria Santos (母)': ['maria s', '（母'],
    吉田: ['𠮷田', '\u202A吉田\u202C'],
    '辻\u{E0100} 恵': ['辻恵'],
  };
  for (const [name, ways] of Object.entries(searches)) {
    for (const search of ways) assert.deepEqual(await listedNames(admin, { search }), [name], search);
  }
  for (const search of ['%', '_', '.*', '***', '[', '\\', "'"]) {
    assert.deepEqual(await listedNames(admin, { search }), [], search);
  }
});

test('filters combine, and an archived group counts as none', async () => {
  const { admin, inB, A, B, addMember } = await addSchool(server);
  await addMember({ name: '副会長', role: 'admin', groups: ['A'] });
  assert.deepEqual(await listedNames(admin, { groupId: A, role: 'admin' }), ['副会長']);
  assert.deepEqual(await listedNames(admin, { groupId: A, search: '青' }), ['青木']);
  assert.deepEqual(await listedNames(admin, { groupId: 'none' }), ['山田 会長']);
  await admin.ok.patch(`C/groups/${B}`, { archived: true });
  assert.deepEqual(await admin.ok.get('C/members/ids?groupId=none&role=member'), {
    membershipIds: [inB.id],
    names: ['馬場'],
  });
});

test('pages give each member once, namesakes included', async () => {
  const { admin, addMember } = await server.addCommunity();
  const expectedIds = [admin.id];
  for (const name of ['佐藤', '佐藤', '佐 藤', 'Ｂｅｎ', 'ann', '㍿'])
    expectedIds.push((await addMember({ name })).id);
  const listedIds = [];
  let cursor = '';
  do {
    const page = await admin.ok.get(`C/members?limit=1&cursor=${cursor}`);
    listedIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(listedIds.sort(), expectedIds.sort());
  assertRefused(await admin.get('C/members?cursor=abc'), 400, 'bad_cursor');
});

test("only a community's own administrators see its contacts", async () => {
  const { admin, inA, inB, B } = await addSchool(server);
  const { admin: outsider } = await server.addCommunity();
  assert.equal((await admin.ok.get(`C/members/${inB.id}`)).email, inB.email);
  for (const path of ['C/members', 'C/members/ids', `C/members/${inB.id}`, 'C/log']) {
    assertRefused(await inA.get(path), 403, 'admin_only');
  }
  assertRefused(await outsider.get(`C/members/${inB.id}`), 404, 'not_found');
  assertRefused(await outsider.delete(`C/members/${inB.id}`), 404, 'not_found');
  assert.deepEqual(await listedNames(outsider, { groupId: B }), []);
  assert.deepEqual(await listedNames(outsider, { search: inB.email }), []);
});

test('a bulk change touches only the groups named, and counts those it changed', async () => {
  const { admin, groups, addMember } = await server.addCommunity({ groups: ['A', 'B', 'C'] });
  const { A, B, C } = groups;
  const moved = await addMember({ groups: ['A', 'C'] });
  const alreadyThere = await addMember({ groups: ['B'] });
  const gone = await addMember({ groups: ['A'] });
  await gone.ok.delete('C/profile');
  const reply = await admin.ok.post('C/members/regroup', {
    membershipIds: [moved.id, moved.id, alreadyThere.id, gone.id],
    addGroupIds: [B],
    removeGroupIds: [A],
  });
  assert.deepEqual(reply, { changed: 1 });
  assert.deepEqual([await groupIdsOf(moved), await groupIdsOf(alreadyThere)], [[B, C], [B]]);
});

test('a bulk change with a foreign member or contrary groups changes nobody', async () => {
  const { admin, inA, A, B } = await addSchool(server);
  const membershipIds = [inA.id, (await addSchool(server)).inA.id];
  const contrary = { membershipIds: [inA.id], addGroupIds: [A], removeGroupIds: [A] };
  assertRefused(
    await admin.post('C/members/regroup', { membershipIds, addGroupIds: [B] }),
    400,
    'unknown_member',
  );
  assertRefused(await admin.post('C/members/remove', { membershipIds }), 400, 'unknown_member');
  assertRefused(await admin.post('C/members/regroup', contrary), 400, 'bad_input');
  assert.deepEqual(await groupIdsOf(inA), [A]);
});

test('a bulk removal is safe to repeat', async () => {
  const { admin, inA, inB } = await addSchool(server);
  const remove = () => admin.ok.post('C/members/remove', { membershipIds: [inA.id, inB.id] });
  assert.deepEqual([await remove(), await remove()], [{ removed: 2 }, { removed: 0 }]);
  assert.deepEqual(await listedNames(admin), ['山田 会長']);
});

async function readLog(admin, filter) {
  const { items } = await admin.ok.get(`C/log?${new URLSearchParams(filter)}`);
  return items.map((entry) => Object.values(wordLogEntry(translator('en'), entry)).join(': '));
}

test('the log tells who did what, newest first, and leaves out what changed nothing', async () => {
  const { admin, inA, inB, A, B, publish } = await addSchool(server);
  await admin.ok.patch(`C/groups/${A}`, { name: '$t(app.name)' });
  await admin.ok.patch(`C/members/${inA.id}`, { role: 'member', groupIds: [A] });
  await admin.ok.patch(`C/members/${inA.id}`, { groupIds: [B] });
  await inB.ok.put('C/profile', { displayName: '馬場', groupIds: [A] });
  await publish({ title: '総会' });
  await admin.ok.delete(`C/members/${inB.id}`);

  const lines = [
    '山田 会長: Removed 馬場',
    '山田 会長: Published “総会”',
    '馬場: Changed their own groups',
    '山田 会長: Changed the groups of 青木',
    '山田 会長: Renamed the group “A” to “$t(app.name)”',
  ];
  const [removed, published, chosen, changed, renamed] = lines;
  assert.deepEqual(await readLog(admin), lines);
  assert.deepEqual(await readLog(admin, { kind: 'admin' }), [removed, published, changed, renamed]);
  assert.deepEqual(await readLog(admin, { kind: 'roll' }), [removed]);
  assert.deepEqual(await readLog(admin, { search: '馬 場' }), [removed, chosen]);

  const { items, nextCursor } = await admin.ok.get('C/log?kind=groups&limit=1');
  assert.deepEqual(items[0].details, { joinedGroups: ['$t(app.name)'], leftGroups: ['B'] });
  assert.deepEqual(await readLog(admin, { kind: 'groups', cursor: nextCursor }), [changed]);
});

test('a deleted account leaves no name in the log', async () => {
  const { admin, inA } = await addSchool(server);
  await admin.ok.patch(`C/members/${inA.id}`, { role: 'admin' });
  await inA.ok.delete('/api/me');
  assert.deepEqual(await readLog(admin), [
    'Former member: Left the community',
    '山田 会長: Made Former member an administrator',
  ]);
  assert.deepEqual(await readLog(admin, { search: '青木' }), []);
});
