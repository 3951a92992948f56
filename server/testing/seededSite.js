import { readConfig } from '../platform/config.js';
import { withServices } from '../services.js';
import { createSeeder } from './seed.js';
import { createSite, freePort } from './site.js';

/**
 * An installation filled by `seed(seeder, db)` before any server runs on it. Its `env` fixes the port,
 * so the seeded clients reach every server that is spawned on it.
 */
export async function createSeededSite(seed, postgresUrl) {
  const site = await createSite(postgresUrl);
  const env = { ...site.env, PORT: await freePort() };
  const seeded = await withServices(readConfig(env), ({ db }) =>
    seed(createSeeder(db, `http://127.0.0.1:${env.PORT}`), db),
  );
  return { ...site, env, ...seeded };
}
