/** The `values` that differ from `before`. Sending only these keeps what someone else has changed meanwhile. */
export const changedFields = (before, values) =>
  Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== before[field]));
