import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../platform/config.js';
import { startServer } from '../../server.js';
import { createClient } from '../../testing/client.js';
import { createSeeder } from '../../testing/seed.js';
import { createSite, freePort } from '../../testing/site.js';
import { say, textsIn } from './testing.js';

async function withServer(site, work) {
  const PORT = await freePort();
  const { services, close } = await startServer(readConfig({ ...site.env, PORT }));
  return work(services.db, `http://127.0.0.1:${PORT}`).finally(close);
}

test('a message resent days later, after a restart, is stored once and acknowledged the same', async (t) => {
  const site = await createSite();
  t.after(site.remove);

  const { admin, sent } = await withServer(site, async (db, url) => {
    const { id, admin } = await createSeeder(db, url).addCommunity();
    const acknowledgement = await say(await admin.connect(), id, '届きましたか');
    const createdAt = await db.value(
      `UPDATE messages SET created_at = created_at - interval '9 days' RETURNING created_at`,
    );
    return { admin, sent: { ...acknowledgement, createdAt: createdAt.toISOString() } };
  });

  await withServer(site, async (db, url) => {
    const returning = createClient(url, admin);
    assert.deepEqual(await say(await returning.connect(), sent.roomId, sent.text, sent.clientId), sent);
    assert.deepEqual(await textsIn(returning, sent.roomId), [sent.text]);
  });
});
