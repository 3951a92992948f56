import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import en from './en/index.js';
import ja from './ja/index.js';

const keysOf = (entries, prefix = '') =>
  Object.entries(entries).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value) ? prefix + key : keysOf(value, `${prefix}${key}.`),
  );

test('both catalogues have the same keys', () => {
  // Japanese has no singular form.
  const [english, japanese] = [en, ja].map((catalogue) =>
    keysOf(catalogue).filter((key) => !key.endsWith('_one')),
  );
  assert.deepEqual(
    english.filter((key) => !japanese.includes(key)),
    [],
  );
  assert.deepEqual(
    japanese.filter((key) => !english.includes(key)),
    [],
  );
});

test('no two parts define the same key', async () => {
  const files = readdirSync(new URL('ja', import.meta.url)).filter((file) => file !== 'index.js');
  const parts = await Promise.all(files.map((file) => import(`./ja/${file}`)));
  const keys = parts.flatMap((part) => keysOf(part.default));
  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
});

test('every refusal that the server names is worded', () => {
  const server = new URL('../server/', import.meta.url);
  const codes = readdirSync(server, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(new URL(file, server), 'utf8').matchAll(
        /Refusal\(\d+, '(\w+)'|code: '(\w+)',\s+points/g,
      ),
    ])
    .map(([, refusal, rateLimit]) => refusal ?? rateLimit);
  assert.ok(codes.includes('not_found') && codes.includes('too_many_codes'));
  assert.deepEqual(
    codes.filter((code) => !(code in ja.errors || `${code}_other` in ja.errors)),
    [],
  );
});
