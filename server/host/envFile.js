import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { HostError } from '../platform/hostError.js';

const SETTING = /^(export )?\w+ *= *(".*"|'.*'|[^"' ]|$)/;

// Given the whole file, Node drops the setting after a byte-order mark, an indented comment or a line of spaces.
function settingsOn(line, index) {
  if (line === '' || line.startsWith('#')) return [];
  if (!SETTING.test(line))
    throw new HostError(`Line ${index + 1} of .env must be NAME=value or NAME="value".`);
  return Object.entries(parseEnv(line));
}

/** Adds the settings in the working directory's `.env` to those that the environment already has. */
export function loadEnvFile() {
  if (!existsSync('.env')) return;
  const bytes = readFileSync('.env');
  if (!isUtf8(bytes)) throw new HostError('.env must be saved as UTF-8.');
  const lines = String(bytes)
    .split('\n')
    .map((line) => line.trim());
  for (const [name, value] of new Map(lines.flatMap(settingsOn))) process.env[name] ??= value;
}
