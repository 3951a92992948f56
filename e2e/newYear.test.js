import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupIdsOf, groupsOf, listedNames } from '../server/features/members/testing.js';
import { button, checkbox, checkScreen, field, startApp, text } from './support/index.js';
import { dialog } from './support/posts.js';

const app = await startApp();
const CLASSES = [1, 2, 3, 4, 5, 6].flatMap((year) => [`${year}年1組`, `${year}年2組`]);

async function goOn(page, nextStep) {
  await button(page, /^(次へ|Next)$/).click();
  await page.getByRole('heading', { name: nextStep }).waitFor();
}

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
  await button(page, 'この内容で新年度を開始').click();
  await button(page, '開始する').click();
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
  await addMember({ name: 'Ben', groups: ['Under 12s'] });
  await start();
  await text(page, 'have changed since the preview').waitFor();
  await text(page, 'People who leave: 2').waitFor();
  assert.deepEqual(await listedNames(admin, { role: 'member' }), ['Ann', 'Ben']);
  await start();
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  assert.deepEqual(await listedNames(admin), ['山田 会長']);
});
