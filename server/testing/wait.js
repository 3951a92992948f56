import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '../../domain/time.js';

// Under a minute, so that no wait is met by a task that runs every minute anyway.
export const PATIENCE_MS = 40_000;
const LONGEST_TEST_MS = 120_000;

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

/** Lets an imminent midnight in Japan pass, so that "today" is one day for the whole of a test. */
export async function clearOfMidnight() {
  const timeLeft = DAY_MS - ((Date.now() - Date.parse('2000-01-01T00:00+09:00')) % DAY_MS);
  if (timeLeft < LONGEST_TEST_MS) await sleep(timeLeft + 1000);
}
