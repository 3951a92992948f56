import { existsSync } from 'node:fs';
import { mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '../../domain/limits.js';
import { appliedMigrations, requireKnownMigrations } from '../platform/database/migrate.js';
import { requireSuitableDatabase } from '../platform/database/requirements.js';
import { isPublicHost } from '../platform/messages/allowance.js';
import { readFaults } from '../platform/messages/pause.js';
import { translator } from '../platform/translate.js';

// Each check gives a line about what it found, or throws.

export async function checkDatabase({ config, db }) {
  const version = await requireSuitableDatabase(db);
  const engine = config.DATABASE_URL ? `PostgreSQL ${version}` : 'embedded';
  const applied = await appliedMigrations(db);
  requireKnownMigrations(applied);
  if (applied.length === 0) return `${engine}, empty`;

  const files = await db.rows('SELECT id, community_id FROM stored_files');
  const lost = files.filter(
    (file) => !existsSync(path.join(config.DATA_DIR, 'files', file.communityId, file.id)),
  );
  if (lost.length > 0)
    throw new Error(`${lost.length} of its ${files.length} stored files are not in DATA_DIR`);
  return `${engine}, communities: ${await db.value('SELECT count(*) FROM communities')}, stored files: ${files.length}`;
}

export async function checkStorage({ DATA_DIR }) {
  const folder = path.join(DATA_DIR, 'files');
  const probe = path.join(folder, `.probe-${process.pid}`);
  await mkdir(folder, { recursive: true });
  await writeFile(probe, 'probe', { flush: true });
  await rm(probe);
  const { bavail, bsize } = await statfs(folder);
  return `${folder} is writable, with ${Math.floor((bavail * bsize) / MB).toLocaleString('en')} MB free`;
}

export function checkSms({ SMS_WEBHOOK_URL, SMTP_URL }) {
  if (SMS_WEBHOOK_URL)
    return `goes to ${new URL(SMS_WEBHOOK_URL).host}, which was not tried, since an SMS costs money`;
  return `SMS_WEBHOOK_URL is unset, so ${SMTP_URL ? 'phone numbers are not offered' : "SMS is printed in the server's terminal"}`;
}

export function checkAddress(config) {
  if (isPublicHost(config) && config.PUBLIC_URL.startsWith('http:'))
    return `${config.PUBLIC_URL}; use HTTPS, or codes, sessions and links can be read on the way`;
  if (isPublicHost(config) && config.TRUST_PROXY === 0)
    return `${config.PUBLIC_URL}; set TRUST_PROXY, or all visitors share your proxy's rate limits`;
  return config.PUBLIC_URL;
}

export async function checkSending({ config, db }) {
  if (!(await db.value(`SELECT to_regclass('held_messages')`))) return 'no gateway is paused';
  const faults = (await readFaults(db)).map(
    ({ channel, reason, since }) =>
      `${channel} has been held up since ${since.toISOString()}. ${translator('en')(`sending.faults.${reason}`)}`,
  );
  const limited = isPublicHost(config)
    ? await db.rows(
        `SELECT id, name, (SELECT count(*) FROM held_messages WHERE community_id = c.id) AS held
         FROM communities c WHERE NOT trusted AND deleted_at IS NULL ORDER BY held DESC, name`,
      )
    : [];
  const report = [
    faults.join(' ') || 'no gateway is paused',
    limited.length > 0 && '\n        These have a sending allowance until you run: ccn trust ID',
    ...limited.map(
      ({ id, name, held }) => `\n          ${id}  ${JSON.stringify(name)}, messages held: ${held}`,
    ),
  ]
    .filter(Boolean)
    .join('');
  if (faults.length > 0) throw new Error(report);
  return report;
}
