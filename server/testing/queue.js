import { eventually } from './wait.js';

const hasNoJobs = (db, condition) =>
  db.value(`SELECT NOT EXISTS (SELECT FROM pgboss.job WHERE ${condition})`);

/** Waits until every job is done, so that whatever has not been sent by then never will be. */
export const queueEmptied = (db) => eventually(() => hasNoJobs(db, 'true'), 90_000);

/** Waits until every job is done or is waiting for its next try. */
export const queueTried = (db) => eventually(() => hasNoJobs(db, `state <> 'retry'`), 90_000);

/** `queueEmptied`, without the waits between tries. With `lastTry`, it skips all the tries but the last too. */
export const hurryQueue = (db, { lastTry = false } = {}) =>
  eventually(async () => {
    await db.run(
      `UPDATE pgboss.job SET start_after = now(), retry_count = CASE WHEN $1 THEN retry_limit - 1 ELSE retry_count END
       WHERE state = 'retry' AND start_after > now()`,
      [lastTry],
    );
    return hasNoJobs(db, 'true');
  }, 90_000);
