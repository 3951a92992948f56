import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayIn } from '../domain/time.js';
import { say } from '../server/features/chat/testing.js';
import { addSchool, labelled, titlesFor } from '../server/features/posts/testing.js';
import { goOffline } from './support/chat.js';
import { savedBy } from './support/downloads.js';
import {
  button,
  checkScreen,
  control,
  eventually,
  field,
  startApp,
  tab,
  text,
  untilCaughtUp,
  untilEqual,
} from './support/index.js';
import { card } from './support/posts.js';

const app = await startApp();

/** Waits until these are the cards, from the top down. */
const shows = (page, ...titles) =>
  eventually(async () => {
    const shown = await page
      .getByRole('article')
      .evaluateAll((cards) =>
        cards
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((each) => each.ariaLabel),
      );
    return shown.join() === titles.join();
  });

async function addBusySchool() {
  const school = await addSchool(app);
  await school.publish({ title: '年間行事予定', body: '4月 入学式\n'.repeat(12), pinned: true });
  await school.publish({ type: 'survey', title: '総会の出欠', options: labelled('出席', '欠席') });
  await school.publish({
    title: '本日は休校です',
    body: '台風10号の接近により、本日は臨時休校とします。\n外出は控えてください。',
    urgent: true,
    audienceGroupIds: [school.A],
  });
  return school;
}

test('the feed narrows by type, by "unanswered" and by words', async () => {
  const page = await app.open((await addBusySchool()).inA, 'C');
  await shows(page, '本日は休校です', '総会の出欠', '年間行事予定');
  await button(control(page, 'group', '固定された投稿'), '年間行事予定 未読').waitFor();
  await checkScreen(page, 'home');

  await control(page, 'radio', 'お知らせ').click();
  await shows(page, '本日は休校です', '年間行事予定');
  await control(page, 'checkbox', '未回答のみ').click();
  await button(page, 'すべての投稿を表示').click();
  await control(page, 'checkbox', '未回答のみ').click();
  await shows(page, '総会の出欠');
  await control(page, 'checkbox', '未回答のみ').click();

  await button(page, '投稿を検索').click();
  await field(page, 'キーワード').fill('風１０');
  await shows(page, '本日は休校です');
  await checkScreen(page, 'home-search');
  await button(page, '検索を閉じる').click();
  await shows(page, '本日は休校です', '総会の出欠', '年間行事予定');
});

test('a post is read by opening it, or from its card when all of it shows', async () => {
  const { inA } = await addBusySchool();
  const page = await app.open(inA, 'C', { locale: 'en-US' });
  const unreadMark = (title) => card(page, title).getByText('Unread');
  await unreadMark('年間行事予定').waitFor();
  await checkScreen(page, 'home-english');
  await button(page, 'Mark as read').click();
  await unreadMark('本日は休校です').waitFor({ state: 'detached' });

  await button(card(page, '年間行事予定'), 'Open').click();
  await eventually(async () => (await titlesFor(inA, { unread: true })).length === 1);
  await page.goBack();
  await button(page, /^年間行事予定$/).waitFor();
  await control(page, 'checkbox', 'Unread').click();
  await shows(page, '総会の出欠');
});

test('a new post waits behind a button while the reader is further down, and older pages load', async () => {
  const { inA, publish } = await addSchool(app);
  for (let number = 1; number <= 25; number++) await publish({ title: `第${number}報` });
  const page = await app.open(inA, 'C');
  await untilCaughtUp(page);
  await card(page, '第25報').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 800);
    return card(page, '第1報').isVisible();
  });
  await card(page, '第1報').hover();
  const before = await card(page, '第1報').boundingBox();

  await publish({ title: '続報', pinned: true });
  await control(page, 'group', '固定された投稿').waitFor();
  await button(page, '新しい投稿が1件あります').waitFor();
  await untilEqual(() => card(page, '第1報').boundingBox(), before);
  await checkScreen(page, 'home-arrived');
  await button(page, '新しい投稿が1件あります').click();
  await eventually(async () => (await card(page, '続報').boundingBox())?.y > 0);
});

test('what is being read stays still when an older post appears or is retracted above it', async () => {
  const { admin, inA, A, B, publish } = await addSchool(app);
  for (let number = 1; number <= 9; number++) await publish({ title: `第${number}報` });
  const other = await publish({ title: 'B組へ', audienceGroupIds: [B], pinned: true });
  await publish({ title: '最新' });
  const page = await app.open(inA, 'C');
  const pins = control(page, 'group', '固定された投稿');
  const top = async () => Math.round((await card(page, '第8報').boundingBox()).y);
  await untilCaughtUp(page);
  await card(page, '最新').hover();
  await page.mouse.wheel(0, (await top()) - 300);
  await untilEqual(top, 300);

  await admin.ok.patch(`C/posts/${other.id}`, { audienceGroupIds: [A, B] });
  await Promise.all([pins.waitFor(), card(page, 'B組へ').waitFor()]);
  await eventually(async () => Math.abs((await top()) - 300) <= 1);
  await admin.ok.delete(`C/posts/${other.id}`);
  await pins.waitFor({ state: 'detached' });
  await eventually(async () => Math.abs((await top()) - 300) <= 1);
});

test('a correction is unread until it is opened, also where the post was left on screen', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const post = await publish({ title: '通常どおり登校' });
  const isRead = async () => (await titlesFor(inA, { unread: true })).length === 0;
  const page = await app.open(inA, 'C');
  await button(page, '詳しく見る').click();
  await eventually(isRead);
  await admin.ok.patch(`C/posts/${post.id}`, { title: '休校', notifyAgain: true });
  await control(page, 'heading', '休校').first().waitFor();
  await page.goBack();
  await card(page, '休校').getByText('未読').waitFor();
  assert.equal(await isRead(), false);
  await button(page, '詳しく見る').click();
  await eventually(isRead);
});

test("an administrator's card leads straight to its readers or its answers", async () => {
  const page = await app.open((await addBusySchool()).admin, 'C');
  await button(card(page, '本日は休校です'), '既読状況').click();
  await page.waitForURL('**/follow-up');
  await page.goBack();
  await button(card(page, '総会の出欠'), '回答状況').click();
  await page.waitForURL('**/results');
});

test('an administrator whose group a colleague adds can answer from the open feed', async () => {
  const { admin, A, B, addMember, publish } = await addSchool(app);
  const post = await publish({ type: 'survey', audienceGroupIds: [A] });
  const page = await app.open(await addMember({ role: 'admin', groups: ['B'] }), 'C');
  await admin.ok.patch(`C/posts/${post.id}`, { title: '総会の出欠' });
  await card(page, '総会の出欠').waitFor();
  await admin.ok.patch(`C/posts/${post.id}`, { audienceGroupIds: [A, B] });
  await control(card(page, '総会の出欠'), 'radio', '賛成').waitFor();
});

test('composing is off while offline, and a reconnect catches up on what was missed', async () => {
  const { admin, publish } = await addSchool(app);
  const [edited, retracted] = [await publish({ title: '訂正前' }), await publish({ title: '誤配信' })];
  const page = await app.open(admin, 'C');
  await shows(page, '誤配信', '訂正前');
  await goOffline(page);
  assert.ok(await button(page, '投稿する').isDisabled());

  await admin.ok.patch(`C/posts/${edited.id}`, { title: '訂正後' });
  await admin.ok.delete(`C/posts/${retracted.id}`);
  await publish({ title: '新着' });
  await shows(page, '誤配信', '訂正前');
  await page.context().setOffline(false);
  await shows(page, '新着', '訂正後');
});

test('a new post is shown and answered from its event, so a crowd need not fetch it', async () => {
  const { inA, publish } = await addSchool(app);
  await publish({ title: '年間行事予定' });
  const page = await app.open(inA, 'C');
  await shows(page, '年間行事予定');
  await untilCaughtUp(page);
  const fetched = [];
  page.on('request', (request) => request.method() === 'GET' && fetched.push(request.url()));
  const notice = await publish({ title: '本日は休校です' });
  const survey = await publish({ type: 'survey', title: '総会の出欠', options: labelled('出席', '欠席') });
  await shows(page, survey.title, notice.title, '年間行事予定');
  await control(page, 'radio', '欠席').click();
  await checkScreen(page, 'feed-live');
  await button(page, '回答する').click();
  await text(page, '回答済みです。').waitFor();
  assert.deepEqual(
    fetched.filter((url) => url.endsWith(notice.id) || url.endsWith(survey.id)),
    [],
  );
});

test('a feed that a post covers draws and fetches nothing more', async () => {
  const { admin: chair } = await app.addCommunity();
  for (let number = 1; number <= 25; number++)
    await chair.ok.post('C/posts', { type: 'announcement', title: `回覧 ${number}`, audienceAll: true });
  const page = await app.open(chair, 'C');
  const laterPages = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request.url()));
  await button(page, '詳しく見る').first().click();
  await button(page, '未読の人を確認する').click();
  await page.getByRole('heading', { name: '既読・配信状況' }).waitFor();
  assert.ok((await page.locator('article').count()) < 15);
  assert.deepEqual(laterPages, []);
});

test('what awaits the reader is in sight at once, and the tabs count what has come', async () => {
  const { id, admin, inA, publish } = await addSchool(app);
  await publish({ type: 'survey', title: '総会の出欠', options: labelled('出席', '欠席') });
  for (let number = 1; number <= 21; number++)
    await publish({ title: `第${number}報`, body: '持ち物をご確認ください。' });
  const page = await app.open(inA, 'C');
  const awaiting = button(control(page, 'group', '回答待ちの投稿'), /総会の出欠/);
  for (const shown of [awaiting, control(page, 'heading', '第20報')]) {
    await shown.waitFor();
    const { y, height } = await shown.boundingBox();
    assert.ok(y + height < 770);
  }

  const socket = await admin.connect();
  for (const words of ['こんにちは', 'よろしく']) await say(socket, id, words);
  await tab(page, 'チャット 2 件の新着').waitFor();
  await checkScreen(page, 'home-awaiting');
  await tab(page, 'チャット').click();
  await button(page, /全員/).click();
  await text(page, 'こんにちは').waitFor();
  // The device's copy shows first, and marks nothing as read.
  await untilCaughtUp(page);
  await button(page, '戻る').click();
  await control(page, 'tab', 'チャット').waitFor();

  const office = await app.open(admin, 'C', { width: 1280 });
  const notice = await inA.ok.post('C/notices', {
    reason: 'absent',
    targetName: '太郎',
    date: todayIn('Asia/Tokyo'),
  });
  await tab(office, '連絡 1 件の新着').waitFor();
  await admin.ok.patch(`C/notices/${notice.id}`, { checked: true });
  await control(office, 'tab', '連絡').waitFor();
});

test('a new safety check heads the rows that push its card down, and a post closed early names no deadline', async () => {
  const { admin, inA, publish } = await addSchool(app);
  for (const title of ['総会', '遠足', '給食']) await publish({ type: 'survey', title });
  const check = await publish({ type: 'safety', title: '地震です' });
  const page = await app.open(inA, 'C');
  const rows = control(page, 'group', '回答待ちの投稿').getByRole('button');
  await text(rows.first(), '地震です').waitFor();
  await text(card(page, '地震です'), '締切：').waitFor();
  await admin.ok.post(`C/posts/${check.id}/close`);
  await text(card(page, '地震です'), '締切：').waitFor({ state: 'detached' });
  await text(card(page, '地震です'), '締切済み').waitFor();
});

test('an event is on its card, under Upcoming and in a calendar file, and a post can be copied to translate', async () => {
  const { inA, publish } = await addSchool(app);
  await publish({ title: '去年の遠足', event: { date: '2020-05-01' } });
  const event = {
    date: `${new Date().getFullYear() + 1}-05-01`,
    time: '09:00',
    endTime: '15:00',
    place: '校庭',
  };
  await publish({ type: 'survey', title: '運動会', body: '雨天順延です。', language: 'ja', event });
  const page = await app.open(inA, 'C', {
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await text(card(page, '運動会'), /May 1.*9:00\sAM–3:00\sPM 校庭/).waitFor();
  await control(page, 'checkbox', 'Upcoming').click();
  await shows(page, '運動会');
  await button(page, 'Open').click();
  const file = await savedBy(button(page, 'Add to calendar'));
  assert.match(String(file.bytes), /SUMMARY:運動会/);
  assert.equal(await text(page, '雨天順延です。').getAttribute('lang'), 'ja');
  await checkScreen(page, 'post-event');
  await button(page, 'Copy all text').click();
  await text(page, 'Copied.').waitFor();
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /^運動会\n\n雨天順延です。\n\n.*校庭\nDeadline.*\n\n- 賛成\n- 反対$/,
  );
});

test('a correction comes back under the unread filter, and can be marked as read where the post is open', async () => {
  const { admin, inA, publish } = await addSchool(app);
  const post = await publish({ title: '通常どおり登校' });
  await inA.ok.post(`C/posts/${post.id}/read`);
  const page = await app.open(inA, 'C');
  await control(page, 'checkbox', '未読のみ').click();
  await text(page, '未読の投稿はありません').waitFor();
  await admin.ok.patch(`C/posts/${post.id}`, { title: '2時間遅れ', notifyAgain: true });
  await shows(page, '2時間遅れ');

  await Promise.all([page.waitForResponse('**/read'), button(page, '詳しく見る').click()]);
  await admin.ok.patch(`C/posts/${post.id}`, { title: '休校', notifyAgain: true });
  await text(page, '内容が更新されました').waitFor();
  await button(page.getByRole('status'), '読みました').click();
  await eventually(async () => (await titlesFor(inA, { unread: true })).length === 0);
});
