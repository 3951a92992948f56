import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { unpackBlankDatabase } from '../platform/database/embedded/blank.js';

/** Picks below the system's own range, where an outgoing connection could take the port before we listen. */
export async function freePort() {
  const port = randomInt(11_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return String(port);
}

export async function administer(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** Settings for an installation whose folder is still empty. */
export async function createBareSite() {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'ccn-')), LOG_LEVEL: 'debug' };
  return { env, remove: () => rm(env.DATA_DIR, { recursive: true, force: true }) };
}

/** Settings for an empty installation: a new database on `postgresUrl`, or the embedded one without it. */
export async function createSite(postgresUrl = process.env.TEST_DATABASE_URL, databaseOptions = '') {
  const site = await createBareSite();
  if (!postgresUrl) {
    // A first start would also flush each of its thousand files to disk.
    await unpackBlankDatabase(path.join(site.env.DATA_DIR, 'database'));
    return site;
  }
  const database = `ccn_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `CREATE DATABASE ${database} ${databaseOptions}`);
  return {
    env: { ...site.env, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: database }).href },
    async remove() {
      await administer(postgresUrl, `DROP DATABASE ${database} WITH (FORCE)`);
      await site.remove();
    },
  };
}
