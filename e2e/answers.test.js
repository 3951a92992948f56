import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelled } from '../server/features/posts/testing.js';
import { addSchool, choose, recordsOf } from '../server/features/results/testing.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, control, eventually, field, startApp, text } from './support/index.js';
import { card } from './support/posts.js';

const app = await startApp();

const radio = (scope, name) => control(scope, 'radio', name);
const figure = (scope, name) => control(scope, 'group', name);

/** Waits until the list's rows, from top to bottom, match these patterns. */
const showsRows = (page, kind, ...patterns) =>
  eventually(async () => {
    const rows = await page.getByTestId(`${kind}-result`).evaluateAll((all) =>
      all
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        // An icon is a private-use character.
        .map((row) => row.textContent.replace(/\p{Co}/gu, '')),
    );
    return rows.length === patterns.length && patterns.every((pattern, place) => pattern.test(rows[place]));
  });

test('acceptance 3: a single-choice survey keeps one option, and its badge goes once answered', async () => {
  const { inA, publish, figures } = await addSchool(app);
  const post = await publish({ type: 'survey', options: labelled('参加', '不参加') });
  const page = await app.open(inA, 'C');
  const badge = card(page, post.title).getByText('未回答', { exact: true });
  await badge.waitFor();
  await button(page, '回答する').click();
  await text(page, '選択肢を1つ選んでください。').waitFor();

  await radio(page, '参加').click();
  await radio(page, '不参加').click();
  assert.deepEqual(
    [await radio(page, '参加').isChecked(), await radio(page, '不参加').isChecked()],
    [false, true],
  );
  await text(page, 'まだ送信されていません。').waitFor();
  await checkScreen(page, 'answer-card');
  await button(page, '回答する').click();
  await badge.waitFor({ state: 'detached' });
  await text(page, '回答済みです。').waitFor();
  assert.equal(await figures(post), '1/3: 0 1');
});

test('acceptance 4: a fourth vote reaches the administrator’s tally without a reload', async () => {
  const { admin, inA, addMembers, publish } = await addSchool(app);
  const post = await publish({ type: 'vote', title: '予算案の承認' });
  for (const voter of await addMembers(3)) await choose(voter, post, '賛成');
  const watcher = await app.open(admin, `C/posts/${post.id}`);
  await figure(watcher, '回答率 6人中3人（50%）').waitFor();
  await text(watcher, '山田 会長、青木、馬場').waitFor();

  const voter = await app.open(inA, `C/posts/${post.id}`);
  await radio(voter, '反対').click();
  await button(voter, '投票する').click();
  for (const name of ['回答率 6人中4人（67%）', '賛成 3人（75%）', '反対 1人（25%）'])
    await figure(watcher, name).waitFor();
  await text(watcher, '山田 会長、馬場').scrollIntoViewIfNeeded();
  await checkScreen(watcher, 'results-summary');
});

test('acceptance 5: a third applicant for two places is told "Full", until someone withdraws', async () => {
  const { inA, addMembers, publish, figures } = await addSchool(app);
  const post = await publish({ type: 'recruitment', title: 'Bazaar helpers', capacity: 2 });
  const applicants = await addMembers(2);
  for (const applicant of applicants) await choose(applicant, post);
  const page = await app.open(inA, `C/posts/${post.id}`, { locale: 'en-US' });
  await field(page, /^Comment/).fill('Mornings only');
  await checkScreen(page, 'answer-full');
  await button(page, 'Apply').click();
  await text(page, 'Full. Every place has been taken.').waitFor();
  assert.equal(await figures(post), '2/5:');

  await applicants[0].ok.delete(`C/posts/${post.id}/response`);
  await text(page, '1 place left').waitFor();
  await button(page, 'Apply').click();
  await text(page, 'You have applied.').waitFor();
  assert.equal((await inA.ok.get(`C/posts/${post.id}`)).myResponse.comment, 'Mornings only');
});

test('an answer can be changed and withdrawn until the post closes', async () => {
  const { inA, publish, close, figures } = await addSchool(app);
  const post = await publish({
    type: 'survey',
    multiSelect: true,
    options: labelled('月曜', '火曜', '水曜'),
  });
  await choose(inA, post, '月曜');
  const page = await app.open(inA, `C/posts/${post.id}`);
  const tick = (name) => page.getByRole('checkbox', { name }).click();
  await tick('水曜');
  await field(page, /^コメント/).fill('あ'.repeat(501));
  await page.getByRole('alert').getByText('500').waitFor();
  await field(page, /^コメント/).fill('午後なら行けます');
  await checkScreen(page, 'answer-editing');
  await button(page, '変更を送信する').click();
  await button(page, '回答を取り消す').click();
  assert.equal(await figures(post), '1/3: 1 0 1');
  await button(page, '取り消す').click();
  await button(page, '回答する').waitFor();
  assert.equal(await figures(post), '0/3: 0 0 0');

  await tick('火曜');
  await button(page, '回答する').click();
  await text(page, '回答済みです。').waitFor();
  await tick('月曜');
  await close(post);
  await text(page, '受付は終了しました。').waitFor();
  await text(page, /^あなたの回答：火曜$/).waitFor();
  await checkScreen(page, 'answer-closed');
});

test('the results screen tells who chose what, who is missing, and how each group stands', async () => {
  const { admin, inA, inB, A, B, addMember, publish } = await addSchool(app);
  const inBoth = await addMember({ name: '髙橋 花子', groups: ['A', 'B'] });
  const options = labelled('無事', 'けがをした', '助けが必要');
  const post = await publish({
    type: 'safety',
    title: '台風12号の安否確認',
    options,
    audienceGroupIds: [A, B],
  });
  await admin.ok.post('C/invites', { destination: 'new@example.jp', role: 'member', groupIds: [A] });
  await choose(inA, post, '無事');
  await choose(inBoth, post, '助けが必要', '1階が浸水しました。2階にいます。');
  const page = await app.open(admin, `C/posts/${post.id}`);
  await text(page, '配信先に含まれていないため').waitFor();
  await button(page, '結果を詳しく見る').click();
  await text(page, '招待中の1人').waitFor();
  await showsRows(page, 'person', /^髙橋 花子A、B助けが必要/, /^馬場B代理で入力$/);
  await radio(page, '回答者').click();
  await showsRows(page, 'person', /^青木A無事\d/, /^髙橋 花子A、B助けが必要1階が浸水/);
  await checkScreen(page, 'results-answers');
  await radio(page, '助けが必要').click();
  await showsRows(page, 'person', /^髙橋 花子/);
  await button(page, '髙橋 花子さんの連絡先').click();
  await text(page, inBoth.email).waitFor();
  await button(page, '戻る').click();

  await radio(page, 'グループ別').click();
  await text(page, 'それぞれで数えるため').waitFor();
  await page.getByTestId('group-result').first().scrollIntoViewIfNeeded();
  await showsRows(page, 'group', /^A2人中2人（100%）無事1人（50%）.*重複 1人$/, /^B2人中1人（50%）無事0人/);
  await checkScreen(page, 'results-groups');

  await radio(page, '未回答者').click();
  await showsRows(page, 'person', /^馬場B代理で入力$/);
  await checkScreen(page, 'results-unanswered');
  const [, ...waiting] = recordsOf((await savedBy(button(page, 'CSVを送る'))).bytes);
  assert.deepEqual(
    waiting.map(([name]) => name),
    ['馬場'],
  );
  await button(page, '馬場さんの連絡先').click();
  await text(page, inB.email).waitFor();
  await button(page, '戻る').click();
  await choose(inB, post, '無事');
  await text(page, '未回答の方はいません').waitFor();
});

test('applicants are listed in order, with the places left, and nobody is reminded once it is full', async () => {
  const { admin, inA, inB, addMember, publish } = await addSchool(app);
  const third = await addMember();
  const post = await publish({ type: 'recruitment', title: 'Bazaar helpers', capacity: 3 });
  for (const person of [inB, inA, inB]) await choose(person, post);
  const page = await app.open(admin, `C/posts/${post.id}/results`, { locale: 'en-US', width: 1280 });
  await text(page, '1 place left').waitFor();
  await text(page, '2 of 3 places taken').waitFor();
  assert.equal(await figure(page, /^Application rate/).count(), 0);
  await showsRows(page, 'person', /^1馬場/, /^2青木/);
  await checkScreen(page, 'results-applicants');

  await radio(page, 'Not applied').click();
  const reminder = button(page, 'Remind all who have not applied');
  await reminder.waitFor();
  await choose(third, post);
  await showsRows(page, 'person', /^山田 会長/);
  await reminder.waitFor({ state: 'detached' });
});

test('offline, the tally says that it has stopped, and catches up afterwards', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const post = await publish({ type: 'vote' });
  const page = await app.open(admin, `C/posts/${post.id}/results`);
  await text(page, '回答した方はいません').waitFor();
  await text(page, '集計中').waitFor();
  await page.context().setOffline(true);
  await text(page, '更新停止中').waitFor();
  await choose(inA, post, '賛成');
  await page.context().setOffline(false);
  await figure(page, '賛成 1人（100%）').waitFor();
  await showsRows(page, 'person', /^青木/);
});

test('an administrator who answered and then left the audience is told that the answer counts', async () => {
  const { admin, A, publish, move } = await addSchool(app);
  await move(admin, [A]);
  const post = await publish({ type: 'vote', audienceGroupIds: [A] });
  await choose(admin, post, '賛成');
  await move(admin, []);
  const page = await app.open(admin, `C/posts/${post.id}`);
  await text(page, 'この回答は集計に含まれます').waitFor();
  await figure(page, '回答率 2人中1人（50%）').waitFor();
});

test('an anonymous vote tells voters what is kept, and shows administrators counts alone', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const post = await publish({ type: 'vote', title: '会長の信任投票', anonymous: true });
  const voter = await app.open(inA, `C/posts/${post.id}`);
  await text(voter, 'どの票があなたのものかはサーバーに記録されます').waitFor();
  assert.equal(await field(voter, /^コメント/).count(), 0);
  await radio(voter, '反対').click();
  await button(voter, '投票する').click();

  const pages = [];
  for (const path of ['', '/results']) {
    const page = await app.open(admin, `C/posts/${post.id}${path}`);
    await text(page, '3人中1人').waitFor();
    await text(page, '受付を終了すると表示されます').waitFor();
    assert.equal(await button(page, 'CSVを送る').count(), 0);
    await checkScreen(page, 'results-sealed');
    pages.push(page);
  }
  await admin.ok.post(`C/posts/${post.id}/close`);
  for (const page of pages) {
    await figure(page, '反対 1人（100%）').waitFor();
    await button(page, 'CSVを送る').waitFor();
    assert.doesNotMatch(await page.textContent('body'), /青木|馬場|グループ別|既読/);
    await checkScreen(page, 'results-anonymous');
  }
});
