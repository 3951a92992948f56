import { once } from 'node:events';
import { jobHandlers, periodicTasks, routes, signals, socketEvents } from './features/index.js';
import { dailyBackups } from './host/backup/daily.js';
import { takeErrands } from './host/errands.js';
import { HostError } from './platform/hostError.js';
import { createHttpServer } from './platform/http/index.js';
import { startPeriodicTasks } from './platform/periodic.js';
import { serveSocketEvents } from './platform/realtime/events.js';
import { closeServices, openServices } from './services.js';

const GRACE_MS = 10_000;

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

  const http = createHttpServer(served, services);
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
