import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import sharp from 'sharp';
import { MB } from '../domain/limits.js';
import { addFolder, usedBytes } from '../server/features/files/testing.js';
import { blankPhoto } from '../server/testing/photos.js';
import { formWith } from '../server/testing/uploads.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, eventually, field, startApp, text, untilCaughtUp } from './support/index.js';

const app = await startApp();
const PAPERS = '令和8年度 総会資料①.pdf';
const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

test('acceptance 8: with 99 MB used, a 2 MB file is refused with "1 MB remaining"', async () => {
  const { admin } = await app.addCommunity({ name: 'Test Club' });
  const folder = await addFolder(admin, { name: 'Handover' });
  for (const [index, size] of [25, 25, 25, 24].entries())
    await folder.upload(Buffer.alloc(size * MB), { name: `Yearbook ${2023 + index}.pdf` });
  const page = await app.open(admin, 'C/files', { locale: 'en-US' });
  await text(page, '99 MB of 100 MB used').waitFor();
  await checkScreen(page, 'files-english');
  await button(page, /^Handover/).click();
  await chooseFile(button(page, 'Upload'), pdf('Minutes.pdf', Buffer.alloc(2 * MB)));
  await text(page, /\b1 MB remaining/).waitFor();
  await checkScreen(page, 'files-full');
  assert.equal(await usedBytes(admin), 99 * MB);
});

test('acceptance 9: a password folder denies a wrong password, then lists its files for the rest of the sign-in', async () => {
  const { admin, addMember } = await app.addCommunity();
  const folder = await addFolder(admin, { access: 'password', password: 'sakura' });
  await folder.upload('議案', { name: PAPERS });
  const page = await app.open(await addMember(), 'C/files');
  const file = button(page, new RegExp(`^ダウンロード ${PAPERS}`));
  await button(page, /^総会資料/).click();
  await field(page, 'パスワード').fill('momiji');
  await button(page, '開く').click();
  await text(page.getByRole('main'), 'パスワードが違います。').waitFor();
  assert.equal(await file.count(), 0);
  await checkScreen(page, 'files-locked');

  await field(page, 'パスワード').fill('sakura');
  await page.keyboard.press('Enter');
  await file.waitFor();
  await page.reload();
  assert.deepEqual(await savedBy(file), { name: PAPERS, bytes: Buffer.from('議案') });
  await checkScreen(page, 'files-unlocked');

  await untilCaughtUp(page);
  await admin.ok.patch(`C/folders/${folder.id}`, { password: 'momiji' });
  await file.click();
  await field(page, 'パスワード').fill('momiji');
  await button(page, '開く').click();
  await file.waitFor();
});

test('acceptance 10: a member is not shown an administrators-only folder', async () => {
  const { admin, addMember } = await app.addCommunity();
  const adminPage = await app.open(admin, 'C/files');
  await text(adminPage, 'フォルダーはまだありません').waitFor();
  await checkScreen(adminPage, 'files-empty');
  const open = await addFolder(admin);
  await addFolder(admin, { name: '令和8年度', parentId: open.id });
  await addFolder(admin, { name: '名簿', access: 'password', password: 'sakura' });
  await button(adminPage, 'フォルダーを作成').click();
  await field(adminPage, 'フォルダー名').fill('役員の引き継ぎ');
  await adminPage.getByRole('radio', { name: '管理者のみ' }).click();
  await button(adminPage, '保存').click();
  await button(adminPage, /^役員の引き継ぎ/).waitFor();
  await checkScreen(adminPage, 'files-tree');
  await button(adminPage, /^役員の引き継ぎ/).click();
  await adminPage.waitForURL('**/files/*');

  const page = await app.open(await addMember(), adminPage.url());
  await text(page, 'フォルダーが見つかりません').waitFor();
  await checkScreen(page, 'files-missing');
  await button(page, 'フォルダー一覧へ').click();
  await button(page, /^総会資料/).waitFor();
  assert.equal(await page.getByText('役員の引き継ぎ').count(), 0);
  assert.equal(await button(page, 'フォルダーを作成').count(), 0);
});

test('an administrator fills, locks and deletes a folder', async () => {
  const { admin } = await app.addCommunity();
  const folder = await addFolder(admin);
  const page = await app.open(admin, `C/files/${folder.id}`);
  await text(page, 'ファイルはまだありません').waitFor();
  await chooseFile(button(page, 'アップロード'), pdf(PAPERS, Buffer.alloc(2 * MB)));
  await button(page, `${PAPERS}を削除`).waitFor();
  await chooseFile(button(page, '写真を追加'), {
    name: '会場.png',
    mimeType: 'image/png',
    buffer: await blankPhoto(2000, 100).ensureAlpha(0).png().toBuffer(),
  });
  await button(page, '会場.pngを削除').waitFor();
  const [picture] = (await admin.ok.get(folder.files)).items;
  const stored = sharp((await admin.get(`C/files/${picture.id}`)).bytes);
  assert.deepEqual([(await stored.metadata()).width, (await stored.stats()).isOpaque], [1600, false]);
  await button(page, 'フォルダーを作成').click();
  await field(page, 'フォルダー名').fill('過去の資料');
  await button(page, '保存').click();
  await button(page, /^過去の資料/).waitFor();
  await checkScreen(page, 'files-folder');

  await button(page, 'フォルダーの設定').click();
  await page.getByRole('radio', { name: 'パスワード付き' }).click();
  await field(page, 'パスワード').fill('abc');
  await button(page, '保存').click();
  await text(page, '4〜32文字で入力してください。').waitFor();
  await checkScreen(page, 'files-settings');
  await field(page, 'パスワード').fill('abcd');
  await button(page, '保存').click();
  await text(page.getByRole('main'), 'パスワード付き').waitFor();

  await button(page, 'フォルダーの設定').click();
  await button(page, 'このフォルダーを削除').click();
  await text(page, '中のファイル2件とフォルダー1件も削除されます').waitFor();
  await button(page, '削除').click();
  await text(page, 'フォルダーはまだありません').waitFor();
  await text(page, '空き 100 MB').waitFor();
});

test('the tab shows the whole tree, and an open folder only what is directly in it', async () => {
  const { admin } = await app.addCommunity();
  const year = await addFolder(admin, { name: '令和8年度', parentId: (await addFolder(admin)).id });
  await addFolder(admin, { name: '議事録', parentId: year.id });
  const page = await app.open(admin, 'C/files');
  await button(page, /^議事録/).waitFor();
  await button(page, /^総会資料/).click();
  await button(page, '写真を追加').waitFor();
  await button(page, /^令和8年度/).waitFor();
  assert.equal(await button(page, /^議事録/).count(), 0);
});

test('an upload shows its progress and can be stopped', async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, `C/files/${(await addFolder(admin)).id}`, { serviceWorkers: 'block' });
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 50_000,
  });
  await chooseFile(button(page, 'アップロード'), pdf(PAPERS, Buffer.alloc(5 * MB)));
  await text(page, /アップロード中… [1-9]\d?%/).waitFor();
  await checkScreen(page, 'files-progress');
  await button(page, '中止').click();
  await text(page, '中止しました。').waitFor();
  assert.equal(await usedBytes(admin), 0);
});

test('an administrator finds a large chat attachment and frees its space', async () => {
  const { id, admin, addMember } = await app.addCommunity();
  await (await addFolder(admin)).upload(Buffer.alloc(MB), { name: PAPERS });
  const video = formWith(Buffer.alloc(3 * MB), {
    name: '運動会.mp4',
    fields: { clientId: crypto.randomUUID() },
  });
  await (await addMember()).ok.post(`C/rooms/${id}/messages`, video);
  const page = await app.open(admin, 'C/files');
  await button(page, '容量の内訳を見る').click();
  await button(page, `${PAPERS}を削除`).waitFor();
  await text(page, '空き 96 MB').waitFor();
  await checkScreen(page, 'files-storage');
  await page.getByRole('radio', { name: 'チャット' }).click();
  await button(page, `${PAPERS}を削除`).waitFor({ state: 'hidden' });
  await button(page, '運動会.mp4を削除').click();
  await button(page, '削除').click();
  await text(page, '空き 99 MB').waitFor();
  await text(page, 'ファイルはまだありません').waitFor();
});

test('a stale screen neither reopens a folder nor deletes a file that it did not show', async () => {
  const { admin } = await app.addCommunity();
  const folder = await addFolder(admin);
  const page = await app.open(admin, 'C/files');
  await button(page, /^総会資料/).click();
  await button(page, 'フォルダーの設定').click();
  await field(page, 'フォルダー名').fill('議事録');
  await untilCaughtUp(page);
  await admin.ok.patch(`C/folders/${folder.id}`, { access: 'admin_only' });
  await button(page, '保存').click();
  await text(page, /^変更後の.*：管理者のみ/).waitFor();
  await checkScreen(page, 'files-stale');
  await button(page, '保存').click();
  await page.getByRole('heading', { name: '議事録' }).waitFor();
  assert.equal((await admin.ok.get('C/folders')).items[0].access, 'admin_only');

  await button(page, 'フォルダーの設定').click();
  await button(page, /フォルダーを削除/).click();
  await folder.upload('議案', { name: PAPERS });
  await button(page, '削除').click();
  await text(page, '削除していません').waitFor();
  await button(page, new RegExp(`^ダウンロード ${PAPERS}`)).waitFor();
});

test('an upload that has all been sent cannot be stopped', async () => {
  const { admin } = await app.addCommunity();
  const folder = await addFolder(admin);
  const page = await app.open(admin, `C/files/${folder.id}`, { serviceWorkers: 'block' });
  const { keep } = app.services.storage;
  const released = new EventEmitter();
  app.services.storage.keep = async (...details) => {
    app.services.storage.keep = keep;
    await once(released, 'go');
    return keep(...details);
  };
  await chooseFile(button(page, 'アップロード'), pdf(PAPERS, Buffer.alloc(MB)));
  await text(page, '保存中…').waitFor();
  assert.equal(await button(page, '中止').count(), 0);
  await eventually(() => released.emit('go'));
  await text(page, `${PAPERS}をアップロードしました。`).waitFor();
});
