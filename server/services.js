import { hooks, messageKinds } from './features/index.js';
import { openDatabase } from './platform/database/index.js';
import { migrate } from './platform/database/migrate.js';
import { requireSuitableDatabase } from './platform/database/requirements.js';
import { openJobs } from './platform/jobs.js';
import { createLog } from './platform/log.js';
import { createMessenger } from './platform/messages/messenger.js';
import { createPushService } from './platform/messages/push.js';
import { createRateLimits } from './platform/rateLimits.js';
import { createRealtime } from './platform/realtime/index.js';
import { createStorage } from './platform/storage/index.js';

/** Opens everything that features use. Handlers, jobs, hooks and periodic tasks all receive these. */
export async function openServices(config) {
  const log = createLog(config.LOG_LEVEL);
  const db = await openDatabase(config, log);
  await requireSuitableDatabase(db);
  await migrate(db);
  const services = { config, log, db, rateLimits: createRateLimits(config), jobs: await openJobs(db, log) };
  services.realtime = await createRealtime(services);
  services.messenger = createMessenger(services, messageKinds);
  services.push = createPushService(services);
  services.storage = createStorage(services);
  /** Lets other features act on a change, inside its transaction. */
  services.announce = async (tx, name, details) => {
    // Nothing is awaited before the first hook, so its statement leaves ahead of any that run beside it.
    for (const hook of hooks) if (hook[name]) await hook[name](services, tx, details);
  };
  return services;
}

export async function closeServices({ db, jobs, messenger, realtime, storage }) {
  await Promise.all([realtime.close(), jobs.close(), storage.close()]);
  messenger.close();
  await db.close();
}

export async function withServices(config, work) {
  const services = await openServices(config);
  return work(services).finally(() => closeServices(services));
}

/** Opens the database alone, without migrating it. */
export async function withDatabase(config, work) {
  const log = createLog(config.LOG_LEVEL);
  const db = await openDatabase(config, log);
  return work({ config, db, log }).finally(db.close);
}
