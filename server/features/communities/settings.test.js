import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { tablesHolding } from '../../testing/tables.js';
import { filesOnDisk, formWith } from '../../testing/uploads.js';
import { addSchool, answer, dateIn, titlesFor } from '../posts/testing.js';
import { purgeDeletedCommunities } from './purge.js';

const server = await startTestServer();
after(server.close);

const NAME = 'さくら小学校PTA';
const restore = (person, { id }) => person.post(`/api/deleted-communities/${id}/restore`);
const idsAt = async (person, path) => (await person.ok.get(path)).items.map(({ id }) => id);
const letPass = (days, { id }) =>
  server.db.run('UPDATE communities SET deleted_at = deleted_at - make_interval(days => $2) WHERE id = $1', [
    id,
    days,
  ]);
const storedFiles = ({ id }) => filesOnDisk(server.services.config.DATA_DIR, id);

async function addUsedSchool() {
  const school = await addSchool(server);
  const attachment = await school.admin.ok.post('C/attachments', formWith('%PDF-1.4'));
  const survey = await school.publish({ type: 'survey', title: '出欠', attachmentIds: [attachment.id] });
  await answer(school.inA, survey);
  await school.admin.ok.post(`C/posts/${survey.id}/close`);
  await school.admin.ok.post('C/invites', { destination: 'guest@example.jp', role: 'member' });
  await school.inA.ok.post('C/notices', { reason: 'late', targetName: '太郎', date: dateIn(0) });
  const parent = await school.admin.ok.post('C/folders', { name: '総会', access: 'all' });
  const folder = await school.admin.ok.post('C/folders', {
    name: '資料',
    access: 'all',
    parentId: parent.id,
  });
  await school.admin.ok.post(`C/folders/${folder.id}/files`, formWith('%PDF-1.4'));
  await school.admin.ok.post('C/expenses', { date: '2027-04-01', amount: 800, category: '印刷費' });
  const [room] = await idsAt(school.inA, 'C/rooms');
  const socket = await school.inA.connect();
  assert.ok(
    (await socket.emitWithAck('message:send', { roomId: room, clientId: randomUUID(), text: 'はい' })).id,
  );
  socket.close();
  return school;
}

test('settings change one by one, reach open screens and are logged', async (t) => {
  const { admin, inA } = await addSchool(server);
  const socket = await inA.connect();
  t.after(() => socket.close());
  await admin.ok.patch('C', { name: 'みどり町内会', type: 'neighbourhood' });
  await admin.ok.patch('C', { name: 'みどり町内会', timeZone: ' ｅｕｒｏｐｅ/london', fiscalStartMonth: 9 });
  await socket.waitFor('community:update');
  const { name, type, timeZone, fiscalStartMonth } = await inA.ok.get('C');
  assert.deepEqual(
    [name, type, timeZone, fiscalStartMonth],
    ['みどり町内会', 'neighbourhood', 'Europe/London', 9],
  );
  assert.deepEqual(
    (await admin.ok.get('C/log')).items.map(({ action }) => action),
    ['fiscal_start_changed', 'time_zone_changed', 'community_type_changed', 'community_renamed'],
  );
});

test('a bad setting changes nothing, and the storage limit is not a setting', async () => {
  const { admin, inA } = await addSchool(server);
  const before = await admin.ok.get('C');
  for (const bad of [
    { timeZone: 'Asia/Edo' },
    { timeZone: '+09:00' },
    { timeZone: 'JST' },
    { fiscalStartMonth: 13 },
  ]) {
    assertRefused(await admin.patch('C', { name: '別名', ...bad }), 400, 'bad_input');
  }
  assertRefused(await inA.patch('C', { name: '別名' }), 403, 'admin_only');
  await admin.ok.patch('C', { storageLimitBytes: 1e12 });
  assert.deepEqual(await admin.ok.get('C'), before);
});

test('deleting needs the name, shuts everyone out at once and tells the other administrators', async (t) => {
  const school = await addSchool(server);
  const { admin, inA } = school;
  const deputy = await school.addMember({ role: 'admin', phone: '+819055556666' });
  const socket = await inA.connect();
  t.after(() => socket.close());
  assertRefused(await inA.delete('C', { name: NAME }), 403, 'admin_only');
  assertRefused(await admin.delete('C'), 400, 'bad_input');
  assertRefused(await admin.delete('C', { name: 'さくら' }), 400, 'wrong_community_name');

  await admin.ok.delete('C', { name: 'さくら小学校　ｐｔａ' });

  await socket.waitFor('membership:update');
  assert.equal((await socket.settle()).error.code, 'not_member');
  for (const person of [admin, inA]) {
    assertRefused(await person.get('C/posts'), 403, 'not_member');
    assert.deepEqual(await idsAt(person, '/api/communities'), []);
  }
  assert.match((await server.gateways.next(deputy.phone)).text, /さくら小学校PTA.*30日.*\/\?list=1/s);
});

test('within 30 days any of its administrators, and nobody else, brings it back whole', async () => {
  const school = await addUsedSchool();
  const deputy = await school.addMember({ role: 'admin' });
  const formerAdmin = await school.addMember({ role: 'admin' });
  await school.admin.ok.delete(`C/members/${formerAdmin.id}`);
  await school.admin.ok.delete('C', { name: NAME });
  await letPass(29, school);
  await purgeDeletedCommunities(server.services);

  for (const person of [school.inA, formerAdmin, (await server.addCommunity()).admin]) {
    assert.deepEqual(await idsAt(person, '/api/deleted-communities'), []);
    assertRefused(await restore(person, school), 404, 'not_found');
  }
  assert.deepEqual(await idsAt(deputy, '/api/deleted-communities'), [school.id]);
  assert.equal((await restore(deputy, school)).body.name, NAME);
  assert.equal((await restore(deputy, school)).body.name, NAME, 'a repeat succeeds');
  assertRefused(await restore(school.inA, school), 404, 'not_found');
  assert.deepEqual(await titlesFor(school.inA), ['出欠']);
  assert.equal((await storedFiles(school)).length, 2);
  assert.deepEqual(await idsAt(deputy, '/api/deleted-communities'), []);
});

test("after 30 days its rows and files are gone, and its neighbour's and its people's accounts stay", async () => {
  const [school, neighbour] = [await addUsedSchool(), await addUsedSchool()];
  await school.admin.ok.delete('C', { name: NAME });
  await letPass(31, school);
  assertRefused(await restore(school.admin, school), 404, 'not_found');

  await Promise.all([purgeDeletedCommunities(server.services), purgeDeletedCommunities(server.services)]);

  assert.deepEqual(await tablesHolding(server.db, school.id), []);
  assert.deepEqual(await storedFiles(school), []);
  await school.inA.ok.get('/api/me');
  assert.deepEqual(await titlesFor(neighbour.inA), ['出欠']);
  assert.equal((await storedFiles(neighbour)).length, 2);
});

test('leaders see no contacts until that is turned on, and a stale save of settings is refused', async () => {
  const { admin } = await server.addCommunity();
  const { leadersSeeContacts, revision } = await admin.ok.get('C');
  assert.equal(leadersSeeContacts, false);
  for (let tries = 0; tries < 2; tries++) await admin.ok.patch('C', { revision, leadersSeeContacts: true });
  assertRefused(await admin.patch('C', { revision, name: '別名' }), 409, 'stale');
  assert.equal((await admin.ok.get('C')).leadersSeeContacts, true);
  assert.deepEqual(
    (await admin.ok.get('C/log')).items.map(({ action }) => action),
    ['contacts_shown_to_leaders'],
  );
});

test('a former member is told why they are one, and a stranger nothing', async () => {
  const { id, admin, groups, addMember } = await server.addCommunity({ groups: ['6年'] });
  const [graduate, leaver, removed, stayer] = [
    await addMember({ groups: ['6年'] }),
    await addMember(),
    await addMember(),
    await addMember(),
  ];
  await leaver.ok.delete('C/profile');
  await admin.ok.delete(`C/members/${removed.id}`);
  const plan = { archiveGroupIds: [groups['6年']], leaverGroupIds: [groups['6年']], askToRegroup: false };
  const { previewKey } = await admin.ok.post('C/new-year/preview', plan);
  await admin.ok.post('C/new-year', { ...plan, previewKey });
  await admin.ok.delete('C', { name: 'さくら小学校PTA' });

  const told = [
    [graduate, 'graduated', /graduated/],
    [leaver, 'left', /have left/],
    [removed, 'removed', /not a member/],
    [stayer, 'deleted', /has been deleted/],
    [await server.addUser(), undefined, /not a member/],
  ];
  for (const [person, reason, words] of told) {
    const reply = await person.get(`/api/communities/${id}/profile`);
    assertRefused(reply, 403, 'not_member');
    assert.equal(reply.body.error.reason, reason);
    assert.match(reply.body.error.message, words);
  }
  assert.equal((await admin.ok.get('/api/deleted-communities')).items[0].isOnlyAdmin, true);
});
