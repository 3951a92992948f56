import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OPENAPI_FILE, openApiText } from '../lib/openapi.mjs';

test('docs/openapi.json matches the routes', () => {
  assert.ok(readFileSync(OPENAPI_FILE, 'utf8') === openApiText(), 'Run `npm run openapi`.');
});
