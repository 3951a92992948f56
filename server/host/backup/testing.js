import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { digest } from '../../platform/secrets.js';

const textOf = (bytes) => Buffer.from(bytes).toString();

async function readFile(name, bytes) {
  if (name.endsWith('.csv')) return textOf(bytes);
  if (name.endsWith('.xlsx')) return JSON.parse(JSON.stringify(await readWorkbook(Buffer.from(bytes))));
  if (!name.endsWith('.zip')) return digest(bytes);
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(
    await Promise.all(entries.map(async ([entry, content]) => [entry, await readFile(entry, content)])),
  );
}

/** A reply as plain data: JSON as it is, an export by its contents, and a stored file by its hash. */
export async function contentOf(person, path) {
  const { status, body, bytes } = await person.get(path);
  if (status !== 200) return { refused: status };
  return body ?? readFile(path.split('?')[0], bytes);
}

/** Where `now` lacks or changes something that `before` had, as `{at, before, now}`. New fields are no difference. */
export function differences(before, now, at = '') {
  const isWhole = [before, now].every((value) => value !== null && typeof value === 'object');
  if (!isWhole) return before === now ? [] : [{ at, before, now }];
  if (Array.isArray(before) && before.length !== now.length)
    return [{ at: `${at}.length`, before: before.length, now: now.length }];
  return Object.keys(before).flatMap((key) => differences(before[key], now[key], `${at}.${key}`));
}
