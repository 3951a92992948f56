import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anotherCode, nextCode } from '../server/testing/codes.js';
import { button, checkScreen, eventually, startApp, tab, text } from './support/index.js';
import { askForCode, codeField, destinationField, signInWithCode } from './support/signIn.js';

const app = await startApp();
const school = await app.addCommunity();

const dialog = (page) => page.getByRole('dialog').last();
const fullWidth = (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
const keptForGood = (page) => page.evaluate(() => JSON.stringify(localStorage));
const TRACES = new RegExp(`token|さくら|${school.id}`);

test('a bad number and a wrong code show inline, and a pasted full-width code signs in', async () => {
  const page = await app.open(null, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await destinationField(page).fill('03-1234-5678');
  await button(page, '確認コードを送る').click();
  await text(page, /固定電話/).waitFor();
  assert.equal(await destinationField(page).inputValue(), '03-1234-5678');
  await checkScreen(page, 'sign-in');

  const code = await askForCode(app, page, '０９０ー１２３４ー５６７８');
  await codeField(page).pressSequentially(anotherCode(code));
  await text(page, 'コードが違うか、有効期限が切れています').waitFor();
  await checkScreen(page, 'sign-in-code');

  await page.evaluate(
    (line) => navigator.clipboard.writeText(line),
    `確認コード：${fullWidth(code)} 10分間有効`,
  );
  await codeField(page).press('ControlOrMeta+V');
  await text(page, 'ようこそ').waitFor();
});

test('the code step survives reload, back and forward, and ends at the address that was opened', async () => {
  const member = await school.addMember();
  const page = await app.open(null, `/c/${school.id}/more`);
  const code = await askForCode(app, page, member.email);
  await page.reload();
  await codeField(page).waitFor();
  await page.goBack();
  assert.equal(await destinationField(page).inputValue(), member.email);
  await page.goForward();
  await codeField(page).fill(code);
  await tab(page, 'その他', true).waitFor();
});

test('a code composed in an IME signs in without being confirmed', async () => {
  const page = await app.open(null);
  const code = fullWidth(await askForCode(app, page, 'ime@example.jp'));
  const ime = await page.context().newCDPSession(page);
  for (let end = 1; end <= code.length; end++) {
    await ime.send('Input.imeSetComposition', {
      text: code.slice(0, end),
      selectionStart: end,
      selectionEnd: end,
    });
  }
  await text(page, 'ようこそ').waitFor();
});

test('the language chosen before sign-in words the code and the app', async () => {
  const page = await app.open(null);
  await page.getByRole('radio', { name: 'English' }).click();
  await signInWithCode(app, page, 'maria@example.com');
  assert.match((await app.gateways.next('maria@example.com')).text, /^Your code is/);
  await button(page, 'My account').click();
  await text(page, 'maria@example.com').waitFor();
  await checkScreen(page, 'account-english');
});

test('a shared computer keeps token and cache for the tab only', async () => {
  const page = await app.open(null);
  await page.getByRole('switch', { name: '共用のパソコンです' }).click();
  await signInWithCode(app, page, (await school.addMember()).email);
  await tab(page, 'ホーム', true).waitFor();
  await page.reload();
  await tab(page, 'ホーム', true).waitFor();
  assert.doesNotMatch(await keptForGood(page), TRACES);
  const nextPerson = await page.context().newPage();
  await nextPerson.goto(page.url());
  await destinationField(nextPerson).waitFor();
});

test('a 401 returns to sign-in, and signing in again returns to the same screen', async () => {
  const member = await school.addMember();
  const page = await app.open(member, 'C/more');
  await tab(page, 'その他', true).waitFor();
  await member.ok.post('/api/auth/sign-out-everywhere');
  await text(page, 'もう一度ログイン').waitFor();
  await signInWithCode(app, page, member.email);
  await tab(page, 'その他', true).waitFor();
});

test('a number is added by code, and the address can then be removed', async () => {
  const member = await school.addMember();
  const page = await app.open(member, 'C/more');
  await button(page, /^アカウント/).click();
  await button(page, /^携帯電話番号/).click();
  await dialog(page).getByRole('textbox').fill('080 1111 2222');
  await button(page, '確認コードを送る').click();
  await codeField(page).waitFor();
  await checkScreen(page, 'account-code');
  await codeField(page).fill(await nextCode(app.gateways, '+818011112222'));
  await text(page, '080-1111-2222').waitFor();
  await checkScreen(page, 'account');

  await button(page, /^メールアドレス/).click();
  await checkScreen(page, 'account-address');
  await button(page, '登録中のメールアドレスを削除').click();
  await button(dialog(page), '削除').click();
  await button(page, /^メールアドレス 未設定/).waitFor();
  const { email, phone } = await member.ok.get('/api/me');
  assert.deepEqual([email, phone], [null, '+818011112222']);
});

for (const [way, row, answer] of [
  ['signing out', 'ログアウト', 'ログアウトする'],
  ['signing out everywhere', 'すべての端末でログアウト', 'ログアウトする'],
  ['deleting the account', 'アカウントを削除', '削除する'],
]) {
  test(`${way} ends the session and leaves nothing in the browser`, async () => {
    const member = await school.addMember();
    const page = await app.open(member, 'C/more');
    await button(page, /^アカウント/).click();
    await text(page, member.email).waitFor();
    await button(page, row).click();
    await button(dialog(page), answer).click();
    await button(page, '確認コードを送る').waitFor();
    await page.waitForURL(`${app.url}/`);
    await text(page, 'もう一度ログイン').waitFor({ state: 'hidden' });
    assert.equal((await member.get('/api/me')).status, 401);
    await eventually(async () => !TRACES.test(await keptForGood(page)));
  });
}

test('the only administrator is told why their account cannot be deleted', async () => {
  const page = await app.open(school.admin, '/account');
  await button(page, 'アカウントを削除').click();
  await checkScreen(page, 'account-delete');
  await button(dialog(page), '削除する').click();
  await text(page, '「さくら小学校PTA」の管理者はあなただけです').waitFor();
});

test('the last administrator of a deleted community is warned that nobody could restore it', async () => {
  const { admin } = await app.addCommunity({ name: '桜町自治会' });
  await admin.ok.delete('C', { name: '桜町自治会' });
  const page = await app.open(admin, '/account');
  // The question holds what was known when it opened.
  await eventually(async () => {
    await button(page, 'アカウントを削除').click();
    const question = await dialog(page).innerText();
    await page.keyboard.press('Escape');
    return /削除済みの「桜町自治会」.*誰も復元できなくなります/.test(question);
  });
});
