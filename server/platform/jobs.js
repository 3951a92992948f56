import PgBoss from 'pg-boss';
import { prepared } from './database/queries.js';
import { groupBy } from './grouping.js';
import { FAN_OUT, MESSAGE_LANES } from './lanes.js';
import { startPeriodicTasks } from './periodic.js';

const POLL_MS = 1000;
const FAN_OUTS_AT_ONCE = 4;
const LARGE_BACKLOG = 500;
// Each community's jobs count down from one of these two priorities, which interleaves the communities.
const [FIRST, AFTER_THE_REST] = [0, -1e9];

/** Three seconds, doubling up to 15 minutes. */
export const secondsBeforeRetry = (failures) => Math.min(3 * 2 ** (failures - 1), 15 * 60);

const bossConnection = ({ connection }) => ({ executeSql: (sql, values) => connection.query(sql, values) });
const within = ({ connection }) => ({
  db: { executeSql: (sql, values) => connection.query(prepared(sql), values) },
});
/** For a call whose rows nobody reads, so that the transaction need not wait for them. */
const sentIn = (tx) => ({
  db: { executeSql: (sql, values) => tx.send(prepared(sql), values).then(() => ({ rows: [] })) },
});
const idsOf = (jobs) => jobs.map(({ id }) => id);

async function createLanes(tx) {
  // Processes that create them at the same time deadlock.
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('job lanes'))`);
  const boss = new PgBoss({ db: bossConnection(tx) });
  for (const { name } of [{ name: FAN_OUT }, ...MESSAGE_LANES]) await boss.createQueue(name);
  // Without it, every fetch sorts the whole backlog.
  await tx.run(
    `CREATE INDEX IF NOT EXISTS job_turns ON pgboss.job (name, priority DESC, created_on, id)
     WHERE state < 'active'`,
  );
}

// A community joins at the head of the lane, or behind its own last job.
const NEXT_PRIORITY = prepared(`
  SELECT count(*) AS backlog, least($3,
    max(priority) FILTER (WHERE start_after <= now()),
    min(priority) FILTER (WHERE start_after <= now() AND data->'payload'->>'communityId' = $2) - 1) AS next
  FROM pgboss.job
  WHERE name = $1 AND state < 'active' AND priority <= $3::int AND priority > $3 + ${AFTER_THE_REST}`);

/** Gives each job without a `priority` its place in the lane. */
async function place(tx, lane, jobs) {
  const unplaced = jobs.filter(({ priority, payload }) => priority === undefined && payload.communityId);
  for (const line of groupBy(unplaced, ({ payload }) => payload.communityId + payload.canWait).values()) {
    const { communityId, canWait } = line[0].payload;
    const { backlog, next } = await tx.one(NEXT_PRIORITY, [
      lane,
      communityId,
      canWait ? AFTER_THE_REST : FIRST,
    ]);
    line.forEach((job, index) => (job.priority = next - index));
    // While the planner takes the queue for empty, it reads the whole backlog to find each job.
    if (backlog < LARGE_BACKLOG && backlog + line.length >= LARGE_BACKLOG)
      await tx.run('ANALYZE (SKIP_LOCKED) pgboss.job (name, state)');
  }
}

/**
 * A job is `{kind, payload, history}`. Jobs whose payloads name a `communityId` take turns by community, and
 * those with `canWait` go after all others. A job ends only by being deleted: pg-boss's own expiry and
 * archiving are off, since they would drop what has waited long.
 */
export async function openJobs(db, log) {
  const boss = new PgBoss({ db: bossConnection(db), schedule: false, supervise: false });
  await boss.start();
  await db.transaction(createLanes);

  const alarms = new Map();
  const wake = (lane) => alarms.get(lane)?.();
  const inHand = new Set();
  const loops = [];
  let upkeep;
  let stopping = false;

  async function insert(tx, lane, jobs) {
    if (jobs.length === 0) return;
    await place(tx, lane, jobs);
    const rows = jobs.map(({ kind, payload, history, priority, waitSeconds = 0 }) => ({
      name: lane,
      data: { kind, payload, history },
      priority,
      startAfter: `${waitSeconds} seconds`,
    }));
    await boss.insert(rows, sentIn(tx));
    tx.afterCommit(() => wake(lane));
  }

  async function finish(tx, lane, jobs) {
    if (jobs.length > 0) await boss.deleteJob(lane, idsOf(jobs), within(tx));
  }

  async function putBack(tx, lane, jobs) {
    if (jobs.length === 0) return;
    // Another process may have taken some of them for abandoned, and put them back already.
    const stillOurs = await tx.column(
      'SELECT id FROM pgboss.job WHERE name = $1 AND id = ANY($2) FOR UPDATE',
      [lane, idsOf(jobs)],
    );
    await finish(tx, lane, jobs);
    await insert(
      tx,
      lane,
      jobs.filter(({ id }) => stillOurs.includes(id)),
    );
  }

  async function takeUpAbandoned({ config }) {
    // The embedded database has one process, so what was taken before it started is abandoned.
    const abandoned = await db.rows(
      `SELECT id, name, data, priority FROM pgboss.job WHERE state = 'active' AND id <> ALL($1)
         AND (started_on < now() - interval '1 minute' OR started_on < $2)`,
      [[...inHand], config.DATABASE_URL ? null : startedAt],
    );
    for (const [lane, jobs] of groupBy(abandoned, ({ name }) => name))
      await db.transaction((tx) => putBack(tx, lane, jobs.map(toJob)));
  }

  const startedAt = new Date();
  const toJob = ({ id, data, priority }) => ({ id, priority, ...data, history: data.history ?? {} });

  /** Gives whether the worker was given all that it had room for. */
  async function feed(lane, worker) {
    const batchSize = await worker.room();
    if (batchSize <= 0) return false;
    const jobs = (await boss.fetch(lane, { batchSize, includeMetadata: true })).map(toJob);
    jobs.forEach(({ id }) => inHand.add(id));
    if (jobs.length > 0) await worker.take(jobs, ({ id }) => inHand.delete(id));
    return jobs.length === batchSize;
  }

  async function workLane(lane, worker) {
    while (!stopping) {
      const alarm = new Promise((ring) => alarms.set(lane, ring));
      if (await feed(lane, worker).catch((err) => log.warn({ err, lane }, 'lane not read'))) continue;
      const poll = setTimeout(wake, POLL_MS, lane);
      await alarm;
      clearTimeout(poll);
    }
    await worker.close();
  }

  function fanOutWorker(perform) {
    const running = new Set();
    async function run(job) {
      try {
        await perform(job.kind, job.payload, (tx) => finish(tx, FAN_OUT, [job]));
        await finish(db, FAN_OUT, [job]);
      } catch (err) {
        log.warn({ err, kind: job.kind }, 'job failed');
        const failures = (job.history.failures ?? 0) + 1;
        const retry = { ...job, history: { failures }, waitSeconds: secondsBeforeRetry(failures) };
        // Should this fail too, the job is taken up as abandoned.
        await db.transaction((tx) => putBack(tx, FAN_OUT, [retry])).catch(() => {});
      }
    }
    return {
      room: () => FAN_OUTS_AT_ONCE - running.size,
      take(jobs, letGo) {
        for (const job of jobs) {
          const work = run(job).then(() => {
            running.delete(work);
            letGo(job);
            wake(FAN_OUT);
          });
          running.add(work);
        }
      },
      close: () => Promise.all(running),
    };
  }

  return {
    /** Queues one job for each payload, as part of the transaction. */
    enqueue: (tx, lane, kind, payloads, waitSeconds) =>
      insert(
        tx,
        lane,
        payloads.map((payload) => ({ kind, payload, waitSeconds })),
      ),
    /** Ends the wait of the lane's jobs of this kind. */
    async hurry(lane, kind) {
      await db.run(
        `UPDATE pgboss.job SET start_after = now()
         WHERE name = $1 AND state < 'active' AND start_after > now() AND data->>'kind' = $2`,
        [lane, kind],
      );
      wake(lane);
    },
    finish,
    /** Returns jobs to their lane, each after its `waitSeconds`. One without its `priority` loses its place. */
    putBack,
    wake,
    isWaiting: (lane) =>
      db.value(
        `SELECT EXISTS (SELECT FROM pgboss.job WHERE name = $1 AND state < 'active' AND start_after < now())`,
        [lane],
      ),
    /**
     * Starts the fan-out lane, and the workers `{room, take, close}` that `services.messenger` has for the others.
     * A handler that must not run twice calls its third argument, `finish(tx)`, in the transaction that does its work.
     */
    work(services, handlers, workers = services.messenger.createWorkers()) {
      loops.push(
        workLane(
          FAN_OUT,
          fanOutWorker((kind, payload, finishIn) => handlers[kind](services, payload, finishIn)),
        ),
      );
      for (const [lane, worker] of workers) loops.push(workLane(lane, worker));
      upkeep = startPeriodicTasks([{ everyMs: 5000, run: takeUpAbandoned }], services);
    },
    async close() {
      stopping = true;
      alarms.forEach((ring) => ring());
      await Promise.all([...loops, upkeep?.close()]);
      await boss.stop({ graceful: false });
    },
  };
}
