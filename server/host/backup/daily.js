import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, wallClock } from '../../../domain/time.js';
import { WORKSPACE_PREFIX } from './layout.js';
import { writeBackup } from './write.js';

const DAYS_KEPT = 7;
const HOUR_MS = 3_600_000;
const NIGHT_HOUR = 3;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.tar\.gz$/;

/**
 * The date of the latest 03:00 at `now`, in the zone that most of the host's communities use.
 * There is none while every community is younger than that.
 */
export async function latestNight(db, now = Date.now()) {
  const { zone, oldest } = await db.one(
    'SELECT mode() WITHIN GROUP (ORDER BY time_zone) AS zone, min(created_at) AS oldest FROM communities',
  );
  const nightBefore = (instant) => wallClock(zone)(instant - NIGHT_HOUR * HOUR_MS).slice(0, 10);
  return zone && nightBefore(oldest) < nightBefore(now) ? nightBefore(now) : null;
}

async function removeAbandonedWorkspaces(dataDirectory) {
  for (const name of await readdir(dataDirectory)) {
    const folder = path.join(dataDirectory, name);
    if (name.startsWith(WORKSPACE_PREFIX) && (await stat(folder)).mtimeMs < Date.now() - DAY_MS) {
      await rm(folder, { recursive: true });
    }
  }
}

/** A server that was off during the night catches up when it starts. */
async function keepDailyBackups({ config, db, signal }) {
  const night = await latestNight(db);
  if (!night) return;
  const folder = path.join(config.DATA_DIR, 'backups');
  await mkdir(folder, { recursive: true });
  const kept = (await readdir(folder)).filter((name) => DAILY_NAME.test(name)).sort();
  const today = `daily-${night}.tar.gz`;
  if (kept.includes(today)) return;
  await removeAbandonedWorkspaces(config.DATA_DIR);
  await writeBackup({ config, db }, path.join(folder, today), signal);
  for (const name of kept.slice(0, 1 - DAYS_KEPT)) await rm(path.join(folder, name));
  await db.engine.vacuum(db, { evenLarge: true, signal });
}

export const dailyBackups = { everyMs: HOUR_MS, run: keepDailyBackups };
