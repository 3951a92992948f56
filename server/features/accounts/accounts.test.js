import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { blankPhoto, photoWithLocation, PLACE } from '../../testing/photos.js';
import { formWith } from '../../testing/uploads.js';
import { loggedBy, setStorageLimit, usedBytes } from '../files/testing.js';

const server = await startTestServer();
after(server.close);

const ENTRY = { date: '2027-04-10', amount: 1200, category: '消耗品費', memo: 'コピー用紙' };
const photo = await blankPhoto().toBuffer();
const withReceipt = (bytes, fields) =>
  formWith(bytes, {
    field: 'receipt',
    name: '領収書.jpg',
    type: 'image/jpeg',
    fields: { ...ENTRY, ...fields },
  });
const entriesOf = async (admin) => (await admin.ok.get('C/expenses')).items;
const receiptOf = async (admin, { id }) => (await admin.get(`C/expenses/${id}/receipt`)).bytes;

test('the statement sums each category over the period, first and last day included', async () => {
  const { admin } = await server.addCommunity();
  for (const [date, amount, category] of [
    ['2027-03-31', 1, 'PTA行事'],
    ['2027-04-01', 999_999_999, 'PTA行事'],
    ['2027-06-01', 999_999_999, 'ｐｔａ　行事 '],
    ['2027-07-01', 999_999_999, 'PTA行事'],
    ['2028-03-31', 800, '雑費'],
    ['2028-04-01', 2, '雑費'],
  ])
    await admin.ok.post('C/expenses', { date, amount, category });
  await (await server.addCommunity()).admin.ok.post('C/expenses', ENTRY);

  const { categories, total } = await admin.ok.get('C/statement?from=2027-04-01&to=2028-03-31');
  assert.deepEqual(
    categories.map(({ category, subtotal, expenses }) => [
      category,
      subtotal,
      expenses.map(({ date }) => date),
    ]),
    [
      ['PTA行事', 2_999_999_997, ['2027-04-01', '2027-06-01', '2027-07-01']],
      ['雑費', 800, ['2028-03-31']],
    ],
  );
  assert.equal(total, 3_000_000_797);
  assert.equal((await admin.ok.get('C/statement?from=2020-01-01&to=2020-01-01')).total, 0);
  assertRefused(await admin.get('C/statement?from=2027-04-02&to=2027-04-01'), 400, 'bad_input');

  const first = await admin.ok.get('C/expenses?from=2027-04-01&to=2028-03-31&limit=3');
  const rest = await admin.ok.get(`C/expenses?from=2027-04-01&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ date }) => date),
    ['2028-03-31', '2027-07-01', '2027-06-01', '2027-04-01'],
  );
});

test('amounts and dates are read as people type them', async () => {
  const { admin } = await server.addCommunity();
  for (const amount of ['1200', ' １，２００円', '￥1,200-', '\\1、200', '1200 Yen']) {
    const saved = await admin.ok.post('C/expenses', { ...ENTRY, amount, date: '２０２７年４月１日' });
    assert.deepEqual([saved.amount, saved.date], [1200, '2027-04-01'], amount);
  }
});

test('a bad entry is refused whole, receipt and all', async () => {
  const { admin } = await server.addCommunity();
  const amounts = [0, -1, 1.5, 1e9, '', '-5', '1.200', '12,00', '1e3', '千円', null, true];
  for (const change of [
    ...amounts.map((amount) => ({ amount })),
    { date: '2027-02-29' },
    { category: ' ' },
  ]) {
    const reply = await admin.post('C/expenses', { ...ENTRY, ...change });
    assertRefused(reply, 400, 'bad_input');
    assert.deepEqual(Object.keys(reply.body.error.fields), Object.keys(change));
  }
  assertRefused(await admin.post('C/expenses', withReceipt(photo, { amount: 0 })), 400, 'bad_input');
  for (const notPhoto of ['<svg xmlns="http://www.w3.org/2000/svg"/>', photo.subarray(0, 20)])
    assertRefused(await admin.post('C/expenses', withReceipt(notPhoto)), 400, 'photo_unreadable');
  assert.deepEqual(await entriesOf(admin), []);
  assert.equal(await usedBytes(admin), 0);
});

test('a receipt is kept upright, at most 1,600 px wide and without its location', async () => {
  const { admin } = await server.addCommunity();
  const stored = async (image) =>
    receiptOf(admin, await admin.ok.post('C/expenses', withReceipt(await image.toBuffer())));
  const sizeOf = async (image) => (await sharp(await stored(image)).metadata()).autoOrient;
  assert.deepEqual(await sizeOf(blankPhoto(3200, 2400).png()), { width: 1600, height: 1200 });
  assert.deepEqual(await sizeOf(blankPhoto(1000, 2000).withMetadata({ orientation: 6 })), {
    width: 1600,
    height: 800,
  });
  assert.deepEqual(await sizeOf(blankPhoto(800, 3000)), { width: 800, height: 3000 });
  assert.ok(!(await stored(photoWithLocation())).includes(PLACE));
});

test('a correction changes only what it names, and removing a receipt or entry frees its space', async () => {
  const { admin } = await server.addCommunity();
  const expense = await admin.ok.post('C/expenses', withReceipt(photo));
  const path = `C/expenses/${expense.id}`;
  assert.deepEqual(await admin.ok.patch(path, { amount: 1500 }), { ...expense, amount: 1500, revision: 2 });
  assert.equal((await admin.ok.patch(path, { removeReceipt: true })).receipt, null);
  assertRefused(await admin.get(`${path}/receipt`), 404, 'not_found');
  assert.equal(await usedBytes(admin), 0);

  await admin.ok.patch(path, withReceipt(photo, { amount: 1500 }));
  assert.equal(await usedBytes(admin), photo.length);
  await admin.ok.delete(path);
  assertRefused(await admin.get(path), 404, 'not_found');
  assert.equal(await usedBytes(admin), 0);
  const log = await loggedBy(admin);
  const { date, category } = ENTRY;
  assert.deepEqual(
    [log[0], log[1], log.at(-1)],
    [
      ['expense_added', { date, category, amount: 1200 }],
      ['expense_corrected', { date, category, amount: 1500, earlier: 1200 }],
      ['expense_deleted', { date, category, amount: 1500 }],
    ],
  );
});

test("a new receipt may use the old one's space, and when it does not fit nothing changes", async () => {
  const { id, admin } = await server.addCommunity();
  await setStorageLimit(server.db, id, photo.length);
  const path = `C/expenses/${(await admin.ok.post('C/expenses', withReceipt(photo))).id}`;
  const replaced = await admin.ok.patch(path, withReceipt(photo));
  const larger = withReceipt(await blankPhoto(800, 600).toBuffer(), { amount: 1 });
  assertRefused(await admin.patch(path, larger), 413, 'storage_full');
  assertRefused(await admin.post('C/expenses', withReceipt(photo)), 413, 'storage_full');
  assert.deepEqual(await entriesOf(admin), [replaced]);
  assert.deepEqual(await receiptOf(admin, replaced), photo);
});

test('an entry sent again is counted once', async () => {
  const { admin } = await server.addCommunity();
  await Promise.all(
    [1, 2, 3].map(() => admin.ok.post('C/expenses', withReceipt(photo, { clientId: 'once' }))),
  );
  assert.deepEqual(
    (await entriesOf(admin)).map(({ amount, memo }) => [amount, memo]),
    [[1200, 'コピー用紙']],
  );
  assert.equal(await usedBytes(admin), photo.length);
});

test("entries and receipts are for their own community's administrators", async () => {
  const { admin, addMember } = await server.addCommunity();
  const [member, { admin: outsider }] = [await addMember(), await server.addCommunity()];
  const expense = await admin.ok.post('C/expenses', withReceipt(photo));
  const path = `C/expenses/${expense.id}`;
  for (const [method, ...call] of [
    ['get', path],
    ['get', `${path}/receipt`],
    ['patch', path, { amount: 1 }],
    ['delete', path],
  ]) {
    assertRefused(await member[method](...call), 403, 'admin_only');
    assertRefused(await outsider[method](...call), 404, 'not_found');
  }
  for (const list of ['C/expenses', 'C/statement?from=2027-04-01&to=2028-03-31'])
    assertRefused(await member.get(list), 403, 'admin_only');
  for (const door of ['files', 'attachments'])
    assertRefused(await member.get(`C/${door}/${expense.receiptKey}`), 404, 'not_found');
});

test('nothing from an older revision undoes a correction', async () => {
  const { admin } = await server.addCommunity();
  const entry = { ...ENTRY, amount: 800, clientId: 'first' };
  const { id, revision } = await admin.ok.post('C/expenses', entry);
  const url = `C/expenses/${id}`;
  const corrected = await admin.ok.patch(url, { amount: 8000, revision });
  assert.deepEqual(await admin.ok.patch(url, { amount: 8000, revision }), corrected);
  assertRefused(await admin.patch(url, { memo: '追記', revision }), 409, 'stale');
  assertRefused(await admin.patch(url, withReceipt(photo, { amount: 8000, revision })), 409, 'stale');
  assertRefused(await admin.delete(`${url}?revision=${revision}`), 409, 'stale');
  assertRefused(await admin.post('C/expenses', entry), 409, 'expense_already_recorded');
  assert.deepEqual(await entriesOf(admin), [corrected]);
});

test('a receipt that is sent again is no further change', async () => {
  const { admin } = await server.addCommunity();
  const { id, revision } = await admin.ok.post('C/expenses', ENTRY);
  const form = withReceipt(photo, { revision, receiptClientId: randomUUID() });
  const saved = await admin.ok.patch(`C/expenses/${id}`, form);
  assert.deepEqual(await admin.ok.patch(`C/expenses/${id}`, form), saved);
  assert.equal(await usedBytes(admin), saved.receipt.sizeBytes);
});

test("a period's expenses come as CSV, with amounts as numbers and what was typed as text", async () => {
  const { admin } = await server.addCommunity();
  await admin.ok.post('C/expenses', withReceipt(photo, { memo: '=SUM(A1)' }));
  await admin.ok.post('C/expenses', { ...ENTRY, date: '2027-04-11' });
  const { bytes } = await admin.get('C/expenses.csv?from=2027-04-01&to=2027-04-10');
  assert.deepEqual(String(bytes).split('\r\n'), [
    '\uFEFF"Date","Category","Amount in yen","Memo","Receipt"',
    `"2027-04-10","消耗品費",1200,"'=SUM(A1)","Yes"`,
    '',
  ]);
  assert.equal((await loggedBy(admin)).at(-1)[0], 'expenses_exported');
});
