import { tablesOf } from '../../../domain/exports.js';
import { NO_GROUP } from '../../../domain/groups.js';
import { optionsOf } from '../../../domain/questions.js';
import { answerFilters, respondentFilters } from '../../../domain/resultInputs.js';
import { Refusal } from '../../platform/refusal.js';
import { requireNamed, splitGroupsOf } from '../results/countedPost.js';
import { readRespondents } from '../results/everyRespondent.js';
import { readBreakdown } from '../results/tally.js';
import { readAskedColumns, seesDirectory } from './choices.js';
import { withChildrenIn } from './classChildren.js';

const LISTS = { answers: 'responses', everyone: 'all', unanswered: 'non-responders', reads: 'all' };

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

async function readPeople(tx, post, { kind, order, groups, filters, withDetails }) {
  const withReads = kind === 'reads';
  const people = await readRespondents(tx, post, {
    list: LISTS[kind],
    answersLater: true,
    order: withReads ? 'roster' : order,
    ...{ groups, filters, withDetails, withReads },
  });
  if (!withReads || order === 'roster') return people;
  return [...people.filter((person) => person.readAt), ...people.filter((person) => !person.readAt)];
}

/** The filters of a query that narrow anything. One real group is left to `groupIds`. */
const filtersIn = (query) =>
  Object.fromEntries(
    Object.keys({ ...respondentFilters, ...answerFilters })
      .filter((name) => (name === 'hasAccount' ? query[name] !== undefined : query[name]))
      .filter((name) => name !== 'groupId' || query.groupId === NO_GROUP)
      .map((name) => [name, query[name]]),
  );

function requireKnown(post, groupIds, { optionId, questionId }) {
  const isAmong = (known, id) => !id || known.some((each) => each.id === id);
  if (!groupIds.every((id) => isAmong(post.groups, id))) throw new Refusal(400, 'group_not_in_results');
  if (!isAmong(optionsOf(post.questions), optionId)) throw new Refusal(400, 'unknown_option');
  if (!isAmong(post.questions, questionId)) throw new Refusal(400, 'unknown_question');
}

/**
 * Refuses what the post does not offer or the member may not see; otherwise reads the `content` of that `kind`
 * of table, with all else that `tableOf` lays out.
 */
export async function gather(tx, wholePost, member, query) {
  const { table: kind = tablesOf(wholePost)[0], columns = [], extraColumnIds = [], sheetPerGroup } = query;
  const groupIds = query.groupId && query.groupId !== NO_GROUP ? [query.groupId] : (query.groupIds ?? []);
  const filters = filtersIn(query);
  const isFiltered = Object.keys(filters).length > 0;
  const withDetails = columns.length + extraColumnIds.length > 0;
  const isOffered = tablesOf(wholePost).includes(kind);
  if (!isOffered || groupIds.length > 0 || isFiltered || withDetails || sheetPerGroup)
    requireNamed(wholePost);
  if (!isOffered) throw new Refusal(400, 'takes_no_answers');
  if (wholePost.isSealed) throw new Refusal(409, 'sealed');
  if (kind === 'summary' && isFiltered) throw new Refusal(400, 'summary_takes_no_filter');
  requireKnown(wholePost, groupIds, filters);

  const post = { ...wholePost, scope: groupIds.length > 0 ? groupIds : wholePost.scope };
  const chosenGroups = post.groups.filter(({ id }) => post.scope?.includes(id));
  const groups = groupIds.length > 0 ? chosenGroups : splitGroupsOf(post);
  const asked = { post, kind, chosenGroups, filters, columns, optionColumns: query.optionColumns };
  if (kind === 'summary') return { ...asked, content: await readBreakdown(tx, post, groups) };

  const order = query.order ?? (sheetPerGroup ? 'roster' : 'answers');
  // Sheets are cut from one list, so that someone in two groups is in their place on both.
  const leadingGroups = sheetPerGroup ? [] : order === 'roster' ? groups : post.groups;
  const extraColumns = await readAskedColumns(tx, post, member, { columns, extraColumnIds });
  const sheetGroups =
    sheetPerGroup && (await readBreakdown(tx, post, groups)).groups.filter((group) => group.audienceSize > 0);
  const rows = post.anonymous
    ? await readBallots(tx, post)
    : await readPeople(tx, post, { kind, order, groups: leadingGroups, filters, withDetails });
  return {
    ...asked,
    extraColumns,
    showsHouseholdNumbers: seesDirectory(member),
    sheetGroups,
    content:
      sheetGroups && post.answerPer === 'household' ? await withChildrenIn(tx, sheetGroups, rows) : rows,
  };
}
