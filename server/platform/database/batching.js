import DataLoader from 'dataloader';

const LARGEST_BATCH = 100;

/**
 * Gives `batched(topic, key, readAll)`. Calls on one topic that arrive together share one `readAll(keys)`, which gives
 * a result for each key. Nothing is kept, so no answer is older than its call, and a removal holds at once.
 * At most `atOnce` batches run side by side, so a crowd on one topic leaves room for the others, and the next goes on
 * filling while it waits. Where a batch costs much to start, it joins those under way only with `worthAnother` calls.
 */
export function createBatching(connections) {
  const topics = new Map();

  function openTopic(topic, readAll, { atOnce = connections, worthAnother = 1 } = {}) {
    const unstarted = [];
    let [waiting, running] = [0, 0];

    function startNext() {
      if (waiting > 0 && (running === 0 || (running < atOnce && waiting >= worthAnother)))
        unstarted.shift()();
    }

    async function read(keys) {
      waiting -= keys.length;
      running++;
      try {
        return await readAll(keys);
      } finally {
        if (--running + waiting === 0) topics.delete(topic);
        startNext();
      }
    }

    const loader = new DataLoader(read, {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn: (dispatch) => unstarted.push(dispatch),
    });
    return (key) => {
      waiting++;
      setImmediate(startNext);
      return loader.load(key);
    };
  }

  return (topic, key, readAll, options) => {
    if (!topics.has(topic)) topics.set(topic, openTopic(topic, readAll, options));
    return topics.get(topic)(key);
  };
}
