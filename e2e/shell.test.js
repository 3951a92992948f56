import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, checkScreen, startApp, tab, text } from './support/index.js';

const app = await startApp();
const { admin, id } = await app.addCommunity();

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
