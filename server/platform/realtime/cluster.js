import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

const CHANNEL_PREFIX = 'ccn';
const GAP_NOTICE_MS = 1000;

/**
 * Links this process's Socket.IO server to the others on one PostgreSQL. The adapter loses messages while
 * its connection is down, so after any gap `onGap` is called, here and in the other processes.
 */
export async function joinCluster(io, { config, log }, onGap) {
  const settings = {
    connectionString: config.DATABASE_URL,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  };
  // One connection keeps messages in order.
  const sender = new pg.Pool({ ...settings, max: 1 }).on('error', () => {});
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
    return Object.assign(listener, { release: () => listener.end() });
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

  const connections = { connect, query: (sql, values) => sender.query(sql, values) };
  io.adapter(createAdapter(connections, { channelPrefix: CHANNEL_PREFIX, errorHandler }));
  io.on('gap', onGap);
  await linked;

  return {
    isLinked: () => isLinked,
    tell: (name, details) => io.serverSideEmit(name, JSON.stringify(details)),
    /** Resolves once every other process has acted on it. */
    async ask(name, details) {
      // With no other process known the adapter would send nothing, though one may have just started.
      if ((await io.of('/').adapter.serverCount()) === 1) this.tell(name, details);
      else await io.serverSideEmitWithAck(name, JSON.stringify(details)).catch(errorHandler);
    },
    on(name, act) {
      io.on(name, async (details, acknowledge) => {
        try {
          await act(JSON.parse(details));
        } catch (err) {
          log.warn({ err }, "another process's event failed");
        }
        acknowledge?.();
      });
    },
    async close() {
      closing = true;
      clearTimeout(gapNotice);
      // The adapter's farewell is still queued, and ending the pool would drop it.
      await sender.query('SELECT').catch(() => {});
      await sender.end();
    },
  };
}
