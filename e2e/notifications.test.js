import assert from 'node:assert/strict';
import { test } from 'node:test';
import { watchDeliveries } from '../server/features/delivery/testing.js';
import { addSchool, answer } from '../server/features/posts/testing.js';
import { rooms } from '../server/platform/realtime/rooms.js';
import { button, checkScreen, eventually, startApp, text } from './support/index.js';

const app = await startApp();
const { timesTold } = watchDeliveries(app);

const shownOn = (page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title, body }) => `${title}: ${body}`);
  });

test('a post in another community shows a notification, and tapping it opens the post', async () => {
  const { inA } = await addSchool(app);
  const club = await app.addCommunity({ name: '少年野球' });
  await club.addMember({ user: inA });
  const page = await app.open(inA, 'C', { permissions: ['notifications'] });
  await eventually(() => app.services.realtime.io.sockets.adapter.rooms.has(rooms.user(inA.userId)));
  assert.deepEqual(await shownOn(page), []);

  const post = await club.admin.ok.post('C/posts', {
    type: 'announcement',
    title: '練習は中止',
    audienceAll: true,
  });
  assert.equal(await eventually(async () => (await shownOn(page)).join()), '少年野球: 練習は中止');

  // No test can click the system's notification, so the worker is handed the event, minus its right to take focus.
  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const tap = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
    });
  await page.waitForURL(`**/c/${club.id}/posts/${post.id}`);
  await text(page, '練習は中止').waitFor();
});

test('Home hints at denied notifications until the hint is put away', async () => {
  const { inA } = await addSchool(app);
  const page = await app.open(inA, 'C', { permissions: [] });
  const hint = text(page, '通知がオフになっています');
  await hint.waitFor();
  await checkScreen(page, 'notification-hint');
  await button(page, 'あとで').click();
  await hint.waitFor({ state: 'hidden' });
});

test('a member turns mail off in their profile, and the follow-up list says so', async () => {
  const { inA, admin, publish } = await addSchool(app);
  const profile = await app.open(inA, 'C/profile');
  await profile.getByRole('switch', { name: 'メール・SMS', checked: true }).click();
  await profile.getByRole('switch', { name: 'メール・SMS', checked: false }).waitFor();
  await checkScreen(profile, 'notification-settings');
  const post = await publish();
  assert.deepEqual(await timesTold(inA), [[0, 1]]);

  const page = await app.open(admin, `C/posts/${post.id}/follow-up`, {
    locale: 'en-US',
    colorScheme: 'dark',
  });
  await text(page, '馬場').waitFor();
  await button(page, 'By group').click();
  await page.getByRole('checkbox', { name: /^A/ }).click();
  await text(page, '馬場').waitFor({ state: 'hidden' });
  await text(page, 'This member has turned e-mail and SMS off.').waitFor();
  await checkScreen(page, 'follow-up-english');
  await button(page, /^Export/).click();
  await page.getByRole('dialog').getByText('青木').waitFor();
});

test('an anonymous vote takes a reminder, and shows no readers', async () => {
  const { inA, inB, admin, publish } = await addSchool(app);
  const post = await publish({ type: 'vote', anonymous: true });
  await answer(inA, post);
  const page = await app.open(admin, `C/posts/${post.id}`);
  assert.deepEqual(await timesTold(inB), [[1, 1]]);
  await button(page, '未回答の人全員に再通知').click();
  await text(page, 'まだ投票していない人に再通知します').waitFor();
  assert.deepEqual(
    (await timesTold(inA, inB)).map(([mails]) => mails),
    [1, 2],
  );
  assert.equal(await button(page, '未読の人を確認する').count(), 0);

  await page.goto(`${page.url()}/follow-up`);
  await text(page, '既読や配信の状況は表示されません').waitFor();
  await checkScreen(page, 'follow-up-anonymous');
});
