import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { recordsOf } from '../server/features/results/testing.js';
import { householdsIn } from '../server/features/roster/testing.js';
import { fixturePath, schoolRoster, sheetData, workbookOf } from '../server/roster/testing.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkbox, checkScreen, field, radio, startApp, tab, text } from './support/index.js';
import { goOn, startYear } from './support/newYear.js';
import { dialog } from './support/posts.js';

const app = await startApp();

const row = (page, name) => page.getByRole('group', { name });
const chooseRoster = (page, file) => chooseFile(button(page, /名簿ファイルを選ぶ/), file);
const csv = (content) => ({ name: '名簿.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

const openNewYear = (page) => page.goto(page.url().replace(/invites$/, 'new-year'));

/** From Home, saves the directory and gives its rows. */
async function savedDirectory(page) {
  await tab(page, 'その他').click();
  await button(page, /^招待/).click();
  await button(page, 'まとめて招待').click();
  await button(page, '今の名簿を出力する').click();
  return recordsOf((await savedBy(button(dialog(page), /CSV/))).bytes);
}

test('a roster is previewed, imported with progress, and invites nobody the second time', async () => {
  const { admin } = await app.addCommunity({ groups: ['1年1組'] });
  const page = await app.open(admin, 'C/invites');
  await button(page, 'まとめて招待').click();
  await chooseRoster(page, { name: '名簿.csv', mimeType: 'text/csv', buffer: Buffer.from('氏名,メール') });
  await text(page, '取り込む人が見つかりませんでした').waitFor();
  await checkScreen(page, 'roster-source');

  await chooseRoster(page, fixturePath('with-problems.csv'));
  await text(row(page, '伊藤 薫'), /4行目：.*固定電話/).waitFor();
  await checkScreen(page, 'roster-problems');
  await button(page, '戻る').click();

  await chooseRoster(page, fixturePath('as-kept.xlsx'));
  await text(row(page, '髙橋 花子'), '4、7行目').waitFor();
  await checkScreen(page, 'roster-preview');
  await button(page, /新しいグループ 2件/).click();
  await page.getByRole('checkbox', { name: '3年2組' }).click();
  await checkScreen(page, 'roster-groups');
  await button(page, '完了').click();
  await text(page, '1件はメンバーが自分で選べます').waitFor();
  assert.deepEqual((await admin.ok.get('C/invites')).items, []);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  let mails = 0;
  app.gateways.intercept = ({ to }) => to.includes('@') && ++mails === 2 && held;
  await button(page, '取り込んで3人を招待').click();
  await text(page, '招待を送信中（2 / 3件）').waitFor();
  await checkScreen(page, 'roster-progress');
  release();
  await text(page, '招待を送信中').waitFor({ state: 'detached' });
  assert.deepEqual(
    (await admin.ok.get('C/groups')).items.map(({ selfJoin }) => selfJoin),
    [false, true, false],
  );

  await button(page, 'まとめて招待').click();
  await chooseRoster(page, fixturePath('excel-shift-jis.csv'));
  assert.ok(await button(page, '変更はありません').isDisabled());
});

test('pasted cells can have their columns reassigned', async () => {
  const { admin, addMember } = await app.addCommunity();
  const member = await addMember();
  const page = await app.open(admin, 'C/invites/import', { locale: 'en-US' });
  await field(page, 'Or paste a list').fill(
    `Duty\tName\tMail\nLibrary\tAna Lima\tana@example.com\nLibrary\tIchiro\t${member.email}`,
  );
  await button(page, 'Preview').click();
  await button(page, /Not used: Duty/).click();
  await button(row(page, 'Duty'), 'Not used').click();
  await page.getByRole('radiogroup', { name: 'Duty' }).getByRole('radio', { name: 'Groups' }).click();
  await checkScreen(page, 'roster-columns');
  await button(page, 'Apply').click();
  await dialog(page).waitFor({ state: 'detached' });
  await checkScreen(page, 'roster-english');
  await button(page, 'Import and invite 1 person').click();
  await page.waitForURL('**/invites');
  await text(row(page, 'Ana Lima'), 'Library').waitFor();
  assert.equal((await member.ok.get('C/profile')).groupIds.length, 1);
});

test('several sheets are imported together, with a block that is written only once', async () => {
  const { admin } = await app.addCommunity({ groups: ['1班', '2班'] });
  const sheet = (name, ...rows) => ({ name, xml: sheetData(['班', '世帯主', '電話'], ...rows) });
  const workbook = workbookOf([
    sheet('東', ['1', '山本', '090-2222-0001'], ['', '中村', '090-2222-0002 / 090-2222-0003']),
    sheet('西', ['2', '加藤', '090-2222-0004']),
    { name: '会計', xml: sheetData(['会費', '3000']) },
  ]);
  const page = await app.open(admin, 'C/invites/import');
  await chooseRoster(page, { name: '名簿.xlsx', mimeType: 'application/zip', buffer: Buffer.from(workbook) });
  await button(page, /3枚中2枚/).click();
  await checkbox(page, 'すべて').click();
  await button(page, '反映する').click();
  await text(dialog(page), '「会計」は「東」と見出しが違います').waitFor();
  await checkScreen(page, 'roster-sheets');
  await checkbox(page, '会計').click();
  await button(page, '反映する').click();
  await dialog(page).waitFor({ state: 'detached' });
  await page.getByRole('switch', { name: '上の行と同じにする' }).click();
  await text(row(page, '中村'), '1班').waitFor();
  await text(row(page, '中村'), '090-2222-0003 には送りません').waitFor();
  await checkScreen(page, 'roster-notes');
  await button(page, '3人に招待を送る').click();
  await page.waitForURL('**/invites');
  assert.deepEqual(
    (await admin.ok.get('C/invites')).items.map(({ displayName, groupNames }) => [
      displayName,
      ...groupNames,
    ]),
    [
      ['山本', '1班'],
      ['中村', '1班'],
      ['加藤', '2班'],
    ],
  );
});

test("a school's roster goes in, is corrected despite a stale preview and a lost reply, turns over a year and comes out", async () => {
  const community = await app.addCommunity();
  const { admin } = community;
  const first = schoolRoster(450, () => '');
  const page = await app.open(admin, 'C/invites/import');
  await chooseRoster(page, csv(first));
  await button(page, '取り込む').click();
  await page.waitForURL('**/invites');
  await button(page, 'まとめて招待').click();
  const corrected = first
    .replace(/^2,.*\n/m, '')
    .replace(/^1,1,1,/m, '1,1,2,')
    .replace(/(保護者 3,)$/m, '$1three@example.jp')
    .concat('\n451,2,,,森 陸,,森 愛,');
  await chooseRoster(page, csv(corrected));
  await text(page, '450世帯・大人450人・子ども450人').waitFor();
  await checkScreen(page, 'roster-summary');
  await radio(page, '変更 2').click();
  await text(row(page, '保護者 1'), 'グループ 1年1組 → 1年2組').waitFor();
  await text(row(page, '保護者 3'), '宛先 なし → three@example.jp').scrollIntoViewIfNeeded();
  await checkScreen(page, 'roster-changes');

  await radio(page, '要確認 1').click();
  await radio(row(page, '森 愛'), '2年3組').click();
  await checkScreen(page, 'roster-question');
  await button(page, '回答を反映する').dblclick();
  await button(page, '取り込んで1人を招待').waitFor();

  await button(page, /この名簿にいない方 2人/).click();
  await checkbox(page, /子ども：児童 2/).click();
  await page.getByRole('switch', { name: /最後の子どもが抜ける世帯/ }).click();
  await checkScreen(page, 'roster-missing');
  await button(page, '反映する').click();
  await text(page, '2人が退会します').waitFor();

  async function confirmImport() {
    await button(page, '取り込んで1人を招待').click();
    await text(dialog(page), '児童 2、保護者 2が名簿から外れ').waitFor();
    await button(dialog(page), '取り込む').click();
  }
  await community.addListed({ name: '南 優' });
  await confirmImport();
  await text(page, '確認のあとで名簿が変更された').waitFor();
  await button(page, /この名簿にいない方 3人/).waitFor();
  await page.route('**/roster/import', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await confirmImport();
  await text(page, 'サーバーに接続できません').waitFor();
  await confirmImport();
  await text(page, 'この名簿は取り込み済みです').waitFor();
  const households = await householdsIn(app, community);
  assert.deepEqual(
    [households.length, households[0], households.at(-1)],
    [451, '保護者 1 1年2組 / 児童 1 1年2組', '森 愛 2年3組 / 森 陸 2年3組'],
  );

  await openNewYear(page);
  await goOn(page, '2/6');
  await text(page, '選択中：6年1組、6年2組、6年3組').waitFor();
  await goOn(page, '3/6');
  await button(page, /1年1組 → 2年1組/).waitFor();
  await checkScreen(page, 'new-year-children');
  for (const step of ['4/6', '5/6', '6/6']) await goOn(page, step);
  for (const outcome of [
    '退会する人：75人',
    '卒業・退会する子ども：75人',
    '1年2組 → 2年2組（26人）',
    '保護者 3（4年1組）',
  ])
    await text(page, outcome).waitFor();
  await checkScreen(page, 'new-year-school');
  await startYear(page);

  const [heading, ...rows] = await savedDirectory(page);
  const cellsOf = (name) => rows.find((cells) => cells.includes(name))?.join();
  assert.equal(rows.filter((cells) => cells.some((cell) => /^(児童|森 陸)/.test(cell))).length, 375);
  assert.match(cellsOf('児童 1'), /2年2組/, heading.join());
  assert.match(cellsOf('森 陸'), /3年3組/);
  assert.equal(cellsOf('保護者 6'), undefined);
});

test("a neighbourhood's list keeps its addresses on request, and lists people on paper", async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, 'C/invites/import');
  await chooseRoster(page, fixturePath('neighbourhood.csv'));
  await button(page, /列の割り当て/).click();
  await checkbox(row(page, '住所'), '追加項目として保存').click();
  await checkScreen(page, 'roster-keep');
  await button(page, '反映する').click();
  await text(page, '保存する列：住所').waitFor();
  await text(row(page, '鈴木 次郎'), '「状態」が「退会」のため').waitFor();
  await checkScreen(page, 'roster-neighbourhood');
  await button(page, '取り込んで2人を招待').click();
  await page.waitForURL('**/invites');
  assert.match(String((await admin.get('C/members.csv')).bytes), /小林 トメ.*桜町1-2-4/);
});

test("a neighbourhood's 200 households, 80 with only a landline, go in, keep their blocks over a new year and come out", async () => {
  const { admin } = await app.addCommunity();
  const numberOf = (place) => `${place % 5 < 2 ? '03-3456' : '090-5555'}-${1000 + place}`;
  const list = Array.from({ length: 200 }, (_, place) => [
    `${1 + (place % 10)}班`,
    `住民 ${place}`,
    numberOf(place),
  ]);
  const page = await app.open(admin, 'C/invites/import');
  await chooseRoster(page, csv([['班', '世帯主', '電話番号'], ...list].join('\n')));
  await button(page, /列の割り当て/).click();
  await checkbox(row(page, '電話番号'), '追加項目として保存').click();
  await button(page, '反映する').click();
  await text(page, '保存する列：電話番号').waitFor();
  await button(page, '取り込んで120人を招待').click();
  await page.waitForURL('**/invites');

  await openNewYear(page);
  for (const step of ['2/5', '3/5', '4/5', '5/5']) await goOn(page, step);
  await text(page, 'アーカイブするグループ：0件').waitFor();
  await startYear(page);
  const rows = await savedDirectory(page);
  const missing = list.filter((given) => !rows.some((cells) => given.every((cell) => cells.includes(cell))));
  assert.deepEqual([missing, (await admin.ok.get('C/directory')).counts.byReach.paper], [[], 80]);
});

test('the directory is saved, imports back with no change, and prints a page for each class of 40', async () => {
  const { admin } = await app.addCommunity();
  const rows = schoolRoster(18 * 40, () => '').split('\n');
  const twoClasses = rows.filter((line, index) => index === 0 || /^\d+,1,[12],/.test(line));
  await admin.ok.post('C/roster/import', { text: twoClasses.join('\n') });
  const page = await app.open(admin, 'C/invites/import');
  await button(page, '今の名簿を出力する').click();
  const { name, bytes } = await savedBy(button(dialog(page), /Excel/));
  assert.match(name, /^名簿_\d{4}-\d\d-\d\d\.xlsx$/);

  await page.getByRole('switch', { name: /グループを選ぶ/ }).click();
  for (const group of ['1年1組', '1年2組']) await checkbox(page, group).click();
  await checkScreen(page, 'roster-export');
  await button(page, /クラス名簿を印刷/).click();
  const lists = page.frameLocator('#print-frame').locator('html:has(h1)');
  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${await lists.evaluate((root) => root.outerHTML)}`);
  assert.equal(await paper.locator('tbody tr').count(), 80);
  const pdf = await getDocumentProxy(new Uint8Array(await paper.pdf({ preferCSSPageSize: true })));
  assert.equal(pdf.numPages, 2);

  await button(dialog(page), '閉じる').click();
  await chooseRoster(page, { name, mimeType: 'application/zip', buffer: bytes });
  assert.ok(await button(page, '変更はありません').isDisabled());
});
