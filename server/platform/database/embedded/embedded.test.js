import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { spawnCli } from '../../../testing/process.js';
import { createBareSite, createSite } from '../../../testing/site.js';
import { createLog } from '../../log.js';
import { openDatabase } from '../index.js';
import { prepared } from '../queries.js';
import { PGLITE_VERSION } from './blank.js';
import { openPglite } from './pglite.js';

const site = await createSite(null);
const db = await openDatabase(site.env, createLog('silent'));
after(async () => {
  await db.close();
  await site.remove();
});
await db.run('CREATE TABLE numbers (n integer PRIMARY KEY, filler text)');

test('300 interleaved queries, failures and transactions each get their own result', async () => {
  const double = prepared('SELECT $1::int * 2');
  const insert = (tx, n) => tx.run('INSERT INTO numbers VALUES ($1)', [n]);
  const operations = [
    async (n) => assert.equal(await db.value(double, [n]), n * 2),
    (n) => assert.rejects(db.value('SELECT $1::int / 0', [n]), { code: '22012' }),
    (n) => db.transaction((tx) => insert(tx, n)),
    (n) =>
      assert.rejects(
        db.transaction((tx) => insert(tx, n).then(() => insert(tx, n))),
        { code: '23505' },
      ),
  ];
  const numbers = [...Array(300).keys()];
  await Promise.all(numbers.map((n) => operations[n % 4](n)));
  assert.deepEqual(
    await db.column('SELECT n FROM numbers ORDER BY n'),
    numbers.filter((n) => n % 4 === 2),
  );
});

test('a replaced connection inherits neither a transaction nor prepared statements', async () => {
  const count = prepared('SELECT count(*) FROM numbers WHERE n = -1');
  await db.value(count);
  const client = await db.connection.connect();
  await client.query('BEGIN; INSERT INTO numbers VALUES (-1)');
  client.release(true);
  assert.equal(await db.value(count), 0);
});

test('a commit is flushed to disk before it returns', async (t) => {
  // The engine's thread is out of a mock's reach, so this opens another database in the same way.
  const other = await createSite(null);
  const pglite = await openPglite(path.join(other.env.DATA_DIR, 'database'));
  t.after(() => pglite.close().then(other.remove));
  await pglite.exec('CREATE TABLE numbers (n integer)');
  const fsync = t.mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await pglite.exec('INSERT INTO numbers VALUES (-2)');
  assert.ok(fsync.mock.callCount() > 0);
});

test('a second process is turned away from the directory', async () => {
  const rival = spawnCli(['serve'], site.env);
  assert.equal(await rival.exited, 1);
  assert.match(rival.output, /Another process is using/);
});

test('upkeep stops a rewritten table from growing', async () => {
  await db.run(`INSERT INTO numbers SELECT n, repeat('x', 200) FROM generate_series(1000, 3000) n`);
  const size = () => db.value(`SELECT pg_relation_size('numbers')`);
  const before = await size();
  for (let round = 0; round < 8; round++) {
    await db.run('UPDATE numbers SET n = n + 10000');
    await db.engine.vacuum(db);
  }
  assert.ok((await size()) < before * 3);
});

test('a large table is vacuumed only when that is asked for', async () => {
  await db.run('CREATE TABLE large AS SELECT generate_series(1, 120000) AS n');
  await db.run('ANALYZE large');
  const vacuums = () => db.value(`SELECT pg_stat_get_vacuum_count('large'::regclass)`);
  await db.engine.vacuum(db);
  assert.equal(await vacuums(), 0);
  await db.engine.vacuum(db, { evenLarge: true });
  assert.equal(await vacuums(), 1);
});

const writeMuchLog = () =>
  db.run(`INSERT INTO numbers SELECT max(n) + 1, 'log' FROM numbers;
    SELECT pg_logical_emit_message(true, 'test', repeat('x', 1000000)) FROM generate_series(1, 20)`);

test('a checkpoint follows once the log has grown, and not before', async () => {
  const lastCheckpoint = () => db.value('SELECT checkpoint_lsn::text FROM pg_control_checkpoint()');
  await db.run('CHECKPOINT');
  const before = await lastCheckpoint();
  await db.engine.checkpoint(db);
  assert.equal(await lastCheckpoint(), before);
  await writeMuchLog();
  await db.engine.checkpoint(db);
  assert.notEqual(await lastCheckpoint(), before);
});

test('a copy made while writes and upkeep carry on opens at one moment', async (t) => {
  await db.run(`CREATE TABLE credits (n integer PRIMARY KEY); CREATE TABLE debits (n integer PRIMARY KEY)`);
  const totals = (on) =>
    on.one('SELECT (SELECT count(*) FROM credits) AS credits, (SELECT count(*) FROM debits) AS debits');
  const target = await createBareSite();
  let isCopied = false;
  const copying = db.engine
    .copyDataDirectory(db, target.env.DATA_DIR, { atThatMoment: totals })
    .finally(() => (isCopied = true));
  await writeMuchLog();
  for (let n = 0; !isCopied; n++) {
    await db.transaction(async (tx) => {
      for (const table of ['credits', 'debits']) await tx.run(`INSERT INTO ${table} VALUES ($1)`, [n]);
    });
    await db.engine.checkpoint(db);
  }
  const atThatMoment = await copying;
  assert.ok(atThatMoment.credits > 0);

  const copy = await openDatabase(target.env, createLog('silent'));
  t.after(() => copy.close().then(target.remove));
  assert.deepEqual(await totals(copy), { credits: atThatMoment.credits, debits: atThatMoment.credits });
});

test('a copy that is given up does not stand in the way of the next', async (t) => {
  const target = await createBareSite();
  t.after(target.remove);
  const copy = (signal) =>
    db.engine.copyDataDirectory(db, target.env.DATA_DIR, { atThatMoment: () => 'copied', signal });
  await assert.rejects(copy(AbortSignal.abort()), { name: 'AbortError' });
  assert.equal(await copy(), 'copied');
});

test('a short query goes ahead of long work that was asked for earlier', async () => {
  const order = [];
  const long = Array.from({ length: 10 }, () =>
    db
      .snapshot((tx) => tx.run('SELECT count(*) FROM generate_series(1, 20000)'))
      .then(() => order.push('long')),
  );
  await nextTurn();
  await Promise.all([...long, db.run('SELECT').then(() => order.push('short'))]);
  assert.ok(order.indexOf('short') <= 1, order.join());
});

test("the server's own thread is free while a statement runs", async () => {
  let turns = 0;
  let isDone = false;
  db.run('SELECT count(*) FROM generate_series(1, 1000000)').then(() => (isDone = true));
  for (; !isDone; turns++) await nextTurn();
  assert.ok(turns > 10);
});

test('a reply of many parts, and a value larger than a part, arrive whole', async () => {
  const rows = await db.column(`SELECT repeat('あ', n * n * n) FROM generate_series(1, 50) n`);
  assert.deepEqual(
    rows,
    rows.map((_, index) => 'あ'.repeat((index + 1) ** 3)),
  );
  assert.equal(rows.length, 50);
});

test('the planner learns that a table has grown', async () => {
  await db.run('CREATE TABLE grown AS SELECT generate_series(1, 5000)');
  await db.engine.refreshStatistics(db);
  assert.equal(await db.value(`SELECT reltuples FROM pg_class WHERE relname = 'grown'`), 5000);
});

test('dates are not shifted, and sums are numbers', async () => {
  assert.deepEqual(await db.one(`SELECT '2027-04-01'::date AS first_day, sum(5::bigint) AS total`), {
    firstDay: '2027-04-01',
    total: 5,
  });
});

test('the engine is pinned, since a new minor release cannot open an older directory', () => {
  const { dependencies } = JSON.parse(fs.readFileSync(new URL('../../../../package.json', import.meta.url)));
  assert.equal(dependencies['@electric-sql/pglite'], '0.6.4');
  assert.equal(PGLITE_VERSION, '0.6.4');
});
