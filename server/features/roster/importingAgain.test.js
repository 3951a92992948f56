import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { fixture } from '../../roster/testing.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { newAddress } from '../../testing/destinations.js';
import { queueEmptied } from '../../testing/queue.js';
import { formWith } from '../../testing/uploads.js';
import { tokenIn } from '../invites/testing.js';
import { answering, householdsIn, imported } from './testing.js';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
after(server.close);

const SCHOOL = String(fixture('households.csv'));
const TAKAHASHI =
  '髙橋 花子 <hanako@example.jp> 1年1組 3年2組 + 髙橋 健 <ken@example.jp> 1年1組 3年2組 / 髙橋 陽太 1年1組 + 髙橋 さくら 3年2組';
const list = (...rows) => ({ text: ['氏名,メール,グループ', ...rows].join('\n') });
const pupils = (...rows) => ({ text: ['クラス,児童名,保護者名,連絡先', ...rows].join('\n') });

async function communityWith(input, options) {
  const community = await server.addCommunity(options);
  const { admin } = community;
  if (input) await imported(admin, input);
  return {
    ...community,
    households: () => householdsIn(server, community),
    preview: (each) => admin.ok.post('C/roster/preview', each),
    groupKinds: async () =>
      (await admin.ok.get('C/groups')).items.map(
        ({ name, selfJoin }) => `${name} ${selfJoin ? 'open' : 'assigned'}`,
      ),
  };
}

test('a school roster lists everyone at once, and corrections kill the old link and replace the class', async () => {
  const { admin, households, preview } = await communityWith();
  const wrong = newAddress();
  const first = { text: SCHOOL.replace('mai@example.jp', wrong) };
  assert.deepEqual(await imported(admin, first), {
    listed: 5,
    invited: 4,
    childrenAdded: 5,
    groupsCreated: 2,
  });
  const token = tokenIn((await server.gateways.next(wrong)).text);
  assert.deepEqual(await imported(admin, first), {});

  const corrected = { text: SCHOOL.replace('102,1,1', '102,1,2') };
  assert.deepEqual(
    (await preview(corrected)).rows.flatMap(({ changes }) => changes),
    ['井上 結: Groups 1年1組 → 1年2組', `Contact ${wrong} → mai@example.jp (the earlier link stops working)`],
  );
  assert.deepEqual(await imported(admin, corrected), {
    invited: 1,
    changed: 2,
    regrouped: 1,
    groupsCreated: 1,
  });
  assert.deepEqual(await households(), [
    TAKAHASHI,
    '井上 誠 <makoto@example.jp> 1年2組 / 井上 結 1年2組',
    '安藤 恵 1年1組 / 安藤 蓮 1年1組',
    '上田 舞 <mai@example.jp> 3年2組 / 上田 湊 3年2組',
  ]);
  const stranger = await server.addUser({ email: wrong });
  assert.equal((await stranger.post('/api/invites/accept', { token })).status, 404);
  assert.deepEqual(await imported(admin, corrected), {});
});

test("a file of one class, or of officers, takes no class away; a plain list's corrected class does", async () => {
  const { admin, households } = await communityWith(
    list('森 愛,a@example.jp,1年1組', '林 薫,b@example.jp,1年1組'),
  );
  await imported(admin, list('森 愛,a@example.jp,3年2組', '原 誠,,3年2組'));
  await imported(admin, list('森 愛,a@example.jp,3年2組、役員', '林 薫,b@example.jp,役員'));
  await imported(admin, list('林 薫,c@example.jp,1年2組'));
  assert.deepEqual(await households(), [
    '森 愛 <a@example.jp> 1年1組 3年2組 役員',
    '林 薫 <c@example.jp> 1年2組 役員',
    '原 誠 3年2組',
  ]);
});

test('two people whose addresses were swapped each get their own', async () => {
  const { admin, households } = await communityWith(list('森 愛,b@example.jp,1班', '林 薫,a@example.jp,2班'));
  await imported(admin, list('森 愛,a@example.jp,1班', '林 薫,b@example.jp,2班'));
  assert.deepEqual(await households(), ['森 愛 <a@example.jp> 1班', '林 薫 <b@example.jp> 2班']);
});

test('accounts and bare invitations from before are matched, joined into their household and never swapped', async () => {
  const { admin, addMember, groups, households, preview } = await communityWith(null, {
    groups: ['1年1組', '3年2組'],
  });
  const [mother, father, bare] = [newAddress(), newAddress(), newAddress()];
  await addMember({ name: 'はなママ', email: mother, groups: ['1年1組'] });
  await addMember({ name: '髙橋 健', email: father });
  await admin.ok.post('C/invites', {
    destination: bare,
    displayName: '井上 誠',
    groupIds: [groups['1年1組']],
  });
  const text = SCHOOL.replaceAll('hanako@example.jp', mother)
    .replaceAll('ken@example.jp', father)
    .replace('makoto@example.jp', bare);
  assert.equal((await imported(admin, { text })).invited, 1);

  const next = {
    text: text
      .replaceAll(father, 'other@example.jp')
      .replace('101,1,1', '101,1,2')
      .replace('102,1,1', '102,1,2'),
  };
  assert.match((await preview(next)).rows[1].notes.join(), /already joined/);
  assert.equal((await imported(admin, next)).invited, undefined);
  assert.deepEqual((await households()).slice(0, 2), [
    'はなママ 1年2組 3年2組 + 髙橋 健 1年2組 3年2組 / 髙橋 陽太 1年2組 + 髙橋 さくら 3年2組',
    `井上 誠 <${bare}> 1年2組 / 井上 結 1年2組`,
  ]);
  await queueEmptied(server.db);
  assert.equal(server.gateways.messages.filter(({ to }) => to === bare).length, 1);
});

test('a name alone gives nobody a household, nor an account a child or a group, until the administrator answers', async () => {
  const { admin, addMember, households, preview } = await communityWith({ text: SCHOOL });
  await addMember({ name: '森 愛' });
  const before = await households();
  const namesake = list('安藤 恵,stranger@example.jp,役員');
  for (const input of [namesake, list('森 愛,b@example.jp,会計'), pupils('1年1組,森 陸,森 愛,')]) {
    assert.equal((await preview(input)).rows[0].leftOutAs, 'waiting');
    assert.deepEqual(await imported(admin, input), {});
  }
  assert.deepEqual(await households(), before);

  await imported(admin, await answering(admin, namesake, /^Same person/));
  await imported(admin, pupils('3年2組,井上 光,井上 誠,another@example.jp'));
  const now = await households();
  assert.deepEqual(
    [now[1], now[2], now[5]],
    [
      before[1],
      '安藤 恵 <stranger@example.jp> 1年1組 役員 / 安藤 蓮 1年1組',
      '井上 誠 <another@example.jp> 3年2組 / 井上 光 3年2組',
    ],
  );
});

test("an address mistyped as another member's gives that member nothing", async () => {
  const { admin, addMember, households, preview } = await communityWith({ text: SCHOOL });
  const member = await addMember({ name: '原 誠' });
  const input = { text: SCHOOL.replace('mai@example.jp', member.email) };
  assert.match((await preview(input)).rows[4].problem, /contact of 原 誠/);
  await imported(admin, input);
  assert.deepEqual((await households()).slice(3), ['上田 舞 3年2組 / 上田 湊 3年2組', '原 誠']);
});

test('an address on one row and a number on the next is asked about, and the answer lasts', async () => {
  const { admin, households, preview } = await communityWith();
  const input = pupils('1年1組,森 陸,森 愛,a@example.jp', '3年2組,森 海,森 愛,090-1111-0001');
  await imported(admin, await answering(admin, input, /^Same as line 2/));
  assert.deepEqual(await households(), ['森 愛 <a@example.jp> 1年1組 3年2組 / 森 陸 1年1組 + 森 海 3年2組']);
  assert.deepEqual(
    (await preview(input)).rows.map(({ action, questions }) => [action, questions]),
    [['none', []]],
  );
});

test('a grade without its class makes no group, and a child beside empty cells joins nobody, until answered', async () => {
  const { admin, households } = await communityWith(null, { groups: ['1年1組', '1年2組'] });
  const input = { text: '学年,組,児童名,保護者名\n1,,林 光,林 薫\n1,1,森 陸,森 愛\n1,1,森 海,' };
  assert.deepEqual((await admin.ok.post('C/roster/preview', input)).newGroups, []);
  await imported(admin, await answering(admin, input, /^1年2組$/, /^Same household/));
  assert.deepEqual(await households(), [
    '林 薫 1年2組 / 林 光 1年2組',
    '森 愛 1年1組 / 森 海 1年1組 + 森 陸 1年1組',
  ]);
  assert.deepEqual(await imported(admin, input), {});
});

test('missing people are listed and stay, unless chosen; a household can leave with its last child', async () => {
  const { admin, households, preview } = await communityWith({ text: SCHOOL });
  const input = { text: SCHOOL.replace(/^(101,3|103|104).*\n/gm, '') };
  const { missing } = await preview(input);
  assert.deepEqual(missing.map(({ name }) => name).sort(), [
    '上田 湊',
    '上田 舞',
    '安藤 恵',
    '安藤 蓮',
    '髙橋 さくら',
  ]);
  assert.deepEqual(await imported(admin, input), {});

  const leaving = missing.filter(({ name }) => /湊|さくら/.test(name)).map(({ id }) => id);
  const chosen = { ...input, leaving: [...leaving, admin.id].join(), householdsLeave: true };
  assert.deepEqual(await imported(admin, chosen), { left: 1, childrenLeft: 2 });
  assert.deepEqual(await imported(admin, chosen), {});
  assert.deepEqual(
    (await households()).map((each) => each.split(' / ')[1]),
    ['髙橋 陽太 1年1組', '井上 結 1年1組', '安藤 蓮 1年1組'],
  );
  assert.equal((await preview({ text: SCHOOL })).rows[4].standing, 'former');
});

test('someone who declined is not invited again, unless at a new address and on request', async () => {
  const invitee = await server.addUser();
  const input = pupils(`1年1組,森 陸,森 愛,${invitee.email}`);
  const { admin, households, preview } = await communityWith(input);
  await invitee.ok.delete(`/api/invites/${(await invitee.ok.get('/api/invites')).items[0].id}`);
  assert.equal((await preview(input)).rows[0].standing, 'declined');
  const corrected = pupils('1年1組,森 陸,森 愛,a@example.jp');
  for (const each of [input, corrected]) assert.deepEqual(await imported(admin, each), {});
  await imported(admin, await answering(admin, corrected, /^Invite at/));
  assert.deepEqual(await households(), ['森 愛 <a@example.jp> 1年1組 / 森 陸 1年1組']);
});

test('new groups sort beside their neighbours and are of their kind, and a switch makes classes assigned', async () => {
  const { admin, groupKinds } = await communityWith(null, { groups: ['1年2組', '2年1組', '1班', '役員'] });
  await imported(admin, list('森 愛,,1年3組、2班、図書'));
  await imported(admin, { ...pupils('2年1組,林 光,林 薫,'), assignClasses: false });
  await imported(admin, pupils('1年1組,原 陸,原 誠,', '1年2組,南 海,南 優,'));
  assert.deepEqual(await groupKinds(), [
    '1年1組 assigned',
    '1年2組 assigned',
    '1年3組 open',
    '2年1組 open',
    '1班 open',
    '2班 open',
    '役員 open',
    '図書 assigned',
  ]);
});

test('an extra column is kept only once ticked, and is then kept up to date', async () => {
  const text = String(fixture('neighbourhood.csv'));
  const { admin, preview } = await communityWith({ text });
  assert.doesNotMatch(String(await download(admin, 'members.csv')), /桜町/);
  assert.deepEqual(await imported(admin, { text, keepColumns: '3,4' }), { changed: 4, columnsCreated: 2 });
  const { rows } = await preview({ text: text.replace('桜町2-1-1', '桜町9').replace('桜町1-2-4', '') });
  assert.deepEqual(
    rows.flatMap(({ changes }) => changes),
    ['住所 桜町2-1-1 → 桜町9'],
  );
});

test('an import holds only for what its preview showed, and a repeat passes', async () => {
  const { admin, addListed, preview } = await communityWith();
  const input = list('森 愛,a@example.jp,1班');
  const { previewKey } = await preview(input);
  await addListed({ name: '森 愛' });
  assertRefused(await admin.post('C/roster/import', { ...input, previewKey }), 409, 'roster_stale');
  const confirmed = { ...input, previewKey: (await preview(input)).previewKey };
  assert.equal((await imported(admin, confirmed)).invited, 1);
  assert.deepEqual(await imported(admin, confirmed), {});
});

test('a long roster sent twice at once lists everyone once, and one past a limit lists nobody', async () => {
  const { admin, id, households, preview } = await communityWith();
  const rows = (from, length) =>
    pupils(...Array.from({ length }, (_, row) => `1年1組,児童${from + row},保護者${from + row},`));
  const outcomes = await Promise.all([rows(0, 300), rows(0, 300)].map((input) => imported(admin, input)));
  assert.deepEqual(outcomes.map(({ listed }) => listed).sort(), [300, undefined]);
  assert.equal((await households()).length, 300);

  await server.db.run(
    `INSERT INTO children (community_id, household_id, name, name_key) SELECT $1, $2, n, n FROM generate_series(1, 9500) n`,
    [id, admin.householdId],
  );
  assert.match((await preview(rows(300, 201))).refusal, /10,000/);
  assertRefused(await admin.post('C/roster/import', rows(300, 201)), 409, 'too_many_children');
  assert.equal((await households()).length, 300);
});

test('whatever was imported before, importing a roster a second time changes nothing', () => {
  const row = fc.tuple(
    fc.constantFrom('', '', '1', '2'),
    fc.constantFrom('', '1年1組', '1年2組', '3年2組', '役員', '1年'),
    fc.constantFrom('', '森 陸', '森 海', '林 光'),
    fc.constantFrom('', '森 愛', '森 愛', '森 誠', '林 薫'),
    fc.constantFrom('', 'a@example.jp', 'b@example.jp', '090-1111-0001'),
  );
  const roster = fc
    .array(row, { minLength: 1, maxLength: 4 })
    .map((rows) => ({ text: ['世帯番号,クラス,児童名,保護者名,連絡先', '9,,,南 優,', ...rows].join('\n') }));
  return fc.assert(
    fc.asyncProperty(roster, roster, async (earlier, later) => {
      const { admin } = await communityWith(earlier);
      await imported(admin, later);
      assert.deepEqual(await imported(admin, later), {});
    }),
    { seed: 13, numRuns: 25 },
  );
});

async function download({ token, communityId }, name) {
  const reply = await fetch(`${server.url}/api/communities/${communityId}/${name}`, {
    headers: { Authorization: `Bearer ${token}`, 'Accept-Language': 'ja' },
  });
  assert.equal(reply.status, 200);
  return Buffer.from(await reply.arrayBuffer());
}

test('the directory, whole or by group, imports back with no change, however awkward its names', async () => {
  const awkward = [
    '=1+1',
    "'=x",
    '＠home',
    'なし',
    '〃',
    '合計 5名',
    '#N/A',
    '氏名',
    'a, "b"\n<c>',
    ' 余白 ',
    '_x0041_',
    '陸、海',
    '?',
  ];
  const groupNames = ['1年1組', '1年', '広報・文化、図書', 'A; B', '-', '1月2日'];
  const community = await communityWith({ text: SCHOOL }, { groups: groupNames });
  const { admin, addMember, addListed, addChild, groups, preview } = community;
  await imported(admin, { text: String(fixture('neighbourhood.csv')), keepColumns: '3,4' });
  for (const [index, name] of awkward.entries()) {
    const { householdId } = await addListed({ name, reading: name, groups: groupNames.slice(index % 6) });
    await addChild({ householdId, name, number: index + 1, groups: groupNames.slice(0, index % 7) });
  }
  for (const name of ['同名', '同名', '']) await addListed({ name });
  const { householdId } = await addMember({
    name: '',
    email: newAddress(),
    phone: '+819077770001',
    groups: ['1年'],
  });
  await addListed({ householdId, name: '同名', phone: '+819077770001' });
  for (const name of ['陸', '陸', '海']) await addChild({ householdId, name, groups: ['1年'] });

  for (const name of ['members.csv', 'members.xlsx', `members.csv?groupIds=${groups['1年']}`]) {
    const file = await download(admin, name);
    const { rows, missing } = await preview(formWith(file));
    assert.deepEqual(
      rows.filter(({ action, questions }) => action !== 'none' || questions.length > 0),
      [],
    );
    assert.equal(missing.length > 0, name.includes('?'));
    assert.deepEqual(await imported(admin, formWith(file)), {});
  }
  assert.match(String(await download(admin, 'members.csv')), /^\uFEFF"世帯番号".*"'=1\+1"/s);
});

test("the directory's file, split between households as the refusal of a long one says, changes nothing", async () => {
  const { admin } = await communityWith({ text: SCHOOL });
  const [heading, ...rows] = String(await download(admin, 'members.csv')).split('\r\n');
  const refused = await admin.post(
    'C/roster/preview',
    formWith([heading, ...Array(5001).fill(rows[0])].join('\n')),
  );
  assertRefused(refused, 413, 'roster_too_many_rows');
  assert.match(refused.body.error.message, /見出し|heading row/);
  const isTakahashi = (row) => row.includes('髙橋');
  for (const part of [rows.filter(isTakahashi), rows.filter((row) => !isTakahashi(row))])
    assert.deepEqual(await imported(admin, formWith([heading, ...part].join('\n'))), {});
});

test("the directory's file can be edited, and builds the same directory elsewhere", async () => {
  const { admin, households } = await communityWith({ text: SCHOOL });
  const text = String(await download(admin, 'members.csv')).replace(/^.*山田 会長.*\r\n/m, '');
  const elsewhere = await communityWith({ text });
  assert.deepEqual((await elsewhere.households()).sort(), (await households()).sort());

  const [copied] = text.match(/^.*井上 誠.*\r\n/m);
  const added = copied.replace('"102"', '').replaceAll('井上', '原').replace('makoto', 'hara');
  await imported(admin, { text: text.replace('安藤 恵', '安東 恵') + added });
  assert.deepEqual((await households()).slice(1), [
    '井上 誠 <makoto@example.jp> 1年1組 / 井上 結 1年1組',
    '安東 恵 1年1組 / 安藤 蓮 1年1組',
    '上田 舞 <mai@example.jp> 3年2組 / 上田 湊 3年2組',
    '原 誠 <hara@example.jp> 1年1組 / 原 結 1年1組',
  ]);
});

test("the directory's file keeps the listed number of someone who joined by e-mail", async () => {
  const email = newAddress();
  const { admin } = await communityWith({ text: `氏名,メール,携帯\n髙橋 花子,${email},090-6666-0001` });
  const token = tokenIn((await server.gateways.next(email)).text);
  await server.stranger.ok.post('/api/invites/confirm', { token });
  const file = await download(admin, 'members.csv');
  assert.match(String(file), /"髙橋 花子".*"090-?6666-?0001"/);
  assert.deepEqual(await imported(admin, formWith(file)), {});
});

test('the file and the preview call nobody invited whose invitation has expired or bounced', async () => {
  const [expired, bounced, live, bare] = Array.from({ length: 4 }, () => newAddress());
  const rows = [`青木 一,${expired},`, `石田 二,${bounced},`, `上野 三,${live},`];
  const { admin, preview } = await communityWith(list(...rows));
  await admin.ok.post('C/invites', { destination: bare });
  await queueEmptied(server.db);
  await server.db.run('UPDATE invites SET expires_at = now() WHERE destination = ANY($1)', [[expired, bare]]);
  await server.db.run(`UPDATE invites SET undeliverable_reason = 'address_refused' WHERE destination = $1`, [
    bounced,
  ]);

  const lines = String(await download(admin, 'members.csv')).split('\n');
  const saysInvited = (address) => lines.find((line) => line.includes(address)).includes('招待');
  assert.deepEqual([expired, bounced, live].map(saysInvited), [false, false, true]);
  const shown = (await preview(list(...rows, `江口 四,${bare},`))).rows;
  assert.deepEqual(
    shown.map(({ standing, willInvite, problem }) => [standing, willInvite, problem !== null]),
    [
      ['paper', false, true],
      ['paper', false, true],
      ['invited', false, false],
      ['paper', false, true],
    ],
  );
});

test('class lists go by class number and then reading, without contacts', async () => {
  const { admin, addListed, groups } = await communityWith({ text: SCHOOL }, { groups: ['1年1組'] });
  for (const [name, reading] of [
    ['森田 先生', 'もりた あい'],
    ['森 先生', 'モリ ユウ'],
  ])
    await addListed({ name, reading, groups: ['1年1組'] });
  const { lists } = await admin.ok.get(`C/roster/class-lists?groupIds=${groups['1年1組']}`);
  assert.deepEqual(
    lists.map(({ name, people }) => [name, ...people.map((person) => person.name)]),
    [['1年1組', '安藤 蓮', '井上 結', '髙橋 陽太', '森 先生', '森田 先生']],
  );
  assert.deepEqual(lists[0].people[2], {
    name: '髙橋 陽太',
    reading: 'たかはし ようた',
    number: 12,
    adults: ['髙橋 花子', '髙橋 健'],
    isOnPaper: true,
  });
});
