import { createWriteStream } from 'node:fs';
import { cp, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { appliedMigrations } from '../../platform/database/migrate.js';
import { HostError } from '../../platform/hostError.js';
import { BACKUP_FORMAT, copyTarget, dataTables, inWorkspace, MANIFEST, tableFile } from './layout.js';

/** Writes every table as of one moment, and gives the files stored at that moment. */
const copyDatabase = (db, workspace) =>
  db.snapshot(async (tx) => {
    const migrations = await appliedMigrations(tx);
    if (migrations.length === 0)
      throw new HostError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
    const tables = await dataTables(tx);
    for (const table of tables) await db.engine.copyOut(tx, copyTarget(table), tableFile(workspace, table));
    const sequences = await tx.rows(
      `SELECT sequencename AS name, last_value FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`,
    );
    const jobs = await tx.rows(
      `SELECT name AS lane, data->>'kind' AS kind, jsonb_agg(data->'payload' ORDER BY created_on) AS payloads
       FROM pgboss.job WHERE state < 'completed' GROUP BY 1, 2`,
    );
    const manifest = { format: BACKUP_FORMAT, createdAt: new Date(), migrations, tables, sequences, jobs };
    await writeFile(path.join(workspace, MANIFEST), JSON.stringify(manifest));
    return tx.rows('SELECT id, community_id FROM stored_files');
  });

/** Gives the ids of the files that were not on disk. */
async function copyFiles(files, from, to) {
  const missing = [];
  for (const { id, communityId } of files) {
    const [source, target] = [from, to].map((root) => path.join(root, 'files', communityId, id));
    await cp(source, target).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(id);
    });
  }
  return missing;
}

async function pack(workspace, file) {
  const { create } = await import('tar');
  const partial = `${file}.partial`;
  try {
    await pipeline(
      create({ cwd: workspace, gzip: true, portable: true }, [MANIFEST, 'tables', 'files']),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } catch (error) {
    throw new HostError(`The backup cannot be saved as ${file} (${error.message}).`);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Gives `{files, lostFiles}`: how many stored files it holds, and the ids of those that the disk has lost. */
export async function writeBackup({ config, db }, file) {
  const outcome = await inWorkspace(config, async (workspace) => {
    await Promise.all(['tables', 'files'].map((folder) => mkdir(path.join(workspace, folder))));
    const files = await copyDatabase(db, workspace);
    const missing = await copyFiles(files, config.DATA_DIR, workspace);
    const lostFiles = await db.column('SELECT id FROM stored_files WHERE id = ANY($1)', [missing]);
    // Someone deleted a file after the tables were copied, so those tables no longer match the disk.
    if (lostFiles.length < missing.length) return null;
    await pack(workspace, file);
    return { files: files.length - lostFiles.length, lostFiles };
  });
  return outcome ?? writeBackup({ config, db }, file);
}
