import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wholeNumberOf } from './answers.js';
import { quorumNeeded } from './questions.js';

test('a number is read as people type it, and never guessed at', () => {
  for (const typed of [2, '2', '２', ' 2 ', '2人', '２ 名', '二人', '02', '2 people'])
    assert.equal(wholeNumberOf(typed), 2, typed);
  assert.deepEqual(['0', '１，２００円', '十'].map(wholeNumberOf), [0, 1200, 10]);
  for (const typed of [
    -1,
    1.5,
    '1.5',
    '-2',
    '2〜3',
    '2 3',
    '1,2',
    '2万',
    '2人半',
    '2以上',
    '大人2',
    '人',
    '1e3',
  ])
    assert.equal(wholeNumberOf(typed), NaN, typed);
});

test('a quorum is the fewest votes that reach, or pass, its share', () => {
  const needed = (share) => [9, 10].map((total) => quorumNeeded(share, total));
  assert.deepEqual(needed({ numerator: 1, denominator: 2 }), [5, 5]);
  assert.deepEqual(needed({ numerator: 1, denominator: 2, moreThan: true }), [5, 6]);
  assert.deepEqual(needed({ numerator: 2, denominator: 3 }), [6, 7]);
});
