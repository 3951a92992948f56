import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupIdsOf, groupsOf, listedNames } from '../server/features/members/testing.js';
import {
  button,
  checkbox,
  checkScreen,
  field,
  radio,
  startApp,
  tab,
  text,
  untilCaughtUp,
} from './support/index.js';
import { goOn, startYear } from './support/newYear.js';
import { dialog } from './support/posts.js';

const app = await startApp();
const CLASSES = [1, 2, 3, 4, 5, 6].flatMap((year) => [`${year}年1組`, `${year}年2組`]);

test('a chair turns the year over and hands over the role', async () => {
  const { admin, groups, addMember } = await app.addCommunity({ groups: [...CLASSES, '役員'] });
  const graduate = await addMember({ name: '佐藤 一郎', groups: ['6年1組', '役員'] });
  const successor = await addMember({ name: '髙橋 花子', groups: ['6年2組', '3年1組'] });
  await addMember({ name: '鈴木 恵', groups: ['6年2組'] });
  await addMember({ name: '田中 誠', groups: ['2年1組'] });
  const page = await app.open(admin, 'C/new-year');
  await checkbox(page, '役員').waitFor();
  await checkScreen(page, 'new-year-1');

  await goOn(page, '2/5');
  await checkbox(page, '6年1組').click();
  await checkbox(page, '6年2組').click();
  await button(page, 'メンバーから選ぶ').click();
  await checkbox(dialog(page), '田中 誠').click();
  await checkScreen(page, 'new-year-people');
  await button(page, '完了').click();
  await button(page, /残る理由にしないグループ.*役員/).waitFor();
  await checkScreen(page, 'new-year-2');

  await goOn(page, '3/5');
  await checkScreen(page, 'new-year-3');
  await field(page, 'お知らせの本文').fill('4月10日までにお願いします。');

  await goOn(page, '4/5');
  await button(page, 'メンバーから選ぶ').click();
  await checkbox(dialog(page), '髙橋 花子').click();
  await button(page, '完了').click();
  await checkbox(page, '山田 会長').click();
  await checkScreen(page, 'new-year-4');

  await goOn(page, '5/5');
  await text(page, '退会する人：3人').waitFor();
  await button(page, '1人ずつ確認する').click();
  // Her younger child starts school this April, which no group shows yet.
  await checkbox(page, '鈴木 恵').click();
  await checkScreen(page, 'new-year-review');
  await button(page, '完了').click();
  await text(page, '退会する人：2人').waitFor();
  await checkScreen(page, 'new-year-5');
  assert.equal((await graduate.get('C/profile')).status, 200);

  const hers = await app.open(successor, 'C');
  await hers.getByRole('tab', { name: 'ホーム' }).waitFor();
  await startYear(page);
  await button(page, '保存してはじめる').click();
  await text(page, '4月10日までにお願いします。').waitFor();

  await text(hers, '今年度のグループを選び直してください').waitFor();
  await text(hers, '全員宛ての連絡だけが届きます').waitFor();
  await checkScreen(hers, 'new-year-choose');
  await checkbox(hers, '4年1組').click();
  await button(hers, '保存してはじめる').click();
  await hers.getByRole('tab', { name: 'ホーム' }).waitFor();

  const fourthYear = (await groupsOf(successor)).find(({ name }) => name === '4年1組');
  assert.notEqual(fourthYear.id, groups['4年1組']);
  assert.deepEqual(await groupIdsOf(successor), [fourthYear.id]);
  assert.deepEqual(await listedNames(successor, { role: 'admin' }), ['髙橋 花子']);
  assert.deepEqual(await listedNames(successor, { role: 'member' }), ['山田 会長', '鈴木 恵']);
});

test('choices outlast a reload, and an outdated preview is shown afresh, in English', async () => {
  const { admin, addMember } = await app.addCommunity({ groups: ['Under 10s', 'Under 12s'] });
  await addMember({ name: 'Ann', groups: ['Under 12s'] });
  const page = await app.open(admin, 'C/new-year', { locale: 'en-US' });
  await goOn(page, 'Step 2');
  await checkbox(page, 'Under 12s').click();
  await goOn(page, 'Step 3');
  await page.getByRole('switch', { name: 'Ask those who stay' }).click();
  await goOn(page, 'Step 4');
  await goOn(page, 'Step 5');
  await text(page, 'People who leave: 1').waitFor();
  await checkScreen(page, 'new-year-english');
  await page.reload();
  await text(page, 'People who leave: 1').waitFor();

  async function start() {
    await button(page, 'Start the new year').click();
    await button(page, 'Start').click();
  }
  await untilCaughtUp(page);
  await addMember({ name: 'Ben', groups: ['Under 12s'] });
  await start();
  await text(page, 'have changed since the preview').waitFor();
  await text(page, 'People who leave: 2').waitFor();
  assert.deepEqual(await listedNames(admin, { role: 'member' }), ['Ann', 'Ben']);
  await start();
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  assert.deepEqual(await listedNames(admin), ['山田 会長']);
});

test('leaders are handed over, the roster follows, and neither a lost reply nor an old draft starts a second year', async () => {
  const { admin, groups, addMember, addChild } = await app.addCommunity({ groups: ['5年1組', '6年1組'] });
  async function addParent(name, childName, group, fields) {
    const parent = await addMember({ name, ...fields });
    await addChild({ householdId: parent.householdId, name: childName, groups: [group] });
    return parent;
  }
  const graduate = await addParent('佐藤 一郎', '佐藤 空', '6年1組', { leads: ['6年1組'] });
  const successor = await addParent('森 愛', '森 陸', '5年1組');
  const deputy = await addMember({ name: '副会長', role: 'admin' });
  await admin.ok.post('C/join-links', { groupId: groups['5年1組'] });
  const deputys = await app.open(deputy, 'C/new-year');
  await goOn(deputys, '2/7');
  const hers = await app.open(graduate, 'C');

  const page = await app.open(admin, 'C');
  await tab(page, 'その他').click();
  await button(page, /年度更新/).click();
  for (const step of ['2/7', '3/7']) await goOn(page, step);
  await radio(page, '新しい名簿を取り込む').click();
  for (const step of ['4/7', '5/7']) await goOn(page, step);
  for (const step of ['4/7', '3/7']) {
    await page.evaluate(() => history.back());
    await page.getByRole('heading', { name: step }).waitFor();
    await page.waitForURL('**/new-year');
  }
  for (const step of ['4/7', '5/7', '6/7']) await goOn(page, step);
  await button(page, /^6年1組/).click();
  await checkbox(dialog(page), '森 愛').click();
  await checkScreen(page, 'new-year-leaders-sheet');
  await button(page, '完了').click();
  await checkScreen(page, 'new-year-leaders');
  await goOn(page, '7/7');
  for (const outcome of ['6年1組：森 愛', '引き継ぐQRコード：1件', 'クラスが未定になる子ども：1人'])
    await text(page, outcome).waitFor();

  await page.route('**/api/**/new-year', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await Promise.all([
    text(hers, '年度更新にともない、このコミュニティを卒業しました。').waitFor(),
    startYear(page),
  ]);
  await text(page, '山田 会長さんが新年度を開始しました').waitFor();
  assert.equal(await page.getByText('サーバーに接続できません').count(), 0);
  await checkScreen(page, 'new-year-started');
  await text(deputys, '新年度はすでに始まっています').waitFor();

  await button(page, '名簿の取り込みへ進む').click();
  await text(page, '最後に、新年度の名簿を取り込みます').waitFor();
  await page
    .getByRole('textbox')
    .fill(`学年,組,児童氏名,保護者氏名,メール\n6,1,森 陸,森 愛,${successor.email}`);
  await button(page, '内容を確認').click();
  await button(page, '取り込む').click();
  await page.waitForURL('**/members');
  const { id } = (await groupsOf(admin)).find(({ name }) => name === '6年1組');
  const { leadsGroupIds } = await successor.ok.get('C/profile');
  const { children } = await successor.ok.get('C/household');
  assert.deepEqual([leadsGroupIds, children.map(({ groupIds }) => groupIds)], [[id], [[id]]]);
  assert.equal((await admin.ok.get('C/new-year')).yearsBegun, 1);
});
