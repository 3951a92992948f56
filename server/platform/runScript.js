import { fork } from 'node:child_process';
import { once } from 'node:events';
import { HostError } from './hostError.js';

/**
 * Runs a module that calls `asScript` in a process of its own, so that all the memory it needs is given back.
 * `signal` ends it early.
 */
export async function runScript(url, args, signal) {
  signal?.throwIfAborted();
  const child = fork(url, args, { execArgv: ['--max-semi-space-size=2'] });
  const kill = () => child.kill('SIGKILL');
  let failure;
  child.on('message', (message) => (failure = message));
  signal?.addEventListener('abort', kill);
  const [code, killedBy] = await once(child, 'close').finally(() =>
    signal?.removeEventListener('abort', kill),
  );
  signal?.throwIfAborted();
  if (code !== 0) throw new HostError(failure ?? `A helper process ended with ${killedBy ?? code}.`);
}

/** In that process: does `work(...args)`, and does not outlive the process that asked for it. */
export async function asScript(work) {
  process.on('disconnect', () => process.exit(1));
  try {
    await work(...process.argv.slice(2));
    process.exit(0);
  } catch (error) {
    process.send(error.message, () => process.exit(1));
  }
}
