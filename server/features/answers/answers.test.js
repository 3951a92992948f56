import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { inHours, labelled } from '../posts/testing.js';
import { addSchool, choose } from '../results/testing.js';

const server = await startTestServer();
after(server.close);

const withdraw = (person, post) => person.delete(`C/posts/${post.id}/response`);

test('a member has one answer, which they can change and withdraw', async () => {
  const { inA, publish, figures } = await addSchool(server);
  const post = await publish({ type: 'survey' });
  const { body: first } = await choose(inA, post, '賛成', ' 了解です ');
  assert.deepEqual([first.postId, first.membershipId, first.comment], [post.id, inA.id, ' 了解です ']);
  const seen = await inA.ok.get(`C/posts/${post.id}`);
  assert.deepEqual([seen.unanswered, seen.unread], [false, false]);

  const { body: second } = await choose(inA, post, '反対', '　');
  assert.deepEqual([second.id, second.createdAt, second.comment], [first.id, first.createdAt, null]);
  assert.equal(await figures(post), '1/3: 0 1');

  assert.equal((await withdraw(inA, post)).body.membershipId, inA.id);
  assert.equal((await withdraw(inA, post)).status, 204);
  assert.equal(await figures(post), '0/3: 0 0');
  assert.equal((await inA.ok.get(`C/posts/${post.id}`)).unanswered, true);
});

test('each kind of post takes the right number of its own options', async () => {
  const { inA, publish, figures } = await addSchool(server);
  const put = (post, body) => inA.put(`C/posts/${post.id}/response`, body);
  const multiple = await publish({ type: 'survey', multiSelect: true, options: labelled('月', '火', '水') });
  const foreign = { optionIds: [multiple.options[0].id] };
  for (const type of ['survey', 'vote', 'safety']) {
    const single = await publish({ type });
    assertRefused(await choose(inA, single, []), 400, 'choose_one');
    assertRefused(await choose(inA, single, ['賛成', '反対']), 400, 'choose_one');
    assertRefused(await put(single, foreign), 400, 'unknown_option');
    assert.equal(await figures(single), '0/3: 0 0');
  }
  assertRefused(await put(multiple, {}), 400, 'choose_some');
  await choose(inA, multiple, ['水', '月', '月']);
  assert.equal(await figures(multiple), '1/3: 1 0 1');

  const recruitment = await publish({ type: 'recruitment' });
  assertRefused(await put(recruitment, foreign), 400, 'unknown_option');
  assert.deepEqual((await put(recruitment, {})).body.optionIds, []);
  assertRefused(await put(await publish(), {}), 400, 'takes_no_answers');
});

test('a comment may have 500 code points, and a refused edit keeps the old answer', async () => {
  const { inA, publish, figures } = await addSchool(server);
  const post = await publish({ type: 'safety' });
  assert.equal((await choose(inA, post, '賛成', '𠮷'.repeat(500))).status, 200);
  for (const comment of ['あ'.repeat(501), 'a\0b', 7])
    assertRefused(await choose(inA, post, '反対', comment), 400, 'bad_input');
  assert.equal(await figures(post), '1/3: 1 0');
});

test('only the audience of a published post can answer it', async () => {
  const { admin, inA, inB, B, publish, figures } = await addSchool(server);
  const other = await addSchool(server);
  const post = await publish({ type: 'vote', audienceGroupIds: [B] });
  assertRefused(await choose(admin, post, '賛成'), 403, 'outside_audience');
  for (const outsider of [inA, other.admin]) {
    assertRefused(await choose(outsider, post, '賛成'), 404, 'not_found');
    assertRefused(await withdraw(outsider, post), 404, 'not_found');
  }
  assertRefused(await choose(inA, { id: randomUUID() }), 404, 'not_found');
  assert.equal(await figures(post), '0/1: 0 0');

  const scheduled = await publish({ type: 'vote', scheduledFor: inHours(1) });
  assertRefused(await choose(inA, scheduled, '賛成'), 404, 'not_found');
  assertRefused(await choose(admin, scheduled, '賛成'), 409, 'post_not_out');
  await admin.ok.delete(`C/posts/${post.id}`);
  assertRefused(await choose(inB, post, '賛成'), 404, 'not_found');
});

test('no write gets past a close or the deadline', async () => {
  const { inA, inB, publish, close, figures } = await addSchool(server);
  const expire = (post) =>
    server.db.run(`UPDATE posts SET deadline = now() - interval '1 ms' WHERE id = $1`, [post.id]);
  for (const end of [close, expire]) {
    const post = await publish({ type: 'vote' });
    await choose(inA, post, '賛成');
    await end(post);
    assertRefused(await choose(inB, post, '賛成'), 409, 'answers_closed');
    assertRefused(await choose(inA, post, '反対'), 409, 'answers_closed');
    assertRefused(await withdraw(inA, post), 409, 'answers_closed');
    assert.equal(await figures(post), '1/3: 1 0');
  }
});

test('capacity holds in a race; a full recruitment stays open, and withdrawing frees a place', async () => {
  const { admin, publish, addMembers, figures } = await addSchool(server);
  const people = await addMembers(30);
  const post = await publish({ type: 'recruitment', capacity: 5 });
  const replies = await Promise.all(people.map((person) => choose(person, post)));
  const placed = people.filter((_, index) => replies[index].status === 200);
  assert.equal(placed.length, 5);
  for (const reply of replies) if (reply.status !== 200) assertRefused(reply, 409, 'full');
  assert.equal((await admin.ok.get(`C/posts/${post.id}`)).status, 'open');
  assert.equal((await choose(placed[0], post, [], '午前のみ')).status, 200);

  await withdraw(placed[0], post);
  const latecomer = people.find((person) => !placed.includes(person));
  assert.equal((await choose(latecomer, post)).status, 200);
  assertRefused(await choose(placed[0], post), 409, 'full');
  assert.equal(await figures(post), '5/33:');
});

/** Starts `interruption` as the first of everyone's answers comes back, while the rest are under way. */
async function interrupt(answers, interruption) {
  await Promise.race(answers);
  const outcome = await interruption();
  const saved = (await Promise.all(answers)).filter(({ status }) => status === 200).length;
  return { outcome, saved };
}

test('answers that race a close are either in its frozen results or refused', async () => {
  const { publish, addMembers, close, figures } = await addSchool(server);
  const people = await addMembers(40);
  for (let round = 0; round < 3; round++) {
    const post = await publish({ type: 'vote' });
    const { outcome, saved } = await interrupt(
      people.map((person) => choose(person, post, '賛成')),
      () => close(post).then(() => figures(post)),
    );
    assert.equal(outcome, `${saved}/43: ${saved} 0`);
    assert.equal(await figures(post), outcome);
  }
});

test('an answer that was waiting on a close, an edit or a removal obeys it', async () => {
  const changes = [
    [`UPDATE posts SET status = 'closed' WHERE community_id = $1`, 409, 'answers_closed'],
    [
      `UPDATE posts SET questions = questions #- '{0,options,0}' WHERE community_id = $1`,
      400,
      'unknown_option',
    ],
    [`UPDATE memberships SET status = 'removed' WHERE community_id = $1`, 403, 'not_member'],
  ];
  for (const [change, status, code] of changes) {
    const { id, inA, publish } = await addSchool(server);
    const post = await publish({ type: 'vote' });
    const { reply } = await server.db.transaction(async (tx) => {
      await lockCommunity(tx, id);
      const pending = choose(inA, post, '賛成');
      // The embedded engine has one connection, so there the answer waits for that instead.
      if (server.services.config.DATABASE_URL)
        await eventually(() =>
          tx.value(
            'SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
          ),
        );
      await tx.run(change, [id]);
      return { reply: pending };
    });
    assertRefused(await reply, status, code);
    assert.equal(await server.db.value('SELECT count(*) FROM responses WHERE post_id = $1', [post.id]), 0);
  }
});
