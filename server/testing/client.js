import assert from 'node:assert/strict';
import { io } from 'socket.io-client';
import { eventually } from './wait.js';

async function connect(url, token, communityId) {
  const socket = io(url, {
    auth: { token, language: 'en' },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const heard = [];
  socket.onAny((name, payload) => heard.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const join = () => socket.emitWithAck('community:join', { communityId });
  if (communityId) await join();
  const payloads = (name) => heard.filter((event) => event.name === name).map(({ payload }) => payload);
  return Object.assign(socket, {
    heard,
    payloads,
    waitFor: (name, matches = () => true) => eventually(() => payloads(name).find(matches)),
    /** A round trip: whatever the server had sent before it has arrived. */
    settle: join,
  });
}

/**
 * Calls the server as one person, in English. A path that starts with `C` is under their community.
 * `get`, `post` and the rest give `{status, headers, bytes, body}`; under `ok` they assert success and give the body.
 */
export function createClient(url, { token, communityId } = {}) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const reply = await fetch(url + path.replace(/^C/, `/api/communities/${communityId}`), {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'Accept-Language': 'en',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const gaveJson = reply.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: reply.status,
      headers: reply.headers,
      bytes,
      body: gaveJson ? JSON.parse(bytes) : undefined,
    };
  }

  const client = { token, communityId, ok: {}, connect: () => connect(url, token, communityId) };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = (...args) => request(method, ...args);
    client.ok[method] = async (...args) => {
      const { status, body } = await request(method, ...args);
      assert.ok(status < 300, `${method} ${args[0]} gave ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

export function assertRefused({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body?.error?.code], [expectedStatus, expectedCode]);
  assert.doesNotMatch(body.error.message, /errors\.|validation\.|{{/);
}

/** A slow machine only allows more. */
export function assertOnceASecond(socket, event, startedAt) {
  const [heard, allowed] = [socket.payloads(event).length, 1 + Math.ceil((Date.now() - startedAt) / 1000)];
  assert.ok(heard <= allowed, `${event} came ${heard} times, where ${allowed} were allowed`);
}
