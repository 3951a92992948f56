import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { newNumber } from '../../testing/destinations.js';
import { eventually, startTestServer } from '../../testing/index.js';
import { hurryQueue, queueEmptied, queueTried } from '../../testing/queue.js';
import { addSchool } from '../posts/testing.js';
import { refuseForNow, statesOf, watchDeliveries } from './testing.js';

const server = await startTestServer({ LOG_LEVEL: 'error' });
const { db, gateways } = server;
const { messagesTo, duringOutage } = watchDeliveries(server);
after(server.close);
afterEach(() => (gateways.intercept = null));

/** Group A holds 青木, who has an address, and 祖父, who has only a number. */
async function addClass() {
  const school = await addSchool(server);
  const grandfather = await school.addMember({ name: '祖父', groups: ['A'], phone: newNumber() });
  return { ...school, grandfather, tellClass: () => school.publish({ audienceGroupIds: [school.A] }) };
}

/** `address` is SQL that makes the nth person's `column`. */
const addCrowd = (communityId, size, column, address) =>
  db.run(
    `WITH crowd AS (INSERT INTO users (${column}) SELECT ${address} FROM generate_series(1, $2) n RETURNING id)
     INSERT INTO memberships (community_id, user_id) SELECT $1, id FROM crowd`,
    [communityId, size],
  );

/** Keeps the matching messages waiting for an answer, until `release`. */
function hang(matches) {
  const hanging = { count: 0 };
  const released = new Promise((resolve) => (hanging.release = resolve));
  gateways.intercept = (message) => (matches(message) && ++hanging.count ? released : undefined);
  return hanging;
}

test('a passing failure is retried within 30 seconds, and then at least every 15 minutes for a day', async () => {
  const { admin, tellClass } = await addClass();
  const countJobs = (condition) => db.value(`SELECT count(*) FROM pgboss.job WHERE ${condition}`);
  const post = await duringOutage(tellClass, async (post) => {
    assert.deepEqual(await statesOf(admin, post), { 青木: 'queued', 祖父: 'queued' });
    assert.equal(await countJobs(`start_after < now() + interval '30 seconds'`), 2);

    await db.run('UPDATE pgboss.job SET retry_count = 20, start_after = now()');
    const putOffAgain = `state = 'retry' AND start_after - now() BETWEEN '14 minutes' AND '15 minutes'`;
    await eventually(async () => (await countJobs(putOffAgain)) === 2);
    assert.equal(await countJobs(`retry_limit * interval '15 minutes' > '26 hours'`), 2);
  });
  assert.deepEqual(await statesOf(admin, post), { 青木: 'sent', 祖父: 'sent' });
});

test('a lasting refusal fails at once with its reason, which a reminder that gets through clears', async () => {
  const { admin, tellClass } = await addClass();
  gateways.intercept = ({ to }) => (to.includes('@') ? 552 : 422);
  const post = await tellClass();
  await queueTried(db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'message_refused', 祖父: 'number_refused' });
  gateways.intercept = null;
  await admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' });
  await queueEmptied(db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'sent', 祖父: 'sent' });
});

test('after the last try the delivery shows as failed', async () => {
  const { admin, tellClass } = await addClass();
  gateways.intercept = refuseForNow;
  const post = await tellClass();
  await queueTried(db);
  await hurryQueue(db, { lastTry: true });
  assert.deepEqual(await statesOf(admin, post), { 青木: 'gateway_down', 祖父: 'gateway_down' });
});

test('an SMS gateway that hangs holds up no mail', async () => {
  const { id, inA, grandfather, publish, tellClass } = await addClass();
  await addCrowd(id, 30, 'phone', `'+8180' || (12340000 + n)`);
  const texts = hang(({ to }) => !to.includes('@'));
  await publish();
  await eventually(() => texts.count >= 10);
  await tellClass();
  await gateways.next(inA.email);
  await gateways.next(inA.email);
  assert.equal(texts.count, 10);
  texts.release();
  assert.equal((await messagesTo(grandfather)).length, 2);
});

test('a code and an urgent post go out while 5,000 messages wait on a mail server that hangs', async () => {
  const [town, school] = [await addSchool(server), await addSchool(server)];
  await addCrowd(town.id, 5000, 'email', `n || '@example.jp'`);
  const newsletter = hang(({ subject }) => subject.includes('会報'));
  const post = await town.publish({ title: '会報' });
  await eventually(() => newsletter.count > 0, 60_000);

  await server.stranger.ok.post('/api/auth/code', { destination: 'hanako@example.jp' });
  await school.publish({ title: '休校', urgent: true });
  assert.match((await gateways.next('hanako@example.jp')).text, /\d{6}/);
  assert.match((await gateways.next(school.inA.email)).subject, /休校/);
  assert.equal((await town.admin.ok.get(`C/posts/${post.id}/reach`)).deliveries.queued, 5003);
  newsletter.release();
});
