import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { prepared } from './database/queries.js';
import { RETRIES, retryUpkeep } from './jobRetries.js';
import { startPeriodicTasks } from './periodic.js';

/**
 * How many jobs each lane runs at once. Lanes never wait for each other, so a sign-in code goes out
 * ahead of bulk mail, and a mail server that hangs holds up neither SMS nor push.
 */
const LANES = { codes: 50, fan_out: 2, urgent: 10, urgent_sms: 10, bulk: 10, bulk_sms: 10 };
const POLL_MS = 1000;
const LARGE_BATCH = 500;
const CLOSING_GRACE_MS = 5000;

/** The lane for a community's message by `email` or `sms`. */
export const laneFor = ({ urgent, channel }) =>
  (urgent ? 'urgent' : 'bulk') + (channel === 'sms' ? '_sms' : '');

const bossConnection = ({ connection }) => ({ executeSql: (sql, values) => connection.query(sql, values) });

async function createLanes(tx) {
  // Processes that create them at the same time deadlock.
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('job lanes'))`);
  const boss = new PgBoss({ db: bossConnection(tx) });
  for (const lane of Object.keys(LANES)) await boss.createQueue(lane);
  // Without it, every fetch sorts the whole backlog.
  await tx.run(
    `CREATE INDEX IF NOT EXISTS job_turns ON pgboss.job (name, priority DESC, created_on, id)
     WHERE state < 'active'`,
  );
}

export async function openJobs(db, log) {
  const boss = new PgBoss({ db: bossConnection(db), schedule: false, maintenanceIntervalSeconds: 10 });
  boss.on('error', (err) => log.warn({ err }, 'job queue upkeep failed'));
  await boss.start();
  await db.transaction(createLanes);

  const alarms = new Map();
  const wake = (lane) => alarms.get(lane)?.();
  const underWay = new Set();
  let workers = [];
  let upkeep;
  let stopping = false;

  async function workJob(lane, { id, data: { kind, payload }, retryCount, retryLimit }, perform) {
    underWay.add(id);
    try {
      await perform(kind, payload, { lane, isLastTry: retryCount >= retryLimit });
      await boss.deleteJob(lane, id);
    } catch (err) {
      log.warn({ err, kind }, 'job failed');
      await boss.fail(lane, id).catch((err) => log.warn({ err, kind }, 'job left to expire'));
    }
    underWay.delete(id);
  }

  /** Takes only jobs that it can start at once, so none expires while it waits for its turn. */
  async function workLane(lane, perform) {
    const running = new Set();
    const room = () => LANES[lane] - running.size;
    while (!stopping) {
      const alarm = new Promise((ring) => alarms.set(lane, ring));
      const batch = room() > 0 ? await boss.fetch(lane, { batchSize: room(), includeMetadata: true }) : [];
      for (const job of batch) {
        const work = workJob(lane, job, perform).then(() => {
          running.delete(work);
          if (room() >= LANES[lane] / 2) wake(lane);
        });
        running.add(work);
      }
      const poll = setTimeout(wake, POLL_MS, lane);
      await alarm;
      clearTimeout(poll);
    }
    await Promise.race([Promise.all(running), sleep(CLOSING_GRACE_MS, null, { ref: false })]);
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
      await boss.insert(jobs, {
        db: { executeSql: (sql, values) => tx.connection.query(prepared(sql), values) },
      });
      // While the planner takes the queue for empty, it reads the whole backlog to find each job.
      if (jobs.length >= LARGE_BATCH)
        tx.afterCommit(() => db.run('ANALYZE (SKIP_LOCKED) pgboss.job (name, state)'));
      tx.afterCommit(() => wake(lane));
    },
    work(perform) {
      workers = Object.keys(LANES).map((lane) => workLane(lane, perform));
      upkeep = startPeriodicTasks(retryUpkeep, { db, log, underWay });
    },
    async close() {
      stopping = true;
      Object.keys(LANES).forEach(wake);
      await Promise.all([...workers, upkeep?.close()]);
      await boss.stop({ graceful: false });
    },
  };
}
