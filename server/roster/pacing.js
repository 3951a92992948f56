import { setImmediate as breathe } from 'node:timers/promises';

const ITEMS_PER_BREATH = 250;

/** Maps a long list, letting other requests run meanwhile. */
export async function mapGently(items, work) {
  const results = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_BREATH === 0) await breathe();
    results.push(work(item, results.length));
  }
  return results;
}
