import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelled } from '../server/features/posts/testing.js';
import { addSchool, choose, fillIn, question, recordsOf } from '../server/features/results/testing.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, control, field, startApp, text } from './support/index.js';
import { dialog } from './support/posts.js';
import { printedBy } from './support/printed.js';

const app = await startApp();

const radio = (scope, name) => control(scope, 'radio', name);
const figure = (scope, name) => control(scope, 'group', name);
const MARKUP = '<img src=x onerror=alert(1)> & <b>総会</b>';

test('a general meeting of twenty motions meets its quorum on paper, and prints on one page', async () => {
  const { admin, inA, addListed, publishForm, close } = await addSchool(app);
  const onPaper = await addListed({ groups: ['A'] });
  const motions = Array.from({ length: 20 }, (_, place) =>
    question(`第${place + 1}号議案 令和8年度の事業報告と決算の承認`, 'single', '賛成', '反対', '議長に委任'),
  );
  const post = await publishForm(motions, {
    type: 'vote',
    title: MARKUP,
    answerPer: 'household',
    quorum: { numerator: 1, denominator: 2, moreThan: false },
  });
  await fillIn(inA, post, inA.householdId, Array(20).fill('賛成'));
  const page = await app.open(admin, `C/posts/${post.id}/results`);
  await text(page, 'まだ定足数に達していません。').waitFor();
  await fillIn(admin, post, onPaper.householdId, Array(20).fill('議長に委任'));
  await close(post);
  await figure(page, '回答率 4世帯中2世帯（50%）').waitFor();
  await text(page, '確定').waitFor();
  await checkScreen(page, 'results-quorum');

  const { sheet, words, pages } = await printedBy(page, '投票の記録を印刷', 'vote-record');
  assert.deepEqual([pages, await sheet.locator('img, b').count()], [1, 0]);
  for (const line of [
    MARKUP,
    '定足数：2世帯（全体の2分の1以上） 定足数に達しています。',
    '議長に委任 1世帯（50%）',
  ])
    assert.ok(words.includes(line), line);
  assert.doesNotMatch(words, /締切/, 'it was closed before its deadline');

  await page.goto(page.url().replace('/results', ''));
  await button(page, '管理').click();
  await dialog(page, '投稿の管理').getByRole('switch').click();
  const voter = await app.open(inA, `C/posts/${post.id}`);
  await text(voter, '定足数に達しています。').waitFor();
  await figure(voter, '議長に委任 1世帯（50%）').first().waitFor();
});

test('a form is printed with its slip, a slip is entered, and numbers are summed and texts listed', async () => {
  const { admin, inA, addListed, publishForm } = await addSchool(app);
  await addListed({ name: '小林 トメ', groups: ['A'] });
  const post = await publishForm(
    [
      { ...question('出欠', 'single', '出席', '欠席'), required: true },
      question('人数', 'number'),
      question('アレルギー', 'text'),
    ],
    { title: '敬老会のご案内', body: `今年も開催します。\n${MARKUP}` },
  );
  await fillIn(inA, post, inA.id, ['出席', 3, '卵']);
  const page = await app.open(admin, `C/posts/${post.id}`);
  const { sheet, words, pages } = await printedBy(page, '投稿を印刷', 'post-with-slip');
  assert.deepEqual([pages, await sheet.locator('img, b').count()], [1, 0]);
  for (const line of [`今年も開催します。\n${MARKUP}`, '□ 欠席', 'アレルギー（任意）'])
    assert.ok(words.includes(line), line);

  await button(page, '紙・電話が必要 1人').click();
  await checkScreen(page, 'results-paper');
  const { bytes } = await savedBy(button(page, 'CSVを送る'));
  assert.deepEqual(
    recordsOf(bytes).map(([name]) => name),
    ['名前', '小林 トメ'],
  );
  await button(page, '代理で入力（小林 トメさん）').click();
  const slip = dialog(page, '小林 トメさんの回答');
  await field(slip, '人数').fill('２人');
  await field(slip, 'アレルギー').fill('そば');
  await button(slip, '保存して次へ').click();
  await text(slip, '次の項目を確認してください：出欠').waitFor();
  await checkScreen(page, 'entering-form');
  await radio(slip, '出席').click();
  await button(slip, '保存して次へ').click();
  await button(page, '完了').click();

  await radio(page, '回答者').click();
  await button(page, '修正（小林 トメさん）').click();
  await field(slip, '人数').fill('4');
  await button(slip, '保存').click();
  await slip.waitFor({ state: 'detached' });
  await checkScreen(page, 'results-form-answers');
  await radio(page, '集計').click();
  await figure(page, '合計 7').waitFor();
  for (const written of ['卵', 'そば']) await text(page, written).waitFor();
  await checkScreen(page, 'results-form');
  await radio(page, 'グループ別').click();
  await figure(page.getByTestId('group-result'), '合計 7').waitFor();
  await checkScreen(page, 'results-form-groups');
});

test('an administrator releases a slot, and a filter ends with its option', async () => {
  const { admin, inA, publishForm } = await addSchool(app);
  const slots = (options) => [{ label: '', kind: 'multiple', required: true, options }];
  const post = await publishForm(slots([{ label: '午前', capacity: 1 }, { label: '午後' }]), {
    type: 'recruitment',
  });
  await choose(inA, post, '午前');
  const page = await app.open(admin, `C/posts/${post.id}/results`);
  await figure(page, '午前 応募 1人／定員 1人').waitFor();
  await radio(page, '午前').click();
  await checkScreen(page, 'results-slots');
  await button(page, '枠を空ける（青木さん）').click();
  await button(dialog(page, /か？$/), '枠を空ける').click();
  await figure(page, '午前 応募 0人／定員 1人').waitFor();

  const edited = await admin.ok.patch(`C/posts/${post.id}`, { questions: slots(labelled('土曜', '日曜')) });
  await choose(inA, edited, '日曜');
  await page.getByRole('radio', { name: 'すべて', checked: true }).waitFor();
  await text(page.getByTestId('person-result'), '青木').waitFor();
});
