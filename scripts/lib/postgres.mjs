import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findOnPath, installFromDebian } from './programs.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findInitdb() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return (
    versions.map((version) => `${DEBIAN_HOME}/${version}/bin/initdb`).findLast(existsSync) ??
    findOnPath('initdb')
  );
}

function ensurePostgres() {
  if (!findInitdb() && !installFromDebian('postgresql')) {
    throw new Error("This needs PostgreSQL's initdb and pg_ctl on PATH.");
  }
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** A throwaway PostgreSQL server on loopback, with its default settings. */
export function startPostgres(port) {
  ensurePostgres();
  const folder = mkdtempSync(path.join(tmpdir(), 'ccn-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(path.join(path.dirname(findInitdb()), program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const start = () => call('pg_ctl', '-o', options, '-l', 'log', 'start');
  const stop = () => call('pg_ctl', '-m', 'immediate', 'stop');
  call('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
