import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { wallClock } from '../../../domain/time.js';
import { HostError } from '../../platform/hostError.js';
import { writeBackup } from './write.js';

const DAYS_KEPT = 7;
const HOUR_MS = 3_600_000;
const NIGHT_HOUR = 3;
const CUT_SHORT = /^daily-.*\.partial$/;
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

/** A server that was off during the night catches up when it starts. */
async function keepDailyBackups(services) {
  const { config, db, log, signal } = services;
  const night = await latestNight(db);
  if (!night) return;
  const folder = path.join(config.DATA_DIR, 'backups');
  await mkdir(folder, { recursive: true });
  const names = await readdir(folder);
  const kept = names.filter((name) => DAILY_NAME.test(name)).sort();
  const today = `daily-${night}.tar.gz`;
  if (kept.includes(today)) return;
  for (const name of names) if (CUT_SHORT.test(name)) await rm(path.join(folder, name));
  try {
    await writeBackup(services, path.join(folder, today));
  } catch (error) {
    if (!(error instanceof HostError) || signal.aborted) throw error;
    // The log leaves out an error's own message, which here says what the host must do.
    return log.error(`The daily backup failed. ${error.message}`);
  }
  for (const name of kept.slice(0, 1 - DAYS_KEPT)) await rm(path.join(folder, name));
  await db.engine.vacuum(db, { evenLarge: true, signal });
}

export const dailyBackups = { everyMs: HOUR_MS, run: keepDailyBackups };
