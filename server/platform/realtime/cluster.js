import { setImmediate as nextTick, setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import pLimit from 'p-limit';
import pg from 'pg';

const CHANNEL_PREFIX = 'ccn';
const GAP_NOTICE_MS = 1000;
const CONNECT_MS = 10_000;
// The adapter waits five seconds for each, and forgets a process that has been silent for ten.
const MOST_ASKS = 3;

/**
 * Links this process's Socket.IO server to the others on one PostgreSQL. Messages keep their order, so a slow
 * link only delays them. They are lost while its connection is down, so after any such gap `onGap` is called,
 * here and in the other processes.
 */
export async function joinCluster(io, { config, log }, onGap) {
  const settings = {
    connectionString: config.DATABASE_URL,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_MS,
  };
  const sender = new pg.Pool({ ...settings, max: 1 }).on('error', () => {});
  // The pool's own queue would take a long wait for a failure to connect.
  const sending = pLimit(1);
  // A long message is fetched from a table, and the short one behind it must not overtake it.
  const receiving = pLimit(1);
  const acting = pLimit(1);
  const handlers = new Map();
  const untold = [];
  let isLinked = false;
  let closing = false;
  let gapNotice;
  let firstLink;
  const linked = new Promise((resolve) => (firstLink = resolve));

  async function connect() {
    const listener = new pg.Client(settings).on('error', (err) => log.warn({ err }, 'event link lost'));
    await listener.connect();
    await listener.query(`LISTEN "${CHANNEL_PREFIX}#/"`);
    listener.once('end', () => {
      isLinked = false;
      onGap();
    });
    isLinked = true;
    io.of('/').adapter.init();
    firstLink();
    return {
      on: (name, act) => listener.on(name, name === 'notification' ? (told) => receiving(act, told) : act),
      removeAllListeners: (name) => listener.removeAllListeners(name),
      query: (sql) => listener.query(sql),
      release: () => listener.end(),
    };
  }

  function errorHandler(err) {
    if (closing) return;
    log.warn({ err }, 'event not passed on');
    gapNotice ??= setTimeout(() => {
      gapNotice = undefined;
      onGap();
      io.serverSideEmit('gap');
    }, GAP_NOTICE_MS);
  }

  const actInOrder = (step) => acting(step).catch((err) => log.warn({ err }, 'event failed'));

  /** The adapter sends a long message in two queries. After a tick, the second is in the queue too. */
  const whenLinkIsFree = (step) => sending(() => nextTick().then(step));

  /** What comes while the link is busy goes as one message, so a burst never builds a backlog. */
  function tell(name, details) {
    if (untold.push({ name, details }) === 1)
      whenLinkIsFree(() => void io.serverSideEmit('news', JSON.stringify(untold.splice(0))));
  }

  async function sendTheRest() {
    while (await whenLinkIsFree(() => sending.pendingCount > 0));
  }

  const connections = { connect, query: (sql, values) => sending(() => sender.query(sql, values)) };
  io.adapter(createAdapter(connections, { channelPrefix: CHANNEL_PREFIX, errorHandler }));
  io.on('gap', onGap);
  io.on('news', async (news, acknowledge) => {
    await Promise.all(
      JSON.parse(news).map(({ name, details }) => actInOrder(() => handlers.get(name)(details))),
    );
    acknowledge?.();
  });
  await linked;

  return {
    isLinked: () => isLinked,
    on: (name, act) => handlers.set(name, act),
    tell,
    /** Waits for every other process to act on it. One that is too slow still does, before any later message. */
    async ask(name, details) {
      const news = JSON.stringify([{ name, details }]);
      for (let asks = 0; asks < MOST_ASKS; asks++) {
        // With no other process known the adapter would send nothing, though one may have just started.
        if ((await io.of('/').adapter.serverCount()) === 1) return tell(name, details);
        try {
          return await io.serverSideEmitWithAck('news', news);
        } catch (err) {
          log.warn({ err }, 'another process is slow to answer');
        }
      }
    },
    /** Runs `step` now or, while other processes' messages are being acted on, after them. */
    whenCaughtUp: (step) => (acting.activeCount + acting.pendingCount > 0 ? actInOrder(step) : step()),
    async close() {
      closing = true;
      clearTimeout(gapNotice);
      // The adapter's farewell is still queued, and ending the pool would drop it.
      await Promise.race([sendTheRest(), sleep(CONNECT_MS, null, { ref: false })]);
      await sender.end();
    },
  };
}
