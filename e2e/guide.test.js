import assert from 'node:assert/strict';
import { test } from 'node:test';
import catalogue from '../locales/ja/index.js';
import { button, checkScreen, control, startApp } from './support/index.js';
import { printedBy } from './support/printed.js';

const LONGEST_NAME = 'さくら小学校保護者会'.repeat(6);

const app = await startApp();
const { admin } = await app.addCommunity({ name: LONGEST_NAME });

const wordsIn = (entry) => (typeof entry === 'string' ? entry : Object.values(entry).flatMap(wordsIn));

test('More leads to the guide, past the service worker, and it quotes only words that the screens have', async () => {
  const page = await app.open(admin, 'C/more');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [guide] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, /管理者の手引き/).click(),
  ]);
  await control(guide, 'heading', '年度末：引き継ぐ').waitFor();
  await checkScreen(page, 'more-help');

  const onScreens = new Set(wordsIn(catalogue));
  const quoted = (await guide.innerText('main')).match(/(?<=「)[^」]+/g);
  assert.deepEqual(
    quoted.filter((words) => !onScreens.has(words)),
    [],
  );
});

test('the handout names the community and the server, on one A4 page in either language', async () => {
  for (const [locale, label, step] of [
    ['ja-JP', /配布用の案内を印刷/, '「読みました」を押して'],
    ['en-US', /Print a handout/, 'press “Mark as read”'],
  ]) {
    const page = await app.open(admin, 'C/more', { locale });
    const { words, pages } = await printedBy(page, label, `handout-${locale}`);
    assert.equal(pages, 1);
    for (const expected of [LONGEST_NAME, app.url, step]) assert.ok(words.includes(expected), expected);
    assert.doesNotMatch(words, /[a-z]\.[a-zA-Z]/, 'every word is in the download');
  }
});
