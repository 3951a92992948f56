import assert from 'node:assert/strict';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { startGateways } from '../testing/gateways.js';
import { ccn, signInFromTerminal } from '../testing/host.js';
import { spawnServer } from '../testing/process.js';
import { createBareSite, createSite, freePort } from '../testing/site.js';

const site = await createSite();
const demoOutput = await ccn(['demo'], site.env);
const refusedDemo = await ccn(['demo'], site.env, 1);
await ccn(['appoint', 'さくら小学校PTA', 'parent7@example.jp'], site.env);
const server = await spawnServer(site.env);
after(async () => {
  await server.stop();
  await site.remove();
});

test('an unknown command, a missing argument or --help prints the usage', async () => {
  for (const args of [['constructor'], ['backup']])
    assert.match(await ccn(args, site.env, 1), /ccn backup FILE/);
  assert.match(await ccn(['backup', '--help'], site.env), /ccn backup FILE/);
});

test('bad settings stop the start, each by name', async () => {
  const bad = {
    PORT: 'eighty',
    PUBLIC_URL: 'renraku.example.jp',
    TRUST_PROXY: 'yes',
    DATABASE_URL: 'mysql://secret@localhost',
  };
  const output = await ccn(['serve'], { ...site.env, ...bad }, 1);
  for (const name in bad) assert.match(output, new RegExp(`^  ${name} must`, 'm'));
  assert.doesNotMatch(output, /secret|\n +at /);
});

async function refusalOfEnvFile(content, settings) {
  const file = path.join(site.env.DATA_DIR, '.env');
  await writeFile(file, content);
  return ccn(['doctor'], { ...site.env, ...settings }, 1).finally(() => rm(file));
}

test('settings are read from .env as editors save it, and the environment wins', async () => {
  for (const opening of ['', '\ufeff', 'HOST=localhost\r\n  \r\n', 'PORT=3000\n  # ポート\n']) {
    const output = await refusalOfEnvFile(`${opening}PORT=eighty\nTRUST_PROXY=yes`, { TRUST_PROXY: '1' });
    assert.equal(output, 'Bad settings:\n  PORT must be a number\n');
  }
});

test('a .env that cannot be read whole stops the start', async () => {
  for (const line of ['TRUST_PROXY: 1', 'DATA_DIR="unclosed'])
    assert.match(await refusalOfEnvFile(`PORT=3000\n${line}\n`), /^Line 2 of .env/);
  assert.match(await refusalOfEnvFile(Buffer.from('\ufeffPORT=3000', 'utf16le')), /saved as UTF-8/);
});

test('a command run away from the data says where it looked, and makes no database there', async (t) => {
  const { env, remove } = await createBareSite();
  t.after(remove);
  for (const args of [
    ['backup', 'backup.tar.gz'],
    ['appoint', 'さくら小学校PTA', 'a@example.jp'],
  ])
    assert.ok((await ccn(args, env, 1)).includes(`(${env.DATA_DIR}) is empty`));
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

test('a backup that cannot be saved says so', async () => {
  assert.match(await ccn(['backup', 'no/such/folder.tar.gz'], site.env, 1), /^The backup cannot be saved as/);
});

test('the demo names three people who can sign in and look around, and mails nobody', async () => {
  const [administrator, leader, member] = demoOutput.match(/\S+@example\.jp/g);
  const chair = await signInFromTerminal(server, administrator);
  const parent = await signInFromTerminal(server, member);
  const classLeader = await signInFromTerminal(server, leader);
  const { counts } = await chair.ok.get('C/directory');
  assert.deepEqual(
    [counts.households, counts.children, counts.byReach],
    [72, 87, { account: 71, invited: 0, paper: 6 }],
  );
  assert.equal((await chair.ok.get('C/posts')).items.length, 7);
  const [meeting] = (await chair.ok.get('C/posts?type=vote')).items;
  const tally = await chair.ok.get(`C/posts/${meeting.id}/tally`);
  assert.deepEqual([tally.questions.length, tally.responders, tally.quorum.met], [3, 60, true]);
  const [classNews] = (await classLeader.ok.get('C/posts?type=announcement')).items;
  assert.equal(classNews.can.manage, true);
  assert.equal((await parent.ok.get('C/household')).children.length, 2);
  const { items } = await parent.ok.get('C/posts?unanswered=true');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['授業参観後の懇談会の出欠', '書面総会の議決'],
  );
  assert.doesNotMatch(server.output, /To parent/);
  assert.match(refusedDemo, /needs an empty database/);
});

test('the host appoints administrators, with the server stopped or running, and the log says so', async () => {
  await ccn(['appoint', 'さくら小学校PTA', 'Successor@Example.jp'], site.env);
  const successor = await signInFromTerminal(server, 'successor@example.jp');
  assert.equal((await successor.ok.get('C/members?role=admin')).items.length, 3);
  const { items } = await successor.ok.get('C/log');
  assert.equal(items.filter(({ action }) => action === 'host_appointed').length, 2);
  assert.match(
    await ccn(['appoint', 'さくら', 'a@example.jp'], site.env, 1),
    /Use an id:\n +[-\da-f]{36} +"さくら小学校PTA"/,
  );
  assert.match(await ccn(['appoint', 'さくら小学校PTA', '03-1234-5678'], site.env, 1), /landline.+mobile/is);
});

test('the doctor passes a sound installation', async (t) => {
  const gateways = await startGateways();
  t.after(gateways.close);
  const output = await ccn(['doctor'], { ...site.env, ...gateways.env });
  assert.match(
    output,
    /^ok +Database: .+communities: 1, stored files: 2\nok +Storage: .+\nok +Mail: .+ accepts/,
  );
});

test('the doctor names a lost file and a mail server that is down', async () => {
  const files = path.join(site.env.DATA_DIR, 'files');
  const [, stored] = await readdir(files, { recursive: true });
  await rename(path.join(files, stored), path.join(site.env.DATA_DIR, 'elsewhere'));
  const output = await ccn(['doctor'], { ...site.env, SMTP_URL: `smtp://127.0.0.1:${await freePort()}` }, 1);
  assert.match(output, /FAILED +Database: 1 of its 2 stored files/);
  assert.match(output, /FAILED +Mail: .*ECONNREFUSED/);
});
