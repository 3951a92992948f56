import pLimit from 'p-limit';
import { secondsBeforeRetry } from '../jobs.js';
import { MESSAGE_LANES } from '../lanes.js';
import { GatewayFault, PutOff, Undeliverable } from './failures.js';
import { createPause, PAUSE_SECONDS } from './pause.js';

const PROVEN_FOR_MS = 60_000;
const WIDEN_EVERY_MS = 10_000;
// About a day, at the waits of `secondsBeforeRetry`.
const MOST_PUT_OFFS = 105;

/** The job goes back to its place, as if it had never been taken. */
const UNTRIED = { retry: {} };

function putOff({ putOffs = 0 }, mayGiveUp) {
  if (mayGiveUp && putOffs >= MOST_PUT_OFFS) return { outcome: 'failed', failure: 'put_off' };
  const history = { putOffs: putOffs + 1, faultAt: Date.now() };
  return { retry: { history, priority: undefined, waitSeconds: secondsBeforeRetry(history.putOffs) } };
}

/** The job loses its place, and a doubtful one sits out the pause, so that the next try is of another message. */
function afterFault({ silences = 0, ...earlier }, { isDoubtful, mayHaveArrived }) {
  if (!isDoubtful) return { retry: { priority: undefined } };
  const history = { ...earlier, faultAt: Date.now(), silences: silences + Number(Boolean(mayHaveArrived)) };
  // A gateway that delivers and answers too late would otherwise send a copy after every pause.
  const waitSeconds = Math.max(PAUSE_SECONDS + 1, secondsBeforeRetry(history.silences));
  return { retry: { history, priority: undefined, waitSeconds } };
}

/**
 * Shares one transport's connections between the lanes of its channel, and decides what each failure means.
 * Until a message has got through lately, each lane sends one at a time, so that a wrong password is tried little.
 */
export function createGateway(services, channel, transport) {
  const pause = createPause(services, channel);
  const connections = pLimit(transport.connections);
  const lanes = MESSAGE_LANES.filter((lane) => lane.channel === channel).map(() => ({
    limit: pLimit(1),
    waiting: [],
  }));
  const underWay = new Set();
  let [sentAt, resizedAt] = [0, 0];
  let hasSentSinceFault = false;
  let isClosed = false;

  const isProven = () => !pause.isOn() && Date.now() - sentAt < PROVEN_FOR_MS;

  function fitLanes() {
    // Where a lane may use every connection, all that it has wait for one, and the most pressing get it.
    const whenProven =
      transport.connectionsALane < connections.concurrency ? transport.connectionsALane : Infinity;
    const concurrency = isProven() ? whenProven : 1;
    for (const { limit } of lanes) if (limit.concurrency !== concurrency) limit.concurrency = concurrency;
  }

  function resize(concurrency) {
    connections.concurrency = concurrency;
    resizedAt = Date.now();
  }

  function noteSent() {
    const wasProven = isProven();
    [sentAt, hasSentSinceFault] = [Date.now(), true];
    if (!wasProven) pause.end();
    if (connections.concurrency < transport.connections && sentAt - resizedAt > WIDEN_EVERY_MS)
      resize(connections.concurrency + 1);
    return { outcome: 'sent' };
  }

  async function meetFault(lane, fault, history) {
    pause.spendTry(lane.name);
    const wasWorking = underWay.size > 0 || hasSentSinceFault;
    hasSentSinceFault = false;
    if (fault.isCrowded && wasWorking && !pause.isOn()) {
      resize(Math.max(1, Math.min(underWay.size, connections.concurrency)));
      return UNTRIED;
    }
    // Others have got through since it last failed, so the objection is to this message.
    const isOvertaken = sentAt > history.faultAt;
    if (fault.isDoubtful && (isOvertaken || history.putOffs)) return putOff(history, isOvertaken);
    resize(transport.connections);
    await pause.begin(lane.name, fault);
    return afterFault(history, fault);
  }

  async function handOver(lane, message) {
    const attempt = new AbortController();
    const timer = setTimeout(() => attempt.abort(), transport.patienceMs);
    underWay.add(attempt);
    try {
      await transport.send(message, { signal: attempt.signal, urgency: lane.urgency });
    } finally {
      clearTimeout(timer);
      underWay.delete(attempt);
    }
  }

  async function attempt(lane, message, { history, isFresh }) {
    if (isClosed || pause.holds(lane.name) || !isFresh()) return UNTRIED;
    try {
      await handOver(lane, message);
      return noteSent();
    } catch (error) {
      if (isClosed) return UNTRIED;
      if (error instanceof Undeliverable) return { outcome: 'failed', failure: error.reason };
      if (error instanceof PutOff) return putOff(history, true);
      if (error instanceof GatewayFault) return await meetFault(lane, error, history);
      throw error;
    } finally {
      fitLanes();
    }
  }

  const nextWaiting = () => lanes.find(({ waiting }) => waiting.length > 0).waiting.shift();

  return {
    pause,
    /** How many messages one lane can send at once. */
    width: () => Math.min(transport.connectionsALane, connections.concurrency),
    /**
     * Gives `{outcome, failure}` when the message is done with, or `{retry}` with the changes to its job.
     * `isFresh()` is asked once a connection is free.
     */
    send(lane, message, job) {
      const { limit, waiting } = lanes[lane.rank];
      fitLanes();
      return limit(
        () =>
          new Promise((resolve, reject) => {
            waiting.push(() => attempt(lane, message, job).then(resolve, reject));
            connections(() => nextWaiting()());
          }),
      );
    },
    close() {
      isClosed = true;
      underWay.forEach((attempt) => attempt.abort());
      transport.close?.();
    },
  };
}
