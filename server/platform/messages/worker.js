import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { channelOf } from '../destination.js';
import { groupBy } from '../grouping.js';
import { secondsBeforeRetry } from '../jobs.js';
import { laneFor } from '../lanes.js';
import { createRecorder } from './recorder.js';

// A lane takes what it can send in about this long, so that a newcomer's turn is never far off.
const LOOK_AHEAD_MS = 200;
const LARGEST_BATCH = 200;
// A message that has waited longer for a connection is composed again: its post may have been retracted.
const FRESH_FOR_MS = 2000;
// What a kill can have sent twice: a message being sent on each connection, and one being recorded.
const UNRECORDED_A_CONNECTION = 2;
const CLOSING_GRACE_MS = 5000;

/** Works one lane: composes its jobs' messages in batches, sends them, and records the outcomes in batches. */
export function createWorker(services, lane, gateway, kinds) {
  const { jobs, log } = services;
  const unrecorded = pLimit(1);
  const underWay = new Set();
  let sending = 0;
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
      return record({ ...job, message, ...result });
    });
  }

  function room() {
    const since = Date.now() - LOOK_AHEAD_MS;
    lately = lately.filter((time) => time > since);
    const batch = Math.min(Math.max(lately.length, gateway.width()), LARGEST_BATCH);
    return sending <= gateway.width() + batch / 2 ? batch : 0;
  }

  async function track(job, recorded, letGo) {
    sending++;
    const { ended } = await recorded;
    sending--;
    lately.push(Date.now());
    jobs.wake(lane.name);
    await ended;
    letGo(job);
  }

  const drained = (timeoutMs) =>
    Promise.race([Promise.all(underWay), sleep(timeoutMs, null, { ref: false })]);

  return {
    async room() {
      const { pause } = gateway;
      if (pause.holds(lane.name) && sending === 0) await pause.askToTry(lane.name);
      if (!pause.isOn()) return room();
      return pause.holds(lane.name) || sending > 0 ? 0 : 1;
    },
    async take(taken, letGo) {
      unrecorded.concurrency = UNRECORDED_A_CONNECTION * gateway.width();
      const [messages, failures] = [new Map(), new Map()];
      for (const [kind, ofKind] of groupBy(taken, (job) => job.kind)) {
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
      for (const job of taken) {
        const recorded = failures.has(job)
          ? record({ ...job, ...failures.get(job) })
          : deliver(job, messages.get(job));
        const work = track(job, recorded, letGo).then(() => underWay.delete(work));
        underWay.add(work);
      }
    },
    async close() {
      isStopping = true;
      await drained(CLOSING_GRACE_MS);
      if (underWay.size > 0) gateway.close();
      await drained(CLOSING_GRACE_MS);
    },
  };
}
