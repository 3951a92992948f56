/** Works each result out once. `keyOf` tells the calls apart, by their first argument unless it is given. */
export function memoize(compute, keyOf = (first) => first) {
  const known = new Map();
  return (...args) => {
    const key = keyOf(...args);
    if (!known.has(key)) known.set(key, compute(...args));
    return known.get(key);
  };
}
