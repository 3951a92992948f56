import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs each task now and then every `everyMs`. Every process does, so a task claims its rows with locks.
 * With the services comes a `signal` that the server is stopping, which a long task watches.
 */
export function startPeriodicTasks(tasks, services) {
  const stop = new AbortController();
  const loops = tasks.map(async ({ everyMs, run }) => {
    const signal = AbortSignal.any([stop.signal]);
    while (!signal.aborted) {
      try {
        await run({ ...services, signal });
      } catch (err) {
        if (!signal.aborted) services.log.warn({ err, task: run.name }, 'periodic task failed');
      }
      await sleep(everyMs, null, { signal }).catch(() => {});
    }
  });
  return {
    async close() {
      stop.abort();
      await Promise.all(loops);
    },
  };
}
