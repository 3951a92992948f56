import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { say, textsIn } from '../server/features/chat/testing.js';
import { blankPhoto } from '../server/testing/photos.js';
import { formWith } from '../server/testing/uploads.js';
import { bubble, goOffline, messageField, stored, untilErased, untilStored, write } from './support/chat.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, eventually, startApp, text, untilCaughtUp } from './support/index.js';

const app = await startApp();
const PAPERS = { name: '令和8年度 総会資料①.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };

async function addClub() {
  const club = await app.addCommunity({ groups: ['1年1組', '役員'] });
  const hanako = await club.addMember({ name: '髙橋 花子', groups: ['1年1組'] });
  return { ...club, hanako, classId: club.groups['1年1組'] };
}

const untilInView = (page, words) =>
  eventually(async () => {
    const [box, composer] = await Promise.all(
      [bubble(page, words), messageField(page)].map((part) => part.boundingBox()),
    );
    return box?.y > 0 && box.y + box.height < composer.y;
  });

/** How far back each open room has asked to hear of read counts. */
const watchedPositions = () =>
  [...app.services.realtime.io.of('/').sockets.values()].map(({ data }) => data.watched?.fromPosition);

test('two people chat live, and "read by" moves when the room is opened', async () => {
  const { id, admin, hanako } = await addClub();
  const sender = await app.open(admin, `C/chat/${id}`);
  const reader = await app.open(hanako, 'C/chat');
  await button(reader, /1年1組/).waitFor();
  assert.equal(await button(reader, /役員/).count(), 0);
  await checkScreen(sender, 'chat-empty');
  await untilCaughtUp(sender);

  await write(sender, '明日の準備は9時からです。軍手と飲み物を持って、体育館の前に集まってください。');
  await button(reader, /明日の準備.*未読/).waitFor();
  await checkScreen(reader, 'chat-rooms');
  assert.equal(await sender.getByText('既読').count(), 0);
  await button(reader, /全員/).click();
  await text(sender, '既読 1').waitFor();
  await write(reader, '承知しました');
  await bubble(sender, /髙橋 花子.*承知しました/).waitFor();
  await write(reader, '地図はhttps://example.jp/map です');
  for (const page of [sender, reader])
    assert.equal(await bubble(page, /地図/).getByRole('link').getAttribute('href'), 'https://example.jp/map');
  await checkScreen(sender, 'chat-room');
  await checkScreen(reader, 'chat-link');
  assert.equal(await bubble(reader, /承知しました.*既読/).count(), 0);

  await sender.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await bubble(reader, /承知しました.*既読 1/).waitFor();
});

test('acceptance 12: a message sent offline shows as pending, then sends on reconnect', async () => {
  const { id, hanako } = await addClub();
  const page = await app.open(hanako, `C/chat/${id}`);
  await text(page, 'まだメッセージはありません').waitFor();
  await goOffline(page);
  for (const words of ['一つ目', '二つ目', '三つ目']) await write(page, words);
  assert.equal(await bubble(page, '送信待ち').count(), 3);
  assert.equal(await button(page, '添付する').isDisabled(), true);
  assert.deepEqual(await textsIn(hanako, id), []);
  await write(page, 'やっぱりやめる');
  await checkScreen(page, 'chat-offline');
  await button(bubble(page, 'やっぱりやめる'), '取り消す').click();
  await bubble(page, 'やっぱりやめる').waitFor({ state: 'detached' });
  await button(page, '戻る').click();
  await button(page, /全員.*送信待ち/).click();
  await bubble(page, '三つ目').waitFor();

  await page.context().setOffline(false);
  await text(page, '送信待ち').waitFor({ state: 'hidden' });
  assert.deepEqual(await textsIn(hanako, id), ['一つ目', '二つ目', '三つ目']);
  await eventually(async () => (await bubble(page, 'つ目').count()) === 3);
});

test('a message whose acknowledgement was lost shows once, and its repeat hides no later one', async () => {
  const { id, admin, hanako } = await addClub();
  const page = await app.open(hanako, 'about:blank');
  const heldBack = [];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) =>
      frame.includes('message:send') ? heldBack.push({ server, frame }) : server.send(frame),
    );
  });
  await page.goto(`${app.url}/c/${id}/chat/${id}`);
  await write(page, '届いていた言葉');
  const { frame } = await eventually(() => heldBack.pop());
  await page.goto('about:blank');
  await say(await hanako.connect(), id, '届いていた言葉', frame.match(/"clientId":"(.+?)"/)[1]);
  await say(await admin.connect(), id, 'その返事');

  await page.goto(`${app.url}/c/${id}/chat/${id}`);
  await bubble(page, 'その返事').waitFor();
  assert.equal(await bubble(page, '届いていた言葉').count(), 1);
  await eventually(async () => (await hanako.ok.get('C/rooms')).items.every(({ unread }) => !unread));
  await button(page, '戻る').click();
  await eventually(async () => {
    for (const { server, frame } of heldBack.splice(0)) server.send(frame);
    return !(await stored(page)).includes('ccn.outbox');
  });
  await button(page, /その返事$/).waitFor();
  assert.deepEqual(await textsIn(hanako, id), ['届いていた言葉', 'その返事']);
});

test('a refused message says why and keeps its text, and those behind it are still sent', async () => {
  const { id, classId, admin, hanako } = await addClub();
  await say(await hanako.connect(), classId, 'クラスの内緒話');
  const page = await app.open(hanako, `C/chat/${classId}`);
  await untilStored(page, 'クラスの内緒話');
  await bubble(page, 'クラスの内緒話').waitFor();
  await goOffline(page);
  await write(page, '間に合わなかった言葉');
  await button(page, '戻る').click();
  await button(page, /全員/).click();
  await write(page, 'こちらは届く');
  await admin.ok.patch(`C/members/${hanako.id}`, { groupIds: [] });

  await page.context().setOffline(false);
  await eventually(async () => (await textsIn(hanako, id)).includes('こちらは届く'));
  await button(page, '戻る').click();
  await bubble(page, /間に合わなかった言葉.*このグループのメンバーではありません/).waitFor();
  await untilErased(page, 'クラスの内緒話');
  await checkScreen(page, 'chat-refused');

  await admin.ok.patch(`C/members/${hanako.id}`, { groupIds: [classId] });
  await button(page, '再送').click();
  await eventually(async () => (await textsIn(hanako, classId)).includes('間に合わなかった言葉'));
});

test('Enter sends, unless it confirms an IME conversion or the text is too long', async () => {
  const { id, hanako } = await addClub();
  const page = await app.open(hanako, `C/chat/${id}`, { width: 1280 });
  const input = messageField(page);
  await input.fill('あ'.repeat(2001));
  await input.press('Enter');
  await text(page, '2,000文字以内で入力してください。').waitFor();

  await input.fill('変換');
  await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await input.press('Shift+Enter');
  await input.pressSequentially('ok');
  await input.press('Enter');
  await eventually(async () => (await textsIn(hanako, id)).length > 0);
  assert.deepEqual(await textsIn(hanako, id), ['変換\nok']);
  assert.equal(await input.inputValue(), '');

  await write(page, 'ボタンで送る');
  await page.keyboard.type('next');
  assert.equal(await input.inputValue(), 'next');
});

test('a long room opens at its end, follows new messages and pages back', async () => {
  const { id, admin, hanako, addMember } = await addClub();
  const socket = await admin.connect();
  const [first] = await Promise.all(
    Array.from({ length: 50 }, (_, index) => say(socket, id, `第${index + 1}便`)),
  );
  const page = await app.open(hanako, `C/chat/${id}`);
  await untilInView(page, '第50便');
  await say(socket, id, '第51便');
  await untilInView(page, '第51便');
  await checkScreen(page, 'chat-long');

  await page.mouse.move(200, 400);
  const scrollUpTo = (words) =>
    eventually(() => page.mouse.wheel(0, -2000).then(() => bubble(page, words).count()));
  await scrollUpTo('第22便');
  await button(page, '以前のメッセージを表示').click();
  await button(page, '以前のメッセージを表示').waitFor({ state: 'detached' });
  await untilInView(page, '第22便');
  await scrollUpTo('第1便');
  await eventually(() => watchedPositions().includes(first.position));
  await (await addMember()).ok.post(`C/rooms/${id}/read`);
  await bubble(page, /第1便.*既読 2/).waitFor();
  await button(page, '最新へ移動').waitFor();
  await say(socket, id, '第52便');
  await button(page, '新着を見る').waitFor();
  await checkScreen(page, 'chat-way-down');
  await button(page, '新着を見る').click();
  await untilInView(page, '第52便');
  await button(page, /新着を見る|最新へ移動/).waitFor({ state: 'detached' });
  await page.mouse.move(200, 400);
  await scrollUpTo('第1便');
  await write(page, '最後の一言');
  await untilInView(page, '最後の一言');
});

test('an attachment is sent with its words, and downloads under its name', async () => {
  const { id, admin, hanako } = await addClub();
  const sender = await app.open(hanako, `C/chat/${id}`);
  await button(sender, '添付する').click();
  await checkScreen(sender, 'chat-attach');
  await chooseFile(button(sender, 'ファイルを選ぶ'), PAPERS);
  await text(sender, PAPERS.name).waitFor();
  await write(sender, '資料です');

  const reader = await app.open(admin, `C/chat/${id}`);
  const saved = await savedBy(button(bubble(reader, '資料です'), /総会資料/));
  assert.deepEqual(saved, { name: PAPERS.name, bytes: PAPERS.buffer });
  await checkScreen(reader, 'chat-attachment');
});

test('an upload that ends late spares the message begun since', async () => {
  const { id, hanako } = await addClub();
  const page = await app.open(hanako, `C/chat/${id}`, { serviceWorkers: 'block' });
  const uploads = [];
  await page.route('**/messages', (route) => uploads.push(route));
  await button(page, '添付する').click();
  await chooseFile(button(page, 'ファイルを選ぶ'), PAPERS);
  await button(page, '送信').click();
  await button(page, '戻る').click();
  await button(page, /全員/).press('Enter');
  await messageField(page).fill('書きかけ');
  await (await eventually(() => uploads[0])).continue();
  await bubble(page, PAPERS.name).waitFor();
  assert.equal(await messageField(page).inputValue(), '書きかけ');
});

test('a photo that could not be fetched appears when the connection returns', async () => {
  const { id, hanako } = await addClub();
  const page = await app.open(hanako, `C/chat/${id}`, { serviceWorkers: 'block' });
  await write(page, '写真を送ります');
  await page.route('**/attachment', (route) => route.abort());
  const failure = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/attachment'));
  const form = formWith(await blankPhoto().toBuffer(), {
    name: '会場.jpg',
    fields: { clientId: randomUUID() },
  });
  await hanako.ok.post(`C/rooms/${id}/messages`, form);
  await failure;
  await goOffline(page);
  await page.unroute('**/attachment');
  await page.context().setOffline(false);
  await page.getByRole('img', { name: '写真：会場.jpg' }).waitFor();
});

test("an archived group's room can be read but not written in", async () => {
  const { classId, hanako } = await addClub();
  await say(await hanako.connect(), classId, 'Thank you for this year');
  await app.db.run('UPDATE groups SET archived_at = now() WHERE id = $1', [classId]);
  const page = await app.open(hanako, `C/chat/${classId}`, { locale: 'en-GB' });
  await bubble(page, 'Thank you').waitFor();
  await text(page, 'its chat is read-only').waitFor();
  assert.equal(await page.getByRole('textbox').count(), 0);
  await checkScreen(page, 'chat-archived');
});

test('a photo whose reply was lost is one photo with its caption, enlarges, and can be deleted', async () => {
  const { id, admin, hanako } = await addClub();
  const page = await app.open(hanako, `C/chat/${id}`, { serviceWorkers: 'block' });
  const loseReply = async (route) => {
    const { clientId } =
      route
        .request()
        .postDataBuffer()
        ?.toString()
        .match(/name="clientId"\s+(?<clientId>\S+)/)?.groups ?? {};
    await hanako.ok.post(
      `C/rooms/${id}/messages`,
      formWith(photo.buffer, { name: photo.name, fields: { clientId } }),
    );
    await route.abort();
  };
  const photo = { name: '会場.jpg', mimeType: 'image/jpeg', buffer: await blankPhoto().toBuffer() };
  await page.route('**/messages', loseReply, { times: 1 });
  await button(page, '添付する').click();
  await chooseFile(button(page, 'ファイルを選ぶ'), photo);
  const failure = page.waitForEvent('requestfailed');
  await button(page, '送信').click();
  await failure;
  await write(page, '会場の写真です');
  await eventually(async () => (await textsIn(hanako, id)).length === 2);
  const { items } = await hanako.ok.get(`C/rooms/${id}/messages`);
  assert.deepEqual(
    items.map((message) => [message.text, message.hasAttachment]),
    [
      ['会場の写真です', false],
      ['', true],
    ],
  );
  await page.getByRole('img', { name: '写真：会場.jpg' }).click();
  await button(page, '拡大する').click();
  await page.keyboard.press('Escape');

  const chair = await app.open(admin, `C/chat/${id}`);
  await button(bubble(chair, '会場.jpg'), '削除').click();
  await text(chair, '操作履歴に残ります').waitFor();
  await button(chair.getByRole('dialog'), '削除').click();
  for (const each of [chair, page]) await bubble(each, '削除されました').waitFor();
  await untilErased(page, '会場.jpg');
  await checkScreen(chair, 'chat-deleted');
});

test("an unopened room's saved copy, preview and count follow, and a failed history marks nothing", async () => {
  const { id, admin, hanako } = await addClub();
  const socket = await admin.connect();
  const early = await say(socket, id, '開く前の連絡');
  const page = await app.open(hanako, 'C/chat', { serviceWorkers: 'block' });
  await untilStored(page, early.id);
  await hanako.ok.post(`C/rooms/${id}/read`);
  await button(page, /開く前の連絡$/).waitFor();
  const slip = await say(socket, id, '誤送信');
  await untilStored(page, slip.id);
  await admin.ok.delete(`C/rooms/${id}/messages/${slip.id}`);
  await button(page, /全員.*削除されました/).waitFor();
  await untilErased(page, '誤送信');

  await goOffline(page);
  await admin.ok.delete(`C/rooms/${id}/messages/${early.id}`);
  await page.context().setOffline(false);
  await untilErased(page, '開く前の連絡');
  await untilStored(page, (await say(socket, id, '最新の連絡')).id);
  await goOffline(page);
  await button(page, /全員/).click();
  await bubble(page, '最新の連絡').waitFor();

  await page.route('**/messages?*', (route) => route.fulfill({ status: 500 }));
  await page.context().setOffline(false);
  await text(page, 'メッセージを読み込めませんでした').waitFor();
  await checkScreen(page, 'chat-failed');
  const waiting = async () => (await hanako.ok.get('C/rooms')).items[0].unreadCount;
  assert.equal(await waiting(), 2);
  await page.unroute('**/messages?*');
  await button(page.getByRole('alert'), /./).click();
  await eventually(async () => (await waiting()) === 0);
});
