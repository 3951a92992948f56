import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { formWith } from '../../testing/uploads.js';
import { tokenIn } from '../invites/testing.js';
import { fixture } from '../../roster/testing.js';
import { imported } from './testing.js';

// An account may send 10 invites a day.
const server = await startTestServer({ RATE_LIMIT_SCALE: '0.002' });
after(server.close);

const roster = (...rows) => ({ text: ['氏名,メール,電話,グループ', ...rows].join('\n') });
const standings = async (admin, input) =>
  (await admin.ok.post('C/roster/preview', input)).rows.map(({ standing }) => standing);
const groupKinds = async (admin) =>
  (await admin.ok.get('C/groups')).items.map(({ name, selfJoin }) => [name, selfJoin]);

async function assertNothingSaved(admin) {
  assert.deepEqual([(await admin.ok.get('C/invites')).items, await groupKinds(admin)], [[], []]);
  assert.equal((await admin.ok.get('C/members')).items.length, 1);
}

test('a preview saves nothing, and importing twice at once invites everyone once', async () => {
  const { admin } = await server.addCommunity();
  const form = () => formWith(fixture('as-kept.xlsx'), { fields: { selfJoinGroups: '3年2組' } });
  assert.deepEqual((await admin.ok.post('C/roster/preview', form())).newGroups, ['1年1組', '3年2組', '役員']);
  await assertNothingSaved(admin);

  const outcomes = await Promise.all([form(), form()].map((each) => admin.ok.post('C/roster/import', each)));
  assert.deepEqual(outcomes.map(({ invited }) => invited).sort(), [0, 3]);
  assert.deepEqual(await groupKinds(admin), [
    ['1年1組', false],
    ['3年2組', true],
    ['役員', false],
  ]);

  const hanako = await server.addUser({ email: 'hanako@example.jp' });
  const token = tokenIn((await server.gateways.next(hanako.email)).text);
  const { displayName, groupIds, role } = await hanako.ok.post('/api/invites/accept', { token });
  const groups = (await admin.ok.get('C/groups')).items;
  assert.deepEqual([displayName, role, groupIds], ['髙橋 花子', 'member', [groups[0].id, groups[1].id]]);

  assert.deepEqual(await standings(admin, form()), ['member', 'invited', 'invited']);
  assert.deepEqual(await imported(admin, form()), {});
  await queueEmptied(server.db);
  for (const address of [hanako.email, '+819012345678', 'maria@example.com'])
    assert.equal(server.gateways.messages.filter(({ to }) => to === address).length, 1);
});

test('a bad contact is listed on paper, and a spoilt row is left out with the groups that only it names', async () => {
  const { admin } = await server.addCommunity({ groups: ['1年1組'] });
  const input = roster('愛,ai@example.jp,,１年１組', '優,yu.example.jp,,1年1組', '#N/A,x@example.jp,,役員');
  assert.deepEqual(await imported(admin, input), { listed: 2, invited: 1 });
  assert.deepEqual(
    (await admin.ok.get('C/invites')).items.map(({ groupNames }) => groupNames),
    [['1年1組']],
  );
});

test('people already here gain groups and lose none, unless that is switched off', async () => {
  const { admin, addMember, groups } = await server.addCommunity({ groups: ['役員', '2年1組'] });
  const member = await addMember({ phone: '+819055550001', groups: ['役員'] });
  await admin.ok.post('C/invites', { destination: '090-5555-0002' });
  const input = roster(
    '別名,new1@example.jp,090-5555-0001,2年1組',
    '誠,new2@example.jp,090-5555-0002,2年1組',
  );
  const held = async () => [
    (await member.ok.get('C/profile')).groupIds,
    (await admin.ok.get('C/invites')).items[0].groupIds,
  ];

  await admin.ok.post('C/roster/import', { ...input, addGroups: false });
  assert.deepEqual(await held(), [[groups.役員], []]);
  assert.deepEqual(await imported(admin, input), { changed: 2, regrouped: 2 });
  assert.deepEqual(await held(), [Object.values(groups), [groups['2年1組']]]);
  assert.equal((await member.ok.get('C/profile')).displayName, member.name);
});

test("a partner who shares a member's number is a person of their own", async () => {
  const { admin, addMember } = await server.addCommunity();
  await addMember({ email: 'mother@example.jp', phone: '+819055550003' });
  const input = roster('母,mother@example.jp,,', '父,father@example.jp,090-5555-0003,役員');
  assert.deepEqual(await standings(admin, input), ['member', 'new']);
});

test('an old roster brings a removed member back only on request', async () => {
  const { admin, addMember } = await server.addCommunity();
  const member = await addMember();
  await admin.ok.delete(`C/members/${member.id}`);
  const input = roster(`一郎,${member.email},,`);
  assert.deepEqual(await standings(admin, input), ['former']);
  assert.equal((await admin.ok.post('C/roster/import', input)).invited, 0);
  assert.equal((await admin.ok.post('C/roster/import', { ...input, inviteFormer: true })).invited, 1);
});

test('past the limit on groups or on invites a day, nothing is half saved', async () => {
  const { admin } = await server.addCommunity();
  const people = (length, groupsEach) =>
    roster(
      ...Array.from(
        { length },
        (_, row) =>
          `,p${row}@example.jp,,${Array.from({ length: groupsEach }, (_, group) => `G${row}x${group}`).join('、')}`,
      ),
    );
  assertRefused(await admin.post('C/roster/import', people(7, 29)), 409, 'too_many_groups');
  assertRefused(await admin.post('C/roster/import', people(11, 1)), 429, 'too_many_invites');
  await assertNothingSaved(admin);
  assert.equal((await admin.ok.post('C/roster/import', people(10, 1))).invited, 10);
});
