import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answersIn, areSameValues, faultsIn, valuesOf, withChanges } from './answerValues.js';

const QUESTIONS = [
  { id: 'days', kind: 'multiple', required: true, options: [{ id: 'mon' }, { id: 'tue' }] },
  { id: 'people', kind: 'number', required: true, options: [] },
  { id: 'allergy', kind: 'text', required: false, options: [] },
];
const SAVED = valuesOf(QUESTIONS, {
  answers: [
    { questionId: 'days', optionIds: ['mon', 'tue'] },
    { questionId: 'people', number: 0 },
  ],
  comment: '午後から',
});

test('a draft changes only what was touched, and forgets what the post no longer asks', () => {
  const values = withChanges(QUESTIONS, SAVED, { days: ['sun', 'tue'], gone: '1' });
  assert.equal(values.comment, '午後から');
  assert.deepEqual(answersIn(QUESTIONS, values), [
    { questionId: 'days', optionIds: ['tue'] },
    { questionId: 'people', number: '0' },
    { questionId: 'allergy', text: '' },
  ]);
});

test('the same answer typed or ticked in another way is no change', () => {
  const isSame = (changes) => areSameValues(QUESTIONS, SAVED, withChanges(QUESTIONS, SAVED, changes));
  assert.equal(isSame({ days: ['tue', 'mon'], people: '０人' }), true);
  for (const changes of [{ people: '' }, { people: '1' }, { days: ['mon'] }, { comment: '' }])
    assert.equal(isSame(changes), false);
});

test('every fault is found at once, under its field', () => {
  const values = { ...valuesOf(QUESTIONS, null), people: '2〜3', comment: 'あ'.repeat(501) };
  const codes = Object.entries(faultsIn(QUESTIONS, values)).map(([key, { code }]) => [key, code]);
  assert.deepEqual(
    codes.map(([key]) => key),
    ['days', 'people', 'comment'],
  );
  assert.deepEqual(faultsIn(QUESTIONS, SAVED), {});
});
