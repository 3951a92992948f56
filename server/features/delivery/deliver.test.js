import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newNumber } from '../../testing/destinations.js';
import { startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { personalTokenIn } from '../links/testing.js';
import { addSchool, inHours, postEventsOf } from '../posts/testing.js';
import { fanOutPost } from './fanOut.js';
import { statesOf, watchDeliveries } from './testing.js';

const server = await startTestServer({ LOG_LEVEL: 'error' });
after(server.close);
const { messagesTo, pushesTo, timesTold, duringOutage } = watchDeliveries(server);

const NEVER = [0, 0];
const ONCE = [1, 1];
const TWICE = [2, 2];

test('each person in the audience is told once, and nobody else is', async () => {
  const { A, B, inA, admin, addMember, publish } = await addSchool(server);
  const [inBoth, inNeither] = [await addMember({ groups: ['A', 'B'] }), await addMember()];
  await publish({ audienceGroupIds: [A, B] });
  assert.deepEqual(await timesTold(inA, inBoth, inNeither, admin), [ONCE, ONCE, NEVER, NEVER]);
});

test('mail holds title, full text and link in each language; an SMS holds title and link', async () => {
  const { id, inA, addMember, publish } = await addSchool(server);
  const [maria, grandfather] = [await addMember({ language: 'en' }), await addMember({ phone: newNumber() })];
  const body = `髙橋です①\n.\n<b>{{title}}</b> $t(app.name)\n${'あ'.repeat(9000)}`;
  const title = '地震 {{tag}} $t(app.name)';
  const post = await publish({ type: 'safety', title, body, urgent: true, deadline: '2099-03-31T15:30:00Z' });

  const [[japanese], [english], [sms]] = await Promise.all([inA, maria, grandfather].map(messagesTo));
  assert.equal(japanese.subject, `【緊急】【安否確認】${title} - さくら小学校PTA`);
  assert.equal(english.subject, `[Urgent] [Safety check] ${title} - さくら小学校PTA`);
  for (const { text } of [japanese, english])
    for (const part of [title, body, `${server.url}/r/${personalTokenIn(text)}?`])
      assert.ok(text.includes(part));
  assert.match(japanese.text, /締切：2099年4月1日水曜日 0:30/);
  assert.equal(
    sms.text,
    `${japanese.subject}\n${server.url}/r/${personalTokenIn(sms.text)}?openExternalBrowser=1`,
  );

  const [push] = await pushesTo(maria);
  assert.deepEqual(push, {
    audience: [maria.userId],
    title: 'さくら小学校PTA',
    body: `[Urgent] [Safety check] ${title}`,
    data: { communityId: id, postId: post.id, urgent: true },
  });
});

test('turning notifications off holds for all but urgent posts and safety checks, in that community only', async () => {
  const { A, inA, inB, admin, publish } = await addSchool(server);
  await inA.ok.patch('C/notification-settings', { messages: false });
  await inB.ok.patch('C/notification-settings', { push: false });
  assert.deepEqual(await inA.ok.get('C/notification-settings'), { push: true, messages: false });
  const post = await publish();
  assert.deepEqual(await timesTold(inA, inB), [
    [0, 1],
    [1, 0],
  ]);
  assert.deepEqual(await statesOf(admin, post, { groupId: A }), { 青木: 'opted_out' });

  await publish({ urgent: true });
  await publish({ type: 'safety' });
  const other = await addSchool(server);
  await other.addMember({ user: inA });
  await other.publish();
  assert.deepEqual(await timesTold(inA, inB), [
    [3, 4],
    [3, 2],
  ]);
});

const STOPS = {
  'the member leaves the group': ({ inB }) => inB.ok.put('C/profile', { displayName: '馬場', groupIds: [] }),
  'the member is removed': ({ admin, inB }) => admin.ok.delete(`C/members/${inB.id}`),
  'the member turns mail off': ({ inB }) => inB.ok.patch('C/notification-settings', { messages: false }),
  'the post is retracted': ({ admin }, post) => admin.ok.delete(`C/posts/${post.id}`),
  'the community is deleted': ({ id }) =>
    server.db.run('UPDATE communities SET deleted_at = now() WHERE id = $1', [id]),
  'the community is purged': ({ id }) => server.db.run('DELETE FROM communities WHERE id = $1', [id]),
};
for (const [event, happen] of Object.entries(STOPS)) {
  test(`queued mail is not sent once ${event}`, async () => {
    const school = await addSchool(server);
    const classmate = await school.addMember({ groups: ['B'] });
    await duringOutage(
      () => school.publish({ audienceGroupIds: [school.B] }),
      (post) => happen(school, post),
    );
    assert.deepEqual(await messagesTo(school.inB), []);
    assert.equal((await messagesTo(classmate)).length, event.startsWith('the member') ? 1 : 0);
  });
}

test('no further event reaches a member who is removed with a socket open', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  const [staying, removed] = [await inA.connect(), await inB.connect()];
  await admin.ok.delete(`C/members/${inB.id}`);
  await publish();
  await staying.waitFor('notification:show');
  assert.deepEqual(await postEventsOf(removed), []);
  assert.deepEqual(removed.payloads('notification:show'), []);
});

test('an edit is silent unless it is to notify again', async () => {
  const { inA, admin, addMember, publish } = await addSchool(server);
  const post = await publish();
  await admin.ok.patch(`C/posts/${post.id}`, { body: '雨天決行', pinned: true });
  assert.deepEqual(await timesTold(inA), [ONCE]);
  const newcomer = await addMember();
  await admin.ok.patch(`C/posts/${post.id}`, { title: '運動会は延期', notifyAgain: true });
  assert.deepEqual(await timesTold(inA, newcomer), [TWICE, ONCE]);
  assert.match((await messagesTo(inA))[1].subject, /^【更新】運動会は延期/);
  assert.match((await messagesTo(newcomer))[0].subject, /^運動会は延期/);
});

test('corrections and reminders made during an outage arrive as one mail with the latest text', async () => {
  const { inA, admin, publish } = await addSchool(server);
  await duringOutage(
    () => publish({ body: '9時集合' }),
    (post) => admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' }),
    (post) => admin.ok.patch(`C/posts/${post.id}`, { body: '10時集合', notifyAgain: true }),
  );
  assert.deepEqual(
    (await messagesTo(inA)).map(({ text }) => text.match(/\d+時集合/)[0]),
    ['10時集合'],
  );
});

test('the first mail still arrives when the reminder that took its place is no longer needed', async () => {
  const { inA, admin, publish } = await addSchool(server);
  await duringOutage(
    () => publish(),
    (post) => admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' }),
    (post) => inA.ok.post(`C/posts/${post.id}/read`),
  );
  assert.deepEqual(
    (await messagesTo(inA)).map(({ subject }) => subject),
    ['運動会について - さくら小学校PTA'],
  );
});

test('adding a group notifies only the newly included', async () => {
  const { A, B, inA, inB, admin, addMember, publish } = await addSchool(server);
  const [inBoth, moved] = [await addMember({ groups: ['A', 'B'] }), await addMember({ groups: ['A'] })];
  const post = await publish({ audienceGroupIds: [A] });
  await queueEmptied(server.db);
  const joinedLater = await addMember({ groups: ['A'] });
  await admin.ok.patch(`C/members/${moved.id}`, { groupIds: [B] });
  await admin.ok.patch(`C/posts/${post.id}`, { audienceGroupIds: [A, B] });
  assert.deepEqual(await timesTold(inA, inB, inBoth, moved, joinedLater), [ONCE, ONCE, ONCE, ONCE, NEVER]);
});

test('a scheduled post tells nobody before its time', async () => {
  const { inA, admin, publish } = await addSchool(server);
  const post = await publish({ scheduledFor: inHours(1) });
  assert.deepEqual(await timesTold(inA), [NEVER]);
  await admin.ok.patch(`C/posts/${post.id}`, { scheduledFor: null });
  assert.deepEqual(await timesTold(inA), [ONCE]);
});

test('a fan-out that runs again after a crash tells nobody twice', async () => {
  const { inA, publish } = await addSchool(server);
  const post = await publish();
  const round = { roundId: crypto.randomUUID(), postId: post.id, occasion: 'edited', exceptGroupIds: [] };
  for (const expected of [ONCE, TWICE, TWICE]) {
    assert.deepEqual(await timesTold(inA), [expected]);
    await fanOutPost(server.services, round);
  }
});

test('mail that is off leaves an earlier "sent", and a post made urgent reaches those whose mail is off', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  await inB.ok.patch('C/notification-settings', { messages: false });
  const post = await publish();
  await queueEmptied(server.db);
  await inA.ok.patch('C/notification-settings', { messages: false });
  await admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' });
  await admin.ok.patch(`C/posts/${post.id}`, { body: '雨天決行', notifyAgain: true });
  const mailsAndStates = async () => {
    const mails = [(await messagesTo(inA)).length, (await messagesTo(inB)).length];
    const { 青木, 馬場 } = await statesOf(admin, post);
    return [...mails, 青木, 馬場];
  };
  assert.deepEqual(await mailsAndStates(), [1, 0, 'sent', 'opted_out']);
  await admin.ok.patch(`C/posts/${post.id}`, { urgent: true });
  assert.deepEqual(await mailsAndStates(), [1, 1, 'sent', 'sent']);
  assert.match((await messagesTo(inB))[0].subject, /^【緊急】運動会/);
});

test('a post to chosen people goes to those with an account, and adding one tells only them', async () => {
  const { inA, inB, admin, addListed, publish } = await addSchool(server);
  const invited = await addListed({ email: 'listed@example.jp', invited: true });
  const post = await publish({ audienceAll: false, audienceMemberIds: [inA.id, invited.id] });
  assert.deepEqual(await timesTold(inA, inB, admin), [ONCE, NEVER, NEVER]);
  await admin.ok.patch(`C/posts/${post.id}`, { audienceMemberIds: [inA.id, invited.id, inB.id] });
  assert.deepEqual(await timesTold(inA, inB, admin), [ONCE, ONCE, NEVER]);
  const toListed = await messagesTo({ email: 'listed@example.jp' });
  assert.ok(toListed.every(({ subject, text }) => !`${subject}${text}`.includes(post.title)));
});

test('a waiting reminder stops for both adults of a household once either has answered', async () => {
  const { inA, inB, admin, addMember, publish } = await addSchool(server);
  const partner = await addMember({ householdId: inA.householdId });
  const post = await publish({ type: 'survey', answerPer: 'household' });
  await queueEmptied(server.db);
  await duringOutage(
    () => admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unanswered' }),
    () => partner.ok.put(`C/posts/${post.id}/response`, { optionIds: [post.options[0].id] }),
  );
  assert.deepEqual(
    (await timesTold(inA, partner, inB)).map(([mails]) => mails),
    [1, 1, 2],
  );
});

test('a listed member who joins is sent, once each, the open posts that were waiting for them', async () => {
  const { B, admin, addListed, publish } = await addSchool(server);
  const email = 'newcomer@example.jp';
  await addListed({ email, invited: true, groups: ['A'] });
  await publish({ type: 'survey', title: '出欠' });
  await publish({ type: 'survey', title: '別の組', audienceGroupIds: [B] });
  await publish({ title: 'お知らせ' });
  await admin.ok.post(`C/posts/${(await publish({ type: 'survey', title: '終了' })).id}/close`);
  await queueEmptied(server.db);
  const before = (await messagesTo({ email })).length;

  const newcomer = await server.addUser({ email });
  const [{ id: inviteId }] = (await newcomer.ok.get('/api/invites')).items;
  await newcomer.ok.post('/api/invites/accept', { inviteId });
  assert.deepEqual(
    (await messagesTo({ email }))
      .slice(before)
      .map(({ subject }) => subject)
      .sort(),
    ['【アンケート】出欠 - さくら小学校PTA', 'お知らせ - さくら小学校PTA'],
  );
});
