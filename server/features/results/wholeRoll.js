import { memoize } from '../../../domain/memoize.js';
import { ownRowIn, POST_ROLL } from './roll.js';

// Arrays and instants come as text and milliseconds: the driver's parsers would take longer than the query.
const inMilliseconds = (column) => `round(date_part('epoch', ${column}) * 1000)`;

const SORT_KEY = `roll.name_key || ' ' || roll.membership_id`;

// Whoever has answered is on the roll, and a full join is never run as a nested loop.
const WITH_ANSWERS = `
  SELECT roll.display_name, roll.group_ids::text, CASE WHEN r.arrival IS NULL THEN ${SORT_KEY} END AS sort_key,
    r.arrival, r.option_ids::text, r.comment, ${inMilliseconds('r.updated_at')} AS updated_at
  FROM ${POST_ROLL} FULL JOIN (SELECT * FROM responses WHERE post_id = $1) r USING (membership_id)`;

const WITH_READS = `
  SELECT roll.display_name, roll.group_ids::text, ${SORT_KEY} AS sort_key, ${inMilliseconds('seen.read_at')} AS read_at
  FROM ${POST_ROLL} LEFT JOIN ${ownRowIn('post_reads')} seen ON true`;

async function readAll(tx, sql, post) {
  const people = await tx.manyRows(sql, [post.id]);
  const idsIn = memoize((array) => (array === '{}' ? [] : array.slice(1, -1).split(',')));
  for (const person of people) {
    person.groupIds = idsIn(person.groupIds);
    person.optionIds &&= idsIn(person.optionIds);
  }
  return people;
}

/**
 * Everyone whom a post counts, in no order. `optionIds` is null for those who have not answered,
 * and people with the same groups or options share one array.
 */
export const readAnswers = (tx, post) => readAll(tx, WITH_ANSWERS, post);
export const readReaders = (tx, post) => readAll(tx, WITH_READS, post);
