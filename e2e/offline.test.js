import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { say, textsIn } from '../server/features/chat/testing.js';
import { postOf } from '../server/features/posts/testing.js';
import { bubble, goOffline, messageField, stored, untilErased, untilStored, write } from './support/chat.js';
import {
  button,
  checkScreen,
  eventually,
  startApp,
  text,
  untilCaughtUp,
  untilEqual,
} from './support/index.js';
import { destinationField, signInWithCode } from './support/signIn.js';

const app = await startApp();
const [POST, MESSAGE] = ['運動会のお知らせ', '保存される発言'];

async function addClub() {
  const club = await app.addCommunity();
  const hanako = await club.addMember({ name: '髙橋 花子' });
  const { id: postId } = await club.admin.ok.post('C/posts', postOf({ title: POST }));
  const { id: messageId } = await say(await club.admin.connect(), club.id, MESSAGE);
  return { ...club, hanako, postId, messageId, room: `${app.url}/c/${club.id}/chat/${club.id}` };
}

const untilAppSaved = (page) =>
  eventually(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));
const expire = ({ userId }) => app.db.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
const personalKeys = async (page) =>
  Object.keys(JSON.parse(await stored(page))).filter((key) => key !== 'persist:preferences');

async function openTab(page, url) {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
}

async function signOut(page) {
  await page.getByRole('tab', { name: 'その他' }).click();
  await button(page, /^アカウント/).click();
  await button(page, 'ログアウト').click();
  await button(page.getByRole('dialog'), /ログアウト/).click();
  await destinationField(page).waitFor();
}

async function expireWithQueuedMessage(page, person, words) {
  await bubble(page, MESSAGE).waitFor();
  await goOffline(page);
  await write(page, words);
  await expire(person);
  await page.context().setOffline(false);
  await destinationField(page).waitFor();
}

test('feed, chat and outbox survive a restart offline, and the outbox is sent from any screen', async () => {
  const { id, hanako, messageId, room } = await addClub();
  const page = await app.open(hanako, 'C');
  await untilStored(page, POST);
  await untilAppSaved(page);
  await page.goto(room);
  await untilStored(page, messageId);
  await goOffline(page);
  await write(page, '再起動の前');

  await page.reload();
  await bubble(page, MESSAGE).waitFor();
  await bubble(page, /再起動の前.*送信待ち/).waitFor();
  await write(page, '再起動の後');
  await page.goto(`${app.url}/?list=1`);
  await button(page, /さくら小学校PTA/).click();
  await text(page, POST).waitFor();
  await page.goto(app.url);
  await text(page, POST).waitFor();
  await text(page, 'オフライン').waitFor();
  await checkScreen(page, 'offline-feed');

  await page.context().setOffline(false);
  await untilErased(page, 'ccn.outbox');
  assert.deepEqual(await textsIn(hanako, id), [MESSAGE, '再起動の前', '再起動の後']);
});

test('a return visit shows the saved feed before the network answers', async () => {
  const { hanako } = await addClub();
  const page = await app.open(hanako, '/');
  // The feed can be saved before the community and profile have come.
  await text(page, POST).waitFor();
  await untilStored(page, POST);
  await page.context().route('**/api/**', () => {});
  await page.goto(app.url);
  await text(page, POST).waitFor();
});

test('offline, composing and answering are disabled until the connection returns', async () => {
  const { admin } = await app.addCommunity();
  await admin.ok.post('C/posts', postOf({ type: 'survey' }));
  const page = await app.open(admin, 'C');
  const controls = [
    button(page, '投稿する'),
    page.getByRole('radio', { name: '賛成' }),
    button(page, '回答する'),
  ];
  const disabled = () => Promise.all(controls.map((control) => control.isDisabled()));
  await untilCaughtUp(page);
  assert.deepEqual(await disabled(), [false, false, false]);
  await goOffline(page);
  assert.deepEqual(await disabled(), [true, true, true]);
  await page.context().setOffline(false);
  await text(page, 'オフライン').waitFor({ state: 'hidden' });
  assert.deepEqual(await disabled(), [false, false, false]);
});

test('a retracted post leaves the device, also when the feed is not open', async () => {
  const { admin, hanako, postId, room } = await addClub();
  await admin.ok.patch(`C/posts/${postId}`, { pinned: true });
  const page = await app.open(hanako, 'C');
  await untilStored(page, 'pinnedPosts');
  await untilStored(page, 'feed(');
  await page.goto(room);
  await bubble(page, MESSAGE).waitFor();
  assert.ok((await stored(page)).includes(POST));
  await untilCaughtUp(page);
  await admin.ok.delete(`C/posts/${postId}`);
  await untilErased(page, POST);
});

test('the saved copy is bounded, and chat gives way to the feed', async () => {
  const names = Array.from({ length: 10 }, (_, index) => `${index}班`);
  const { admin, groups, addMember } = await app.addCommunity({ groups: names });
  const member = await addMember({ groups: names });
  await admin.ok.post('C/posts', postOf({ title: POST }));
  const socket = await member.connect();
  const page = await app.open(member, 'C');
  await untilStored(page, POST);
  await page.getByRole('tab', { name: 'チャット' }).click();
  const newest = [];
  for (const name of names) {
    const sent = await Promise.all(
      Array.from({ length: 30 }, () => say(socket, groups[name], 'あ'.repeat(2000))),
    );
    newest.push(sent.at(-1).id);
    await button(page, new RegExp(name)).click();
    await untilStored(page, newest.at(-1));
    await button(page, '戻る').click();
  }
  const saved = await stored(page);
  assert.ok(saved.length < 600_000, `${saved.length} characters`);
  assert.deepEqual([saved.includes(POST), saved.includes(newest[0])], [true, false]);
});

test('after a 401 the cache goes, and the outbox waits for the same user', async () => {
  const { id, admin, hanako, room } = await addClub();
  const page = await app.open(hanako, room);
  await expireWithQueuedMessage(page, hanako, '待っていた言葉');
  await untilErased(page, MESSAGE);
  await page.reload();
  await signInWithCode(app, page, hanako.email);
  await eventually(async () => (await textsIn(admin, id)).includes('待っていた言葉'));
});

test("someone else who signs in neither sees nor sends the last user's outbox", async () => {
  const { id, admin, hanako, room } = await addClub();
  const page = await app.open(hanako, room);
  await expireWithQueuedMessage(page, hanako, '花子の言葉');
  await signInWithCode(app, page, admin.email);
  await write(page, '会長の言葉');
  await untilErased(page, 'ccn.outbox');
  assert.deepEqual(await textsIn(admin, id), [MESSAGE, '会長の言葉']);
  assert.equal(await bubble(page, '花子の言葉').count(), 0);
});

test('on a shared computer nothing personal is ever written to localStorage', async () => {
  const { id, admin, hanako, messageId, room } = await addClub();
  const page = await app.open(null, room, { width: 1280 });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.keysWritten = [];
    Storage.prototype.setItem = function (key, value) {
      if (this === localStorage && key !== 'persist:preferences') window.keysWritten.push(key);
      setItem.call(this, key, value);
    };
  });
  async function signInShared() {
    await text(page, '共用のパソコンです').click();
    await signInWithCode(app, page, hanako.email);
  }

  await signInShared();
  await untilStored(page, messageId, 'sessionStorage');
  await expireWithQueuedMessage(page, hanako, '図書館から');
  await signInShared();
  await eventually(async () => (await textsIn(admin, id)).includes('図書館から'));
  await messageField(page).fill('書きかけ');
  await signOut(page);
  await untilErased(page, id, 'sessionStorage');
  assert.deepEqual(await page.evaluate(() => window.keysWritten), []);
});

test("two tabs keep each other's queued messages and drafts", async () => {
  const { id, groups, addMember } = await app.addCommunity({ groups: ['A'] });
  const member = await addMember({ groups: ['A'] });
  const first = await app.open(member, `C/chat/${id}`);
  await untilAppSaved(first);
  const second = await openTab(first, `${app.url}/c/${id}/chat/${groups.A}`);
  await messageField(second).waitFor();
  await untilCaughtUp(second);
  await goOffline(first);
  const tabs = Object.entries({ 左: first, 右: second });
  for (const [side, tab] of tabs) {
    await write(tab, `${side}から`);
    await messageField(tab).fill(`${side}の下書き`);
  }
  for (const [side, tab] of tabs) {
    await tab.reload();
    await bubble(tab, `${side}から`).waitFor();
    assert.equal(await messageField(tab).inputValue(), `${side}の下書き`);
  }

  await first.context().setOffline(false);
  await untilErased(first, 'ccn.outbox');
  assert.deepEqual([await textsIn(member, id), await textsIn(member, groups.A)], [['左から'], ['右から']]);
});

test('signing out in one tab signs out the other, and leaves no cache, draft or outbox', async () => {
  const { hanako, messageId, room } = await addClub();
  const first = await app.open(hanako, 'C');
  await untilAppSaved(first);
  const second = await openTab(first, room);
  await untilStored(second, messageId);
  await goOffline(second);
  await write(second, '未送信');
  await messageField(second).fill('書きかけ');
  await signOut(first);
  await destinationField(second).waitFor();
  await second.reload();
  await destinationField(second).waitFor();
  await untilEqual(() => personalKeys(second), []);
});

test('removal purges the community from the device and from memory', async () => {
  const { id, admin, hanako, messageId, room } = await addClub();
  const page = await app.open(hanako, room);
  await messageField(page).fill('書きかけ');
  await untilStored(page, messageId);
  await admin.ok.delete(`C/members/${hanako.id}`);
  await messageField(page).waitFor({ state: 'detached' });
  await untilErased(page, id);

  await goOffline(page);
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, room);
  await page.getByRole('heading', { name: 'ホーム' }).waitFor();
  await text(page, '読み込めませんでした').waitFor();
  assert.equal(await page.getByText(MESSAGE).count(), 0);
});

test('a community that is gone from the picker is purged without being opened', async () => {
  const [left, kept] = [await addClub(), await app.addCommunity({ name: '町内会' })];
  await kept.addMember({ user: left.hanako });
  const page = await app.open(left.hanako, 'C');
  await untilStored(page, POST);
  await page.goto('about:blank');
  await left.admin.ok.delete(`C/members/${left.hanako.id}`);
  await page.goto(`${app.url}/c/${kept.id}`);
  await untilErased(page, left.id);
  await untilStored(page, '町内会');
});

test('a connection that hangs is called offline, filters then use the saved posts, and it recovers', async () => {
  const { admin, hanako } = await addClub();
  await admin.ok.post('C/posts', postOf({ type: 'survey', title: '総会の出欠' }));
  const page = await app.open(hanako, '/favicon.png');
  let held = null;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket
      .connectToServer()
      .onMessage((message) => (held ? held.push(() => socket.send(message)) : socket.send(message))),
  );
  await page.goto(app.url);
  await text(page, POST).waitFor();
  held = [];
  await page.route('**/api/**', () => {});
  // Sooner than a request or Socket.IO would give up.
  await text(page, 'オフライン').waitFor({ timeout: 20_000 });
  await page.getByRole('radio', { name: 'お知らせ' }).click();
  await text(page, 'この端末に保存されている投稿だけ').waitFor();
  await eventually(
    async () => String(await page.getByRole('article').getByRole('heading').allTextContents()) === POST,
  );

  const late = held;
  held = null;
  for (const deliver of late) deliver();
  await text(page, 'オフライン').waitFor({ state: 'hidden' });
});

test('a device that release 0.1.0 left starts afresh from the server, with its outbox and drafts', async () => {
  const { id, admin, hanako } = await addClub();
  const survey = await admin.ok.post('C/posts', postOf({ type: 'survey' }));
  const { can, ...oldProfile } = await hanako.ok.get('C/profile');
  const args = { communityId: id };
  const entries = {
    [`profile(${JSON.stringify(args)})`]: { endpointName: 'profile', originalArgs: args, data: oldProfile },
  };
  const clientId = randomUUID();
  const left = {
    'persist:savedQueries': { entries: JSON.stringify(entries), _persist: '{"version":1,"rehydrated":true}' },
    [`ccn.outbox.${clientId}`]: {
      clientId,
      userId: hanako.userId,
      communityId: id,
      roomId: id,
      text: '更新前の発言',
      order: 1,
    },
    [`ccn.communityMemory.${id}.answer:${survey.id}`]: {
      optionIds: [survey.options[1].id],
      comment: '更新前の下書き',
    },
  };
  const page = await app.open(hanako, '/favicon.png');
  await page.evaluate((items) => {
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, JSON.stringify(value));
  }, left);
  await page.goto(`${app.url}/c/${id}`);
  await button(page, '回答する').click();
  await text(page, '回答済みです。').waitFor();
  const { myResponse } = await hanako.ok.get(`C/posts/${survey.id}`);
  assert.deepEqual(myResponse, { optionIds: [survey.options[1].id], comment: '更新前の下書き' });
  await eventually(async () => (await textsIn(admin, id)).includes('更新前の発言'));
});

test('a member of a deleted community is told so, and not that they are no member', async () => {
  const { admin, hanako } = await addClub();
  const page = await app.open(hanako, 'C');
  await text(page, POST).waitFor();
  await untilCaughtUp(page);
  await admin.ok.delete('C', { name: 'さくら小学校PTA' });
  await page.getByRole('alert').getByText('削除').waitFor();
});
