import assert from 'node:assert/strict';
import { test } from 'node:test';
import { watchDeliveries } from '../server/features/delivery/testing.js';
import { releaseDuePosts } from '../server/features/posts/schedule.js';
import { addSchool, inHours, titlesFor } from '../server/features/posts/testing.js';
import { formWith } from '../server/testing/uploads.js';
import { untilStored } from './support/chat.js';
import { chooseFile } from './support/chooseFile.js';
import { button, checkScreen, control, field, startApp, text } from './support/index.js';
import { dialog, manage, manageAndConfirm, sendDraft } from './support/posts.js';

const app = await startApp();
const { messagesTo } = watchDeliveries(app);

const PDF = Buffer.from('%PDF-1.4');
const pathOf = (post) => `C/posts/${post.id}`;

async function makeDue(post) {
  await app.db.run('UPDATE posts SET scheduled_for = $2 WHERE id = $1', [post.id, inHours(-1)]);
  await releaseDuePosts(app.services);
}

/** The bodies of the edits that the page sends from now on. */
function editsFrom(page) {
  const edits = [];
  page.on('request', (request) => request.method() === 'PATCH' && edits.push(request.postDataJSON()));
  return edits;
}

test("a resumed draft removes neither another administrator's text nor their PDF", async () => {
  const { admin, addMember, publish } = await addSchool(app);
  const other = await addMember({ role: 'admin' });
  const post = await publish({ body: '9時集合', language: 'ja' });
  const page = await app.open(admin, `${pathOf(post)}/edit`);
  const edits = editsFrom(page);
  await field(page, '本文').fill('9時集合。帽子を持参');
  await chooseFile(button(page, 'PDFを添付'), { name: '地図.pdf', mimeType: 'application/pdf', buffer: PDF });
  await untilStored(page, '地図.pdf');
  const editUrl = page.url();
  await page.goto('about:blank');
  const theirs = await other.ok.post('C/attachments', formWith(PDF, { name: '日程.pdf' }));
  await other.ok.patch(pathOf(post), {
    title: '運動会（訂正）',
    body: '8時集合',
    attachmentIds: [theirs.id],
  });

  await page.goto(editUrl);
  await text(page, '変更後の本文：8時集合').waitFor();
  assert.equal(await field(page, '本文').inputValue(), '9時集合。帽子を持参');
  await checkScreen(page, 'edit-disputed');
  await page.reload();
  await text(page, '変更後の本文：8時集合').waitFor();
  await button(page, '内容を確認').click();
  await text(page, 'どちらを残すか選んでください').waitFor();
  await button(page, 'この内容を使う').click();
  await sendDraft(page, '保存');
  const { title, body, attachments } = await admin.ok.get(pathOf(post));
  assert.deepEqual(
    [title, body, attachments.map(({ name }) => name)],
    ['運動会（訂正）', '8時集合', ['日程.pdf', '地図.pdf']],
  );
  const attachmentIds = attachments.map(({ id }) => id);
  assert.deepEqual(edits, [{ attachmentIds, revision: post.revision + 1, notifyAgain: false }]);
});

test('a stale save shows what changed and keeps what was typed, and a lost reply notifies once', async () => {
  const { admin, inA, inB, publish } = await addSchool(app);
  await inB.ok.patch('C/notification-settings', { messages: false });
  const post = await publish({ body: '9時集合' });
  const mails = async () => [(await messagesTo(inA)).length, (await messagesTo(inB)).length];
  const page = await app.open(admin, `${pathOf(post)}/edit`);
  const save = button(dialog(page, '配信内容の確認'), '保存');
  async function previewToNotify() {
    await button(page, '内容を確認').click();
    await control(page, 'switch', /もう一度通知する/).click();
  }

  await previewToNotify();
  await save.click();
  await text(page, '前回の通知から変更がありません').waitFor();
  await page.keyboard.press('Escape');

  await field(page, '本文').fill('雨天決行');
  await previewToNotify();
  await admin.ok.patch(pathOf(post), { body: '10時集合' });
  await save.click();
  await text(page, '変更後の本文：10時集合').waitFor();
  await button(page, '自分の入力で置き換える').click();
  assert.deepEqual([await field(page, '本文').inputValue(), await mails()], ['雨天決行', [1, 0]]);

  await previewToNotify();
  await page.route(`**/posts/${post.id}`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await Promise.all([page.waitForEvent('requestfailed'), save.click()]);
  await page.unrouteAll({ behavior: 'wait' });
  await save.click();
  await button(page, '管理').waitFor();
  assert.deepEqual([(await inA.ok.get(pathOf(post))).body, await mails()], ['雨天決行', [2, 0]]);

  await manage(page, '編集する');
  await control(page, 'switch', /緊急として配信/).click();
  await button(page, '内容を確認').click();
  await text(page, '未送信だった人にも届けます').waitFor();
  await save.click();
  await button(page, '管理').waitFor();
  assert.deepEqual(await mails(), [2, 1]);
});

test('a scheduled post that goes out can no longer be cancelled, and its edit or draft still saves', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const [open, drafted, cancelled] = await Promise.all(
    ['編集中', '下書き', '取消'].map((title) => publish({ title, scheduledFor: inHours(5) })),
  );
  const page = await app.open(admin, `${pathOf(drafted)}/edit`);
  const goTo = (path) => page.goto(page.url().replace(/\/posts\/.*/, path.slice(1)));
  await field(page, '配信日').fill('2099-04-01');
  await field(page, '本文').fill('下書きの追記');
  await untilStored(page, '下書きの追記');

  await goTo(`${pathOf(open)}/edit`);
  await field(page, '本文').fill('編集中の追記');
  await makeDue(open);
  await makeDue(drafted);
  await text(page, 'この投稿は配信されました').waitFor();
  await sendDraft(page, '保存');
  await goTo(`${pathOf(drafted)}/edit`);
  await text(page, 'この投稿は配信されました').waitFor();
  await sendDraft(page, '保存');
  assert.deepEqual(await titlesFor(inA, { search: 'の追記' }), ['下書き', '編集中']);

  await goTo(pathOf(cancelled));
  await manage(page, '予約を取り消す');
  await makeDue(cancelled);
  await button(dialog(page, /か？$/), '予約を取り消す').click();
  await text(page, 'すでに配信されたため、予約を取り消せません').waitFor();
  assert.deepEqual(await titlesFor(inA), ['取消', '下書き', '編集中']);
});

test('a post that reaches nobody is never called sent, and a held one says why', async () => {
  const { admin, A, addListed, publish } = await addSchool(app);
  const { id: onPaper } = await admin.ok.post('C/groups', { name: '回覧' });
  await admin.ok.patch(`C/members/${(await addListed()).id}`, { groupIds: [onPaper] });
  const { id: empty } = await admin.ok.post('C/groups', { name: '来年度' });
  const [early, held] = await Promise.all(
    [empty, A].map((id) => publish({ audienceGroupIds: [id], scheduledFor: inHours(5) })),
  );
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  const page = await app.open(admin, 'C/compose');
  const goTo = (path) => page.goto(page.url().replace(/\/posts\/.*/, path.slice(1)));
  await field(page, 'タイトル').fill('回覧板');
  await control(page, 'radio', 'グループを選ぶ').click();
  await control(page, 'checkbox', /^回覧/).click();
  await button(page, /0人に届きます.*1人には、紙や電話/).waitFor();
  await sendDraft(page);
  await text(page, '通知は届いていません').waitFor();

  await goTo(pathOf(early));
  await manageAndConfirm(page, '今すぐ配信する');
  await text(page, '通知は届いていません').waitFor();
  assert.equal((await admin.ok.patch(pathOf(early), { scheduledFor: null })).reachesNobody, true);

  await goTo('C/scheduled');
  await text(page, /アーカイブされたため.*配信先を選び直して/).waitFor();
  await checkScreen(page, 'scheduled-held');
  await button(page, '詳しく見る').click();
  await manage(page, '編集する');
  await control(page, 'checkbox', /^A（アーカイブ済み）/).click();
  await control(page, 'checkbox', /^B/).click();
  await sendDraft(page, '予約する');
  assert.equal((await admin.ok.get(pathOf(held))).heldBecause, null);
});
