const TABLE_OF_LIST = {
  responses: 'answers',
  'non-responders': 'unanswered',
  breakdown: 'summary',
  // A form opens on its tally, and the file to hand in is its answers.
  summary: 'answers',
  safety: 'everyone',
  reads: 'reads',
};

/** An export's `table` and `filters` for the list on screen: `{list, ...filters}`, as that list's route takes them. */
export function exportOf({ list, ...filters } = {}) {
  return {
    table: TABLE_OF_LIST[list],
    filters: Object.fromEntries(
      Object.entries(filters).filter(([, value]) => ![undefined, null, ''].includes(value)),
    ),
  };
}
