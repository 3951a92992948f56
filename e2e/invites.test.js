import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { letDaysPass, sendInvite, tokenIn } from '../server/features/invites/testing.js';
import { queueEmptied } from '../server/testing/queue.js';
import { button, checkScreen, field, startApp, text, untilCaughtUp } from './support/index.js';
import { dialog } from './support/posts.js';
import { signInByLink, signInWithCode } from './support/signIn.js';

const app = await startApp();

const row = (page, name) => page.getByRole('group', { name });

async function finishProfile(page, name) {
  await button(page, '保存してはじめる').waitFor();
  assert.equal(await page.getByRole('textbox').inputValue(), name);
  await button(page, '保存してはじめる').click();
  await page.getByRole('tab', { name: 'ホーム', selected: true }).waitFor();
}

test('an invited person joins through the link in their mail', async () => {
  const { admin } = await app.addCommunity({ groups: ['1年1組', '役員'] });
  const page = await app.open(admin, 'C/invites');
  await text(page, 'まだ招待していません').waitFor();
  await checkScreen(page, 'invites-empty');
  await button(page, '1人を招待').click();
  await field(page, /^メールアドレス/).fill('03-1234-5678');
  await page.getByRole('radio', { name: '管理者' }).click();
  await field(page, /^名前/).fill('鈴木 愛');
  await page.getByRole('checkbox', { name: '役員' }).click();
  await button(page, '招待を送る').click();
  await text(dialog(page), /固定電話/).waitFor();
  await checkScreen(page, 'invites-sheet');
  await field(page, /^メールアドレス/).fill('Suzuki@Example.jp');
  await button(page, '招待を送る').click();
  await text(row(page, '鈴木 愛'), '招待中').waitFor();

  const [link] = (await app.gateways.next('suzuki@example.jp')).text.match(/http\S+/);
  const guest = await app.open(null, link);
  await guest.getByRole('link', { name: 'ログインする' }).click();
  await button(guest, '確認コードを送る').waitFor();
  await text(guest, 'さくら小学校PTA').waitFor();
  await checkScreen(guest, 'invites-sign-in');
  await signInByLink(app, guest, 'suzuki@example.jp');
  await text(guest, 'コミュニティへの招待').waitFor();
  await text(guest, '管理者として招待').waitFor();
  await checkScreen(guest, 'invites-invitation');
  await button(guest, '参加する').click();
  await finishProfile(guest, '鈴木 愛');
  await text(row(page, '鈴木 愛'), '参加済み').waitFor();

  await guest.goto(link);
  await guest.getByRole('link', { name: 'アプリを開く' }).click();
  await guest.waitForURL(`**/c/${admin.communityId}`);
});

test("a link opened under someone else's account survives changing accounts, and says when it has expired", async () => {
  const community = await app.addCommunity();
  const { token } = await sendInvite(app, community.admin, { destination: 'partner@example.jp' });
  const page = await app.open(await app.addUser(), `/invite/${token}?app=1`, { locale: 'en-US' });
  await text(page, 'p***@example.jp').waitFor();
  await checkScreen(page, 'invites-other-account');
  await button(page, 'Sign in with that address').click();
  await signInByLink(app, page, 'partner@example.jp');
  await page.getByRole('heading', { name: 'Your invitation', exact: true }).waitFor();
  await page.route('**/invites/accept', (route) =>
    letDaysPass(app, community, 7).then(() => route.continue()),
  );
  await button(page, 'Join').click();
  await text(page, 'This link cannot be used').waitFor();
  await text(page, 'ask an administrator for a new one').waitFor();
  await checkScreen(page, 'invites-expired');
});

test('invites are filtered, resent and revoked from the list', async () => {
  const community = await app.addCommunity({ groups: ['1年1組'] });
  const { admin, groups } = community;
  await sendInvite(app, admin, { destination: 'late@example.jp' });
  await letDaysPass(app, community, 7);
  await sendInvite(app, admin, {
    destination: '080-1111-2222',
    displayName: '田中 誠',
    groupIds: Object.values(groups),
  });
  app.gateways.intercept = ({ to }) => to === 'gone@example.jp' && 550;
  await admin.ok.post('C/invites', { destination: 'gone@example.jp', displayName: '伊藤 薫' });
  await queueEmptied(app.db);

  const page = await app.open(admin, 'C/invites');
  await text(row(page, '田中 誠'), '080-1111-2222').waitFor();
  await checkScreen(page, 'invites-list');
  await page.getByRole('radio', { name: '不達 1' }).click();
  await button(row(page, '伊藤 薫'), '取り消す').click();
  await button(dialog(page), '取り消す').click();
  await text(page, '該当する招待はありません').waitFor();
  await page.getByRole('radio', { name: '期限切れ 1' }).click();
  await button(page, 'まとめて再送').click();
  await button(dialog(page), '再送').click();
  await page.getByRole('radio', { name: '招待中 2' }).click();
  await field(page, '名前・宛先で検索').fill('田中');
  await button(page, 'まとめて再送').waitFor({ state: 'detached' });
  await button(row(page, '田中 誠'), '再送').click();
  assert.match((await app.gateways.next('+818011112222')).text, /\/invite\//);
});

test('an undeliverable invite gets another address, and keeps its name, role and groups', async () => {
  const { admin, groups } = await app.addCommunity({ groups: ['役員'] });
  app.gateways.intercept = ({ to }) => to === 'koaru@example.jp' && 550;
  const details = { displayName: '伊藤 薫', role: 'admin', groupIds: [groups.役員] };
  await admin.ok.post('C/invites', { destination: 'koaru@example.jp', ...details });
  const page = await app.open(admin, 'C/invites');
  await button(page, '宛先を直す').click();
  await field(page, /^メールアドレス/).fill('kaoru@example.jp');
  await button(page, '招待を送る').click();
  await dialog(page).waitFor({ state: 'detached' });
  const { items } = await admin.ok.get('C/invites');
  assert.deepEqual(items, [{ ...items[0], ...details, destination: 'kaoru@example.jp' }]);
});

test('someone who scans a QR code signs in, asks, and gets in once approved', async () => {
  const { admin } = await app.addCommunity({ name: 'さくら小学校 <b>PTA</b>', groups: ['1年1組', '役員'] });
  const page = await app.open(admin, 'C/join-links', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'QRコードを作成').click();
  await page.getByRole('radio', { name: '1年1組' }).click();
  await checkScreen(page, 'join-new');
  await button(page, '作成する').click();
  await page.getByRole('img', { name: '1年1組の参加用QRコード' }).waitFor();
  await checkScreen(page, 'join-link');
  await button(page, 'リンクをコピー').click();
  await text(page, 'リンクをコピーしました').waitFor();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  assert.match(link, /\/join\/[\w-]+\?openExternalBrowser=1$/);
  await button(page, 'A4で印刷').click();
  const sheet = page.frameLocator('#print-frame');
  assert.equal(await sheet.locator('h1').textContent(), 'さくら小学校 <b>PTA</b>');
  assert.equal(
    await sheet.locator('path').getAttribute('d'),
    await page.getByRole('img').locator('path').getAttribute('d'),
  );

  const guest = await app.open(null, link);
  await signInWithCode(app, guest, '070-3333-4444');
  await field(guest, 'お名前').fill('渡辺 優');
  await checkScreen(guest, 'join-form');
  await button(guest, '参加を申請する').click();
  await text(guest, '承認待ち').waitFor();
  await checkScreen(guest, 'join-waiting');

  await button(page, '1人が承認を待っています').click();
  await button(row(page, '渡辺 優'), '承認').click();
  await text(page, '承認待ちの申請はありません').waitFor();
  await finishProfile(guest, '渡辺 優');
});

test('the sheet with the longest names fits one A4 page, and a link to this computer alone is pointed out', async () => {
  const { admin, groups } = await app.addCommunity({ name: '桜'.repeat(60), groups: ['組'.repeat(30)] });
  const { id } = await admin.ok.post('C/join-links', { groupId: Object.values(groups)[0] });
  const page = await app.open(admin, `C/join-links/${id}`);
  await text(page, 'サーバーのパソコンでしか開けません').waitFor();
  await button(page, 'A4で印刷').click();
  const sheet = page.frameLocator('#print-frame').locator('html:has(h1)');
  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${await sheet.evaluate((root) => root.outerHTML)}`);
  const pdf = await getDocumentProxy(new Uint8Array(await paper.pdf({ preferCSSPageSize: true })));
  assert.equal(pdf.numPages, 1);
});

test('a double tap on Approve admits only the applicant whose row it began on', async () => {
  const { admin } = await app.addCommunity();
  const { url } = await admin.ok.post('C/join-links', {});
  for (const displayName of ['小林 翼', '中村 陸'])
    await (await app.addUser()).ok.post('/api/join-requests', { token: tokenIn(url), displayName });
  const page = await app.open(admin, 'C/join-requests');
  await untilCaughtUp(page);
  await button(row(page, '中村 陸'), '承認').click({ trial: true });
  // The second tap lands in the very frame in which the next row takes the first one's place.
  const secondTap = await button(row(page, '小林 翼'), '承認').evaluate(async (approve) => {
    const { x, y, width, height } = approve.getBoundingClientRect();
    const next = document.querySelector('[aria-label="中村 陸"]');
    approve.click();
    while (next.getBoundingClientRect().top > y) await new Promise(requestAnimationFrame);
    return document.elementFromPoint(x + width / 2, y + height / 2).closest('[role=button]')?.textContent;
  });
  assert.equal(secondTap, undefined);
  await button(row(page, '中村 陸'), '承認').click();
  await text(page, '承認待ちの申請はありません').waitFor();
});

test('approving in bulk leaves out whoever applied after the ticking; a link is extended and revoked', async () => {
  const community = await app.addCommunity();
  const { admin } = community;
  const { url } = await admin.ok.post('C/join-links', {});
  const ask = async (displayName) =>
    (await app.addUser()).ok.post('/api/join-requests', { token: tokenIn(url), displayName });
  for (const name of ['小林 翼', 'Maria Santos']) await ask(name);
  const page = await app.open(admin, 'C/join-requests');
  await page.getByRole('checkbox', { name: '2人をすべて選ぶ' }).click();
  await ask('知らない人');
  await row(page, '知らない人').waitFor();
  await checkScreen(page, 'join-requests');
  await button(page, '2人を承認').click();
  await row(page, '小林 翼').waitFor({ state: 'hidden' });
  await button(row(page, '知らない人'), '却下').click();
  await button(dialog(page), '却下').click();
  await text(page, '承認待ちの申請はありません').waitFor();
  assert.equal((await admin.ok.get('C/members')).items.length, 3);

  await letDaysPass(app, community, 7);
  await button(page, 'QRコードで招待').click();
  await text(page, '期限切れ').waitFor();
  await checkScreen(page, 'join-links');
  await button(page, /コミュニティ全体/).click();
  await button(page, '今日から7日間に延長').click();
  await text(page, url).waitFor();
  await button(page, '無効にする').click();
  await button(dialog(page), '無効にする').click();
  await text(page, 'QRコードはまだありません').waitFor();
  await text(await app.open(await app.addUser(), url), 'このリンクは使えません').waitFor();
  // Whoever is in already is led on, since parents keep the sheet as their way in.
  await page.goto(url);
  await page.getByRole('tab', { name: 'ホーム', selected: true }).waitFor();
});

test('an expired code is offered for extending, and a declined applicant is left out of all', async () => {
  const community = await app.addCommunity();
  const { admin } = community;
  const link = await admin.ok.post('C/join-links', {});
  const ask = (person, displayName) =>
    person.ok.post('/api/join-requests', { token: tokenIn(link.url), displayName });
  const declined = await app.addUser();
  await admin.ok.post('C/join-requests/decline', { requestIds: [(await ask(declined, '再申請')).id] });
  await ask(declined, '再申請');
  for (const name of ['青木', '馬場']) await ask(await app.addUser(), name);
  await letDaysPass(app, community, 8);

  const requests = await app.open(admin, 'C/join-requests');
  await requests.getByText('以前に却下した人').waitFor();
  await requests.getByRole('checkbox', { name: /2人/ }).click();
  await button(requests, /2人を承認/).waitFor();
  assert.equal(await requests.getByRole('checkbox', { name: /再申請/ }).isChecked(), false);

  const links = await app.open(admin, 'C/join-links');
  await button(links, 'QRコードを作成').click();
  await dialog(links)
    .getByRole('button', { name: /日間に延長/ })
    .click();
  await dialog(links).waitFor({ state: 'detached' });
  const { items } = await admin.ok.get('C/join-links');
  assert.deepEqual(
    items.map(({ url, expired }) => [url, expired]),
    [[link.url, false]],
  );
});

test('an applicant waits at a revoked code, and is attached to a listed member only on request', async () => {
  const { admin, groups, addListed } = await app.addCommunity({ groups: ['1班', '2班'] });
  const namesake = await addListed({ name: '小林 トメ', groups: ['1班'] });
  const listed = await addListed({ name: '田中 一', groups: ['2班'], invited: true });
  await addListed({ name: '青木 茂', groups: ['1班'], invited: true });
  const invites = await app.open(admin, 'C/invites');
  await row(invites, '田中 一').waitFor();
  await button(invites, 'グループ').click();
  await invites.getByRole('radio', { name: '1班' }).click();
  await row(invites, '青木 茂').waitFor();
  await row(invites, '田中 一').waitFor({ state: 'hidden' });
  await checkScreen(invites, 'invites-of-group');

  const link = await admin.ok.post('C/join-links', {});
  const [applicant, stranger] = [await app.addUser(), await app.addUser()];
  const ask = (person, displayName) =>
    person.ok.post('/api/join-requests', { token: tokenIn(link.url), displayName });
  await ask(stranger, '小林 トメ');
  await ask(applicant, 'たなか');
  await admin.ok.delete(`C/join-links/${link.id}`);
  const guest = await app.open(applicant, link.url);
  await text(guest, '承認待ち').waitFor();

  await button(invites, '2人が承認を待っています').click();
  await button(row(invites, '小林 トメ'), '名簿の「小林 トメ」さんかもしれません').waitFor();
  await button(row(invites, 'たなか'), '名簿の人と結び付ける').click();
  await dialog(invites).getByRole('textbox').or(dialog(invites).getByRole('searchbox')).fill('田中');
  await invites.getByRole('radio', { name: '田中 一' }).waitFor();
  await checkScreen(invites, 'join-attach');
  await invites.getByRole('radio', { name: '田中 一' }).click();
  await invites.getByRole('checkbox', { name: '2人をすべて選ぶ' }).click();
  await checkScreen(invites, 'join-attached');
  await button(invites, '2人を承認').click();
  await button(guest, '保存してはじめる').waitFor();
  const read = ({ id }) => admin.ok.get(`C/members/${id}`);
  const { userId, groupIds } = await read(listed);
  assert.deepEqual(
    [userId, groupIds, (await read(namesake)).userId],
    [applicant.userId, [groups['2班']], null],
  );
});
