import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postOf } from '../server/features/posts/testing.js';
import { nextCode } from '../server/testing/codes.js';
import { button, checkScreen, eventually, field, startApp, text, untilCaughtUp } from './support/index.js';
import { codeField, signInWithCode } from './support/signIn.js';

const app = await startApp({ REGISTRATION_ALLOWLIST: '@example.jp' });

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { level: 1, name, exact: true });
const communitiesOf = async (person) => (await person.ok.get('/api/communities')).items;
async function groupsOf(person) {
  const [{ id }] = await communitiesOf(person);
  return (await person.ok.get(`/api/communities/${id}/groups`)).items.map(({ name, selfJoin }) => [
    name,
    selfJoin,
  ]);
}

test('acceptance 1: a new user registers "Test Club", is its administrator, and sees an empty feed with a create prompt', async () => {
  const person = await app.addUser();
  const page = await app.open(null, '/', { locale: 'en-US' });
  await signInWithCode(app, page, person.email);
  await text(page, 'Welcome').waitFor();
  await checkScreen(page, 'picker-empty');
  await button(page, 'Register community').click();
  await field(page, 'Community name').fill('Test Club');
  await radio(page, 'Sports club').click();
  await checkScreen(page, 'register-english');
  await button(page, 'Register').dblclick();
  await field(page, 'Display name').fill('Maria Santos');
  await button(page, /^Save/).click();

  await button(page, /first post/).waitFor();
  await text(page, 'Invite members').waitFor();
  await checkScreen(page, 'setup-checklist');
  const { y: fold } = await page.getByRole('tablist').boundingBox();
  for (const name of ['E-mail or SMS', /first post/]) {
    const { y, height } = await button(page, name).boundingBox();
    assert.ok(y + height <= fold, `${name} needs no scrolling`);
  }
  assert.deepEqual(
    (await communitiesOf(person)).map(({ name, role }) => [name, role]),
    [['Test Club', 'admin']],
  );
});

test('registering and publishing a first announcement takes at most 12 taps after sign-in', async (t) => {
  const person = await app.addUser();
  const page = await app.open(person, '/', { hasTouch: true });
  let taps = 0;
  async function tap(target, typed) {
    taps++;
    // Sooner, a tap on the same spot would be the second half of a double tap.
    await page.waitForTimeout(500);
    await target.tap();
    if (typed) await page.keyboard.insertText(typed);
  }
  await tap(button(page, 'コミュニティを登録'));
  await tap(field(page, 'コミュニティ名'), 'さくら小学校PTA');
  await tap(radio(page, 'PTA'));
  await tap(button(page, '登録する'));
  await tap(field(page, '表示名'), '髙橋 花子');
  await tap(button(page, '保存してはじめる'));
  // The checklist moves the button down as it loads.
  await button(page, '名簿から').waitFor();
  await tap(button(page, '最初の投稿を作成'));
  await tap(field(page, 'タイトル'), '連絡網を始めました');
  await tap(field(page, /^本文/), 'よろしくお願いします。');
  await tap(button(page, '内容を確認'));
  await tap(button(page, '配信する'));
  await text(page, '配信しました').waitFor();
  await button(page, '戻る').click();
  await text(page, '連絡網を始めました').waitFor();
  await button(page, '名簿から').waitFor();

  const [{ id }] = await communitiesOf(person);
  const { items } = await person.ok.get(`/api/communities/${id}/posts`);
  assert.deepEqual(
    items.map(({ title }) => title),
    ['連絡網を始めました'],
  );
  assert.equal((await groupsOf(person)).length, 13);
  t.diagnostic(`${taps} taps`);
  assert.ok(taps <= 12);
});

test('starter groups can be resized, renamed, removed and added to, and neither Back nor another type loses an edit', async () => {
  const person = await app.addUser();
  const page = await app.open(person, '/register');
  await button(page, '登録する').click();
  await text(page, '種類を選んでください').waitFor();
  await field(page, 'コミュニティ名').fill('さくら小学校PTA');
  await radio(page, 'PTA').click();
  await checkScreen(page, 'register');
  await button(page, '戻る').click();
  await button(page, /続ける/).click();

  await button(page, '1年2組').click();
  await field(page, 'グループ名').fill('１年１組');
  await button(page, 'OK').click();
  await text(page, /「１年１組」/).waitFor();
  await checkScreen(page, 'register-group');
  await field(page, 'グループ名').fill('ひまわり組');
  await button(page, 'OK').click();
  await button(page, '2年2組').click();
  await button(page, 'このグループは作らない').click();
  await button(page, '追加').click();
  await field(page, 'グループ名').fill('会計');
  await radio(page, /^管理者が割り当てる/).click();
  await button(page, 'OK').click();
  await button(page, '1年の組を増やす').click();
  await text(page, 'グループ14件も一緒に作ります').waitFor();
  for (let grades = 6; grades > 2; grades--) await button(page, '学年の数を減らす').click();
  await radio(page, '町内会・自治会').click();
  await button(page, '5班').waitFor();
  await radio(page, 'PTA').click();
  await button(page, '登録する').click();

  await field(page, '表示名').waitFor();
  assert.deepEqual(await groupsOf(person), [
    ['1年1組', true],
    ['ひまわり組', true],
    ['1年3組', true],
    ['2年1組', true],
    ['役員', false],
    ['会計', false],
  ]);
});

test('a retry after a lost reply makes one community, here with the groups skipped', async () => {
  const person = await app.addUser();
  const page = await app.open(person, '/register', { serviceWorkers: 'block' });
  await field(page, 'コミュニティ名').fill('みどり町内会');
  await radio(page, '町内会・自治会').click();
  await page.getByRole('switch', { name: 'グループも作る' }).click();
  await page.route('**/api/communities', (route) => route.fetch().then(() => route.abort()));
  await button(page, '登録する').click();
  await text(page, /サーバーに接続できません/).waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  await Promise.all([
    text(page, '「みどり町内会」を登録しました').waitFor(),
    button(page, '登録する').click(),
  ]);
  assert.equal((await communitiesOf(person)).length, 1);
  assert.deepEqual(await groupsOf(person), []);
});

test("someone outside the host's allowlist is not offered registration", async () => {
  const page = await app.open(await app.addUser({ email: 'outsider@example.com' }), '/register');
  await text(page, '許可された方のみ').waitFor();
  assert.ok(await button(page, '登録する').isDisabled());
  await button(page, '戻る').click();
  await text(page, 'ようこそ').waitFor();
  assert.equal(await page.getByText(/登録/).filter({ visible: true }).count(), 0);
});

test('one community opens by itself, unless the list was asked for', async () => {
  const page = await app.open((await app.addCommunity()).admin);
  await page.getByRole('tab', { name: 'その他' }).click();
  await button(page, 'コミュニティの切り替え').click();
  await page.waitForURL(`${app.url}/?list=1`);
  await page.reload({ waitUntil: 'networkidle' });
  await button(page, /^さくら小学校PTA/).click();
  await heading(page, 'ホーム').waitFor();
});

test('several communities are listed, with unread counts that keep up', async () => {
  const [school, town] = [
    await app.addCommunity(),
    await app.addCommunity({ name: 'みどりが丘三丁目町内会 防災・防犯パトロール部' }),
  ];
  await town.admin.ok.patch('C', { type: 'neighbourhood' });
  const member = await town.addMember({ user: await school.addMember() });
  await school.admin.ok.post('C/posts', postOf());
  const page = await app.open(member);
  await button(page, /^さくら.*未読 1/).click();
  await text(page, '運動会について').click();
  await eventually(async () => (await communitiesOf(member)).every(({ unreadCount }) => unreadCount === 0));
  await button(page, '戻る').click();
  await page.getByRole('tab', { name: 'その他' }).click();
  await button(page, 'コミュニティの切り替え').click();
  await button(page, /^さくら.*メンバー$/).waitFor();
  await town.admin.ok.post('C/posts', postOf());
  await button(page, /^みどり.*未読 1/).waitFor();
  await checkScreen(page, 'picker');
});

test('an invitation shows after signing in by code without its link, before the only community opens', async () => {
  const [school, club] = [await app.addCommunity(), await app.addCommunity({ name: '青空クラブ' })];
  const hanako = await school.addMember({ email: 'hanako@example.jp' });
  await club.admin.ok.post('C/invites', { destination: 'Hanako@Example.jp', role: 'admin' });
  const page = await app.open(null);
  await signInWithCode(app, page, 'hanako@example.jp');
  await text(page, '青空クラブ').waitFor();
  await checkScreen(page, 'picker-invited');
  await button(page, '参加する').click();
  await field(page, '表示名').waitFor();
  assert.equal((await hanako.ok.get(`/api/communities/${club.id}`)).role, 'admin');
});

test('someone invited at another address is shown which one they used, and finds the invitation by adding it', async () => {
  const club = await app.addCommunity({ name: '青空クラブ' });
  await club.admin.ok.post('C/invites', { destination: 'ichiro@example.jp', role: 'member' });
  await app.gateways.next('ichiro@example.jp');
  const page = await app.open(await app.addUser({ phone: '+819012345678' }));
  await text(page, '090-1234-5678').waitFor();
  await button(page, '別の宛先に変更・追加する').click();
  await button(page, /^メールアドレス/).click();
  await page.getByRole('textbox').fill('ichiro@example.jp');
  await button(page, '確認コードを送る').click();
  await codeField(page).fill(await nextCode(app.gateways, 'ichiro@example.jp'));
  await button(page, '戻る').click();
  await text(page, '青空クラブ').waitFor();
});

test("every row of More opens its screen, and a member sees none of the administrators'", async () => {
  const { id, admin, addMember } = await app.addCommunity();
  const page = await app.open(admin, 'C/more');
  await heading(page, 'その他').waitFor();
  await untilCaughtUp(page);
  await checkScreen(page, 'more');
  const rows = page
    .getByRole('button')
    .filter({ hasNotText: /切り替え|ログアウト|管理者の手引き|配布用の案内を印刷/ });
  const opened = new Set();
  for (const row of await rows.all()) {
    await row.click();
    await page.waitForURL((url) => !url.pathname.endsWith('/more'));
    opened.add(page.url());
    await button(page, '戻る').first().click();
    await page.waitForURL(`**/c/${id}/more`);
  }
  assert.equal(opened.size, 13);

  const memberPage = await app.open(await addMember(), 'C/more');
  await heading(memberPage, 'その他').waitFor();
  await untilCaughtUp(memberPage);
  assert.equal(await memberPage.getByRole('button').count(), 4);
});

test("settings are saved and reach a member's open screen", async () => {
  const { admin, addMember } = await app.addCommunity();
  const memberPage = await app.open(await addMember(), 'C');
  const page = await app.open(admin, 'C/settings');
  await field(page, 'コミュニティ名').fill('ロンドン補習校 保護者会');
  await radio(page, 'ほかの地域').click();
  await field(page, /^地域名/).fill('London');
  await radio(page, '9月').click();
  await button(page, '保存').click();
  await text(page, 'Asia/Tokyo のような地域名').waitFor();
  await checkScreen(page, 'community-settings');
  await field(page, /^地域名/).fill('europe/london');
  await button(page, '保存').click();
  await text(memberPage, 'ロンドン補習校 保護者会').waitFor();
  const { timeZone, fiscalStartMonth } = await admin.ok.get('C');
  assert.deepEqual([timeZone, fiscalStartMonth], ['Europe/London', 9]);

  await admin.ok.patch('C', { fiscalStartMonth: 1 });
  await page.getByRole('radio', { name: '1月', exact: true, checked: true }).waitFor();
  await button(page, '戻る').click();
  await heading(page, 'その他').waitFor();
});

test('deleting needs the name typed, sends members back to the picker, and can be undone there', async () => {
  const { admin, addMember } = await app.addCommunity();
  const memberPage = await app.open(await addMember(), 'C');
  await heading(memberPage, 'ホーム').waitFor();
  const page = await app.open(admin, 'C/settings');
  await button(page, /^コミュニティを削除/).click();
  await field(page, /^確認のため/).fill('さくら');
  assert.ok(await button(page, '削除する').isDisabled());
  await field(page, /^確認のため/).fill('さくら小学校PTA');
  await checkScreen(page, 'community-delete');
  await button(page, '削除する').click();
  await text(page, 'コミュニティを削除しました').waitFor();
  await text(memberPage, 'ようこそ').waitFor();

  await button(page, '元に戻す').waitFor();
  await checkScreen(page, 'picker-deleted');
  await button(page, '元に戻す').click();
  await button(memberPage, /^さくら小学校PTA/).waitFor();
  await button(page, /^さくら小学校PTA/).click();
  await heading(page, 'ホーム').waitFor();
});
