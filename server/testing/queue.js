import { eventually } from './wait.js';

const hasNoJobs = (db, condition) =>
  db.value(`SELECT NOT EXISTS (SELECT FROM pgboss.job WHERE ${condition})`);

const IS_PAUSED = `name <> 'fan_out' AND EXISTS (
  SELECT FROM gateway_faults WHERE (channel = 'sms') = (name LIKE '%sms') AND next_try_at > now())`;

/** Waits until every job is done, so that whatever has not been sent by then never will be. */
export const queueEmptied = (db) => eventually(() => hasNoJobs(db, 'true'), 90_000);

/** Waits until every job is done, or is waiting for its own next try or its gateway's. */
export const queueTried = (db) =>
  eventually(() => hasNoJobs(db, `state = 'active' OR start_after <= now() AND NOT (${IS_PAUSED})`), 90_000);

/** Ends the waits before the next tries. */
export async function skipWaits(db) {
  await db.run(`UPDATE pgboss.job SET start_after = now() WHERE state < 'active' AND start_after > now()`);
  await db.run(`UPDATE gateway_faults SET next_try_at = now() - interval '1 minute'`);
}

/** `queueEmptied`, without the waits between tries. */
export const hurryQueue = (db) =>
  eventually(async () => {
    await skipWaits(db);
    return hasNoJobs(db, 'true');
  }, 90_000);
