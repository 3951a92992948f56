import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';

/** Each lane has its own worker, so a sign-in code never waits behind bulk mail. */
const LANES = ['codes', 'urgent', 'bulk'];
const BATCH_SIZE = 20;
const POLL_MS = 1000;

// The first retry comes in 10 to 20 seconds, and the doubling waits add up to over a day.
// A job that a killed process held expires after a minute.
const RETRIES = { retryLimit: 14, retryDelay: 10, retryBackoff: true, expireInSeconds: 60 };

const bossConnection = ({ connection }) => ({ executeSql: (sql, values) => connection.query(sql, values) });

export async function openJobs(db, log) {
  const boss = new PgBoss({ db: bossConnection(db), schedule: false, maintenanceIntervalSeconds: 15 });
  boss.on('error', (err) => log.warn({ err }, 'job queue upkeep failed'));
  await boss.start();
  for (const lane of LANES) await boss.createQueue(lane);

  const alarms = new Map();
  const wake = (lane) => alarms.get(lane)?.abort();
  let workers = [];
  let stopping = false;

  async function workBatch(lane, perform) {
    const batch = await boss.fetch(lane, { batchSize: BATCH_SIZE, includeMetadata: true });
    await Promise.all(
      batch.map(async ({ id, data: { kind, payload }, retryCount, retryLimit }) => {
        try {
          await perform(kind, payload, { lane, isLastTry: retryCount >= retryLimit });
          await boss.deleteJob(lane, id);
        } catch (err) {
          log.warn({ err, kind }, 'job failed');
          await boss.fail(lane, id).catch((err) => log.warn({ err, kind }, 'job left to expire'));
        }
      }),
    );
    return batch.length;
  }

  async function workLane(lane, perform) {
    while (!stopping) {
      const alarm = new AbortController();
      alarms.set(lane, alarm);
      const worked = await workBatch(lane, perform);
      if (worked === 0) await sleep(POLL_MS, null, { signal: alarm.signal }).catch(() => {});
    }
  }

  return {
    /** Queues one job for each payload, as part of the transaction. */
    async enqueue(tx, lane, kind, payloads, options = {}) {
      if (payloads.length === 0) return;
      const jobs = payloads.map((payload) => ({
        name: lane,
        data: { kind, payload },
        ...RETRIES,
        ...options,
      }));
      await boss.insert(jobs, { db: bossConnection(tx) });
      tx.afterCommit(() => wake(lane));
    },
    work(perform) {
      workers = LANES.map((lane) => workLane(lane, perform));
    },
    async close() {
      stopping = true;
      LANES.forEach(wake);
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}
