// A table is `{header, items, rowOf}`, and a cell is text, a number or null. Rows are worded only as they are
// written, which keeps memory flat. Where the items are too large to hold, `complete(items)` yields them in
// full, a few at a time. A workbook also reads:
//
// - `title`, `name`, `scope` and `madeAt`, which are printed on each page, and `proseColumn`, a column of free text;
// - `newTotal()`, which gives `{add(item), row()}` for a last row;
// - `sheets`, each holding those of the table's fields that differ for it.

const BATCH_WEIGHT = 120_000;
const CELL_WEIGHT = 30;

/** A table's rows, header first, in batches that each take only a moment to write, however long the cells. */
export async function* batchesOf({ header, items, rowOf, complete = (all) => [all] }, onItem) {
  let batch = [header];
  let weight = 0;
  for await (const completed of complete(items)) {
    for (const item of completed) {
      if (weight > BATCH_WEIGHT) {
        yield batch;
        [batch, weight] = [[], 0];
      }
      onItem?.(item);
      const row = rowOf(item);
      batch.push(row);
      for (const cell of row) weight += CELL_WEIGHT + (cell?.length ?? 0);
    }
  }
  yield batch;
}

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, place) =>
    items.slice(place * size, (place + 1) * size),
  );

/** Yields `read(item)` for each item, with the next `ahead` of them being read while the caller uses one. */
export async function* readingAhead(items, read, ahead = 1) {
  const readings = [];
  for (const item of items) {
    readings.push(read(item));
    // A failure is thrown when its time comes, unless the caller has given up by then.
    readings.at(-1).catch(() => {});
    if (readings.length > ahead) yield await readings.shift();
  }
  while (readings.length > 0) yield await readings.shift();
}
