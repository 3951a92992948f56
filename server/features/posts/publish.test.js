import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { POST_TYPES, UNUSED_EXTRAS } from '../../../domain/posts.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { addSchool, inHours, labelled, postEventsOf, postOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

test('every type reads the same in the reply, the event, the feed and by its id', async () => {
  const { admin, inA, A, B, publish } = await addSchool(server);
  const socket = await inA.connect();
  for (const type of POST_TYPES) {
    for (const audienceGroupIds of [undefined, [B, A]]) {
      const post = await publish({ type, audienceGroupIds, body: '神田\n"10時" \\ <b>' });
      const seen = await inA.ok.get(`C/posts/${post.id}`);
      assert.equal(seen.body, '神田\n"10時" \\ <b>');
      assert.equal(seen.unanswered, ['survey', 'vote', 'safety'].includes(type));
      assert.deepEqual(await admin.ok.get(`C/posts/${post.id}`), post);
      // One event serves a whole room, so it cannot say what each member may do or whom they answer for.
      const { can, respondents, ...forAnyMember } = seen;
      const news = await socket.waitFor('post:new', ({ id }) => id === post.id);
      assert.deepEqual({ ...UNUSED_EXTRAS, ...news }, forAnyMember);
      assert.deepEqual((await inA.ok.get('C/posts')).items[0], seen);
    }
  }
});

test('post:new has every field of 0.1.0, and of the later ones those that the post uses', async () => {
  const { inA, publish } = await addSchool(server);
  const socket = await inA.connect();
  const always =
    `id communityId revision type title body audienceAll audienceGroupIds options multiSelect anonymous
    capacity deadline status urgent pinned authorId authorName createdAt publishedAt scheduledFor heldBecause editedAt
    attachments responders targeted unread unanswered myResponse`.split(/\s+/);
  for (const [fields, extras] of [
    [{}, []],
    [
      { type: 'safety', answerPer: 'household', language: 'ja' },
      ['questions', 'answerPer', 'language', 'leadersHelp'],
    ],
  ]) {
    const post = await publish(fields);
    const news = await socket.waitFor('post:new', ({ id }) => id === post.id);
    assert.deepEqual(Object.keys(news).sort(), [...always, ...extras].sort());
  }
});

test('a safety check has default options, and fields that a type does not use are dropped', async () => {
  const { publish } = await addSchool(server);
  const safety = await publish({ type: 'safety', options: undefined, multiSelect: true, capacity: 3 });
  assert.deepEqual(
    safety.options.map(({ label }) => label),
    ['Safe', 'Injured', 'Need help'],
  );
  assert.deepEqual([safety.multiSelect, safety.capacity], [false, null]);
  assert.deepEqual((await publish({ options: labelled('a', 'b') })).options, []);
});

test('a deadline may leave out its seconds', async () => {
  const { publish } = await addSchool(server);
  for (const deadline of ['2099-04-10T09:00+09:00', '2099-04-10T00:00Z', '2099-04-10T09:00:00+09:00'])
    assert.equal((await publish({ deadline })).deadline, '2099-04-10T00:00:00.000Z');
});

test('bad input is refused beside its field, and nothing is saved', async () => {
  const { admin, publish } = await addSchool(server);
  const many = (count) => labelled(...Array.from({ length: count }, (_, index) => `案${index}`));
  for (const [field, input] of [
    ['title', { title: '　' }],
    ['title', { title: '𠮷'.repeat(101) }],
    ['body', { body: 'あ'.repeat(10_001) }],
    ['body', { body: 'a\0' }],
    ['audienceGroupIds', { audienceGroupIds: [] }],
    ['audienceGroupIds', { audienceAll: undefined }],
    ...POST_TYPES.slice(1).map((type) => ['deadline', { type, deadline: null }]),
    ['deadline', { deadline: inHours(-1) }],
    ['deadline', { deadline: inHours(1), scheduledFor: inHours(2) }],
    ['scheduledFor', { scheduledFor: inHours(-1) }],
    ['options', { type: 'survey', options: undefined }],
    ['options', { type: 'safety', options: many(1) }],
    ['options', { type: 'vote', options: many(21) }],
    ['options.0.label', { type: 'vote', options: labelled('あ'.repeat(101), 'い') }],
    ['options.1.label', { type: 'vote', options: labelled('賛成', '賛成 ') }],
    ['anonymous', { type: 'survey', anonymous: true }],
    ['capacity', { type: 'recruitment', capacity: 0 }],
    ['attachmentIds', { attachmentIds: Array.from({ length: 11 }, () => randomUUID()) }],
  ]) {
    const reply = await admin.post('C/posts', postOf(input));
    assertRefused(reply, 400, 'bad_input');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
  }
  assert.deepEqual(await titlesFor(admin), []);
  await publish({ type: 'vote', title: '𠮷'.repeat(100), body: '𠮷'.repeat(10_000), options: many(20) });
});

test('only administrators publish, and only to live groups of their own community', async () => {
  const [{ admin, inA, A, B }, other] = [await addSchool(server), await addSchool(server)];
  assertRefused(await inA.post('C/posts', postOf()), 403, 'admin_only');
  await server.db.run('UPDATE groups SET archived_at = now() WHERE id = $1', [B]);
  for (const groupId of [other.A, B])
    assertRefused(
      await admin.post('C/posts', postOf({ audienceGroupIds: [A, groupId] })),
      400,
      'unknown_group',
    );
  assert.deepEqual(await titlesFor(admin), []);
});

test('post:new reaches the audience and administrators once each, and nobody else', async () => {
  const { admin, inA, A, B, addMember, publish } = await addSchool(server);
  const people = [admin, inA, await addMember({ groups: ['A', 'B'], role: 'admin' }), await addMember()];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  await publish({ type: 'survey', audienceGroupIds: [A, B] });
  await Promise.all(sockets.map((socket) => socket.settle()));
  const marks = sockets.map((socket) => socket.payloads('post:new').map((post) => post.unanswered));
  assert.deepEqual(marks, [[false], [true], [true], []]);
});

test('a double tap or a retry publishes once', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const socket = await inA.connect();
  const clientId = randomUUID();
  const posts = await Promise.all([1, 2, 3, 4].map(() => publish({ clientId })));
  assert.equal(new Set(posts.map(({ id }) => id)).size, 1);
  assert.deepEqual(await postEventsOf(socket), ['post:new']);

  assertRefused(await admin.post('C/posts', postOf({ clientId, title: '訂正' })), 409, 'already_posted');
  await admin.ok.delete(`C/posts/${posts[0].id}`);
  assertRefused(await admin.post('C/posts', postOf({ clientId })), 409, 'already_posted');
});

test('an anonymous vote for groups needs three distinct people', async () => {
  const { admin, A, addMember, publish } = await addSchool(server);
  const vote = { type: 'vote', anonymous: true, audienceGroupIds: [A] };
  await addMember({ groups: ['A', 'B'] });
  assertRefused(await admin.post('C/posts', postOf(vote)), 400, 'too_few_voters');
  await addMember({ groups: ['A'] });
  assert.equal((await publish(vote)).anonymous, true);
});

test('the preview counts and pages distinct active recipients, with invitees apart', async () => {
  const { admin, A, B, addMember } = await addSchool(server);
  await addMember({ name: '両方', groups: ['A', 'B'] });
  await admin.ok.delete(`C/members/${(await addMember({ groups: ['A'] })).id}`);
  await admin.ok.post('C/invites', { destination: 'new@example.jp', role: 'member', groupIds: [A] });
  const audience = { audienceGroupIds: [A, B] };
  const first = await admin.ok.post('C/audience/preview?limit=2', audience);
  const second = await admin.ok.post(`C/audience/preview?cursor=${first.nextCursor}`, audience);
  assert.deepEqual([first.recipients, first.invitees, second.nextCursor], [3, 1, null]);
  const names = [...first.items, ...second.items].map((person) => person.displayName);
  assert.deepEqual(names.sort(), ['両方', '青木', '馬場']);
  assert.equal((await admin.ok.post('C/audience/preview', { audienceAll: true })).recipients, 4);

  const other = await addSchool(server);
  assertRefused(await other.admin.post('C/audience/preview', audience), 400, 'unknown_group');
});
