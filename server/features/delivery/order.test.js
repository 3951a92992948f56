import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { newAddress, newNumber } from '../../testing/destinations.js';
import { eventually, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { addSchool } from '../posts/testing.js';
import { addCrowd, hang, restartWith } from './testing.js';

const server = await startTestServer({ LOG_LEVEL: 'error' });
const { gateways } = server;
after(server.close);
afterEach(() => (gateways.intercept = gateways.reply = null));

async function addTown(size) {
  const town = await addSchool(server);
  await addCrowd(server.db, town.id, size - 3);
  return town;
}

const fannedOut = () =>
  eventually(
    () => server.db.value(`SELECT NOT EXISTS (SELECT FROM pgboss.job WHERE name = 'fan_out')`),
    60_000,
  );

/** Runs `queueUp` while the mail server answers nothing. Gives the subjects in the order that they then arrive. */
async function orderAfter(queueUp) {
  const sentBefore = gateways.messages.length;
  const stalled = hang(gateways);
  await queueUp();
  await fannedOut();
  stalled.release();
  await queueEmptied(server.db);
  return gateways.messages.slice(sentBefore).map(({ subject }) => subject);
}

/** Over several connections a mail can arrive after later ones, as when its own is being opened again. */
const useOneConnection = (t) =>
  restartWith(t, server, { SMTP_URL: `${gateways.env.SMTP_URL}?maxConnections=1` });

const lastOf = (subjects, word) => subjects.findLastIndex((subject) => subject.includes(word));
const firstOf = (subjects, word) => subjects.findIndex((subject) => subject.includes(word));
const askForCode = (destination) => server.stranger.ok.post('/api/auth/code', { destination });

/** A gateway that has just taken a message is used at full width. */
const proveGateway = (destination) => askForCode(destination).then(() => queueEmptied(server.db));

test('a small community takes turns with a large one that came first, and each gets one mail', async (t) => {
  await useOneConnection(t);
  const [town, club] = [await addTown(600), await addTown(30)];
  const subjects = await orderAfter(async () => {
    await town.publish({ type: 'safety', title: '町' });
    await fannedOut();
    await club.publish({ type: 'safety', title: '部' });
  });
  assert.deepEqual([subjects.length, new Set(gateways.messages.map(({ to }) => to)).size], [630, 630]);
  assert.ok(lastOf(subjects, '部') < 100, `${lastOf(subjects, '部')}`);
});

test("first messages go before reminders, another community's too", async (t) => {
  await useOneConnection(t);
  const [town, club] = [await addTown(100), await addTown(100)];
  const post = await town.publish({ title: '町' });
  await queueEmptied(server.db);
  const subjects = await orderAfter(async () => {
    await town.admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unread' });
    await fannedOut();
    await club.publish({ title: '部' });
  });
  // Its author has read it.
  assert.equal(subjects.length, 99 + 100);
  assert.ok(lastOf(subjects, '部') < lastOf(subjects, '町'));
});

test('a reminder adds no second copy for those whose first is still waiting', async () => {
  const town = await addTown(40);
  const subjects = await orderAfter(async () => {
    const post = await town.publish({ type: 'safety' });
    await fannedOut();
    await town.admin.ok.post(`C/posts/${post.id}/remind`, { who: 'unanswered' });
  });
  assert.deepEqual([subjects.length, new Set(subjects).size], [40, 1]);
});

test('an SMS gateway that hangs holds up no mail', async () => {
  const { id, inA, publish } = await addSchool(server);
  await addCrowd(server.db, id, 30, 'phone', `'+8180' || (12340000 + n)`);
  await proveGateway(newNumber());
  const texts = hang(gateways, ({ to }) => !to.includes('@'));
  await publish();
  await eventually(() => texts.count >= 10);
  await publish();
  await gateways.next(inA.email);
  await gateways.next(inA.email);
  assert.equal(texts.count, 10);
  texts.release();
  await queueEmptied(server.db);
  assert.equal(gateways.messages.filter(({ to }) => to.startsWith('+81801234')).length, 60);
});

test('a server that allows three connections is used within them, with codes and urgent mail next', async (t) => {
  await restartWith(t, server, {});
  const [town, club] = [await addTown(150), await addTown(20)];
  await eventually(() => gateways.countConnections() === 0);
  let refusals = 0;
  gateways.reply = (step) =>
    step === 'connect' && gateways.countConnections() > 3 && ++refusals
      ? '421 Too many connections'
      : undefined;
  await proveGateway(newAddress());
  const subjects = await orderAfter(async () => {
    await town.publish({ title: '会報' });
    await eventually(() => refusals >= 2);
    await club.publish({ title: '休校', urgent: true });
    await askForCode(newAddress());
    await fannedOut();
    const TAKEN = `SELECT count(DISTINCT name) = 3 FROM pgboss.job WHERE state = 'active'`;
    await eventually(() => server.db.value(TAKEN));
  });
  assert.equal(subjects.length, 171);
  assert.ok(firstOf(subjects, 'コード') < 15 && lastOf(subjects, '休校') < 100, subjects.join('\n'));
  assert.ok(refusals < 20, `${refusals}`);
  assert.deepEqual((await town.admin.ok.get('C/sending')).faults, []);
});

test('maxConnections=30 sends thirty at once', async (t) => {
  await restartWith(t, server, { SMTP_URL: `${gateways.env.SMTP_URL}?maxConnections=30` });
  const town = await addTown(70);
  await proveGateway(newAddress());
  const stalled = hang(gateways);
  await town.publish();
  await eventually(() => stalled.count >= 30);
  assert.equal(stalled.count, 30);
  stalled.release();
  await queueEmptied(server.db);
});

test('a code and an urgent post go out while 5,000 messages wait on a mail server that hangs', async () => {
  const [town, school] = [await addTown(5003), await addSchool(server)];
  const newsletter = hang(gateways, ({ subject }) => subject.includes('会報'));
  const post = await town.publish({ title: '会報' });
  await eventually(() => newsletter.count > 0, 60_000);

  await askForCode('hanako@example.jp');
  await school.publish({ title: '休校', urgent: true });
  assert.match((await gateways.next('hanako@example.jp')).text, /\d{6}/);
  assert.match((await gateways.next(school.inA.email)).subject, /休校/);
  await fannedOut();
  assert.equal((await town.admin.ok.get(`C/posts/${post.id}/reach`)).deliveries.queued, 5003);
  newsletter.release();
});
