import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { findOnPath, installFromDebian } from '../../scripts/lib/programs.mjs';
import { createSms } from '../platform/messages/sms.js';
import { freePort } from '../testing/site.js';
import { eventually } from '../testing/wait.js';

// These run the very text that hosts copy.

const read = (file) => readFile(new URL(`../../${file}`, import.meta.url), 'utf8');
const hosting = await read('docs/hosting.md');
const example = (language) => hosting.match(new RegExp(`\`\`\`${language}\n(.+?)\`\`\``, 's'))[1];
const folder = await mkdtemp(path.join(tmpdir(), 'ccn-docs-'));
const inFolder = (name) => path.join(folder, name);
after(() => rm(folder, { recursive: true, force: true }));

async function startListening(t, port, command, args, env) {
  const child = spawn(command, args, { env, stdio: 'inherit' });
  t.after(() => child.kill());
  await eventually(() => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').then(
      () => socket.destroy(),
      () => false,
    );
  });
}

test('the documented nginx redirects port 80, and logs no token while the app is down', async (t) => {
  process.env.PATH += `${path.delimiter}/usr/sbin`;
  const nginx = findOnPath('nginx') ?? (installFromDebian('nginx-light', 'openssl') && findOnPath('nginx'));
  if (!nginx) return t.skip('nginx is not installed');
  const [plain, secure, app] = [await freePort(), await freePort(), await freePort()];
  const certify =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', certify.split(' '), { cwd: folder, stdio: 'ignore' });
  const site = example('nginx')
    .replace('listen 80', `listen 127.0.0.1:${plain}`)
    .replace('listen 443', `listen 127.0.0.1:${secure}`)
    .replace(':3000', `:${app}`)
    .replaceAll('/etc/letsencrypt/live/renraku.example.jp', folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  await writeFile(
    inFolder('nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log error.log; events {}
     http { access_log access.log; ${temporary.join(' ')} ${site} }`,
  );
  await startListening(t, secure, nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log']);

  const ca = await readFile(inFolder('fullchain.pem'));
  const get = async (client, port, link) =>
    (
      await once(client.get({ host: '127.0.0.1', servername: 'localhost', port, path: link, ca }), 'response')
    )[0].resume();
  for (const link of ['/invite/SECRET', '/join/SECRET', '/r/SECRET?openExternalBrowser=1']) {
    assert.equal((await get(http, plain, link)).headers.location, `https://renraku.example.jp${link}`);
    assert.equal((await get(https, secure, link)).statusCode, 502);
  }
  for (const log of ['access.log', 'error.log'])
    assert.doesNotMatch(await readFile(inFolder(log), 'utf8'), /SECRET/);
});

test('the documented SMS relay never passes a refusal in a 200 for sent', async (t) => {
  let reply;
  const requests = [];
  const provider = http.createServer(async (req, res) => {
    requests.push(Object.fromEntries(new URLSearchParams(await text(req))));
    res.end(reply);
  });
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  t.after(() => provider.close().closeAllConnections());
  const env = { RELAY_PORT: await freePort(), PROVIDER_URL: `http://127.0.0.1:${provider.address().port}` };
  await writeFile(inFolder('sms-relay.mjs'), example('js'));
  await startListening(t, env.RELAY_PORT, process.execPath, [inFolder('sms-relay.mjs')], env);

  const sms = createSms({ SMS_WEBHOOK_URL: `http://127.0.0.1:${env.RELAY_PORT}` });
  const outcomes = [];
  for (reply of [
    ...['accepted', 'bad_number', 'no_credit'].map((result) => JSON.stringify({ result })),
    '<html>',
  ]) {
    const sending = sms.send({ to: '+819012345678', text: '休校' }, { signal: t.signal });
    outcomes.push(
      await sending.then(
        () => 'sent',
        ({ reason }) => reason,
      ),
    );
  }
  assert.deepEqual(outcomes, ['sent', 'number_refused', 'quota', 'refusing']);
  assert.deepEqual(requests[0], { number: '+819012345678', message: '休校' });
});

test('npm start passes SIGTERM on to the server', { skip: process.platform === 'win32' }, async () => {
  const { start } = JSON.parse(await read('package.json')).scripts;
  await Promise.all(['scripts', 'server'].map((name) => mkdir(inFolder(name))));
  await writeFile(inFolder('package.json'), JSON.stringify({ scripts: { start } }));
  await writeFile(inFolder('scripts/build.mjs'), '');
  await writeFile(
    inFolder('server/cli.js'),
    `process.on('SIGTERM', () => { console.log('stopped'); process.exit(); });
     console.log('ready');
     setTimeout(() => {}, 30_000);`,
  );
  const npm = spawn('npm', ['start', '--silent', '--no-update-notifier'], { cwd: folder });
  let output = '';
  npm.stdout.on('data', (chunk) => (output += chunk));
  await eventually(() => output.includes('ready'));
  npm.kill('SIGTERM');
  await once(npm, 'close');
  assert.equal(output, 'ready\nstopped\n');
});
