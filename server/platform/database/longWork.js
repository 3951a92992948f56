import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const SHORT_MS = 5;

/**
 * Gives `longWork(work)`, for database work that may take a while. It waits in a queue of its own, so a short
 * request is never behind more than `atOnce` of them. Never call it from inside other long work or a transaction.
 */
export function createLongWork(pool, atOnce) {
  const limit = pLimit(atOnce);
  let restUntil = 0;
  return (work) =>
    limit(async () => {
      if (restUntil > performance.now()) await sleep(restUntil - performance.now());
      const start = performance.now();
      try {
        return await work();
      } finally {
        // A request takes several statements. Those that had to wait get as long as this took, to finish.
        const took = performance.now() - start;
        const keptOthersWaiting = pool.idleCount === 0 && pool.totalCount === pool.options.max;
        if (keptOthersWaiting && took > SHORT_MS) restUntil = performance.now() + took;
      }
    });
}
