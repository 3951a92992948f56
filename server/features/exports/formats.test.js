import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { wallClock } from '../../../domain/time.js';
import { startTestServer } from '../../testing/index.js';
import { labelled } from '../posts/testing.js';
import { addSchool, cellsOf, choose, recordsOf } from '../results/testing.js';
import { bulkClock } from '../../platform/tables/clock.js';
import { writeTable } from '../../platform/tables/file.js';

const server = await startTestServer();
after(server.close);

const SEED = 20270401;
const READERS = { csv: recordsOf, xlsx: cellsOf };

const TABLE = { title: '', name: 'Table', scope: [], madeAt: '', header: ['a', 'b', 'c'], proseColumn: 2 };
const written = async (items, format) =>
  buffer(await writeTable({ ...TABLE, items, rowOf: (row) => row }, format));
const partOf = (workbook, name = 'worksheets/sheet1') =>
  String(Buffer.from(unzipSync(workbook)[`xl/${name}.xml`]));

const awkward = fc.constantFrom(
  ...'",;\r\n\t =+-@＝＋－＠\'<>&\\\ufeff\uffff\x01髙𠮷神',
  '\r\n',
  '_x000A_',
  '&amp;',
  ']]>',
);
const anyText = fc
  .array(fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 3 })), { maxLength: 8 })
  .map((parts) => parts.join('').replaceAll('\0', ''))
  .filter(Boolean);
const anyRows = fc.array(fc.tuple(anyText, anyText, anyText), { maxLength: 5 });

test('any text comes back whole from a CSV, behind an apostrophe if it looked like a formula', () =>
  fc.assert(
    fc.asyncProperty(anyRows, async (rows) => {
      assert.deepEqual(
        recordsOf(await written(rows, 'csv')).slice(1),
        rows.map((row) => row.map((cell) => cell.replace(/^[-=+@＝＋－＠\t\r]/, "'$&"))),
      );
    }),
    { seed: SEED, numRuns: 300 },
  ));

test('any text comes back whole from a workbook', () =>
  fc.assert(
    fc.asyncProperty(anyRows, async (rows) => {
      assert.deepEqual((await cellsOf(await written(rows, 'xlsx'))).slice(1), rows);
    }),
    { seed: SEED, numRuns: 100 },
  ));

test('a workbook keeps text as text and counts as numbers, over many batches', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => ['1-2', index % 2 ? '=1+1' : '007', index]);
  assert.deepEqual((await cellsOf(await written(rows, 'xlsx'))).slice(1), rows);
});

test('a workbook’s rows are tall enough for their text, however late the first long comment comes', async () => {
  const comments = [...Array(200).fill(null), '一行', '遅れます\n10時頃', 'あ'.repeat(80), 'あ'.repeat(500)];
  const sheet = partOf(
    await written(
      comments.map((comment) => ['青木', 1, comment]),
      'xlsx',
    ),
  );
  assert.deepEqual(sheet.match(/(?<= width=")\d+/g), ['12', '12', '48']);
  assert.deepEqual(sheet.match(/(?<= ht=")\d+/g).slice(-4), ['18', '36', '72', '396']);
});

test('every printed page of a workbook has the header row, and the title and group as they were typed', async () => {
  const { admin, A, publish } = await addSchool(server);
  await admin.ok.patch(`C/groups/${A}`, { name: 'R&D' });
  const post = await publish({ type: 'survey', title: 'Q&A <1>' });
  const { bytes } = await admin.get(`C/posts/${post.id}/results.xlsx?table=unanswered&groupIds=${A}`);
  const [, head] = partOf(bytes).match(/<oddHeader>([^<]*)<\/oddHeader>/);
  assert.equal(
    head.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
    '&L&BQ&&A <1>&RNot answered R&&D',
  );
  assert.deepEqual(partOf(bytes, 'workbook').match(/'Not answered'![^<]+/g), [
    "'Not answered'!$A$1:$E$2",
    "'Not answered'!$1:$1",
  ]);
});

test('timestamps are right in every hour of a year, also where the clocks change', () => {
  for (const zone of ['Asia/Tokyo', 'America/New_York', 'Australia/Lord_Howe']) {
    const [quick, plain] = [bulkClock(zone), wallClock(zone)];
    for (let instant = Date.UTC(2027, 0); instant < Date.UTC(2028, 0); instant += 3_599_999)
      assert.equal(quick(instant), plain(instant));
  }
});

const LABELS = ['月', '火', '水'];
const anyStory = fc.record({
  aimedAt: fc.subarray(['A', 'B']),
  isClosed: fc.boolean(),
  people: fc.array(
    fc.record({
      groups: fc.subarray(['A', 'B']),
      labels: fc.shuffledSubarray(LABELS),
      later: fc.constantFrom('stays', 'moves', 'leaves'),
    }),
    { minLength: 3, maxLength: 7 },
  ),
});

test('every export’s totals equal the tally', () =>
  fc.assert(
    fc.asyncProperty(anyStory, async ({ aimedAt, isClosed, people }) => {
      const school = await addSchool(server);
      const audienceGroupIds = aimedAt.length > 0 ? aimedAt.map((name) => school.groups[name]) : undefined;
      const post = await school.publish({
        type: 'survey',
        multiSelect: true,
        options: labelled(...LABELS),
        audienceGroupIds,
      });
      const given = [];
      for (const { groups, labels, later } of people) {
        const person = await school.addMember({ groups });
        if ((await choose(person, post, labels)).status === 200) given.push(labels);
        if (later === 'moves') await school.move(person, []);
        if (later === 'leaves') await school.remove(person);
      }
      if (isClosed) await school.close(post);

      const { responders, audienceSize, options } = await school.read(post, 'tally');
      const counts = LABELS.map((label) => given.filter((labels) => labels.includes(label)).length);
      assert.deepEqual([responders, options.map(({ count }) => count)], [given.length, counts]);
      const sums = (rows) =>
        LABELS.map((_, place) => rows.reduce((sum, row) => sum + Number(row[5 + place]), 0));

      for (const [format, readFile] of Object.entries(READERS)) {
        async function rowsOf(table) {
          const { bytes } = await school.admin.get(
            `C/posts/${post.id}/results.${format}?optionColumns=true&table=${table}`,
          );
          return (await readFile(bytes)).slice(1);
        }
        const [answers, everyone, unanswered, reads, [total]] = await Promise.all(
          ['answers', 'everyone', 'unanswered', 'reads', 'summary'].map(rowsOf),
        );
        assert.deepEqual([answers.length, sums(answers)], [responders, counts]);
        assert.deepEqual([everyone.length, sums(everyone)], [audienceSize, counts]);
        assert.deepEqual([unanswered.length, reads.length], [audienceSize - responders, audienceSize]);
        assert.deepEqual([...total.slice(1, 3), ...total.slice(5, 8)].map(Number), [
          audienceSize,
          responders,
          ...counts,
        ]);
      }
    }),
    { seed: SEED, numRuns: 8 },
  ));
