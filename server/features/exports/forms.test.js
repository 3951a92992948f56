import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { unzipSync } from 'fflate';
import { sheetNames } from '../../platform/tables/sheetNames.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { actionsOf, labelled, postOf } from '../posts/testing.js';
import { addSchool, choose, fillIn, question, recordsOf } from '../results/testing.js';
import { linesOf, sheetsOf } from './testing.js';

const server = await startTestServer();
after(server.close);

const fileOf = async (person, post, ending) =>
  (await person.get(`C/posts/${post.id}/results.${ending}`)).bytes;
const csvOf = async (person, post, query = '') =>
  linesOf(recordsOf(await fileOf(person, post, `csv?${query}`)));
const namesIn = (lines) => lines.slice(1).map((line) => line.split('|')[0]);

/** 青木 and 青木 健 have 陽 in A and 結 in both groups. 小林, on paper, has 蓮 in A. */
async function addOuting(fields) {
  const school = await addSchool(server);
  const { admin, inA, addMember, addListed, addChild } = school;
  const spouse = await addMember({ name: '青木 健', householdId: inA.householdId });
  const onPaper = await addListed({ name: '小林' });
  const child = (name, reading, number, groups, { householdId } = inA) =>
    addChild({ name, reading, number, groups, householdId });
  const yui = await child('結', 'ゆい', 10, ['A', 'B']);
  const you = await child('陽', 'よう', 2, ['A']);
  const ren = await child('蓮', 'れん', 3, ['A'], onPaper);
  await child('杏', 'あん', 11, ['B'], school.inB);
  const post = await school.publishForm(
    [question('出欠', 'single', '出席', '欠席'), question('人数', 'number'), question('連絡', 'text')],
    { answerPer: 'child', title: '遠足', ...fields },
  );
  await fillIn(spouse, post, yui.id, ['出席', '２人', '卵が苦手'], 'よろしく');
  await fillIn(admin, post, ren.id, ['欠席', 0]);
  await fillIn(inA, post, you.id, ['出席', 3]);
  return { ...school, spouse, post };
}

test('a form has a row for each respondent and a column for each question, and says who entered an answer', async () => {
  const { admin, post } = await addOuting();
  assert.deepEqual(await csvOf(admin, post, 'table=everyone'), [
    'Name|Groups|出欠|人数|連絡|Comment|Timestamp|Answered by',
    '結|A; B|出席|2|卵が苦手|よろしく|TIME|青木 健',
    '蓮|A|欠席|0|||TIME|Entered by 山田 会長',
    '陽|A|出席|3|||TIME|青木',
    '杏|B|Not answered|||||',
  ]);
  assert.deepEqual(namesIn(await csvOf(admin, post, 'table=everyone&order=roster')), [
    '陽',
    '蓮',
    '結',
    '杏',
  ]);
  assert.deepEqual(await csvOf(admin, post, 'table=summary'), [
    'Group|Audience|Answered|Not answered|Response rate (%)|出欠: 出席|出欠: 欠席|人数 (sum)|Also in another group',
    'Total|4|3|1|75|2|1|5|1',
    'A|3|3|0|100|2|1|5|1',
    'B|2|1|1|50|1|0|2|1',
  ]);
});

test('a form of choices alone names who answered, beside who entered an answer', async () => {
  const { admin, inA, addMember, addListed, publish } = await addSchool(server);
  const spouse = await addMember({ name: '青木 健', householdId: inA.householdId });
  const onPaper = await addListed({ name: '小林' });
  const post = await publish({ type: 'vote', answerPer: 'household' });
  await fillIn(spouse, post, inA.householdId, ['賛成']);
  await fillIn(admin, post, onPaper.householdId, ['反対']);
  assert.deepEqual((await csvOf(admin, post)).slice(1), [
    '青木|A|賛成||TIME|青木 健',
    '小林||反対||TIME|Entered by 山田 会長',
  ]);
});

test('a single question keeps its five columns, and still says who entered an answer or a read', async () => {
  const { admin, inA, addListed, publish } = await addSchool(server);
  const onPaper = await addListed({ name: '小林' });
  const post = await publish({ type: 'survey' });
  await fillIn(admin, post, onPaper.id, ['賛成'], '電話で');
  await choose(inA, post, '反対');
  assert.deepEqual(await csvOf(admin, post), [
    'Name|Groups|Answer|Comment|Timestamp',
    '小林||賛成|電話で [Entered by 山田 会長]|TIME',
    '青木|A|反対||TIME',
  ]);
  assert.deepEqual((await csvOf(admin, post, 'columns=savedBy')).slice(1), [
    '小林||賛成|電話で|TIME|Entered by 山田 会長',
    '青木|A|反対||TIME|青木',
  ]);
  const notice = await publish();
  await admin.ok.put(`C/posts/${notice.id}/reads/${onPaper.id}`);
  assert.equal((await csvOf(admin, notice))[1], '小林||Read [Entered by 山田 会長]|TIME');
});

test('only columns that the community uses are offered, and each can be added', async () => {
  const plain = await addSchool(server);
  const { columns, extraColumns } = await plain.read(
    await plain.publish({ type: 'vote' }),
    'results/choices',
  );
  assert.deepEqual([columns, extraColumns], [[], []]);

  const { admin, inA, spouse, post, read, close } = await addOuting();
  const address = await admin.ok.post('C/extra-columns', { name: '=住所' });
  for (const { id } of [inA, spouse])
    await admin.ok.patch(`C/members/${id}`, { extraValues: { [address.id]: '1-2' } });
  await admin.ok.patch(`C/households/${inA.householdId}`, { number: '007' });
  const choices = await read(post, 'results/choices');
  assert.deepEqual(choices.columns, ['reading', 'classNumber', 'household', 'savedBy']);
  assert.deepEqual(choices.extraColumns, [{ id: address.id, name: '=住所' }]);

  const query = `columns=${choices.columns}&extraColumnIds=${address.id}`;
  const lines = await csvOf(admin, post, query);
  assert.deepEqual(lines.slice(0, 3), [
    "Name|Reading|Groups|Class number|Household|Household number|出欠|人数|連絡|Comment|Timestamp|Answered by|'=住所",
    '結|ゆい|A; B|10|青木|007|出席|2|卵が苦手|よろしく|TIME|青木 健|1-2',
    '蓮|れん|A|3|小林||欠席|0|||TIME|Entered by 山田 会長|',
  ]);
  await close(post);
  assert.deepEqual(await csvOf(admin, post, query), lines);
  const gone = await admin.get(`C/posts/${post.id}/results.csv?extraColumnIds=${post.id}`);
  assertRefused(gone, 400, 'column_not_in_directory');
});

test('a leader’s files hold their own groups and nothing of the directory, and are logged', async () => {
  const { admin, inA, A, post, addMember, publish } = await addOuting({ leadersHelp: true });
  const leader = await addMember({ name: '組長', leads: ['B'] });
  const address = await admin.ok.post('C/extra-columns', { name: '住所' });
  await admin.ok.patch(`C/households/${inA.householdId}`, { number: '007' });
  assert.deepEqual(await csvOf(leader, post, 'table=everyone&columns=household'), [
    'Name|Groups|Household|出欠|人数|連絡|Comment|Timestamp',
    '結|B|青木|出席|2|卵が苦手|よろしく|TIME',
    '杏|B|馬場|Not answered||||',
  ]);
  assert.deepEqual((await csvOf(leader, post, 'table=summary')).slice(1), [
    'Total of these groups|2|1|1|50|1|0|2|0',
    'B|2|1|1|50|1|0|2|0',
  ]);
  assert.deepEqual(
    [...(await sheetsOf(await fileOf(leader, post, 'xlsx?sheetPerGroup=true'))).keys()],
    ['B'],
  );
  assert.deepEqual(await actionsOf(server, leader), [
    'everyone_exported',
    'summary_exported',
    'answers_exported',
  ]);
  assert.deepEqual((await leader.ok.get(`C/posts/${post.id}/results/choices`)).extraColumns, []);

  const perMember = await publish({ type: 'safety' });
  for (const route of ['results.csv', 'results/preview']) {
    const ask = ({ id }, query) => leader.get(`C/posts/${id}/${route}?${query}`);
    assertRefused(await ask(post, `extraColumnIds=${address.id}`), 403, 'admin_only');
    assertRefused(await ask(perMember, 'columns=household'), 403, 'admin_only');
    assertRefused(await ask(post, `groupId=${A}`), 400, 'group_not_in_results');
  }
});

test('a file takes the filters of the list on screen, and its name says so', async () => {
  const { admin, B, post, read, names } = await addOuting();
  const [{ options }, , note] = post.questions;
  const filters = [
    `optionId=${options[1].id}`,
    'commented=true',
    `groupId=${B}`,
    'hasAccount=false',
    `questionId=${note.id}`,
  ];
  for (const filter of filters) {
    const shown = await names(post, `responses?${filter}`);
    assert.equal(shown.length, 1, filter);
    assert.deepEqual(namesIn(await csvOf(admin, post, filter)), shown);
  }
  assert.deepEqual(
    namesIn(await csvOf(admin, post, 'table=unanswered')),
    await names(post, 'non-responders'),
  );
  assert.equal((await read(post, 'results/preview?table=everyone&groupId=none')).rowCount, 0);
  const ask = (query) => admin.get(`C/posts/${post.id}/results.csv?${query}`);
  assert.match(decodeURIComponent((await ask(filters[0])).headers.get('Content-Disposition')), /_欠席\.csv$/);
  assertRefused(await ask(`optionId=${post.id}`), 400, 'unknown_option');
  assertRefused(await ask('table=summary&commented=true'), 400, 'summary_takes_no_filter');
});

test('each group’s sheet is in class-list order with a total, and a child in two groups is on both', async () => {
  const { admin, A, B, post } = await addOuting();
  await admin.ok.patch(`C/groups/${A}`, { name: `1/2 "R&D's"` });
  await admin.ok.patch(`C/groups/${B}`, { name: `1:2 "R&D's"` });
  const sheets = await sheetsOf(await fileOf(admin, post, 'xlsx?table=everyone&sheetPerGroup=true'));
  const shown = [...sheets].map(([name, rows]) => [
    name,
    linesOf(rows.slice(1).map((row) => [row[0], row[2], row[3]])),
  ]);
  assert.deepEqual(shown, [
    [
      `1_2 "R&D's"`,
      [
        '陽|出席|3',
        '蓮|欠席|0',
        '結|出席|2',
        '||',
        'Total: 3\nAnswered: 3\nNot answered: 0|出席: 2\n欠席: 1|5',
      ],
    ],
    [
      `1_2 "R&D's" (2)`,
      ['結|出席|2', '杏|Not answered|', '||', 'Total: 2\nAnswered: 1\nNot answered: 1|出席: 1\n欠席: 0|2'],
    ],
  ]);
});

test('a class’s sheet of households names their children in that class, in class order', async () => {
  const { admin, addMember, addChild } = await server.addCommunity({ groups: ['A', 'B'] });
  const aoki = await addMember({ name: '青木', reading: 'あおき' });
  const wada = await addMember({ name: '和田', reading: 'わだ' });
  await addMember({ name: '先生', reading: 'あ', groups: ['A'] });
  const leader = await addMember({ name: '委員', leads: ['B'] });
  for (const [{ householdId }, name, number, group] of [
    [aoki, '陽', 3, 'A'],
    [aoki, '空', 2, 'A'],
    [aoki, '結', 1, 'B'],
    [wada, '蓮', 1, 'A'],
  ])
    await addChild({ householdId, name, number, groups: [group] });
  const post = await admin.ok.post(
    'C/posts',
    postOf({ type: 'survey', answerPer: 'household', leadersHelp: true }),
  );
  async function namesFor(reader) {
    const sheets = await sheetsOf(await fileOf(reader, post, 'xlsx?table=everyone&sheetPerGroup=true'));
    return Object.fromEntries(
      [...sheets].map(([name, rows]) => [name, linesOf(rows.slice(0, -2).map((row) => row.slice(0, 2)))]),
    );
  }
  const { A, B } = await namesFor(admin);
  assert.deepEqual(A, ['Name|Children', '和田|蓮', '青木|空; 陽', '先生|']);
  assert.deepEqual(B, ['Name|Children', '青木|結', '委員|']);
  assert.deepEqual(await namesFor(leader), { B });
});

test('sheet names keep within Excel’s rules', () => {
  assert.deepEqual(
    sheetNames([
      "'班'",
      'history',
      'Ａ組',
      'a組',
      '[1]\n？',
      `a${'𠮷'.repeat(29)}`,
      `a${'𠮷'.repeat(28)}`,
      '𠮷'.repeat(30),
    ]),
    [
      '_班_',
      'history (2)',
      'Ａ組',
      'a組 (2)',
      '_1___',
      `a${'𠮷'.repeat(15)}`,
      `a${'𠮷'.repeat(13)} (2)`,
      '𠮷'.repeat(15),
    ],
  );
});

test('slots are counted against their places, and an edited application keeps its turn', async () => {
  const { admin, inA, inB, A, B, publishForm } = await addSchool(server);
  const slots = {
    label: '時間',
    kind: 'multiple',
    options: [{ label: '午前', capacity: 3 }, { label: '午後' }],
  };
  const post = await publishForm([slots], { type: 'recruitment', audienceGroupIds: [A, B] });
  await fillIn(inB, post, inB.id, ['午前']);
  await fillIn(inA, post, inA.id, [['午後', '午前']]);
  await fillIn(inB, post, inB.id, ['午前'], '遅れます');
  assert.deepEqual(await csvOf(admin, post, 'columns=turn&order=roster&optionColumns=true'), [
    'Name|Groups|時間|Comment|Timestamp|Turn|午前|午後',
    '青木|A|午前; 午後||TIME|2|1|1',
    '馬場|B|午前|遅れます|TIME|1|1|0',
  ]);
  assert.deepEqual((await csvOf(admin, post, 'table=summary')).slice(-2), [
    'Places|||||3||',
    'Places left|||||1||',
  ]);
});

test('a question that looks like a formula stays text as a heading', async () => {
  const { admin, inA, publishForm } = await addSchool(server);
  const post = await publishForm([question('=1+1', 'text'), question('@人数', 'number')]);
  await fillIn(inA, post, inA.id, ['=2+2', 1]);
  assert.deepEqual(await csvOf(admin, post), [
    "Name|Groups|'=1+1|'@人数|Comment|Timestamp",
    "青木|A|'=2+2|1||TIME",
  ]);
  const rows = (await sheetsOf(await fileOf(admin, post, 'xlsx'))).get('Answers');
  assert.deepEqual(
    rows.map((row) => row.slice(2, 4)),
    [
      ['=1+1', '@人数'],
      ['=2+2', 1],
    ],
  );
});

test('an anonymous vote’s files are the same bytes whoever chose what, and can be made to name nobody', async () => {
  const { admin, inA, inB, publishForm, close } = await addSchool(server);
  const motions = ['予算', '役員'].map((label) => question(label, 'single', '賛成', '反対'));
  async function voteOf(...ballots) {
    const post = await publishForm(motions, { type: 'vote', anonymous: true });
    for (const [voter, ...choices] of ballots) await fillIn(voter, post, voter.id, choices);
    assertRefused(await admin.get(`C/posts/${post.id}/results.xlsx`), 409, 'sealed');
    await close(post);
    return post;
  }
  const one = await voteOf([inA, '賛成', '賛成'], [inB, '反対', '反対']);
  const other = await voteOf([inB, '反対', '賛成'], [inA, '賛成', '反対']);
  for (const ending of ['csv', 'xlsx', 'xlsx?table=summary', 'csv?order=roster'])
    assert.deepEqual(await fileOf(admin, one, ending), await fileOf(admin, other, ending));
  for (const query of [
    'columns=savedBy',
    'sheetPerGroup=true',
    'hasAccount=true',
    'groupId=none',
    'commented=true',
  ])
    assertRefused(await admin.get(`C/posts/${one.id}/results.xlsx?${query}`), 403, 'anonymous_results');
});

test('the zip counts respondents, and lists a sealed vote without its results', async () => {
  const { admin, inA, post, publish } = await addOuting();
  await choose(inA, await publish({ type: 'vote', anonymous: true, title: '信任' }), '賛成');
  const files = unzipSync((await admin.get('C/results.zip?from=2000-01-01&to=2999-01-01')).bytes);
  assert.deepEqual(Object.keys(files).sort(), [
    '000_Posts.csv',
    '001_遠足_Answers.csv',
    '001_遠足_Summary.csv',
  ]);
  assert.deepEqual(linesOf(recordsOf(files['001_遠足_Answers.csv'])), await csvOf(admin, post));
  assert.deepEqual(
    recordsOf(files['000_Posts.csv'])
      .slice(1)
      .map((row) => [row[3], row[7], row[8]]),
    [
      ['遠足', '4', '3'],
      ['信任', '4', '1'],
    ],
  );
});

test('a general meeting of five motions is one file with its quorum, and 18 class sheets are one export', async () => {
  const classes = Array.from(
    { length: 18 },
    (_, place) => `${1 + Math.floor(place / 3)}年${1 + (place % 3)}組`,
  );
  const { admin, groups, addMember, addChild } = await server.addCommunity({ groups: classes });
  const parents = [];
  for (const name of classes) {
    const parent = await addMember({ name: `${name}の母` });
    await addChild({ householdId: parent.householdId, groups: [name] });
    parents.push(parent);
  }
  const father = await addMember({ name: '父', householdId: parents[0].householdId });
  const motions = [1, 2, 3, 4, 5].map((number) => `第${number}号議案`);
  const post = await admin.ok.post(
    'C/posts',
    postOf({
      type: 'vote',
      options: undefined,
      questions: motions.map((label) => ({
        label,
        kind: 'single',
        options: labelled('賛成', '反対', '委任'),
      })),
      answerPer: 'household',
      quorum: { numerator: 1, denominator: 2, moreThan: true },
      audienceGroupIds: Object.values(groups),
    }),
  );
  const vote = (voter, choice) =>
    fillIn(
      voter,
      post,
      voter.householdId,
      motions.map(() => choice),
    );
  const quorum = async () => recordsOf(await fileOf(admin, post, 'csv?table=summary'))[1].slice(-3);
  for (const parent of parents.slice(0, 9)) await vote(parent, '賛成');
  await vote(father, '反対');
  assert.deepEqual(await quorum(), ['More than 1/2', '10', 'No']);
  await vote(parents[9], '委任');
  assert.deepEqual(await quorum(), ['More than 1/2', '10', 'Yes']);

  const [header, first, ...others] = await csvOf(admin, post);
  assert.equal(header, `Name|Groups|${motions.join('|')}|Comment|Timestamp`);
  assert.deepEqual([first, others.length], ['1年1組の母|1年1組|反対|反対|反対|反対|反対||TIME', 9]);
  const sheets = await sheetsOf(await fileOf(admin, post, 'xlsx?table=everyone&sheetPerGroup=true'));
  assert.deepEqual(
    [...sheets].map(([name, rows]) => [name, rows[1][0], rows.length]),
    classes.map((name) => [name, `${name}の母`, 4]),
  );
});
