import { memoize } from '../../../domain/memoize.js';
import { DAY_MS, instantAt, offsetAt, wallClock } from '../../../domain/time.js';

// Zones are applied here, as the database may not know every one that a community can choose.

const HOUR_MS = 3_600_000;
const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));
// Any later, and some zones reach a year of five digits.
const LAST_SAFE_DAY = Date.parse('9999-12-30');

/** The instant at which a `YYYY-MM-DD` date begins in the zone. */
export function midnightOf(date, timeZone, daysLater = 0) {
  const inUtc = Math.min(Date.parse(date) + daysLater * DAY_MS, LAST_SAFE_DAY);
  return new Date(instantAt(wallClock('UTC')(inUtc), timeZone));
}

/** `wallClock` for thousands of instants: it looks the offset up once a day, unless the clocks change that day. */
export function bulkClock(timeZone) {
  const offsetOn = memoize((day) => offsetAt(timeZone, day * DAY_MS));
  const dateAndHour = memoize((hours) =>
    new Date(hours * HOUR_MS).toISOString().slice(0, 13).replace('T', ' '),
  );
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    const offset = offsetOn(day);
    if (offset !== offsetOn(day + 1)) return wallClock(timeZone)(instant);
    const seconds = Math.floor((Number(instant) + offset) / 1000);
    const minutes = Math.floor(seconds / 60);
    return `${dateAndHour(Math.floor(minutes / 60))}:${TWO_DIGITS[minutes % 60]}:${TWO_DIGITS[seconds % 60]}`;
  };
}
