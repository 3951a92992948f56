import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, checkScreen, field, startApp, tab, text } from './support/index.js';

const app = await startApp();
const { admin, id, addMember } = await app.addCommunity();

for (const width of [390, 1280]) {
  test(`tabs have addresses, and reload and back work, at ${width} px`, async () => {
    const page = await app.open(admin, 'C', { width });
    await tab(page, 'ファイル').click();
    await page.waitForURL(`**/c/${id}/files`);
    await tab(page, 'その他').click();
    await page.waitForURL(`**/c/${id}/more`);
    await page.goBack();
    await tab(page, 'ファイル', true).waitFor();
    await page.reload();
    await tab(page, 'ファイル', true).waitFor();
    await page.goBack();
    await tab(page, 'ホーム', true).waitFor();
    await checkScreen(page, 'shell');
  });
}

test('language and theme follow the device', async () => {
  const page = await app.open(admin, 'C', { locale: 'en-US', colorScheme: 'dark' });
  await tab(page, 'Home', true).waitFor();
  const ground = await page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);
  assert.equal(ground, 'rgb(10, 10, 10)');
  assert.equal(await page.getAttribute('html', 'lang'), 'en');
  await checkScreen(page, 'shell-english');
});

test('an unknown address says so, and leads back to the start', async () => {
  const page = await app.open(admin, '/no/such/page');
  await text(page, 'ページが見つかりません').waitFor();
  await checkScreen(page, 'not-found');
  await button(page, '最初の画面に戻る').click();
  await button(page, /さくら小学校PTA/).waitFor();
});

test('closing a sheet asks before it drops what was typed', async () => {
  const page = await app.open(admin, 'C/files');
  const sheet = page.getByRole('dialog');
  await button(page, 'フォルダーを作成').first().click();
  await button(sheet, '閉じる').click();
  await sheet.waitFor({ state: 'detached' });

  await button(page, 'フォルダーを作成').first().click();
  await field(page, 'フォルダー名').fill('総会資料');
  await button(sheet, '閉じる').click();
  await button(page, '入力を続ける').click();
  assert.equal(await field(page, 'フォルダー名').inputValue(), '総会資料');
  await page.keyboard.press('Escape');
  await button(page, '破棄する').click();
  await sheet.first().waitFor({ state: 'detached' });
});

test('so does reloading a half-filled form', async () => {
  const page = await app.open(admin, 'C/accounts/new');
  await field(page, '金額（円）').click();
  await page.keyboard.type('1200');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => window.location.reload()));
  await (await asked).dismiss();
  assert.equal(await field(page, '金額（円）').inputValue(), '1200');
});

test('a page about someone who has left says so, and offers no retry', async () => {
  const leaver = await addMember();
  await admin.ok.delete(`C/members/${leaver.id}`);
  const page = await app.open(admin, `C/members/${leaver.id}`);
  await text(page, '削除や退会などにより').waitFor();
  assert.equal(await page.getByRole('main').getByRole('button').count(), 1);
  await checkScreen(page, 'member-gone');
});
