import assert from 'node:assert/strict';
import { test } from 'node:test';
import { starterGroups, withAnotherClass } from './starterGroups.js';

const t = (key, values) => (values ? `${values.grade}年${values.number}組` : '役員');
const SCHOOL = { counts: { grades: 2, classes: 1 }, extraClasses: [], edits: {} };
const namesOf = (plan) => starterGroups(plan, t).map(({ name }) => name);

test('one grade gains a class in its own place, and takes it along when it goes', () => {
  const plan = withAnotherClass(withAnotherClass(SCHOOL, 2, t), 1, t);
  assert.deepEqual(namesOf(plan), ['1年1組', '1年2組', '2年1組', '2年2組', '役員']);
  assert.deepEqual(namesOf({ ...plan, counts: { grades: 1, classes: 1 } }), ['1年1組', '1年2組', '役員']);
});

test('a class that was left out comes back first, and a renamed one is not offered again', () => {
  const edits = { '1年1組': null, '2年1組': { name: 'ひまわり組', selfJoin: true } };
  const plan = withAnotherClass(withAnotherClass({ ...SCHOOL, edits }, 1, t), 2, t);
  assert.deepEqual(namesOf(plan), ['1年1組', 'ひまわり組', '2年2組', '役員']);
});

test('a full grade gains nothing', () => {
  assert.equal(withAnotherClass({ ...SCHOOL, counts: { grades: 1, classes: 12 } }, 1, t), null);
});

test("a larger count does not repeat the name of the registrant's own group", () => {
  const plan = { counts: { grades: 1, classes: 2 }, edits: { own: { name: '１年２組', selfJoin: true } } };
  assert.deepEqual(namesOf(plan), ['1年1組', '役員', '１年２組']);
});
