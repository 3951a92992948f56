import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelled } from '../server/features/posts/testing.js';
import { addSchool, choose } from '../server/features/results/testing.js';
import {
  button,
  checkScreen,
  control,
  eventually,
  field,
  radio,
  startApp,
  text,
  untilCaughtUp,
} from './support/index.js';
import { card } from './support/posts.js';

const app = await startApp();

const part = (page, name) => control(page, 'group', name);
const asking = (questions, fields) => ({ type: 'survey', options: undefined, questions, ...fields });

/** 青木 and a second adult, with two children. */
async function addFamily() {
  const school = await addSchool(app);
  const { householdId } = school.inA;
  await school.addChild({ householdId, name: '太郎', reading: 'たろう', groups: ['A'] });
  await school.addChild({ householdId, name: '花', reading: 'はな', groups: ['B'] });
  return { ...school, householdId, partner: await school.addMember({ name: '青木 次郎', householdId }) };
}

const responsesOf = async (person, post) =>
  (await person.ok.get(`C/posts/${post.id}`)).respondents.map(({ response }) => response);

test('a form for two children keeps its draft, marks what is missing, and is sent with one button', async () => {
  const { admin, inA, partner, publish, close } = await addFamily();
  const questions = [
    { label: '出欠', kind: 'single', options: labelled('参加', '不参加') },
    { label: '付き添いの人数', kind: 'number' },
    { label: 'アレルギー', kind: 'text', required: false },
  ];
  const post = await publish(
    asking(questions, { title: '遠足の出欠', answerPer: 'child', leadersHelp: true }),
  );
  const other = await app.open(partner, `C/posts/${post.id}`, { width: 1280 });
  const page = await app.open(inA, 'C');
  await button(page, '回答フォームを開く').click();
  await text(page, /リーダーがいればその方にも.*同じ世帯の方も/).waitFor();
  const [taro, hana] = [part(page, '太郎さん'), part(page, '花さん')];
  await control(taro, 'radio', '参加').click();
  await button(page, '回答する').click();
  await text(page, '次の項目を確認してください：太郎 付き添いの人数').waitFor();
  await text(page, '花さんの分は未入力').waitFor();
  await checkScreen(page, 'form-missing');
  await field(taro, '付き添いの人数').fill('２人');

  await page.reload();
  await button(hana, '太郎さんと同じ内容にする').click();
  await field(hana, 'アレルギー').fill('卵');
  await button(page, '回答する').dblclick();
  await text(hana, '回答済みです。').waitFor();
  const written = (await responsesOf(inA, post)).map(({ answers }) =>
    answers.slice(1).map(({ number, text: typed }) => number ?? typed),
  );
  assert.deepEqual(written, [[2], [2, '卵']]);
  await text(part(other, '花さん'), '青木さんが回答しました。').waitFor();
  assert.equal(await other.getByText('未回答', { exact: true }).count(), 0);

  await close(post);
  await admin.ok.patch(`C/posts/${post.id}`, { countsShown: true });
  await part(page, '参加 2人（100%）').waitFor();
  await part(page, '合計 4').scrollIntoViewIfNeeded();
  await checkScreen(page, 'form-counts');
});

test('a screen that missed an answer erases neither it nor its comment, and a lost reply doubles nothing', async () => {
  const { inA, publish, figures } = await addSchool(app);
  const post = await publish({ type: 'survey' });
  const page = await app.open(inA, '/favicon.png');
  let isDeaf = true;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket
      .connectToServer()
      .onMessage((message) => (isDeaf && /post:answer/.test(message)) || socket.send(message)),
  );
  await page.goto(app.url);
  await radio(page, '反対').click();
  await untilCaughtUp(page);
  await choose(inA, post, '賛成', '遅れて行きます');
  await button(page, '回答する').click();
  await text(page, 'あなたの回答：賛成').waitFor();
  assert.equal(await figures(post), '1/3: 1 0');
  await checkScreen(page, 'answer-stale');

  await page.route('**/responses', (route) => route.fetch().then(() => route.abort()));
  await button(page, '変更を送信する').click();
  await text(page, '回答済みです。').waitFor();
  await text(page, '送信した内容は届いています。').waitFor();
  assert.equal(await page.getByText('サーバーに接続できません').count(), 0);
  assert.equal(await figures(post), '1/3: 0 1');
  assert.equal((await responsesOf(inA, post))[0].comment, '遅れて行きます');

  isDeaf = false;
  await choose(inA, post, '賛成');
  await eventually(() => radio(page, '賛成').isChecked());
});

test('a household has one secret ballot, and an adult answers for a grandmother on paper', async () => {
  const { admin, inA, partner, householdId, addListed, publish } = await addFamily();
  await addListed({ name: '青木 トメ', householdId });
  const vote = await publish({ type: 'vote', title: '会長の信任', anonymous: true, answerPer: 'household' });
  const page = await app.open(inA, 'C');
  await text(page, '投票済みであることだけ').waitFor();
  await choose(partner, vote, '反対');
  await text(card(page, '会長の信任'), '同じ世帯の方が投票済みです').waitFor();
  assert.equal(await radio(page, '反対').count(), 0);

  const check = await publish({ type: 'safety', title: '安否確認です', options: labelled('無事', 'けが') });
  await radio(page, '無事').click();
  await button(page, '回答する').click();
  await button(page, '青木 トメさんの分も回答する').click();
  const hers = part(page, '青木 トメさん');
  await radio(hers, 'けが').click();
  await button(page, '回答する').click();
  await text(hers, '青木さんが代理で入力しました。').waitFor();
  await checkScreen(page, 'answer-on-behalf');
  assert.deepEqual((await responsesOf(inA, check)).map(({ via }) => via).sort(), ['app', 'entered']);

  const paper = (await inA.ok.get(`C/posts/${check.id}`)).respondents.find(({ own }) => !own);
  await admin.ok.put(`C/posts/${check.id}/responses/${paper.id}`, { optionIds: [check.options[0].id] });
  await text(page, '青木 トメさんの回答は、ほかの方が入力済みです。').waitFor();
  await radio(hers, 'けが').click();
  await button(page, '変更を送信する').click();
  await text(hers, '青木さんが代理で入力しました。').waitFor();
});

test('an adult who moves out during a vote is told that the ballot stays behind', async () => {
  const { admin, inA, partner, publish } = await addFamily();
  const vote = await publish({ type: 'vote', answerPer: 'household' });
  await choose(inA, vote, '賛成');
  const page = await app.open(partner, `C/posts/${vote.id}`);
  await text(page, '青木さんが回答しました。').waitFor();
  await admin.ok.patch(`C/members/${partner.id}`, { householdId: null });
  await text(page, 'この投票の1票は元の世帯にあります').waitFor();
  assert.equal(await page.getByText(/青木さんが回答|配信先に含まれていない/).count(), 0);
  await checkScreen(page, 'answer-after-split');
});

test('slots show their places as they fill, and a full one loses nothing that was ticked', async () => {
  const { inA, inB, publish } = await addSchool(app);
  const options = [
    { label: '午前', capacity: 1 },
    { label: '午後', capacity: 3 },
  ];
  const post = await publish(asking([{ label: '', kind: 'multiple', options }], { type: 'recruitment' }));
  const page = await app.open(inA, 'C');
  const slot = (name) => control(page, 'checkbox', name);
  await slot(/^午前.*残り1人/).click();
  await slot(/^午後/).click();
  await inB.ok.put(`C/posts/${post.id}/response`, { optionIds: [post.questions[0].options[0].id] });
  await slot(/^午前.*満員/).waitFor();
  await button(page, '応募する').click();
  await text(page, '「午前」は満員').waitFor();
  await checkScreen(page, 'answer-slots');
  await slot(/^午前/).click();
  await button(page, '応募する').click();
  await text(page, '応募済みです。').waitFor();
  await slot(/^午後.*残り2人/).waitFor();
});
