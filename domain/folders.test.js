import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldersBelow } from './folders.js';

test('the tree puts each folder under its parent, with numbers in counting order', () => {
  const folders = [
    ['10月', 'b'],
    ['b', null],
    ['２月', 'b'],
    ['A', null],
    ['c', null],
  ].map(([name, parentId]) => ({ id: name, name, parentId }));
  assert.deepEqual(
    foldersBelow(folders, null).map(({ name, depth }) => '-'.repeat(depth) + name),
    ['A', 'b', '-２月', '-10月', 'c'],
  );
});
