import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { groupBy } from '../grouping.js';
import { queueWithinAllowance } from './allowance.js';

const SETTLING_TRIES = 30;
const DELETE_EVERY_MS = 100;

/** Gives `add(item)`. Items that come while one `write(items)` is under way, or within `waitMs`, share the next. */
function gatherWrites(write, waitMs = 0) {
  const oneAtATime = pLimit(1);
  let next;
  return (item) => {
    if (!next) {
      const items = [];
      const written = oneAtATime(async () => {
        if (waitMs > 0) await sleep(waitMs);
        next = null;
        await write(items);
      });
      next = { items, written };
    }
    next.items.push(item);
    return next.written;
  };
}

/**
 * Stores what became of a lane's jobs, many to a commit. `record(result)` resolves once a kill could no longer
 * send the message again, and its `ended` once the job has left the queue or gone back into it.
 */
export function createRecorder(services, lane, kinds, isStopping) {
  const { db, jobs, log } = services;

  // The lane waits meanwhile, since whatever is sent and not recorded will be sent again.
  const insist = (write) => async (results) => {
    for (let tries = 1; ; tries++) {
      try {
        // A `settle` that can never succeed must not stop the lane for good.
        return await write(results, { settles: tries <= SETTLING_TRIES });
      } catch (err) {
        log.warn({ err, lane: lane.name }, 'sent messages not yet recorded');
        if (isStopping()) return;
        await sleep(1000);
      }
    }
  };

  async function settle(tx, results) {
    for (const [kind, ofKind] of groupBy(results, (result) => result.kind))
      await kinds[kind].settle?.(services, tx, ofKind);
  }

  async function settleAndEnd(tx, results, { settles }) {
    // Where our rows cross those of someone's request, we are the one to give way.
    if (results.length > 1) await tx.run(`SET LOCAL lock_timeout = '500ms'`);
    const done = results.filter(({ retry }) => !retry);
    const retries = results.filter(({ retry }) => retry).map(({ retry, ...job }) => ({ ...job, ...retry }));
    if (settles)
      await settle(
        tx,
        done.filter(({ outcome }) => outcome),
      );
    for (const { kind, payload, moveTo } of done)
      if (moveTo) await queueWithinAllowance(services, tx, moveTo, kind, [payload]);
    await jobs.finish(tx, lane.name, done);
    await jobs.putBack(tx, lane.name, retries);
  }

  const inOneTransaction = gatherWrites(
    insist((results, options) => db.transaction((tx) => settleAndEnd(tx, results, options))),
  );
  const settleAlone = gatherWrites(insist((results, { settles }) => settles && settle(db, results)));
  const endLater = gatherWrites(
    insist((results) => jobs.finish(db, lane.name, results)),
    DELETE_EVERY_MS,
  );

  return async (result) => {
    if (!(result.outcome && kinds[result.kind].dropsSettled))
      return { ended: await inOneTransaction(result) };
    // One statement in place of a transaction's five, on the path that sets the lane's speed.
    await settleAlone(result);
    return { ended: endLater(result) };
  };
}
