import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/index.js';
import { addSchool } from './testing.js';

const server = await startTestServer();
after(server.close);

test('people who ask for the feed at the same moment each get what they would get alone', async () => {
  const [{ admin, inA, inB, A, B, addMember, publish }, other] = [
    await addSchool(server),
    await addSchool(server),
  ];
  const inBoth = await addMember({ groups: ['A', 'B'] });
  const leader = await addMember({ leads: ['A'] });
  await other.publish({ title: 'よそ' });
  const survey = await publish({ type: 'survey', title: '全員' });
  const forA = await publish({ title: 'A', audienceGroupIds: [A], leadersHelp: true });
  await publish({ title: 'B', audienceGroupIds: [B] });
  await inBoth.ok.post(`C/posts/${forA.id}/read`);
  for (const person of [inA, inB])
    await person.ok.put(`C/posts/${survey.id}/response`, {
      optionIds: [survey.options[0].id],
      comment: person.name,
    });

  const asks = ['', 'limit=1', 'unread=true', 'search=a', 'cursor=bad'].flatMap((query) =>
    [inA, inB, inBoth, admin, other.inA, leader].map(
      (person) => async () => (await person.get(`C/posts?${query}`)).body,
    ),
  );
  const alone = [];
  for (const ask of asks) alone.push(await ask());
  assert.deepEqual(
    alone.slice(0, 5).map(({ items }) => items.map(({ title, myResponse }) => myResponse?.comment ?? title)),
    [['A', '青木'], ['B', '馬場'], ['B', 'A', '全員'], ['B', 'A', '全員'], ['よそ']],
  );
  for (let round = 0; round < 5; round++)
    assert.deepEqual(await Promise.all(asks.map((ask) => ask())), alone);
});

test('whoever has read the feed before, each viewer gets the post as they would by its id', async () => {
  const { admin, inA, inB, A, addMember, publish } = await addSchool(server);
  const leader = await addMember({ leads: ['A'] });
  const posts = [
    await publish({ audienceGroupIds: [A], leadersHelp: true }),
    await publish({ audienceGroupIds: [], audienceMemberIds: [inA.id, inB.id] }),
    await publish({ type: 'survey', audienceGroupIds: [A] }),
  ];
  const changes = [
    () => {},
    () => inA.ok.post(`C/posts/${posts[0].id}/read`),
    () => admin.ok.patch(`C/members/${inB.id}`, { role: 'admin' }),
    () => admin.ok.patch(`C/members/${inB.id}`, { role: 'member' }),
    () => admin.ok.patch(`C/members/${leader.id}`, { leadsGroupIds: [] }),
    () => admin.ok.patch(`C/posts/${posts[0].id}`, { title: '訂正' }),
    () => admin.ok.put('C/profile', { displayName: '新しい会長' }),
  ];
  for (const change of changes) {
    await change();
    for (const person of [admin, inB, leader, inA]) {
      const { items } = await person.ok.get('C/posts');
      assert.ok(items.length > 0);
      for (const item of items) assert.deepEqual(item, await person.ok.get(`C/posts/${item.id}`));
    }
  }
});
