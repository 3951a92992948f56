import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { POST_TYPES } from '../../../domain/posts.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { rewriteOutdatedSearchKeys } from './content.js';
import { addSchool, answer, inHours, labelled, postEventsOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

const unreadInPicker = async (person) => (await person.ok.get('/api/communities')).items[0].unreadCount;

test('pages run newest first, and a post that arrives meanwhile repeats or skips nothing', async () => {
  const { inA, A, B, publish } = await addSchool(server);
  for (const title of '12345') {
    await publish({ title, audienceGroupIds: [A, B] });
    await publish({ title: 'B only', audienceGroupIds: [B] });
  }
  const pages = [];
  let cursor = '';
  do {
    const page = await inA.ok.get(`C/posts?limit=2&cursor=${cursor}`);
    pages.push(page.items.map((post) => post.title).join(''));
    cursor = page.nextCursor;
    await publish({ title: 'later' });
  } while (cursor);
  assert.deepEqual(pages, ['54', '32', '1']);

  assertRefused(await inA.get('C/posts?cursor=nonsense'), 400, 'bad_cursor');
  for (const query of ['limit=201', 'limit=0', 'type=memo', 'unread=maybe', 'search=%00'])
    assertRefused(await inA.get(`C/posts?${query}`), 400, 'bad_input');
});

test('a post for B is absent from the search, filters and counts of a member of A', async () => {
  const { admin, inA, inB, B, publish } = await addSchool(server);
  const post = await publish({ type: 'survey', title: '遠足', pinned: true, audienceGroupIds: [B] });
  for (const filter of [
    {},
    { type: 'survey' },
    { search: '遠足' },
    { unread: 1 },
    { unanswered: 1 },
    { pinned: 1 },
  ]) {
    assert.deepEqual(await titlesFor(inA, filter), []);
    assert.deepEqual(await titlesFor(inB, filter), ['遠足']);
  }
  assert.deepEqual(await Promise.all([inA, inB, admin].map(unreadInPicker)), [0, 1, 0]);
  for (const outsider of [inA, (await addSchool(server)).admin]) {
    assertRefused(await outsider.get(`C/posts/${post.id}`), 404, 'not_found');
    assertRefused(await outsider.post(`C/posts/${post.id}/read`), 404, 'not_found');
  }
});

test('an administrator outside the audience sees the post, with no marks, and is no reader', async () => {
  const { admin, B, publish } = await addSchool(server);
  await publish({ type: 'safety', audienceGroupIds: [B] });
  const [post] = (await admin.ok.get('C/posts')).items;
  assert.deepEqual([post.targeted, post.unread, post.unanswered], [false, false, false]);
  await admin.ok.post(`C/posts/${post.id}/read`);
  assert.equal(await server.db.value('SELECT count(*) FROM post_reads WHERE post_id = $1', [post.id]), 0);
});

test('the feed and an open socket follow a move and a removal at once', async () => {
  const { admin, inA, A, B, publish } = await addSchool(server);
  await publish({ title: 'A', audienceGroupIds: [A] });
  await publish({ title: 'B', audienceGroupIds: [B] });
  const socket = await inA.connect();
  await admin.ok.patch(`C/members/${inA.id}`, { groupIds: [B] });
  await publish({ audienceGroupIds: [A] });
  assert.deepEqual(await titlesFor(inA), ['B']);

  await admin.ok.delete(`C/members/${inA.id}`);
  await publish();
  await publish({ audienceGroupIds: [B] });
  assertRefused(await inA.get('C/posts'), 403, 'not_member');
  assert.deepEqual(await postEventsOf(socket), []);
});

test("an archived group's posts stay with its old members, and out of its namesake", async () => {
  const { admin, inA, inB, A, publish } = await addSchool(server);
  await publish({ title: '昨年度', audienceGroupIds: [A] });
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  const namesake = await admin.ok.post('C/groups', { name: 'A' });
  await admin.ok.patch(`C/members/${inB.id}`, { groupIds: [namesake.id] });
  assert.deepEqual([await titlesFor(inA), await titlesFor(inB)], [['昨年度'], []]);
});

test('filters combine, and "unanswered" is an open survey, vote or safety check with no answer', async () => {
  const { admin, inA, inB, publish } = await addSchool(server);
  const posts = {};
  for (const type of POST_TYPES) posts[type] = await publish({ type, title: type });
  for (const type of POST_TYPES) assert.deepEqual(await titlesFor(inA, { type }), [type]);
  assert.deepEqual(await titlesFor(inA, { unanswered: true }), ['safety', 'vote', 'survey']);

  await answer(inA, posts.survey);
  await admin.ok.post(`C/posts/${posts.vote.id}/close`);
  assert.deepEqual(await titlesFor(inA, { unanswered: true }), ['safety']);
  assert.deepEqual(await titlesFor(inB, { unanswered: true, unread: true, type: 'survey' }), ['survey']);
  assert.equal((await titlesFor(inA, { unanswered: false })).length, POST_TYPES.length);
});

test('search finds parts of words in any width, case or kana, and takes wildcards literally', async () => {
  const { inA, publish } = await addSchool(server);
  await publish({ title: '休校', body: '台風10号のため、\n本日は臨時休校です。' });
  await publish({ title: 'ＰＴＡ総会', body: '出席率 80%' });
  await publish({ type: 'survey', title: '当番', options: labelled('プール監視', '見守り') });
  for (const [search, titles] of [
    ['風', ['休校']],
    ['台風１０号', ['休校']],
    [' 臨時　台風 ', ['休校']],
    ['台風 総会', []],
    ['休校台風', []],
    ['pta', ['ＰＴＡ総会']],
    ['ﾌﾟｰﾙ', ['当番']],
    ['ぷーる', ['当番']],
    ['%', ['ＰＴＡ総会']],
    ['_', []],
    ['\\', []],
    ['"},{\'', []],
    ['　', ['当番', 'ＰＴＡ総会', '休校']],
  ])
    assert.deepEqual(await titlesFor(inA, { search }), titles, search);
});

test('a read mark is personal, made once, and told to the reader and administrators only', async () => {
  const { admin, inA, inB, A, B, publish } = await addSchool(server);
  // Put out directly, since mailing it would send reach:update too.
  const first = await publish({ title: '1', audienceGroupIds: [A, B], scheduledFor: inHours(1) });
  await server.db.run(
    `UPDATE posts SET scheduled_for = NULL, published_at = now(), feed_position = nextval('feed_positions')
     WHERE id = $1`,
    [first.id],
  );
  const second = await publish({ title: '2' });
  const sockets = await Promise.all([inA, inB, admin].map((person) => person.connect()));
  await inA.ok.get(`C/posts/${second.id}`);
  await Promise.all([1, 2, 3].map(() => inA.ok.post(`C/posts/${first.id}/read`)));

  assert.deepEqual(await titlesFor(inA, { unread: true }), ['2']);
  assert.deepEqual(await Promise.all([inA, inB, admin].map(unreadInPicker)), [1, 2, 0]);
  assert.deepEqual(await Promise.all(sockets.map(postEventsOf)), [['post:read'], [], []]);
  assert.deepEqual(
    sockets.map(
      (socket) => socket.payloads('reach:update').filter(({ postId }) => postId === first.id).length,
    ),
    [0, 0, 1],
  );
});

test('administrators hear nothing when an anonymous vote is read', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const vote = await publish({ type: 'vote', anonymous: true });
  const socket = await admin.connect();
  await inA.ok.post(`C/posts/${vote.id}/read`);
  assert.deepEqual([await postEventsOf(socket), socket.payloads('reach:update')], [[], []]);
  assert.deepEqual(await titlesFor(inA, { unread: true }), []);
});

test("a newcomer sees old posts, but only the last month's are unread", async () => {
  const { addMember, publish } = await addSchool(server);
  const old = await publish({ title: 'old' });
  await server.db.run(`UPDATE posts SET published_at = now() - interval '31 days' WHERE id = $1`, [old.id]);
  await publish({ title: 'recent' });
  const newcomer = await addMember();
  assert.deepEqual(await titlesFor(newcomer), ['recent', 'old']);
  assert.deepEqual(await titlesFor(newcomer, { unread: true }), ['recent']);
});

test('the picker counts among the latest thousand posts to the member, whatever went to others', async () => {
  const { id, admin, inA, B, publish } = await addSchool(server);
  await publish();
  await server.db.run(
    `WITH sent AS (
       INSERT INTO posts (community_id, author_id, type, title, audience_all, published_at, feed_position)
       SELECT $1, $2, 'announcement', n, n < 1000, now(), nextval('feed_positions')
       FROM generate_series(1, 1010) n RETURNING id, audience_all),
     aimed AS (INSERT INTO post_groups SELECT $1, id, $3 FROM sent WHERE NOT audience_all)
     INSERT INTO post_reads SELECT $1, id, $4 FROM sent WHERE audience_all`,
    [id, admin.id, B, inA.id],
  );
  assert.equal(await unreadInPicker(inA), 1);
  await publish();
  assert.equal(await unreadInPicker(inA), 1);
  assert.equal((await titlesFor(inA, { unread: true })).length, 2);
});

test("search finds a question, a place and an attachment's name, in a post from before an upgrade too", async () => {
  const { admin, inA, publish } = await addSchool(server);
  const file = await admin.ok.post('C/attachments', formWith('%PDF-1.4 x', { name: '遠足のシオリ①.pdf' }));
  const post = await publish({
    type: 'survey',
    questions: [{ label: '弁当の数', kind: 'number' }],
    event: { date: '2099-05-01', place: '中央公園' },
    attachmentIds: [file.id],
  });
  for (const search of ['弁当', '公園', 'しおり1'])
    assert.deepEqual(await titlesFor(inA, { search }), [post.title]);
  await server.db.run(`UPDATE posts SET search_key = title, search_key_outdated = true WHERE id = $1`, [
    post.id,
  ]);
  await rewriteOutdatedSearchKeys(server.services);
  assert.deepEqual(await titlesFor(inA, { search: 'しおり' }), [post.title]);
  await admin.ok.patch(`C/posts/${post.id}`, { attachmentIds: [] });
  assert.deepEqual(await titlesFor(inA, { search: 'しおり' }), []);
});

test('upcoming events come soonest first, page by page', async () => {
  const { inA, publish } = await addSchool(server);
  for (const [title, event] of [
    ['4', { date: '2099-06-01' }],
    ['3', { date: '2099-05-01', time: '13:00' }],
    ['past', { date: '2020-05-01' }],
    ['2', { date: '2099/5/1', time: '９時' }],
    ['1', { date: '2099-05-01', time: '09:00' }],
    ['none', null],
  ])
    await publish({ title, event });
  let [titles, cursor] = ['', ''];
  do {
    const page = await inA.ok.get(`C/posts?upcoming=true&limit=1&cursor=${cursor}`);
    [titles, cursor] = [titles + page.items[0].title, page.nextCursor];
  } while (cursor);
  assert.equal(titles, '1234');
});

test("an event's file holds its time on the community's clocks, and its text as text", async () => {
  const { inA, publish } = await addSchool(server);
  const fileOf = async (input) => inA.get(`C/posts/${(await publish(input)).id}/event.ics`);
  const linesOf = async (input) =>
    Buffer.from((await fileOf(input)).bytes)
      .toString()
      .replace(/\r\n[ \t]/g, '')
      .split('\r\n');
  const event = { date: '2099-05-01', time: '08:30', endTime: '15:00', place: '校庭, 体育館' };
  const body = `${'𠮷'.repeat(90)}\rEND:VEVENT`;
  const lines = await linesOf({ event, body, language: 'ja' });
  for (const line of [
    'DTSTART:20990430T233000Z',
    'DTEND:20990501T060000Z',
    'LOCATION:校庭\\, 体育館',
    `DESCRIPTION:${'𠮷'.repeat(90)}\\nEND:VEVENT`,
  ])
    assert.ok(lines.includes(line), line);
  const allDay = await linesOf({ event: { date: '2099-12-31' } });
  assert.deepEqual(
    allDay.filter((line) => /^DT(START|END)/.test(line)),
    ['DTSTART;VALUE=DATE:20991231', 'DTEND;VALUE=DATE:21000101'],
  );
  assertRefused(await fileOf({}), 404, 'not_found');
});
