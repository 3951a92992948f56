import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../domain/time.js';
import { choose, fillIn, recordsOf } from '../server/features/results/testing.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, control, eventually, field, startApp, text } from './support/index.js';
import { dialog } from './support/posts.js';
import { printedBy } from './support/printed.js';

const app = await startApp();

const BLOCKS = Array.from({ length: 10 }, (_, place) => `${place + 1}班`);
const ON_PAPER = [
  ['青木 トメ', 'あおき とめ'],
  ['石井 茂', 'いしい しげる'],
  ['上田 キヨ', 'うえだ きよ'],
  ['遠藤 勇', 'えんどう いさむ'],
  ['岡田 フミ', 'おかだ ふみ'],
  ['加藤 清', 'かとう きよし'],
  ['木村 ハナ', 'きむら はな'],
  ['髙橋 実', 'たかはし みのる'],
];
const [SAFE, HELP] = ['無事', '助けが必要'];

const figure = (scope, name) => control(scope, 'group', name);
const isInView = (locator) => eventually(async () => (await locator.boundingBox())?.y < 620);

/** Runs in the page, where no delay comes between the next sheet and the last tap. */
async function tapUntilNextIsShown(answer, nextTitle) {
  const { x, y, width, height } = answer.getBoundingClientRect();
  const tap = () => document.elementFromPoint(x + width / 2, y + height / 2).click();
  tap();
  tap();
  while (!document.body.textContent.includes(nextTitle))
    await new Promise((resolve) =>
      new MutationObserver(resolve).observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
      }),
    );
  tap();
}

/** Ten blocks of twenty households: a leader, eleven more with an account, and eight on paper. */
async function addNeighbourhood() {
  const { admin, addMember, addListed, groups } = await app.addCommunity({
    name: '桜町自治会',
    groups: BLOCKS,
  });
  const blocks = [];
  for (const block of BLOCKS) {
    const named = (name) => (block === '1班' ? name : `よそ${block} ${name}`);
    const leader = await addMember({ name: named('渡辺 班長'), reading: 'わたなべ', leads: [block] });
    const [withAccount, onPaper] = [[leader], []];
    for (let place = 1; place <= 11; place += 1)
      withAccount.push(
        await addMember({ name: named(`山本 ${place}`), reading: 'やまもと', groups: [block] }),
      );
    for (const [name, reading] of ON_PAPER)
      onPaper.push(await addListed({ name: named(name), reading, groups: [block] }));
    blocks.push({ leader, withAccount, onPaper });
  }
  const options = [{ label: SAFE }, { label: HELP, needsHelp: true }];
  const post = await admin.ok.post('C/posts', {
    type: 'safety',
    title: '防災訓練の安否確認',
    deadline: new Date(Date.now() + DAY_MS).toISOString(),
    audienceAll: false,
    audienceGroupIds: Object.values(groups),
    answerPer: 'household',
    questions: [{ label: '', kind: 'single', required: true, options }],
  });
  return { admin, blocks, post };
}

test('ten block leaders complete a drill of 200 households, 80 on paper, each seeing their own block', async () => {
  const { admin, blocks, post } = await addNeighbourhood();
  const [own, ...others] = blocks;
  const [late, ...prompt] = own.withAccount.toReversed();
  const path = `C/posts/${post.id}`;
  await Promise.all(
    [...prompt, ...others.flatMap(({ withAccount }) => withAccount)].map((person) =>
      choose(person, post, SAFE),
    ),
  );

  const office = await app.open(admin, path);
  await button(office, '紙・電話が必要 80世帯').click();
  await isInView(button(office, /^代理で入力/).first());
  await control(office, 'radio', '安否').click();
  await figure(office, '未確認 81世帯').waitFor();

  const page = await app.open(own.leader, `${path}/follow-up`, { serviceWorkers: 'block' });
  const seen = [];
  page.on('response', (reply) => reply.url().includes('/api/') && seen.push(reply.text().catch(() => '')));
  await text(page, '20世帯中11世帯が既読').waitFor();
  await isInView(text(page, '青木 トメ'));
  await checkScreen(page, 'leader-follow-up');
  await button(page, '既読にする（石井 茂さん）').click();
  await text(page, '紙・電話が必要 7世帯').waitFor();
  await button(page, '未読の人全員に再通知').click();
  const unreached = dialog(page, '再通知が届かない方');
  await text(unreached, '1人に再通知します。 7世帯にはメールやSMSが届きません').waitFor();
  await text(unreached, '髙橋 実').waitFor();
  await checkScreen(page, 'reminder-unreached');
  await button(unreached, '閉じる').click();
  await control(page, 'radio', '紙・電話が必要').click();
  const circulation = await printedBy(page, '回覧表を印刷', 'circulation');
  assert.equal(circulation.pages, 1);
  assert.deepEqual(
    await circulation.sheet.locator('td:nth-child(2)').allTextContents(),
    ON_PAPER.map(([name]) => name),
  );

  await page.goto(page.url().replace('follow-up', 'results'));
  await text(page, '担当グループのみ：1班').waitFor();
  await figure(page, '未確認 9世帯').waitFor();
  await isInView(text(page, '青木 トメ'));
  await checkScreen(page, 'leader-safety');
  const sheetOf = (name) => dialog(page, `${name}さんの回答`);
  const enter = (name, answer) => button(sheetOf(name), answer).click();

  // A double tap answers for one household, however soon the next is shown.
  await button(page, '代理で入力（青木 トメさん）').click();
  await button(sheetOf('青木 トメ'), SAFE).click({ trial: true });
  await button(sheetOf('青木 トメ'), SAFE).evaluate(tapUntilNextIsShown, '石井 茂さんの回答');
  await text(sheetOf('石井 茂'), '青木 トメさん：「無事」で保存しました。').waitFor();
  await checkScreen(page, 'entering');

  await enter('石井 茂', HELP);
  await enter('上田 キヨ', '取り消す');
  await enter('石井 茂', SAFE);
  await enter('上田 キヨ', SAFE);
  await enter('遠藤 勇', '修正');
  await control(sheetOf('上田 キヨ'), 'radio', HELP).click();
  await field(page, /^コメント/).fill('足が悪く、避難できません');
  await checkScreen(page, 'entering-comment');
  await enter('上田 キヨ', '保存して次へ');

  // Otherwise it could be the last save whose reply is lost.
  await sheetOf('遠藤 勇').waitFor();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/responses/*', loseReply, { times: 1 });
  await enter('遠藤 勇', SAFE);
  await text(page, 'サーバーに接続できません').waitFor();
  await enter('遠藤 勇', SAFE);

  await sheetOf('岡田 フミ').waitFor();
  await field(page, /^ほかの方を/).fill('タカハシ');
  await button(page.getByRole('dialog'), /^髙橋 実/).click();
  await enter('髙橋 実', SAFE);
  await enter('岡田 フミ', 'とばす');
  for (const name of ['加藤 清', '木村 ハナ']) await enter(name, SAFE);

  await sheetOf(late.name).waitFor();
  await choose(late, post, SAFE);
  await enter(late.name, HELP);
  await text(page, 'ご本人が回答済みのため').waitFor();
  await enter(late.name, '次へ');
  await button(page, 'とばした1世帯に戻る').click();
  await enter('岡田 フミ', SAFE);
  await button(page, '完了').click();

  for (const name of ['要支援 1世帯', '未確認 0世帯', 'ほかの回答 19世帯'])
    await figure(page, name).waitFor();
  await text(page, '20世帯すべて回答あり').waitFor();
  await text(page, '渡辺 班長さんが代理で入力').waitFor();
  const { bytes } = await savedBy(button(page, 'CSVを送る'));
  assert.equal(recordsOf(bytes).length, 1 + 20);
  assert.doesNotMatch([bytes, ...(await Promise.all(seen))].join(), /よそ/);
  const stranger = others[0].onPaper[0].householdId;
  const refused = await own.leader.put(`${path}/responses/${stranger}`, { optionIds: [post.options[0].id] });
  assert.equal(refused.status, 404);

  await Promise.all(
    others.flatMap(({ leader, onPaper }, block) =>
      onPaper.map(({ householdId }, place) =>
        fillIn(leader, post, householdId, [block + place === 0 ? HELP : SAFE]),
      ),
    ),
  );
  for (const name of ['要支援 2世帯', '未確認 0世帯', 'ほかの回答 198世帯'])
    await figure(office, name).waitFor();
  await text(office, 'よそ2班 青木 トメ').waitFor();
  await isInView(text(office, '足が悪く、避難できません'));
  await checkScreen(office, 'safety');
  await control(office, 'radio', '回答者').click();
  for (const name of [HELP, 'コメントあり']) {
    const { x, width } = await control(office, 'radio', name).boundingBox();
    assert.ok(x + width <= 390, name);
  }
  await checkScreen(office, 'safety-answers');
  await control(office, 'radio', '安否').click();
  await button(office, 'この人たちに連絡').click();
  await office.waitForURL('**/compose*');
  await text(office, '上田 キヨ').waitFor();

  await admin.ok.patch(`C/members/${own.leader.id}`, { leadsGroupIds: [] });
  await text(page, 'このページを開く権限がありません').waitFor();
  assert.doesNotMatch(await page.content(), /足が悪く/);
});
