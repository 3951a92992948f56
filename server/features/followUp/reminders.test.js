import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { isTimeToRemind } from '../../../domain/reminders.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { statesOf, watchDeliveries } from '../delivery/testing.js';
import { addSchool, choose, fillIn, question } from '../results/testing.js';
import followUp from './index.js';
import { remindBeforeDeadlines } from './reminders.js';

const server = await startTestServer();
after(server.close);
const { timesTold } = watchDeliveries(server);

const mailsTo = async (...people) => (await timesTold(...people)).map(([mails]) => mails);
const remind = (person, post, who, clientId) => person.post(`C/posts/${post.id}/remind`, { who, clientId });

test('someone whose mail is off, or who is on paper, is not counted as reminded, and keeps their "Sent"', async () => {
  const { admin, inA, inB, addListed, publish, read } = await addSchool(server);
  await addListed({ name: '小林' });
  const post = await publish();
  await queueEmptied(server.db);
  await inA.ok.patch('C/notification-settings', { messages: false });
  assert.deepEqual((await remind(admin, post, 'unread')).body, { count: 1, unreachable: 2 });
  assert.deepEqual(await mailsTo(inA, inB), [1, 2]);
  assert.deepEqual(await statesOf(admin, post, { show: 'unread' }), {
    小林: 'paper',
    青木: 'sent',
    馬場: 'sent',
  });
  assert.deepEqual((await read(post, 'reach')).withoutAccount, { invited: 0, paper: 1, waiting: 1 });
});

test('a reminder goes to those on the list: a newcomer while the post is open, and not once it is closed', async () => {
  const { admin, addMember, publish, close, names } = await addSchool(server);
  const [open, closed] = [await publish({ type: 'survey' }), await publish({ type: 'survey' })];
  await close(closed);
  await queueEmptied(server.db);
  await server.db.run(`UPDATE posts SET published_at = now() - interval '40 days' WHERE id = $1`, [open.id]);
  const newcomer = await addMember();
  for (const [post, count] of [
    [closed, 2],
    [open, 3],
  ]) {
    assert.equal((await names(post, 'recipients?show=unread')).length, count);
    assert.equal((await remind(admin, post, 'unread')).body.count, count);
  }
  assert.deepEqual(await mailsTo(newcomer), [1]);
});

test('a repeat after a lost reply gets the first reply, and sends nothing', async () => {
  const { admin, inA, publish, close } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  await queueEmptied(server.db);
  const clientId = randomUUID();
  const replies = await Promise.all([1, 2].map(() => remind(admin, post, 'unanswered', clientId)));
  assert.deepEqual(await mailsTo(inA), [2]);
  await close(post);
  replies.push(await remind(admin, post, 'unanswered', clientId));
  for (const { body } of replies) assert.deepEqual(body, { count: 3, unreachable: 0 });
});

test('both adults are reminded until every child is answered for, and one reading counts for both', async () => {
  const { admin, inA, addMember, addChild, publish, read } = await addSchool(server);
  const { householdId } = inA;
  const spouse = await addMember({ householdId });
  const children = [await addChild({ householdId }), await addChild({ householdId })];
  const posts = [];
  for (const answered of [1, 2]) {
    const post = await publish({ type: 'survey', answerPer: 'child' });
    await queueEmptied(server.db);
    for (const child of children.slice(0, answered)) await fillIn(inA, post, child.id, ['賛成']);
    posts.push([(await remind(admin, post, 'unanswered')).body.count, (await read(post, 'reach')).read]);
  }
  assert.deepEqual(posts, [
    [2, 2],
    [0, 2],
  ]);
  assert.deepEqual(await mailsTo(inA, spouse), [3, 3]);
});

test('nobody is reminded to apply once every place or slot is taken', async () => {
  const { admin, inA, publish, publishForm } = await addSchool(server);
  const places = await publish({ type: 'recruitment', capacity: 1 });
  await choose(inA, places);
  const options = ['午前', '午後'].map((label) => ({ label, capacity: 1 }));
  const slots = await publishForm([{ ...question('', 'multiple'), options }], { type: 'recruitment' });
  await fillIn(inA, slots, inA.id, [['午前', '午後']]);
  for (const post of [places, slots]) assertRefused(await remind(admin, post, 'unanswered'), 409, 'full');
});

test('the reminder before a deadline is planned for the day before, in the community’s daytime', () => {
  const isDue = (deadline, now, { timeZone = 'Asia/Tokyo', publishedAt = '2027-01-01' } = {}) =>
    isTimeToRemind({ deadline: new Date(deadline), publishedAt, timeZone }, new Date(now));
  const tokyo = (time) => `2027-04-${time}:00+09:00`;
  for (const [deadline, now, expected] of [
    ['10T17:00', '09T16:59', false],
    ['10T17:00', '09T17:00', true],
    ['10T17:00', '09T20:00', false],
    ['10T17:00', '10T07:59', false],
    ['10T17:00', '10T08:00', true],
    ['10T17:00', '10T17:00', false],
    ['10T23:59', '09T18:00', true],
    ['10T00:00', '09T07:59', false],
    ['10T00:00', '09T08:00', true],
  ])
    assert.equal(isDue(tokyo(deadline), tokyo(now)), expected, `${deadline} at ${now}`);
  assert.equal(isDue(tokyo('10T12:00'), tokyo('09T12:00'), { timeZone: 'Europe/London' }), false);
  assert.equal(isDue(tokyo('10T12:00'), tokyo('09T13:00'), { publishedAt: tokyo('09T12:30') }), false);
});

test('it goes once to the unanswered, with two processes and after a night of downtime', async () => {
  const { inA, inB, publish } = await addSchool(server);
  const deadline = '2090-04-10T17:00:00+09:00';
  const post = await publish({ type: 'survey', deadline, remindBeforeDeadline: true });
  await publish({ type: 'survey', deadline });
  await choose(inA, post, '賛成');
  await queueEmptied(server.db);
  const runAt = (time) => remindBeforeDeadlines(server.services, new Date(`2090-04-${time}:00+09:00`));
  await followUp.periodicTasks[0].run(server.services);
  for (const tooEarlyOrNight of ['08T17:00', '09T23:00', '10T03:00']) await runAt(tooEarlyOrNight);
  assert.deepEqual(await mailsTo(inA, inB), [2, 2]);
  await Promise.all([runAt('10T08:00'), runAt('10T08:00')]);
  assert.deepEqual(await mailsTo(inA, inB), [2, 3]);
  await server.db.run(`UPDATE reminders SET created_at = now() - interval '1 hour' WHERE post_id = $1`, [
    post.id,
  ]);
  await runAt('10T09:00');
  assert.deepEqual(await mailsTo(inA, inB), [2, 3]);
});

test('a recruitment for each child reminds a household until each of its children has applied', async () => {
  const { admin, inA, inB, addChild, publish } = await addSchool(server);
  const childOf = ({ householdId }, name) => addChild({ householdId, name });
  const [elder, , only] = [await childOf(inA, '姉'), await childOf(inA, '弟'), await childOf(inB, '兄')];
  const post = await publish({ type: 'recruitment', answerPer: 'child' });
  await fillIn(inA, post, elder.id, []);
  await fillIn(inB, post, only.id, []);
  await queueEmptied(server.db);
  assert.deepEqual((await remind(admin, post, 'unanswered')).body, { count: 1, unreachable: 0 });
  assert.deepEqual(await mailsTo(inA, inB), [2, 1]);
  assert.equal((await inA.ok.get(`C/posts/${post.id}`)).unanswered, false);
});
