// Each statement here holds the only connection, so each is kept short, and run as long work.

const LARGE_TABLE_ROWS = 100_000;
const LOG_BYTES_BETWEEN_CHECKPOINTS = 16 * 1024 * 1024;

async function runOnEach(db, command, tables, signal) {
  for (const table of tables) {
    if (signal?.aborted) return;
    await db.longWork(() => db.run(`${command} ${table}`));
  }
}

/**
 * Vacuums the tables that have changed. One table cannot be done in pieces, so the large ones, which mostly grow
 * and leave little to clear, wait for a call with `evenLarge`.
 */
export async function vacuum(db, { evenLarge = false, signal } = {}) {
  await db.run('SELECT pg_stat_force_next_flush()');
  const tables = await db.column(
    `SELECT c.oid::regclass::text FROM pg_class c
     WHERE c.relkind = 'r' AND ($1 OR c.reltuples < $2
       AND pg_stat_get_dead_tuples(c.oid) + pg_stat_get_ins_since_vacuum(c.oid) > 50)`,
    [evenLarge, LARGE_TABLE_ROWS],
  );
  await runOnEach(db, 'VACUUM ANALYZE', tables, signal);
}

/**
 * A plan made for a table's old size can take minutes once a roster has filled it. Naming the columns leaves out
 * the search indexes' expressions, which would take most of the time.
 */
export async function refreshStatistics(db) {
  const grown = await db.column(`
    SELECT format('%s (%s)', oid::regclass, (
      SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
      WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped))
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace IN ('public'::regnamespace, to_regnamespace('pgboss'))
      AND pg_relation_size(oid) / 8192 > 2 * relpages + 2`);
  await runOnEach(db, 'ANALYZE', grown);
}

/** Frequent checkpoints each have little to write, and keep the log and the recovery after a crash short. */
export async function checkpoint(db) {
  const logBytes = await db.value('SELECT pg_current_wal_lsn() - redo_lsn FROM pg_control_checkpoint()');
  if (logBytes > LOG_BYTES_BETWEEN_CHECKPOINTS) await db.longWork(() => db.run('CHECKPOINT'));
}
