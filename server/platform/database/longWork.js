import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const SHORT_MS = 5;
// Longer than the gap between two statements of one request.
const QUIET_MS = 15;

/**
 * Gives `longWork(work)`, for database work that may take a while. It waits in a queue of its own, so a short
 * request is never behind more than `atOnce` of them. Never call it from inside other long work or a transaction.
 */
export function createLongWork(pool, atOnce) {
  const limit = pLimit(atOnce);
  const isFull = () => pool.idleCount === 0 && pool.totalCount === pool.options.max;
  let restUntil = 0;
  let uses = 0;
  pool.on('release', () => uses++);

  /** Ends early once nobody needs it, as when all that had waited was a look at an empty queue. */
  async function rest() {
    while (restUntil > performance.now()) {
      const usesBefore = uses;
      await sleep(Math.min(restUntil - performance.now(), QUIET_MS));
      if (uses === usesBefore && !isFull()) restUntil = 0;
    }
  }

  return (work) =>
    limit(async () => {
      await rest();
      const start = performance.now();
      try {
        return await work();
      } finally {
        // A request takes several statements. Those that had to wait get as long as this took, to finish.
        const took = performance.now() - start;
        if (isFull() && took > SHORT_MS) restUntil = performance.now() + took;
      }
    });
}
