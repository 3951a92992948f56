import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { eventually } from '../../testing/wait.js';
import { eraseChildren } from '../members/erasing.js';
import { mergeMembers } from '../members/merging.js';
import { readCountedPost } from './countedPost.js';
import { readRespondents, withAnswers } from './everyRespondent.js';
import { addSchool, choose, fillIn, question } from './testing.js';

const server = await startTestServer();
after(server.close);

const FORM = [
  question('出欠', 'single', '出席', '欠席'),
  question('人数', 'number'),
  question('連絡', 'text'),
];

/** The school, where 青木 has a spouse and children in A and B, and a neighbour on paper has a child in A. */
async function addFamilies() {
  const school = await addSchool(server);
  const { householdId } = school.inA;
  const spouse = await school.addMember({ name: '青木 健', householdId });
  const onPaper = await school.addListed({ name: '小林', reading: 'こばやし' });
  const child = (name, reading, number, group, household = householdId) =>
    school.addChild({ householdId: household, name, reading, number, groups: [group] });
  return {
    ...school,
    spouse,
    onPaper,
    elder: await child('陽', 'よう', 2, 'A'),
    younger: await child('結', 'ゆい', 1, 'B'),
    neighbour: await child('蓮', 'れん', 10, 'A', onPaper.householdId),
  };
}

async function wholeList(post, options) {
  const counted = await readCountedPost(server.db, post.id);
  const respondents = await server.db.snapshot((tx) => readRespondents(tx, counted, options));
  const listed = [];
  for await (const batch of withAnswers(server.db, counted, respondents)) listed.push(...batch);
  return listed;
}

test('members without an account are counted, with their reach and who entered their answer', async () => {
  const { admin, A, addListed, publish, read, names } = await addSchool(server);
  const onPaper = await addListed({
    name: '渡辺',
    reading: 'わたなべ',
    groups: ['A'],
    phone: '+81312345678',
  });
  await addListed({ name: '安藤', reading: 'あんどう', groups: ['A'], invited: true });
  const post = await publish({ type: 'survey', audienceGroupIds: [A] });
  const waiting = (await read(post, 'non-responders')).items;
  assert.deepEqual(
    waiting.map(({ displayName, reach }) => `${displayName} ${reach}`),
    ['安藤 invited', '渡辺 paper', '青木 account'],
  );
  assert.equal(waiting[1].adults[0].phone, '+81312345678');

  await fillIn(admin, post, onPaper.id, ['賛成']);
  const { responders, audienceSize, invited, withoutAccount } = await read(post, 'tally');
  assert.deepEqual([responders, audienceSize, invited], [1, 3, 0]);
  assert.deepEqual(withoutAccount, { invited: 1, paper: 1, waiting: 1 });
  assert.deepEqual(await names(post, 'non-responders?hasAccount=false'), ['安藤']);
  const [{ via, savedBy }] = (await read(post, 'responses')).items;
  assert.deepEqual([via, savedBy], ['entered', { id: admin.id, name: admin.name }]);
});

test('a form per child counts the children of its groups, sums numbers and lists texts', async () => {
  const { admin, inA, spouse, elder, younger, neighbour, A, B, publishForm, read, names } =
    await addFamilies();
  const post = await publishForm(FORM, { answerPer: 'child', audienceGroupIds: [A, B] });
  await fillIn(inA, post, younger.id, ['出席', 2, '卵アレルギー']);
  await fillIn(spouse, post, elder.id, ['出席', 2]);
  const tally = await read(post, 'tally');
  const [attending, people, notes] = tally.questions;
  assert.deepEqual([tally.responders, tally.audienceSize, tally.options], [2, 3, []]);
  assert.deepEqual(
    [attending.options.map(({ count }) => count), people.sum, people.answered, notes.answered],
    [[2, 0], 4, 2, 1],
  );
  assert.deepEqual(
    (await read(post, 'breakdown')).groups.map((row) => [row.name, row.audienceSize, row.sums[people.id]]),
    [
      ['A', 2, 2],
      ['B', 1, 2],
    ],
  );
  const texts = (await read(post, `responses?questionId=${notes.id}`)).items;
  assert.deepEqual(
    texts.map(({ displayName, answers }) => [displayName, answers.at(-1).text]),
    [['結', '卵アレルギー']],
  );
  assert.deepEqual(await names(post, `non-responders?groupId=${A}`), ['蓮']);

  await fillIn(admin, post, neighbour.id, ['欠席']);
  const rows = async (order) =>
    (await wholeList(post, { order, withDetails: true })).map((row) =>
      [row.displayName, row.classNumber, row.householdName, row.savedByName, row.written[people.id]].join(
        '|',
      ),
    );
  const [first, second, third] = ['結|1|青木|青木|2', '陽|2|青木|青木 健|2', '蓮|10|小林|山田 会長|'];
  assert.deepEqual(await rows('answers'), [first, second, third]);
  assert.deepEqual(await rows('roster'), [second, third, first]);
});

test('a vote per household counts each once, and says whether its quorum is met', async () => {
  const { inA, inB, spouse, publish, read, names, figures } = await addFamilies();
  const quorum = { numerator: 1, denominator: 4, moreThan: true };
  const post = await publish({ type: 'vote', answerPer: 'household', quorum });
  await choose(inA, post, '賛成');
  await choose(spouse, post, '反対');
  assert.equal(await figures(post), '1/4: 0 1');
  assert.deepEqual((await read(post, 'tally')).quorum, { ...quorum, needed: 2, met: false });
  await choose(inB, post, '賛成');
  assert.equal((await read(post, 'tally')).quorum.met, true);
  assert.deepEqual(await names(post, 'non-responders'), ['小林', '山田 会長']);
  assert.deepEqual(
    (await read(post, `membership-ids?list=responses&optionId=${post.options[1].id}`)).membershipIds,
    [inA.id, spouse.id].sort(),
  );
});

test('closing keeps readings, class numbers and households, until someone is erased', async () => {
  const { inA, spouse, elder, younger, publishForm, close, change, read, names } = await addFamilies();
  const perChild = await publishForm(FORM, { answerPer: 'child' });
  const perHousehold = await publishForm(FORM, { answerPer: 'household' });
  await fillIn(spouse, perChild, elder.id, ['出席', 3, '陽は遅れます'], '陽より');
  await fillIn(inA, perHousehold, inA.householdId, ['出席', 4, '青木です'], '青木より');
  const everything = () =>
    Promise.all([perChild, perHousehold].map((post) => wholeList(post, { withDetails: true })));
  const before = await everything();
  for (const post of [perChild, perHousehold]) await close(post);
  await server.db.run(`UPDATE children SET name = '別', reading = '', number = 30 WHERE id = $1`, [
    younger.id,
  ]);
  assert.deepEqual(await everything(), before);

  await change((step) => eraseChildren(step, [elder.id]));
  await inA.ok.delete('/api/me');
  const left = JSON.stringify(await everything());
  assert.doesNotMatch(left, /陽|よう|青木(?! 健)/);
  assert.deepEqual(await names(perHousehold, 'responses'), ['青木 健']);
  const { responders, audienceSize, questions } = await read(perChild, 'tally');
  assert.deepEqual([responders, audienceSize, questions[1].sum], [1, 3, 3]);
});

test('a merge makes one respondent of two while open, and changes nothing once closed', async () => {
  const { admin, inA, addListed, publish, close, change, figures, names } = await addSchool(server);
  const twin = await addListed({ name: 'あおき' });
  const [open, closed] = [await publish({ type: 'survey' }), await publish({ type: 'survey' })];
  for (const post of [open, closed]) {
    await choose(inA, post, '賛成');
    await fillIn(admin, post, twin.id, ['反対']);
  }
  await close(closed);
  await change((step) => mergeMembers(step, { fromId: twin.id, intoId: inA.id }));
  assert.deepEqual([await figures(open), await figures(closed)], ['1/3: 1 0', '2/4: 1 1']);
  await inA.ok.delete('/api/me');
  assert.deepEqual(await names(closed, 'responses'), ['', '']);
});

test('an open post keeps its classes when they are archived and made anew', async () => {
  const { admin, inA, inB, A, publish, move, read, csv } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  await choose(inA, post, '賛成');
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  const nextYear = await admin.ok.post('C/groups', { name: 'A' });
  await move(inB, [nextYear.id]);
  const shown = async (each) => (await read(each, 'breakdown')).groups.filter(({ name }) => name === 'A');
  assert.deepEqual(
    (await shown(post)).map(({ id, responders }) => [id, responders]),
    [[A, 1]],
  );
  assert.equal((await csv(post))[1][1], 'A');
  assert.deepEqual(
    (await shown(await publish({ type: 'survey' }))).map(({ id }) => id),
    [nextYear.id],
  );
});

test('an edited application keeps its turn and time, and one who leaves the audience frees their slot', async () => {
  const { inA, inB, A, B, publishForm, move, read, csv } = await addSchool(server);
  const slots = {
    ...question('', 'multiple'),
    options: ['午前', '午後'].map((label) => ({ label, capacity: 2 })),
  };
  const post = await publishForm([slots], { type: 'recruitment', audienceGroupIds: [A, B] });
  const socket = await inA.connect();
  for (const person of [inB, inA]) await fillIn(person, post, person.id, ['午前']);
  await server.db.run(`UPDATE responses SET created_at = '2027-04-01T00:00:00Z' WHERE membership_id = $1`, [
    inB.id,
  ]);
  await fillIn(inB, post, inB.id, ['午前'], '遅れます');
  const turns = async () => (await read(post, 'responses')).items.map((item) => item.displayName + item.turn);
  assert.deepEqual(await turns(), ['馬場1', '青木2']);
  assert.deepEqual((await csv(post))[1], ['馬場', 'B', '午前', '遅れます', '2027-04-01 09:00:00']);

  await socket.waitFor('tally:update', ({ responders }) => responders === 2);
  await move(inB, []);
  assert.deepEqual(await turns(), ['青木1']);
  const latest = () => socket.payloads('tally:update').at(-1);
  await eventually(() => latest().responders === 1);
  const { taken } = latest();
  assert.deepEqual(
    post.questions[0].options.map(({ id }) => taken[id]),
    [1, 0],
  );
});

test('a nameless member and a deleted account are labelled in a file, and one who left has no contact', async () => {
  const { inA, inB, addMember, publish, remove, read, csv } = await addSchool(server);
  const post = await publish({ type: 'safety' });
  for (const person of [await addMember({ name: '' }), inA, inB]) await choose(person, post, '賛成');
  await inA.ok.delete('/api/me');
  await remove(inB);
  assert.deepEqual(
    (await csv(post)).slice(1).map(([name]) => name),
    ['(no name yet)', 'Former member', '馬場'],
  );
  assert.deepEqual(
    (await read(post, 'responses')).items.map(({ hasLeft, adults }) => `${hasLeft} ${adults.length}`),
    ['false 1', 'true 0', 'true 0'],
  );
});

test('the audience sees counts only once they are shown after the close, and never words or names', async () => {
  const { admin, inA, inB, A, publishForm, close } = await addSchool(server);
  const post = await publishForm(FORM, { audienceGroupIds: [A] });
  await fillIn(inA, post, inA.id, ['欠席', 3, '内緒です'], '内緒です');
  const path = `C/posts/${post.id}/counts`;
  assertRefused(await inA.get(path), 403, 'counts_not_shown');
  await close(post);
  assertRefused(await inA.get(path), 403, 'counts_not_shown');
  await admin.ok.patch(`C/posts/${post.id}`, { countsShown: true });
  const counts = await inA.ok.get(path);
  assert.deepEqual(
    [counts.responders, counts.questions[0].options[1].count, counts.questions[1].sum],
    [1, 1, 3],
  );
  assert.doesNotMatch(JSON.stringify(counts), new RegExp(`内緒|青木|${inA.id}`));
  assertRefused(await inB.get(path), 404, 'not_found');
});

test('a file tells an adult who answered without a name from one whose account is deleted', async () => {
  const { inA, addMember, publish, csv } = await addSchool(server);
  const spouse = await addMember({ name: '', householdId: inA.householdId });
  const post = await publish({ type: 'survey', answerPer: 'household' });
  const answeredBy = async () => (await csv(post, 'columns=savedBy'))[1].at(-1);
  await choose(spouse, post, '賛成');
  assert.equal(await answeredBy(), '(no name yet)');
  await spouse.ok.delete('/api/me');
  assert.equal(await answeredBy(), 'Former member');
});
