import { existsSync } from 'node:fs';
import { mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '../../domain/limits.js';
import { appliedMigrations, requireKnownMigrations } from '../platform/database/migrate.js';
import { requireSuitableDatabase } from '../platform/database/requirements.js';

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

export async function checkMail({ SMTP_URL }) {
  if (!SMTP_URL) return "SMTP_URL is unset, so mail is printed in the server's terminal";
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(SMTP_URL);
  await transport.verify().finally(() => transport.close());
  return `${new URL(SMTP_URL).host} accepts our connection`;
}
