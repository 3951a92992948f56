/** The app's tables in which any row holds this text, in any column. */
export async function tablesHolding(db, text) {
  const tables = await db.column(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const searches = tables.map(
    (table) => `SELECT '${table}' FROM ${table} whole WHERE strpos(whole::text, $1) > 0`,
  );
  return db.column(searches.join(' UNION '), [text]);
}
