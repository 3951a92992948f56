import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '../../../domain/time.js';
import { WORKSPACE_PREFIX } from './layout.js';
import { writeBackup } from './write.js';

const DAYS_KEPT = 7;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.tar\.gz$/;

export const todaysBackupName = () => `daily-${new Date().toISOString().slice(0, 10)}.tar.gz`;

async function removeAbandonedWorkspaces(dataDirectory) {
  for (const name of await readdir(dataDirectory)) {
    const folder = path.join(dataDirectory, name);
    if (name.startsWith(WORKSPACE_PREFIX) && (await stat(folder)).mtimeMs < Date.now() - DAY_MS) {
      await rm(folder, { recursive: true });
    }
  }
}

async function keepDailyBackups({ config, db }) {
  if (!(await db.one('SELECT FROM communities LIMIT 1'))) return;
  const folder = path.join(config.DATA_DIR, 'backups');
  await mkdir(folder, { recursive: true });
  const kept = (await readdir(folder)).filter((name) => DAILY_NAME.test(name)).sort();
  const today = todaysBackupName();
  if (kept.includes(today)) return;
  await removeAbandonedWorkspaces(config.DATA_DIR);
  await writeBackup({ config, db }, path.join(folder, today));
  for (const name of kept.slice(0, 1 - DAYS_KEPT)) await rm(path.join(folder, name));
}

export const dailyBackups = { everyMs: 3_600_000, run: keepDailyBackups };
