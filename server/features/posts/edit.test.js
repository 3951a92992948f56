import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { addSchool, answer, inHours, labelled, postEventsOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

const at = (post, action = '') => `C/posts/${post.id}${action}`;

test('an edit is marked, keeps its place and other fields, and reaches only the audience', async () => {
  const { admin, inA, inB, A, publish } = await addSchool(server);
  const post = await publish({ title: '遠足', body: '雨天中止', urgent: true, audienceGroupIds: [A] });
  await publish({ title: '後の投稿' });
  const sockets = await Promise.all([inA, inB].map((person) => person.connect()));

  const edited = await admin.ok.patch(at(post), { body: '雨天決行' });
  assert.ok(edited.editedAt >= post.publishedAt);
  assert.deepEqual(edited, {
    ...post,
    body: '雨天決行',
    revision: post.revision + 1,
    editedAt: edited.editedAt,
  });
  assert.deepEqual(await titlesFor(inA), ['後の投稿', '遠足']);
  assert.deepEqual(await titlesFor(inA, { search: '決行' }), ['遠足']);
  assert.deepEqual(await titlesFor(inA, { search: '中止' }), []);
  assert.deepEqual(await Promise.all(sockets.map(postEventsOf)), [['post:update'], []]);
});

test("an update's event carries nothing of the editor's own answer", async () => {
  const { admin, inA, publish } = await addSchool(server);
  const vote = await publish({ type: 'vote', anonymous: true });
  await answer(admin, vote);
  const socket = await inA.connect();
  await admin.ok.patch(at(vote), { title: '訂正' });
  await admin.ok.post(at(vote, '/close'));
  await socket.settle();
  assert.deepEqual(
    socket.payloads('post:update').map((post) => 'myResponse' in post),
    [false, false],
  );
});

test('pinning, adding groups and saving unchanged leave no "edited" mark', async () => {
  const { admin, inB, A, B, publish } = await addSchool(server);
  const post = await publish({ audienceGroupIds: [A] });
  const socket = await inB.connect();
  for (const changes of [{ pinned: true }, { title: post.title }, { audienceGroupIds: [A, B] }])
    assert.equal((await admin.ok.patch(at(post), changes)).editedAt, null);
  assert.deepEqual(await titlesFor(inB, { pinned: true, unread: true }), [post.title]);
  assert.deepEqual(await postEventsOf(socket), ['post:update']);
});

test('once out, type and anonymity are fixed and the audience can only gain live groups', async () => {
  const [{ admin, A, B, publish }, other] = [await addSchool(server), await addSchool(server)];
  const post = await publish({ type: 'vote', audienceGroupIds: [A] });
  for (const [changes, status, code] of [
    [{ type: 'survey' }, 409, 'fixed_at_publication'],
    [{ anonymous: true }, 409, 'fixed_at_publication'],
    [{ scheduledFor: inHours(1) }, 409, 'fixed_at_publication'],
    [{ audienceAll: true }, 409, 'only_add_groups'],
    [{ audienceGroupIds: [B] }, 409, 'only_add_groups'],
    [{ audienceGroupIds: [A, other.A] }, 400, 'unknown_group'],
    [{ audienceGroupIds: [] }, 400, 'bad_input'],
    [{ deadline: null }, 400, 'bad_input'],
    [{ deadline: inHours(-1) }, 400, 'bad_input'],
  ])
    assertRefused(await admin.patch(at(post), { title: '訂正', ...changes }), status, code);
  assert.deepEqual(await admin.ok.get(at(post)), post);

  const secret = await publish({ type: 'vote', anonymous: true });
  assertRefused(await admin.patch(at(secret), { anonymous: false }), 409, 'fixed_at_publication');
});

test('options change until the first answer, and an answer to the old words is refused', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const post = await publish({ type: 'survey', options: labelled('土曜', '日曜') });
  const edited = await admin.ok.patch(at(post), { options: labelled('金曜', '日曜') });
  assert.equal(edited.options[1].id, post.options[1].id);
  assert.equal((await inA.put(at(post, '/response'), { optionIds: [post.options[0].id] })).status, 400);

  await answer(inA, edited);
  for (const changes of [{ options: labelled('日曜', '金曜') }, { multiSelect: true }])
    assertRefused(await admin.patch(at(post), changes), 409, 'options_fixed');
  const deadline = inHours(96);
  const extended = await admin.ok.patch(at(post), { deadline, options: labelled('金曜', '日曜') });
  assert.deepEqual([extended.deadline, extended.options], [deadline, edited.options]);
});

test('a capacity can rise or go, but not fall below the applicants', async () => {
  const { admin, inA, inB, publish } = await addSchool(server);
  const post = await publish({ type: 'recruitment', capacity: 3 });
  await Promise.all([inA, inB].map((person) => answer(person, post)));
  assertRefused(await admin.patch(at(post), { capacity: 1 }), 409, 'capacity_below_applicants');
  for (const capacity of [2, 10, null]) {
    const edited = await admin.ok.patch(at(post), { capacity });
    assert.deepEqual([edited.capacity, edited.responders, edited.status], [capacity, 2, 'open']);
  }
});

test('a closed post takes no edits, though it can be unpinned, and closing twice changes nothing', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const post = await publish({ type: 'survey', pinned: true });
  const socket = await inA.connect();
  const closings = await Promise.all([1, 2].map(() => admin.ok.post(at(post, '/close'))));
  assert.deepEqual(
    closings.map(({ status }) => status),
    ['closed', 'closed'],
  );
  assert.deepEqual(await postEventsOf(socket), ['post:update']);
  for (const changes of [{ title: '訂正' }, { deadline: inHours(96) }, { notifyAgain: true }])
    assertRefused(await admin.patch(at(post), changes), 409, 'closed_to_edits');
  assert.equal((await admin.ok.patch(at(post), { pinned: false })).pinned, false);
});

test('a post is closed from the moment of its deadline, and open screens are told', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const post = await publish({ type: 'vote' });
  const socket = await inA.connect();
  await server.db.run('UPDATE posts SET deadline = $2 WHERE id = $1', [post.id, inHours(-1)]);
  const { status, unanswered } = await inA.ok.get(at(post));
  assert.deepEqual([status, unanswered], ['closed', false]);
  assertRefused(await admin.patch(at(post), { deadline: inHours(1) }), 409, 'closed_to_edits');
  assert.equal((await socket.waitFor('post:update')).status, 'closed');
});

test('a retracted post is gone for everyone, and only those who could see it are told', async () => {
  const { admin, inA, inB, A, publish } = await addSchool(server);
  const post = await publish({ type: 'survey', pinned: true, audienceGroupIds: [A] });
  const sockets = await Promise.all([admin, inA, inB].map((person) => person.connect()));
  await admin.ok.delete(at(post));
  assert.deepEqual(await Promise.all(sockets.map(postEventsOf)), [['post:retract'], ['post:retract'], []]);
  for (const person of [admin, inA]) {
    for (const filter of [{}, { pinned: true }, { search: post.title }, { unanswered: true }])
      assert.deepEqual(await titlesFor(person, filter), []);
    assertRefused(await person.get(at(post)), 404, 'not_found');
  }
  assertRefused(await inA.put(at(post, '/response'), { optionIds: [post.options[0].id] }), 404, 'not_found');
  assertRefused(await admin.patch(at(post), { title: '復活' }), 404, 'not_found');
});

test("only the community's own administrators correct a post, and the log says what they did", async () => {
  const [{ admin, inA, A, B, publish }, other] = [await addSchool(server), await addSchool(server)];
  const post = await publish({ audienceGroupIds: [A] });
  for (const [method, ...request] of [
    ['patch', at(post), { body: '追記', audienceGroupIds: [A, B], notifyAgain: true, pinned: true }],
    ['post', at(post, '/close')],
    ['delete', at(post)],
  ]) {
    assertRefused(await inA[method](...request), 403, 'admin_only');
    assertRefused(await other.admin[method](...request), 404, 'not_found');
    await admin.ok[method](...request);
  }
  assert.deepEqual(
    await server.db.column('SELECT action FROM action_log WHERE actor_id = $1 ORDER BY id', [admin.id]),
    ['published', 'edited', 'groups_added', 'notified_again', 'pinned', 'closed', 'retracted'].map(
      (done) => `post_${done}`,
    ),
  );
});
