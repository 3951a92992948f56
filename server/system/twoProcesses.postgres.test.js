import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MB } from '../../domain/limits.js';
import { say } from '../features/chat/testing.js';
import { addSchool, answer, postEventsOf, postOf } from '../features/posts/testing.js';
import { openDatabase } from '../platform/database/index.js';
import { createLog } from '../platform/log.js';
import { assertOnceASecond, assertRefused, createClient } from '../testing/client.js';
import { startGateways } from '../testing/gateways.js';
import { spawnServer } from '../testing/process.js';
import { queueEmptied } from '../testing/queue.js';
import { createSeeder } from '../testing/seed.js';
import { createSite } from '../testing/site.js';
import { formWith } from '../testing/uploads.js';
import { eventually } from '../testing/wait.js';

const [site, gateways] = await Promise.all([createSite(), startGateways()]);
const servers = await Promise.all([1, 2].map(() => spawnServer({ ...site.env, ...gateways.env })));
const db = await openDatabase(site.env, createLog('silent'));
const seeder = createSeeder(db, servers[0].url);
after(async () => {
  await Promise.all([...servers.map((server) => server.stop()), db.close()]);
  await Promise.all([gateways.close(), site.remove()]);
});

/** Seeded people call the first process. This is the same person on the process whose turn it is. */
const through = (turn, person = {}) => createClient(servers[turn % 2].url, person);
const onSecond = (person) => through(1, person);
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('two processes that start together on an empty database migrate it once', async () => {
  const applied = await db.column('SELECT name FROM migrations');
  assert.equal(new Set(applied).size, applied.length);
  for (const server of servers) assert.doesNotMatch(server.output, /"level":[456]0/);
});

test('posts, tallies and chat reach sockets on the other process, and only the right ones', async () => {
  const { admin, inA, inB, B, publish } = await addSchool(seeder);
  const [chair, outsider, reader] = await Promise.all(
    [admin, inA, inB].map((person) => onSecond(person).connect()),
  );
  const body = 'あ'.repeat(10_000);
  const vote = await publish({ type: 'vote', body, audienceGroupIds: [B] });
  assert.equal((await reader.waitFor('post:new')).body, body);
  await answer(inB, vote);
  await chair.waitFor('tally:update', ({ responders }) => responders === 1);
  const sender = await inB.connect();
  const sent = await sender.emitWithAck('message:send', { roomId: B, clientId: randomUUID(), text: '了解' });
  assert.deepEqual(await reader.waitFor('message:new'), sent);
  await outsider.settle();
  assert.deepEqual(outsider.heard, []);
});

test('a removal or a sign-out on one process holds on the other at once', async () => {
  const { admin, inA, inB, publish } = await addSchool(seeder);
  const [stays, removed] = await Promise.all([inA, inB].map((person) => onSecond(person).connect()));
  await admin.ok.delete(`C/members/${inB.id}`);
  await Promise.all([onSecond(admin).ok.post('C/posts', postOf()), publish()]);
  await eventually(() => stays.payloads('post:new').length === 2);
  assert.deepEqual(await postEventsOf(removed), []);
  assertRefused(await onSecond(inB).get('C/posts'), 403, 'not_member');

  await inA.ok.post('/api/auth/sign-out-everywhere');
  await eventually(() => stays.disconnected);
});

test('long and short messages cross in order, and reads through both are gathered as one', async () => {
  const { id, inA, inB, addMember } = await addSchool(seeder);
  const [sender, listener] = await Promise.all([inA.connect(), onSecond(inB).connect()]);
  // Some pass the 8 kB that a notification holds.
  const texts = Array.from({ length: 30 }, (_, index) => index + '𠮷'.repeat(index % 3 ? 0 : 1990));
  await Promise.all(texts.map((text) => say(sender, id, text)));
  await eventually(() => listener.payloads('message:new').length === texts.length);
  assert.deepEqual(
    listener.payloads('message:new').map(({ text }) => text),
    texts,
  );

  const readers = await Promise.all([...Array(12)].map(() => addMember()));
  const startedAt = Date.now();
  await Promise.all(readers.map((reader, turn) => through(turn, reader).ok.post(`C/rooms/${id}/read`)));
  for (const socket of [sender, listener]) {
    await socket.waitFor('read:update', ({ counts }) => counts[0].readCount === readers.length);
    assertOnceASecond(socket, 'read:update', startedAt);
  }
});

test('a process that is slow to answer drops nobody, and its removed member still hears nothing', async (t) => {
  const { id, admin, inA, inB } = await addSchool(seeder);
  const [sender, stays, removed] = await Promise.all(
    [admin, onSecond(inA), onSecond(inB)].map((person) => person.connect()),
  );
  const wake = () => servers[1].child.kill('SIGCONT');
  t.after(wake);
  servers[1].child.kill('SIGSTOP');
  const removal = admin.ok.delete(`C/members/${inB.id}`);
  await eventually(() => servers[0].output.includes('slow to answer'));
  const sent = await say(sender, id, '退会のあと');
  wake();
  await removal;
  assert.deepEqual(await stays.waitFor('message:new'), sent);
  await sender.waitFor('members:update');
  await removed.waitFor('membership:update');
  assert.deepEqual(removed.payloads('message:new'), []);
  assert.deepEqual(
    [sender, stays, removed].map(({ connected }) => connected),
    [true, true, true],
  );
  for (const server of servers) assert.doesNotMatch(server.output, /event not passed on/);
});

test('rate limits count across both', async () => {
  const asks = [...Array(8).keys()].map((turn) =>
    through(turn).post('/api/auth/code', { destination: 'often@example.jp' }),
  );
  assert.deepEqual(statusesOf(await Promise.all(asks)), [204, 204, 204, 204, 204, 429, 429, 429]);
});

test('capacity and quota hold when both take requests at once', async () => {
  const { id, admin, addMember, publish } = await addSchool(seeder);
  const applicants = await Promise.all([...Array(8)].map(() => addMember()));
  const post = await publish({ type: 'recruitment', capacity: 3 });
  const applications = applicants.map((person, turn) =>
    through(turn, person).put(`C/posts/${post.id}/response`, {}),
  );
  assert.deepEqual(statusesOf(await Promise.all(applications)), [200, 200, 200, 409, 409, 409, 409, 409]);

  await db.run('UPDATE communities SET storage_limit_bytes = $2 WHERE id = $1', [id, 2 * MB]);
  const files = `C/folders/${(await admin.ok.post('C/folders', { name: '資料' })).id}/files`;
  const uploads = [...Array(6).keys()].map((turn) =>
    through(turn, admin).post(files, formWith(Buffer.alloc(MB))),
  );
  assert.deepEqual(statusesOf(await Promise.all(uploads)), [201, 201, 413, 413, 413, 413]);
  const [{ id: fileId }] = (await admin.ok.get(files)).items;
  for (const turn of [0, 1])
    assert.equal((await through(turn, admin).get(`C/files/${fileId}`)).bytes.length, MB);
});

test('scheduled posts go out once', async () => {
  const { id, inA, publish } = await addSchool(seeder);
  const socket = await inA.connect();
  const titles = ['一', '三', '二', '五', '四'];
  for (const title of titles) await publish({ title, scheduledFor: '2999-01-01T00:00:00Z' });
  await db.run('UPDATE posts SET scheduled_for = now() WHERE community_id = $1', [id]);
  await eventually(() => socket.payloads('post:new').length >= titles.length);
  await queueEmptied(db);
  await socket.settle();
  assert.deepEqual(
    socket
      .payloads('post:new')
      .map(({ title }) => title)
      .sort(),
    titles,
  );
  assert.equal(gateways.messages.filter(({ to }) => to === inA.email).length, titles.length);
});
