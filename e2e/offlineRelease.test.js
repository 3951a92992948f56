import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { button, checkScreen, eventually, startApp } from './support/index.js';

const app = await startApp();

/** Stands in front of the server, and marks the page and the worker as belonging to `host.release`. */
async function startHost() {
  const host = { release: 1 };
  const proxy = createServer((req, res) => {
    const options = {
      method: req.method,
      headers: { ...req.headers, 'accept-encoding': 'identity', 'cache-control': 'no-cache' },
    };
    const forwarded = request(app.url + req.url, options, async (reply) => {
      const { 'content-length': length, ...headers } = reply.headers;
      res.writeHead(reply.statusCode, headers);
      if (req.url !== '/sw.js' && !headers['content-type']?.startsWith('text/html')) return reply.pipe(res);
      const body = await readText(reply);
      res.end(
        body.replace('"id":"', `$&${host.release}-`).replace('<body', `$& data-release="${host.release}"`),
      );
    });
    req.pipe(forwarded.on('error', () => res.destroy()));
  });
  // The socket falls back to polling.
  proxy.on('upgrade', (req, connection) => connection.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  after(() => proxy.close().closeAllConnections());
  return Object.assign(host, { url: `http://127.0.0.1:${proxy.address().port}` });
}

const host = await startHost();

const cachedUrls = (page) =>
  page.evaluate(async () => {
    const saved = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return saved.map((requests) => requests.map(({ url }) => url));
  });

test('an open app is offered each new release, and keeps two at most and no API reply', async () => {
  const { admin } = await app.addCommunity();
  const origins = [{ origin: host.url, localStorage: [{ name: 'ccn.token', value: admin.token }] }];
  const page = await app.open(admin, `${host.url}/c/${admin.communityId}/chat`, {
    storageState: { cookies: [], origins },
  });
  await eventually(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));
  assert.equal(await button(page, '更新する').count(), 0);

  for (host.release of [2, 3]) {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, '更新する').waitFor();
    await checkScreen(page, 'new-release');
    await button(page, '更新する').click();
    await page.locator(`body[data-release="${host.release}"]`).waitFor();
    await button(page, /全員/).waitFor();
  }
  const releases = await cachedUrls(page);
  assert.equal(releases.length, 2);
  assert.deepEqual(
    releases.flat().filter((url) => /\/(api|socket\.io|c)\//.test(url)),
    [],
  );
});

test('the browser finds nothing against adding the app to a home screen', async () => {
  const page = await app.open(null);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );
  const { icons } = JSON.parse((await devtools.send('Page.getAppManifest')).data);
  for (const { src, type } of icons)
    assert.equal((await fetch(app.url + src)).headers.get('Content-Type'), type);
});
