import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { channelOf } from '../destination.js';
import { groupBy } from '../grouping.js';
import { secondsBeforeRetry } from '../jobs.js';
import { laneFor } from '../lanes.js';
import { queueWithinAllowance } from './allowance.js';
import { UNTRIED } from './gateway.js';

// A lane takes what it can send in about this long, so that a newcomer's turn is never far off.
const LOOK_AHEAD_MS = 200;
const LARGEST_BATCH = 200;
// A message that has waited longer for a connection is composed again: its post may have been retracted.
const FRESH_FOR_MS = 2000;
// What a kill can have sent twice: a message being sent on each connection, and one being recorded.
const UNRECORDED_A_CONNECTION = 2;
const SETTLING_TRIES = 30;
const CLOSING_GRACE_MS = 5000;

const byKind = (items) => groupBy(items, ({ kind }) => kind);

/** Gives `record(result)`. Results that come while one transaction is being written share the next. */
function createRecorder(services, lane, kinds, isStopping) {
  const { db, jobs, log } = services;
  const oneAtATime = pLimit(1);
  let gathering;

  async function write(tx, results, { settles }) {
    // Where our rows cross those of someone's request, we are the one to give way.
    if (results.length > 1) await tx.run(`SET LOCAL lock_timeout = '500ms'`);
    const done = results.filter(({ retry }) => !retry);
    for (const [kind, ofKind] of byKind(done.filter(({ outcome }) => outcome)))
      if (settles) await kinds[kind].settle?.(services, tx, ofKind);
    for (const { kind, payload, moveTo } of done)
      if (moveTo) await queueWithinAllowance(services, tx, moveTo, kind, [payload]);
    await jobs.finish(tx, lane.name, done);
    await jobs.putBack(
      tx,
      lane.name,
      results.filter(({ retry }) => retry).map(({ retry, ...job }) => ({ ...job, ...retry })),
    );
  }

  // The lane waits meanwhile, since whatever is sent and not recorded will be sent again.
  async function persist(results) {
    for (let tries = 1; ; tries++) {
      try {
        return await db.transaction((tx) => write(tx, results, { settles: tries <= SETTLING_TRIES }));
      } catch (err) {
        log.warn({ err, lane: lane.name }, 'sent messages not yet recorded');
        if (isStopping()) return;
        await sleep(1000);
      }
    }
  }

  return (result) => {
    if (!gathering) {
      const results = [];
      const written = oneAtATime(() => {
        gathering = null;
        return persist(results);
      });
      gathering = { results, written };
    }
    gathering.results.push(result);
    return gathering.written;
  };
}

/** Works one lane: composes its jobs' messages in batches, sends them, and records the outcomes in batches. */
export function createWorker(services, lane, gateway, kinds) {
  const { jobs, log } = services;
  const unrecorded = pLimit(1);
  const underWay = new Set();
  let lately = [];
  let isStopping = false;
  const record = createRecorder(services, lane, kinds, () => isStopping);

  function failed(job, err) {
    log.warn({ err, kind: job.kind }, 'job failed');
    const history = { ...job.history, failures: (job.history.failures ?? 0) + 1 };
    return { retry: { history, waitSeconds: secondsBeforeRetry(history.failures) } };
  }

  function deliver(job, message) {
    const composedAt = Date.now();
    if (!message?.to) return record({ ...job, message, outcome: 'dropped' });
    // They have swapped an address for a number, or the reverse, since it was queued.
    if (channelOf(message.to) !== lane.channel)
      return record({ ...job, moveTo: laneFor(lane.urgency, channelOf(message.to)) });
    const isFresh = () => !isStopping && Date.now() - composedAt < FRESH_FOR_MS;
    return unrecorded(async () => {
      const result = await gateway
        .send(lane, { communityId: job.payload.communityId, ...message }, { history: job.history, isFresh })
        .catch((err) => failed(job, err));
      const recorded = record({ ...job, message, ...result });
      if (result !== UNTRIED) return recorded;
      // It cannot be sent twice, so it need not keep the others waiting.
      return { recorded };
    }).then((untried) => untried?.recorded);
  }

  function room() {
    const since = Date.now() - LOOK_AHEAD_MS;
    lately = lately.filter((time) => time > since);
    const batch = Math.min(Math.max(lately.length, gateway.width()), LARGEST_BATCH);
    return underWay.size <= gateway.width() + batch / 2 ? batch : 0;
  }

  function track(job, work, letGo) {
    const tracked = work.then(() => {
      underWay.delete(tracked);
      lately.push(Date.now());
      letGo(job);
      jobs.wake(lane.name);
    });
    underWay.add(tracked);
  }

  const drained = (timeoutMs) =>
    Promise.race([Promise.all(underWay), sleep(timeoutMs, null, { ref: false })]);

  return {
    async room() {
      const { pause } = gateway;
      if (pause.holds(lane.name) && underWay.size === 0) await pause.askToTry(lane.name);
      if (!pause.isOn()) return room();
      return pause.holds(lane.name) || underWay.size > 0 ? 0 : 1;
    },
    async take(taken, letGo) {
      unrecorded.concurrency = UNRECORDED_A_CONNECTION * gateway.width();
      const [messages, failures] = [new Map(), new Map()];
      for (const [kind, ofKind] of byKind(taken)) {
        try {
          const composed = await kinds[kind].compose(
            services,
            ofKind.map(({ payload }) => payload),
          );
          ofKind.forEach((job, index) => messages.set(job, composed[index]));
        } catch (err) {
          ofKind.forEach((job) => failures.set(job, failed(job, err)));
        }
      }
      for (const job of taken)
        track(
          job,
          failures.has(job) ? record({ ...job, ...failures.get(job) }) : deliver(job, messages.get(job)),
          letGo,
        );
    },
    async close() {
      isStopping = true;
      await drained(CLOSING_GRACE_MS);
      if (underWay.size > 0) gateway.close();
      await drained(CLOSING_GRACE_MS);
    },
  };
}
