import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addSchool, answer, titlesFor } from '../server/features/posts/testing.js';
import { untilErased, untilStored } from './support/chat.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, control, eventually, field, startApp, text } from './support/index.js';
import { card, dialog, manage, manageAndConfirm, sendDraft } from './support/posts.js';

const app = await startApp();

const newestFor = async (person) => (await person.ok.get('C/posts')).items[0];
const labelsOf = (post) => post.options.map(({ label }) => label);

test('acceptance 2: an announcement to group B does not reach a member of A', async () => {
  const { admin, inA, inB, B, addMember, publish } = await addSchool(app);
  await addMember({ name: '両方', groups: ['A', 'B'] });
  await admin.ok.post('C/invites', { destination: 'new@example.jp', role: 'member', groupIds: [B] });
  const [page, pageA, pageB] = await Promise.all([admin, inA, inB].map((person) => app.open(person, 'C')));
  await button(page, '最初の投稿を作成').waitFor();
  await checkScreen(page, 'home-empty');
  await button(page, '最初の投稿を作成').click();
  await field(page, 'タイトル').fill('B組の遠足');
  await field(page, '本文').fill('8時に正門前に集合してください。');
  await control(page, 'radio', 'グループを選ぶ').click();
  for (const name of [/^A/, /^B/]) await control(page, 'checkbox', name).click();
  await text(page, '3人に届きます').waitFor();
  await control(page, 'checkbox', /^A/).click();
  await button(page, /2人に届きます.*招待中の1人/).click();
  assert.match(await control(page, 'group', '届く人').textContent(), /^両方[AB]、[AB]馬場B$/);
  await checkScreen(page, 'compose-audience');
  await button(page, '内容を確認').click();
  await text(dialog(page), '配信先：B').waitFor();
  await button(page, '配信する').click({ trial: true });
  await checkScreen(page, 'compose-preview');
  await button(page, '配信する').dblclick();

  await card(pageB, 'B組の遠足').waitFor();
  await publish({ title: '全員へ' });
  await card(pageA, '全員へ').waitFor();
  assert.equal(await pageA.getByRole('article').count(), 1);
  assert.equal(await button(pageA, '投稿する').count(), 0);
  assert.deepEqual(await titlesFor(inB), ['全員へ', 'B組の遠足']);
  await page.waitForURL('**/posts/*');
  await pageA.goto(page.url());
  await text(pageA, 'この投稿は表示できません').waitFor();
  await checkScreen(pageA, 'post-hidden');
});

test('each kind of question is composed with its own fields', async () => {
  const { admin } = await addSchool(app);
  const page = await app.open(admin, 'C');
  async function compose(type, fill) {
    await button(page, /最初の投稿を作成|投稿する/).click();
    await control(page, 'radio', type).click();
    if (type !== '安否確認') await field(page, 'タイトル').fill(type);
    await fill?.();
    await sendDraft(page);
    await button(page, '戻る').click();
    return newestFor(admin);
  }
  async function fillOptions(...labels) {
    for (const [index, label] of labels.entries()) await field(page, `選択肢 ${index + 1}`).fill(label);
  }

  const survey = await compose('アンケート', async () => {
    await button(page, '選択肢を追加').click();
    await fillOptions('金曜', '土曜', '日曜');
    await control(page, 'switch', '複数選択を許可').click();
    await checkScreen(page, 'compose-survey');
    await button(page, '選択肢 1 を削除').click();
  });
  assert.deepEqual([labelsOf(survey), survey.multiSelect], [['土曜', '日曜'], true]);
  const vote = await compose('投票', async () => {
    await fillOptions('賛成', '反対');
    await control(page, 'switch', /匿名にする/).click();
  });
  assert.deepEqual([vote.type, vote.anonymous], ['vote', true]);
  assert.equal((await compose('募集', () => field(page, /定員/).fill(' １２ '))).capacity, 12);
  const safety = await compose('安否確認', () => field(page, '選択肢 2').fill('避難所にいる'));
  assert.deepEqual(labelsOf(safety), ['無事', '避難所にいる', '助けが必要']);
  assert.equal(safety.title, '安否確認');
});

test('a draft outlives its faults, a reload and a lost reply, and is published once', async () => {
  const { admin } = await addSchool(app);
  const page = await app.open(admin, 'C/compose', { locale: 'en-US' });
  await field(page, 'Message').fill('Bring a hat.');
  await control(page, 'radio', 'Chosen groups').click();
  await button(page, 'Preview').click();
  await text(page, 'Please choose at least one group.').waitFor();
  assert.equal(await field(page, 'Title').getAttribute('aria-invalid'), 'true');
  await checkScreen(page, 'compose-faults');

  await control(page, 'checkbox', /^A/).click();
  await field(page, 'Title').fill('Sports day');
  await untilStored(page, 'Sports day');
  await page.reload();
  await text(page, 'Your draft has been restored.').waitFor();
  await checkScreen(page, 'compose-resumed');

  await button(page, 'Preview').click();
  await page.route('**/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Send').click()]);
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Send').click();
  await button(page, 'Manage').waitFor();
  assert.deepEqual(await titlesFor(admin, { search: 'hat' }), ['Sports day']);
  await button(page, 'Back').click();
  await button(page, 'New post').click();
  assert.equal(await field(page, 'Title').inputValue(), '');
});

test('line breaks, links, a photo and a PDF reach the reader', async () => {
  const { admin, inA } = await addSchool(app);
  const page = await app.open(admin, 'C/compose');
  const link = `${app.url}/api/health?a=1`;
  const body = `<b>持ち物</b>\n\n詳しくは${link}をご覧ください。`;
  await field(page, 'タイトル').fill('総会のご案内');
  await field(page, '本文').fill(body);
  await chooseFile(button(page, '写真を添付'), fileURLToPath(new URL('../assets/icon.png', import.meta.url)));
  await button(page, 'icon.png を外す').waitFor();
  await chooseFile(button(page, 'PDFを添付'), {
    name: '総会資料①.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await button(page, '総会資料①.pdf を外す').waitFor();
  await checkScreen(page, 'compose-attachments');
  await sendDraft(page);

  const reader = await app.open(inA, page.url());
  assert.equal(await text(reader, '持ち物').innerText(), body);
  await eventually(() => reader.getByRole('img', { name: /icon\.png/ }).evaluate((img) => img.naturalWidth));
  await checkScreen(reader, 'post-attachments');
  assert.equal((await savedBy(button(reader, /総会資料/))).name, '総会資料①.pdf');
  const [opened] = await Promise.all([
    reader.context().waitForEvent('page'),
    reader.getByRole('link').click(),
  ]);
  await opened.waitForURL(link);
});

test("a post is scheduled on the community's clocks, then moved, sent early or cancelled", async () => {
  const { admin, inA, publish } = await addSchool(app);
  const page = await app.open(admin, 'C/compose', { timezoneId: 'America/Sao_Paulo' });
  const times = async () => (await admin.ok.get('C/scheduled-posts')).items.map((post) => post.scheduledFor);
  await field(page, 'タイトル').fill('入学式');
  await control(page, 'switch', '日時を指定して配信').click();
  await field(page, '配信日').fill('2099-04-01');
  await field(page, '配信時刻').fill('08:00');
  await checkScreen(page, 'compose-schedule');
  await sendDraft(page, '予約する');
  assert.deepEqual(await times(), ['2099-03-31T23:00:00.000Z']);

  await manage(page, '編集する');
  await field(page, '配信時刻').fill('09:30');
  await sendDraft(page, '予約する');
  assert.deepEqual([await times(), await titlesFor(inA)], [['2099-04-01T00:30:00.000Z'], []]);
  await manageAndConfirm(page, '今すぐ配信する');
  await eventually(() => newestFor(inA));

  await publish({ title: '始業式', scheduledFor: '2099-04-06T00:00:00Z' });
  await button(page, '戻る').click();
  await button(page, /予約中の投稿/).click();
  await card(page, '始業式').waitFor();
  await checkScreen(page, 'scheduled-posts');
  await button(card(page, '始業式'), '詳しく見る').click();
  await manageAndConfirm(page, '予約を取り消す');
  await text(page, '予約中の投稿はありません').waitFor();
  assert.deepEqual([await times(), await titlesFor(inA)], [[], ['入学式']]);
});

test('an edit, an added group, a pin, closing and retracting all reach open feeds', async () => {
  const { admin, inA, inB, A, publish } = await addSchool(app);
  const post = await publish({ type: 'survey', title: '総会の出欠', audienceGroupIds: [A] });
  await answer(inA, post);
  const page = await app.open(admin, `C/posts/${post.id}`);
  const readers = await Promise.all([inA, inB].map((person) => app.open(person, 'C')));
  const seenByBoth = (find) => Promise.all(readers.map((reader) => find(reader).waitFor()));
  await card(readers[0], post.title).waitFor();
  await text(readers[1], 'まだ投稿がありません').waitFor();
  await button(page, '管理').click();
  await checkScreen(page, 'post-manage');

  await button(page, /編集する/).click();
  await text(page, 'すでに回答があるため').waitFor();
  await field(page, 'タイトル').fill('臨時総会の出欠');
  await control(page, 'checkbox', /^B/).click();
  await field(page, '締切日').fill('2099-04-01');
  await checkScreen(page, 'post-edit');
  await sendDraft(page, '保存');
  await seenByBoth((reader) => card(reader, '臨時総会の出欠').filter({ hasText: /編集済み.*2099/s }));
  await checkScreen(page, 'post-admin');

  await manage(page, 'ホームの上部に固定');
  await seenByBoth((reader) => control(reader, 'group', '固定された投稿'));
  await manageAndConfirm(page, '締め切る');
  await seenByBoth((reader) => text(reader, '締切済み'));
  await untilStored(readers[0], '総会の出欠');
  await manageAndConfirm(page, '投稿を取り消す');
  await seenByBoth((reader) => text(reader, 'まだ投稿がありません'));
  for (const reader of readers) {
    assert.equal(await reader.getByText('総会の出欠').count(), 0);
    await untilErased(reader, '総会の出欠');
  }
});

test('a correction still saves after an answer and an added group overtake it', async () => {
  const { admin, inA, A, B, publish } = await addSchool(app);
  const third = await admin.ok.post('C/groups', { name: '役員' });
  const post = await publish({ type: 'survey', audienceGroupIds: [A] });
  const page = await app.open(admin, `C/posts/${post.id}/edit`);
  await field(page, '本文').fill('追記');
  await field(page, '選択肢 1').fill('');
  await control(page, 'checkbox', /^役員/).click();
  await admin.ok.patch(`C/posts/${post.id}`, { title: '別の訂正', audienceGroupIds: [A, B] });
  await answer(inA, post);
  await text(page, '配信済み：A、B').waitFor();
  await text(page, 'すでに回答があるため').waitFor();
  await sendDraft(page, '保存');
  const { title, body, options, audienceGroupIds } = await newestFor(inA);
  assert.deepEqual(
    [title, body, options, audienceGroupIds],
    ['別の訂正', '追記', post.options, [A, B, third.id].sort()],
  );
});

test("a copy keeps the words, and one of an archived group's post is not for everyone", async () => {
  const { admin, A, B, publish } = await addSchool(app);
  const post = await publish({ type: 'vote', body: '昨年の文面', audienceGroupIds: [A] });
  await admin.ok.post(`C/posts/${post.id}/close`);
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  const page = await app.open(admin, `C/posts/${post.id}`);
  await manage(page, 'コピーして新規作成');
  await button(page, '内容を確認').click();
  await text(page, '配信先のグループを1つ以上選んでください。').waitFor();
  await control(page, 'checkbox', /^B/).click();
  await sendDraft(page);
  const copy = await newestFor(admin);
  assert.deepEqual(
    [copy.body, labelsOf(copy), copy.audienceGroupIds, copy.status],
    [post.body, labelsOf(post), [B], 'open'],
  );
});
