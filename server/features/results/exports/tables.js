import { tablesOf, wordingFor } from '../../../../domain/exports.js';
import { memoize } from '../../../../domain/memoize.js';
import { labelsOf, percentOf } from '../../../../domain/responses.js';
import { Refusal } from '../../../platform/refusal.js';
import { breakDown, splitGroupsOf } from '../breakdown.js';
import { requireNamed } from '../countedPost.js';
import { readAnswers, readReaders } from '../wholeRoll.js';

// A table is `{header, items, rowOf}`. Rows are worded only as they are written, which keeps memory flat.
// A cell is text, a number or null. `proseColumn` is the place of a column of free text.

export const SEPARATOR = '; ';

export const headings = (word, ...columns) => columns.map((column) => word(`columns.${column}`));

/** Gives a function from a person's groups to their `names`, in the community's order, and the first one's `place`. */
function groupReader({ groups }) {
  const placesById = new Map(groups.map(({ id }, place) => [id, place]));
  return memoize((groupIds) => {
    const places = groupIds
      .map((id) => placesById.get(id))
      .filter((place) => place !== undefined)
      .sort((one, other) => one - other);
    const names = places.map((place) => groups[place].name).join(SEPARATOR);
    return { names: names || null, place: places[0] ?? groups.length };
  });
}

/** Those who must be followed up are listed class by class, since each class has its own caller. */
function byGroupAndName(people, groupsOf) {
  const byPlace = [];
  for (const person of people) (byPlace[groupsOf(person.groupIds).place] ??= []).push(person);
  return byPlace.flatMap((group) => group.sort((one, other) => (one.sortKey < other.sortKey ? -1 : 1)));
}

/** An anonymous vote's rows are made from its counts, so that nothing of the voters can reach the file. */
function respondersAmong(people, { anonymous, options }) {
  if (!anonymous)
    return people.filter((person) => person.optionIds).sort((one, other) => one.arrival - other.arrival);
  const { counts } = breakDown(options, [], people).total;
  return options.flatMap(({ id }, place) => Array(counts[place]).fill({ groupIds: [], optionIds: [id] }));
}

const othersAmong = (people, { groupsOf }) =>
  byGroupAndName(
    people.filter((person) => !person.optionIds),
    groupsOf,
  );

function answerTable(items, { post, optionColumns, word, groupsOf, clock }) {
  const columns = ['name', 'groups', 'answer', 'comment', 'answeredAt'];
  const extra = optionColumns ? post.options : [];
  const [applied, unanswered] = [word('cells.applied'), word('cells.unanswered')];
  const wordAnswer = memoize((optionIds) => labelsOf(post.options, optionIds).join(SEPARATOR) || applied);
  return {
    header: [...headings(word, ...columns), ...extra.map(({ label }) => label)],
    proseColumn: columns.indexOf('comment'),
    items,
    rowOf: (person) => [
      person.displayName || null,
      groupsOf(person.groupIds).names,
      person.optionIds ? wordAnswer(person.optionIds) : unanswered,
      person.comment ?? null,
      person.updatedAt ? clock(person.updatedAt) : null,
      ...extra.map(({ id }) => (person.optionIds ? Number(person.optionIds.includes(id)) : null)),
    ],
  };
}

function summaryTable(people, { post, chosenGroups, t, word }) {
  const isNarrowed = chosenGroups.length > 0;
  const split = isNarrowed ? chosenGroups : splitGroupsOf(post);
  const { total, groups, others } = breakDown(post.options, split, people);
  const rest = { ...others, name: t(post.audienceAll ? 'results.noGroup' : 'results.otherGroups') };
  const ifSplit = (cells) => (split.length > 0 ? cells : []);
  return {
    header: [
      ...headings(word, 'group', 'audienceSize', 'responders', 'unanswered', 'rate'),
      ...post.options.map(({ label }) => label),
      ...ifSplit(headings(word, 'shared')),
    ],
    items: [
      { ...total, name: word(isNarrowed ? 'cells.totalOfChosen' : 'cells.total') },
      ...groups,
      ...(rest.audienceSize > 0 ? [rest] : []),
    ],
    rowOf: ({ name, audienceSize, responders, counts, shared }) => [
      name,
      audienceSize,
      responders,
      audienceSize - responders,
      percentOf(responders, audienceSize),
      ...counts,
      ...ifSplit([shared]),
    ],
  };
}

function readTable(people, { word, groupsOf, clock }) {
  const [read, unread] = [word('cells.read'), word('cells.unread')];
  const sorted = byGroupAndName(people, groupsOf);
  return {
    header: headings(word, 'name', 'groups', 'status', 'readAt'),
    items: [...sorted.filter((person) => person.readAt), ...sorted.filter((person) => !person.readAt)],
    rowOf: (person) => [
      person.displayName || null,
      groupsOf(person.groupIds).names,
      person.readAt ? read : unread,
      person.readAt && clock(person.readAt),
    ],
  };
}

const TABLES = {
  answers: (people, choices) => answerTable(respondersAmong(people, choices.post), choices),
  everyone: (people, choices) =>
    answerTable([...respondersAmong(people, choices.post), ...othersAmong(people, choices)], choices),
  unanswered: (people, choices) => answerTable(othersAmong(people, choices), choices),
  summary: summaryTable,
  reads: readTable,
};

function scopeOf([first, ...more], word) {
  if (!first) return [];
  return [more.length > 0 ? word('groupAndMore', { name: first.name, more: more.length }) : first.name];
}

/**
 * A post's table, with what a file's name and a printed page say of it: the post's `title`, its own `name`,
 * a `scope` that is empty unless groups were chosen, and when it was `madeAt`.
 */
export function tableOf(kind, people, { post, groupIds = [], optionColumns, t, clock }) {
  const word = wordingFor(t, post);
  const chosenGroups = post.groups.filter(({ id }) => groupIds.includes(id));
  return {
    ...TABLES[kind](people, {
      post,
      chosenGroups,
      optionColumns,
      t,
      word,
      clock,
      groupsOf: groupReader(post),
    }),
    title: post.title,
    name: word(`tables.${kind}`),
    scope: scopeOf(chosenGroups, word),
    madeAt: word('madeAt', { time: clock(Date.now()) }),
  };
}

/** Refuses what the post does not offer; otherwise gives the table's `kind` and the `people` that it covers. */
export async function gather(tx, post, { table: kind = tablesOf(post)[0], groupIds = [] }) {
  const isOffered = tablesOf(post).includes(kind);
  if (!isOffered || groupIds.length > 0) requireNamed(post);
  if (!isOffered) throw new Refusal(400, 'takes_no_answers');
  if (!groupIds.every((id) => post.groups.some((group) => group.id === id)))
    throw new Refusal(400, 'group_not_in_results');

  const everyone = await (kind === 'reads' ? readReaders : readAnswers)(tx, post);
  const chosen = new Set(groupIds);
  const people =
    chosen.size > 0 ? everyone.filter((person) => person.groupIds.some((id) => chosen.has(id))) : everyone;
  return { kind, people };
}
