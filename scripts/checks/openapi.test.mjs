import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { routes } from '../../server/features/index.js';
import { routeKey } from '../../server/platform/http/routes.js';
import { REPLIES } from '../../server/replies/index.js';
import { OPENAPI_FILE, openApiText } from '../lib/openapi.mjs';

test('docs/openapi.json matches the routes', () => {
  assert.ok(readFileSync(OPENAPI_FILE, 'utf8') === openApiText(), 'Run `npm run openapi`.');
});

test('every reply schema belongs to a route', () => {
  const served = routes.map(routeKey);
  assert.deepEqual(
    Object.keys(REPLIES).filter((key) => !served.includes(key)),
    [],
  );
});
