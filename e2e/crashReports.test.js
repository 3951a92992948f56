import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as bodyOf } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { button, checkScreen, eventually, startApp, text } from './support/index.js';

const received = [];
const sentry = createServer(async (req, res) => {
  received.push({ referer: req.headers.referer, envelope: await bodyOf(req) });
  res.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
});
await once(sentry.listen(0, '127.0.0.1'), 'listening');
after(() => sentry.close().closeAllConnections());

const app = await startApp({ SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` });
const { admin, id } = await app.addCommunity();

const REPORTS = '**/envelope/**';
const REPORTER = /crashReports-\w+\.js/;

/** The account screen, one tap away, will get a reply that it cannot draw. */
async function openMore(prepare) {
  const page = await app.open(admin, '/api/health', { serviceWorkers: 'block' });
  await page.route('**/api/me', (route) =>
    route.fulfill({ json: { id: admin.userId, email: 42, language: 'ja' } }),
  );
  await prepare?.(page);
  await page.goto(`${app.url}/c/${id}/more`);
  return page;
}

async function crash(page) {
  await button(page, /^アカウント/).click();
  await text(page, '問題が発生しました').waitFor();
}

async function goBackToHome(page) {
  await button(page, '最初の画面に戻る').click();
  await button(page, /^さくら小学校PTA/).click();
  await button(page, '最初の投稿を作成').waitFor();
  assert.deepEqual(
    app.consoleErrors.splice(0).map((line) => line.split(':')[0]),
    ['TypeError'],
  );
}

async function nextReport() {
  const request = await eventually(() => received.shift());
  assert.doesNotMatch(
    JSON.stringify(request),
    new RegExp([id, admin.token, admin.email, admin.userId, '山田', 'さくら'].join('|')),
  );
  return JSON.parse(request.envelope.split('\n')[2]);
}

test('a crash shows a way back, and is reported with its place in the code and nothing personal', async () => {
  const page = await openMore();
  await crash(page);
  await checkScreen(page, 'crash');
  const { exception, sdk, ...rest } = await nextReport();
  assert.equal(exception.values[0].type, 'TypeError');
  assert.match(exception.values[0].stacktrace.frames.at(-1).filename, /^app:\/\/\/[\w-]+\.js$/);
  assert.equal(sdk.settings.infer_ip, 'never');
  assert.deepEqual(Object.keys(rest).sort(), [
    'environment',
    'event_id',
    'level',
    'platform',
    'release',
    'tags',
    'timestamp',
  ]);
  await goBackToHome(page);
});

test('unhandled errors and rejections are reported once each, without their messages', async () => {
  const page = await app.open(admin, `/account?secret=${id}`);
  // This row comes with the same reply as the DSN.
  await button(page, /^携帯電話番号/).waitFor();
  await page.evaluate(
    (email) =>
      void setTimeout(() => {
        throw new RangeError(`山田 会長\n${email}`);
      }),
    admin.email,
  );
  assert.equal((await nextReport()).exception.values[0].type, 'RangeError');
  await page.evaluate(() => void Promise.reject(new URIError(location.href)));
  assert.equal((await nextReport()).exception.values[0].type, 'URIError');
  await eventually(() => app.consoleErrors.length === 2);
  app.consoleErrors.length = 0;
});

for (const [what, address] of [
  ['Sentry', REPORTS],
  ["the reporter's code", REPORTER],
]) {
  test(`the app carries on silently when ${what} cannot be reached`, async () => {
    const attempts = [];
    const page = await openMore((page) => page.route(address, (route) => attempts.push(route.abort())));
    await crash(page);
    await eventually(() => attempts.length > 0);
    await goBackToHome(page);
  });
}

test('without a DSN the reporter is never fetched', async () => {
  const fetched = [];
  const page = await openMore((page) =>
    page
      .on('request', (request) => fetched.push(request.url()))
      .route('**/api/host', (route) => route.fulfill({ json: { sentryDsn: null } })),
  );
  await crash(page);
  await goBackToHome(page);
  assert.doesNotMatch(fetched.join(), REPORTER);
  assert.deepEqual(received, []);
});
