/**
 * Gives `[text, values]` for a query that is put together from parts. `write(bind)` returns the SQL, and
 * `bind(value)` the placeholder for a value, so that no part needs to know the numbers of another's.
 */
export function statement(write) {
  const values = [];
  return [write((value) => `$${values.push(value)}`), values];
}
