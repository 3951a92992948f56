import { restoreBackup } from '../host/backup/restore.js';
import { readConfig } from '../platform/config.js';
import { startServer } from '../server.js';
import { withDatabase } from '../services.js';
import { assertLogIsWorded } from './actionLog.js';
import { createClient } from './client.js';
import { startGateways } from './gateways.js';
import { checkReplies } from './replyCheck.js';
import { createSeeder } from './seed.js';
import { createSite, freePort } from './site.js';

export { assertRefused, createClient } from './client.js';
export { eventually } from './wait.js';

/** The real server on an empty database, or on a restored `backup`, with its own mail server and SMS gateway. */
export async function startTestServer(settings = {}, backup) {
  const [site, gateways] = await Promise.all([createSite(), startGateways()]);
  const PORT = await freePort();
  const url = `http://127.0.0.1:${PORT}`;
  const config = readConfig({ ...site.env, ...gateways.env, PORT, PUBLIC_URL: url, ...settings });
  if (backup) await withDatabase(config, (services) => restoreBackup(services, backup));
  const replies = checkReplies();
  let running;

  async function start() {
    running = await startServer(config, replies.routes);
    const { services } = running;
    return Object.assign(server, { services, db: services.db }, createSeeder(services.db, url));
  }

  const server = {
    url,
    gateways,
    stranger: createClient(url),
    /** `whileDown` receives `{db}` between the stop and the start. */
    async restart(whileDown) {
      await running.close();
      if (whileDown) await withDatabase(config, whileDown);
      await start();
    },
    async close() {
      try {
        await assertLogIsWorded(server.db);
        replies.assertAllMatched();
      } finally {
        await running.close();
        await Promise.all([gateways.close(), site.remove()]);
      }
    },
  };
  return start();
}
