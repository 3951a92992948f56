import { ROLL_WITH_ANSWERS } from './people.js';

// The embedded engine works on the server's own thread, so a long roll is read in short turns.
const ROWS_PER_FETCH = 1024;

const COLUMNS = 'roll.membership_id, roll.display_name, roll.name_key, roll.group_ids';

const WITH_ANSWERS = `SELECT ${COLUMNS}, r.arrival, r.option_ids, r.comment, r.updated_at FROM ${ROLL_WITH_ANSWERS}`;

const WITH_READS = `SELECT ${COLUMNS}, seen.read_at FROM ${ROLL_WITH_ANSWERS}
  LEFT JOIN post_reads seen ON seen.post_id = $1 AND seen.membership_id = roll.membership_id`;

async function readAll(tx, sql, values) {
  await tx.run(`DECLARE whole_roll NO SCROLL CURSOR FOR ${sql}`, values);
  const people = [];
  for (;;) {
    const rows = await tx.rows(`FETCH ${ROWS_PER_FETCH} FROM whole_roll`);
    people.push(...rows);
    if (rows.length < ROWS_PER_FETCH) return people;
  }
}

/** Everyone whom a post counts, in no order. `optionIds` is null for those who have not answered. */
export const readAnswers = (tx, post) => readAll(tx, WITH_ANSWERS, [post.id]);
export const readReaders = (tx, post) => readAll(tx, WITH_READS, [post.id]);
