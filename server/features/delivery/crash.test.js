import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import { readConfig } from '../../platform/config.js';
import { migrate } from '../../platform/database/migrate.js';
import { withDatabase } from '../../services.js';
import { startGateways } from '../../testing/gateways.js';
import { spawnServer } from '../../testing/process.js';
import { createSeeder } from '../../testing/seed.js';
import { createSite, freePort } from '../../testing/site.js';
import { eventually } from '../../testing/wait.js';
import { postOf } from '../posts/testing.js';

const PARENTS = 40;
const SENT_BEFORE_THE_KILL = 15;

async function seed({ db, config }) {
  await migrate(db);
  const { admin, addMember } = await createSeeder(db, `http://127.0.0.1:${config.PORT}`).addCommunity();
  const people = [admin];
  while (people.length < PARENTS) people.push(await addMember());
  return people;
}

/** Turns the queue's clocks back in place of waiting. Gives the jobs' states. */
const letAMinutePass = ({ db }) =>
  db.column(`UPDATE pgboss.job SET started_on = started_on - interval '1 minute' RETURNING state`);

test('everyone gets the mail, once, after the mail server is down and ours is killed in mid-send', async (t) => {
  const [site, gateways, PORT, mailPort] = await Promise.all([
    createSite(),
    startGateways(),
    freePort(),
    freePort(),
  ]);
  const env = { ...site.env, PORT, SMTP_URL: `smtp://127.0.0.1:${mailPort}` };
  // The mail server is down for as long as this door to it is shut.
  const door = createServer((socket) =>
    pipeline(socket, connect(new URL(gateways.env.SMTP_URL).port, '127.0.0.1'), socket, () => {}),
  );
  const people = await withDatabase(readConfig(env), seed);
  const [admin] = people;
  let server = await spawnServer(env);
  t.after(async () => {
    await server.stop();
    door.close();
    await Promise.all([gateways.close(), site.remove()]);
  });

  const post = await admin.ok.post('C/posts', postOf({ title: '台風のため休校です', urgent: true }));
  const deliveries = async () => (await admin.ok.get(`C/posts/${post.id}/reach`)).deliveries;
  await eventually(() => server.output.includes('ECONNREFUSED'));
  assert.equal((await deliveries()).queued, PARENTS);

  let offered = 0;
  gateways.intercept = () => (++offered > SENT_BEFORE_THE_KILL ? new Promise(() => {}) : undefined);
  await once(door.listen(mailPort, '127.0.0.1'), 'listening');
  await eventually(
    async () => offered > SENT_BEFORE_THE_KILL && (await deliveries()).sent === SENT_BEFORE_THE_KILL,
    60_000,
  );
  await server.stop('SIGKILL');
  assert.ok((await withDatabase(readConfig(env), letAMinutePass)).includes('active'));

  gateways.intercept = null;
  server = await spawnServer(env);
  await eventually(() => gateways.messages.length >= PARENTS, 60_000);
  await eventually(async () => (await deliveries()).sent === PARENTS);
  assert.deepEqual(gateways.messages.map(({ to }) => to).sort(), people.map(({ email }) => email).sort());
});
