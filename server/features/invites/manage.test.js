import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { nextCode } from '../../testing/codes.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { forgetStaleInvites } from './retention.js';
import { letDaysPass, sendInvite } from './testing.js';

const server = await startTestServer();
const { db, gateways } = server;
after(server.close);
afterEach(() => (gateways.intercept = null));

const listed = async (admin, query = '') =>
  (await admin.ok.get(`C/invites?${query}`)).items.map(({ destination }) => destination);

test('the list tells four statuses apart, and resending all passes over who has joined', async () => {
  const community = await server.addCommunity();
  const { admin } = community;
  await sendInvite(server, admin, { destination: 'expired@example.jp' });
  await letDaysPass(server, community, 7);
  const { token } = await sendInvite(server, admin, { destination: 'accepted@example.jp' });
  await (await server.addUser({ email: 'accepted@example.jp' })).ok.post('/api/invites/accept', { token });
  await sendInvite(server, admin, { destination: 'pending@example.jp' });
  gateways.intercept = () => 550;
  await admin.ok.post('C/invites', { destination: 'undeliverable@example.jp' });
  await queueEmptied(db);

  const counts = { pending: 1, accepted: 1, expired: 1, undeliverable: 1 };
  assert.deepEqual((await admin.ok.get('C/invites/summary')).counts, counts);
  for (const status of Object.keys(counts))
    assert.deepEqual(await listed(admin, `status=${status}`), [`${status}@example.jp`]);

  gateways.intercept = null;
  assert.deepEqual(await admin.ok.post('C/invites/resend', {}), { count: 3 });
  await queueEmptied(db);
  assert.deepEqual((await admin.ok.get('C/invites/summary')).counts, {
    pending: 3,
    accepted: 1,
    expired: 0,
    undeliverable: 0,
  });
  assert.equal(gateways.messages.filter(({ to }) => to === 'accepted@example.jp').length, 1);
});

test("the list pages in the roster's order, and finds names and numbers as typed", async () => {
  const { admin } = await server.addCommunity();
  await admin.ok.post('C/roster/import', {
    text: '髙橋 花子 a@example.jp\n佐藤 090-7777-0001\nc@example.jp',
  });
  const { items, nextCursor } = await admin.ok.get('C/invites?limit=2');
  const all = [
    ...items.map(({ destination }) => destination),
    ...(await listed(admin, `cursor=${nextCursor}`)),
  ];
  assert.deepEqual(all, ['a@example.jp', '+819077770001', 'c@example.jp']);
  for (const search of ['髙橋花子', '高橋'])
    assert.deepEqual(await listed(admin, `search=${search}`), ['a@example.jp']);
  assert.deepEqual(await listed(admin, 'search=０９０－７７７７'), ['+819077770001']);
  assert.deepEqual(await listed(admin, 'search=%25'), []);
});

test('while invites wait, progress shows, a code gets through, and revoking stops the rest', async () => {
  const { admin } = await server.addCommunity();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const isBulk = ({ to }) => to.startsWith('bulk');
  gateways.intercept = (message) => isBulk(message) && held;
  await admin.ok.post('C/roster/import', {
    text: Array.from({ length: 50 }, (_, index) => `bulk${index}@example.jp`).join('\n'),
  });
  const { sending, batchSize } = await admin.ok.get('C/invites/summary');
  assert.deepEqual([sending, batchSize], [50, 50]);
  assert.deepEqual(await admin.ok.post('C/invites/resend', {}), { count: 0 });

  await server.stranger.ok.post('/api/auth/code', { destination: 'hurry@example.jp' });
  assert.match(await nextCode(gateways, 'hurry@example.jp'), /^\d{6}$/);

  assert.deepEqual(await admin.ok.post('C/invites/revoke', { status: 'pending' }), { count: 50 });
  release();
  await queueEmptied(db);
  assert.ok(gateways.messages.filter(isBulk).length < 50);
});

test('a resend that is repeated after a lost reply mails nobody again', async () => {
  const { admin } = await server.addCommunity();
  const destination = 'resent@example.jp';
  const { id } = await admin.ok.post('C/invites', { destination });
  for (const path of ['C/invites/resend', `C/invites/${id}/resend`]) {
    const body = { clientId: crypto.randomUUID() };
    for (let tries = 0; tries < 2; tries++) {
      await queueEmptied(db);
      await admin.ok.post(path, body);
    }
  }
  await queueEmptied(db);
  assert.equal(gateways.messages.filter(({ to }) => to === destination).length, 3);
});

test('a repeated invitation is sent once, and revoking all holds only for as many as were shown', async () => {
  const { admin } = await server.addCommunity();
  const body = { destination: 'once@example.jp', clientId: crypto.randomUUID() };
  const { id } = await admin.ok.post('C/invites', body);
  await queueEmptied(db);
  assert.equal((await admin.ok.post('C/invites', body)).id, id);
  await queueEmptied(db);
  assert.equal(gateways.messages.filter(({ to }) => to === body.destination).length, 1);

  await admin.ok.post('C/invites', { ...body, destination: 'other@example.jp' });
  assertRefused(await admin.post('C/invites/revoke', { status: 'pending', count: 1 }), 409, 'stale');
  assert.deepEqual(await admin.ok.post('C/invites/revoke', { status: 'pending', count: 2 }), { count: 2 });
});

test('a repeat mails nobody again when it renews an invitation, nor without a client id', async () => {
  const { admin } = await server.addCommunity();
  const destination = 'twice@example.jp';
  async function mailsAfter(fields) {
    const { id } = await admin.ok.post('C/invites', { destination, ...fields });
    await queueEmptied(db);
    assert.equal((await admin.ok.post('C/invites', { destination, ...fields })).id, id);
    await queueEmptied(db);
    return gateways.messages.filter(({ to }) => to === destination).length;
  }
  assert.equal(await mailsAfter({}), 1);
  await db.run(`UPDATE invites SET created_at = now() - interval '11 minutes' WHERE destination = $1`, [
    destination,
  ]);
  assert.equal(await mailsAfter({}), 2);
  assert.equal(await mailsAfter({ role: 'admin' }), 3);
  assert.equal(await mailsAfter({ role: 'admin', clientId: crypto.randomUUID() }), 4);
});

test("a revoked link is dead, and another community's administrator cannot touch an invite", async () => {
  const [{ admin }, other, person] = [
    await server.addCommunity(),
    await server.addCommunity(),
    await server.addUser(),
  ];
  const { id, token } = await sendInvite(server, admin, { destination: person.email });
  assertRefused(await other.admin.delete(`C/invites/${id}`), 404, 'not_found');
  assertRefused(await other.admin.post(`C/invites/${id}/resend`), 404, 'not_found');
  await admin.ok.delete(`C/invites/${id}`);
  assertRefused(await person.post('/api/invites/accept', { token }), 404, 'invite_unknown');
});

test('a bad address, a foreign group and a plain member are refused', async () => {
  const [{ admin, addMember }, other] = [
    await server.addCommunity(),
    await server.addCommunity({ groups: ['A'] }),
  ];
  const destination = 'a@example.jp';
  assertRefused(await admin.post('C/invites', { destination: '03-1234-5678' }), 400, 'landline');
  assertRefused(
    await admin.post('C/invites', { destination, groupIds: [other.groups.A] }),
    400,
    'unknown_group',
  );
  assertRefused(await (await addMember()).post('C/invites', { destination }), 403, 'admin_only');
  assert.deepEqual(await listed(admin), []);
});

test("an invite is in its recipient's language, or else its sender's", async () => {
  const { admin } = await server.addCommunity();
  const { email } = await server.addUser({ language: 'ja' });
  for (const destination of [email, 'unknown@example.jp']) await admin.ok.post('C/invites', { destination });
  assert.equal((await gateways.next(email)).subject, '【さくら小学校PTA】連絡網への招待');
  assert.equal((await gateways.next('unknown@example.jp')).subject, '[さくら小学校PTA] You are invited');
});

test('an unused invite is forgotten 90 days after it expires', async () => {
  const community = await server.addCommunity();
  await sendInvite(server, community.admin, { destination: 'never@example.jp' });
  for (const [days, left] of [
    [96, ['never@example.jp']],
    [2, []],
  ]) {
    await letDaysPass(server, community, days);
    await forgetStaleInvites(server);
    assert.deepEqual(await listed(community.admin), left);
  }
});
