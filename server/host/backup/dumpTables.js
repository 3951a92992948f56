import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { appliedMigrations } from '../../platform/database/migrate.js';
import { BACKUP_FORMAT, copyTarget, dataTables, MANIFEST, tableFile } from './layout.js';

/** Writes the manifest and every table, as `tx` sees them, into the workspace. */
export async function dumpTables(tx, engine, workspace) {
  const migrations = await appliedMigrations(tx);
  const tables = await dataTables(tx);
  for (const table of tables) await engine.copyOut(tx, copyTarget(table), tableFile(workspace, table));
  const sequences = await tx.rows(
    `SELECT sequencename AS name, last_value FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`,
  );
  const jobs = await tx.rows(
    `SELECT name AS lane, data->>'kind' AS kind, jsonb_agg(data->'payload' ORDER BY priority DESC, created_on) AS payloads
     FROM pgboss.job WHERE state < 'completed' GROUP BY 1, 2`,
  );
  const manifest = { format: BACKUP_FORMAT, createdAt: new Date(), migrations, tables, sequences, jobs };
  await writeFile(path.join(workspace, MANIFEST), JSON.stringify(manifest));
}
