import { memoize } from '../../../domain/memoize.js';
import { isChoice } from '../../../domain/questions.js';
import { prepared } from '../../platform/database/queries.js';
import { statement } from '../../platform/database/statement.js';
import { inBatches, readingAhead } from '../../platform/tables/batches.js';
import { requireNamed } from './countedPost.js';
import { isOnList } from './lists.js';
import { respondentsOf } from './respondents.js';

// Arrays and instants come as text and milliseconds: the driver's parsers would take longer than the query.
const inMilliseconds = (column) => `round(date_part('epoch', ${column}) * 1000)`;
const idsIn = (array) => (array === '{}' ? [] : array.slice(1, -1).split(','));

/** Empty for someone who has yet to give a name, and null for someone who has left without one. */
const nameOf = (membershipId) => `(
  SELECT CASE WHEN display_name <> '' OR status = 'active' THEN display_name END FROM memberships WHERE id = ${membershipId})`;

// An application keeps the time of its turn when it is edited.
const answerColumns = (post) => `option_ids::text, comment,
  ${inMilliseconds(post.type === 'recruitment' ? 'created_at' : 'updated_at')} AS answered_at`;

const SAVED_BY = `via, CASE WHEN saved_by IS NOT NULL THEN ${nameOf('saved_by')} END AS saved_by_name`;
const DETAILS = `reading, class_number, household_id, household_name, household_number,
  reach, adult_ids::text, turn`;
const READS = `${inMilliseconds('read_at')} AS read_at, read_entered_by IS NOT NULL AS is_read_entered,
  ${nameOf('read_entered_by')} AS read_entered_by_name`;

// Those without a class number come after those with one.
const ROSTER_KEY = `coalesce(lpad(class_number::text, 10, '0'), '~') || sort_key`;

const hasWritten = (post) => !post.questions.every(isChoice);

const everyRespondent = (post, { order, list = 'all', filters, withDetails, withReads, answersLater }) =>
  statement(
    (bind) => `
    SELECT respondent_id AS id, display_name, has_left_unnamed AS has_left, group_ids::text, arrival, ${SAVED_BY},
      CASE WHEN ${order === 'roster'} OR arrival IS NULL THEN ${ROSTER_KEY} END AS roster_key
      ${answersLater && hasWritten(post) ? '' : `, ${answerColumns(post)}`}
      ${withDetails ? `, ${DETAILS}` : ''} ${withReads ? `, ${READS}` : ''}
    FROM ${respondentsOf(post, bind, { withHousehold: withDetails, onlyAnswered: list === 'responses' })} who
    WHERE ${isOnList(post, bind, { ...filters, list })}`,
  );

const comesFirst = (one, other) =>
  one.rosterKey === other.rosterKey ? one.id < other.id : one.rosterKey < other.rosterKey;

function inRosterOrder(respondents, groups) {
  const places = new Map(groups.map(({ id }, place) => [id, place]));
  const placeOf = memoize((groupIds) =>
    Math.min(places.size, ...groupIds.map((id) => places.get(id) ?? Infinity)),
  );
  const byPlace = [];
  for (const respondent of respondents) (byPlace[placeOf(respondent.groupIds)] ??= []).push(respondent);
  return byPlace.flatMap((group) => group.sort((one, other) => (comesFirst(one, other) ? -1 : 1)));
}

/**
 * Everyone whom a post counts within its `scope`, each `{id, displayName, hasLeft, groupIds, arrival, optionIds,
 * comment, answeredAt, via, savedByName}`. `arrival` and `optionIds` are null for those who have not answered, and
 * `hasLeft` is set only for the nameless.
 *
 * - `answersLater` leaves out what `withAnswers` would read again.
 * - `list` and `filters` narrow them as they do the lists on screen.
 * - `order`: `answers` is the order of first answers, and then the rest as on a roster. `roster` is by group,
 *   class number and reading; someone in several of `groups` comes under the first.
 * - `withDetails` adds `reading, classNumber, householdId, householdName, householdNumber, reach, adultIds,
 *   turn`, and `withReads` adds `readAt, isReadEntered, readEnteredByName`.
 */
export async function readRespondents(tx, post, { order = 'answers', groups = post.groups, ...extras } = {}) {
  const respondents = await tx.manyRows(...everyRespondent(requireNamed(post), { order, ...extras }));
  // People with the same groups or choices share one array.
  const sharedIdsIn = memoize(idsIn);
  for (const respondent of respondents) {
    respondent.groupIds = sharedIdsIn(respondent.groupIds);
    if (respondent.optionIds) respondent.optionIds = sharedIdsIn(respondent.optionIds);
    if (respondent.adultIds) respondent.adultIds = idsIn(respondent.adultIds);
  }
  if (order === 'roster') return inRosterOrder(respondents, groups);
  const responders = respondents.filter(({ arrival }) => arrival);
  const rest = respondents.filter(({ arrival }) => !arrival);
  return [...responders.sort((one, other) => one.arrival - other.arrival), ...inRosterOrder(rest, groups)];
}

const ANSWERS_PER_BATCH = 200;

const answersOfEach = (post) =>
  prepared(`
    SELECT answer.* FROM unnest($2::uuid[]) WITH ORDINALITY AS asked (id, place) LEFT JOIN LATERAL (
      SELECT ${answerColumns(post)}, ${SAVED_BY}, written FROM responses
      WHERE post_id = $1 AND respondent_id = asked.id LIMIT 1
    ) answer ON true ORDER BY place`);

/**
 * Yields `respondents` a batch at a time, with `optionIds` (null without an answer), `comment`, `answeredAt` and,
 * where numbers or texts are asked for, `written`. Those can come to hundreds of megabytes, so they are never all
 * held, and no connection is held between batches. Each answer is read whole, never half old and half new.
 */
export async function* withAnswers(db, post, respondents) {
  if (!hasWritten(post)) return yield respondents;
  async function complete(batch) {
    const answers = await db.rows(answersOfEach(post), [
      post.id,
      batch.map(({ id, arrival }) => arrival && id),
    ]);
    return answers.map((answer, place) => {
      answer.optionIds &&= idsIn(answer.optionIds);
      return Object.assign({}, batch[place], answer);
    });
  }
  yield* readingAhead(inBatches(respondents, ANSWERS_PER_BATCH), complete);
}
