import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { percentOf } from '../../../domain/responses.js';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { answersChanged, tallyTask } from './liveTally.js';
import { addSchool, choose } from './testing.js';

const server = await startTestServer();
after(server.close);

const VIEWS = [
  'tally',
  'breakdown',
  'responses',
  'non-responders',
  'results/preview',
  'results.csv?table=everyone',
  'results.csv?table=summary',
];
const viewsOf = (admin, post) =>
  Promise.all(VIEWS.map(async (view) => String((await admin.get(`C/posts/${post.id}/${view}`)).bytes)));
/** Without how to contact each person, which is as of today even after the close. */
const resultsOf = async (admin, post) =>
  (await viewsOf(admin, post)).map((view) => view.replace(/"hasLeft":\w+|"adults":\[.*?\]/g, ''));

test('a percentage is 0 only for nobody and 100 only for everybody', () => {
  assert.deepEqual(
    [0, 1, 300, 599, 600].map((part) => percentOf(part, 600)),
    [0, 1, 50, 99, 100],
  );
  assert.equal(percentOf(0, 0), 0);
});

test('the audience is the targeted members and anyone who answered, each once, with invitees apart', async () => {
  const { admin, inA, inB, A, B, addMember, publish, figures, move, remove, read, names } =
    await addSchool(server);
  const inBoth = await addMember({ name: '千葉', groups: ['A', 'B'] });
  const post = await publish({ type: 'survey', audienceGroupIds: [A, B] });
  await admin.ok.post('C/invites', { destination: 'new@example.jp', role: 'member', groupIds: [A] });
  assert.equal(await figures(post), '0/3: 0 0');
  assert.equal((await read(post, 'tally')).invited, 1);

  await choose(inA, post, '賛成');
  await choose(inBoth, post, '反対');
  const membership = await inB.ok.get('C/profile');
  const [waiting, ...others] = (await read(post, 'non-responders')).items;
  for (const field of 'id communityId userId role status displayName joinedAt groupIds reach householdId'.split(
    ' ',
  ))
    assert.deepEqual(waiting[field], membership[field], field);
  assert.deepEqual([waiting.groupNames, others], [['B'], []]);
  await move(inA, []);
  await remove(inBoth);
  assert.equal(await figures(post), '2/3: 1 1');
  await move(inB, []);
  assert.equal(await figures(post), '2/2: 1 1');
  assert.deepEqual(await names(post, 'responses'), ['青木', '千葉']);
  assert.deepEqual(await names(post, 'non-responders'), []);
});

test('removal frees a place in an open recruitment, but not in a closed one', async () => {
  const { inA, inB, publish, close, remove, names } = await addSchool(server);
  const [open, closed] = [
    await publish({ type: 'recruitment', capacity: 1 }),
    await publish({ type: 'recruitment' }),
  ];
  for (const post of [open, closed]) await choose(inA, post);
  await close(closed);
  await remove(inA);
  await choose(inB, open);
  assert.deepEqual([await names(open, 'responses'), await names(closed, 'responses')], [['馬場'], ['青木']]);
});

for (const how of ['by hand', 'by its deadline']) {
  test(`a post closed ${how} keeps its counts, names and groups`, async () => {
    const { admin, inA, inB, A, B, addMember, publish, close, move, remove, figures } =
      await addSchool(server);
    const post = await publish({ type: 'vote' });
    await choose(inA, post, '賛成', 'よろしく');
    const before = await resultsOf(admin, post);
    if (how === 'by hand') await close(post);
    else await server.db.run(`UPDATE posts SET deadline = now() - interval '1 ms' WHERE id = $1`, [post.id]);

    await admin.ok.patch(`C/groups/${A}`, { name: '2年1組' });
    await inA.ok.put('C/profile', { displayName: '別の名前', groupIds: [B] });
    await move(admin, [A]);
    await remove(inB);
    await addMember();
    await admin.ok.post('C/invites', { destination: 'late@example.jp', role: 'member' });
    assert.deepEqual(await resultsOf(admin, post), before);
    assert.equal(await figures(post), '1/3: 1 0');
  });
}

test('deleting an account blanks its name and comment, and changes no count', async () => {
  const { admin, inA, publish, close, figures } = await addSchool(server);
  const posts = [await publish({ type: 'survey' }), await publish({ type: 'survey' })];
  for (const post of posts) await choose(inA, post, '賛成', '青木です');
  await close(posts[1]);
  await inA.ok.delete('/api/me');
  for (const post of posts) {
    assert.doesNotMatch((await viewsOf(admin, post)).join(), /青木/);
    assert.equal(await figures(post), '1/3: 1 0');
  }
});

test('the breakdown counts a person in each of their groups, and says where groups overlap', async () => {
  const { inA, B, addMember, publish, read } = await addSchool(server);
  const inBoth = await addMember({ groups: ['A', 'B'] });
  const post = await publish({ type: 'survey', multiSelect: true });
  await choose(inA, post, '賛成');
  await choose(inBoth, post, ['賛成', '反対']);
  const { total, groups, others } = await read(post, 'breakdown');
  assert.deepEqual(
    [total, ...groups, others].map((row) => [
      row.name,
      row.audienceSize,
      row.responders,
      row.counts,
      row.shared,
    ]),
    [
      [undefined, 4, 2, [2, 1], 1],
      ['A', 2, 2, [2, 1], 1],
      ['B', 2, 1, [1, 1], 1],
      [undefined, 1, 0, [0, 0], 0],
    ],
  );
  const aimed = await read(await publish({ type: 'vote', audienceGroupIds: [B] }), 'breakdown');
  assert.deepEqual(
    aimed.groups.map(({ name, shared }) => [name, shared]),
    [['B', 0]],
  );
});

test('lists page without gaps, and an edit does not cost an applicant their place in the order', async () => {
  const { admin, publish, addMembers, read } = await addSchool(server);
  const applicants = (await addMembers(12)).slice(0, 5);
  const post = await publish({ type: 'recruitment' });
  for (const person of [...applicants, applicants[0]]) await choose(person, post);
  async function all(list, cursor = '') {
    const { items, nextCursor } = await read(post, `${list}?limit=2&cursor=${cursor}`);
    return nextCursor ? [...items, ...(await all(list, nextCursor))] : items;
  }
  assert.deepEqual(
    (await all('responses')).map((response) => response.membershipId),
    applicants.map(({ id }) => id),
  );
  const waiting = (await all('non-responders')).map(({ id }) => id);
  assert.deepEqual([waiting.length, new Set(waiting).size], [10, 10]);
  for (const list of ['responses', 'non-responders'])
    assertRefused(await admin.get(`C/posts/${post.id}/${list}?cursor=abc`), 400, 'bad_cursor');
});

test('answers can be narrowed to an option, or to those with a comment', async () => {
  const { inA, inB, publish, names } = await addSchool(server);
  const post = await publish({ type: 'safety' });
  await choose(inA, post, '賛成', '避難所にいます');
  await choose(inB, post, '反対');
  assert.deepEqual(await names(post, `responses?optionId=${post.options[1].id}`), ['馬場']);
  assert.deepEqual(await names(post, 'responses?commented=true'), ['青木']);
});

test('results are for the administrators of their own community, until the post is retracted', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const other = await addSchool(server);
  const [post, retracted] = [await publish({ type: 'vote' }), await publish({ type: 'vote' })];
  await admin.ok.delete(`C/posts/${retracted.id}`);
  for (const view of [...VIEWS, 'results.xlsx']) {
    assertRefused(await inA.get(`C/posts/${post.id}/${view}`), 403, 'admin_only');
    assertRefused(await other.admin.get(`C/posts/${post.id}/${view}`), 404, 'not_found');
    assertRefused(await admin.get(`C/posts/${retracted.id}/${view}`), 404, 'not_found');
  }
});

test('administrators hear the tally; its audience hears only the count of a recruitment', async () => {
  const { id, admin, inA, inB, A, publish, read } = await addSchool(server);
  const [toAdmin, toA, toB] = await Promise.all([admin, inA, inB].map((person) => person.connect()));
  const vote = await publish({ type: 'vote', audienceGroupIds: [A] });
  const recruitment = await publish({ type: 'recruitment', audienceGroupIds: [A] });
  await choose(inA, vote, '賛成');
  assert.deepEqual(await toAdmin.waitFor('tally:update'), {
    communityId: id,
    postId: vote.id,
    ...(await read(vote, 'tally')),
  });

  await choose(inA, recruitment);
  await toA.waitFor('tally:update');
  await inA.ok.delete(`C/posts/${recruitment.id}/response`);
  await toA.waitFor('tally:update', ({ responders }) => responders === 0);
  await toB.settle();
  assert.deepEqual(
    toA.payloads('tally:update'),
    [1, 0].map((responders) => ({ communityId: id, postId: recruitment.id, responders })),
  );
  assert.deepEqual(toB.payloads('tally:update'), []);
});

test('a figure is sent again when two changes have undone each other', async () => {
  const { inA, publish } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  const sent = [];
  const services = { db: server.db, realtime: { emitEach: (updates) => sent.push(updates.length) } };
  await choose(inA, post, '賛成');
  for (const changes of [1, 2, 1, 0]) {
    for (let count = 0; count < changes; count++) answersChanged(services.realtime, [post.id]);
    await tallyTask.run(services);
  }
  assert.deepEqual(sent, [1, 1, 0]);
});

test('a burst of answers loses none, and its few events end on the true figure', async () => {
  const { admin, inA, publish, addMembers, remove, figures } = await addSchool(server);
  const people = await addMembers(100);
  const post = await publish({ type: 'safety' });
  const socket = await admin.connect();
  const last = () => socket.payloads('tally:update').at(-1);
  await Promise.all(people.map((person) => choose(person, post, '賛成')));
  await eventually(() => last()?.responders === 100);
  assert.equal(await figures(post), '100/103: 100 0');
  assert.ok(socket.payloads('tally:update').length < 50);

  await remove(inA);
  await eventually(() => last().audienceSize === 102);
});

test('a name that grows when normalised does not stop the lists from paging', async () => {
  const { admin, addMember, publish } = await addSchool(server);
  await addMember({ name: 'ﷺ'.repeat(30) });
  const post = await publish({ type: 'survey' });
  for (const list of ['members', `posts/${post.id}/non-responders`, `posts/${post.id}/recipients`]) {
    const { items, nextCursor } = await admin.ok.get(`C/${list}?limit=1`);
    assert.equal(items[0].displayName[0], 'ﷺ');
    assert.equal((await admin.ok.get(`C/${list}?cursor=${nextCursor}`)).items.length, 3);
  }
});
