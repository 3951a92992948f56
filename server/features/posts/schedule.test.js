import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { releaseDuePosts } from './schedule.js';
import { addSchool, inHours, postEventsOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

const makeDue = (post, db = server.db) =>
  db.run('UPDATE posts SET scheduled_for = $2 WHERE id = $1', [post.id, inHours(-1)]);

const waitingFor = async (admin) => (await admin.ok.get('C/scheduled-posts')).items;

test('a scheduled post is hidden from members until due, then goes out once at the top', async () => {
  const { admin, inA, A, publish } = await addSchool(server);
  const socket = await inA.connect();
  const post = await publish({
    type: 'survey',
    title: '予約',
    pinned: true,
    audienceGroupIds: [A],
    scheduledFor: inHours(1),
  });
  const path = `C/posts/${post.id}`;
  await admin.ok.patch(path, { body: '追記', notifyAgain: true });
  for (const filter of [{}, { pinned: true }, { search: '予約' }])
    assert.deepEqual(await titlesFor(inA, filter), []);
  assertRefused(await inA.get(path), 404, 'not_found');
  assertRefused(await inA.put(`${path}/response`, { optionIds: [post.options[0].id] }), 404, 'not_found');
  assertRefused(await inA.get('C/scheduled-posts'), 403, 'admin_only');
  assertRefused(await admin.post(`${path}/close`), 409, 'post_not_out');
  assert.deepEqual(await postEventsOf(socket), []);

  await publish({ title: '先に出る' });
  await makeDue(post);
  await Promise.all([1, 2, 3].map(() => releaseDuePosts(server.services)));
  const sent = await socket.waitFor('post:new', ({ id }) => id === post.id);
  assert.deepEqual([sent.body, sent.editedAt, sent.scheduledFor], ['追記', null, null]);
  assert.deepEqual(await postEventsOf(socket), ['post:new', 'post:new']);
  assert.deepEqual([await titlesFor(inA), await waitingFor(admin)], [['予約', '先に出る'], []]);
});

test('scheduled posts are listed soonest first, and can be moved, sent now or cancelled', async () => {
  const { admin, inA, inB, A, B, publish } = await addSchool(server);
  const socket = await inA.connect();
  const first = await publish({ title: '1', audienceGroupIds: [A], scheduledFor: inHours(1) });
  const second = await publish({ title: '2', scheduledFor: inHours(2) });
  assertRefused(await admin.patch(`C/posts/${first.id}`, { scheduledFor: inHours(-1) }), 400, 'bad_input');
  await admin.ok.patch(`C/posts/${first.id}`, { scheduledFor: inHours(3), audienceGroupIds: [B] });
  const page = await admin.ok.get('C/scheduled-posts?limit=1');
  const next = await admin.ok.get(`C/scheduled-posts?cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...next.items].map((post) => post.title),
    ['2', '1'],
  );

  await admin.ok.patch(`C/posts/${first.id}`, { scheduledFor: null });
  await admin.ok.delete(`C/posts/${second.id}`);
  await makeDue(second);
  await releaseDuePosts(server.services);
  assert.deepEqual([await titlesFor(inA), await titlesFor(inB), await waitingFor(admin)], [[], ['1'], []]);
  assert.deepEqual(await postEventsOf(socket), []);
});

test('a post that can no longer go out rightly is held until an administrator mends it', async () => {
  const { admin, inA, A, B, addMember, publish } = await addSchool(server);
  const third = await addMember({ groups: ['A'] });
  const vote = await publish({
    type: 'vote',
    anonymous: true,
    audienceGroupIds: [A, B],
    scheduledFor: inHours(1),
  });
  const late = await publish({ type: 'survey', title: '遅れ', scheduledFor: inHours(1) });
  await admin.ok.delete(`C/members/${third.id}`);
  await makeDue(vote);
  await server.db.run('UPDATE posts SET scheduled_for = $2, deadline = $3 WHERE id = $1', [
    late.id,
    inHours(-3),
    inHours(-2),
  ]);
  await releaseDuePosts(server.services);
  assert.deepEqual(
    (await waitingFor(admin)).map((post) => post.heldBecause),
    ['deadline_passed', 'too_few_voters'],
  );
  assert.deepEqual(await titlesFor(inA), []);

  assertRefused(await admin.patch(`C/posts/${vote.id}`, { scheduledFor: null }), 400, 'too_few_voters');
  await admin.ok.patch(`C/posts/${late.id}`, { scheduledFor: null, deadline: inHours(1) });
  assert.deepEqual(await titlesFor(inA, { unanswered: true }), ['遅れ']);
});

test('a post that falls due while the server is down goes out once when it is back', async () => {
  const { inA, A, publish } = await addSchool(server);
  const post = await publish({ title: '予約', audienceGroupIds: [A], scheduledFor: inHours(1) });
  await server.restart(({ db }) => makeDue(post, db));
  const sent = await eventually(async () => (await inA.ok.get('C/posts')).items[0]);
  await queueEmptied(server.db);

  await server.restart();
  await releaseDuePosts(server.services);
  assert.deepEqual((await inA.ok.get('C/posts')).items, [sent]);
  await queueEmptied(server.db);
  assert.equal(server.gateways.messages.filter(({ to }) => to === inA.email).length, 1);
});
