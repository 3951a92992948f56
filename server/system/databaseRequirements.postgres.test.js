import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { startPgbouncer } from '../../scripts/lib/pgbouncer.mjs';
import { say } from '../features/chat/testing.js';
import { postOf } from '../features/posts/testing.js';
import { ccn } from '../testing/host.js';
import { startTestServer } from '../testing/index.js';
import { administer, createSite, freePort } from '../testing/site.js';

async function assertTurnedAway(env, reason) {
  for (const command of ['doctor', 'serve'])
    assert.match(await ccn([command], { ...env, PORT: await freePort() }, 1), reason);
}

test('a database whose encoding cannot hold every name is refused at the start', async (t) => {
  const site = await createSite(undefined, `TEMPLATE template0 ENCODING 'EUC_JP' LOCALE 'C'`);
  t.after(site.remove);
  await assertTurnedAway(site.env, /DATABASE_URL must name a database in the UTF8 encoding, not EUC_JP/);
});

test('a user who may not create tables is refused at the start', async (t) => {
  const site = await createSite();
  const url = Object.assign(new URL(site.env.DATABASE_URL), {
    username: `ccn_guest_${process.pid}`,
    password: 'guest',
  });
  await administer(site.env.DATABASE_URL, `CREATE USER ${url.username} PASSWORD '${url.password}'`);
  t.after(() => administer(site.env.DATABASE_URL, `DROP USER ${url.username}`).then(site.remove));
  await assertTurnedAway(
    { ...site.env, DATABASE_URL: url.href },
    /DATABASE_URL must name a user who may create/,
  );
});

test('SQL_ASCII, which a machine with no locale gets, cuts no character in half', async (t) => {
  const site = await createSite(undefined, `TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'`);
  const server = await startTestServer(site.env);
  t.after(() => server.close().then(site.remove));
  const { id, admin, addMember } = await server.addCommunity();
  for (const name of ['髙橋 はなこ', '佐藤 いちろう']) await addMember({ name });
  const found = await admin.ok.get('C/members?search=ハナ');
  assert.deepEqual(
    found.items.map(({ displayName }) => displayName),
    ['髙橋 はなこ'],
  );
  await say(await admin.connect(), id, 'あ'.repeat(100));
  assert.match((await admin.ok.get('C/rooms')).items[0].lastMessage.text, /^あ+$/);
});

test('through PgBouncer in session mode it starts, publishes, mails and backs up', async (t) => {
  const site = await createSite();
  const pgbouncer = await startPgbouncer(site.env.DATABASE_URL, await freePort());
  const env = { ...site.env, DATABASE_URL: pgbouncer.url };
  const server = await startTestServer(env);
  t.after(() => server.close().then(pgbouncer.remove).then(site.remove));
  assert.equal(await server.db.value('SHOW jit'), 'off');

  const { admin, addMember } = await server.addCommunity();
  const member = await addMember();
  const socket = await member.connect();
  const post = await admin.ok.post('C/posts', postOf());
  await socket.waitFor('post:new', ({ id }) => id === post.id);
  assert.ok((await server.gateways.next(member.email)).subject.includes(post.title));
  assert.match(await ccn(['backup', path.join(env.DATA_DIR, 'backup.tar.gz')], env), /Backed up/);
});
