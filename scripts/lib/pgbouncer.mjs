import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { unprivilegedUser } from './postgres.mjs';
import { findOnPath, installFromDebian } from './programs.mjs';

const findPgbouncer = () => findOnPath('pgbouncer') ?? ['/usr/sbin/pgbouncer'].find(existsSync);

/** A throwaway PgBouncer on loopback in front of one database, with its default settings, which pool by session. */
export async function startPgbouncer(databaseUrl, port) {
  if (!findPgbouncer() && !installFromDebian('pgbouncer')) throw new Error('This needs pgbouncer on PATH.');
  const database = new URL(databaseUrl);
  const folder = mkdtempSync(path.join(tmpdir(), 'ccn-pgbouncer-'));
  chmodSync(folder, 0o755);
  const settings = [
    '[databases]',
    `* = host=${database.hostname} port=${database.port} user=${database.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
  ];
  writeFileSync(path.join(folder, 'pgbouncer.ini'), settings.join('\n'), { mode: 0o644 });
  const child = spawn(findPgbouncer(), ['pgbouncer.ini'], { ...unprivilegedUser(), cwd: folder });
  process.once('exit', () => child.kill('SIGKILL'));
  const log = [];
  await new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) =>
      line.includes('process up') ? resolve() : log.push(line),
    );
    child.once('close', () => reject(new Error(`PgBouncer did not start:\n${log.join('\n')}`)));
  });
  return {
    url: Object.assign(database, { hostname: '127.0.0.1', port }).href,
    async remove() {
      child.kill('SIGKILL');
      await once(child, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
