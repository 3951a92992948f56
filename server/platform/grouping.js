/** Gives `[key, items]` for each key, in the order first seen. An item stands under each of its keys. */
export function groupByEach(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** The same with one key each. Node 20 has no `Map.groupBy`. */
export const groupBy = (items, keyOf) => groupByEach(items, (item) => [keyOf(item)]);
