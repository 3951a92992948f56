import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { releaseDueMessages } from '../../platform/messages/allowance.js';
import { newAddress, newNumber } from '../../testing/destinations.js';
import { ccn } from '../../testing/host.js';
import { createClient, startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { postOf } from '../posts/testing.js';

const PUBLIC_URL = 'https://renraku.example.jp';
const server = await startTestServer({ PUBLIC_URL, LOG_LEVEL: 'error', RATE_LIMIT_SCALE: '100' });
const { db, gateways, services } = server;
const { DATA_DIR, DATABASE_URL } = services.config;
const env = { PUBLIC_URL, DATA_DIR, DATABASE_URL, ...gateways.env };
after(server.close);

async function register(name, founder) {
  const { token, ok } = founder ?? (await server.addUser());
  const { id } = await ok.post('/api/communities', { name, type: 'pta' });
  return createClient(server.url, { token, communityId: id });
}

async function invite(admin, destinations) {
  const invites = [];
  for (const destination of destinations) invites.push(await admin.ok.post('C/invites', { destination }));
  return invites;
}

const addresses = (count) => Array.from({ length: count }, () => newAddress());
const allowanceOf = async (admin) => (await admin.ok.get('C/sending')).allowance;

async function countSentTo(destinations) {
  await queueEmptied(db);
  return gateways.messages.filter(({ to }) => destinations.includes(to)).length;
}

async function letADayPass() {
  await db.run(`UPDATE allowance_uses SET used_at = used_at - interval '1 day'`);
  await releaseDueMessages(services);
}

test("a host's first community sends freely", async () => {
  const admin = await register('さくら小学校PTA');
  const people = [...addresses(21), newNumber()];
  await invite(admin, people);
  assert.deepEqual([await countSentTo(people), await allowanceOf(admin)], [22, null]);
});

test("a stranger's sends 20 mails a day and no SMS; the rest outlast their expiry, and go once it is trusted", async (t) => {
  const warn = t.mock.method(services.log, 'warn');
  const admin = await register('格安 セール');
  assert.deepEqual(await allowanceOf(admin), { mailsADay: 20, mailsLeft: 20, held: { email: 0, sms: 0 } });
  const [mails, numbers] = [addresses(45), [newNumber(), newNumber()]];
  const invites = await invite(admin, [...mails, ...numbers]);
  assert.deepEqual([await countSentTo(mails), await countSentTo(numbers)], [20, 0]);
  assert.ok(warn.mock.calls.some((call) => call.arguments[1].endsWith(`ccn trust ${admin.communityId}`)));

  await admin.ok.post(`C/invites/${invites[40].id}/resend`);
  await admin.ok.delete(`C/invites/${invites[20].id}`);
  assert.deepEqual(await allowanceOf(admin), { mailsADay: 20, mailsLeft: 0, held: { email: 24, sms: 2 } });
  assert.match(await ccn(['doctor'], env), new RegExp(`ccn trust ID\\s+${admin.communityId} +"格安 セール"`));

  await releaseDueMessages(services);
  assert.equal(await countSentTo(mails), 20);
  await letADayPass();
  assert.deepEqual([await countSentTo(mails), await countSentTo(numbers)], [40, 0]);

  await db.run(`UPDATE invites SET expires_at = now() - interval '1 day' WHERE queued`);
  assert.match(await ccn(['trust', '格安　セール'], env), /now queued: 6/);
  assert.deepEqual([await countSentTo(mails), await countSentTo(numbers)], [44, 2]);
  assert.equal((await admin.ok.get('C/invites/summary')).counts.pending, 46);
  assert.equal(await allowanceOf(admin), null);
});

test("resending counts; mail to a community's own members does not, and their SMS waits", async () => {
  const { id, admin, addMember } = await server.addCommunity();
  const [parent, grandfather] = [await addMember(), await addMember({ phone: newNumber() })];
  const target = newAddress();
  for (let times = 0; times < 22; times++)
    await admin.ok.post('C/invites', { destination: target, clientId: crypto.randomUUID() });
  await admin.ok.post('C/posts', postOf({ urgent: true }));
  const counts = () => Promise.all([target, parent.email, grandfather.phone].map((to) => countSentTo([to])));
  assert.deepEqual(await counts(), [20, 1, 0]);
  await ccn(['trust', id], env);
  assert.deepEqual((await counts()).slice(1), [1, 1]);
});

test('all such communities together send 200 a day, deleted ones included', async () => {
  await db.run('DELETE FROM allowance_uses');
  await db.run(
    'INSERT INTO allowance_uses (community_id) SELECT gen_random_uuid() FROM generate_series(1, 195)',
  );
  const [one, other] = [await register('一'), await register('二')];
  const people = addresses(10);
  await Promise.all([invite(one, people.slice(0, 5)), invite(other, people.slice(5))]);
  assert.equal(await countSentTo(people), 5);
  await letADayPass();
  assert.equal(await countSentTo(people), 10);
});

test('trust by a name that two communities share asks for the id', async () => {
  const copy = await register('さくら小学校ＰＴＡ');
  assert.match(
    await ccn(['trust', 'さくら小学校PTA'], env, 1),
    new RegExp(`Use an id.+${copy.communityId}`, 's'),
  );
  assert.ok(await allowanceOf(copy));
});

test("a community registered from the allowlist, or on one's own computer, has no allowance", async (t) => {
  const { config } = services;
  t.after(() => Object.assign(config, { PUBLIC_URL, REGISTRATION_ALLOWLIST: undefined }));
  const founder = await server.addUser();
  config.REGISTRATION_ALLOWLIST = [founder.email];
  assert.equal(await allowanceOf(await register('役員会', founder)), null);

  Object.assign(config, { PUBLIC_URL: 'http://localhost:3000', REGISTRATION_ALLOWLIST: undefined });
  const admin = await register('お試し');
  const number = newNumber();
  await invite(admin, [number]);
  assert.deepEqual([await countSentTo([number]), await allowanceOf(admin)], [1, null]);
});
