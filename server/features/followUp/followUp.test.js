import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { NO_GROUP } from '../../../domain/groups.js';
import { newNumber } from '../../testing/destinations.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { addSchool, answer, inHours } from '../posts/testing.js';
import { statesOf, watchDeliveries } from '../delivery/testing.js';

const server = await startTestServer({ LOG_LEVEL: 'error' });
after(server.close);
const { messagesTo, timesTold, duringOutage } = watchDeliveries(server);

const read = (person, post) => person.ok.post(`C/posts/${post.id}/read`);
const remind = (admin, post, who) => admin.post(`C/posts/${post.id}/remind`, { who });
const namesIn = async (...args) => Object.keys(await statesOf(...args));

test('readers are counted once in total, and in each of their targeted groups', async () => {
  const { A, B, inA, admin, addMember, publish } = await addSchool(server);
  const inBoth = await addMember({ name: '両角', groups: ['A', 'B'] });
  await admin.ok.post('C/invites', { destination: 'late@example.jp', role: 'member', groupIds: [B] });
  const post = await publish({ audienceGroupIds: [A, B] });
  await queueEmptied(server.db);
  await addMember({ name: '転入', groups: ['B'] });
  for (const reader of [inA, inBoth, inBoth, admin]) await read(reader, post);

  assert.deepEqual(await admin.ok.get(`C/posts/${post.id}/reach`), {
    audienceSize: 4,
    read: 2,
    unread: 2,
    invited: 1,
    withoutAccount: { invited: 0, paper: 0, waiting: 0 },
    remindedAt: null,
    scope: null,
    deliveries: { queued: 0, sent: 3, failed: 0, opted_out: 0, not_sent: 1 },
    groups: [
      { id: A, name: 'A', audienceSize: 2, read: 2 },
      { id: B, name: 'B', audienceSize: 3, read: 1 },
    ],
  });
  assert.deepEqual(await namesIn(admin, post, { show: 'unread' }), ['転入', '馬場']);
  assert.deepEqual(await namesIn(admin, post, { show: 'read', groupId: B }), ['両角']);
  assert.deepEqual(await namesIn(admin, post, { show: 'undelivered' }), ['転入']);
});

test('a post to everyone also counts those in no group', async () => {
  const { admin, publish } = await addSchool(server);
  const post = await publish();
  const { groups } = await admin.ok.get(`C/posts/${post.id}/reach`);
  assert.deepEqual(groups.at(-1), { id: 'none', name: null, audienceSize: 1, read: 1 });
  assert.deepEqual(await namesIn(admin, post, { groupId: 'none' }), [admin.name]);
});

test('the list pages through namesakes, with each number or address', async () => {
  const { A, inA, admin, addMember, publish } = await addSchool(server);
  const people = [inA];
  for (let count = 0; count < 4; count++) people.push(await addMember({ groups: ['A'], phone: newNumber() }));
  const post = await publish({ audienceGroupIds: [A] });
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.ok.get(`C/posts/${post.id}/recipients?limit=2&cursor=${cursor}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  const contacts = (list) => list.map(({ id, email, phone }) => [id, email, phone]).sort();
  assert.deepEqual(contacts(listed), contacts(people));
});

test('a closed post keeps its list, without the address of someone who has since left', async () => {
  const { A, inA, admin, publish } = await addSchool(server);
  const post = await publish({ type: 'survey', audienceGroupIds: [A] });
  await admin.ok.post(`C/posts/${post.id}/close`);
  await admin.ok.delete(`C/members/${inA.id}`);
  const [person] = (await admin.ok.get(`C/posts/${post.id}/recipients`)).items;
  assert.deepEqual([person.displayName, person.groupNames, person.email], ['青木', ['A'], null]);
});

test("follow-up is for the community's administrators, who alone hear of deliveries", async () => {
  const { inA, admin, publish } = await addSchool(server);
  const stranger = (await server.addCommunity()).admin;
  const [adminSocket, memberSocket] = [await admin.connect(), await inA.connect()];
  const post = await publish();
  for (const [person, ...refusal] of [
    [inA, 403, 'admin_only'],
    [stranger, 404, 'not_found'],
  ]) {
    for (const part of ['reach', 'recipients'])
      assertRefused(await person.get(`C/posts/${post.id}/${part}`), ...refusal);
    assertRefused(await remind(person, post, 'unread'), ...refusal);
  }
  await adminSocket.waitFor('reach:update');
  await memberSocket.settle();
  assert.deepEqual(memberSocket.payloads('reach:update'), []);
});

test('a double tap reminds those who have not read, once', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  const post = await publish();
  await read(inA, post);
  await queueEmptied(server.db);
  const replies = await Promise.all([1, 2].map(() => remind(admin, post, 'unread')));
  const [first, second] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual(first.body, { count: 1, unreachable: 0 });
  assertRefused(second, 429, 'reminded_recently');
  assert.deepEqual(await timesTold(inA, inB), [
    [1, 1],
    [2, 2],
  ]);
  assert.match((await messagesTo(inB))[1].subject, /^【再送】/);
  assert.ok((await admin.ok.get(`C/posts/${post.id}/reach`)).remindedAt);
});

test('a reminder to answer goes to readers too, but not to someone who answers while it is queued', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  await Promise.all([read(inA, post), answer(admin, post), queueEmptied(server.db)]);
  const { body } = await duringOutage(
    () => remind(admin, post, 'unanswered'),
    () => answer(inB, post),
  );
  assert.deepEqual(body, { count: 2, unreachable: 0 });
  assert.deepEqual(
    (await timesTold(inA, inB, admin)).map(([mails]) => mails),
    [2, 1, 1],
  );
  assert.equal((await statesOf(admin, post)).馬場, 'sent');
});

test('a reminder needs a post that is out, and for answers one that still takes them', async () => {
  const { admin, publish } = await addSchool(server);
  const closed = await publish({ type: 'survey' });
  await admin.ok.post(`C/posts/${closed.id}/close`);
  assertRefused(await remind(admin, closed, 'unanswered'), 409, 'cannot_remind');
  assertRefused(await remind(admin, await publish(), 'unanswered'), 409, 'cannot_remind');
  assertRefused(
    await remind(admin, await publish({ scheduledFor: inHours(1) }), 'unread'),
    409,
    'cannot_remind',
  );
});

test('an anonymous vote reminds those who have not voted, and nothing says who they are', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  const socket = await admin.connect();
  const post = await publish({ type: 'vote', anonymous: true });
  await Promise.all([answer(inA, post), queueEmptied(server.db)]);
  assert.deepEqual((await remind(admin, post, 'unanswered')).body, { count: null, unreachable: null });
  assert.deepEqual(await timesTold(inA, inB), [
    [1, 1],
    [2, 2],
  ]);
  assertRefused(await remind(admin, post, 'unread'), 409, 'cannot_remind');
  for (const part of ['reach', 'recipients'])
    assertRefused(await admin.get(`C/posts/${post.id}/${part}`), 403, 'anonymous_results');

  const later = await publish();
  assert.equal((await socket.waitFor('reach:update')).postId, later.id);
});

test('people of the audience who have not joined are listed apart, with their number or address', async () => {
  const { A, B, admin, publish } = await addSchool(server);
  const phone = newNumber();
  for (const [displayName, destination, groupIds] of [
    ['Abe', phone, [A, B]],
    ['Baba', 'baba@example.jp', [B]],
    ['Chiba', 'chiba@example.jp', []],
  ])
    await admin.ok.post('C/invites', { displayName, destination, groupIds, role: 'member' });
  const [toA, toAll] = [await publish({ audienceGroupIds: [A] }), await publish()];
  const show = 'invited';

  const { items } = await admin.ok.get(`C/posts/${toA.id}/recipients?show=invited`);
  assert.deepEqual(
    items.map(({ id, ...person }) => person),
    [{ displayName: 'Abe', groupNames: ['A', 'B'], state: 'invited', email: null, phone }],
  );
  assert.deepEqual(await namesIn(admin, toA), ['青木']);
  assert.deepEqual(await namesIn(admin, toAll, { show }), ['Abe', 'Baba', 'Chiba']);
  assert.deepEqual(await namesIn(admin, toAll, { show, groupId: B }), ['Abe', 'Baba']);
  assert.deepEqual(await namesIn(admin, toAll, { show, groupId: NO_GROUP }), ['Chiba']);
});

test('a correction that notifies again is unread for those who read only the earlier words', async () => {
  const { inA, inB, admin, publish } = await addSchool(server);
  const post = await publish({ body: '通常どおり登校' });
  const correct = (changes) => admin.ok.patch(`C/posts/${post.id}`, changes);
  const unread = () => namesIn(admin, post, { show: 'unread' });
  const sockets = await Promise.all([inA.connect(), inB.connect()]);
  await read(inA, post);
  await correct({ notifyAgain: true });
  await correct({ body: '休校' });
  assert.deepEqual(await unread(), ['馬場']);

  await read(inB, post);
  await correct({ notifyAgain: true });
  assert.deepEqual(await unread(), ['青木']);
  assert.equal((await inA.ok.get(`C/posts/${post.id}`)).unread, true);
  await Promise.all(sockets.map((socket) => socket.settle()));
  assert.deepEqual(
    sockets.map((socket) => socket.close().payloads('post:unread').length),
    [1, 0],
  );

  await read(inA, post);
  assert.deepEqual(await unread(), []);
  await correct({ body: '10時に登校', notifyAgain: true });
  assert.deepEqual(await unread(), ['青木', '馬場']);
});
