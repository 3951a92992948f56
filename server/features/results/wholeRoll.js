import { memoize } from './memoize.js';
import { ROLL_WITH_ANSWERS } from './people.js';

// The embedded engine works on the server's own thread, so a long roll is read in short turns.
const ROWS_PER_FETCH = 1024;

// Arrays and instants come as text and milliseconds: the driver's parsers would take longer than the query.
const inMilliseconds = (column) => `round(date_part('epoch', ${column}) * 1000)`;

const SORT_KEY = `roll.name_key || ' ' || roll.membership_id`;

const WITH_ANSWERS = `
  SELECT roll.display_name, roll.group_ids::text, CASE WHEN r.arrival IS NULL THEN ${SORT_KEY} END AS sort_key,
    r.arrival, r.option_ids::text, r.comment, ${inMilliseconds('r.updated_at')} AS updated_at
  FROM ${ROLL_WITH_ANSWERS}`;

const WITH_READS = `
  SELECT roll.display_name, roll.group_ids::text, ${SORT_KEY} AS sort_key,
    ${inMilliseconds('seen.read_at')} AS read_at
  FROM ${ROLL_WITH_ANSWERS}
  LEFT JOIN post_reads seen ON seen.post_id = $1 AND seen.membership_id = roll.membership_id`;

async function readAll(tx, sql, post) {
  await tx.run(`DECLARE whole_roll NO SCROLL CURSOR FOR ${sql}`, [post.id]);
  const people = [];
  const idsIn = memoize((array) => (array === '{}' ? [] : array.slice(1, -1).split(',')));
  for (;;) {
    const rows = await tx.rows(`FETCH ${ROWS_PER_FETCH} FROM whole_roll`);
    for (const person of rows) {
      person.groupIds = idsIn(person.groupIds);
      person.optionIds &&= idsIn(person.optionIds);
      people.push(person);
    }
    if (rows.length < ROWS_PER_FETCH) return people;
  }
}

/**
 * Everyone whom a post counts, in no order. `optionIds` is null for those who have not answered,
 * and people with the same groups or options share one array.
 */
export const readAnswers = (tx, post) => readAll(tx, WITH_ANSWERS, post);
export const readReaders = (tx, post) => readAll(tx, WITH_READS, post);
