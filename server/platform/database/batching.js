import DataLoader from 'dataloader';

const OPTIONS = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 };

/**
 * Gives `batched(topic, key, readAll)`. Calls on one topic in the same turn share one `readAll(keys)`, which gives
 * a result for each key. Nothing is kept, so no answer is older than its call, and a removal holds at once.
 */
export function createBatching() {
  const gathering = new Map();
  return (topic, key, readAll) => {
    const read = (keys) => {
      gathering.delete(topic);
      return readAll(keys);
    };
    if (!gathering.has(topic)) gathering.set(topic, new DataLoader(read, OPTIONS));
    return gathering.get(topic).load(key);
  };
}
