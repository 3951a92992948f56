import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { secondsBeforeRetry } from '../../platform/jobs.js';
import { codeIn } from '../../testing/codes.js';
import { newAddress, newNumber } from '../../testing/destinations.js';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { hurryQueue, queueEmptied, queueTried, skipWaits } from '../../testing/queue.js';
import { hashOf } from '../auth/codeMessage.js';
import { addSchool } from '../posts/testing.js';
import { addCrowd, refuseForNow, restartWith, statesOf, watchDeliveries } from './testing.js';

const server = await startTestServer({ LOG_LEVEL: 'error' });
const { gateways, stranger } = server;
after(server.close);
afterEach(() => (gateways.intercept = gateways.reply = null));

/** Group A holds 青木, who has an address, and 祖父, who has only a number. */
async function addClass() {
  const school = await addSchool(server);
  const grandfather = await school.addMember({ name: '祖父', groups: ['A'], phone: newNumber() });
  const tellClass = (fields) => school.publish({ audienceGroupIds: [school.A], ...fields });
  return { ...school, grandfather, tellClass };
}

const faultsSeenBy = async (admin) =>
  (await admin.ok.get('C/sending')).faults.map(({ channel, reason }) => `${channel} ${reason}`).sort();

const askForCode = (destination) => stranger.post('/api/auth/code', { destination, clientId: 'me' });
const codeStatus = (destination, clientId = 'me') =>
  stranger.ok.post('/api/auth/code/status', { destination, clientId });

test("a fault of the host's gateways loses nothing however long it lasts, and administrators see why", async () => {
  const { admin, tellClass } = await addClass();
  gateways.reply = (step) => (step === 'recipient' ? '553 5.7.1 Sender address rejected' : undefined);
  gateways.intercept = () => 401;
  const post = await tellClass();
  await queueTried(server.db);
  assert.deepEqual(await faultsSeenBy(admin), ['email sender', 'sms login']);

  await server.restart(({ db }) =>
    db.run(
      `UPDATE pgboss.job SET created_on = now() - interval '1 year', keep_until = now() - interval '1 day'`,
    ),
  );
  await skipWaits(server.db);
  await queueTried(server.db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'queued', 祖父: 'queued' });

  gateways.intercept = gateways.reply = null;
  await hurryQueue(server.db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'sent', 祖父: 'sent' });
  assert.deepEqual(await faultsSeenBy(admin), []);
});

test('a wrong password is tried once a pause, and one message that gets through frees all the rest', async (t) => {
  await restartWith(t, server, { SMTP_URL: gateways.env.SMTP_URL.replace('//', '//pta:wrong@') });
  const { id, admin, publish } = await addSchool(server);
  await addCrowd(server.db, id, 69);
  const logins = [];
  gateways.reply = (step) =>
    step === 'login' && logins.push(Date.now()) ? '535 5.7.8 Bad password' : undefined;
  const post = await publish();
  await queueTried(server.db);
  assert.deepEqual(await faultsSeenBy(admin), ['email login']);
  assert.ok(await server.db.value(`SELECT next_try_at - tried_at >= '9 seconds' FROM gateway_faults`));
  await skipWaits(server.db);
  await eventually(() => logins.length > 1);
  await queueTried(server.db);
  assert.equal(logins.length, 2);

  gateways.reply = null;
  await skipWaits(server.db);
  await queueEmptied(server.db);
  assert.equal((await admin.ok.get(`C/posts/${post.id}/reach`)).deliveries.sent, 72);
});

test('a lasting refusal fails at once with its reason, which a reminder that gets through clears', async () => {
  const { admin, tellClass } = await addClass();
  gateways.intercept = ({ to }) => (to.includes('@') ? 552 : 422);
  const post = await tellClass();
  await queueTried(server.db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'message_refused', 祖父: 'number_refused' });
  assert.deepEqual(await faultsSeenBy(admin), []);
  gateways.intercept = null;
  await admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' });
  await queueEmptied(server.db);
  assert.deepEqual(await statesOf(admin, post), { 青木: 'sent', 祖父: 'sent' });
});

for (const reply of ['450 4.2.0 Greylisted', '554 5.7.1 Computer says no']) {
  test(`a recipient who alone gets "${reply}" holds up nobody, and is given up after a day`, async () => {
    const { B, admin, inA, inB, publish, tellClass } = await addClass();
    gateways.reply = (step, to) => (step === 'recipient' && to === inA.email ? reply : undefined);
    const post = await tellClass();
    const putOffs = () => server.db.value(`SELECT (data->'history'->>'putOffs')::int FROM pgboss.job`);
    const letOthersSend = async () => {
      await queueTried(server.db);
      await publish({ audienceGroupIds: [B] });
      await server.db.run(`UPDATE gateway_faults SET next_try_at = now() - interval '1 minute'`);
      await gateways.next(inB.email);
      await queueTried(server.db);
    };
    await letOthersSend();
    await skipWaits(server.db);
    await eventually(putOffs);
    assert.deepEqual([await faultsSeenBy(admin), (await statesOf(admin, post)).青木], [[], 'queued']);

    await letOthersSend();
    await server.db.run(`UPDATE pgboss.job SET data = jsonb_set(data, '{history,putOffs}', '105')`);
    await hurryQueue(server.db);
    assert.equal((await statesOf(admin, post)).青木, 'put_off');
  });
}

test('a recipient is tried again in seconds, then at least every 15 minutes for a day', () => {
  const waits = Array.from({ length: 105 }, (_, index) => secondsBeforeRetry(index + 1));
  assert.deepEqual([waits[0], Math.max(...waits)], [3, 900]);
  assert.ok(waits.reduce((sum, wait) => sum + wait) > 24 * 3600);
});

test('a message follows someone who swaps their address for a number while it waits', async () => {
  const { inA, tellClass } = await addClass();
  const phone = newNumber();
  await watchDeliveries(server).duringOutage(tellClass, () =>
    server.db.run('UPDATE users SET email = NULL, phone = $2 WHERE id = $1', [inA.userId, phone]),
  );
  const sent = gateways.messages.filter(({ to }) => [inA.email, phone].includes(to));
  assert.deepEqual(
    sent.map(({ to }) => to),
    [phone],
  );
});

test('SMS caps are apart for codes and each community, keep a reserve for urgent posts, and count only what went', async (t) => {
  await restartWith(t, server, { SMS_CODES_PER_DAY: 1, SMS_PER_COMMUNITY_PER_DAY: 2, SMS_URGENT_RESERVE: 1 });
  const outcomeIn = async ({ admin, tellClass }, fields) => {
    const post = await tellClass(fields);
    await queueEmptied(server.db);
    return (await statesOf(admin, post)).祖父;
  };
  const school = await addClass();
  await watchDeliveries(server).duringOutage(school.tellClass);
  const outcomes = [];
  for (const urgent of [false, false, true, true]) outcomes.push(await outcomeIn(school, { urgent }));
  assert.deepEqual(outcomes, ['sent', 'sms_cap', 'sent', 'sms_cap']);
  assert.equal(await outcomeIn(await addClass()), 'sent');

  assert.equal((await askForCode('080-1111-2222')).status, 204);
  await gateways.next('+818011112222');
  assertRefused(await askForCode(newNumber()), 429, 'sms_codes');
  assert.equal((await askForCode(newAddress())).status, 204);
  await server.db.run(`DELETE FROM rate_limits WHERE key LIKE 'sms_codes%'`);
});

test("no SMS goes outside the host's countries, or counts as sent without a gateway", async (t) => {
  const { admin, addMember, tellClass } = await addClass();
  await addMember({ name: '叔母', groups: ['A'], phone: '+12025550123' });
  const abroad = await tellClass();
  await queueEmptied(server.db);
  assert.equal((await statesOf(admin, abroad)).叔母, 'sms_country');
  await restartWith(t, server, { SMS_WEBHOOK_URL: undefined });
  const post = await tellClass();
  await queueEmptied(server.db);
  assert.equal((await statesOf(admin, post)).祖父, 'sms_not_offered');
});

test('whoever asked for a code learns what became of it, the same with an account and without', async () => {
  const known = await server.addUser({ phone: newNumber() });
  for (const [status, expected] of [
    [422, { state: 'refused', reason: 'number_refused' }],
    [503, { state: 'held', reason: null }],
    [undefined, { state: 'sent', reason: null }],
  ]) {
    gateways.intercept = () => status;
    const numbers = [known.phone, newNumber()];
    for (const number of numbers) await askForCode(number);
    await (status ? queueTried : hurryQueue)(server.db);
    for (const number of numbers) assert.deepEqual(await codeStatus(number), expected);
  }
  assert.equal((await codeStatus(known.phone, 'someone else')).state, 'unknown');
});

test('with an SMS gateway and no mail server, only a code by mail is said to be in the terminal', async (t) => {
  await restartWith(t, server, { SMTP_URL: undefined });
  t.mock.method(console, 'log', () => {});
  const [address, number] = [newAddress(), newNumber()];
  await Promise.all([address, number].map(askForCode));
  await queueEmptied(server.db);
  assert.deepEqual(
    [(await codeStatus(address)).state, (await codeStatus(number)).state],
    ['printed', 'sent'],
  );
  const { printsMail, printsSms } = await stranger.ok.get('/api/host');
  assert.deepEqual([printsMail, printsSms], [true, false]);
});

test('a code that arrived though the gateway failed to say so is still good after the retry', async () => {
  const destination = newNumber();
  const arrived = [];
  gateways.intercept = (message) => arrived.push(codeIn(message.text)) && refuseForNow(message);
  await askForCode(destination);
  await queueTried(server.db);
  gateways.intercept = null;
  await hurryQueue(server.db);
  assert.equal(codeIn((await gateways.next(destination)).text), arrived[0]);
  await stranger.ok.post('/api/auth/verify', { destination, code: arrived[0], clientId: 'me' });
});

test('a code that another process minted is still good after this one has sent its own', async () => {
  const destination = newNumber();
  await watchDeliveries(server).duringOutage(
    () => askForCode(destination),
    async () => {
      const id = await server.db.value('SELECT id FROM codes WHERE destination = $1', [destination]);
      await server.db.run('UPDATE codes SET code_hash = $2 WHERE id = $1', [id, hashOf(id, '123456')]);
    },
  );
  await stranger.ok.post('/api/auth/verify', { destination, code: '123456', clientId: 'me' });
});
