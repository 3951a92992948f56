import { optionsOf } from '../../../domain/questions.js';
import { countsOf, helpOptionIds, tallyOf } from '../../../domain/tally.js';
import { prepared } from '../../platform/database/queries.js';
import { statement } from '../../platform/database/statement.js';
import { found, Refusal } from '../../platform/refusal.js';
import { countInvitees } from '../invites/pending.js';
import { readCountedPost, splitGroupsOf } from './countedPost.js';
import { respondentsOf } from './respondents.js';

const [TOTAL, OTHERS] = [-1, -2];

/** SQL for the numbers of the parts that a respondent with these groups is counted in, beside the total. */
function partsHolding(groupIds, parts, bind) {
  if (parts.length === 0) return `'{}'::integer[]`;
  const partsByGroup = {};
  parts.forEach((part, number) => part.forEach((groupId) => (partsByGroup[groupId] ??= []).push(number)));
  return `coalesce(nullif(ARRAY(
    SELECT DISTINCT jsonb_array_elements(${bind(partsByGroup)}::jsonb -> group_id::text)::integer
    FROM unnest(${groupIds}) group_id), '{}'), '{${OTHERS}}')`;
}

const countsIn = (post, parts) =>
  statement(
    (bind) => `
    WITH counted AS MATERIALIZED (
      SELECT reach, option_ids, written, ${partsHolding('who.group_ids', parts, bind)} AS parts, count(*) AS people
      FROM ${respondentsOf(post, bind)} who GROUP BY 1, 2, 3, 4
    ), placed AS NOT MATERIALIZED (SELECT * FROM counted, unnest(${TOTAL} || parts) part)
    SELECT
      (SELECT json_agg(alike) FROM (
        SELECT part, reach, option_ids IS NOT NULL AS answered, cardinality(parts) > 1 AS shared,
          option_ids && ${bind(helpOptionIds(post))}::uuid[] AS "needsHelp", sum(people) AS count
        FROM placed GROUP BY 1, 2, 3, 4, 5) alike) AS people,
      (SELECT json_agg(alike) FROM (
        SELECT part, id, sum(people) AS count FROM placed, unnest(option_ids) id
        WHERE NOT ${bind(post.isSealed)} GROUP BY 1, 2) alike) AS chosen,
      (SELECT json_agg(alike) FROM (
        SELECT part, key AS id, sum(people) AS answered,
          sum(people * CASE WHEN jsonb_typeof(value) = 'number' THEN value::numeric ELSE 0 END) AS sum
        FROM placed, jsonb_each(written) GROUP BY 1, 2) alike) AS written`,
  );

const noFigures = () => ({
  audienceSize: 0,
  responders: 0,
  shared: 0,
  needHelp: 0,
  withoutAccount: { invited: 0, paper: 0, waiting: 0 },
  chosen: {},
  written: {},
});

/**
 * Counts a post's respondents in one statement: in `total`, in each of `parts` (lists of group ids) and, as
 * `others`, in none of them. Each comes as the figures of `domain/tally.js`; `shared` are in several parts.
 */
export async function countRespondents(db, post, parts = []) {
  const [sql, values] = countsIn(post, parts);
  const { people, chosen, written } = await db.one(prepared(sql), values);
  const figures = new Map([TOTAL, OTHERS, ...parts.keys()].map((part) => [part, noFigures()]));
  for (const { part, reach, answered, shared, needsHelp, count } of people ?? []) {
    const counted = figures.get(part);
    counted.audienceSize += count;
    if (answered) counted.responders += count;
    if (shared) counted.shared += count;
    if (needsHelp) counted.needHelp += count;
    // In an anonymous vote these figures would tell who had voted, as people come and go.
    if (post.anonymous || !reach || reach === 'account') continue;
    counted.withoutAccount[reach] += count;
    if (!answered) counted.withoutAccount.waiting += count;
  }
  for (const { part, id, count } of chosen ?? []) figures.get(part).chosen[id] = count;
  for (const { part, id, ...answers } of written ?? []) figures.get(part).written[id] = answers;
  return {
    total: figures.get(TOTAL),
    others: figures.get(OTHERS),
    parts: parts.map((_, number) => figures.get(number)),
  };
}

/** Those who have only a bare invitation, which lists nobody. Invitations are no business of a leader's. */
export const countUnlisted = async (db, post) =>
  post.scope ? 0 : (post.frozenInvited ?? countInvitees(db, post));

export const readTally = async (db, post) =>
  tallyOf(post, (await countRespondents(db, post)).total, await countUnlisted(db, post));

/** The figures in total and by group. `counts` follow the order of the post's options, question by question. */
export async function readBreakdown(db, post, groups = splitGroupsOf(post)) {
  const parts = groups.map(({ id }) => [id]);
  const counted = await countRespondents(db, post, parts);
  const numbers = post.questions.filter(({ kind }) => kind === 'number');
  const rowOf = ({ chosen, written, ...figures }) => ({
    ...figures,
    counts: optionsOf(post.questions).map(({ id }) => (post.isSealed ? null : (chosen[id] ?? 0))),
    sums: Object.fromEntries(numbers.map(({ id }) => [id, written[id]?.sum ?? 0])),
  });
  return {
    total: rowOf(counted.total),
    groups: groups.map((group, place) => ({ ...group, ...rowOf(counted.parts[place]) })),
    others: rowOf(counted.others),
  };
}

/** The whole post, for anyone who can see it once its counts have been shown. */
export async function findShownPost(db, member, postId) {
  const post = found(await readCountedPost(db, postId, member));
  if (!post.countsShown || post.status !== 'closed') throw new Refusal(403, 'counts_not_shown');
  return post;
}

export const readShownCounts = async (db, post) => countsOf(post, (await countRespondents(db, post)).total);
