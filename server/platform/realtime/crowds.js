// What keeps a crowd from costing its size squared, or from calling all at once.

const GATHER_MS = 1000;

const FEW_SOCKETS = 50;
const SPREAD_MS_A_SOCKET = 5;
const LONGEST_SPREAD_MS = 10_000;

/** For a payload: over how long this many apps should spread what it makes them do. A few need not. */
export const spreadOver = (sockets) =>
  sockets > FEW_SOCKETS ? { spreadMs: Math.min(sockets * SPREAD_MS_A_SOCKET, LONGEST_SPREAD_MS) } : {};

/**
 * `gather(topic, items, send)` calls `send` at once with the items that are new to the topic this second.
 * However often the others come again, they are sent once more when that second is over.
 */
export function createGathering(log) {
  const seconds = new Map();

  async function gather(topic, items, send) {
    const isFirst = !seconds.has(topic);
    if (isFirst) seconds.set(topic, { sent: new Set(), again: new Set() });
    const second = seconds.get(topic);
    const fresh = items.filter((item) => !second.sent.has(item));
    for (const item of items) (second.sent.has(item) ? second.again : second.sent).add(item);
    try {
      if (fresh.length > 0) await send(fresh);
    } catch (err) {
      log.warn({ err }, 'gathered event not sent');
    }
    if (!isFirst) return;
    setTimeout(() => {
      if (seconds.delete(topic) && second.again.size > 0) gather(topic, [...second.again], send);
    }, GATHER_MS).unref();
  }

  return { gather, close: () => seconds.clear() };
}
