import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { sheetsOf } from '../server/features/exports/testing.js';
import { labelled, postOf } from '../server/features/posts/testing.js';
import {
  addSchool,
  cellsOf,
  choose,
  fillIn,
  question,
  recordsOf,
} from '../server/features/results/testing.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, control, eventually, field, startApp, text } from './support/index.js';

process.env.TZ = 'America/Los_Angeles';
const app = await startApp();

const HEADER = '\ufeff"名前","グループ","回答","コメント","回答日時"\r\n';

const pick = (scope, name, role = 'radio') => control(scope, role, name).click();
const linesOf = (rows) => rows.slice(1).map((row) => row.join('|').replace(/\d{4}-[-\d: ]+/, 'TIME'));

async function sendCsv(admin, post) {
  const page = await app.open(admin, `C/posts/${post.id}`, { timezoneId: 'Europe/London' });
  return savedBy(button(page, 'CSVを送る'));
}

test('acceptance 6: a safety check with custom options exports one row a responder, Japanese intact', async () => {
  const { admin, inB, addMember, publish } = await addSchool(app);
  const post = await publish({
    type: 'safety',
    title: '4/10 総会の出欠',
    options: labelled('無事', '避難所にいる'),
  });
  await choose(await addMember({ name: '髙橋 花子', groups: ['A'] }), post, '無事', '遅れます\n"10時",頃');
  await choose(inB, post, '避難所にいる');
  await app.db.run(`UPDATE responses SET updated_at = '2027-03-31T15:30:00Z' WHERE post_id = $1`, [post.id]);

  const { name, bytes } = await sendCsv(admin, post);
  assert.match(name, /^4_10 総会の出欠_\d{4}-\d\d-\d\d\.csv$/);
  assert.equal(bytes.subarray(0, 4).toString('hex'), 'efbbbf22');
  assert.equal(
    String(bytes),
    `${HEADER}"髙橋 花子","A","無事","遅れます\n""10時"",頃","2027-04-01 00:30:00"\r\n` +
      '"馬場","B","避難所にいる",,"2027-04-01 00:30:00"\r\n',
  );
  assert.deepEqual(
    recordsOf(bytes).map((record) => record.length),
    [5, 5, 5],
  );
});

test('text that looks like a formula is unchanged on screen, and defused in the saved file', async () => {
  const risky = [...'=+-@＝＋－＠\t\r'].map((sign, place) => `${sign}1+${place}`);
  const { admin, addMember } = await app.addCommunity({ groups: risky });
  const post = await admin.ok.post('C/posts', postOf({ type: 'survey', options: labelled(...risky) }));
  for (const words of risky)
    await choose(await addMember({ name: words, groups: [words] }), post, words, words);

  const page = await app.open(admin, `C/posts/${post.id}/results`);
  const { bytes } = await savedBy(button(page, 'CSVを送る'));
  assert.deepEqual(
    linesOf(recordsOf(bytes)),
    risky.map((words) => `${`'${words}|`.repeat(4)}TIME`),
  );
  await button(page, 'その他の出力').click();
  await page.getByRole('cell', { name: '=1+0', exact: true }).nth(3).waitFor();
  assert.doesNotMatch(await page.innerText('body'), /'/);
});

test('an anonymous vote saves its answers alone, the same in whatever order people voted', async () => {
  const { admin, inA, inB, A, publish } = await addSchool(app);
  await admin.ok.patch(`C/groups/${A}`, { name: '会計' });
  for (const voters of [
    [inA, inB],
    [inB, inA],
  ]) {
    const post = await publish({ type: 'vote', anonymous: true });
    for (const voter of voters) await choose(voter, post, voter === inA ? '反対' : '賛成');
    await admin.ok.post(`C/posts/${post.id}/close`);
    assert.equal(String((await sendCsv(admin, post)).bytes), `${HEADER},,"賛成",,\r\n,,"反対",,\r\n`);
  }
});

test('the options sheet previews and saves every table, as CSV and as a workbook', async () => {
  const { admin, inA, B, addMember, publish } = await addSchool(app);
  const post = await publish({ type: 'survey', multiSelect: true, options: labelled('午前', '午後') });
  await choose(inA, post, '午前');
  await choose(await addMember({ name: '千葉', groups: ['A', 'B'] }), post, ['午後', '午前']);
  await admin.ok.patch(`C/groups/${B}`, { name: '1-2' });
  const page = await app.open(admin, `C/posts/${post.id}/results`);
  await button(page, 'その他の出力').click();
  const sheet = page.getByRole('dialog');
  async function saves(lines, label = 'CSVで出力', readFile = recordsOf) {
    await text(sheet, `全${lines.length}行`).waitFor();
    assert.deepEqual(linesOf(await readFile((await savedBy(button(sheet, label))).bytes)), lines);
  }

  await pick(sheet, '対象者全員');
  await pick(sheet, '選択肢ごとに1/0の列を付ける', 'switch');
  await saves([
    '青木|A|午前||TIME|1|0',
    '千葉|A; 1-2|午前; 午後||TIME|1|1',
    '馬場|1-2|未回答||||',
    '山田 会長||未回答||||',
  ]);
  await text(sheet, '7列あります').waitFor();
  await checkScreen(page, 'export-sheet');
  await pick(sheet, '未回答者');
  await saves(['馬場|1-2|未回答||', '山田 会長||未回答||']);
  await pick(sheet, '集計表');
  await saves([
    '全体|4|2|2|50|2|1|1',
    'A|2|2|0|100|2|1|1',
    '1-2|2|1|1|50|1|1|1',
    'グループなし|1|0|1|0|0|0|0',
  ]);

  await pick(sheet, '対象者全員');
  await pick(sheet, 'グループで絞り込む', 'switch');
  assert.ok(await button(sheet, 'CSVで出力').isDisabled());
  await pick(sheet, '1-2', 'checkbox');
  await saves(['千葉|A; 1-2|午前; 午後||TIME|1|1', '馬場|1-2|未回答||||'], 'Excelで出力', cellsOf);
  await checkScreen(page, 'export-groups');
});

test('class sheets are one export, and the sheet remembers the columns that were added', async () => {
  const { admin, inA, inB, addChild, publishForm } = await addSchool(app);
  const child = ({ householdId }, name, reading, number, groups) =>
    addChild({ householdId, name, reading, number, groups });
  const yui = await child(inA, '結', 'ゆい', 2, ['A', 'B']);
  await child(inB, '杏', 'あん', 1, ['B']);
  await admin.ok.post('C/extra-columns', { name: '住所' });
  const post = await publishForm([question('出欠', 'single', '出席', '欠席'), question('人数', 'number')], {
    answerPer: 'child',
  });
  await fillIn(inA, post, yui.id, ['出席', 2]);
  const page = await app.open(admin, `C/posts/${post.id}/results`);
  const sheet = page.getByRole('dialog');
  await button(page, 'その他の出力').click();
  await pick(sheet, '出席番号', 'checkbox');
  await sheet.getByRole('switch', { name: 'グループごとのシートにする' }).click();
  await sheet.getByRole('columnheader', { name: '出席番号' }).waitFor();

  await page.reload();
  await button(page, 'その他の出力').click();
  await pick(sheet, '対象者全員');
  await text(sheet, '全2行').waitFor();
  await checkScreen(page, 'export-class-sheets');
  const { name, bytes } = await savedBy(button(sheet, 'Excelで出力'));
  assert.match(name, /_対象者全員_グループ別\.xlsx$/);
  const sheets = await sheetsOf(bytes);
  assert.deepEqual([...sheets.keys()], ['A', 'B']);
  assert.deepEqual(linesOf(sheets.get('B')).slice(0, 2), ['杏|B|1|未回答|||', '結|A; B|2|出席|2||TIME']);
});

test('an announcement exports its read list, in the administrator’s language', async () => {
  const { admin, inB, A, B, publish } = await addSchool(app);
  const post = await publish({ title: 'Sports day', audienceGroupIds: [A, B] });
  await inB.ok.post(`C/posts/${post.id}/read`);
  const page = await app.open(admin, `C/posts/${post.id}`, { locale: 'en-US', width: 1280 });
  await button(page, 'Export the read list').click();
  await text(page, '2 rows').waitFor();
  await checkScreen(page, 'export-reads');
  const clipped = await page
    .getByRole('columnheader')
    .evaluateAll((all) => all.map(({ firstChild }) => firstChild.scrollWidth > firstChild.clientWidth));
  assert.deepEqual(clipped, [false, false, false, false]);
  const { name, bytes } = await savedBy(button(page, 'Export CSV'));
  assert.match(name, /^Sports day_[\d-]+_Read list\.csv$/);
  assert.deepEqual(linesOf(recordsOf(bytes)), ['馬場|B|Read|TIME', '青木|A|Unread|']);
});

test('a period’s results come as one zip from the More tab, and the log records it', async () => {
  const { admin, inA, publish } = await addSchool(app);
  await choose(inA, await publish({ type: 'vote', title: '予算案' }), '賛成');
  await publish({ type: 'recruitment', title: 'バザー係' });
  const page = await app.open(admin, 'C/more');
  await text(page, '結果の一括出力').click();
  await pick(page, '前年度');
  await text(page, 'この期間の結果はありません').waitFor();
  await field(page, '終了日').fill('2001-01-01');
  await text(page, '開始日以降の日付を選んでください。').waitFor();
  assert.ok(await button(page, 'ZIPで出力する').isDisabled());
  await pick(page, '今年度');
  await text(page, '対象の投稿 2件').waitFor();
  await checkScreen(page, 'export-period');

  const { name, bytes } = await savedBy(button(page, 'ZIPで出力する'));
  const files = unzipSync(bytes);
  assert.match(name, /^集計結果_\d{4}-04-01_\d{4}-03-31\.zip$/);
  assert.deepEqual(Object.keys(files).sort(), [
    '000_投稿一覧.csv',
    '001_予算案_回答一覧.csv',
    '001_予算案_集計表.csv',
    '002_バザー係_応募者一覧.csv',
    '002_バザー係_集計表.csv',
  ]);
  assert.deepEqual(linesOf(recordsOf(files['001_予算案_回答一覧.csv'])), ['青木|A|賛成||TIME']);
  await text(await app.open(admin, 'C/log'), 'の結果を一括出力しました').waitFor();
});

test('a slow export shows its progress, and one that fails says so and saves nothing', async () => {
  const { admin, publish } = await addSchool(app);
  const post = await publish({ type: 'vote' });
  const page = await app.open(admin, `C/posts/${post.id}/results`, { serviceWorkers: 'block' });
  const saved = [];
  const held = [];
  page.on('download', (download) => saved.push(download));
  await page.route('**/results.csv*', (route) => held.push(route), { times: 1 });
  await button(page, 'CSVを送る').click();
  await page.getByRole('progressbar', { name: 'ダウンロード中' }).waitFor();
  await (await eventually(() => held[0])).abort();
  await text(page, 'サーバーに接続できません').waitFor();

  assert.equal(String((await savedBy(button(page, 'CSVを送る'))).bytes), HEADER);
  assert.equal(saved.length, 1);
});
