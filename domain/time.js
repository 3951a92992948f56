import { memoize } from './memoize.js';

export const DAY_MS = 86_400_000;

/** Building a format costs far more than using one. */
export const dateFormat = memoize(
  (locale, options) => new Intl.DateTimeFormat(locale, options),
  (locale, options) => locale + JSON.stringify(options),
);

/** Gives a function that writes an instant as `YYYY-MM-DD HH:mm:ss` on the zone's clocks. */
export function wallClock(timeZone) {
  const format = dateFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  // Hermes takes a locale's pattern from the system, so only the parts are the same everywhere.
  return (instant) => {
    const parts = {};
    for (const { type, value } of format.formatToParts(new Date(instant)))
      parts[type] = value.padStart(2, '0');
    const { year, month, day, hour, minute, second } = parts;
    return `${year.padStart(4, '0')}-${month}-${day} ${hour}:${minute}:${second}`;
  };
}

const asUtc = (clock) => Date.parse(`${clock.replace(' ', 'T')}Z`);

/** How far the zone's clocks are ahead of UTC at a whole second, in milliseconds. */
export const offsetAt = (timeZone, instant) =>
  Number.isNaN(instant) ? NaN : asUtc(wallClock(timeZone)(instant)) - instant;

/**
 * The reverse of `wallClock`, in milliseconds or NaN. Where the clocks change, the earlier offset counts.
 * Time-zone libraries ask Intl for the offset itself, which Hermes does not reliably give.
 */
export function instantAt(clock, timeZone) {
  const wanted = asUtc(clock);
  const candidates = [wanted - DAY_MS, wanted + DAY_MS].map((nearby) => wanted - offsetAt(timeZone, nearby));
  return candidates.find((instant) => instant + offsetAt(timeZone, instant) === wanted) ?? candidates[0];
}

export const todayIn = (timeZone) => wallClock(timeZone)(Date.now()).slice(0, 10);
