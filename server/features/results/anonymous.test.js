import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { unzipSync } from 'fflate';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { addSchool, choose } from './testing.js';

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
    for (const view of ['responses', 'non-responders', 'breakdown', ...exports])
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
