import { tablesOf } from '../../../../domain/exports.js';
import { labelsOf, percentOf } from '../../../../domain/responses.js';
import { Refusal } from '../../../platform/refusal.js';
import { breakDown, splitGroupsOf } from '../breakdown.js';
import { requireNamed } from '../countedPost.js';
import { memoize } from '../memoize.js';
import { readAnswers, readReaders } from '../wholeRoll.js';

// A table is `{header, items, rowOf}`. Rows are worded only as they are written, which keeps memory flat.
// A cell is text, a number or null.

const SEPARATOR = '; ';

const byName = (one, other) => (one.sortKey < other.sortKey ? -1 : 1);
export const headings = (t, ...columns) => columns.map((column) => t(`exports.columns.${column}`));

/** Gives a function that names a person's groups, in the community's order. */
function groupNamer({ groups }) {
  const places = new Map(groups.map(({ id }, place) => [id, place]));
  return memoize((groupIds) =>
    groupIds
      .map((id) => places.get(id))
      .filter((place) => place !== undefined)
      .sort((one, other) => one - other)
      .map((place) => groups[place].name)
      .join(SEPARATOR),
  );
}

/** An anonymous vote's rows are made from its counts, so that nothing of the voters can reach the file. */
function respondersAmong(people, { anonymous, options }) {
  if (!anonymous)
    return people.filter((person) => person.optionIds).sort((one, other) => one.arrival - other.arrival);
  const { counts } = breakDown(options, [], people).total;
  return options.flatMap(({ id }, place) => Array(counts[place]).fill({ groupIds: [], optionIds: [id] }));
}

const othersAmong = (people) => people.filter((person) => !person.optionIds).sort(byName);

function answerTable(items, { post, optionColumns, t, clock }) {
  const groupsOf = groupNamer(post);
  const extra = optionColumns ? post.options : [];
  const [applied, unanswered] = [t('exports.cells.applied'), t('exports.cells.unanswered')];
  const wordAnswer = memoize((optionIds) => labelsOf(post.options, optionIds).join(SEPARATOR) || applied);
  return {
    header: [
      ...headings(t, 'name', 'groups', 'answer', 'comment', 'answeredAt'),
      ...extra.map(({ label }) => label),
    ],
    items,
    rowOf: (person) => [
      person.displayName || null,
      groupsOf(person.groupIds) || null,
      person.optionIds ? wordAnswer(person.optionIds) : unanswered,
      person.comment ?? null,
      person.updatedAt ? clock(person.updatedAt) : null,
      ...extra.map(({ id }) => (person.optionIds ? Number(person.optionIds.includes(id)) : null)),
    ],
  };
}

function summaryTable(people, { post, groupIds, t }) {
  const split = groupIds?.length
    ? post.groups.filter(({ id }) => groupIds.includes(id))
    : splitGroupsOf(post);
  const { total, groups, others } = breakDown(post.options, split, people);
  const rest = { ...others, name: t(post.audienceAll ? 'results.noGroup' : 'results.otherGroups') };
  const ifSplit = (cells) => (split.length > 0 ? cells : []);
  return {
    header: [
      ...headings(t, 'group', 'audienceSize', 'responders', 'unanswered', 'rate'),
      ...post.options.map(({ label }) => label),
      ...ifSplit(headings(t, 'shared')),
    ],
    items: [
      { ...total, name: t('exports.cells.total') },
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

function readTable(people, { post, t, clock }) {
  const groupsOf = groupNamer(post);
  const [read, unread] = [t('exports.cells.read'), t('exports.cells.unread')];
  return {
    header: headings(t, 'name', 'groups', 'status', 'readAt'),
    items: people.sort((one, other) => !one.readAt - !other.readAt || byName(one, other)),
    rowOf: (person) => [
      person.displayName || null,
      groupsOf(person.groupIds) || null,
      person.readAt ? read : unread,
      person.readAt && clock(person.readAt),
    ],
  };
}

/** Each takes the people and `{post, t, clock, groupIds, optionColumns}`. */
export const TABLES = {
  answers: (people, choices) => answerTable(respondersAmong(people, choices.post), choices),
  everyone: (people, choices) =>
    answerTable([...respondersAmong(people, choices.post), ...othersAmong(people)], choices),
  unanswered: (people, choices) => answerTable(othersAmong(people), choices),
  summary: summaryTable,
  reads: readTable,
};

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
