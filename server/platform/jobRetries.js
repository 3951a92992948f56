/** The first retry comes in 3 to 6 seconds. The wait doubles until it is 15 minutes, for a day in all. */
export const RETRIES = { retryLimit: 105, retryDelay: 3, retryBackoff: true };

// pg-boss would go on doubling, and leave mail lying for hours after the mail server is back.
const shortenLongWaits = ({ db }) =>
  db.run(
    `UPDATE pgboss.job SET start_after = now() + interval '15 minutes'
     WHERE state = 'retry' AND start_after > now() + interval '15 minutes'`,
  );

// pg-boss's own expiry counts as a failure, which would add the backoff's wait to the minute.
const takeUpAbandoned = ({ db, underWay }) =>
  db.run(
    `UPDATE pgboss.job SET state = 'retry'
     WHERE state = 'active' AND started_on < now() - interval '1 minute' AND retry_count <= retry_limit
       AND id <> ALL($1)`,
    [[...underWay]],
  );

/** Periodic tasks. `underWay` holds the ids of the jobs that this process is running. */
export const retryUpkeep = [shortenLongWaits, takeUpAbandoned].map((run) => ({ everyMs: 2000, run }));
