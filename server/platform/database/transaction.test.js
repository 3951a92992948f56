import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createSite } from '../../testing/site.js';
import { createLog } from '../log.js';
import { openDatabase } from './index.js';
import { prepared } from './queries.js';

const site = await createSite();
const db = await openDatabase(site.env, createLog('silent'));
after(() => db.close().then(site.remove));
await db.run('CREATE TABLE numbers (n integer PRIMARY KEY)');
beforeEach(() => db.run('DELETE FROM numbers'));

const ADD = prepared('INSERT INTO numbers VALUES ($1)');
const REPEATED_KEY = { code: '23505' };
const stored = (on = db) => on.column('SELECT n FROM numbers ORDER BY n');

test('what is sent without waiting is seen by the next read, and kept by the commit', async () => {
  await db.transaction(async (tx) => {
    await tx.send(ADD, [1]);
    await tx.send(ADD, [2]);
    assert.deepEqual(await stored(tx), [1, 2]);
    await tx.send(ADD, [3]);
  });
  assert.deepEqual(await stored(), [1, 2, 3]);
});

for (const [when, carryOn] of Object.entries({
  'it is the last statement': () => {},
  'a read follows': stored,
  'the next failure is swallowed': (tx) => stored(tx).catch(() => {}),
}))
  test(`a sent statement that fails undoes all, with its own error and no follow-up, when ${when}`, async (t) => {
    const followUp = t.mock.fn();
    const writing = db.transaction(async (tx) => {
      tx.afterCommit(followUp);
      for (const n of [1, 1, 2]) await tx.send(ADD, [n]);
      await carryOn(tx);
    });
    await assert.rejects(writing, REPEATED_KEY);
    assert.deepEqual([await stored(), followUp.mock.callCount()], [[], 0]);
  });

test('outside a transaction, sending waits and fails by itself', async () => {
  await db.send(ADD, [1]);
  await assert.rejects(db.send(ADD, [1]), REPEATED_KEY);
});

test('a statement that is first prepared behind a failure can be used afterwards', async () => {
  const count = prepared('SELECT count(*) FROM numbers');
  await assert.rejects(
    db.transaction((tx) =>
      Promise.all([tx.send(ADD, [1]), tx.send(ADD, [1]), tx.value(count), tx.value(count)]),
    ),
    REPEATED_KEY,
  );
  assert.equal(await db.transaction((tx) => tx.value(count)), 0);
});

test('work that goes on beside a refusal writes nothing', async () => {
  let straggler;
  const refused = db.transaction((tx) => {
    straggler = tx.run(ADD, [1]).then(() => tx.run(ADD, [2]));
    return Promise.all([straggler, Promise.reject(new Error('refused'))]);
  });
  await assert.rejects(refused, /refused/);
  await assert.rejects(straggler, /has ended/);
  assert.deepEqual(await stored(), []);
});

test('only a transaction that asks for it is planned once', async () => {
  const mode = (tx) => tx.value('SHOW plan_cache_mode');
  assert.deepEqual([await db.plannedOnce(mode), await db.transaction(mode)], ['force_generic_plan', 'auto']);
});
