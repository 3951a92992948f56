const BATCH_WEIGHT = 120_000;
const CELL_WEIGHT = 30;

/** A table's rows, header first, in batches that each take only a moment to write, however long the cells. */
export function* batchesOf({ header, items, rowOf }) {
  let batch = [header];
  let weight = 0;
  for (const item of items) {
    if (weight > BATCH_WEIGHT) {
      yield batch;
      [batch, weight] = [[], 0];
    }
    const row = rowOf(item);
    batch.push(row);
    for (const cell of row) weight += CELL_WEIGHT + (cell?.length ?? 0);
  }
  yield batch;
}
