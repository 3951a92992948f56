import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { actionsOf, addSchool, answer, inHours, labelled, postEventsOf, titlesFor } from './testing.js';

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

test('a save or confirmation from an older revision is refused, and a repeat of one passes', async () => {
  const { admin, publish } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  const correction = { body: 'Bの訂正', revision: post.revision };
  const corrected = await admin.ok.patch(at(post), correction);
  assert.deepEqual(await admin.ok.patch(at(post), correction), corrected);
  assertRefused(await admin.patch(at(post), { ...correction, body: 'Aの下書き' }), 409, 'stale');
  assertRefused(await admin.post(at(post, '/close'), { revision: post.revision }), 409, 'stale');
  assertRefused(await admin.delete(at(post, `?revision=${post.revision}`)), 409, 'stale');
  assert.deepEqual(await admin.ok.get(at(post)), corrected);
});

test('a post that went out meanwhile cannot be cancelled, and its open edit saves as a correction', async () => {
  const { admin, publish } = await addSchool(server);
  const post = await publish({ scheduledFor: inHours(1) });
  const { revision } = await admin.ok.patch(at(post), { scheduledFor: null });
  assertRefused(await admin.delete(at(post, '?scheduled=true')), 409, 'already_sent');
  const saved = await admin.ok.patch(at(post), { body: '追記', scheduledFor: inHours(-0.1), revision });
  assert.deepEqual([saved.body, saved.scheduledFor, saved.editedAt !== null], ['追記', null, true]);
});

test('each correction is announced once, however often it is saved', async () => {
  const { admin, publish } = await addSchool(server);
  const post = await publish();
  const announcements = async () =>
    (await actionsOf(server, admin)).filter((action) => action === 'post_notified_again').length;
  assertRefused(
    await admin.patch(at(post), { notifyAgain: true, revision: post.revision }),
    409,
    'nothing_to_announce',
  );
  for (const revision of [post.revision, post.revision, undefined])
    await admin.ok.patch(at(post), { body: '10時集合', notifyAgain: true, revision });
  assert.equal(await announcements(), 1);

  await admin.ok.patch(at(post), { body: '11時集合' });
  await Promise.all([1, 2].map(() => admin.ok.patch(at(post), { notifyAgain: true })));
  assert.equal(await announcements(), 2);
});

test('options that mean "needs help" are marked by default, and can be changed after the first answer', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const marksOf = (post) => post.questions[0].options.map(({ needsHelp }) => needsHelp);
  assert.deepEqual(marksOf(await publish({ type: 'safety', options: undefined })), [false, true, true]);
  const post = await publish({ type: 'safety', options: labelled('無事', '助けが必要', '孤立') });
  assert.deepEqual(marksOf(post), [false, true, false]);
  await answer(inA, post);
  const options = [...labelled('無事', '助けが必要'), { label: '孤立', needsHelp: true }];
  const marked = await admin.ok.patch(at(post), { options });
  assert.deepEqual([marksOf(marked), marked.options], [[false, true, true], post.options]);
});

test('counts can be shown to the audience only after the close', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const post = await publish({ type: 'vote' });
  assertRefused(await admin.patch(at(post), { countsShown: true }), 409, 'counts_after_close');
  await admin.ok.post(at(post, '/close'));
  for (const countsShown of [true, false]) {
    await admin.ok.patch(at(post), { countsShown });
    const seen = await inA.ok.get(at(post));
    assert.deepEqual([seen.countsShown, seen.editedAt], [countsShown, null]);
  }
});
