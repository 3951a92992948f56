import { once } from 'node:events';
import { createServer } from 'node:http';
import { jobHandlers, periodicTasks, routes, socketEvents } from './features/index.js';
import { createHttpApp } from './platform/http/index.js';
import { startPeriodicTasks } from './platform/periodic.js';
import { serveSocketEvents } from './platform/realtime/events.js';
import { openServices } from './services.js';

export async function startServer(config) {
  const services = await openServices(config);
  const { db, jobs, messenger, realtime } = services;

  const http = createServer(createHttpApp(routes, services));
  realtime.io.attach(http);
  serveSocketEvents(socketEvents, services);
  await once(http.listen({ port: config.PORT, host: config.HOST, backlog: 4096 }), 'listening');

  jobs.work((kind, payload, attempt) => jobHandlers[kind](services, payload, attempt));
  const periodic = startPeriodicTasks(periodicTasks, services);

  return {
    services,
    async close() {
      const closed = realtime.close();
      http.closeAllConnections();
      await Promise.all([closed, periodic.close(), jobs.close()]);
      messenger.close();
      await db.close();
    },
  };
}
