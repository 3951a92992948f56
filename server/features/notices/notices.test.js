import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { REASONS } from '../../../domain/notices.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { MAILED_A_DAY } from './mail.js';
import { NOTICES_A_DAY } from './notices.js';

const server = await startTestServer();
after(() => server.close());

// A notice must be dated near the present.
const YEAR = new Date().getFullYear();
const LATE = { reason: 'late', targetName: 'Taro', date: `${YEAR}-04-10` };
const NONE = { absent: 0, late: 0, early_leave: 0, other: 0 };

async function addClub() {
  const club = await server.addCommunity();
  return { ...club, parent: await club.addMember({ name: '髙橋 花子' }) };
}

const send = (person, changes) => person.ok.post('C/notices', { ...LATE, ...changes });
const listed = async (person, query = '') => (await person.ok.get(`C/notices?${query}`)).items;

test('a notice and its checked mark reach the administrators and the sender, and nobody else', async () => {
  const { admin, parent, addMember } = await addClub();
  const other = await addMember();
  const [inbox, own, others] = await Promise.all([admin, parent, other].map((person) => person.connect()));
  const notice = await send(parent, { time: '９時５分', date: `${YEAR}／４／１０`, note: '通院のため' });
  assert.deepEqual(
    [notice.date, notice.time, notice.senderName, notice.checked],
    [`${YEAR}-04-10`, '09:05', '髙橋 花子', false],
  );
  assert.deepEqual(await inbox.waitFor('notice:new'), notice);
  assert.deepEqual(await listed(admin, 'unchecked=true'), [notice]);

  await admin.ok.patch(`C/notices/${notice.id}`, { checked: true });
  assert.equal((await own.waitFor('notice:update')).checked, true);
  assert.deepEqual(await listed(parent), [{ ...notice, checked: true }]);
  assert.deepEqual(await listed(admin, 'unchecked=true'), []);
  assert.deepEqual(await listed(admin, 'mine=true'), []);
  assert.deepEqual(await listed(other, 'mine=false'), []);
  await others.settle();
  assert.deepEqual(others.heard, []);
});

test("only a community's own administrators check and total its notices", async () => {
  const [{ parent }, elsewhere] = [await addClub(), await addClub()];
  const { id } = await send(parent);
  const totals = `C/notices/totals?from=${YEAR}-01-01&to=${YEAR}-12-31`;
  assertRefused(await parent.patch(`C/notices/${id}`, { checked: true }), 403, 'admin_only');
  assertRefused(await parent.get(totals), 403, 'admin_only');
  assertRefused(await elsewhere.admin.patch(`C/notices/${id}`, { checked: true }), 404, 'not_found');
  assert.deepEqual(await elsewhere.admin.ok.get(totals), { byReason: NONE, byPerson: [] });
});

test('a double tap or a retry makes one notice', async () => {
  const { admin, parent } = await addClub();
  const clientId = randomUUID();
  for (const reply of await Promise.all([1, 2, 3].map(() => send(parent, { clientId }))))
    assert.deepEqual(await listed(admin), [reply]);
});

test('a notice that was changed after a lost reply is refused, and makes no second one', async () => {
  const { admin, parent } = await addClub();
  const first = { clientId: randomUUID(), time: '9:05' };
  const sent = await send(parent, first);
  assert.deepEqual(await send(parent, first), sent);
  for (const change of [{ reason: 'absent' }, { targetName: 'Jiro' }, { time: '' }, { note: '発熱' }])
    assertRefused(
      await parent.post('C/notices', { ...LATE, ...first, ...change }),
      409,
      'notice_already_sent',
    );
  assert.deepEqual(await listed(admin), [sent]);
});

test('the inbox pages newest first', async () => {
  const { admin, parent } = await addClub();
  for (const note of ['1', '2', '3']) await send(parent, { note });
  const first = await admin.ok.get('C/notices?limit=2');
  const rest = await listed(admin, `cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ note }) => note),
    ['3', '2', '1'],
  );
  assertRefused(await admin.get('C/notices?cursor=x'), 400, 'bad_cursor');
});

test('bad input is refused beside its field, and saves nothing', async () => {
  const { admin, parent } = await addClub();
  const faults = {
    reason: 'ill',
    targetName: '　',
    date: `${YEAR}-02-30`,
    time: '25:00',
    note: 'あ'.repeat(501),
  };
  for (const [field, value] of Object.entries(faults)) {
    const reply = await parent.post('C/notices', { ...LATE, [field]: value });
    assertRefused(reply, 400, 'bad_input');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
  }
  assert.deepEqual(await listed(admin), []);
  assertRefused(await admin.get(`C/notices/totals?from=${YEAR}-04-02&to=${YEAR}-04-01`), 400, 'bad_input');
  assert.equal((await send(parent, { note: '𠮷'.repeat(500), time: '' })).time, null);
});

test('totals match names ignoring width, case and spaces, and "other" needs no name', async () => {
  const { admin, parent } = await addClub();
  const spellings = ['Taro Yamada', 'ＴＡＲＯ　ｙａｍａｄａ', ' taroyamada'];
  for (const targetName of spellings) await send(parent, { targetName });
  await send(parent, { reason: 'other', targetName: undefined, note: '会費について' });
  const { byReason, byPerson } = await admin.ok.get(`C/notices/totals?from=${YEAR}-04-10&to=${YEAR}-04-10`);
  assert.deepEqual(byReason, { ...NONE, late: 3, other: 1 });
  assert.deepEqual(byPerson, [
    { ...NONE, late: 3, targetName: spellings.find((name) => name === byPerson[0].targetName) },
  ]);
});

test('totals agree with a plain count over any inclusive range', async () => {
  const date = fc.constantFrom(`${YEAR}-03-30`, `${YEAR}-03-31`, `${YEAR}-04-01`, `${YEAR}-04-02`);
  const notice = fc.record({
    date,
    reason: fc.constantFrom(...REASONS),
    targetName: fc.constantFrom('太郎', '花子'),
  });
  const count = (notices) =>
    Object.fromEntries(
      REASONS.map((reason) => [reason, notices.filter((each) => each.reason === reason).length]),
    );

  const agrees = fc.asyncProperty(fc.array(notice), date, date, async (notices, ...ends) => {
    const [from, to] = ends.sort();
    const { admin } = await server.addCommunity();
    await Promise.all(notices.map((each) => send(admin, each)));
    const inRange = notices.filter((each) => each.date >= from && each.date <= to);
    const people = [...new Set(inRange.map(({ targetName }) => targetName))].map((targetName) => ({
      targetName,
      ...count(inRange.filter((each) => each.targetName === targetName)),
    }));
    const { byReason, byPerson } = await admin.ok.get(`C/notices/totals?from=${from}&to=${to}`);
    assert.deepEqual([byReason, new Set(byPerson)], [count(inRange), new Set(people)]);
  });
  await fc.assert(agrees, { seed: 6, numRuns: 15 });
});

test('deleting an account blanks the names and notes that it sent', async () => {
  const { admin, parent } = await addClub();
  await send(parent, { note: '発熱のため' });
  await parent.ok.delete('/api/me');
  const [{ reason, targetName, note, senderName }] = await listed(admin);
  assert.deepEqual([reason, targetName, note, senderName], ['late', '', '', '']);
});

test("a member past the day's limit is refused, and others are not", async () => {
  const { admin, parent } = await addClub();
  await server.services.rateLimits.spend(server.db, NOTICES_A_DAY, parent.id, 999);
  await send(parent);
  assertRefused(await parent.post('C/notices', LATE), 429, 'too_many_notices');
  await send(admin);
  assert.equal((await listed(admin)).length, 2);
});

test('null stands for an optional field that is left out', async () => {
  const { parent } = await addClub();
  const notice = await send(parent, { reason: 'other', targetName: null, time: null, note: '会費' });
  assert.deepEqual(
    [notice.targetName, notice.time, (await send(parent, { note: null })).note],
    ['', null, ''],
  );
  assertRefused(await parent.post('C/notices', { ...LATE, targetName: null }), 400, 'bad_input');
});

test('a mistyped year and an empty notice are refused beside their fields', async () => {
  const { parent } = await addClub();
  for (const [field, changes] of [
    ['date', { date: '2072-04-10' }],
    ['date', { date: '2007-04-10' }],
    ['note', { reason: 'other', targetName: '', note: ' \u3000' }],
  ]) {
    const reply = await parent.post('C/notices', { ...LATE, ...changes });
    assertRefused(reply, 400, 'bad_input');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
  }
});

const THAT_DAY = `from=${LATE.date}&to=${LATE.date}`;
const totalsOf = (admin) => admin.ok.get(`C/notices/totals?${THAT_DAY}`);
const countFor = async (person) => (await person.ok.get('C/notices/count')).count;

test('a withdrawn notice is not counted, and waits for a check that has seen the withdrawal', async () => {
  const { admin, parent } = await addClub();
  const { id, revision } = await send(parent);
  const url = `C/notices/${id}`;
  assert.deepEqual([await countFor(admin), await countFor(parent)], [1, 0]);
  await admin.ok.patch(url, { checked: true, revision });
  assert.equal(await countFor(admin), 0);

  const inbox = await admin.connect();
  const withdrawn = await parent.ok.post(`${url}/withdraw`);
  assert.ok(withdrawn.withdrawnAt);
  assert.deepEqual(await inbox.waitFor('notice:update'), withdrawn);
  assert.deepEqual(await totalsOf(admin), { byReason: NONE, byPerson: [] });
  assertRefused(await admin.patch(url, { checked: true, revision }), 409, 'stale');
  assert.equal(await countFor(admin), 1);

  const checked = await admin.ok.patch(url, { checked: true, revision: withdrawn.revision });
  assert.deepEqual(await parent.ok.post(`${url}/withdraw`), checked);
});

async function mailTo({ email, phone }) {
  await queueEmptied(server.db);
  return server.gateways.messages.filter(({ to }) => to === email || to === phone);
}

test('administrators are mailed a notice and its withdrawal once, without the note, unless they turn that off', async () => {
  const { admin, parent, addMember } = await addClub();
  const [quiet, byPhone] = [
    await addMember({ role: 'admin' }),
    await addMember({ role: 'admin', phone: '+819055550001' }),
  ];
  assert.deepEqual(await quiet.ok.get('C/notices/settings'), { mail: true });
  await quiet.ok.put('C/notices/settings', { mail: false });
  const notice = { clientId: randomUUID(), note: '発熱のため' };
  await send(parent, notice);
  const { id } = await send(parent, notice);
  await send(admin);
  const [mail, ...more] = await mailTo(admin);
  assert.deepEqual([mail.subject, more], ['【遅刻】連絡が届きました - さくら小学校PTA', []]);
  assert.match(mail.text, new RegExp(`Taro[^]*${YEAR}年4月10日[^]*髙橋 花子[^]*/contact`));
  assert.doesNotMatch(mail.text, /発熱/);

  await parent.ok.post(`C/notices/${id}/withdraw`);
  assert.match((await mailTo(admin))[1].subject, /取り下げ/);
  for (const other of [quiet, byPhone, parent]) assert.deepEqual(await mailTo(other), []);
});

test("one member cannot fill an administrator's mailbox", async () => {
  const { admin, parent } = await addClub();
  for (let sent = 0; sent <= MAILED_A_DAY; sent++) await send(parent);
  assert.equal((await mailTo(admin)).length, MAILED_A_DAY);
});

const addChild = (parent, name) =>
  server.db.value(
    `INSERT INTO children (community_id, household_id, name, name_key)
     SELECT community_id, household_id, $2, $2 FROM memberships WHERE id = $1 RETURNING id`,
    [parent.id, name],
  );
const announce = (name, details) =>
  server.db.transaction((tx) => server.services.announce(tx, name, details));

test('totals tell two children of one name apart, and a parent can name only their own', async () => {
  const { id: communityId, admin, parent, addMember } = await addClub();
  const other = await addMember();
  const [own, namesake] = [await addChild(parent, '蓮'), await addChild(other, '蓮')];
  assert.deepEqual((await parent.ok.get('C/notices/children')).items, [{ id: own, name: '蓮' }]);
  assertRefused(await parent.post('C/notices', { ...LATE, childId: namesake }), 400, 'not_own_child');
  assert.equal((await send(parent, { childId: own, note: '発熱' })).targetName, '蓮');
  await send(parent, { targetName: ' 蓮', note: '通院' });
  await send(other, { childId: namesake, targetName: undefined });
  const row = { ...NONE, targetName: '蓮', groupNames: [] };
  const others = { ...row, late: 1, childId: namesake, senderName: other.name };
  assert.deepEqual((await totalsOf(admin)).byPerson, [
    { ...row, late: 2, childId: own, senderName: parent.name },
    others,
  ]);

  await announce('peopleWillBeErased', { communityId, membershipIds: [], childIds: [own], householdIds: [] });
  assert.deepEqual(await totalsOf(admin), { byReason: { ...NONE, late: 3 }, byPerson: [others] });
  assert.doesNotMatch(JSON.stringify(await listed(parent)), /蓮|発熱|通院/);

  await announce('entriesWillMerge', {
    communityId,
    kind: 'child',
    merges: [{ fromId: namesake, intoId: own }],
  });
  assert.equal((await listed(other))[0].childId, own);
});

test('notices and their totals come as CSV, in which what was typed stays text', async () => {
  const { admin, parent } = await addClub();
  const linesOf = async (name) => String((await admin.get(`C/${name}.csv?${THAT_DAY}`)).bytes).split('\r\n');
  await send(parent, { targetName: '=1+1', time: '9:05', note: '@a,"b"' });
  await send(parent, { reason: 'other', targetName: '', note: '会費' });
  await parent.ok.post(`C/notices/${(await send(parent)).id}/withdraw`);
  await send(parent, { date: `${YEAR}-04-11` });
  assert.deepEqual(
    (await linesOf('notices')).map((line) => line.replace(/"[\d-]+ [\d:]+"/, 'TIME')),
    [
      '\uFEFF"Date","Time","Reason","Person’s name","Note","Sent by","Sent at","State"',
      `"${YEAR}-04-10","09:05","Late","'=1+1","'@a,""b""","髙橋 花子",TIME,"Not checked yet"`,
      `"${YEAR}-04-10","","Other","","会費","髙橋 花子",TIME,"Not checked yet"`,
      `"${YEAR}-04-10","","Late","Taro","","髙橋 花子",TIME,"Withdrawn"`,
      '',
    ],
  );
  assert.deepEqual((await linesOf('notices/totals')).slice(1), [
    `"'=1+1",0,1,0,0`,
    '"(No name)",0,0,0,1',
    '"Total",0,1,0,1',
    '',
  ]);
});
