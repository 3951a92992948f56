import assert from 'node:assert/strict';
import { routes } from '../features/index.js';
import { routeKey } from '../platform/http/routes.js';
import { REPLIES } from '../replies/index.js';

function faultsOf(route, reply) {
  const schema = REPLIES[routeKey(route)];
  if (!schema) return ['has no schema in server/replies/'];
  const { error } = schema.safeParse(JSON.parse(Buffer.isBuffer(reply) ? reply : JSON.stringify(reply)));
  const placeOf = (path) => path.filter((step) => typeof step === 'string').join('.');
  return error?.issues.map(({ path, message }) => `${placeOf(path)}: ${message}`) ?? [];
}

/** Routes that note each JSON reply that differs from its schema, and an assertion that none has. */
export function checkReplies() {
  const faults = new Set();
  const checked = (route) => ({
    ...route,
    async handle(context) {
      const reply = await route.handle(context);
      if (reply !== undefined && !context.res.headersSent && !context.res.destroyed)
        for (const fault of faultsOf(route, reply)) faults.add(`${routeKey(route)} ${fault}`);
      return reply;
    },
  });
  return {
    routes: routes.map(checked),
    assertAllMatched: () =>
      assert.ok(faults.size === 0, `Replies differ from server/replies/:\n${[...faults].join('\n')}`),
  };
}
