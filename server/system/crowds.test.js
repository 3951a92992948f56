import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addSchool, answer } from '../features/posts/testing.js';
import { assertOnceASecond } from '../testing/client.js';
import { startTestServer } from '../testing/index.js';
import { eventually } from '../testing/wait.js';

const server = await startTestServer();
after(() => server.close());

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test("a crowd's reads and answers reach a leader gathered, and each answer only its own household", async () => {
  const { addMember, publish } = await addSchool(server);
  const people = await times(30, () => addMember({ groups: ['A'] }));
  const post = await publish({ type: 'safety' });
  const [leader, member] = [await (await addMember({ leads: ['A'] })).connect(), await people[0].connect()];
  const startedAt = Date.now();
  await Promise.all(people.map((person) => person.ok.post(`C/posts/${post.id}/read`)));
  await eventually(() => leader.payloads('reach:update').length >= 2);
  assertOnceASecond(leader, 'reach:update', startedAt);

  await Promise.all(people.map((person) => answer(person, post)));
  await leader.waitFor('tally:update', ({ responders }) => responders === people.length);
  assert.ok(leader.payloads('tally:update').length < people.length);
  await member.settle();
  assert.deepEqual(
    [leader, member].map((socket) => socket.payloads('post:answer').length),
    [0, 1],
  );
});

test('a run of changes has apps fetch once a second, and a crowd of them not all at once', async () => {
  const { id, admin, inA } = await addSchool(server);
  const socket = await inA.connect();
  assert.deepEqual(await socket.emitWithAck('ping', {}), {});
  const startedAt = Date.now();
  await times(12, (index) => admin.ok.post('C/groups', { name: `係${index}`, kind: 'class' }));
  await eventually(() => socket.payloads('groups:update').length >= 2);
  assertOnceASecond(socket, 'groups:update', startedAt);
  assert.deepEqual(socket.payloads('groups:update')[0], { communityId: id });

  await times(59, () => inA.connect());
  await admin.ok.patch('C', { name: '新しい名前' });
  assert.deepEqual(await socket.waitFor('community:update'), { communityId: id, spreadMs: 300 });
  assert.ok((await socket.emitWithAck('ping', {})).spreadMs >= 300);
});
