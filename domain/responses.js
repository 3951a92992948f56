/** A whole percentage that says 0 only for nobody and 100 only for everybody. */
export function percentOf(part, whole) {
  if (part === 0) return 0;
  if (part >= whole) return 100;
  return Math.min(99, Math.max(1, Math.round((part * 100) / whole)));
}

/** Null when a recruitment has no capacity. */
export const placesLeft = (capacity, applicants) => (capacity ? Math.max(0, capacity - applicants) : null);

export const hasResults = ({ type, publishedAt }) => type !== 'announcement' && publishedAt !== null;

/** The labels of the chosen options, in the options' order. */
export const labelsOf = (options, optionIds) =>
  options.filter(({ id }) => optionIds.includes(id)).map(({ label }) => label);
