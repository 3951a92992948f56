import { once } from 'node:events';
import { createServer } from 'node:http';
import { jobHandlers, periodicTasks, routes, signals, socketEvents } from './features/index.js';
import { dailyBackups } from './host/backup/daily.js';
import { takeErrands } from './host/errands.js';
import { HostError } from './platform/hostError.js';
import { createHttpApp } from './platform/http/index.js';
import { startPeriodicTasks } from './platform/periodic.js';
import { serveSocketEvents } from './platform/realtime/events.js';
import { closeServices, openServices } from './services.js';

const GRACE_MS = 10_000;
// Longer than a reverse proxy keeps its idle connections, so it never reuses one that we have just closed.
const KEEP_ALIVE_MS = 130_000;
const SLOWEST_UPLOAD_MS = 20 * 60_000;

/** Stops taking requests, and lets those under way finish. */
async function drain(http, io) {
  const closed = once(http.close(), 'close');
  io.engine.close();
  const sweep = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config, served = routes) {
  const services = await openServices(config);
  const { db, jobs, realtime } = services;

  const http = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: SLOWEST_UPLOAD_MS },
    createHttpApp(served, services),
  );
  realtime.io.attach(http);
  serveSocketEvents(socketEvents, services);
  for (const [name, handle] of Object.entries(signals)) realtime.onSignal(name, handle);
  await once(http.listen({ port: config.PORT, host: config.HOST, backlog: 4096 }), 'listening').catch(
    (error) => {
      throw new HostError(`Cannot listen on HOST ${config.HOST}, PORT ${config.PORT} (${error.code}).`);
    },
  );

  const isEmbedded = !config.DATABASE_URL;
  if (isEmbedded) takeErrands(db.engine.lock, services);
  jobs.work(services, jobHandlers);
  const periodic = startPeriodicTasks(
    isEmbedded ? [...periodicTasks, dailyBackups] : periodicTasks,
    services,
  );

  return {
    services,
    async close() {
      await Promise.all([drain(http, realtime.io), periodic.close()]);
      await closeServices(services);
    },
  };
}
