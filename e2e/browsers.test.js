import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText, getDocumentProxy } from 'unpdf';
import { savedBy } from './support/downloads.js';
import { button, eventually, startApp, tab, text } from './support/index.js';
import { destinationField, signInWithCode } from './support/signIn.js';

const app = await startApp();
const school = await app.addCommunity();
for (let entry = 1; entry <= 60; entry++)
  await school.admin.ok.post('C/expenses', {
    date: '2025-05-01',
    amount: entry,
    category: '雑費',
    memo: `item${entry}`,
  });

const ACCOUNTS = 'C/accounts?from=2025-04-01&to=2026-03-31';
const IN_LINE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148 Safari Line/14.21.0';

const cookiesOf = async (page) => (await page.context().cookies()).map(({ name }) => name).sort();

/** As Safari does it: while the app is closed. */
async function returnAfterErasure(page) {
  await page.goto(`${app.url}/favicon.png`);
  await page.evaluate(() => [localStorage, sessionStorage].forEach((area) => area.clear()));
  await page.goto(app.url);
}

test('a session outlives erased storage, but not a sign-out that the server never heard of', async () => {
  const page = await app.open(await school.addMember(), 'C');
  await eventually(async () => (await cookiesOf(page)).length === 2);
  await returnAfterErasure(page);
  await tab(page, 'その他').click();
  await button(page, /^アカウント/).click();
  await page.context().route('**/sign-out', (route) => route.abort());
  await button(page, 'ログアウト').click();
  await button(page.getByRole('dialog').last(), 'ログアウトする').click();
  await destinationField(page).waitFor();
  await returnAfterErasure(page);
  await destinationField(page).waitFor();
  assert.deepEqual(await cookiesOf(page), ['ccn_session']);
});

test('a shared computer is given no cookie', async () => {
  const page = await app.open(null);
  await page.getByRole('switch', { name: '共用のパソコンです' }).click();
  await signInWithCode(app, page, (await school.addMember()).email);
  await tab(page, 'その他').click();
  await button(page, /^アカウント/).waitFor();
  assert.deepEqual(await cookiesOf(page), []);
});

test('with site data blocked, the app starts and signs in', async () => {
  const page = await app.open(null, '/favicon.png', { serviceWorkers: 'block' });
  await page.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage'])
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('Access is denied for this document.', 'SecurityError');
        },
      });
  });
  await page.goto(app.url);
  await signInWithCode(app, page, (await school.addMember()).email);
  await tab(page, 'ホーム', true).waitFor();
});

test("in LINE's browser a file comes from an ordinary address, and printing says where it works", async () => {
  const page = await app.open(school.admin, ACCOUNTS, { userAgent: IN_LINE });
  const download = page.waitForEvent('download');
  const { name, bytes } = await savedBy(button(page, /CSV/));
  assert.match((await download).url(), /^http:.*\/api\/download-links\/[\w-]+\?openExternalBrowser=1$/);
  assert.match(name, /\.csv$/);
  assert.match(String(bytes), /item60/);
  await button(page, '会計報告書を作成').click();
  await text(page, '「ブラウザで開く」').waitFor();
});

test("a phone's browser prints the whole document and none of the app, without a frame", async () => {
  const page = await app.open(school.admin, ACCOUNTS, {
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
  });
  await page.evaluate(() => (window.print = () => (window.hasPrinted = true)));
  await button(page, '会計報告書を作成').tap();
  await page.waitForFunction(() => window.hasPrinted);
  assert.equal(page.frames().length, 1);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const printed = (await extractText(pdf, { mergePages: true })).text.normalize('NFKC');
  assert.equal(new Set(printed.match(/item\d+/g)).size, 60);
  assert.doesNotMatch(printed, /CSV/);
  assert.deepEqual((await pdf.getPage(2)).view.map(Math.round), [0, 0, 595, 842]);
  await button(page, '前の年度').tap();
  await page.locator('#print-sheet').waitFor({ state: 'detached' });
});
