import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { extract } from 'tar';
import { appliedMigrations, migrate, requireKnownMigrations } from '../../platform/database/migrate.js';
import { requireSuitableDatabase } from '../../platform/database/requirements.js';
import { HostError } from '../../platform/hostError.js';
import { openJobs } from '../../platform/jobs.js';
import {
  ARCHIVE_READ_BYTES,
  BACKUP_FORMAT,
  copyTarget,
  dataTables,
  inWorkspace,
  MANIFEST,
  tableFile,
} from './layout.js';

async function unpack(file, workspace) {
  try {
    const filter = (_, entry) => ['File', 'Directory'].includes(entry.type);
    extract({
      file,
      cwd: workspace,
      strict: true,
      sync: true,
      preserveOwner: false,
      filter,
      maxReadSize: ARCHIVE_READ_BYTES,
    });
    return JSON.parse(await readFile(path.join(workspace, MANIFEST), 'utf8'));
  } catch (error) {
    throw new HostError(`${file} is not a whole backup (${error.message}).`);
  }
}

async function isEmptyFor(db, manifest) {
  for (const { name } of await dataTables(db)) {
    if (await db.one(`SELECT FROM ${pg.escapeIdentifier(name)} LIMIT 1`)) return false;
  }
  return (await appliedMigrations(db)).length <= manifest.migrations.length;
}

/**
 * Foreign keys and triggers are set aside so that tables load in any order; adding the keys back checks them.
 * So are indexes, which are much quicker to build at the end.
 */
async function loadTables(tx, engine, tables, workspace) {
  const foreignKeys = await tx.rows(
    `SELECT conrelid::regclass::text AS owner, quote_ident(conname) AS name, pg_get_constraintdef(oid) AS definition
     FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace ORDER BY oid`,
  );
  for (const key of foreignKeys) await tx.run(`ALTER TABLE ${key.owner} DROP CONSTRAINT ${key.name}`);
  const indexes = await tx.rows(
    `SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid) AS definition
     FROM pg_index JOIN pg_class ON pg_class.oid = indexrelid
     WHERE relnamespace = 'public'::regnamespace AND NOT indisunique AND NOT indisexclusion ORDER BY indexrelid`,
  );
  for (const index of indexes) await tx.run(`DROP INDEX ${index.name}`);
  for (const table of tables) {
    await tx.run(`ALTER TABLE ${pg.escapeIdentifier(table.name)} DISABLE TRIGGER USER`);
    await engine.copyIn(tx, copyTarget(table), tableFile(workspace, table));
    await tx.run(`ALTER TABLE ${pg.escapeIdentifier(table.name)} ENABLE TRIGGER USER`);
  }
  for (const index of indexes) await tx.run(index.definition);
  // Without statistics, checking a key can be planned as a scan for each row.
  await tx.run('ANALYZE');
  for (const key of foreignKeys)
    await tx.run(`ALTER TABLE ${key.owner} ADD CONSTRAINT ${key.name} ${key.definition}`);
}

/** Rebuilds the schema of the backup's own release, fills it, and then migrates it like any other database. */
export const restoreBackup = ({ config, db, log }, file) =>
  inWorkspace(config, async (workspace) => {
    const manifest = await unpack(file, workspace);
    if (manifest.format !== BACKUP_FORMAT)
      throw new HostError(`${file} is not a backup that this release reads.`);
    requireKnownMigrations(manifest.migrations);
    await requireSuitableDatabase(db);
    if (!(await isEmptyFor(db, manifest))) {
      throw new HostError(
        'Restore needs an empty target. Point DATA_DIR, and DATABASE_URL if set, at new ones.',
      );
    }

    await migrate(db, manifest.migrations.length);
    const jobs = await openJobs(db, log);
    try {
      await db.transaction(async (tx) => {
        await loadTables(tx, db.engine, manifest.tables, workspace);
        for (const { name, lastValue } of manifest.sequences)
          await tx.run('SELECT setval($1, $2)', [name, lastValue]);
        for (const { lane, kind, payloads } of manifest.jobs) await jobs.enqueue(tx, lane, kind, payloads);
        await cp(path.join(workspace, 'files'), path.join(config.DATA_DIR, 'files'), { recursive: true });
      });
    } finally {
      await jobs.close();
    }
    await migrate(db);
    // The first readers would otherwise each write to every page that they touch.
    await db.run('VACUUM ANALYZE');
    return manifest;
  });
