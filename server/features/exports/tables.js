import { tablesOf, wordingFor } from '../../../domain/exports.js';
import { memoize } from '../../../domain/memoize.js';
import { labelsOf, percentOf } from '../../../domain/responses.js';
import { optionsOf } from '../../../domain/questions.js';
import { wordRespondent } from '../../../domain/tally.js';
import { Refusal } from '../../platform/refusal.js';
import { requireNamed, splitGroupsOf } from '../results/countedPost.js';
import { readRespondents } from '../results/everyRespondent.js';
import { readBreakdown } from '../results/tally.js';

// A table is `{header, items, rowOf}`. Rows are worded only as they are written, which keeps memory flat.
// A cell is text, a number or null. `proseColumn` is the place of a column of free text.

export const SEPARATOR = '; ';

export const headings = (word, ...columns) => columns.map((column) => word(`columns.${column}`));

/** Gives a function from a person's groups to their names, in the community's order. */
function groupNamer({ groups }) {
  const placesById = new Map(groups.map(({ id }, place) => [id, place]));
  return memoize((groupIds) => {
    const places = groupIds.flatMap((id) => placesById.get(id) ?? []).sort((one, other) => one - other);
    return places.map((place) => groups[place].name).join(SEPARATOR) || null;
  });
}

/** With several questions, an option is named with its own. */
const namedOptions = (post) =>
  post.questions.length > 1
    ? post.questions.flatMap((question) =>
        question.options.map(({ id, label }) => ({ id, label: `${question.label}: ${label}` })),
      )
    : optionsOf(post.questions);

function answerTable(items, { post, optionColumns, t, word, groupNamesOf, clock }) {
  const columns = ['name', 'groups', 'answer', 'comment', 'answeredAt'];
  const options = namedOptions(post);
  const extra = optionColumns ? options : [];
  const chosenNothing = post.type === 'recruitment' ? word('cells.applied') : null;
  const unanswered = word('cells.unanswered');
  const wordAnswer = memoize((optionIds) => labelsOf(options, optionIds).join(SEPARATOR) || chosenNothing);
  return {
    header: [...headings(word, ...columns), ...extra.map(({ label }) => label)],
    proseColumn: columns.indexOf('comment'),
    items,
    rowOf: (person) => [
      post.anonymous ? null : wordRespondent(t, person),
      groupNamesOf(person.groupIds),
      person.optionIds ? wordAnswer(person.optionIds) : unanswered,
      person.comment ?? null,
      person.answeredAt ? clock(person.answeredAt) : null,
      ...extra.map(({ id }) => (person.optionIds ? Number(person.optionIds.includes(id)) : null)),
    ],
  };
}

function summaryTable({ total, groups, others }, { post, isNarrowed, t, word }) {
  const rest = { ...others, name: t(post.audienceAll ? 'results.noGroup' : 'results.otherGroups') };
  const ifSplit = (cells) => (groups.length > 0 ? cells : []);
  return {
    header: [
      ...headings(word, 'group', 'audienceSize', 'responders', 'unanswered', 'rate'),
      ...namedOptions(post).map(({ label }) => label),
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

function readTable(people, { t, word, groupNamesOf, clock }) {
  const [read, unread] = [word('cells.read'), word('cells.unread')];
  return {
    header: headings(word, 'name', 'groups', 'status', 'readAt'),
    items: [...people.filter((person) => person.readAt), ...people.filter((person) => !person.readAt)],
    rowOf: (person) => [
      wordRespondent(t, person),
      groupNamesOf(person.groupIds),
      person.readAt ? read : unread,
      person.readAt && clock(person.readAt),
    ],
  };
}

/**
 * An anonymous vote's rows are made from its counts, one for each choice, so that nothing of the voters can
 * reach the file and nothing ties one voter's choices together.
 */
async function readBallots(tx, post) {
  const { counts } = (await readBreakdown(tx, post)).total;
  return optionsOf(post.questions).flatMap(({ id }, place) =>
    Array(counts[place]).fill({ groupIds: [], optionIds: [id] }),
  );
}

const readThose = (keep) => async (tx, post) => (await readRespondents(tx, post)).filter(keep);
const readResponders = readThose((person) => person.optionIds);

/** What each kind of table reads, and how it lays that out. */
const TABLES = {
  answers: {
    read: (tx, post) => (post.anonymous ? readBallots : readResponders)(tx, post),
    layOut: answerTable,
  },
  everyone: { read: (tx, post) => readRespondents(tx, post), layOut: answerTable },
  unanswered: { read: readThose((person) => !person.optionIds), layOut: answerTable },
  summary: { read: readBreakdown, layOut: summaryTable },
  reads: {
    read: (tx, post) => readRespondents(tx, post, { order: 'roster', withReads: true }),
    layOut: readTable,
  },
};

function scopeOf([first, ...more], word) {
  if (!first) return [];
  return [more.length > 0 ? word('groupAndMore', { name: first.name, more: more.length }) : first.name];
}

/**
 * Lays out what `gather` gave, with what a file's name and a printed page say of it: the post's `title`, the
 * table's own `name`, a `scope` that is empty unless it is cut to some groups, and when it was `madeAt`.
 */
export function tableOf({ post, kind, chosenGroups, content }, { optionColumns, t, clock }) {
  const word = wordingFor(t, post);
  const isNarrowed = chosenGroups.length > 0;
  const groupNamesOf = groupNamer(post);
  return {
    ...TABLES[kind].layOut(content, { post, isNarrowed, optionColumns, t, word, clock, groupNamesOf }),
    title: post.title,
    name: word(`tables.${kind}`),
    scope: scopeOf(chosenGroups, word),
    madeAt: word('madeAt', { time: clock(Date.now()) }),
  };
}

/** Refuses what the post does not offer; otherwise reads the `content` of that `kind` of table. */
export async function gather(tx, post, { table: kind = tablesOf(post)[0], groupIds = [] }) {
  const isOffered = tablesOf(post).includes(kind);
  if (!isOffered || groupIds.length > 0) requireNamed(post);
  if (!isOffered) throw new Refusal(400, 'takes_no_answers');
  if (post.isSealed) throw new Refusal(409, 'sealed');
  if (!groupIds.every((id) => post.groups.some((group) => group.id === id)))
    throw new Refusal(400, 'group_not_in_results');

  const scope = groupIds.length > 0 ? groupIds : post.scope;
  const chosenGroups = post.groups.filter(({ id }) => scope?.includes(id));
  const split = groupIds.length > 0 ? chosenGroups : splitGroupsOf(post);
  return { post, kind, chosenGroups, content: await TABLES[kind].read(tx, { ...post, scope }, split) };
}
