/** Sorts items under each of their keys, one or several. Empty keys are skipped. */
export function indexBy(items, keysOf) {
  const index = new Map();
  for (const item of items) {
    for (const key of new Set([keysOf(item)].flat())) {
      if (!key) continue;
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(item);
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
