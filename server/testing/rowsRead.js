const soFar = (tx) =>
  tx.rows(
    'SELECT relname, seq_tup_read + coalesce(idx_tup_fetch, 0) AS count FROM pg_stat_xact_user_tables ORDER BY relid',
  );

/** Gives "N of TABLE" for each table of which `work` reads `limit` rows or more in the transaction. */
export async function tablesReadWidely(tx, limit, work) {
  const before = await soFar(tx);
  await work();
  return (await soFar(tx))
    .map(({ relname, count }, place) => [count - before[place].count, relname])
    .filter(([read]) => read >= limit)
    .map(([read, table]) => `${read} of ${table}`);
}
