import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lockCommunity } from '../../platform/communityLock.js';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { releaseDuePosts } from './schedule.js';
import { addSchool, answer, inHours, postEventsOf, postOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

const at = (post, path = '') => `C/posts/${post.id}${path}`;

async function sendingTimeComes(post) {
  await server.db.run('UPDATE posts SET scheduled_for = $2 WHERE id = $1', [post.id, inHours(-1)]);
  await releaseDuePosts(server.services);
}

const scheduledFor = async (person) =>
  (await person.ok.get('C/scheduled-posts')).items.map(({ title, heldBecause }) => heldBecause ?? title);

test('a leader posts to, corrects, closes and retracts only within the groups that they lead', async () => {
  const { inA, inB, A, B, addMember, publish } = await addSchool(server);
  const [leader, coLeader] = [
    await addMember({ leads: ['A'], groups: ['B'] }),
    await addMember({ leads: ['A'] }),
  ];
  for (const beyond of [
    {},
    { audienceGroupIds: [A, B] },
    { audienceGroupIds: [A], audienceMemberIds: [inB.id] },
    { audienceGroupIds: [A], type: 'vote', anonymous: true },
  ])
    assertRefused(await leader.post('C/posts', postOf(beyond)), 403, 'outside_own_groups');
  assertRefused(
    await leader.post('C/audience/preview', { audienceGroupIds: [B] }),
    403,
    'outside_own_groups',
  );

  const attachmentIds = [(await leader.ok.post('C/attachments', formWith('%PDF-1.4 x'))).id];
  const input = postOf({ type: 'survey', audienceGroupIds: [A], leadersHelp: false, attachmentIds });
  const post = await leader.ok.post('C/posts', input);
  assert.deepEqual([post.byLeader, post.leadersHelp, post.can.manage], [true, true, true]);
  assert.equal((await inA.ok.get(at(post))).can.manage, false);
  assertRefused(await leader.patch(at(post), { audienceGroupIds: [A, B] }), 403, 'outside_own_groups');

  const chairs = await publish({ audienceGroupIds: [A] });
  for (const [method, path, body] of [
    ['patch', '', { title: '訂正' }],
    ['post', '/close'],
    ['delete', ''],
  ]) {
    assertRefused(await leader[method](at(chairs, path), body), 403, 'not_yours_to_manage');
    await coLeader.ok[method](at(post, path), body);
  }
});

test("a leader's scheduled post shows only to those who manage it, and is held once they no longer lead", async () => {
  const { admin, inA, A, addMember } = await addSchool(server);
  const [leader, otherLeader] = [
    await addMember({ leads: ['A'] }),
    await addMember({ leads: ['B'], groups: ['A'] }),
  ];
  const sockets = await Promise.all([leader, otherLeader, inA].map((person) => person.connect()));
  const schedule = (title) =>
    leader.ok.post('C/posts', postOf({ title, audienceGroupIds: [A], scheduledFor: inHours(1) }));
  const post = await schedule('予約');
  assert.deepEqual(await Promise.all(sockets.map(postEventsOf)), [['post:update'], [], []]);

  const widened = await schedule('全員へ');
  await admin.ok.patch(at(widened), { audienceAll: true });
  assertRefused(await inA.get(at(widened)), 404, 'not_found');
  assert.deepEqual([await scheduledFor(leader), await scheduledFor(otherLeader)], [['予約'], []]);

  await admin.ok.patch(`C/members/${leader.id}`, { leadsGroupIds: [] });
  await sendingTimeComes(post);
  assert.deepEqual([await scheduledFor(admin), await titlesFor(inA)], [['author_not_allowed', '全員へ'], []]);
  await admin.ok.patch(at(post), { scheduledFor: inHours(1) });
  await sendingTimeComes(post);
  assert.deepEqual(await titlesFor(inA), ['予約']);
});

test(
  'a write that was waiting for the lock obeys a demotion',
  { skip: !server.services.config.DATABASE_URL },
  async () => {
    const { id, addMember, publish } = await addSchool(server);
    const post = await publish({ type: 'survey' });
    for (const [method, ...request] of [
      ['post', 'C/posts', postOf()],
      ['patch', at(post), { title: '訂正' }],
      ['post', at(post, '/close')],
      ['delete', at(post)],
      ['post', 'C/attachments', formWith('%PDF-1.4 x')],
    ]) {
      const outgoing = await addMember({ role: 'admin' });
      const { reply } = await server.db.transaction(async (tx) => {
        await lockCommunity(tx, id);
        const pending = outgoing[method](...request);
        await eventually(() =>
          tx.value(
            'SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
          ),
        );
        await tx.run(`UPDATE memberships SET role = 'member' WHERE id = $1`, [outgoing.id]);
        return { reply: pending };
      });
      assertRefused(await reply, 403, 'admin_only');
    }
  },
);

test('leaders help with a safety check by default, and never after the first answer or with a secret', async () => {
  const { admin, inA, publish } = await addSchool(server);
  const chosen = { audienceAll: false, audienceMemberIds: [inA.id] };
  const posts = [];
  for (const input of [{ type: 'safety' }, { type: 'survey' }, { type: 'safety', ...chosen }])
    posts.push(await publish(input));
  assert.deepEqual(
    posts.map(({ leadersHelp }) => leadersHelp),
    [true, false, false],
  );
  for (const input of [chosen, { type: 'vote', anonymous: true }])
    assertRefused(await admin.post('C/posts', postOf({ ...input, leadersHelp: true })), 400, 'bad_input');
  await answer(inA, posts[1]);
  assertRefused(await admin.patch(at(posts[1]), { leadersHelp: true }), 409, 'leaders_help_too_late');
});

test('a leader hears of reads only in their own groups', async () => {
  const { inA, inB, addMember, publish } = await addSchool(server);
  const socket = await (await addMember({ leads: ['A'] })).connect();
  // Put out directly, since mailing it would send reach:update too.
  const post = await publish({ type: 'safety', scheduledFor: inHours(1) });
  await server.db.run(`UPDATE posts SET scheduled_for = NULL, published_at = now() WHERE id = $1`, [post.id]);
  for (const [reader, heard] of [
    [inB, 0],
    [inA, 1],
  ]) {
    await reader.ok.post(at(post, '/read'));
    await socket.settle();
    assert.equal(socket.payloads('reach:update').length, heard);
  }
});

test('chosen people get the post, nobody else does, and they never learn of each other', async () => {
  const [{ admin, inA, inB, addMember, publish }, other] = [await addSchool(server), await addSchool(server)];
  const [third, spouse] = [await addMember(), await addMember({ householdId: inA.householdId })];
  const sockets = await Promise.all([admin, inA, spouse].map((person) => person.connect()));
  const to = (...people) => ({ audienceAll: false, audienceMemberIds: people.map(({ id }) => id).sort() });
  assertRefused(await admin.post('C/posts', postOf(to(inA, other.inA))), 400, 'unknown_recipient');
  const post = await publish({ type: 'survey', ...to(inA, inB) });
  assertRefused(await admin.patch(at(post), to(inA)), 409, 'only_add_groups');
  assert.deepEqual(await titlesFor(third), []);
  await admin.ok.patch(at(post), to(inA, inB, third));
  assert.deepEqual(
    [await titlesFor(third, { unanswered: true }), await titlesFor(spouse)],
    [[post.title], []],
  );
  await admin.ok.post(at(post, '/close'));

  const events = ['post:new', 'post:update', 'post:update'];
  assert.deepEqual(await Promise.all(sockets.map(postEventsOf)), [events, events, []]);
  assert.deepEqual(sockets[0].payloads('post:new')[0].audienceMemberIds, to(inA, inB).audienceMemberIds);
  const replies = await Promise.all(
    ['C/posts', at(post), at(post, '/respondents')].map((path) => inA.ok.get(path)),
  );
  assert.doesNotMatch(JSON.stringify([replies, sockets[1].heard]), new RegExp(`${inB.id}|${third.id}|馬場`));
});

test('an anonymous vote needs three respondents with accounts, whatever its audience', async () => {
  const { id: communityId, admin, inA, inB, addListed, addMember, publish } = await addSchool(server);
  const vote = { type: 'vote', anonymous: true };
  const later = await publish({ ...vote, scheduledFor: inHours(1) });
  await addListed();
  await admin.ok.delete(`C/members/${inB.id}`);
  assertRefused(await admin.post('C/posts', postOf(vote)), 400, 'too_few_voters');
  assertRefused(
    await admin.post('C/posts', postOf({ ...vote, scheduledFor: inHours(1) })),
    400,
    'too_few_voters',
  );
  assertRefused(await admin.patch(at(later), { title: '訂正' }), 400, 'too_few_voters');
  await sendingTimeComes(later);
  assert.deepEqual(await scheduledFor(admin), ['too_few_voters']);

  await addMember({ householdId: inA.householdId });
  assertRefused(
    await admin.post('C/posts', postOf({ ...vote, answerPer: 'household' })),
    400,
    'too_few_voters',
  );
  assert.equal((await publish(vote)).communityId, communityId);
});

test('a post to nobody says so, a scheduled one is held, and so is one whose group is archived', async () => {
  const { admin, A, publish } = await addSchool(server);
  const audienceGroupIds = [(await admin.ok.post('C/groups', { name: '空' })).id];
  assert.equal((await publish({ audienceGroupIds })).reachesNobody, true);
  assert.equal((await publish({ audienceGroupIds: [A] })).reachesNobody, undefined);
  await sendingTimeComes(await publish({ audienceGroupIds, scheduledFor: inHours(1) }));

  const toA = await publish({ audienceGroupIds: [A], scheduledFor: inHours(1) });
  await admin.ok.patch(`C/groups/${A}`, { archived: true });
  assert.deepEqual(await scheduledFor(admin), ['nobody_addressed', 'group_archived']);
  assertRefused(await admin.patch(at(toA), { scheduledFor: null }), 400, 'unknown_group');
});

test('the preview counts by reach, household and child, and says what an anonymous vote leaves out', async () => {
  const { admin, inA, inB, A, B, addListed, addChild } = await addSchool(server);
  const preview = (audience) => admin.ok.post('C/audience/preview', audience);
  assert.deepEqual((await preview({ audienceAll: true })).answerPer, ['member']);
  await addListed({ householdId: inA.householdId, invited: true });
  const { householdId } = await addListed();
  for (const each of [inA.householdId, inA.householdId, householdId])
    await addChild({ householdId: each, groups: ['A'] });
  const { items, nextCursor, ...counts } = await preview({
    audienceGroupIds: [A],
    audienceMemberIds: [inB.id],
  });
  assert.deepEqual(counts, {
    members: 4,
    recipients: 2,
    invited: 1,
    paper: 1,
    invitees: 0,
    households: 3,
    children: 3,
    leftOutIfAnonymous: { member: 2, household: 1, child: 1 },
    answerPer: ['member', 'household', 'child'],
  });
  assert.deepEqual(items.map(({ reach }) => reach).sort(), ['account', 'account', 'invited', 'paper']);
  assert.deepEqual((await preview({ audienceGroupIds: [B] })).answerPer, ['member', 'household']);
  assert.equal(await server.db.value('SELECT count(*) FROM posts WHERE author_id = $1', [admin.id]), 0);
});
