import { distinct } from '../../domain/distinct.js';
import { groupBy, groupByEach } from '../platform/grouping.js';

export const without = (some, others) => some.filter((each) => !others.includes(each));

/** For finding people by what their cells hold, one value or several. An empty cell says nothing of who is who. */
export const indexBy = (items, valuesOf) =>
  groupByEach(items, (item) => distinct([].concat(valuesOf(item))).filter(Boolean));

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
    sets: () => [...groupBy(items, rootOf).values()],
  };
}
