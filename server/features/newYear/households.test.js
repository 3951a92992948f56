import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { sendInvite, tokenIn, within } from '../invites/testing.js';
import { groupsOf, listedNames, namesOf } from '../members/testing.js';
import { answer, inHours, postOf } from '../posts/testing.js';
import { withSuggestions } from './outlook.js';
import { confirmed, preview, reasonsIn, start } from './testing.js';

const server = await startTestServer();
after(server.close);

const CLASSES = ['1年1組', '2年1組', '5年1組', '6年1組'];

/** The usual plan: the classes turn over, the sixth year leaves, and the choir goes on. */
async function addSchool() {
  const school = await server.addCommunity({ groups: [...CLASSES, '合唱部'] });
  const { admin, groups, addMember, addChild } = school;
  async function addParent(name, classes, fields, add = addMember) {
    const parent = await add({ name, ...fields });
    for (const group of classes)
      await addChild({
        householdId: parent.householdId,
        name: `${name} ${group}`,
        number: 7,
        groups: [group],
      });
    return parent;
  }
  const namesOfGroups = async (ids) =>
    (await groupsOf(admin)).filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return {
    ...school,
    addParent,
    groupNamesOf: async ({ id }, field = 'groupIds') =>
      namesOfGroups((await admin.ok.get(`C/members/${id}`))[field]),
    async children() {
      const { items } = await admin.ok.get('C/children');
      return Promise.all(
        items.map(async ({ name, number, groupIds }) => [name, number, ...(await namesOfGroups(groupIds))]),
      );
    },
    plan: { archiveGroupIds: CLASSES.map((name) => groups[name]), leaverGroupIds: [groups['6年1組']] },
  };
}

test('names say which class is next, and which year is the last', () => {
  const suggested = (...names) =>
    withSuggestions(names.map((name) => ({ id: name, name }))).map((group) =>
      group.isTopYear ? 'top' : group.suggestedId,
    );
  assert.deepEqual(suggested('５年１組', '五年二組', '5年3組', '6-1', '6年2組'), [
    '6-1',
    '6年2組',
    null,
    'top',
    'top',
  ]);
  assert.deepEqual(suggested('1年1組', '1年2組', '2年1組'), ['2年1組', '2年1組', null]);
  assert.deepEqual(suggested('Class 5-1', 'Class 6-1', 'Grade 1', 'Grade 2'), [
    'Class 6-1',
    'top',
    'Grade 2',
    null,
  ]);
  assert.deepEqual(suggested('年少', '年中', '年長', '4歳児', '5歳児'), [
    '年中',
    '年長',
    'top',
    '5歳児',
    'top',
  ]);
  assert.deepEqual(suggested('中2', '中3', '1班', '2班'), ['中3', 'top', '1班', '2班']);
  assert.deepEqual(suggested('さくら組', '5年委員', '6年委員', '2026年度'), [null, null, null, '2026年度']);
});

test('children move up without their numbers, and a household leaves with its last child', async () => {
  const { admin, plan, groups, addParent, addListed, addChild, children, groupNamesOf } = await addSchool();
  const last = await addParent('last', ['6年1組'], { groups: ['合唱部'] });
  await addListed({ name: 'last partner', householdId: last.householdId });
  const sibling = await addParent('sibling', ['6年1組', '1年1組']);
  const paper = await addParent('paper', ['5年1組'], {}, addListed);
  await addParent('unlisted sibling', ['6年1組'], { groups: ['2年1組'] });
  await addParent('treasurer', ['6年1組'], { role: 'admin' });
  const moving = await addParent('moving', ['1年1組']);
  await addChild({ householdId: paper.householdId, name: 'singer', number: 3, groups: ['合唱部'] });

  const chosen = { ...plan, leaverIds: [moving.id] };
  const shown = await preview(admin, chosen);
  assert.deepEqual(namesOf(shown.leavers), ['last', 'last partner', 'moving']);
  assert.deepEqual(reasonsIn(shown), {
    sibling: 'child',
    treasurer: 'admin',
    'unlisted sibling': 'otherGroup',
  });
  assert.equal(shown.children.leaving.length, 5);
  assert.deepEqual(shown.children.moves, [
    { from: '1年1組', to: '2年1組', count: 1 },
    { from: '5年1組', to: '6年1組', count: 1 },
  ]);
  assert.deepEqual(namesOf(shown.ungrouped), ['treasurer', 'unlisted sibling', '山田 会長']);

  await start(admin, chosen);
  assert.deepEqual(await children(), [
    ['paper 5年1組', null, '6年1組'],
    ['sibling 1年1組', null, '2年1組'],
    ['singer', 3, '合唱部'],
  ]);
  assert.deepEqual(
    [await groupNamesOf(sibling), await groupNamesOf(paper)],
    [['2年1組'], ['6年1組', '合唱部']],
  );
  const reasonFor = async (person) => (await person.get('C/posts')).body.error.reason;
  assert.deepEqual([await reasonFor(last), await reasonFor(moving)], ['graduated', 'removed']);

  const lastYears = { groupId: groups['6年1組'], status: 'any' };
  assert.deepEqual(await listedNames(admin, lastYears), [
    'last',
    'last partner',
    'sibling',
    'treasurer',
    'unlisted sibling',
  ]);
  assert.equal((await admin.ok.get(`C/children?${new URLSearchParams(lastYears)}`)).items.length, 4);
});

test('a class goes where it is sent, one with nowhere to go is named, and people on paper move too', async () => {
  const { admin, plan, groups, addParent, addListed, children, groupNamesOf } = await addSchool();
  await addParent('a', ['1年1組', '2年1組']);
  const paper = await addListed({ groups: ['5年1組'] });
  const chosen = { ...plan, moves: [{ groupId: groups['1年1組'], toGroupId: groups['5年1組'] }] };
  const shown = await preview(admin, chosen);
  assert.deepEqual([namesOf(shown.children.withoutClass), shown.movedListedCount], [['a 2年1組'], 1]);
  await start(admin, chosen);
  assert.deepEqual(await children(), [
    ['a 1年1組', null, '5年1組'],
    ['a 2年1組', null],
  ]);
  assert.deepEqual(await groupNamesOf(paper), ['6年1組']);
});

test('the new roster gives the classes, whether children wait for it or were moved up first', async () => {
  const roster = (row) => ({
    text: `学年,組,出席番号,児童氏名,保護者氏名,メール\n${row},森 陸,森 愛,ai@example.jp`,
  });
  for (const [awaitsRoster, meanwhile] of [
    [true, []],
    [false, ['2年1組']],
  ]) {
    const { admin, plan, children } = await addSchool();
    await admin.ok.post('C/roster/import', roster('1,1,4'));
    await start(admin, { ...plan, awaitsRoster, askToRegroup: true });
    assert.deepEqual(await children(), [['森 陸', null, ...meanwhile]]);
    assert.equal((await admin.ok.get('C/profile')).profileComplete, awaitsRoster);
    await admin.ok.post('C/roster/import', roster('2,2,9'));
    assert.deepEqual(await children(), [['森 陸', 9, '2年2組']]);
  }
});

test('leading ends with an archived group, and passes to those who are chosen', async () => {
  const { admin, plan, groups, addParent, addListed, groupNamesOf } = await addSchool();
  const old = await addParent('old', ['1年1組'], { leads: ['1年1組', '合唱部'] });
  const next = await addParent('next', ['1年1組']);
  const graduate = await addParent('graduate', ['6年1組']);
  const leaders = [
    { groupId: groups['2年1組'], leaderIds: [next.id] },
    { groupId: groups.合唱部, leaderIds: [graduate.id] },
  ];
  const refusal = (fields) => admin.post('C/new-year/preview', { ...plan, leaders, ...fields });
  assertRefused(await refusal({ leaverIds: [next.id] }), 400, 'bad_input');
  assertRefused(await refusal({ renewGroups: false }), 400, 'unknown_group');
  assertRefused(await refusal({ newAdminIds: [(await addListed()).id] }), 409, 'account_needed');

  const shown = await preview(admin, { ...plan, leaders });
  assert.deepEqual(
    shown.leaders.map(({ groupName, people }) => [groupName, ...namesOf(people)]),
    [['1年1組'], ['2年1組', 'next'], ['合唱部', 'graduate']],
  );
  assert.deepEqual(reasonsIn(shown), { graduate: 'leader' });
  await start(admin, { ...plan, leaders });
  const led = await Promise.all([old, next, graduate].map((person) => groupNamesOf(person, 'leadsGroupIds')));
  assert.deepEqual(led, [[], ['2年1組'], ['合唱部']]);
  assert.deepEqual(await groupNamesOf(next, 'ownGroupIds'), []);
});

test("a leaver's invitation dies, and the others keep or move their class", async () => {
  const { admin, plan, groups, addParent, addListed } = await addSchool();
  async function invite(displayName, names, role) {
    const person = await server.addUser();
    const groupIds = names.map((name) => groups[name]);
    const { token } = await sendInvite(server, admin, {
      destination: person.email,
      displayName,
      groupIds,
      role,
    });
    return () => person.post('/api/invites/accept', { token });
  }
  const acceptAsLeaver = await invite('leaver', ['6年1組']);
  const acceptAsSibling = await invite('sibling', ['1年1組', '6年1組', '合唱部']);
  await invite('officer', ['6年1組'], 'admin');
  await addParent('listed leaver', ['6年1組'], { invited: true }, addListed);
  await addParent('listed', ['5年1組'], { invited: true }, addListed);

  const worded = (invites) =>
    invites.map(({ displayName, groupNames }) => [displayName, ...groupNames]).sort();
  const lasting = [['listed', '6年1組'], ['officer'], ['sibling', '2年1組', '合唱部']];
  const { invitations } = await preview(admin, plan);
  assert.deepEqual(namesOf(invitations.ending).sort(), ['leaver', 'listed leaver']);
  assert.deepEqual(worded(invitations.lasting), lasting);
  await start(admin, plan);
  assert.deepEqual(worded((await admin.ok.get('C/invites')).items), lasting);
  assertRefused(await acceptAsLeaver(), 404, 'invite_unknown');
  assert.equal((await acceptAsSibling()).body.groupIds.length, 2);
});

test('the preview names the administrator invitations that end when their sender steps down', async () => {
  const { admin, addMember } = await addSchool();
  const deputy = await addMember({ role: 'admin' });
  await admin.ok.post('C/invites', { destination: 'next@example.jp', role: 'admin' });
  const plan = { retiringAdminIds: [admin.id] };
  assert.deepEqual(namesOf((await preview(admin, plan)).invitations.ending), ['next@example.jp']);
  await start(admin, plan);
  assert.deepEqual((await deputy.ok.get('C/invites')).items, []);
});

test('the preview names an administrator invitation to someone who steps down', async () => {
  const { admin, addMember } = await addSchool();
  const deputy = await addMember({ name: '副会長', role: 'admin' });
  await admin.ok.post('C/invites', { destination: deputy.email, role: 'admin' });
  const plan = { retiringAdminIds: [deputy.id] };
  assert.deepEqual(namesOf((await preview(admin, plan)).invitations.ending), ['副会長']);
  await start(admin, plan);
  assert.deepEqual((await admin.ok.get('C/invites')).items, []);
});

test('a printed code and its waiting applicant go on to the group of the same name, if there is one', async () => {
  for (const renewGroups of [true, false]) {
    const school = await addSchool();
    const { admin, groups } = school;
    const plan = { ...school.plan, renewGroups };
    const link = await admin.ok.post('C/join-links', { groupId: groups['1年1組'] });
    const token = tokenIn(link.url);
    const applicant = await server.addUser();
    const { id } = await applicant.ok.post('/api/join-requests', { token, displayName: '森 愛' });
    assert.deepEqual((await preview(admin, plan)).joinLinks, [{ id: link.id, groupName: '1年1組' }]);
    await start(admin, plan);
    const scanned = await (await server.addUser()).post('/api/join-links/look-up', { token });
    await admin.ok.post('C/join-requests/approve', { requestIds: [id] });
    const { groupIds } = await within(server, school, applicant).ok.get('C/profile');
    const freshIds = (await groupsOf(admin)).filter(({ name }) => name === '1年1組').map((group) => group.id);
    assert.deepEqual([scanned.status, groupIds], [renewGroups ? 200 : 404, freshIds]);
  }
});

test('an open post keeps its classes, a scheduled one is held, and a leaver gives up their place', async () => {
  const { admin, plan, groups, addParent } = await addSchool();
  const [first, graduate] = [await addParent('first', ['1年1組']), await addParent('graduate', ['6年1組'])];
  const survey = await admin.ok.post('C/posts', postOf({ type: 'survey' }));
  const recruitment = await admin.ok.post('C/posts', postOf({ type: 'recruitment', capacity: 1 }));
  const { id } = await admin.ok.post(
    'C/posts',
    postOf({ title: '遠足', audienceGroupIds: [groups['1年1組']], scheduledFor: inHours(24) }),
  );
  await answer(first, survey);
  await answer(graduate, recruitment);

  const shown = await preview(admin, plan);
  assert.deepEqual([shown.heldPosts, shown.freedPlaces], [[{ id, title: '遠足' }], 1]);
  await start(admin, plan);
  const breakdown = await admin.ok.get(`C/posts/${survey.id}/breakdown`);
  assert.deepEqual(
    breakdown.groups.filter(({ responders }) => responders > 0).map(({ name }) => name),
    ['1年1組'],
  );
  assert.equal((await admin.ok.get(`C/posts/${id}`)).heldBecause, 'group_archived');
  assert.equal((await first.put(`C/posts/${recruitment.id}/response`, { optionIds: [] })).status, 200);
});

test('the run holds only for the children, invitations, codes, posts and leaders that were shown', async () => {
  const { admin, plan, groups, addParent, addChild } = await addSchool();
  const { id, householdId } = await addParent('parent', ['1年1組']);
  const groupId = groups['1年1組'];
  for (const changeSomething of [
    () => addChild({ householdId, name: 'elder', groups: ['6年1組'] }),
    () => addChild({ householdId, name: 'twin', groups: ['1年1組'] }),
    () => admin.ok.post('C/invites', { destination: 'late@example.jp', groupIds: plan.leaverGroupIds }),
    () => admin.ok.post('C/join-links', { groupId }),
    () => admin.ok.post('C/posts', postOf({ audienceGroupIds: [groupId], scheduledFor: inHours(1) })),
    () => admin.ok.patch(`C/groups/${groups.合唱部}`, { leaderIds: [id] }),
  ]) {
    const body = await confirmed(admin, plan);
    await changeSomething();
    assertRefused(await admin.post('C/new-year', body), 409, 'preview_outdated');
  }
});

test('choices made before a new year began cannot start another, and the next preview tells of it', async () => {
  const { admin, addMember } = await addSchool();
  const deputy = await addMember({ role: 'admin' });
  const { yearsBegun, lastYear } = await admin.ok.get('C/new-year');
  assert.deepEqual([yearsBegun, lastYear], [0, null]);
  const [body, deputys] = [await confirmed(admin, { yearsBegun }), await confirmed(deputy, { yearsBegun })];
  assert.deepEqual(await admin.ok.post('C/new-year', body), await admin.ok.post('C/new-year', body));
  assertRefused(await admin.post('C/new-year/preview', { yearsBegun }), 409, 'new_year_already_started');
  assertRefused(await deputy.post('C/new-year', deputys), 409, 'new_year_already_started');
  const { startedBy, isRecent } = (await preview(deputy, {})).lastYear;
  assert.deepEqual(
    [startedBy, isRecent, (await deputy.ok.get('C/new-year')).yearsBegun],
    ['山田 会長', true, 1],
  );
});
