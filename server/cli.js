#!/usr/bin/env node
import { mkdir } from 'node:fs/promises';
import { loadEnvFile } from './host/envFile.js';
import { readConfig } from './platform/config.js';
import { HostError } from './platform/hostError.js';
import { loadCode } from './platform/loadCode.js';

const { COMMANDS } = await loadCode(() => import('./host/commands.js'));

const usage = Object.entries(COMMANDS)
  .map(([name, { takes, does }]) => `\n  ccn ${[name, ...takes].join(' ').padEnd(28)}${does}`)
  .join('');

async function main([name, ...args]) {
  const asksForHelp = name === 'help' || [name, ...args].some((word) => ['--help', '-h'].includes(word));
  if (asksForHelp) return console.log(`Usage:${usage}`);
  if (COMMANDS[name]?.takes?.length !== args.length) throw new HostError(`Usage:${usage}`);
  loadEnvFile();
  const config = readConfig(process.env);
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new HostError(`DATA_DIR cannot be created (${error.message}).`);
  });
  await COMMANDS[name].run(config, ...args);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof HostError || error.syscall ? error.message : error);
  process.exitCode = 1;
}
// A hanging gateway's socket must not keep a stopped server alive.
process.exit();
