import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { unzipSync } from 'fflate';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { mergeHouseholds } from '../members/households.js';
import { addSchool, choose, fillIn, question, recordsOf } from './testing.js';

const server = await startTestServer();
after(server.close);

const SECRET = { type: 'vote', anonymous: true };

test('every view of people or groups is refused, open or closed', async () => {
  const { admin, inA, A, publish, close } = await addSchool(server);
  const post = await publish(SECRET);
  await choose(inA, post, '反対');
  const queries = [
    'table=everyone',
    'table=unanswered',
    'table=reads',
    `groupIds=${A}`,
    `table=summary&groupIds=${A}`,
  ];
  const exports = ['results.csv', 'results.xlsx', 'results/preview'].flatMap((path) =>
    queries.map((query) => `${path}?${query}`),
  );
  for (const step of [() => {}, close]) {
    await step(post);
    for (const view of [
      'responses',
      'non-responders',
      'breakdown',
      'circulation',
      'membership-ids?list=responses',
      ...exports,
    ])
      assertRefused(await admin.get(`C/posts/${post.id}/${view}`), 403, 'anonymous_results');
  }
});

test('no figure, file, event or log entry mentions a voter', async () => {
  const { admin, inA, A, publish, close, csv } = await addSchool(server);
  await admin.ok.patch(`C/groups/${A}`, { name: '会計' });
  const logged = async () => (await admin.ok.get('C/log')).items;
  const earlier = (await logged()).length;
  const post = await publish(SECRET);
  const socket = await admin.connect();
  assert.equal((await choose(inA, post, '反対', '青木です')).body.comment, null);
  await socket.waitFor('tally:update');
  await close(post);

  const bytesOf = async (path) => (await admin.get(path)).bytes;
  const views = ['', '/tally', '/results.csv', '/results/preview', '/results/preview?table=summary'];
  const seen = [
    ...(await Promise.all(views.map((view) => bytesOf(`C/posts/${post.id}${view}`)))),
    ...Object.values(unzipSync(await bytesOf(`C/posts/${post.id}/results.xlsx`))),
    ...Object.values(unzipSync(await bytesOf('C/results.zip?from=2000-01-01&to=2999-01-01'))),
    JSON.stringify([socket.heard, (await logged()).reverse().slice(earlier)]),
  ];
  for (const bytes of seen)
    assert.doesNotMatch(String(Buffer.from(bytes)), new RegExp(`青木|会計|${inA.id}|${inA.userId}|${A}`));

  assert.deepEqual((await csv(post)).slice(1), [['', '', '反対', '', '']]);
  assert.deepEqual((await csv(post, 'optionColumns=true')).slice(1), [['', '', '反対', '', '', '0', '1']]);
  assert.deepEqual((await csv(post, 'table=summary')).slice(1), [['Total', '3', '1', '2', '33', '0', '1']]);
});

test('the file has the same bytes whoever voted which way, and in whatever order', async () => {
  const { admin, inA, inB, publish, close } = await addSchool(server);
  async function fileAfter(...ballots) {
    const post = await publish(SECRET);
    for (const [person, label] of ballots) await choose(person, post, label);
    await close(post);
    return String((await admin.get(`C/posts/${post.id}/results.csv`)).bytes);
  }
  const file = await fileAfter([inA, '反対'], [inB, '賛成'], [admin, '賛成']);
  assert.equal(await fileAfter([admin, '賛成'], [inB, '反対'], [inA, '賛成']), file);
  assert.ok(file.endsWith('\r\n,,"賛成",,\r\n,,"賛成",,\r\n,,"反対",,\r\n'));
});

test('the audience counts everyone ever targeted, so moving someone reveals nothing', async () => {
  const { admin, inA, inB, A, B, addMembers, publish, move, remove, close, figures } =
    await addSchool(server);
  const [silent] = await addMembers(2, { groups: ['A'] });
  const post = await publish({ ...SECRET, audienceGroupIds: [A] });
  await choose(inA, post, '賛成');
  await remove(silent);
  await move(inA, []);
  assert.equal(await figures(post), '1/3: null null');

  await move(admin, [A]);
  await move(admin, []);
  assert.equal(await figures(post), '1/4: null null');
  await admin.ok.patch(`C/posts/${post.id}`, { audienceGroupIds: [A, B] });
  await move(inB, []);
  await close(post);
  assert.equal(await figures(post), '1/5: 1 0');
});

test('counts are sealed in every reply, event and file until the close, which opens them on screen', async () => {
  const { admin, inA, publish, close, read, figures } = await addSchool(server);
  const post = await publish({ ...SECRET, quorum: { numerator: 1, denominator: 3, moreThan: false } });
  const socket = await admin.connect();
  await choose(inA, post, '反対');
  const sealed = await read(post, 'tally');
  const countsIn = ({ options, questions }) =>
    [...options, ...questions[0].options].map(({ count }) => count);
  assert.deepEqual([sealed.sealed, sealed.responders, sealed.quorum.met], [true, 1, true]);
  for (const tally of [sealed, await socket.waitFor('tally:update')])
    assert.deepEqual(countsIn(tally), [null, null, null, null]);
  for (const file of ['results.csv', 'results.xlsx', 'results/preview'])
    for (const table of ['answers', 'summary'])
      assertRefused(await admin.get(`C/posts/${post.id}/${file}?table=${table}`), 409, 'sealed');
  const zip = unzipSync((await admin.get('C/results.zip?from=2000-01-01&to=2999-01-01')).bytes);
  assert.deepEqual(Object.keys(zip), ['000_Posts.csv']);
  assert.deepEqual(recordsOf(zip['000_Posts.csv'])[1].slice(7, 9), ['3', '1']);

  await close(post);
  assert.deepEqual(countsIn(await socket.waitFor('tally:update', (tally) => !tally.sealed)), [0, 1, 0, 1]);
  assert.equal(await figures(post), '1/3: 0 1');
});

test('past its deadline, a vote is closed and frozen before its counts are given', async () => {
  const { inA, publish, figures } = await addSchool(server);
  const post = await publish(SECRET);
  await choose(inA, post, '賛成');
  await server.db.run(`UPDATE posts SET deadline = now() - interval '1 ms' WHERE id = $1`, [post.id]);
  assert.equal(await figures(post), '1/3: 1 0');
  assert.equal(await server.db.value('SELECT count(*) FROM frozen_results WHERE post_id = $1', [post.id]), 1);
});

test('with several questions, no file ties one voter’s choices together', async () => {
  const { admin, inA, inB, publishForm, close, csv } = await addSchool(server);
  async function fileAfter(first, second) {
    const motions = ['予算', '役員'].map((label) => question(label, 'single', '賛成', '反対'));
    const post = await publishForm(motions, SECRET);
    await fillIn(inA, post, inA.id, first);
    await fillIn(inB, post, inB.id, second);
    await fillIn(admin, post, admin.id, ['賛成']);
    await close(post);
    return csv(post, 'optionColumns=true');
  }
  const file = await fileAfter(['賛成', '賛成'], ['反対', '反対']);
  assert.deepEqual(await fileAfter(['賛成', '反対'], ['反対', '賛成']), file);
  assert.deepEqual(
    file.slice(1).map((row) => row.slice(2, 4).join('|')),
    ['賛成|', '賛成|', '反対|', '|賛成', '|反対'],
  );
});

test('merging or erasing households shows nothing of whether they voted, and paper is not counted', async () => {
  const { inA, inB, addMembers, addListed, publish, change, close, read, figures } = await addSchool(server);
  const [voter, silent] = await addMembers(2);
  await addListed();
  const post = await publish({ ...SECRET, answerPer: 'household' });
  for (const person of [inA, inB, voter]) await choose(person, post, '賛成');
  const before = await read(post, 'tally');
  for (const [from, into] of [
    [inA, inB],
    [voter, silent],
  ]) {
    await change((step) => mergeHouseholds(step, [{ fromId: from.householdId, intoId: into.householdId }]));
    assert.deepEqual(await read(post, 'tally'), before);
  }
  for (const person of [voter, silent]) await person.ok.delete('/api/me');
  assert.deepEqual(await read(post, 'tally'), before);
  await close(post);
  assert.equal(await figures(post), '3/5: 3 0');
});

test('no ballot is taken while too few are left to hide it, whether they moved, left or were joined', async () => {
  const shrinkings = [
    ['member', ({ move }, other) => move(other, [])],
    ['member', ({ remove }, other) => remove(other)],
    [
      'household',
      ({ admin, inA }, other) => admin.ok.patch(`C/members/${other.id}`, { householdId: inA.householdId }),
    ],
  ];
  for (const [answerPer, shrink] of shrinkings) {
    const school = await addSchool(server);
    const { admin, inA, A, B, addMembers, publish, figures } = school;
    const [other] = await addMembers(2, { groups: ['A'] });
    const post = await publish({ ...SECRET, answerPer, audienceGroupIds: [A] });
    await shrink(school, other);
    assertRefused(await choose(inA, post, '反対'), 409, 'too_few_voters_left');
    assert.equal(await figures(post), '0/3: null null');
    await admin.ok.patch(`C/posts/${post.id}`, { audienceGroupIds: [A, B] });
    assert.equal((await choose(inA, post, '反対')).status, 200);
  }
});

test('ballots already cast hide a later one, whoever cast them, and can still be changed', async () => {
  for (const leaverHasVoted of [true, false]) {
    const { admin, inA, inB, publish, remove } = await addSchool(server);
    const post = await publish(SECRET);
    const [first, later] = leaverHasVoted ? [inB, inA] : [inA, admin];
    await choose(first, post, '賛成');
    await remove(inB);
    for (const voter of [later, inA]) assert.equal((await choose(voter, post, '反対')).status, 200);
  }
});
