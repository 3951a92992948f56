import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { translator } from '../../platform/translate.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import {
  actionsOf,
  addSchool,
  answerFor,
  choice,
  choosing,
  labelled,
  postOf,
  titlesFor,
} from '../posts/testing.js';
import { openThroughLink } from './throughLink.js';

const server = await startTestServer();
after(server.close);

const at = (post, path = '') => `C/posts/${post.id}${path}`;
const put = (person, post, body) => person.put(at(post, '/response'), body);
const seenBy = (person, post) => person.ok.get(at(post));
const namesFor = async (person, post, query = '') =>
  (await person.ok.get(at(post, `/respondents${query}`))).items.map(({ name }) => name);

/** The school, where 青木 lives with another adult who has an account, one on paper, and a child in each class. */
async function addFamily() {
  const school = await addSchool(server);
  const { householdId } = school.inA;
  return {
    ...school,
    householdId,
    spouse: await school.addMember({ name: '青木 健', householdId }),
    grandmother: await school.addListed({ name: '青木 トメ', householdId }),
    elder: await school.addChild({ householdId, name: 'あおい', groups: ['A'] }),
    younger: await school.addChild({ householdId, name: 'いつき', groups: ['B'] }),
  };
}

const slots = (...capacities) => [
  { kind: 'multiple', options: capacities.map((capacity, place) => ({ label: `${place + 9}時`, capacity })) },
];

test('a form takes four kinds of answer, and a bad one names its question and saves nothing', async () => {
  const { inA, publish } = await addSchool(server);
  const post = await publish({
    type: 'survey',
    questions: [
      choice('出欠', '出席', '欠席'),
      { label: '曜日', kind: 'multiple', required: false, options: labelled('土', '日') },
      { label: '人数', kind: 'number' },
      { label: '連絡', kind: 'text', required: false },
    ],
  });
  const [attends, days, count, note] = post.questions;
  const good = [
    { questionId: attends.id, optionIds: [attends.options[0].id] },
    { questionId: days.id, optionIds: days.options.map(({ id }) => id) },
    { questionId: count.id, number: '２人' },
    { questionId: note.id, text: '=遅れます' },
  ];
  for (const [question, wrong] of [
    [attends, { optionIds: [] }],
    [attends, { optionIds: [days.options[0].id] }],
    [days, { text: '土' }],
    [count, { number: '' }],
    [count, { number: '2〜3' }],
    [count, { number: 1_000_000 }],
    [note, { text: 'あ'.repeat(501) }],
  ]) {
    const answers = good.map((each) =>
      each.questionId === question.id ? { questionId: question.id, ...wrong } : each,
    );
    const reply = await put(inA, post, { answers });
    assertRefused(reply, 400, 'bad_answer');
    assert.ok(reply.body.error.message.startsWith(`${question.label}: `));
    assert.deepEqual(Object.keys(reply.body.error.fields), [question.id]);
  }
  assertRefused(await put(inA, post, { answers: [...good, good[0]] }), 400, 'unknown_question');
  assert.equal((await seenBy(inA, post)).unanswered, true);

  await put(inA, post, { answers: good });
  const { unanswered, respondents, options } = await seenBy(inA, post);
  assert.deepEqual([unanswered, options], [false, []]);
  assert.deepEqual(respondents[0].response.answers, good.with(2, { questionId: count.id, number: 2 }));
  const zero = await put(inA, post, { answers: [good[0], { questionId: count.id, number: 0 }] });
  assert.deepEqual(zero.body.answers[1], { questionId: count.id, number: 0 });
});

test('a form that could not be answered as meant is refused beside its field', async () => {
  const { admin } = await addSchool(server);
  const yesNo = (label) => choice(label, '可', '否');
  for (const [field, input] of [
    ['questions.0.kind', { type: 'vote', questions: [{ label: '理由', kind: 'text' }] }],
    ['questions.1.label', { questions: [yesNo('1'), yesNo('')] }],
    ['questions.1.label', { questions: [yesNo('1'), yesNo('1')] }],
    ['questions.0.options', { questions: [choice('1', '可')] }],
    ['questions', { questions: Array.from({ length: 21 }, (_, place) => yesNo(`${place}`)) }],
    ['questions.0.options.0.capacity', { questions: slots(1, 2) }],
    ['questions.0.options', { type: 'recruitment', questions: slots(...Array(51).fill(1)) }],
    ['quorum', { type: 'vote', quorum: { numerator: 3, denominator: 2 } }],
  ]) {
    const reply = await admin.post('C/posts', postOf({ type: 'survey', ...input }));
    assertRefused(reply, 400, 'bad_input');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
  }
  assertRefused(
    await admin.post('C/posts', postOf({ type: 'survey', answerPer: 'child' })),
    400,
    'no_children_addressed',
  );
});

test('slots hold in a race, are taken all together or not at all, and cannot shrink below their takers', async () => {
  const { admin, addMember, publish } = await addSchool(server);
  const people = await Promise.all(Array.from({ length: 12 }, () => addMember()));
  const post = await publish({ type: 'recruitment', questions: slots(3, null) });
  const replies = await Promise.all(people.map((person) => put(person, post, choosing(post, '9時', '10時'))));
  const placed = people.filter((_, place) => replies[place].status === 200);
  const refused = replies.find(({ status }) => status !== 200);
  assertRefused(refused, 409, 'full');
  assert.match(refused.body.error.message, /9時/);
  const taken = async () => Object.values((await seenBy(admin, post)).taken);
  assert.deepEqual([placed.length, await taken()], [3, [3, 3]]);

  assert.equal((await put(placed[0], post, choosing(post, '9時'))).status, 200);
  assert.deepEqual(await taken(), [3, 2]);
  assertRefused(await admin.patch(at(post), { questions: slots(2, null) }), 409, 'capacity_below_applicants');
  await admin.ok.patch(at(post), { questions: slots(4, null) });
  const latecomer = people.find((person) => !placed.includes(person));
  assert.equal((await put(latecomer, post, choosing(post, '9時'))).status, 200);
});

test('an administrator releases a place, and leaving the audience frees one', async () => {
  const { admin, inA, A, B, addMember, publish } = await addSchool(server);
  const other = await addMember({ groups: ['A'] });
  const post = await publish({ type: 'recruitment', capacity: 1, audienceGroupIds: [A] });
  await put(inA, post, {});
  assertRefused(await other.delete(at(post, `/responses/${inA.id}`)), 404, 'not_found');
  await admin.ok.delete(at(post, `/responses/${inA.id}`));
  assert.equal((await actionsOf(server, admin)).at(-1), 'place_released');

  assert.equal((await put(other, post, {})).status, 200);
  await admin.ok.patch(`C/members/${other.id}`, { groupIds: [B] });
  assert.equal((await put(inA, post, {})).status, 200);
});

test('a stale second device neither erases a comment nor overwrites an answer, and hears of it', async () => {
  const { inA, spouse, publish } = await addFamily();
  const post = await publish({ type: 'survey' });
  const [phone, spousesPhone] = await Promise.all([inA.connect(), spouse.connect()]);
  const first = { ...choosing(post, '賛成'), comment: '遅れます', revision: null };
  await put(inA, post, first);
  const heard = await phone.waitFor('post:answer');
  assert.deepEqual([heard.unanswered, heard.myResponse.comment], [false, '遅れます']);
  await spousesPhone.settle();
  assert.deepEqual(spousesPhone.payloads('post:answer'), []);

  assert.equal((await put(inA, post, first)).body.revision, 1);
  assertRefused(await put(inA, post, { ...choosing(post, '反対'), revision: null }), 409, 'stale');
  assert.equal((await put(inA, post, choosing(post, '反対'))).body.comment, '遅れます');
  assertRefused(await inA.delete(at(post, '/response?revision=1')), 409, 'stale');
  assert.equal((await put(inA, post, { ...choosing(post, '反対'), comment: null })).body.comment, null);
});

test('a screen that missed a withdrawal and a new answer cannot overwrite or withdraw that answer', async () => {
  const { admin, inA, spouse, A, publish } = await addFamily();
  const survey = await publish({ type: 'survey', answerPer: 'household' });
  const { revision } = (await put(inA, survey, choosing(survey, '賛成'))).body;
  await spouse.ok.delete(at(survey, '/response'));
  assert.equal((await put(spouse, survey, { ...choosing(survey, '反対'), revision: 0 })).status, 200);
  assertRefused(await put(inA, survey, { ...choosing(survey, '賛成'), revision }), 409, 'stale');
  assertRefused(await inA.delete(at(survey, `/response?revision=${revision}`)), 409, 'stale');

  // Leaving the audience withdraws an application too.
  const helper = await admin.ok.post('C/members', { displayName: '小林', groupIds: [A] });
  const call = await publish({ type: 'recruitment', audienceGroupIds: [A] });
  const place = at(call, `/responses/${helper.id}`);
  const earlier = await admin.ok.put(place, { optionIds: [] });
  for (const groupIds of [[], [A]]) await admin.ok.patch(`C/members/${helper.id}`, { groupIds });
  await admin.ok.put(place, { optionIds: [] });
  assertRefused(await admin.delete(`${place}?revision=${earlier.revision}`), 409, 'stale');
});

test("either adult gives or changes a household's one answer, and the badge stops for both", async () => {
  const { admin, inA, inB, spouse, householdId, publish } = await addFamily();
  const post = await publish({
    type: 'vote',
    answerPer: 'household',
    quorum: { numerator: 1, denominator: 2 },
  });
  assert.deepEqual(post.quorum, { numerator: 1, denominator: 2, moreThan: false });
  const socket = await spouse.connect();
  await put(inA, post, choosing(post, '賛成'));
  const { unanswered, respondents } = await socket.waitFor('post:answer');
  assert.deepEqual(
    [unanswered, respondents[0].id, respondents[0].response.savedBy.name],
    [false, householdId, '青木'],
  );
  assert.deepEqual(await titlesFor(spouse, { unanswered: true }), []);

  await answerFor(spouse, post, householdId, choosing(post, '反対'));
  const { responders, audienceSize, options } = await admin.ok.get(at(post, '/tally'));
  assert.deepEqual([responders, audienceSize, options.map(({ count }) => count)], [1, 3, [0, 1]]);
  assertRefused(await answerFor(inB, post, householdId, choosing(post, '賛成')), 404, 'not_found');
  assertRefused(await admin.patch(at(post), { answerPer: 'member' }), 409, 'fixed_at_publication');
});

test("children in the post's groups are answered for one by one, or all together or not at all", async () => {
  const { inA, inB, spouse, elder, younger, A, publish } = await addFamily();
  const onlyA = await publish({ type: 'survey', answerPer: 'child', audienceGroupIds: [A] });
  assert.deepEqual(await namesFor(spouse, onlyA), ['あおい']);
  assertRefused(await answerFor(inA, onlyA, younger.id, choosing(onlyA, '賛成')), 404, 'not_found');

  const post = await publish({ type: 'survey', answerPer: 'child' });
  assert.deepEqual([await namesFor(inB, post), (await seenBy(inB, post)).unanswered], [[], false]);
  assertRefused(await put(inA, post, choosing(post, '賛成')), 400, 'answer_each_child');
  const both = (second) => ({
    responses: [
      { respondentId: elder.id, ...choosing(post, '賛成') },
      { respondentId: younger.id, ...second },
    ],
  });
  const refused = await inA.put(at(post, '/responses'), both(choosing(post)));
  assert.match(refused.body.error.message, /^いつき: /);
  assert.deepEqual(Object.keys(refused.body.error.fields), [`${younger.id}.${post.questions[0].id}`]);
  assert.deepEqual(
    (await seenBy(inA, post)).respondents.map(({ answered }) => answered),
    [false, false],
  );

  assert.equal((await answerFor(inA, post, elder.id, choosing(post, '反対'))).body.viewer.unanswered, true);
  const { items, viewer } = await spouse.ok.put(at(post, '/responses'), both(choosing(post, '反対')));
  assert.deepEqual(
    [items.length, viewer.unanswered, (await seenBy(inA, post)).unanswered],
    [2, false, false],
  );
});

test("a household's secret ballot is neither seen nor changed by its other adult, nor entered by anyone", async () => {
  const { admin, inA, inB, spouse, publish } = await addFamily();
  const post = await publish({ type: 'vote', anonymous: true, answerPer: 'household' });
  const socket = await spouse.connect();
  await put(inA, post, choosing(post, '賛成'));
  for (const { myResponse, respondents, unanswered } of [
    await socket.waitFor('post:answer'),
    await seenBy(spouse, post),
  ])
    assert.deepEqual(
      [myResponse, unanswered, respondents[0].answered, respondents[0].response],
      [null, false, true, null],
    );
  // The same refusal for either choice, or trying one would tell.
  for (const label of ['賛成', '反対'])
    assertRefused(await put(spouse, post, choosing(post, label)), 409, 'ballot_cast_by_other');
  assertRefused(await spouse.delete(at(post, '/response')), 409, 'ballot_cast_by_other');
  assert.equal((await put(inA, post, choosing(post, '反対'))).status, 200);
  for (const { householdId } of [inA, inB])
    assertRefused(await answerFor(admin, post, householdId, choosing(post, '賛成')), 404, 'not_found');
  assert.deepEqual(await namesFor(admin, post), ['山田 会長']);
});

test("an entered answer says who entered it, never replaces the person's own, and gives way to it", async () => {
  const { admin, inA, publish } = await addSchool(server);
  const post = await publish({ type: 'safety' });
  await answerFor(admin, post, inA.id, choosing(post, '賛成'));
  const entered = await seenBy(inA, post);
  const { via, savedBy } = entered.respondents[0].response;
  assert.deepEqual([via, savedBy.name, entered.readMarkedBy.name], ['entered', '山田 会長', '山田 会長']);

  const { body: own } = await put(inA, post, choosing(post, '賛成'));
  assert.deepEqual([own.via, own.savedBy, (await seenBy(inA, post)).readMarkedBy], ['app', null, undefined]);
  assertRefused(await answerFor(admin, post, inA.id, choosing(post, '反対')), 409, 'answered_themselves');
  assertRefused(await admin.delete(at(post, `/responses/${inA.id}`)), 409, 'answered_themselves');
  assert.deepEqual(await actionsOf(server, admin), ['post_published', 'answer_entered']);
});

test('an adult answers and marks read for those at home without an account, votes excepted', async () => {
  const { inA, inB, spouse, grandmother, publish } = await addFamily();
  const [survey, vote] = [await publish({ type: 'survey' }), await publish({ type: 'vote' })];
  assert.deepEqual(
    [await namesFor(inA, survey), await namesFor(inA, vote)],
    [['青木', '青木 トメ'], ['青木']],
  );
  const notice = await publish();
  for (const method of ['put', 'put', 'delete']) await inA.ok[method](at(notice, `/reads/${grandmother.id}`));
  assert.equal((await answerFor(inA, survey, grandmother.id, choosing(survey, '賛成'))).body.via, 'entered');
  assert.deepEqual(await actionsOf(server, inA), ['read_entered', 'read_entry_removed', 'answer_entered']);
  for (const [person, post, other] of [
    [inA, vote, grandmother],
    [inA, survey, spouse],
    [inB, survey, grandmother],
  ]) {
    assertRefused(await answerFor(person, post, other.id, choosing(post, '賛成')), 404, 'not_found');
    assertRefused(await person.put(at(post, `/reads/${other.id}`)), 404, 'not_found');
  }
});

test('a leader enters answers only in their own groups, on posts that ask for their help', async () => {
  const { inB, addMember, addListed, publish } = await addSchool(server);
  const leader = await addMember({ name: '班長', leads: ['A'] });
  const onPaper = await addListed({ name: '紙', groups: ['A'] });
  const [drill, survey] = [
    await publish({ type: 'safety', answerPer: 'household' }),
    await publish({ type: 'survey' }),
  ];
  assert.deepEqual(await namesFor(leader, drill), ['班長', '紙', '青木']);
  assert.deepEqual(await namesFor(leader, drill, '?household=true'), ['班長']);
  assert.equal((await answerFor(leader, drill, onPaper.householdId, choosing(drill, '賛成'))).status, 200);
  assertRefused(await answerFor(leader, drill, inB.householdId, choosing(drill, '賛成')), 404, 'not_found');
  assertRefused(await answerFor(leader, survey, onPaper.id, choosing(survey, '賛成')), 404, 'not_found');
  await leader.ok.delete(at(drill, `/responses/${onPaper.householdId}`));
  assert.deepEqual(await actionsOf(server, leader), [
    'answer_entered_household',
    'answer_entry_removed_household',
  ]);
});

test("a merge keeps the person's own answer, and erasing keeps choices and numbers but no words", async () => {
  const { id: communityId, admin, inA, inB, addListed, publish } = await addSchool(server);
  const [twinOfA, twinOfB] = [await addListed(), await addListed()];
  const questions = [
    { label: '人数', kind: 'number' },
    { label: '連絡', kind: 'text' },
  ];
  const post = await publish({ type: 'survey', questions });
  const [count, note] = post.questions;
  const saying = (number) => ({
    answers: [
      { questionId: count.id, number },
      { questionId: note.id, text: '私事' },
    ],
    comment: '私事',
  });
  await put(inA, post, saying(1));
  for (const twin of [twinOfA, twinOfB]) await answerFor(admin, post, twin.id, saying(2));
  const announce = (name, details) =>
    server.db.transaction((tx) => server.services.announce(tx, name, { communityId, ...details }));
  const merges = [
    { fromId: twinOfA.id, intoId: inA.id },
    { fromId: twinOfB.id, intoId: inB.id },
  ];
  await announce('entriesWillMerge', { kind: 'member', merges });
  await announce('peopleWillBeErased', { membershipIds: [inB.id], childIds: [], householdIds: [] });
  const responseOf = async (person) => (await seenBy(person, post)).respondents[0].response;
  assert.deepEqual((await responseOf(inA)).answers, saying(1).answers);
  const { answers, comment } = await responseOf(inB);
  assert.deepEqual([answers, comment], [[{ questionId: count.id, number: 2 }], null]);
  assert.equal((await admin.ok.get(at(post, '/tally'))).responders, 2);
});

test('a personal link reads and answers as a plain member, and casts no vote', async () => {
  const { admin, inA, A, publish } = await addSchool(server);
  const open = (post) => openThroughLink(server.services, { membershipId: admin.id, postId: post.id });
  const t = translator('ja');
  await assert.rejects(open(await publish({ audienceGroupIds: [A] })), { status: 404 });
  const [survey, vote] = [await publish({ type: 'survey' }), await publish({ type: 'vote' })];
  const link = await open(survey);
  assert.ok(Object.values(link.post.can).every((held) => !held));
  const as = (person, post) => [{ respondentId: person.id, ...choosing(post, '賛成') }];
  assert.equal((await link.answer(as(admin, survey), t)).items[0].via, 'link');
  await assert.rejects(link.answer(as(inA, survey), t), { status: 404 });
  await assert.rejects((await open(vote)).answer(as(admin, vote), t), { code: 'vote_needs_sign_in' });

  const forReader = await openThroughLink(server.services, { membershipId: inA.id, postId: survey.id });
  assert.equal((await seenBy(inA, survey)).unread, true);
  await forReader.markRead();
  assert.equal((await seenBy(inA, survey)).unread, false);
});
