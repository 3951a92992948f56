import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes, socketEvents } from '../features/index.js';
import { startTestServer } from '../testing/index.js';
import { freshScene, keyOf, requestFor, send } from '../testing/routeTable/index.js';
import { OK } from '../testing/routeTable/rowParts.js';
import { ROWS } from '../testing/routeTable/rows.js';
import { FOR_ADMINS, FOR_AUDIENCE } from '../testing/routeTable/scene.js';

const ID = /[\da-f]{8}-[-\da-f]{27}/;
const ADDRESS = /[-\w]+@example\.jp|\+81\d{10}/g;
const SOCKET_STATUSES = { not_signed_in: 401, not_member: 403, not_found: 404 };

const server = await startTestServer();
after(server.close);

/** Those to be refused go first, while there is still something to take. */
const castFor = async (route, scene) => {
  const expected = Object.entries(ROWS[keyOf(route)][0]).sort(([, a], [, b]) => b - a);
  return Promise.all(expected.map(async ([role, status]) => ({ role, status, caller: await scene[role] })));
};

function leaksIn(reply, { role, caller }, request) {
  if (role === 'admin') return [];
  const secrets = ['member', 'linkHolder'].includes(role) ? [FOR_ADMINS] : [FOR_ADMINS, FOR_AUDIENCE];
  const ownAddresses = [caller.email, caller.phone, request.body?.destination];
  return [
    ...secrets.filter((secret) => reply.includes(secret)),
    ...(reply.match(ADDRESS) ?? []).filter((address) => !ownAddresses.includes(address)),
  ];
}

/** Another community's administrator, calling under their own community with our ids. */
async function assertIdsStayHome(route, scene) {
  const caller = await scene.elsewhere;
  const request = await requestFor(route, scene, caller);
  const { communityId, ...params } = request.params;
  const { clientId, destination, ...body } = request.body ?? {};
  if (!keyOf(route).includes(' C') || !ID.test(JSON.stringify([params, body]))) return;
  const { status } = await send(route, caller, {
    ...request,
    params: { ...params, communityId: caller.communityId },
  });
  assert.ok([400, 404].includes(status), `a foreign id gave ${status}`);
}

test('every route and socket event has a row', (t) => {
  const served = [...routes, ...socketEvents].map(keyOf);
  assert.deepEqual(
    served.filter((key) => !ROWS[key]),
    [],
  );
  assert.deepEqual(
    Object.keys(ROWS).filter((key) => !served.includes(key)),
    [],
  );
  t.diagnostic(`${routes.length} routes and ${socketEvents.length} socket events`);
});

for (const route of routes) {
  test(keyOf(route), async () => {
    const scene = await freshScene(server);
    const cast = await castFor(route, scene);
    if (route.access !== 'admin')
      await Promise.all([scene.post, scene.messageId, scene.noticeId, scene.fileId]);
    await assertIdsStayHome(route, scene);
    for (const part of cast) {
      const request = await requestFor(route, scene, part.caller);
      const { status, bytes } = await send(route, part.caller, request);
      assert.equal(status < 300 ? OK : status, part.status, `${part.role} got ${status} ${bytes}`);
      assert.deepEqual(leaksIn(String(bytes), part, request), [], `${part.role} got ${bytes}`);
    }
  });
}

for (const event of socketEvents) {
  test(event.name, async () => {
    const scene = await freshScene(server);
    for (const { role, status, caller } of await castFor(event, scene)) {
      const { body } = await requestFor(event, scene, caller);
      const { error } = await caller.connect().then(
        (socket) => socket.emitWithAck(event.name, body).finally(() => socket.close()),
        (refusal) => refusal.data,
      );
      assert.equal(error ? SOCKET_STATUSES[error.code] : OK, status, `${role} got ${error?.code}`);
    }
  });
}
