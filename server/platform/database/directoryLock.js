import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { HostError } from '../hostError.js';
import { digest } from '../secrets.js';

const LONGEST_SOCKET_PATH = 100;

/** Where the process that holds a directory listens. A socket inside it is seen from other containers too. */
export async function lockAddress(directory) {
  const real = await realpath(directory);
  if (process.platform === 'win32') return `\\\\.\\pipe\\ccn-${digest(real)}`;
  const inside = path.join(real, 'lock');
  return Buffer.byteLength(inside) <= LONGEST_SOCKET_PATH ? inside : `/tmp/ccn-${digest(real)}`;
}

async function isHeld(address) {
  const probe = net.connect(address);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes(error.code);
  } finally {
    probe.destroy();
  }
}

/** Holds a directory through a listening socket, which frees itself however the process ends. */
export async function lockDirectory(directory) {
  const inUse = new HostError(`Another process is using ${directory}. Stop it, or set another DATA_DIR.`);
  async function listen(address) {
    const server = net.createServer().listen(address).unref();
    await once(server, 'listening').catch((error) => {
      throw error.code === 'EADDRINUSE' ? inUse : error;
    });
    return server;
  }

  const address = await lockAddress(directory);
  if (process.platform === 'win32') return listen(address);
  // Clearing a dead process's socket file takes two steps; on Linux an abstract socket keeps rivals out meanwhile.
  const turn = process.platform === 'linux' ? await listen(`\0ccn-${digest(address)}`) : null;
  try {
    if (await isHeld(address)) throw inUse;
    await rm(address, { force: true });
    return await listen(address);
  } finally {
    turn?.close();
  }
}
