import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

test('with no settings the server listens on this machine only', () => {
  const { HOST, PORT, PUBLIC_URL, TRUST_PROXY } = readConfig({ PORT: ' ' });
  assert.deepEqual([HOST, PORT, PUBLIC_URL, TRUST_PROXY], ['127.0.0.1', 3000, 'http://localhost:3000', 0]);
});

test('a gateway on another machine needs a public address and a sender', () => {
  assert.throws(
    () => readConfig({ SMTP_URL: 'smtps://mail.example.jp' }),
    /PUBLIC_URL is required.+MAIL_FROM is required/s,
  );
  assert.throws(() => readConfig({ SMS_WEBHOOK_URL: 'https://sms.example.jp' }), /PUBLIC_URL is required/);
});

test('the public address may end in a slash, but takes no path', () => {
  assert.equal(
    readConfig({ PUBLIC_URL: 'https://Renraku.example.jp/' }).PUBLIC_URL,
    'https://renraku.example.jp',
  );
  assert.throws(
    () => readConfig({ PUBLIC_URL: 'https://example.jp/renraku' }),
    /PUBLIC_URL must have no path/,
  );
});
