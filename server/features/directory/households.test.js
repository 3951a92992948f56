import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { admitMembers } from '../members/admission.js';
import { groupIdsOf, listedNames } from '../members/testing.js';

const server = await startTestServer();
after(server.close);

/** Two parents with a child in A, and a neighbour on paper in B. 役員 is assigned. */
async function addFamily() {
  const community = await server.addCommunity({ groups: ['A', 'B', '役員'] });
  const { admin, groups, addMember } = community;
  await admin.ok.patch(`C/groups/${groups.役員}`, { selfJoin: false });
  const mother = await addMember({ name: '髙橋 花子', reading: 'たかはし はなこ' });
  const { householdId } = mother;
  const father = await addMember({ name: '髙橋 健', reading: 'タカハシ ケン', householdId });
  const child = await community.addChild({
    householdId,
    name: '髙橋 陽',
    reading: 'たかはし はる',
    groups: ['A'],
  });
  const neighbour = await community.addListed({ name: '小林 トメ', reading: 'こばやし とめ', groups: ['B'] });
  return { ...community, ...groups, mother, father, child, neighbour, householdId };
}

const namesIn = async (admin, list, filter) =>
  (await admin.ok.get(`C/${list}?${new URLSearchParams(filter)}`)).items.map(({ name }) => name);

/** Whether the text is anywhere in the directory's tables. */
const isKept = ({ id }, text) =>
  server.db.value(
    `SELECT bool_or(strpos(kept, $2) > 0) FROM (${[
      'memberships',
      'children',
      'households',
      'extra_values',
      'action_log',
    ]
      .map((table) => `SELECT t::text AS kept FROM ${table} t WHERE community_id = $1`)
      .join(' UNION ALL ')}) everything`,
    [id, text],
  );

test('a person is listed once however often it is sent, and can be neither administrator nor leader', async () => {
  const { admin, groups } = await server.addCommunity({ groups: ['A'] });
  const sent = { displayName: '小林 トメ', groupIds: [groups.A], clientId: randomUUID() };
  const [first, second] = await Promise.all([1, 2].map(() => admin.ok.post('C/members', sent)));
  assert.deepEqual([second.id, second.reach, second.groupIds], [first.id, 'paper', [groups.A]]);
  assertRefused(await admin.post('C/members', { ...sent, displayName: '小林 とめ' }), 409, 'already_added');
  assertRefused(
    await admin.post('C/members', { displayName: '田中', destination: '03-1234-5678' }),
    400,
    'landline',
  );
  for (const fields of [{ role: 'admin' }, { leadsGroupIds: [groups.A] }])
    assertRefused(
      await admin.patch(`C/members/${first.id}`, { reading: 'こ', ...fields }),
      409,
      'account_needed',
    );
  assert.equal((await admin.ok.get(`C/members/${first.id}`)).reading, '');
  assert.equal((await admin.ok.get('C/log')).items.at(-1).subjectName, '小林 トメ');
});

test('a stale save is refused, and a repeat is not, for a member, a profile, a child and a household', async () => {
  const { admin, mother, child, neighbour, householdId } = await addFamily();
  const saves = [
    [admin, 'patch', `C/members/${neighbour.id}`, 'displayName'],
    [mother, 'put', 'C/profile', 'displayName'],
    [mother, 'patch', `C/children/${child.id}`, 'name'],
    [admin, 'patch', `C/households/${householdId}`, 'ownName'],
  ];
  for (const [person, method, path, field] of saves) {
    const { revision } = await person.ok.get(path);
    for (let tries = 0; tries < 2; tries++) await person.ok[method](path, { revision, [field]: '新しい' });
    assertRefused(await person[method](path, { revision, [field]: '古い' }), 409, 'stale');
  }
});

test('people sort as a class list does, and are found by a reading in either kana', async () => {
  const { admin, addListed } = await server.addCommunity();
  const readings = {
    森: 'モリ　ユキ',
    森田: 'もりた あい',
    後藤: 'ごとう けん',
    小林: 'ｺﾊﾞﾔｼ ﾄﾒ',
    服部: 'はっとり',
    鳩山: 'はとやま',
  };
  for (const [name, reading] of Object.entries(readings)) await addListed({ name, reading });
  assert.deepEqual(await listedNames(admin, { reach: 'paper' }), [
    '後藤',
    '小林',
    '服部',
    '鳩山',
    '森',
    '森田',
  ]);
  const searches = { もりゆき: '森', 'ゴトウ ケ': '後藤', こばやし: '小林', ハット: '服部' };
  for (const [search, name] of Object.entries(searches))
    assert.deepEqual(await listedNames(admin, { search }), [name]);
});

test('people, households and children are listed and counted by group and by reach', async () => {
  const { admin, A, B, addListed, addChild, neighbour, householdId, father } = await addFamily();
  await addListed({ name: '上田 舞', reading: 'うえだ まい', invited: true, groups: ['B'] });
  await addChild({ householdId: neighbour.householdId, name: '小林 空', groups: ['B'] });
  assert.deepEqual(await listedNames(admin, { groupId: A }), ['髙橋 健', '髙橋 花子']);
  assert.deepEqual(await listedNames(admin, { groupId: B, reach: 'invited' }), ['上田 舞']);
  assert.deepEqual(await namesIn(admin, 'households', { groupId: B }), ['上田 舞', '小林 トメ']);
  assert.deepEqual(await namesIn(admin, 'households', { reach: 'paper' }), ['小林 トメ']);
  for (const search of ['陽', 'けん', father.email])
    assert.deepEqual(await namesIn(admin, 'households', { search }), ['髙橋 花子']);
  assert.deepEqual(await namesIn(admin, 'children', { groupId: A, search: 'ハル' }), ['髙橋 陽']);
  assert.deepEqual(await namesIn(admin, 'children', { reach: 'paper' }), ['小林 空']);

  const first = await admin.ok.get('C/households?limit=2');
  const rest = await admin.ok.get(`C/households?cursor=${first.nextCursor}`);
  const { counts: whole } = await admin.ok.get('C/directory');
  assert.deepEqual([whole.households, rest.items.length, rest.items[0].id], [4, 2, householdId]);
  assert.deepEqual((await admin.ok.get(`C/directory?groupId=${B}`)).counts, {
    people: 2,
    households: 2,
    children: 1,
    declined: 0,
    removed: 0,
    byReach: { account: 0, invited: 1, paper: 1 },
  });
});

test('the summary says what is in use, and gives members no counts', async () => {
  const inUse = ({ uses }) => Object.keys(uses).filter((part) => uses[part]);
  assert.deepEqual(inUse(await (await server.addCommunity()).admin.ok.get('C/directory')), []);
  const summary = await (await addFamily()).mother.ok.get('C/directory');
  assert.deepEqual(
    [inUse(summary), summary.counts],
    [['listed', 'households', 'children', 'readings'], undefined],
  );
});

test("both parents follow their child's groups, and saving a profile does not make those their own", async () => {
  const { mother, father, child, A, B } = await addFamily();
  await father.ok.put('C/profile', { displayName: father.name, groupIds: [A] });
  const moved = await mother.ok.patch(`C/children/${child.id}`, { groupIds: [B], number: '１２番' });
  assert.deepEqual([moved.number, await groupIdsOf(mother), await groupIdsOf(father)], [12, [B], [B]]);
  await father.ok.put('C/profile', { displayName: father.name, groupIds: [A] });
  assert.deepEqual(await groupIdsOf(father), [A, B]);
  for (let tries = 0; tries < 2; tries++) await father.ok.delete(`C/children/${child.id}`);
  assert.deepEqual([await groupIdsOf(mother), await groupIdsOf(father)], [[], [A]]);
});

test("a member keeps only their own household's children, in groups that anyone can join", async () => {
  const { admin, mother, father, child, neighbour, A, 役員 } = await addFamily();
  const path = `C/children/${child.id}`;
  assertRefused(
    await mother.post('C/children', { name: '次郎', groupIds: [役員] }),
    403,
    'group_is_assigned',
  );
  assertRefused(await father.post('C/children', { name: '髙橋陽' }), 409, 'child_name_taken');
  assertRefused(
    await mother.post('C/children', { name: '次郎', householdId: neighbour.householdId }),
    400,
    'unknown_household',
  );
  assertRefused(await mother.patch(path, { householdId: neighbour.householdId }), 400, 'unknown_household');
  assertRefused(await mother.patch(path, { number: '1.5' }), 400, 'bad_input');
  await admin.ok.patch(path, { groupIds: [A, 役員] });
  assert.deepEqual((await mother.ok.patch(path, { groupIds: [] })).groupIds, [役員]);
  assertRefused(await mother.delete(path), 403, 'group_is_assigned');

  const sent = { name: '次郎', clientId: randomUUID() };
  assert.equal((await mother.ok.post('C/children', sent)).id, (await mother.ok.post('C/children', sent)).id);
  const household = await mother.ok.get('C/household');
  assert.deepEqual(
    household.members.map(({ displayName }) => displayName),
    ['髙橋 花子', '髙橋 健'],
  );
  assert.doesNotMatch(JSON.stringify(household), /@/);
});

test('joining a household grants its groups, and splitting takes them back or takes a child along', async () => {
  const { admin, addMember, mother, father, child, householdId, A } = await addFamily();
  const grandmother = await addMember();
  await admin.ok.patch(`C/members/${grandmother.id}`, { householdId });
  assert.deepEqual(await groupIdsOf(grandmother), [A]);
  const alone = await admin.ok.patch(`C/members/${grandmother.id}`, { householdId: null });
  assert.deepEqual(alone.groupIds, []);
  assert.deepEqual(await admin.ok.patch(`C/members/${grandmother.id}`, { householdId: null }), alone);

  await admin.ok.post('C/households', { membershipIds: [father.id], childIds: [child.id] });
  assert.deepEqual([await groupIdsOf(mother), await groupIdsOf(father)], [[], [A]]);
});

test('joined households keep a child whom both had once, with all that was known', async () => {
  const { admin, addChild, neighbour, householdId, A, B } = await addFamily();
  await addChild({ householdId: neighbour.householdId, name: '髙橋　陽', number: 7, groups: ['B'] });
  await admin.ok.patch(`C/households/${neighbour.householdId}`, { number: '101' });
  const join = () => admin.ok.post(`C/households/${householdId}/merge`, { fromId: neighbour.householdId });
  await join();
  const { members, children, number } = await join();
  assert.deepEqual([members.length, number], [3, '101']);
  assert.deepEqual(
    children.map((each) => [each.reading, each.number, each.groupIds]),
    [['たかはし はる', 7, [A, B]]],
  );
});

test("a household's children go with its last adult, and someone who returns does not find their way back in", async () => {
  const { id, admin, mother, father, A } = await addFamily();
  await father.ok.delete('C/profile');
  assert.deepEqual(await namesIn(admin, 'children'), ['髙橋 陽']);
  await server.db.transaction((tx) => admitMembers(server.services, tx, id, [father]));
  assert.deepEqual([(await father.ok.get('C/household')).children, await groupIdsOf(father)], [[], []]);

  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  assert.deepEqual(await listedNames(admin, { groupId: A }), ['髙橋 花子']);
  await mother.ok.delete('C/profile');
  assert.deepEqual(await namesIn(admin, 'children'), []);
  assert.deepEqual(await namesIn(admin, 'children', { groupId: A, status: 'any' }), ['髙橋 陽']);
  const { items } = await admin.ok.get(`C/members?groupId=${A}&status=any`);
  assert.deepEqual(
    items.map(({ displayName, email }) => [displayName, email]),
    [['髙橋 花子', null]],
  );
});

test('merging keeps the account, which gains groups, children and extra values', async () => {
  const { admin, addMember, addChild, mother, neighbour, A, B } = await addFamily();
  const column = await admin.ok.post('C/extra-columns', { name: '住所' });
  await admin.ok.patch(`C/members/${neighbour.id}`, { extraValues: { [column.id]: '桜町1-2' } });
  await addChild({ householdId: neighbour.householdId, groups: ['A'] });
  const joined = await addMember({ name: 'トメ' });
  const merge = () => admin.ok.post(`C/members/${neighbour.id}/merge`, { fromId: joined.id });
  await merge();
  const { id, displayName, reading, groupIds, ownGroupIds, extraValues } = await merge();
  assert.deepEqual(
    [id, displayName, reading, groupIds, ownGroupIds, extraValues],
    [joined.id, 'トメ', 'こばやし とめ', [A, B], [B], { [column.id]: '桜町1-2' }],
  );
  assert.equal((await joined.ok.get('C/profile')).extraValues, undefined);
  assertRefused(
    await admin.post(`C/members/${mother.id}/merge`, { fromId: joined.id }),
    409,
    'both_have_accounts',
  );
});

test('erasing a listed person or deleting an account leaves nothing, and children only with their last adult', async () => {
  const family = await addFamily();
  const { admin, mother, father, neighbour } = family;
  const column = await admin.ok.post('C/extra-columns', { name: '住所' });
  for (const { id } of [neighbour, mother])
    await admin.ok.patch(`C/members/${id}`, { extraValues: { [column.id]: '桜町' } });
  assertRefused(await admin.post(`C/members/${mother.id}/erase`), 409, 'has_account');
  for (let tries = 0; tries < 2; tries++) await admin.ok.post(`C/members/${neighbour.id}/erase`);
  await mother.ok.delete('/api/me');
  for (const text of ['小林', 'とめ', '花子', 'はなこ', '桜町'])
    assert.equal(await isKept(family, text), false, text);
  assert.equal(await isKept(family, '陽'), true);
  await father.ok.delete('/api/me');
  for (const text of ['髙橋', 'たかはし']) assert.equal(await isKept(family, text), false, text);
});

test('a column is deleted only with the values that the confirmation showed', async () => {
  const { admin, neighbour } = await addFamily();
  const { id } = await admin.ok.post('C/extra-columns', { name: '住所' });
  assertRefused(await admin.post('C/extra-columns', { name: '住 所' }), 409, 'extra_column_name_taken');
  const save = () => admin.patch(`C/members/${neighbour.id}`, { extraValues: { [id]: '桜町' } });
  await save();
  assertRefused(await admin.delete(`C/extra-columns/${id}?valueCount=0`), 409, 'stale');
  await admin.ok.delete(`C/extra-columns/${id}?valueCount=1`);
  assertRefused(await save(), 400, 'unknown_extra_column');
});

test('each limit is refused by name, with nothing saved', async () => {
  const { id, admin, addListed, addChild, mother, neighbour, householdId } = await addFamily();
  for (let count = 2; count < LIMITS.adultsPerHousehold; count++) await addListed({ householdId });
  for (let count = 1; count < LIMITS.childrenPerHousehold; count++)
    await addChild({ householdId, name: `子${count}` });
  const crowded = await admin.patch(`C/members/${neighbour.id}`, { householdId, displayName: '別名' });
  assertRefused(crowded, 409, 'too_many_adults_in_household');
  assert.match(crowded.body.error.message, /10 adults.*髙橋 花子/);
  assert.equal((await admin.ok.get(`C/members/${neighbour.id}`)).displayName, '小林 トメ');
  assertRefused(await mother.post('C/children', { name: '末っ子' }), 409, 'too_many_children_in_household');

  for (let count = 0; count < LIMITS.extraColumns; count++)
    await admin.ok.post('C/extra-columns', { name: `${count}` });
  assertRefused(await admin.post('C/extra-columns', { name: '住所' }), 409, 'too_many_extra_columns');
  await server.db.run(
    `INSERT INTO children (community_id, household_id, name, name_key) SELECT $1, $2, '子', '子' FROM generate_series(1, $3)`,
    [id, neighbour.householdId, LIMITS.childrenPerCommunity - LIMITS.childrenPerHousehold],
  );
  assertRefused(await admin.post('C/children', { name: '末っ子' }), 409, 'too_many_children');
  assert.equal((await admin.ok.get('C/directory')).counts.children, LIMITS.childrenPerCommunity);
});
