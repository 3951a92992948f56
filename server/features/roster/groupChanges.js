import { distinct } from '../../../domain/distinct.js';
import { memoize } from '../../../domain/memoize.js';
import { indexBy } from '../../roster/grouping.js';
import { gradeOf, inClassOrder, kindOfGroup } from '../../roster/groupSpelling.js';

/** Settles a row's half-named classes, such as 3年, by what the person holds already or else by asking `adult`'s row. */
export function settleUnclearGroups(person, adult, { ask, t }) {
  for (const [index, { name, classes }] of (person.unclearGroups ?? []).entries()) {
    const held = classes.filter((each) => [...person.groups, ...(person.entry?.groups ?? [])].includes(each));
    const choices = [
      ...classes.map((each, place) => ({ id: place, label: each, groups: [each] })),
      { id: 'new', label: t('rosterQuestions.newGroup', { name }), groups: [name] },
      { id: 'none', label: t('rosterQuestions.noClass'), groups: [] },
    ];
    const text = t('rosterQuestions.whichClass', { name, person: person.name });
    const groups =
      held.length > 0
        ? held
        : ask(adult, `${person.key}g${index}`, text, choices, choices.at(-1)).choice.groups;
    person.groups = distinct([...person.groups, ...groups]);
  }
}

/**
 * Gives `replacedIn(entry, given, isChild)`: the groups from an earlier import that this roster's `given` replace.
 * A parent may be in two classes and a file may hold just one of them, so it counts whether the file is about a group.
 * `rows` are the roster's people, and `absent` the directory's who stay without being in it.
 */
export function createReplacer(rows, absent) {
  const kindOf = memoize(kindOfGroup);
  const named = indexBy(rows, ({ groups }) => groups);
  const present = indexBy(rows, ({ entry }) => entry?.importedGroups ?? []);
  const missing = indexBy(absent, ({ importedGroups }) => importedGroups);
  const count = (index, name) => index.get(name)?.length ?? 0;
  const imported = (entries) => entries.filter((entry) => entry?.importedGroups.length > 0).length;
  const isWholeRoster = imported(rows.map(({ entry }) => entry)) > imported(absent);

  return (entry, given, isChild) =>
    entry.importedGroups.filter((old) => {
      const alike = given.filter((name) => kindOf(name) === kindOf(old));
      if (given.includes(old) || alike.length === 0) return false;
      if (count(named, old) > count(missing, old)) return true;
      const gained = alike.filter((name) => !entry.groups.includes(name));
      if (gained.length === 0 || kindOf(old) === '') return false;
      const isInOneOnly = isChild || kindOf(old).startsWith('place');
      const isSameGrade = gained.some((name) => gradeOf(name) && gradeOf(name) === gradeOf(old));
      const others = count(present, old) - 1;
      return (
        isInOneOnly ||
        isSameGrade ||
        (others > 0 ? others >= count(missing, old) : isWholeRoster && !missing.has(old))
      );
    });
}

/**
 * Places new groups among the community's `groups`, each beside the nearest of its kind, whose way of joining it takes.
 * Gives the `added` ones as `{name, selfJoin}`, and all names in their new `order`.
 */
export function placeNewGroups(names, groups) {
  const order = [...groups];
  const added = names.toSorted(inClassOrder).map((name) => {
    const alike = kindOfGroup(name)
      ? order.filter((group) => kindOfGroup(group.name) === kindOfGroup(name))
      : [];
    const before = alike.findLast((group) => inClassOrder(group.name, name) < 0);
    const neighbour = before ?? alike[0];
    const group = { name, selfJoin: neighbour?.selfJoin ?? false };
    order.splice(neighbour ? order.indexOf(neighbour) + Number(Boolean(before)) : order.length, 0, group);
    return group;
  });
  return { added, order: order.map(({ name }) => name) };
}
