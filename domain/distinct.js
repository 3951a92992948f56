/** Each value once, in the order first seen. */
export const distinct = (values) => [...new Set(values)];
