import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { createDirectory } from '../platform/database/embedded/index.js';

// It goes with the packages, so another release of PGlite gets another.
const TEMPLATE = fileURLToPath(new URL('../../node_modules/.cache/ccn-blank-database', import.meta.url));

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

/** Making an embedded database takes seconds, so tests copy one that has no tables yet. */
async function copyBlankDatabase(dataDirectory) {
  if (!existsSync(TEMPLATE)) {
    const own = `${TEMPLATE}-${process.pid}`;
    await mkdir(path.dirname(own), { recursive: true });
    await createDirectory(own);
    // Another test file may have got there first.
    await rename(own, TEMPLATE).catch(() => rm(own, { recursive: true }));
  }
  await cp(TEMPLATE, path.join(dataDirectory, 'database'), { recursive: true });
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
    await copyBlankDatabase(site.env.DATA_DIR);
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
