import { mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';

export const BACKUP_FORMAT = 1;
export const MANIFEST = 'manifest.json';
const WORKSPACE_PREFIX = 'backup-work-';
// tar would read 16 MB at a time, for several files at once.
export const ARCHIVE_READ_BYTES = 256 * 1024;

const NOT_DATA = ['migrations', 'gateway_faults', 'rate_limits', 'socket_io_attachments'];

/** Each as `{name, columns}`. */
export const dataTables = (db) =>
  db.rows(
    `SELECT c.relname AS name, array_agg(a.attname::text ORDER BY a.attnum) AS columns
     FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
     WHERE c.relnamespace = 'public'::regnamespace AND c.relkind = 'r' AND c.relname <> ALL($1)
       AND a.attnum > 0 AND NOT a.attisdropped AND a.attgenerated = ''
     GROUP BY 1 ORDER BY 1`,
    [NOT_DATA],
  );

export const copyTarget = ({ name, columns }) =>
  `${pg.escapeIdentifier(name)} (${columns.map(pg.escapeIdentifier).join(', ')})`;

export const tableFile = (workspace, { name }) =>
  path.join(workspace, 'tables', `${path.basename(name)}.tsv`);

/** Runs `work` on an empty folder beside the data, and removes the folder afterwards. */
export async function inWorkspace({ DATA_DIR }, work) {
  const workspace = await mkdtemp(path.join(DATA_DIR, WORKSPACE_PREFIX));
  try {
    return await work(workspace);
  } finally {
    await rm(workspace, { recursive: true, force: true });
  }
}

/** Clears what a killed process left. Call it only where no other backup can be under way. */
export async function removeWorkspaces({ DATA_DIR }) {
  for (const name of await readdir(DATA_DIR))
    if (name.startsWith(WORKSPACE_PREFIX)) await rm(path.join(DATA_DIR, name), { recursive: true });
}
