import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../testing/index.js';

const server = await startTestServer({ PUBLIC_URL: 'https://renraku.example.jp' });
after(server.close);

test('replies carry the security headers and are never cached', async () => {
  for (const path of ['/api/health', '/api/communities', '/api/nothing']) {
    const headers = Object.fromEntries((await server.stranger.get(path)).headers);
    assert.match(
      headers['content-security-policy'],
      /default-src 'self'.*frame-ancestors 'self'.*script-src 'self';/,
    );
    assert.deepEqual(headers['content-security-policy'].match(/\b(https?|wss?):[^ ;]*/g), [
      'wss://renraku.example.jp',
    ]);
    assert.match(headers['strict-transport-security'], /max-age=\d{8}/);
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['access-control-allow-origin'], undefined);
  }
});

test('links come from PUBLIC_URL, whatever host a request names', async () => {
  const { admin } = await server.addCommunity();
  await admin.ok.post(
    'C/invites',
    { destination: 'hanako@example.jp' },
    { 'X-Forwarded-Host': 'other.example' },
  );
  const { text } = await server.gateways.next('hanako@example.jp');
  assert.deepEqual([...new Set(text.match(/https?:\/\/[^/\s]+/g))], ['https://renraku.example.jp']);
});

test('a long reply is compressed', async () => {
  const { admin } = await server.addCommunity();
  const text = Array.from({ length: 2000 }, (_, row) => `parent${row}@example.jp`).join('\n');
  const { headers, body } = await admin.post('C/roster/preview', { text }, { 'Accept-Encoding': 'gzip' });
  assert.deepEqual([headers.get('Content-Encoding'), body.rows.length], ['gzip', 2000]);
});
