import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const PATIENCE_MS = 20_000;

/** Polls `read` until what it gives is `isWanted` or the time is up, and returns the last reading. */
async function poll(read, isWanted, timeoutMs) {
  const giveUpAt = Date.now() + timeoutMs;
  for (;;) {
    const reading = await read();
    if (isWanted(reading) || Date.now() > giveUpAt) return reading;
    await sleep(25);
  }
}

/** Polls until `check` gives something truthy, and returns that. */
export async function eventually(check, timeoutMs = PATIENCE_MS) {
  const result = await poll(check, Boolean, timeoutMs);
  if (!result) throw new Error(`Still not true after ${timeoutMs} ms: ${check}`);
  return result;
}

/** `assert.deepEqual` for a value that may still be on its way. */
export async function untilEqual(read, expected, message) {
  const actual = await poll(read, (reading) => isDeepStrictEqual(reading, expected), PATIENCE_MS);
  assert.deepEqual(actual, expected, message);
}
