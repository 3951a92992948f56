import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelled, postOf } from '../server/features/posts/testing.js';
import { choose as answer, recordsOf } from '../server/features/results/testing.js';
import { nextCode } from '../server/testing/codes.js';
import { savedBy } from './support/downloads.js';
import { button, checkbox, control, eventually, field, radio, startApp, text } from './support/index.js';
import { card, dialog } from './support/posts.js';
import { byKeyboard, hasFocus, withLargeText } from './support/readers.js';
import { codeField, destinationField } from './support/signIn.js';

const app = await startApp();

const TITLE = '運動会のお手伝いについて';
const title = (page, name) => page.getByRole('heading', { level: 1, name });
const untilFocused = (target) => eventually(() => hasFocus(target));

async function addSchool() {
  const { admin, addMember } = await app.addCommunity({ groups: ['1年1組', '2年1組', '広報委員会'] });
  const mother = await addMember({ name: '髙橋 花子', groups: ['1年1組', '広報委員会'] });
  await addMember({ name: 'Maria Santos', groups: ['2年1組'] });
  return { admin, mother, publish: (post) => admin.ok.post('C/posts', postOf(post)) };
}

for (const { name, open, press, choose, type, dismiss, look } of [byKeyboard, withLargeText]) {
  async function see(landmark, screen) {
    await landmark.waitFor();
    await look(landmark.page(), screen);
  }

  test(`${name}: sign in, register, add a group, invite one person and then a roster`, async () => {
    const { email } = await app.addUser();
    const page = await open(app, null);
    await type(destinationField(page), email);
    await look(page, 'sign-in');
    await press(button(page, '確認コードを送る'));
    await see(codeField(page), 'code');
    await type(codeField(page), await nextCode(app.gateways, email));
    await see(button(page, 'コミュニティを登録'), 'picker');
    await press(button(page, 'コミュニティを登録'));
    await type(field(page, 'コミュニティ名'), 'さくら小学校PTA');
    await choose(radio(page, 'PTA'));
    await look(page, 'register');
    await press(page.getByRole('switch'));
    await press(button(page, '登録する'));
    await see(field(page, '表示名'), 'profile');
    await type(field(page, '表示名'), '山田 会長');
    await press(button(page, '保存してはじめる'));

    await see(button(page, 'グループを設定'), 'checklist');
    await press(button(page, 'グループを設定'));
    await press(button(page, 'グループを作成'));
    await type(field(page, 'グループ名'), '広報委員会');
    await choose(radio(page, '管理者が割り当てる'));
    await look(page, 'group-sheet');
    await press(button(page, '保存'));
    await see(button(page, /^広報委員会/), 'groups');
    await press(button(page, '戻る'));

    await press(button(page, 'メール・SMSで'));
    await press(button(page, '1人を招待'));
    await type(field(page, /^メールアドレス/), 'suzuki@example.jp');
    await press(checkbox(page, '広報委員会'));
    await look(page, 'invite-sheet');
    await press(button(page, '招待を送る'));
    await see(text(control(page, 'group', /suzuki/), '招待中'), 'invites');
    await press(button(page, 'まとめて招待'));
    await type(page.getByRole('textbox'), '氏名,メール\n伊藤 薫,ito@example.jp');
    await look(page, 'roster');
    await press(button(page, /確認/));
    await see(button(page, '1人に招待を送る'), 'roster-preview');
    await press(button(page, '1人に招待を送る'));
    assert.match((await app.gateways.next('ito@example.jp')).text, /\/invite\//);
  });

  test(`${name}: ask chosen groups, answer as a member, and remind whoever has not read`, async () => {
    const { admin, mother } = await addSchool();
    const page = await open(app, admin, 'C');
    await press(button(page, '最初の投稿を作成'));
    await choose(radio(page, 'アンケート'));
    await type(field(page, 'タイトル'), TITLE);
    await look(page, 'compose');
    await type(field(page, '選択肢 1'), '参加できます');
    await type(field(page, '選択肢 2'), '参加できません');
    await choose(radio(page, 'グループを選ぶ'));
    for (const group of ['1年1組', '2年1組']) await press(checkbox(page, group));
    await see(text(page, '2人に届きます'), 'audience');
    await press(button(page, '内容を確認'));
    await see(dialog(page), 'preview');
    await press(button(page, '配信する'));
    await see(button(page, '未読の人を確認する'), 'sent');

    const hers = await open(app, mother, 'C');
    await see(card(hers, TITLE), 'feed');
    await press(card(hers, TITLE).getByRole('button').last());
    await see(field(hers, /^コメント/), 'post');
    await choose(radio(hers, '参加できません'));
    await press(button(hers, '回答する'));
    await see(text(hers, '回答済みです。'), 'answered');

    await press(button(page, '未読の人を確認する'));
    await see(text(page, '2人中1人が既読'), 'follow-up');
    await press(button(page, '未読の人全員に再通知'));
    await text(page, '1人に再通知します').waitFor();
  });

  test(`${name}: open the results, send the CSV, and export another table`, async () => {
    const { admin, mother, publish } = await addSchool();
    const post = await publish({ type: 'survey', title: TITLE, options: labelled('参加', '不参加') });
    await answer(mother, post, '参加', '午後から行きます');
    const page = await open(app, admin, `C/posts/${post.id}/results`);
    const namesSavedBy = async (label) =>
      recordsOf((await savedBy(button(page, label), press)).bytes).map(([person]) => person);

    await see(title(page, TITLE), 'results');
    assert.deepEqual(await namesSavedBy('CSVを送る'), ['名前', '髙橋 花子']);
    await press(button(page, 'その他の出力'));
    await choose(control(dialog(page), 'radio', '未回答者'));
    await see(text(dialog(page), '全2行'), 'export');
    assert.deepEqual(await namesSavedBy('CSVで出力'), ['名前', 'Maria Santos', '山田 会長']);
    await dismiss(page);
    await dialog(page).waitFor({ state: 'detached' });
    await look(page, 'exported');
  });
}

test('focus starts at a screen’s title, resumes on coming back, and never enters a hidden tab', async () => {
  const { admin, publish } = await addSchool();
  await publish({ title: TITLE });
  const page = await app.open(admin, 'C', { width: 1280 });
  const opener = card(page, TITLE).getByRole('button').last();
  await byKeyboard.press(opener);
  await button(page, '管理').waitFor();
  await untilFocused(title(page));
  await byKeyboard.press(button(page, '戻る'));
  await untilFocused(opener);

  await byKeyboard.press(control(page, 'tab', 'ホーム'));
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await untilFocused(title(page, 'その他'));
  await page.keyboard.press('Shift+Tab');
  await untilFocused(control(page, 'tab', 'その他'));
});

test('Tab goes down a long feed in order, clear of the floating buttons', async () => {
  const { admin, publish } = await addSchool();
  for (let number = 25; number > 0; number--) await publish({ title: `第${number}号` });
  const page = await app.open(admin, 'C');
  for (let number = 1; number <= 25; number++)
    await byKeyboard.type(card(page, `第${number}号`).getByRole('button').last(), '');
});

test('a sheet keeps the focus, outlives an Escape meant for the IME, and hands the focus back', async () => {
  const page = await app.open(await app.addUser(), '/register');
  await byKeyboard.choose(radio(page, 'PTA'));
  await byKeyboard.press(button(page, '追加'));
  const groupName = field(page, 'グループ名');
  await untilFocused(groupName);
  for (const next of [
    radio(dialog(page), 'メンバーが自分で選ぶ'),
    radio(dialog(page), '管理者が割り当てる'),
    button(page, 'OK'),
    button(page, '閉じる'),
    groupName,
  ]) {
    await page.keyboard.press('Tab');
    await untilFocused(next);
  }

  await page.keyboard.type('会計');
  await groupName.dispatchEvent('keydown', { key: 'Escape', isComposing: true });
  await page.keyboard.up('Escape');
  assert.equal(await groupName.inputValue(), '会計');
  assert.equal(await button(page, '破棄する').count(), 0);
  await page.keyboard.press('Escape');
  await byKeyboard.press(button(page, '破棄する'));
  await untilFocused(button(page, '追加'));
});
