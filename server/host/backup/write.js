import { createWriteStream } from 'node:fs';
import { cp, mkdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pLimit from 'p-limit';
import { MB } from '../../../domain/limits.js';
import { appliedMigrations } from '../../platform/database/migrate.js';
import { HostError } from '../../platform/hostError.js';
import { runScript } from '../../platform/runScript.js';
import { dumpTables } from './dumpTables.js';
import { ARCHIVE_READ_BYTES, inWorkspace, MANIFEST, removeWorkspaces } from './layout.js';

// For what the database writes meanwhile.
const SPARE_BYTES = 200 * MB;

// The newest are the likeliest to be deleted again, so they go first.
const storedFiles = (tx) => tx.rows('SELECT id, community_id FROM stored_files ORDER BY created_at DESC');

const pathIn = (root, { communityId, id }) => path.join(root, 'files', communityId, id);
const idsOf = (files) => new Set(files.map(({ id }) => id));

/** Gives the ids of the files that were not on disk. */
async function copyFiles({ DATA_DIR }, files, workspace) {
  const missing = [];
  for (const file of files) {
    await cp(pathIn(DATA_DIR, file), pathIn(workspace, file)).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(file.id);
    });
  }
  return missing;
}

// Both fill the workspace with the tables and stored files of one moment, and give `{files, lostFiles}`.

function gatherFromPostgres({ config, db }, workspace) {
  return db.snapshot(async (tx) => {
    const files = await storedFiles(tx);
    const missing = await copyFiles(config, files, workspace);
    const lostFiles = await db.column('SELECT id FROM stored_files WHERE id = ANY($1)', [missing]);
    // Someone has deleted a file since the snapshot began, so the snapshot no longer matches the disk.
    if (lostFiles.length < missing.length) return null;
    await dumpTables(tx, db.engine, workspace);
    return { files, lostFiles };
  });
}

/** A snapshot would hold the only connection to the end, so another process reads a copy of the database. */
async function gatherFromEmbedded({ config, db, signal }, workspace) {
  const early = await storedFiles(db);
  const missing = await copyFiles(config, early, workspace);
  const earlyIds = idsOf(early);
  const files = await db.engine.copyDataDirectory(db, workspace, {
    signal,
    // Nothing can be deleted meanwhile, and only the latest uploads are left to copy.
    async atThatMoment(tx) {
      const stored = await storedFiles(tx);
      const late = stored.filter(({ id }) => !earlyIds.has(id));
      missing.push(...(await copyFiles(config, late, workspace)));
      return stored;
    },
  });
  const ids = idsOf(files);
  for (const file of early) if (!ids.has(file.id)) await rm(pathIn(workspace, file), { force: true });
  await runScript(new URL('dumpCopy.js', import.meta.url), [workspace], signal);
  await rm(path.join(workspace, 'database'), { recursive: true });
  return { files, lostFiles: missing.filter((id) => ids.has(id)) };
}

async function pack(workspace, file, signal) {
  const { create } = await import('tar');
  const partial = `${file}.partial`;
  try {
    await pipeline(
      create({ cwd: workspace, portable: true, maxReadSize: ARCHIVE_READ_BYTES }, [
        MANIFEST,
        'tables',
        'files',
      ]),
      // tar's own gzip would work on the server's thread.
      createGzip({ level: 3 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
      { signal },
    );
    await rename(partial, file);
  } catch (error) {
    throw new HostError(`The backup cannot be saved as ${file} (${error.message}).`);
  } finally {
    await rm(partial, { force: true });
  }
}

/** The embedded database stops when its disk is full, so a backup must not be what fills it. */
async function requireSpace({ config, db }) {
  // Both are there twice at the most: the database as a copy and as tables, the files as copies and in the archive.
  const needed = await db.value(
    'SELECT 2 * (pg_database_size(current_database()) + coalesce(sum(size_bytes), 0)) FROM stored_files',
  );
  const { bavail, bsize } = await statfs(config.DATA_DIR);
  if (bavail * bsize < needed + SPARE_BYTES)
    throw new HostError(`A backup needs ${Math.ceil((needed + SPARE_BYTES) / MB)} MB free in DATA_DIR.`);
}

async function write(services, file) {
  const { config, db, signal } = services;
  if ((await appliedMigrations(db)).length === 0)
    throw new HostError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const isEmbedded = !config.DATABASE_URL;
  if (isEmbedded) {
    await removeWorkspaces(config);
    await requireSpace(services);
  }
  const outcome = await inWorkspace(config, async (workspace) => {
    await Promise.all(['tables', 'files'].map((folder) => mkdir(path.join(workspace, folder))));
    const gathered = await (isEmbedded ? gatherFromEmbedded : gatherFromPostgres)(services, workspace);
    if (!gathered) return null;
    await pack(workspace, file, signal);
    const { files, lostFiles } = gathered;
    return { files: files.length - lostFiles.length, lostFiles };
  });
  return outcome ?? write(services, file);
}

const oneAtATime = pLimit(1);

/** Gives `{files, lostFiles}`: how many stored files it holds, and the ids of those that the disk has lost. */
export const writeBackup = (services, file) => oneAtATime(write, services, file);
