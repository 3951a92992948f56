import assert from 'node:assert/strict';
import { test } from 'node:test';
import { capacityToAnswer, mayAddress, mayMarkReadFor, postPowers, withoutPowers } from './policy.js';

const parent = { id: 'me', householdId: 'home', isAdmin: false, leadsGroupIds: [] };
const leader = { ...parent, leadsGroupIds: ['A'] };
const admin = { ...parent, isAdmin: true };

const toA = {
  type: 'survey',
  answerPer: 'member',
  audienceAll: false,
  audienceGroupIds: ['A'],
  targeted: true,
};
const helped = { ...toA, byLeader: false, leadersHelp: true };

test('a leader addresses only groups that they lead, by name, and never anonymously', () => {
  assert.equal(mayAddress(leader, toA), true);
  assert.equal(mayAddress(parent, toA), false);
  for (const more of [
    { audienceAll: true },
    { audienceGroupIds: [] },
    { audienceGroupIds: ['A', 'B'] },
    { audienceMemberIds: ['someone'] },
    { toChosenPeople: true },
    { anonymous: true },
  ])
    assert.deepEqual(
      [leader, admin].map((member) => mayAddress(member, { ...toA, ...more })),
      [false, true],
    );
});

test("a leader manages leaders' posts, and follows up those that ask for help in their groups", () => {
  const powersOf = (member, post) =>
    Object.entries(postPowers(member, post)).flatMap(([power, held]) => (held ? power : []));
  assert.deepEqual(powersOf(leader, helped), ['followUp', 'enterAnswers']);
  assert.deepEqual(powersOf(leader, { ...helped, byLeader: true }), ['manage', 'followUp', 'enterAnswers']);
  assert.deepEqual(powersOf(leader, { ...helped, audienceGroupIds: ['B'] }), []);
  assert.deepEqual(powersOf(leader, { ...helped, leadersHelp: false }), []);
  assert.deepEqual(powersOf(parent, { ...helped, audienceAll: true, byLeader: true }), []);
  assert.deepEqual(powersOf(withoutPowers(admin), helped), []);
  assert.deepEqual(powersOf(admin, { ...toA, anonymous: true }), [
    'manage',
    'followUp',
    'releasePlaces',
    'showCounts',
  ]);
});

test('who answers for whom, and in what capacity', () => {
  const self = { id: 'me', householdId: 'home', groupIds: ['A'], hasAccount: true };
  const spouse = { ...self, id: 'spouse' };
  const onPaper = { ...spouse, hasAccount: false };
  const neighbour = { ...onPaper, householdId: 'next door' };
  const perChild = { ...toA, answerPer: 'child' };
  for (const [member, post, respondent, capacity] of [
    [parent, toA, self, 'own'],
    [parent, toA, spouse, null],
    [parent, toA, onPaper, 'entered'],
    [parent, { ...toA, type: 'vote' }, onPaper, null],
    [parent, toA, neighbour, null],
    [parent, perChild, onPaper, 'own'],
    [parent, perChild, neighbour, null],
    [leader, toA, neighbour, null],
    [leader, helped, neighbour, 'entered'],
    [leader, helped, { ...neighbour, groupIds: ['B'] }, null],
    [admin, toA, neighbour, 'entered'],
    [admin, { ...perChild, targeted: false }, onPaper, 'entered'],
    [admin, { ...toA, type: 'vote', anonymous: true }, spouse, null],
  ])
    assert.equal(capacityToAnswer(member, post, respondent), capacity);
  assert.deepEqual(
    [onPaper, spouse, neighbour].map((reader) => mayMarkReadFor(parent, toA, reader)),
    [true, false, false],
  );
});
