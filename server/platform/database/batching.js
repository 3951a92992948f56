import DataLoader from 'dataloader';
import pLimit from 'p-limit';

const LARGEST_BATCH = 100;

/**
 * Gives `batched(topic, key, readAll)`. Calls on one topic that arrive together share one `readAll(keys)`, which gives
 * a result for each key. Nothing is kept, so no answer is older than its call, and a removal holds at once.
 * A topic has no more batches under way than there are `connections`: the next one goes on filling while it waits,
 * and a crowd on one topic leaves room for the others. `atOnce` lowers that number, for work that is cheaper in
 * large batches or that would only wait for a lock.
 */
export function createBatching(connections) {
  const loaders = new Map();

  function createLoader(topic, readAll, { atOnce = connections } = {}) {
    const limit = pLimit(Math.min(atOnce, connections));
    let unfinished = 0;
    let reading;
    async function run(dispatch) {
      dispatch();
      await Promise.allSettled([reading]);
      if (--unfinished === 0) loaders.delete(topic);
    }
    return new DataLoader((keys) => (reading = readAll(keys)), {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn(dispatch) {
        unfinished++;
        setImmediate(limit, run, dispatch);
      },
    });
  }

  return (topic, key, readAll, options) => {
    if (!loaders.has(topic)) loaders.set(topic, createLoader(topic, readAll, options));
    return loaders.get(topic).load(key);
  };
}
