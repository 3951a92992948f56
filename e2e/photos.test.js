import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSchool } from '../server/features/posts/testing.js';
import { blankPhoto } from '../server/testing/photos.js';
import { formWith } from '../server/testing/uploads.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, eventually, startApp, text } from './support/index.js';
import { card, dialog } from './support/posts.js';

const app = await startApp();

const photo = (scope, name) => scope.getByRole('img', { name });
const loadedWidth = (image) => eventually(() => image.evaluate((img) => img.naturalWidth));

/** Moves two fingers, each at first `from` and at last `to` pixels from the screen's middle. */
async function pinch(page, from, to) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  await touch('touchStart', -from, from);
  await touch('touchMove', -to, to);
  await touch('touchEnd');
}

test('several photos are attached in one go, up to the limit', async () => {
  const page = await app.open((await addSchool(app)).admin, 'C/compose');
  const buffer = await blankPhoto().toBuffer();
  const names = Array.from({ length: 11 }, (_, index) => `${index + 1}.jpg`);
  await chooseFile(
    button(page, '写真を添付'),
    names.map((name) => ({ name, mimeType: 'image/jpeg', buffer })),
  );
  await page.getByRole('alert').getByText('添付できるのは10件までです。').waitFor();
  assert.deepEqual(await page.getByText(/\.jpg$/).allTextContents(), names.slice(0, 10));
});

test('a card shows light copies of its first photos, and a handout can be enlarged and saved', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const handout = await blankPhoto(1600, 2200).toBuffer();
  const attachmentIds = [];
  for (const name of ['1.jpg', '2.jpg', '3.jpg', '4.jpg'])
    attachmentIds.push((await admin.ok.post('C/attachments', formWith(handout, { name }))).id);
  await publish({ title: '学年だより', attachmentIds });
  const page = await app.open(inA, 'C', { hasTouch: true });
  assert.equal(await loadedWidth(photo(card(page, '学年だより'), '3.jpg')), 800);
  await checkScreen(page, 'home-photos');

  await text(page, '+1').click();
  await button(page, /1\.jpg/).click();
  await button(page, '前の写真').click();
  const shown = photo(dialog(page, '4.jpg'), '4.jpg');
  const isWide = (width) => eventually(async () => Math.abs((await shown.boundingBox())?.width - width) <= 1);
  assert.equal(await loadedWidth(shown), 1600);
  await isWide(390);
  await button(page, '拡大する').click();
  await isWide(975);
  await checkScreen(page, 'photo-viewer');
  await button(page, '全体を表示').click();
  await pinch(page, 50, 100);
  await isWide(780);
  assert.equal((await savedBy(button(dialog(page), 'ダウンロード'))).name, '4.jpg');
  await page.keyboard.press('Escape');
  await dialog(page).waitFor({ state: 'detached' });
});
