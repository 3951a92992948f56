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

test('a password with raw symbols is refused by name, unquoted, and an encoded one is taken', () => {
  const starts = { DATABASE_URL: 'postgres://', SMTP_URL: 'smtps://', SMS_WEBHOOK_URL: 'https://' };
  for (const [name, start] of Object.entries(starts)) {
    const withPassword = (password) =>
      readConfig({ [name]: `${start}chair@example.jp:${password}@localhost` });
    for (const password of ['se/cret', 'se?cret', 'se#cret', '12#cret', 'secret%']) {
      assert.throws(
        () => withPassword(password),
        ({ message }) =>
          new RegExp(`${name} must.+percent-encoded`).test(message) && !message.includes('cret'),
      );
      assert.ok(withPassword(encodeURIComponent(password))[name]);
    }
  }
  assert.ok(readConfig({ DATABASE_URL: 'postgres://ccn@/ccn?host=/var/run/postgresql' }).DATABASE_URL);
});

test('values that would quietly do the wrong thing are refused', () => {
  const mistakes = {
    SMS_COUNTRIES: ['81', 'UK', ','],
    REGISTRATION_ALLOWLIST: ['example.jp', 'a@example.jp b@example.jp', '03-1234-5678'],
    DATA_DIR: ['~/data'],
    LOG_LEVEL: ['loud'],
  };
  for (const [name, values] of Object.entries(mistakes))
    for (const value of values)
      assert.throws(() => readConfig({ [name]: value }), new RegExp(`${name} must`), value);
});

test('lists may be typed with Japanese commas', () => {
  const config = readConfig({
    SMS_COUNTRIES: 'jp，gb',
    REGISTRATION_ALLOWLIST: '@example.jp、090-1234-5678',
  });
  assert.deepEqual(config.SMS_COUNTRIES, ['JP', 'GB']);
  assert.deepEqual(config.REGISTRATION_ALLOWLIST, ['@example.jp', '090-1234-5678']);
});
