import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createBatching } from './batching.js';

test('calls that arrive while the connection is taken share the next batch, and none joins one under way', async () => {
  const batched = createBatching(1);
  const batches = [];
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  async function double(keys) {
    batches.push(keys);
    await gate;
    return keys.map((key) => key * 2);
  }
  const results = [];
  for (const key of [1, 2, 3, 4]) {
    results.push(batched('numbers', key, double));
    await nextTurn();
  }
  assert.equal(await batched('letters', 'a', async (keys) => keys), 'a');
  open();
  assert.deepEqual(await Promise.all(results), [2, 4, 6, 8]);
  assert.deepEqual(batches, [[1], [2, 3, 4]]);
});

test('behind a crowd a few calls wait a moment for more, while many, and any on a quiet topic, go at once', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const batched = createBatching(10);
  const sizes = [];
  async function read(keys) {
    sizes.push(keys.length);
    return keys;
  }
  async function call(count) {
    for (let key = 0; key < count; key++) batched('numbers', key, read);
    await nextTurn();
  }
  for (const count of [1, 1, 2, 13, 1, 1, 2]) await call(count);
  assert.deepEqual(sizes, [1, 1, 2, 14]);
  t.mock.timers.tick(5);
  assert.deepEqual(sizes, [1, 1, 2, 14, 3]);
});

test('a failed batch fails its own calls only', async () => {
  const batched = createBatching(1);
  const read = async (keys) => (keys.includes(0) ? assert.fail('Refused') : keys);
  const outcomes = await Promise.allSettled(
    [...Array(150).keys()].map((key) => batched('numbers', key, read)),
  );
  assert.deepEqual(
    outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
    [...Array(150).keys()].slice(100),
  );
});
