/** Sorts items under each of their keys, one or several. Empty keys are skipped. */
export function indexBy(items, keysOf) {
  const index = new Map();
  for (const item of items) {
    const keys = keysOf(item);
    for (const key of Array.isArray(keys) ? new Set(keys) : [keys]) {
      if (!key) continue;
      if (index.has(key)) index.get(key).push(item);
      else index.set(key, [item]);
    }
  }
  return index;
}

export const distinct = (values) => [...new Set(values)];

/** Tracks which items belong together. `sets()` gives them in the order of `items`. */
export function createSets(items) {
  const parents = new Map();
  function rootOf(item) {
    let root = item;
    while (parents.has(root)) root = parents.get(root);
    if (root !== item) parents.set(item, root);
    return root;
  }
  return {
    rootOf,
    join(one, other) {
      if (rootOf(one) !== rootOf(other)) parents.set(rootOf(other), rootOf(one));
    },
    sets: () => [...indexBy(items, rootOf).values()],
  };
}
