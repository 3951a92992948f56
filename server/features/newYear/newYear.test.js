import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Refusal } from '../../platform/refusal.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { inHours, postEventsOf, postOf, titlesFor } from '../posts/testing.js';
import { groupIdsOf, groupsOf, listedNames, namesOf } from '../members/testing.js';
import { confirmed, preview, reasonsIn, start } from './testing.js';

const server = await startTestServer();
after(server.close);

const announcement = { title: '新年度のお願い', body: 'グループを選んでください。' };

/** A school in March, with the usual plan: classes and officers turn over, the sixth year leaves, the club goes on. */
async function addSchoolInMarch() {
  const community = await server.addCommunity({ groups: ['3年', '合唱部', '6年1組', '6年2組', '役員'] });
  const { admin, groups, addMember } = community;
  await admin.ok.patch(`C/groups/${groups.役員}`, { selfJoin: false });
  const leaverGroupIds = [groups['6年1組'], groups['6年2組']];
  return {
    ...community,
    graduate: await addMember({ name: 'graduate', groups: ['6年1組'] }),
    officer: await addMember({ name: 'officer', groups: ['6年1組', '役員'] }),
    sibling: await addMember({ name: 'sibling', groups: ['6年1組', '3年'] }),
    singer: await addMember({ name: 'singer', groups: ['3年', '合唱部'] }),
    twins: await addMember({ name: 'twins', groups: ['6年1組', '6年2組'] }),
    plan: {
      archiveGroupIds: [groups['3年'], ...leaverGroupIds, groups.役員],
      leaverGroupIds,
      disregardedGroupIds: [groups.役員],
    },
  };
}

const stateOf = (admin) =>
  Promise.all(
    ['C/members', 'C/groups?includeArchived=true', 'C/posts', 'C/log'].map((path) => admin.ok.get(path)),
  );

test('the preview spares those with a younger child, and changes nothing', async () => {
  const { admin, plan } = await addSchoolInMarch();
  const before = await stateOf(admin);
  const foreseen = await preview(admin, plan);
  assert.deepEqual(namesOf(foreseen.leavers), ['graduate', 'officer', 'twins']);
  assert.deepEqual(reasonsIn(foreseen), { sibling: 'otherGroup' });
  assert.deepEqual(namesOf(foreseen.ungrouped), ['sibling', '山田 会長']);
  assert.deepEqual([namesOf(foreseen.admins), foreseen.stayingCount], [['山田 会長'], 3]);
  assert.deepEqual(await stateOf(admin), before);
});

test('people can be kept or sent off by name', async () => {
  const { admin, plan, graduate, sibling } = await addSchoolInMarch();
  await start(admin, { ...plan, keptIds: [graduate.id], leaverIds: [sibling.id] });
  assert.deepEqual(await listedNames(admin, { role: 'member' }), ['graduate', 'singer']);
});

test('administrators in a leaving group stay unless they step down, and the caller always stays', async () => {
  const { admin, plan, groups, graduate, addMember } = await addSchoolInMarch();
  await admin.ok.patch(`C/members/${admin.id}`, { groupIds: [groups['6年1組']] });
  await addMember({ name: 'continuing', role: 'admin', groups: ['6年1組'] });
  const retiring = await addMember({ name: 'retiring', role: 'admin', groups: ['6年1組'] });
  const handover = { newAdminIds: [graduate.id], retiringAdminIds: [admin.id, retiring.id] };
  const foreseen = await preview(admin, { ...plan, ...handover });
  assert.deepEqual(namesOf(foreseen.leavers), ['officer', 'retiring', 'twins']);
  assert.deepEqual(reasonsIn(foreseen), {
    continuing: 'admin',
    graduate: 'admin',
    sibling: 'otherGroup',
    '山田 会長': 'self',
  });
  assert.deepEqual(namesOf(foreseen.admins), ['continuing', 'graduate']);
});

test("fresh groups take the old ones' names, kinds and places, and show nothing of last year", async () => {
  const { admin, plan, groups, singer, addMember } = await addSchoolInMarch();
  await admin.ok.post('C/posts', postOf({ title: '昨年の3年へ', audienceGroupIds: [groups['3年']] }));
  assert.deepEqual(await start(admin, plan), { archived: 4, removed: 3 });
  const current = await groupsOf(admin);
  assert.deepEqual(
    current.map(({ id, name, selfJoin, memberCount }) => [name, selfJoin, memberCount, id === groups[name]]),
    [
      ['3年', true, 0, false],
      ['合唱部', true, 1, true],
      ['6年1組', true, 0, false],
      ['6年2組', true, 0, false],
      ['役員', false, 0, false],
    ],
  );
  const newcomer = await addMember();
  await newcomer.ok.put('C/profile', { displayName: '新3年', groupIds: [current[0].id] });
  await admin.ok.post('C/posts', postOf({ title: '今年の3年へ', audienceGroupIds: [current[0].id] }));
  assert.deepEqual([await titlesFor(singer), await titlesFor(newcomer)], [['昨年の3年へ'], ['今年の3年へ']]);
});

test('groups can end without successors, and nobody is asked anything unless chosen', async () => {
  const { admin, plan, groups, singer } = await addSchoolInMarch();
  await start(admin, { ...plan, renewGroups: false });
  assert.deepEqual(
    (await groupsOf(admin)).map(({ id }) => id),
    [groups.合唱部],
  );
  assert.equal((await singer.ok.get('C/profile')).profileComplete, true);
  assert.deepEqual(await titlesFor(singer), []);
});

test('those who stay are asked to choose again, and leavers hear nothing of it', async () => {
  const { admin, plan, groups, singer, graduate } = await addSchoolInMarch();
  const [staying, leaving] = [await singer.connect(), await graduate.connect()];
  await start(admin, { ...plan, askToRegroup: true, announcement });
  assert.deepEqual([await postEventsOf(staying), await postEventsOf(leaving)], [['post:new'], []]);
  assertRefused(await graduate.get('C/posts'), 403, 'not_member');

  const asked = await singer.ok.get('C/profile');
  assert.deepEqual([asked.profileComplete, asked.askedToRegroup], [false, true]);
  const saved = await singer.ok.put('C/profile', { displayName: 'singer' });
  assert.deepEqual([saved.profileComplete, saved.askedToRegroup], [true, false]);
  assert.deepEqual(await groupIdsOf(singer), [groups.合唱部]);
});

test('a double tap starts one year, even when it hands the role over', async () => {
  const { admin, plan, singer } = await addSchoolInMarch();
  const body = await confirmed(admin, {
    ...plan,
    announcement,
    newAdminIds: [singer.id],
    retiringAdminIds: [admin.id],
  });
  const outcomes = await Promise.all([admin.ok.post('C/new-year', body), admin.ok.post('C/new-year', body)]);
  assert.deepEqual(outcomes, Array(2).fill({ archived: 4, removed: 3 }));
  assert.deepEqual(await listedNames(singer, { role: 'admin' }), ['singer']);
  assert.deepEqual(await titlesFor(admin), [announcement.title]);
});

test('of two administrators who start at once, one is asked to look again', async () => {
  const { admin, addMember } = await addSchoolInMarch();
  const deputy = await addMember({ role: 'admin' });
  const body = await confirmed(admin, { askToRegroup: true, announcement });
  const replies = await Promise.all([admin, deputy].map((person) => person.post('C/new-year', body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(await titlesFor(admin), [announcement.title]);
});

test('nobody is removed whom the preview did not show', async () => {
  const { admin, plan, groups, sibling } = await addSchoolInMarch();
  const body = await confirmed(admin, plan);
  await sibling.ok.put('C/profile', { displayName: 'sibling', groupIds: [groups['6年1組']] });
  const before = await stateOf(admin);
  assertRefused(await admin.post('C/new-year', body), 409, 'preview_outdated');
  assert.deepEqual(await stateOf(admin), before);
});

test('a failure in a late step undoes the earlier ones, and tells no socket', async (t) => {
  const { admin, plan, singer, graduate } = await addSchoolInMarch();
  const body = await confirmed(admin, {
    ...plan,
    askToRegroup: true,
    announcement,
    newAdminIds: [singer.id],
  });
  const before = await stateOf(admin);
  const socket = await graduate.connect();
  const { announce } = server.services;
  t.mock.method(server.services, 'announce', (tx, name, details) => {
    if (name === 'postPublished') throw new Refusal(500, 'server_error');
    return announce(tx, name, details);
  });
  assertRefused(await admin.post('C/new-year', body), 500, 'server_error');
  await socket.settle();
  assert.deepEqual([await stateOf(admin), socket.heard], [before, []]);

  t.mock.restoreAll();
  assert.deepEqual(await admin.ok.post('C/new-year', body), { archived: 4, removed: 3 });
});

test('the preview counts scheduled posts that would miss the fresh groups', async () => {
  const { admin, plan, groups } = await addSchoolInMarch();
  for (const audienceGroupIds of [plan.leaverGroupIds, [groups.合唱部], undefined]) {
    await admin.ok.post('C/posts', postOf({ audienceGroupIds, scheduledFor: inHours(24) }));
  }
  assert.equal((await preview(admin, plan)).scheduledPosts, 1);
});

test('a plan that cannot work is refused with its reason', async () => {
  const { admin, plan, singer, twins } = await addSchoolInMarch();
  const foreign = await server.addCommunity({ groups: ['X'] });
  await twins.ok.delete('C/profile');
  for (const [fault, status, code] of [
    [{ retiringAdminIds: [admin.id] }, 409, 'last_admin'],
    [{ leaverIds: [admin.id] }, 400, 'new_year_removes_self'],
    [{ newAdminIds: [singer.id], leaverIds: [singer.id] }, 400, 'bad_input'],
    [{ newAdminIds: [twins.id] }, 400, 'unknown_member'],
    [{ leaverIds: [foreign.admin.id] }, 400, 'unknown_member'],
    [{ archiveGroupIds: [foreign.groups.X] }, 400, 'unknown_group'],
  ]) {
    assertRefused(await admin.post('C/new-year/preview', { ...plan, ...fault }), status, code);
    assertRefused(await admin.post('C/new-year', { ...plan, ...fault, previewKey: 'any' }), status, code);
  }
  assertRefused(await singer.post('C/new-year', await confirmed(admin, plan)), 403, 'admin_only');
});
