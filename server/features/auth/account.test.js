import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openSession } from '../../platform/access.js';
import { anotherCode, nextCode } from '../../testing/codes.js';
import { assertRefused, createClient, eventually, startTestServer } from '../../testing/index.js';
import { tablesHolding } from '../../testing/tables.js';
import { addSchool, answer, dateIn } from '../posts/testing.js';

const server = await startTestServer();
after(server.close);

async function codeFrom(caller, path, destination) {
  await caller.ok.post(path, { destination });
  return nextCode(server.gateways, destination);
}
const addDestination = async (person, destination) =>
  person.post('/api/me/verify', { destination, code: await codeFrom(person, '/api/me/code', destination) });
async function signIn(destination) {
  const code = await codeFrom(server.stranger, '/api/auth/code', destination);
  return server.stranger.ok.post('/api/auth/verify', { destination, code });
}
const onAnotherDevice = async ({ userId, communityId }) =>
  createClient(server.url, { token: await openSession(server.db, userId), communityId });
const assertSignedOut = async (device) => assertRefused(await device.get('/api/me'), 401, 'not_signed_in');

test('a number added by code signs in to the same account, and a replaced address no longer does', async () => {
  const person = await server.addUser();
  await addDestination(person, '+819011112222');
  const { email, phone } = (await addDestination(person, 'new@example.jp')).body;
  assert.deepEqual([email, phone], ['new@example.jp', '+819011112222']);
  assert.equal((await signIn(phone)).userId, person.userId);
  assert.equal((await signIn(email)).userId, person.userId);
  assert.notEqual((await signIn(person.email)).userId, person.userId);
});

test('confirming an address again after a lost reply gives the same account', async () => {
  const person = await server.addUser();
  const destination = 'again@example.jp';
  const adding = { destination, code: await codeFrom(person, '/api/me/code', destination) };
  const account = await person.ok.post('/api/me/verify', adding);
  assert.deepEqual(await person.ok.post('/api/me/verify', adding), account);
  assertRefused(await (await server.addUser()).post('/api/me/verify', adding), 400, 'wrong_code');
});

test('a code for adding an address serves only that purpose, and only the account that asked', async () => {
  const [person, other] = [await server.addUser(), await server.addUser()];
  const destination = 'purpose@example.jp';
  const code = await codeFrom(person, '/api/me/code', destination);
  assertRefused(
    await person.post('/api/me/verify', { destination, code: anotherCode(code) }),
    400,
    'wrong_code',
  );
  assertRefused(await other.post('/api/me/verify', { destination, code }), 400, 'wrong_code');
  assertRefused(await server.stranger.post('/api/auth/verify', { destination, code }), 400, 'wrong_code');
  assert.equal((await person.ok.get('/api/me')).email, person.email);
  assert.equal((await person.ok.post('/api/me/verify', { destination, code })).email, destination);
});

test("another account's address is refused, and only after its code was given", async () => {
  const [person, other] = [await server.addUser(), await server.addUser()];
  assertRefused(await addDestination(person, other.email), 409, 'destination_taken');
  assert.equal((await signIn(other.email)).userId, other.userId);
});

test('one way to sign in always remains, also when both are removed at once', async () => {
  const person = await server.addUser({ email: 'both@example.jp', phone: '+819033334444' });
  const replies = await Promise.all([person.delete('/api/me/email'), person.delete('/api/me/phone')]);
  const [removed, refused] = replies.sort((a, b) => a.status - b.status);
  assertRefused(refused, 409, 'last_destination');
  assert.deepEqual(await person.ok.get('/api/me'), removed.body);
});

test('signing out ends one session, and signing out everywhere ends all, with their sockets', async () => {
  const { inA: phone, inB: neighbour } = await addSchool(server);
  const [tablet, lostPhone] = [await onAnotherDevice(phone), await onAnotherDevice(phone)];
  const [tabletSocket, lostSocket] = [await tablet.connect(), await lostPhone.connect()];

  await tablet.ok.post('/api/auth/sign-out');
  await assertSignedOut(tablet);
  await eventually(() => tabletSocket.disconnected);
  assert.equal((await lostSocket.settle()).error, undefined);

  await phone.ok.post('/api/auth/sign-out-everywhere');
  await Promise.all([phone, lostPhone].map(assertSignedOut));
  await eventually(() => lostSocket.disconnected);
  await neighbour.ok.get('/api/me');
});

test('a sign-in lasts until 90 days after its last use', async () => {
  const person = await server.addUser();
  const letPass = (days) =>
    server.db.run(
      'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
      [person.userId, days],
    );
  for (const days of [89, 89]) {
    await letPass(days);
    await person.ok.get('/api/me');
  }
  await letPass(91);
  await assertSignedOut(person);
});

test('a deleted account leaves its counts in open and closed results, and its name and address nowhere', async () => {
  const { admin, inA, addMember, publish } = await addSchool(server);
  const leaver = await addMember({ name: '去田 去子', groups: ['A'] });
  const [open, closed] = [await publish({ type: 'survey' }), await publish({ type: 'survey' })];
  for (const post of [open, closed]) {
    await answer(inA, post);
    await leaver.ok.put(`C/posts/${post.id}/response`, {
      optionIds: [post.options[1].id],
      comment: '去田です',
    });
  }
  await admin.ok.post(`C/posts/${closed.id}/close`);
  await leaver.ok.post('C/notices', { reason: 'late', targetName: '去田 太郎', date: dateIn(0) });
  const socket = await leaver.connect();
  assert.notDeepEqual(await tablesHolding(server.db, '去田'), []);

  await leaver.ok.delete('/api/me');

  for (const post of [open, closed]) {
    const { responders, audienceSize, options } = await admin.ok.get(`C/posts/${post.id}/tally`);
    assert.deepEqual([responders, audienceSize, options.map(({ count }) => count)], [2, 4, [1, 1]]);
    assert.match(String((await admin.get(`C/posts/${post.id}/results.csv`)).bytes), /反対/);
  }
  for (const trace of ['去田', leaver.email]) assert.deepEqual(await tablesHolding(server.db, trace), []);
  await assertSignedOut(leaver);
  await eventually(() => socket.disconnected);
  const newcomer = createClient(server.url, await signIn(leaver.email));
  assert.deepEqual((await newcomer.ok.get('/api/communities')).items, []);
});

test('an only administrator keeps their account and every membership, until that community is deleted', async () => {
  const { admin } = await server.addCommunity({ name: '青空クラブ' });
  await (await server.addCommunity()).addMember({ user: admin });
  const refused = await admin.delete('/api/me');
  assertRefused(refused, 409, 'last_admin_of');
  assert.match(refused.body.error.message, /青空クラブ/);
  assert.equal((await admin.ok.get('/api/communities')).items.length, 2);

  await admin.ok.delete('C', { name: '青空クラブ' });
  await admin.ok.delete('/api/me');
  await assertSignedOut(admin);
});

test('of two administrators who delete their accounts at once, exactly one succeeds', async () => {
  const { admin, addMember } = await server.addCommunity();
  const pair = [admin, await addMember({ role: 'admin' })];
  const replies = await Promise.all(pair.map((person) => person.delete('/api/me')));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
});

test('signing out everywhere voids the codes sent before it', async () => {
  const person = await server.addUser({ email: 'lost@example.jp', phone: '+819055556666' });
  const earlier = [];
  for (const destination of [person.email, person.phone])
    earlier.push({ destination, code: await codeFrom(server.stranger, '/api/auth/code', destination) });
  const adding = { destination: 'finder@example.jp' };
  adding.code = await codeFrom(person, '/api/me/code', adding.destination);

  await person.ok.post('/api/auth/sign-out-everywhere');
  for (const proof of earlier)
    assertRefused(await server.stranger.post('/api/auth/verify', proof), 400, 'wrong_code');
  assertRefused(await (await onAnotherDevice(person)).post('/api/me/verify', adding), 400, 'wrong_code');
  assert.equal((await signIn(person.email)).userId, person.userId);
});

test('other features hear when an address is replaced or removed, or every session ended', async (t) => {
  const announce = t.mock.method(server.services, 'announce');
  const person = await server.addUser();
  const revocations = () =>
    announce.mock.calls.filter(
      ({ arguments: [, name, { userId }] }) => name === 'accessRevoked' && userId === person.userId,
    ).length;
  await addDestination(person, '+819055557777');
  assert.equal(revocations(), 0);
  await addDestination(person, 'moved@example.jp');
  await person.ok.delete('/api/me/phone');
  await person.ok.post('/api/auth/sign-out-everywhere');
  assert.equal(revocations(), 3);
});

test('an address is refused in place of a number, and the reverse', async () => {
  const person = await server.addUser();
  for (const [kind, destination, refusal] of [
    ['phone', 'slip@example.jp', 'not_a_number'],
    ['email', '+819055558888', 'not_an_address'],
  ]) {
    assertRefused(await person.post('/api/me/code', { kind, destination }), 400, refusal);
    const code = await codeFrom(person, '/api/me/code', destination);
    assertRefused(await person.post('/api/me/verify', { kind, destination, code }), 400, refusal);
  }
  const { email, phone } = await person.ok.get('/api/me');
  assert.deepEqual([email, phone], [person.email, null]);
});
