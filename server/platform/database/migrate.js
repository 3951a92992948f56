import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { HostError } from '../hostError.js';

const FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS = readdirSync(FOLDER).map((file) => path.basename(file, '.sql'));

export const appliedMigrations = async (db) =>
  (await db.value(`SELECT to_regclass('migrations')`))
    ? db.column('SELECT name FROM migrations ORDER BY id')
    : [];

export function requireKnownMigrations(names) {
  if (names.some((name) => !MIGRATIONS.includes(name))) {
    throw new HostError('This data was written by a later release. Upgrade ccn to open it.');
  }
}

/** Brings the database up to the first `total` migrations: all of them, unless told. */
export async function migrate(db, total = MIGRATIONS.length) {
  const applied = await appliedMigrations(db);
  requireKnownMigrations(applied);
  if (applied.length >= total) return;

  const { runner } = await import('node-pg-migrate');
  const dbClient = await db.connection.connect();
  try {
    await runner({
      dbClient,
      dir: FOLDER,
      direction: 'up',
      count: total - applied.length,
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
