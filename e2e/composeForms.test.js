import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSchool, titlesFor } from '../server/features/posts/testing.js';
import { untilStored } from './support/chat.js';
import { button, checkScreen, control, eventually, field, startApp, text } from './support/index.js';
import { dialog, manage, manageAndConfirm, sendDraft } from './support/posts.js';

const app = await startApp();

const newestFor = async (person) => (await person.ok.get('C/posts')).items[0];
const question = (page, number) => control(page, 'group', `質問 ${number}`);
const askedIn = (post) =>
  post.questions.map(({ label, kind, required, options }) => [
    label,
    kind,
    required,
    ...options.map((option) => option.label),
  ]);

test('a form is built, reordered, mended where it is at fault, and copied whole', async () => {
  const { admin } = await addSchool(app);
  const page = await app.open(admin, 'C/compose');
  await text(page, '3人に届きます').waitFor();
  await checkScreen(page, 'compose-plain');
  await control(page, 'radio', 'アンケート').click();
  await field(page, 'タイトル').fill('夏祭り');
  await field(page, '選択肢 1').fill('行く');
  await field(page, '選択肢 2').fill('行く');
  await button(page, '質問を追加').click();
  await field(question(page, 2), '質問文').fill('人数');
  await control(question(page, 2), 'radio', '数').click();
  await button(page, '質問を追加').click();
  await field(question(page, 3), '質問文').fill('ひとこと');
  await control(question(page, 3), 'radio', '記述').click();
  await control(question(page, 3), 'switch', '回答を必須にする').click();
  await button(page, '質問を追加').click();
  await button(page, '質問 4 を削除').click();
  await button(page, '質問 1 を下へ').click();
  await button(page, '＋行事').click();
  await field(page, /^場所/).fill('校庭');
  await control(page, 'switch', /締切の前日/).click();
  await button(page, '内容を確認').click();
  await text(question(page, 2), '同じ選択肢がすでにあります。').waitFor();
  assert.equal(await field(question(page, 2), '質問文').getAttribute('aria-invalid'), 'true');
  assert.equal(await field(page, '開催日').getAttribute('aria-invalid'), 'true');
  await checkScreen(page, 'compose-form-faults');

  await field(question(page, 2), '質問文').fill('出欠');
  await field(question(page, 2), '選択肢 2').fill('行かない');
  await field(page, '開催日').fill('2099-08-01');
  await field(page, /^開始/).fill('17:00');
  for (const type of ['募集', '投票']) await control(page, 'radio', type).click();
  await button(page, '内容を確認').click();
  await text(question(page, 1), '選択式の質問だけです').waitFor();
  await control(page, 'radio', 'アンケート').click();
  await untilStored(page, '17:00');
  await eventually(() => page.evaluate(() => /survey/.test(JSON.stringify(localStorage))));
  await page.reload();
  await text(page, '3人に届きます').waitFor();
  assert.equal(await control(page, 'radiogroup', '回答の単位').count(), 0);
  await button(page, '内容を確認').click();
  await text(dialog(page), 'ひとこと（任意）').waitFor();
  await checkScreen(page, 'compose-form-preview');
  await button(page, '配信する').click();
  await manage(page, 'コピーして新規作成');
  const post = await newestFor(admin);
  await sendDraft(page);

  const copy = await newestFor(admin);
  assert.notEqual(copy.id, post.id);
  for (const each of [post, copy]) {
    assert.deepEqual(askedIn(each), [
      ['人数', 'number', true],
      ['出欠', 'single', true, '行く', '行かない'],
      ['ひとこと', 'text', false],
    ]);
    assert.deepEqual(
      [each.event, each.remindBeforeDeadline, each.language],
      [{ date: '2099-08-01', time: '17:00', endTime: null, place: '校庭' }, true, 'ja'],
    );
  }
});

test('the three starting points, whom they count, and the counts shown after the close', async () => {
  const { admin, inA, addChild, addListed, addMember } = await addSchool(app);
  await addMember({ householdId: inA.householdId });
  for (const name of ['太郎', '花']) await addChild({ householdId: inA.householdId, name, groups: ['A'] });
  await addListed();
  const page = await app.open(admin, 'C');
  async function begin(type) {
    await button(page, /最初の投稿を作成|投稿する/).click();
    await button(page, /4人に届きます.*1人には、紙や電話/).waitFor();
    await control(page, 'radio', type).click();
    await button(page, /ひな形を使う/).click();
  }

  await begin('投票');
  await text(page, '4世帯を集計します').waitFor();
  await checkScreen(page, 'compose-meeting');
  await control(page, 'radio', 'その他').click();
  await field(page, '分母').fill('５');
  await control(page, 'switch', /匿名にする/).click();
  await button(page, /3世帯を集計します.*1世帯は匿名投票に参加できず/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'compose-meeting-terms');
  await sendDraft(page);
  const meeting = await newestFor(inA);
  assert.deepEqual(
    [meeting.answerPer, meeting.quorum, askedIn(meeting).map((asked) => asked.at(-1))],
    ['household', { numerator: 1, denominator: 5, moreThan: true }, Array(3).fill('議長に委任')],
  );
  await manageAndConfirm(page, '締め切る');
  await text(page, '締切済み').waitFor();
  await button(page, '管理').click();
  await control(page, 'switch', /集計を配信先に公開/).click();
  await page.getByRole('switch', { name: /集計を配信先に公開/, checked: true }).waitFor();
  assert.equal((await inA.ok.get(`C/posts/${meeting.id}/counts`)).audienceSize, 3);
  await page.keyboard.press('Escape');
  await button(page, '戻る').click();

  await begin('アンケート');
  await text(page, 'お子さん2人分を集計します').waitFor();
  await sendDraft(page);
  assert.equal((await newestFor(inA)).respondents.length, 2);
  await button(page, '戻る').click();

  await begin('募集');
  await field(page, '枠 1 の人数').fill('１名');
  await field(page, '枠 3 の人数').fill('');
  await checkScreen(page, 'compose-slots');
  await sendDraft(page);
  const { id, options } = await newestFor(inA);
  await inA.ok.put(`C/posts/${id}/response`, { optionIds: [options[0].id] });
  await manage(page, '編集する');
  await text(page, 'すでに回答があるため').waitFor();
  await field(page, '枠 2 の人数').fill('8');
  await sendDraft(page, '保存');
  const [slots] = (await newestFor(inA)).questions;
  assert.deepEqual(
    slots.options.map(({ id, capacity }) => [id, capacity]),
    options.map(({ id }, index) => [id, [1, 8, null][index]]),
  );
});

test('a leader writes only to their own group, and manages what they wrote', async () => {
  const { admin, inA, inB, A, addMember } = await addSchool(app);
  const page = await app.open(await addMember({ leads: ['A'] }), 'C/compose');
  await page.getByRole('checkbox', { name: /^A/, checked: true }).waitFor();
  await control(page, 'radio', '投票').click();
  for (const absent of [
    control(page, 'checkbox', /^B/),
    control(page, 'radio', '全員'),
    control(page, 'switch', /匿名|リーダー/),
  ])
    assert.equal(await absent.count(), 0);
  await control(page, 'radio', '安否確認').click();
  await control(page, 'checkbox', '選択肢 2 は要支援').click();
  await checkScreen(page, 'compose-leader');
  await control(page, 'switch', '日時を指定して配信').click();
  await sendDraft(page, '予約する');
  await manageAndConfirm(page, '今すぐ配信する');
  await text(page, '配信しました。').waitFor();
  await manage(page, '編集する');
  await field(page, '本文').fill('A班のみなさんへ');
  await sendDraft(page, '保存');
  const post = await newestFor(inA);
  assert.deepEqual(
    [post.body, post.audienceGroupIds, post.questions[0].options.map(({ needsHelp }) => needsHelp)],
    ['A班のみなさんへ', [A], [false, false, true]],
  );
  await manageAndConfirm(page, '締め切る');
  await text(page, '締切済み').waitFor();
  await manageAndConfirm(page, '投稿を取り消す');
  await text(page, '投稿を取り消しました。').waitFor();
  assert.deepEqual([await titlesFor(inA), await titlesFor(inB)], [[], []]);

  const adminPage = await app.open(admin, 'C/compose');
  await field(adminPage, 'タイトル').fill('回覧');
  await control(adminPage, 'switch', /リーダーも確認する/).click();
  await sendDraft(adminPage);
  assert.equal((await newestFor(inA)).leadersHelp, true);
});

test("writing to a notice's sender leaves a draft of 0.1.0 as it was", async () => {
  const { admin, inA, inB } = await addSchool(app);
  const date = new Date().toISOString().slice(0, 10);
  await inA.ok.post('C/notices', { reason: 'absent', targetName: '青木 花', date });
  const page = await app.open(admin, 'C/contact');
  const changes = {
    type: 'safety',
    title: '訓練',
    options: [{ label: '無事' }, { label: '助けが必要' }],
    deadline: { date: '2099-01-01', time: '23:59' },
  };
  await page.evaluate(
    ([key, draft]) => localStorage.setItem(key, JSON.stringify(draft)),
    [`ccn.communityMemory.${admin.communityId}.postDraft:new`, { changes, clientId: crypto.randomUUID() }],
  );
  await page.reload();
  await button(page, '送信者に連絡').click();
  await text(page, 'ほかに誰に送ったかは表示されません').waitFor();
  assert.ok(!page.url().includes(inA.id));
  await field(page, 'タイトル').fill('お大事に');
  await button(page, '青木 を配信先から外す').scrollIntoViewIfNeeded();
  await checkScreen(page, 'compose-chosen');
  await untilStored(page, 'お大事に');

  const composeUrl = page.url().replace(/\?.*/, '');
  await page.goto(composeUrl);
  await button(page, /選んだ人への下書きを開く/).click();
  await button(page, '青木 を配信先から外す').waitFor();
  await sendDraft(page);
  assert.deepEqual([await titlesFor(inA), await titlesFor(inB)], [['お大事に'], []]);

  await page.goto(composeUrl);
  await text(page, '前回の下書きの続きです。').waitFor();
  await sendDraft(page);
  const { title, questions } = await newestFor(inB);
  assert.deepEqual([title, questions[0].options.map(({ needsHelp }) => needsHelp)], ['訓練', [false, true]]);
});

test('a copy to chosen people drops whoever has left, and one more can be taken out', async () => {
  const { admin, inA, inB, addMember, publish } = await addSchool(app);
  const leaver = await addMember();
  const post = await publish({ audienceAll: false, audienceMemberIds: [inA.id, inB.id, leaver.id] });
  await admin.ok.delete(`C/members/${leaver.id}`);
  const page = await app.open(admin, `C/posts/${post.id}`);
  await manage(page, 'コピーして新規作成');
  await text(page, 'メンバーではない1人を外しました').waitFor();
  await button(page, '馬場 を配信先から外す').click();
  await text(page, '1人に届きます').waitFor();
  await sendDraft(page);
  assert.deepEqual((await newestFor(admin)).audienceMemberIds, [inA.id]);
});
