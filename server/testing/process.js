import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from './site.js';
import { eventually } from './wait.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Runs `ccn` with only the given settings. `exited` resolves to its exit code. */
export function spawnCli(args, env, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], { env, cwd: env.DATA_DIR });
  // A failed test must not leave a server behind.
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  const run = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  return run;
}

/** `ccn serve` as its own process, for tests that kill or measure it. */
export async function spawnServer(env, cli) {
  const PORT = env.PORT ?? (await freePort());
  const run = spawnCli(['serve'], { ...env, PORT }, cli);
  await eventually(() => {
    if (run.child.exitCode !== null) throw new Error(`The server did not start:\n${run.output}`);
    return run.output.includes('is ready');
  }, 120_000);
  return Object.assign(run, {
    url: `http://127.0.0.1:${PORT}`,
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.exited;
    },
  });
}
