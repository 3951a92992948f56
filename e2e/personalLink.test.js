import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choice, labelled, postOf } from '../server/features/posts/testing.js';
import { formWith } from '../server/testing/uploads.js';
import { button, checkbox, checkScreen, control, field, radio, startApp, text } from './support/index.js';
import { signInByLink } from './support/signIn.js';

const app = await startApp();

const linkIn = async (address) =>
  (await app.gateways.next(address)).text.split('\n').find((line) => line.startsWith(app.url));
const link = (page, name) => control(page, 'link', name);
const form = (questions, fields) => ({ type: 'survey', options: undefined, questions, ...fields });

/** The accessibility check needs scripts, so it is run on a copy. Then the text is doubled on a narrow phone. */
async function checkPage(page, name) {
  const copy = await app.open(null, 'about:blank');
  await copy.setContent(await page.content());
  await checkScreen(copy, name);
  await copy.emulateMedia({ colorScheme: 'dark' });
  await copy.setViewportSize({ width: 320, height: 844 });
  await copy.addStyleTag({ content: 'html{font-size:200%}' });
  await checkScreen(copy, `${name}-large`);
  const cutOff = await copy.evaluate(() =>
    [...document.querySelectorAll('body *')]
      .filter((each) => each.getBoundingClientRect().right > window.innerWidth)
      .map((each) => each.outerHTML.slice(0, 80)),
  );
  assert.deepEqual(cutOff, [], name);
  await copy.context().close();
}

test('a parent goes from the invitation through a year of posts by mail alone, without scripts', async () => {
  const { admin, groups, addChild } = await app.addCommunity({ groups: ['1年1組', '3年2組'] });
  const address = 'hanako@example.jp';
  const hanako = await admin.ok.post('C/members', { displayName: '髙橋 花子', destination: address });
  await addChild({ householdId: hanako.householdId, name: '髙橋 太郎', groups: ['1年1組'] });
  await addChild({ householdId: hanako.householdId, name: '髙橋 さくら', groups: ['3年2組'] });
  const page = await app.open(null, await linkIn(address), { javaScriptEnabled: false });
  async function receive(fields) {
    const post = await admin.ok.post(
      'C/posts',
      postOf({ audienceGroupIds: Object.values(groups), ...fields }),
    );
    await page.goto(await linkIn(address));
    return `C/posts/${post.id}`;
  }
  async function send(label = '回答する') {
    await button(page, label).click();
    await page.getByRole('status').waitFor();
  }
  const countsOf = async (post) => {
    const { responders, audienceSize, questions } = await admin.ok.get(`${post}/tally`);
    return [
      responders,
      audienceSize,
      ...questions.map(({ sum, options }) => sum ?? options.map(({ count }) => count)),
    ];
  };

  await checkPage(page, 'link-invitation');
  await send('参加する');
  await checkPage(page, 'link-joined');

  const news = await receive({
    body: '保護者の皆さま\n\n運動会を開催します。詳しくは https://example.jp/undokai をご覧ください。',
    event: { date: '2099-10-10', time: '09:00', endTime: '12:00', place: '校庭' },
    attachmentIds: [
      (await admin.ok.post('C/attachments', formWith('%PDF-1.4', { name: '運動会のご案内.pdf' }))).id,
    ],
  });
  await checkPage(page, 'link-announcement');
  const [download] = await Promise.all([page.waitForEvent('download'), link(page, /運動会のご案内/).click()]);
  assert.equal(download.suggestedFilename(), '運動会のご案内.pdf');
  const readers = async () =>
    (await admin.ok.get(`${news}/recipients?show=read`)).items.map((each) => each.displayName);
  assert.deepEqual(await readers(), []);
  await send('読みました');
  assert.deepEqual(await readers(), ['髙橋 花子']);

  const survey = await receive({ type: 'survey', title: '会費の改定について' });
  await radio(page, '反対').check();
  await field(page, /コメント/).fill('説明会を希望します');
  await send();
  await page.goto(page.url());
  await checkPage(page, 'link-answered');
  await radio(page, '賛成').check();
  await send('変更を送信する');
  assert.deepEqual(await countsOf(survey), [1, 1, [1, 0]]);
  assert.equal((await admin.ok.get(`${survey}/responses`)).items[0].comment, '説明会を希望します');
  const forwarded = await app.open(null, page.url(), { javaScriptEnabled: false });
  await text(forwarded, '回答済みです').waitFor();
  assert.doesNotMatch(await forwarded.content(), /賛成|説明会/);
  await checkPage(forwarded, 'link-forwarded');

  const questions = [choice('出欠', '参加', '不参加'), { label: 'お弁当の数', kind: 'number' }];
  const outing = await receive(form(questions, { title: '秋の遠足', answerPer: 'child' }));
  const [taro, sakura] = ['髙橋 太郎さん', '髙橋 さくらさん'].map((name) => control(page, 'group', name));
  await radio(taro, /^参加/).check();
  await field(taro, 'お弁当の数').fill('２個');
  await radio(sakura, /^参加/).check();
  await field(sakura, 'お弁当の数').fill('たくさん');
  await button(page, '回答する').click();
  await text(page.getByRole('alert'), '髙橋 さくら / お弁当の数').waitFor();
  await checkPage(page, 'link-form');
  await field(sakura, 'お弁当の数').fill('1');
  await send();
  assert.deepEqual(await countsOf(outing), [2, 2, [2, 0], 3]);

  const slots = [
    { label: '午前の受付', capacity: 2 },
    { label: '午後の片付け', capacity: 1 },
  ];
  const helpers = await receive(
    form([{ label: '', kind: 'multiple', options: slots }], { type: 'recruitment' }),
  );
  await checkbox(page, '午後の片付け').check();
  await send('応募する');
  await checkPage(page, 'link-slots');
  assert.deepEqual(await countsOf(helpers), [1, 1, [0, 1]]);

  const safety = await receive({
    type: 'safety',
    urgent: true,
    title: '地震の安否確認',
    options: labelled('無事', '要支援'),
  });
  await checkPage(page, 'link-safety');
  await radio(page, '無事').check();
  await send();
  assert.deepEqual(await countsOf(safety), [1, 1, [1, 0]]);
  const sessions = 'SELECT count(*) FROM sessions s JOIN users u ON u.id = s.user_id WHERE email = $1';
  assert.equal(await app.db.value(sessions, [address]), 0);
});

test("a vote's page leads through sign-in without an address, and the installed app leaves such pages alone", async () => {
  const { admin, addMember } = await app.addCommunity();
  const { email } = await addMember();
  const vote = await admin.ok.post('C/posts', postOf({ type: 'vote', title: '会則の改定' }));
  const url = await linkIn(email);
  const page = await app.open(null, url);
  await checkPage(page, 'link-vote');
  await link(page, 'ログインして投票する').click();
  await button(page, '確認コードを送る').waitFor();
  await text(page, 'さくら小学校PTA').waitFor();
  assert.equal(await page.getByRole('textbox').count(), 0);
  await checkScreen(page, 'link-sign-in');
  await signInByLink(app, page, email);
  await radio(page, '賛成').click();
  await button(page, '投票する').click();
  await text(page, '回答済みです').waitFor();
  assert.equal(page.url(), `${app.url}/c/${admin.communityId}/posts/${vote.id}`);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto(url);
  await text(page, '専用のページです').waitFor();
  await page.goto(`${app.url}/invite/unknown`);
  await text(page, 'このリンクは使えません').waitFor();
  assert.equal(await page.locator('script').count(), 0);
  await checkPage(page, 'link-dead');
});
