import { isSameText } from './text.js';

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

/** The grades that are divided into classes. Only a school has any. */
export const gradesOf = (counts) => (counts.classes ? upTo(counts.grades) : []);

const classNames = (grade, t) =>
  upTo(LARGEST_COUNTS.classes).map((number) => t('starter.names.classes', { grade, number }));

function numberedGroups({ counts, extraClasses = [] }, t) {
  if (counts.classes) {
    return gradesOf(counts).flatMap((grade) =>
      classNames(grade, t)
        .filter((name, place) => place < counts.classes || extraClasses.includes(name))
        .map((name) => ({ name, grade })),
    );
  }
  return Object.entries(counts).flatMap(([unit, count]) =>
    upTo(count).map((number) => ({
      name: t(`starter.names.${unit}`, {
        number,
        letter: String.fromCharCode(64 + number),
        // Nursery classes end with the five-year-olds, however young they start.
        age: LARGEST_COUNTS.ages - count + number - 1,
      }),
    })),
  );
}

/**
 * A plan's groups, each `{key, name, selfJoin, grade}`. `edits` holds the registrant's own by key: a group
 * replaces or follows the suggestions, and null removes one. So changing a count loses no edit.
 */
export function starterGroups({ edits, ...plan }, t) {
  const ownNames = Object.values(edits).flatMap((group) => group?.name ?? []);
  const suggested = [
    ...numberedGroups(plan, t).map((group) => ({ ...group, selfJoin: true })),
    { name: t('starter.names.officers'), selfJoin: false },
  ].filter(({ name }) => name in edits || !ownNames.some((own) => isSameText(own, name)));

  const byKey = new Map(suggested.map((group) => [group.name, group]));
  for (const [key, edit] of Object.entries(edits)) {
    if (edit) byKey.set(key, { ...byKey.get(key), ...edit });
    else byKey.delete(key);
  }
  return Array.from(byKey, ([key, group]) => ({ key, ...group }));
}

export const firstMissingClass = (groups, grade, t) =>
  classNames(grade, t).find(
    (name) => !groups.some((group) => group.key === name || isSameText(group.name, name)),
  );

/** The plan with the first class that `grade` lacks, or null if it has them all. */
export function withAnotherClass(plan, grade, t) {
  const missing = firstMissingClass(starterGroups(plan, t), grade, t);
  if (!missing) return null;
  const edits = Object.fromEntries(Object.entries(plan.edits).filter(([key]) => key !== missing));
  return { ...plan, edits, extraClasses: [...plan.extraClasses, missing] };
}
