import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newAddress } from '../../testing/destinations.js';
import { startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { watchDeliveries } from '../delivery/testing.js';
import { letDaysPass, sendInvite, tokenIn } from '../invites/testing.js';
import { addSchool } from '../posts/testing.js';
import { createVisitor } from './testing.js';

const server = await startTestServer({ PUBLIC_URL: 'https://renraku.example.jp' });
after(server.close);
const { db, gateways } = server;
const { messagesTo } = watchDeliveries(server);

const open = (token, page = '') => createVisitor(server.url).open(`/invite/${token}${page}`);
const countSessions = () => db.value('SELECT count(*) FROM sessions');
const statusesOf = async (admin) => (await admin.ok.get('C/invites')).items.map(({ status }) => status);

test('one press joins without a session, also when pressed twice, and mail then arrives', async () => {
  const { admin, publish } = await addSchool(server);
  const { token, destination } = await sendInvite(server, admin, { destination: newAddress() });
  const page = await open(token);
  await open(token, '/decline');
  assert.match(page.words, /You are invited to さくら小学校PTA.*\*\*\*@example\.jp/);
  assert.deepEqual(await statusesOf(admin), ['pending']);
  const tooLong = await page.submit([['displayName', '花'.repeat(31)]]);
  assert.deepEqual([tooLong.status, tooLong.source.includes('花'.repeat(31))], [400, true]);

  const sessions = await countSessions();
  for (const joined of await Promise.all([1, 2].map(() => page.submit([['displayName', '髙橋 花子']]))))
    assert.deepEqual([/You have joined/.test(joined.words), joined.headers.get('Set-Cookie')], [true, null]);
  assert.equal(await countSessions(), sessions);
  const { items } = await admin.ok.get('C/members');
  assert.deepEqual(
    items.filter(({ email }) => email === destination).map(({ displayName }) => displayName),
    ['髙橋 花子'],
  );
  await publish({ type: 'survey' });
  assert.match((await gateways.next(destination)).subject, /^\[Survey\] 運動会/);
});

test("an administrator's invitation needs sign-in, and an expired one can only be declined", async () => {
  const school = await addSchool(server);
  const { token } = await sendInvite(server, school.admin, { destination: newAddress(), role: 'admin' });
  const page = await open(token);
  assert.deepEqual([page.hasForm(), page.source.includes(`/invite/${token}?app=1`)], [false, true]);
  assert.equal((await createVisitor(server.url).post(`/invite/${token}`)).status, 403);
  await queueEmptied(db);
  await letDaysPass(server, school, 8);
  assert.match((await open(token)).words, /has expired/);
  assert.equal((await server.stranger.post('/api/auth/link/code', { token })).status, 404);
  assert.match((await (await open(token, '/decline')).submit()).words, /invitation has ended/);
  assert.equal((await open(token)).status, 404);
});

const aWeekPasses = async ({ id }) => {
  await queueEmptied(db);
  await db.run(`UPDATE invites SET noted_at = noted_at - interval '7 days' WHERE community_id = $1`, [id]);
};

test('an unconfirmed address hears only that a message is waiting: weekly, at once if pressing, five times in all', async () => {
  const school = await addSchool(server);
  const { A, addListed, admin } = school;
  const [invited, outside] = [
    await addListed({ invited: true, groups: ['A'] }),
    await addListed({ invited: true }),
  ];
  const secret = { title: '秘密の題', body: '秘密の本文', audienceGroupIds: [A] };
  const notesAfter = async (fields) =>
    (await school.publish({ ...secret, ...fields })) && (await messagesTo(invited)).length;

  assert.deepEqual([await notesAfter(), await notesAfter(), await notesAfter({ type: 'safety' })], [1, 1, 2]);
  const post = await school.publish(secret);
  await admin.ok.patch(`C/posts/${post.id}`, { urgent: true });
  assert.equal((await messagesTo(invited)).length, 3);
  await aWeekPasses(school);
  await letDaysPass(server, school, 8);
  assert.deepEqual(
    [await notesAfter(), await notesAfter({ urgent: true }), await notesAfter({ urgent: true })],
    [4, 5, 5],
  );
  assert.deepEqual(await messagesTo(outside), []);

  const notes = await messagesTo(invited);
  for (const { subject, text } of notes) assert.doesNotMatch(subject + text, /秘密|\/r\//);
  assert.deepEqual(
    notes.map(({ subject }) => subject.includes('緊急')),
    [false, true, true, false, true],
  );
  assert.match((await (await open(tokenIn(notes[3].text))).submit()).words, /You have joined/);
  const waited = (await messagesTo(invited)).slice(notes.length);
  assert.deepEqual(
    waited.map(({ subject }) => subject.includes('秘密の題')),
    Array(7).fill(true),
  );
});

test('weekly notes leave the fifth for an emergency', async () => {
  const school = await addSchool(server);
  const invited = await school.addListed({ invited: true });
  const counts = [];
  for (const type of [...Array(5).fill('announcement'), 'safety', 'safety']) {
    await school.publish({ type });
    counts.push((await messagesTo(invited)).length);
    await aWeekPasses(school);
  }
  assert.deepEqual(counts, [1, 2, 3, 4, 4, 5, 5]);
});

test('declining through a note ends the notes, for a bare invitation too', async () => {
  const { admin, publish } = await addSchool(server);
  const { destination } = await sendInvite(server, admin, { destination: newAddress() });
  await queueEmptied(db);
  await publish();
  const [, token] = (await gateways.next(destination)).text.match(
    /\/invite\/([\w-]+)\/decline\?openExternalBrowser=1/,
  );
  await (await open(token, '/decline')).submit();
  await publish({ urgent: true });
  assert.equal((await messagesTo({ email: destination })).length, 2);
});

test("notes count against an untrusted community's allowance, and one that is held is not doubled", async () => {
  const school = await addSchool(server);
  for (let count = 0; count < 21; count++) await school.addListed({ invited: true });
  const allowance = async () => {
    await queueEmptied(db);
    return db.one(
      `SELECT (SELECT count(*) FROM allowance_uses WHERE community_id = $1) AS used,
         (SELECT count(*) FROM held_messages WHERE community_id = $1) AS held`,
      [school.id],
    );
  };
  await school.publish();
  assert.deepEqual(await allowance(), { used: 20, held: 1 });
  await aWeekPasses(school);
  await school.publish();
  assert.deepEqual(await allowance(), { used: 20, held: 21 });
});
