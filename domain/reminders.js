import { DAY_MS, instantAt, wallClock } from './time.js';

/** Nobody is reminded of one post twice in this time, whoever asks. */
export const MINUTES_BETWEEN_REMINDERS = 5;

const DAYTIME = { from: '08:00', until: '20:00' };
// Well before the night, so that a short outage does not put it off until the morning.
const LATEST_PLANNED = '18:00';
const QUIET_AFTER_PUBLISHING_MS = 6 * 3_600_000;

/** The deadline's time of day on the day before it, brought into the daytime. */
function plannedTime(deadline, timeZone) {
  const [date, time] = wallClock(timeZone)(deadline).split(' ');
  const dayBefore = new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
  const [, clamped] = [DAYTIME.from, time.slice(0, 5), LATEST_PLANNED].sort();
  return instantAt(`${dayBefore} ${clamped}:00`, timeZone);
}

/** Whether the reminder before the deadline may go at `now`. One that was missed goes in the next daytime. */
export function isTimeToRemind({ deadline, publishedAt, timeZone }, now) {
  const time = wallClock(timeZone)(now).slice(11, 16);
  return (
    time >= DAYTIME.from &&
    time < DAYTIME.until &&
    now >= plannedTime(deadline, timeZone) &&
    now - new Date(publishedAt) >= QUIET_AFTER_PUBLISHING_MS &&
    now < new Date(deadline)
  );
}
