import pg from 'pg';
import { HostError } from '../hostError.js';
import { createBatching } from './batching.js';
import { createLongWork } from './longWork.js';
import { postgresEngine } from './postgres.js';
import { prepared, queriesOn } from './queries.js';

const { DATE, INT8, NUMERIC } = pg.types.builtins;
pg.types.setTypeParser(DATE, String);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);

async function openEngine({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) return postgresEngine(DATABASE_URL);
  const { openEmbeddedEngine } = await import('./embedded/index.js');
  return openEmbeddedEngine(DATA_DIR);
}

export async function openDatabase(config, log) {
  const engine = await openEngine(config);
  const pool = new pg.Pool({ connectionTimeoutMillis: 30_000, ...engine.poolOptions });
  // A dropped connection fails its own queries; unheard, its error event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  await pool.query('SELECT').catch((error) => {
    throw new HostError(`The database does not answer (${error.message || error.code}). Check DATABASE_URL.`);
  });

  /** Inside `work`, use only `tx`: the embedded engine's one connection is taken until it returns. */
  async function transaction(work, mode = '') {
    const client = await pool.connect();
    const followUps = [];
    const tx = {
      ...queriesOn(client),
      manyRows: (sql, values) => tx.rows(prepared(sql), values),
      afterCommit: (followUp) => followUps.push(followUp),
    };
    let result;
    try {
      await client.query(`BEGIN ${mode}`);
      result = await work(tx);
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT') throw new Error('The transaction went on after a failed query.');
      client.release();
    } catch (error) {
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    for (const followUp of followUps) {
      try {
        await followUp();
      } catch (err) {
        log.error({ err }, 'step after commit failed');
      }
    }
    return result;
  }

  const longWork = createLongWork(pool, engine.longWorkAtOnce);

  const atOneMoment = (work) => transaction(work, 'ISOLATION LEVEL REPEATABLE READ READ ONLY');

  return {
    ...queriesOn(pool),
    engine,
    transaction,
    batched: createBatching(pool.options.max),
    longWork,
    /** Several short reads that see the same moment. */
    atOneMoment,
    /** The same, as long work. Read inside it, and sort or write files after it. */
    snapshot: (work) => longWork(() => atOneMoment(work)),
    async close() {
      await pool.end();
      await engine.close?.();
    },
  };
}
