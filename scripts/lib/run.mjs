import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const step = (text) => console.log(`\n▶ ${text}`);

/** Runs a command in the project's root, and stops this script if it fails. */
export function run(command, args, env = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    shell: process.platform === 'win32' && command === 'npm',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (args, env) => run(process.execPath, args, env);

export const runExpo = (args) =>
  runNode(['node_modules/expo/bin/cli', ...args], { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
