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

test('a second batch starts beside the first once it is worth it, and a small one when the first has ended', async () => {
  const batched = createBatching(10);
  const batches = [];
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const read = (keys) => (batches.push(keys), gate.then(() => keys));
  const results = [];
  for (const key of [1, 2, 3, 4, 5]) {
    results.push(batched('numbers', key, read, { worthAnother: 3 }));
    await nextTurn();
  }
  assert.deepEqual(batches, [[1], [2, 3, 4]]);
  open();
  assert.deepEqual(await Promise.all(results), [1, 2, 3, 4, 5]);
  assert.deepEqual(batches, [[1], [2, 3, 4], [5]]);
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
