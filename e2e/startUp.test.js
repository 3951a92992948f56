import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, checkScreen, startApp, tab, text } from './support/index.js';
import { destinationField } from './support/signIn.js';

const app = await startApp();
const { admin } = await app.addCommunity();
await admin.ok.post('C/posts', { type: 'announcement', title: '運動会のお知らせ', audienceAll: true });

/** Opens the app while the scripts that match `pattern` cannot be downloaded, until `page.unrouteAll()`. */
async function openWithout(pattern, person, options) {
  const page = await app.open(person, '/favicon.png', { serviceWorkers: 'block', ...options });
  await page.route(pattern, (route) => route.abort());
  await page.goto(app.url);
  return page;
}

test('the feed shows without the other screens, and one that could not be fetched is tried again', async () => {
  const page = await openWithout(/\/later-/, admin);
  await text(page, '運動会のお知らせ').waitFor();
  await tab(page, 'チャット').click();
  await text(page, '読み込めませんでした').waitFor();
  await checkScreen(page, 'download-failed');
  await page.unrouteAll();
  await button(page, 'もう一度試す').click();
  await button(page, /全員/).waitFor();
});

test('the signed-in app is tried again after a failed download', async () => {
  const page = await openWithout(/\/SignedIn-/, admin);
  await text(page, '読み込めませんでした').waitFor();
  await page.unrouteAll();
  await button(page, 'もう一度試す').click();
  await text(page, '運動会のお知らせ').waitFor();
});

test('Japanese stands in until English can be downloaded, and what was typed stays', async () => {
  const page = await openWithout(/\/englishWords-/, null, { locale: 'en-US' });
  await button(page, '確認コードを送る').waitFor();
  await destinationField(page).fill('hanako@example.jp');
  await page.unrouteAll();
  await button(page, 'Send me a code').waitFor();
  assert.equal(await destinationField(page).inputValue(), 'hanako@example.jp');
});

test('the other screens are fetched before any is asked for', async () => {
  const page = await app.open(admin, 'C', { serviceWorkers: 'block' });
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/later-')),
  );
  await page.context().setOffline(true);
  await tab(page, 'その他').click();
  await button(page, /プロフィール/).waitFor();
});

test('the trimmed icon font has every icon on the screen', async () => {
  const page = await app.open(admin, 'C/more');
  await button(page, /プロフィール/).waitFor();
  const icons = page.locator('[style*="ionicons" i]').filter({ visible: true });
  await icons.nth(10).waitFor();
  // Each of the font's glyphs is a square, and the box drawn for a missing one is not.
  const isSquare = await icons.evaluateAll((all) =>
    all.map((icon) => icon.offsetWidth === parseInt(icon.style.fontSize)),
  );
  assert.deepEqual(new Set(isSquare), new Set([true]));
});

test('on the way to the only community, the feed is asked for at once and the picker fetches no more', async () => {
  const page = await app.open(admin, '/favicon.png');
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.route('**/profile', () => {});
  await Promise.all([page.waitForRequest('**/posts'), page.goto(app.url)]);
  assert.ok(asked.includes('/api/communities'));
  assert.ok(!asked.includes('/api/deleted-communities'));
});

test("nothing on an administrator's Home asks for the other screens", async () => {
  const page = await app.open(admin, '/favicon.png', { serviceWorkers: 'block' });
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  // They are fetched ahead only once every request has been answered.
  await page.route('**/api/me', () => {});
  await page.goto(app.url);
  await text(page, '運動会のお知らせ').waitFor();
  assert.deepEqual(
    asked.filter((url) => url.includes('/later-')),
    [],
  );
});
