import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

const LOG_FOLDER = 'pg_wal';
// Most of a small database's files are in PostgreSQL's two templates, which nothing here opens.
const TEMPLATES = ['1', '4'].map((oid) => path.join('base', oid));
const CHUNK = { highWaterMark: 256 * 1024 };

// fs.copyFile counts on a file keeping its size, and a vacuum may shorten one.
async function copyFile(source, target, signal) {
  try {
    await pipeline(createReadStream(source, CHUNK), createWriteStream(target, CHUNK), { signal });
  } catch (error) {
    // The database drops files as it works, and its log says so.
    if (error.code !== 'ENOENT') throw error;
  }
}

async function copyFolder(source, target, signal) {
  await mkdir(target, { recursive: true });
  if ([LOG_FOLDER, ...TEMPLATES].some((folder) => source.endsWith(path.sep + folder))) return;
  for (const entry of await readdir(source, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyFolder : copyFile;
    await copy(path.join(source, entry.name), path.join(target, entry.name), signal);
  }
}

/**
 * PostgreSQL's own base backup: the files are copied while requests carry on, and opening the copy replays the log
 * of that time, which brings it to the moment at which the copying ended. It refuses to open if any log is missing.
 * `atThatMoment(tx)` runs before any later write, and its result is given.
 */
export async function copyWhileOpen(db, source, target, { atThatMoment, signal }) {
  const stop = (on) =>
    on.one('SELECT labelfile AS label, pg_walfile_name(lsn - 1) AS last_log FROM pg_backup_stop(false)');
  const firstLog = await db.value(`SELECT pg_walfile_name(pg_backup_start('copy', true))`);
  try {
    await copyFolder(source, target, signal);
  } catch (error) {
    await stop(db);
    throw error;
  }
  const [{ label, lastLog }, read] = await db.transaction(async (tx) => [
    await stop(tx),
    await atThatMoment(tx),
  ]);
  await writeFile(path.join(target, 'backup_label'), label);
  for (const name of await readdir(path.join(source, LOG_FOLDER))) {
    if (name >= firstLog && name <= lastLog)
      await copyFile(path.join(source, LOG_FOLDER, name), path.join(target, LOG_FOLDER, name), signal);
  }
  return read;
}
