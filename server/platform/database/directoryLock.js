import { once } from 'node:events';
import { chmod, realpath, rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { HostError } from '../hostError.js';
import { digest } from '../secrets.js';

const LONGEST_SOCKET_PATH = 100;

/** Where the process that holds a directory listens. A socket inside it is seen from other containers too. */
async function lockAddress(directory) {
  const real = await realpath(directory);
  if (process.platform === 'win32') return `\\\\.\\pipe\\ccn-${digest(real)}`;
  const inside = path.join(real, 'lock');
  return Buffer.byteLength(inside) <= LONGEST_SOCKET_PATH ? inside : `/tmp/ccn-${digest(real)}`;
}

/** A connection to the process that holds the directory, or null when none does. */
export async function connectToHolder(directory) {
  try {
    const connection = net.connect(await lockAddress(directory));
    await once(connection, 'connect');
    return connection;
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code)) return null;
    throw error;
  }
}

/** Holds a directory through a listening socket, which frees itself however the process ends. */
export async function lockDirectory(directory) {
  const inUse = new HostError(`Another process is using ${directory}. Stop it, or set another DATA_DIR.`);
  async function listen(address) {
    const server = net
      .createServer((connection) => connection.destroy())
      .listen(address)
      .unref();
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
    const holder = await connectToHolder(directory);
    holder?.destroy();
    if (holder) throw inUse;
    await rm(address, { force: true });
    const lock = await listen(address);
    await chmod(address, 0o600);
    return lock;
  } finally {
    turn?.close();
  }
}
