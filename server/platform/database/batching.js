import DataLoader from 'dataloader';

const LARGEST_BATCH = 100;
// A batch of two costs nearly what one of a dozen does. So in a crowd, fewer calls wait a moment for more.
const WORTH_A_BATCH = 14;
const GATHER_MS = 5;

/**
 * Gives `batched(topic, key, readAll)`. Calls on one topic that arrive together share one `readAll(keys)`, which gives
 * a result for each key. Nothing is kept, so no answer is older than its call, and a removal holds at once.
 * A topic has no more batches under way than there are `connections`: the next one goes on filling while it waits,
 * and a crowd on one topic leaves room for the others. `atOnce` lowers that number, for work that is cheaper in
 * large batches or that would only wait for a lock.
 */
export function createBatching(connections) {
  const topics = new Map();

  function openTopic(topic, readAll, { atOnce = connections } = {}) {
    const unstarted = [];
    let [waiting, running] = [0, 0];
    let gathering;

    function proceed() {
      if (waiting === 0 && running === 0 && !gathering && topics.get(topic) === load) topics.delete(topic);
      const hasRoom = running < Math.min(atOnce, connections);
      if (hasRoom && waiting >= (gathering ? WORTH_A_BATCH : 1)) unstarted.shift()();
    }

    function stopGathering() {
      gathering = undefined;
      proceed();
    }

    async function read(keys) {
      waiting -= keys.length;
      running++;
      clearTimeout(gathering);
      gathering = keys.length > 1 && setTimeout(stopGathering, GATHER_MS);
      try {
        return await readAll(keys);
      } finally {
        running--;
        proceed();
      }
    }

    const loader = new DataLoader(read, {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn: (dispatch) => unstarted.push(dispatch),
    });

    function load(key) {
      waiting++;
      setImmediate(proceed);
      return loader.load(key);
    }
    return load;
  }

  return (topic, key, readAll, options) => {
    if (!topics.has(topic)) topics.set(topic, openTopic(topic, readAll, options));
    return topics.get(topic)(key);
  };
}
