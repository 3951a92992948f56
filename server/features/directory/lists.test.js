import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { listedNames } from '../members/testing.js';
import { listChildren, listHouseholds, listMembers } from './lists.js';

const server = await startTestServer();
after(server.close);

const CROWD = 1500;

const GROW = `
  WITH people AS (
    INSERT INTO users (email) SELECT 'p' || n || '@crowd.example' FROM generate_series(1001, 1000 + ${CROWD}) n
    RETURNING id, left(email, 5) AS name),
  adults AS (
    INSERT INTO memberships (community_id, user_id, display_name, name_key) SELECT $1, id, '親', '親' FROM people
    RETURNING household_id)
  INSERT INTO children (community_id, household_id, name, name_key) SELECT $1, household_id, '子', '子' FROM adults`;

const ROWS_READ = `SELECT sum(seq_tup_read + idx_tup_fetch)::integer FROM pg_stat_xact_user_tables
  WHERE relname IN ('users', 'memberships', 'children', 'households')`;

test('searches in Latin letters and digits find names, readings and contacts, in this community only', async () => {
  const { admin, addMember, addListed, addChild } = await server.addCommunity();
  const maria = await addMember({ name: 'Maria Santos', email: 'ms+pta@example.com' });
  await addMember({ name: '佐藤 一郎', reading: 'Sato Ichiro', phone: '+819012345678' });
  await addListed({ name: '小林 トメ', email: 'tome@example.org', phone: '+818055550000' });
  await addChild({ householdId: maria.householdId, name: 'Lucas' });
  await (await server.addCommunity()).addMember({ name: 'Maria Lima', email: 'tome@example.org' });
  const found = {
    'Maria Santos': ['ＭＡＲＩＡ', 'ria san', 'MS+', 's+pta@example.com'],
    '佐藤 一郎': ['satoichi', '090-1234', '０９０ー１２３４ー５６７８', '+8190'],
    '小林 トメ': ['tome@', '.org', '55550000'],
  };
  for (const [name, searches] of Object.entries(found))
    for (const search of searches) assert.deepEqual(await listedNames(admin, { search }), [name], search);
  assert.deepEqual(await listedNames(admin, { search: '%_\\' }), []);
  for (const list of ['children', 'households'])
    assert.equal((await admin.ok.get(`C/${list}?search=luca`)).total, 1);
});

test('a search, and a page of households or children, read few rows of a large community', async () => {
  const { id, admin, addChild } = await server.addCommunity();
  await addChild({ householdId: admin.householdId, name: '山田 陽' });
  // Within one transaction no statistics can be gathered, and the rows read are counted exactly.
  await server.db.transaction(async (db) => {
    await db.run(GROW, [id]);
    const read = (list, filter) => list({ db, member: { communityId: id }, query: { limit: 20, ...filter } });
    for (const [list, search, count] of [
      [listMembers, 'p1234@', 1],
      [listMembers, '2345', 1],
      [listMembers, '会長', 1],
      [listChildren, '', 20],
      [listChildren, 'maria', 0],
      [listHouseholds, '', 20],
      [listHouseholds, 'p1234@', 1],
      [listHouseholds, '陽', 1],
    ]) {
      const before = await db.value(ROWS_READ);
      const { items } = await read(list, { search });
      const rowsRead = (await db.value(ROWS_READ)) - before;
      assert.equal(items.length, count, `${list.name} ${search}`);
      assert.ok(rowsRead < CROWD / 3, `${list.name} ${search} read ${rowsRead} rows`);
    }
    assert.equal((await read(listMembers, { search: '@crowd.' })).total, CROWD);
  });
});

test('a removal, a split and an order of groups hold only for what was shown, and can be repeated', async () => {
  const { admin, groups, addMember, addChild } = await server.addCommunity({ groups: ['A', 'B', 'C'] });
  const { A, B, C } = groups;
  const order = { groupIds: [B, A, C], shownIds: [A, B, C] };
  await admin.ok.put('C/groups/order', order);
  await admin.ok.put('C/groups/order', order);
  assertRefused(await admin.put('C/groups/order', { ...order, groupIds: [C, A, B] }), 409, 'stale');

  const { id, householdId } = await addMember({ householdId: admin.householdId });
  const child = await addChild({ householdId });
  const split = { membershipIds: [id], fromId: householdId, fromRevision: 1, clientId: randomUUID() };
  const { revision } = await admin.ok.patch(`C/households/${householdId}`, { number: '101' });
  assertRefused(await admin.post('C/households', split), 409, 'stale');
  const formed = await admin.ok.post('C/households', { ...split, fromRevision: revision });
  assert.equal((await admin.ok.post('C/households', { ...split, fromRevision: revision })).id, formed.id);
  assertRefused(await admin.post('C/households', { ...split, childIds: [child.id] }), 409, 'already_added');

  assertRefused(await admin.delete(`C/members/${id}?revision=1`), 409, 'stale');
  assert.deepEqual((await admin.ok.get('C/members/ids')).names, ['佐藤 一郎', '山田 会長']);
});
