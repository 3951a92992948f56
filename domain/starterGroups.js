/** The numbers that a registrant adjusts for each type, with their first values. */
export const STARTER_COUNTS = {
  pta: { grades: 6, classes: 2 },
  parent_group: { ages: 3 },
  neighbourhood: { blocks: 5 },
  childcare: { grades: 6 },
  cram_school: { courses: 3 },
  sports_club: { teams: 2 },
  other: {},
};

export const LARGEST_COUNTS = { grades: 9, classes: 12, ages: 6, blocks: 60, courses: 26, teams: 26 };

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

function numberedNames(counts, t) {
  if (counts.classes) {
    return upTo(counts.grades).flatMap((grade) =>
      upTo(counts.classes).map((number) => t('starter.names.classes', { grade, number })),
    );
  }
  return Object.entries(counts).flatMap(([unit, count]) =>
    upTo(count).map((number) =>
      t(`starter.names.${unit}`, {
        number,
        letter: String.fromCharCode(64 + number),
        // Nursery classes end with the five-year-olds, however young they start.
        age: LARGEST_COUNTS.ages - count + number - 1,
      }),
    ),
  );
}

/**
 * The suggested groups, each `{key, name, selfJoin}`. `edits` holds the registrant's own by key: a group
 * replaces or follows the suggestions, and null removes one. So changing a count loses no edit.
 */
export function starterGroups({ counts, edits }, t) {
  const suggested = [
    ...numberedNames(counts, t).map((name) => ({ name, selfJoin: true })),
    { name: t('starter.names.officers'), selfJoin: false },
  ];
  const byKey = { ...Object.fromEntries(suggested.map((group) => [group.name, group])), ...edits };
  return Object.entries(byKey).flatMap(([key, group]) => (group ? { key, ...group } : []));
}
