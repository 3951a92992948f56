import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { watchDeliveries } from '../delivery/testing.js';
import { addSchool, choose, fillIn, question } from '../results/testing.js';

const server = await startTestServer();
after(server.close);
const { timesTold } = watchDeliveries(server);

const VIEWS = [
  'tally',
  'breakdown',
  'responses',
  'non-responders',
  'reach',
  'recipients',
  'recipients?show=invited',
  'safety',
  'circulation',
  'results/preview?table=everyone',
  'results.csv?table=everyone',
  'results.csv?table=summary',
  'results.csv?table=reads',
];

/** A safety check to two blocks, each with a leader, a member and a neighbour on paper. */
async function addDrill(fields) {
  const school = await addSchool(server);
  const options = [{ label: '無事' }, { label: '助けが必要', needsHelp: true }];
  const people = {
    leaderA: await school.addMember({ name: '班長A', leads: ['A'] }),
    leaderB: await school.addMember({ name: '馬場班長', leads: ['B'] }),
    paperA: await school.addListed({ name: '小林', groups: ['A'], phone: '+81312345678' }),
    paperB: await school.addListed({ name: '馬場トメ', groups: ['B'] }),
  };
  const check = await school.publishForm([{ label: '', kind: 'single', required: true, options }], {
    type: 'safety',
    ...fields,
  });
  return { ...school, ...people, check, pathOf: (view) => `C/posts/${check.id}/${view}` };
}

test('every count, list and file is cut to a leader’s groups, open or closed', async () => {
  const { admin, inA, inB, B, leaderA, check, pathOf, close } = await addDrill();
  await admin.ok.post('C/invites', { destination: 'baba@example.jp', displayName: '馬場', role: 'member' });
  await choose(inA, check, '無事');
  await choose(inB, check, '助けが必要', '馬場です');
  for (const step of [() => {}, close]) {
    await step(check);
    for (const view of VIEWS) {
      const { status, bytes } = await leaderA.get(pathOf(view));
      assert.equal(status, 200, view);
      assert.doesNotMatch(String(bytes), new RegExp(`馬場|会長|${inB.id}|${B}|@|\\+81`), view);
    }
    const { responders, audienceSize, options, needHelp, invited } = await leaderA.ok.get(pathOf('tally'));
    assert.deepEqual([responders, audienceSize, needHelp, invited], [1, 3, 0, 0]);
    assert.deepEqual(
      options.map(({ count }) => count),
      [1, 0],
    );
    assert.equal((await leaderA.ok.get(pathOf('reach'))).audienceSize, 3);
    assert.deepEqual((await leaderA.ok.get(pathOf(`responses?groupId=${B}`))).items, []);
    assertRefused(await leaderA.get(pathOf(`results.csv?groupIds=${B}`)), 400, 'group_not_in_results');
  }
});

test('a leader sees nothing of a post that leaders do not help with', async () => {
  const { leaderA, pathOf } = await addDrill({ leadersHelp: false });
  for (const view of VIEWS) assertRefused(await leaderA.get(pathOf(view)), 403, 'admin_only');
  assertRefused(await leaderA.post(pathOf('remind'), { who: 'unread' }), 403, 'admin_only');
});

test('where the community allows contacts, a leader sees only those of their own groups', async () => {
  const { id, inA, leaderA, addMember, addChild, publish } = await addDrill();
  await addMember({ name: '青木 健', householdId: inA.householdId });
  await addChild({ householdId: (await addMember({ groups: ['A'] })).householdId, groups: ['B'] });
  await server.db.run('UPDATE communities SET leaders_see_contacts = true WHERE id = $1', [id]);
  const listOf = async (answerPer) => {
    const post = await publish({ type: 'safety', answerPer });
    return (await leaderA.ok.get(`C/posts/${post.id}/non-responders`)).items;
  };
  const household = (await listOf('household')).find((each) => each.id === inA.householdId);
  assert.deepEqual(
    household.adults.map(({ email }) => email),
    [inA.email],
  );
  assert.deepEqual(await listOf('child'), []);
});

test('each leader hears their own share, and one count serves them all', async (t) => {
  const { inA, inB, leaderA, leaderB, check, pathOf, id } = await addDrill();
  const [toA, toB, toMember] = await Promise.all([leaderA, leaderB, inA].map((person) => person.connect()));
  const { atOneMoment } = server.db;
  const countsEachRound = [];
  t.mock.method(server.db, 'atOneMoment', async (work) => {
    let counts = 0;
    const counting = (tx) => (sql, values) => {
      if (/WITH counted/.test(sql.text)) counts += 1;
      return tx.one(sql, values);
    };
    return atOneMoment((tx) => work({ ...tx, one: counting(tx) })).finally(() =>
      countsEachRound.push(counts),
    );
  });
  await choose(inB, check, '助けが必要');
  await choose(inA, check, '無事');
  for (const [socket, leader] of [
    [toA, leaderA],
    [toB, leaderB],
  ])
    assert.deepEqual(await socket.waitFor('tally:update', ({ responders }) => responders === 1), {
      communityId: id,
      postId: check.id,
      ...(await leader.ok.get(pathOf('tally'))),
    });
  assert.ok(
    toA.payloads('tally:update').every(({ needHelp, audienceSize }) => !needHelp && audienceSize === 3),
  );
  assert.equal(Math.max(...countsEachRound), 1);
  await toMember.settle();
  assert.deepEqual(toMember.payloads('tally:update'), []);
});

test('a leader reminds their own groups, without holding up another leader or reminding anyone twice', async () => {
  const { admin, inA, inB, leaderA, leaderB, pathOf } = await addDrill();
  await queueEmptied(server.db);
  const remind = (person) => person.post(pathOf('remind'), { who: 'unanswered' });
  const mails = async () => (await timesTold(inA, inB, admin)).map(([count]) => count);
  assert.deepEqual((await remind(leaderA)).body, { count: 2, unreachable: 1 });
  assert.deepEqual(await mails(), [2, 1, 1]);
  assertRefused(await remind(leaderA), 429, 'reminded_recently');
  assert.equal((await leaderB.ok.get(pathOf('reach'))).remindedAt, null);
  assert.deepEqual((await remind(admin)).body, { count: 3, unreachable: 1 });
  assert.deepEqual(await mails(), [2, 2, 2]);
});

test('a safety check gives who needs help and who is not heard from, and the sheet those on paper', async () => {
  const { inA, leaderA, paperA, check, publish, read, admin } = await addDrill();
  await choose(inA, check, '無事');
  await fillIn(leaderA, check, paperA.id, ['助けが必要'], '水がない');
  const { groups, ...total } = await read(check, 'safety');
  const namesOf = (people) => people.map(({ displayName }) => displayName).join();
  assert.deepEqual(total, { audienceSize: 7, responders: 2, needHelp: 1, notHeard: 5 });
  assert.deepEqual(
    groups.map(({ name, needingHelp, unheard }) => [name, namesOf(needingHelp), namesOf(unheard)]),
    [
      ['A', '小林', '班長A'],
      ['B', '', '馬場,馬場トメ,馬場班長'],
      [null, '', '山田 会長'],
    ],
  );
  const [{ response, adults }] = groups[0].needingHelp;
  assert.deepEqual(
    [response.comment, response.savedBy.name, adults[0].phone],
    ['水がない', '班長A', paperA.phone],
  );
  assert.equal(namesOf((await read(check, 'responses?needsHelp=true')).items), '小林');

  const sheet = await read(check, 'circulation');
  assert.deepEqual(
    sheet.groups.map(({ name, people }) => [name, namesOf(people), people[0].answered]),
    [
      ['A', '小林', true],
      ['B', '馬場トメ', false],
    ],
  );
  assertRefused(await admin.get(`C/posts/${(await publish()).id}/safety`), 400, 'not_a_safety_check');
});

test('a list is searched by name or reading, of either adult, and only within a leader’s groups', async () => {
  const { admin, addListed, addChild, leaderA, publishForm } = await addDrill();
  const { householdId } = await addListed({ name: '髙橋 一郎', reading: 'タカハシ イチロウ', groups: ['B'] });
  const wife = await addListed({ name: '渡辺 花', reading: 'わたなべ はな', householdId, groups: ['A'] });
  await addChild({ householdId, name: '髙橋 蓮', reading: 'たかはし れん', groups: [] });
  const publish = (answerPer) =>
    publishForm([question('出欠', 'single', '出席', '欠席')], { answerPer, leadersHelp: true });
  const find = async (person, post, search) =>
    (await person.ok.get(`C/posts/${post.id}/non-responders?search=${encodeURIComponent(search)}`)).items;
  const namesFor = async (...asked) => (await find(...asked)).map(({ displayName }) => displayName);

  const [perMember, perHousehold, perChild] = [
    await publish('member'),
    await publish('household'),
    await publish('child'),
  ];
  for (const search of ['たかはしい', 'ﾀｶﾊｼ', '高橋一'])
    assert.deepEqual(await namesFor(admin, perMember, search), ['髙橋 一郎'], search);
  assert.deepEqual(await namesFor(admin, perMember, '.*'), []);
  assert.deepEqual(await namesFor(leaderA, perMember, 'たかはし'), []);
  assert.deepEqual(await namesFor(admin, perChild, 'レン'), ['髙橋 蓮']);
  const [household] = await find(leaderA, perHousehold, 'ワタナベ');
  assert.deepEqual([household.id, household.adults[0].id], [householdId, wife.id]);
});

test('those whom a reminder cannot reach are listed, as many as it says', async () => {
  const { inA, leaderA, pathOf } = await addDrill({ type: 'survey', leadersHelp: true });
  await inA.ok.patch('C/notification-settings', { messages: false });
  const { unreachable } = await leaderA.ok.post(pathOf('remind'), { who: 'unanswered' });
  for (const list of ['non-responders?', 'recipients?show=unread&']) {
    const { items } = await leaderA.ok.get(pathOf(`${list}unreachable=true`));
    assert.deepEqual(items.map(({ displayName }) => displayName).sort(), ['小林', '青木']);
    assert.equal(items.length, unreachable);
  }
});

test('an entry is corrected by its listed revision, and taking it back leaves the person unread', async () => {
  const { leaderA, paperA, check, pathOf } = await addDrill();
  const readerIds = async () =>
    (await leaderA.ok.get(pathOf('recipients?show=read'))).items.map(({ id }) => id);
  await fillIn(leaderA, check, paperA.id, ['無事']);
  await fillIn(leaderA, check, paperA.id, ['助けが必要']);
  assert.deepEqual(await readerIds(), [paperA.id]);
  const [{ revision }] = (await leaderA.ok.get(pathOf('responses'))).items;
  assertRefused(
    await leaderA.delete(pathOf(`responses/${paperA.id}?revision=${revision - 1}`)),
    409,
    'stale',
  );
  await leaderA.ok.delete(pathOf(`responses/${paperA.id}?revision=${revision}`));
  assert.deepEqual(await readerIds(), []);
});

test('a household in a leader’s groups shows, and is found by, only its adults in them', async () => {
  const { admin, inA, leaderA, addMember, publish, close } = await addDrill();
  const outsider = await addMember({ name: '渡辺 健', groups: ['B'], householdId: inA.householdId });
  const check = await publish({ type: 'safety', answerPer: 'household' });
  const seenBy = async (person, view) => JSON.stringify(await person.ok.get(`C/posts/${check.id}/${view}`));
  for (const step of [() => {}, close]) {
    await step(check);
    for (const view of ['non-responders', 'recipients', 'safety']) {
      assert.match(await seenBy(admin, view), new RegExp(outsider.id), view);
      assert.match(await seenBy(leaderA, view), new RegExp(inA.id), view);
      assert.doesNotMatch(await seenBy(leaderA, view), new RegExp(`渡辺|${outsider.id}`), view);
    }
    const search = `non-responders?search=${encodeURIComponent('渡辺')}`;
    assert.match(await seenBy(admin, search), new RegExp(inA.householdId));
    assert.deepEqual(JSON.parse(await seenBy(leaderA, search)).items, []);
  }
});

test('a leader learns of no invitation, household number, or household that goes by someone outside', async () => {
  const { admin, inB, A, leaderA, addListed, pathOf } = await addDrill();
  await addListed({ name: '同居', groups: ['A'], householdId: inB.householdId });
  await admin.ok.patch(`C/households/${inB.householdId}`, { number: '甲101' });
  await admin.ok.post('C/invites', { destination: 'bare@example.jp', groupIds: [A] });
  const seenBy = async (person) => [
    JSON.stringify(await person.ok.get(pathOf('circulation'))).match(/"馬場"|甲101/g)?.length ?? 0,
    (await person.ok.post('C/audience/preview', { audienceGroupIds: [A] })).invitees,
  ];
  assert.deepEqual(await seenBy(admin), [2, 1]);
  assert.deepEqual(await seenBy(leaderA), [0, 0]);
});

test('those counted outside a post’s groups are the ones listed, written to and exported as such', async () => {
  const { admin, inA, inB, A, B, addMember, publish, move, close, read, names, csv } =
    await addSchool(server);
  const mover = await addMember({ name: '転出', groups: ['A'] });
  const check = await publish({ type: 'safety', audienceGroupIds: [A], audienceMemberIds: [inB.id] });
  for (const person of [inA, mover]) await choose(person, check, '賛成');
  await move(mover, [B]);
  const firstCells = async (query) => (await csv(check, query)).slice(1).map(([name]) => name);
  for (const step of [() => {}, close]) {
    await step(check);
    const { others } = await read(check, 'breakdown');
    assert.deepEqual([others.audienceSize, others.responders], [2, 1]);
    assert.deepEqual(await names(check, 'non-responders?groupId=none'), ['馬場']);
    assert.deepEqual(await names(check, 'responses?groupId=none'), ['転出']);
    assert.deepEqual(await read(check, 'membership-ids?list=non-responders&groupId=none'), {
      membershipIds: [inB.id],
    });
    assert.deepEqual(await firstCells('table=everyone&groupId=none'), ['転出', '馬場']);
    assert.deepEqual(await firstCells('table=summary'), ['Total', 'A', 'Others']);
  }
  const { headers } = await admin.get(`C/posts/${check.id}/results.csv?groupId=none`);
  assert.match(headers.get('Content-Disposition'), /_Others\.csv/);
});

test('taking back an entry that someone else corrected also leaves the person unread', async () => {
  const { admin, leaderA, paperA, check, pathOf } = await addDrill();
  await fillIn(leaderA, check, paperA.id, ['無事']);
  await fillIn(admin, check, paperA.id, ['助けが必要']);
  await admin.ok.delete(pathOf(`responses/${paperA.id}`));
  assert.deepEqual((await leaderA.ok.get(pathOf('recipients?show=read'))).items, []);
});
