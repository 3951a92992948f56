import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import express from 'express';
import { eventually } from '../../testing/wait.js';
import { asExport, EXPORTS_AT_ONCE } from './sendWhole.js';

/** Serves `/COMMUNITY`, whose export is `describe(communityId)`. */
async function serveExports(t, describe) {
  const handle = asExport(({ member }) => describe(member.communityId));
  const arrived = [];
  const app = express().get('/:communityId', (req, res) => {
    arrived.push(req.params.communityId);
    return handle({ res, member: req.params }).catch(() => res.destroyed || res.status(500).end());
  });
  const http = app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  t.after(() => http.close().closeAllConnections());
  return { arrived, get: (communityId) => fetch(`http://127.0.0.1:${http.address().port}/${communityId}`) };
}

const fileOf = (...chunks) => ({ name: 'a.csv', chunks, beforeSending() {} });

test("a few exports are made at once, and one community's twenty do not hold up another's", async (t) => {
  const begun = [];
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const { arrived, get } = await serveExports(t, async (communityId) => {
    begun.push(communityId);
    if (communityId !== 'small') await gate;
    return fileOf(Buffer.from(communityId));
  });

  const replies = Array.from({ length: 20 }, () => get('busy'));
  await eventually(() => arrived.length === 20);
  assert.equal(begun.length, EXPORTS_AT_ONCE.community);
  assert.equal(await (await get('small')).text(), 'small');

  replies.push(...['a', 'b', 'c', 'd'].map(get));
  await eventually(() => arrived.length === 25);
  assert.equal(begun.filter((communityId) => communityId !== 'small').length, EXPORTS_AT_ONCE.host);

  open();
  for (const reply of replies) assert.equal((await reply).status, 200);
});

test('neither a failed export nor an unread download keeps its place', async (t) => {
  const large = Array(64).fill(Buffer.alloc(256 * 1024));
  const { get } = await serveExports(t, (communityId) => {
    if (communityId === 'failing') throw new Error('Refused');
    return fileOf(...large);
  });
  for (let count = 0; count <= EXPORTS_AT_ONCE.host; count++) {
    assert.equal((await get('failing')).status, 500);
    assert.equal((await get('slow')).headers.get('Content-Length'), String(64 * 256 * 1024));
  }
});
