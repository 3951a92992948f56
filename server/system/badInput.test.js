import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { routes, socketEvents } from '../features/index.js';
import { startTestServer } from '../testing/index.js';
import { allowedRole, freshScene, keyOf, requestFor, send } from '../testing/routeTable/index.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TRIES_PER_FIELD = Number(process.env.FUZZ_TRIES ?? 12);

const AWKWARD = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null], [[]], [{}], { toString: 1 }],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '$1',
    '{{a}}',
    '$t(app.name)',
    '__proto__',
    'constructor',
    '../..',
  ],
  ...[
    '0000-00-00',
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    ['00000000-0000-0000-0000-000000000000'],
    '𠮷'.repeat(300),
    '99999999999',
  ],
];
const plain = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);
const cursor = fc
  .oneof(plain, fc.array(plain, { maxLength: 3 }), fc.tuple(plain, fc.uuid()))
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const fieldsOf = (schema) => (schema ? Object.keys(z.toJSONSchema(schema, { io: 'input' }).properties) : []);

let tried = 0;
function valuesFor(name) {
  tried += TRIES_PER_FIELD;
  return fc.sample(name === 'cursor' ? cursor : plain, {
    seed: SEED * 1e6 + tried,
    numRuns: TRIES_PER_FIELD,
  });
}

/** The sound request with one part at a time replaced, so that the rest still carries it deep into the handler. */
function* spoil(route, request) {
  const parts = {
    params: Object.keys(request.params),
    query: fieldsOf(route.query),
    body: route.isPage ? Object.keys(request.body ?? {}) : fieldsOf(route.body ?? route.payload),
  };
  for (const [part, names] of Object.entries(parts)) {
    const isJson = part === 'body' && request.file === undefined && !route.isPage;
    for (const name of names) {
      for (const value of valuesFor(name))
        yield { ...request, [part]: { ...request[part], [name]: isJson ? value : asText(value) } };
    }
  }
  if (parts.body.length > 0)
    for (const body of valuesFor('body'))
      yield { ...request, body: route.isPage ? asText(body) : body, file: undefined };
  if (route.upload) for (const value of valuesFor('file')) yield { ...request, file: asText(value) };
}

function assertHandled(error, input) {
  if (!error) return;
  const story = `${JSON.stringify(input)} gave ${JSON.stringify(error)}`;
  assert.notEqual(error.code, 'server_error', story);
  assert.doesNotMatch(error.message, /(errors|validation|fields)\.\w|undefined/, story);
}

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
after(server.close);

for (const route of routes) {
  test(keyOf(route), async () => {
    const scene = await freshScene(server);
    const caller = await scene[allowedRole(route)];
    const sound = await requestFor(route, scene, caller);
    for (const request of [...spoil(route, sound), sound]) {
      const { status, body, bytes } = await send(route, caller, request);
      if (route.isPage) assert.doesNotMatch(String(bytes), /(errors|validation|linkPage)\.\w|undefined/);
      assertHandled(body?.error, request);
      assert.ok(status < 500);
    }
  });
}

for (const event of socketEvents) {
  test(event.name, async () => {
    const scene = await freshScene(server);
    const socket = await (await scene.member).connect();
    for (const { body } of spoil(event, await requestFor(event, scene))) {
      socket.emit(event.name, body, body);
      assertHandled((await socket.emitWithAck(event.name, body)).error, body);
    }
    socket.close();
  });
}

test('bodies that are not what their headers say are refused', async () => {
  const { admin } = await server.addCommunity();
  const claims = [
    { 'Content-Type': 'application/json' },
    { 'Content-Type': 'application/json; charset=klingon' },
    { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    { 'Content-Type': 'multipart/form-data' },
    { 'Content-Type': 'multipart/form-data; boundary=x' },
  ];
  for (const path of ['posts', 'attachments', 'expenses', 'roster/preview', 'posts/%E3%81/close']) {
    for (const claim of claims) {
      const reply = await fetch(`${server.url}/api/communities/${admin.communityId}/${path}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${admin.token}`, ...claim },
        body: '--x\r\n{"title":',
      });
      assert.equal(reply.status, 400, `${path} ${JSON.stringify(claim)} gave ${await reply.text()}`);
      tried += 1;
    }
  }
});

test('a caller who is refused hears that, and nothing of a bad body', async () => {
  const { id, addMember } = await server.addCommunity();
  for (const [token, status] of [
    ['unknown', 401],
    [(await addMember()).token, 403],
  ]) {
    const reply = await fetch(`${server.url}/api/communities/${id}/posts`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: '{"title":',
    });
    assert.equal(reply.status, status);
  }
});

test('the server is still well after all of it', async (t) => {
  assert.equal((await server.stranger.get('/api/health')).status, 200);
  t.diagnostic(`${tried} inputs`);
});
