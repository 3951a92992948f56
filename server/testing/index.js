import { readConfig } from '../platform/config.js';
import { startServer } from '../server.js';
import { createClient } from './client.js';
import { startGateways } from './gateways.js';
import { createSeeder } from './seed.js';
import { createSite, freePort } from './site.js';

export { assertRefused, createClient } from './client.js';
export { eventually } from './wait.js';

/** The real server on an empty database, with its own mail server and SMS gateway. */
export async function startTestServer(settings = {}) {
  const [site, gateways] = await Promise.all([createSite(), startGateways()]);
  const PORT = await freePort();
  const url = `http://127.0.0.1:${PORT}`;
  const { services, close } = await startServer(
    readConfig({ ...site.env, ...gateways.env, PORT, PUBLIC_URL: url, ...settings }),
  );
  return {
    url,
    services,
    db: services.db,
    gateways,
    stranger: createClient(url),
    ...createSeeder(services.db, url),
    async close() {
      await close();
      await Promise.all([gateways.close(), site.remove()]);
    },
  };
}
