import { dateFormat, todayIn, wallClock } from './time.js';

const DAY = { month: 'short', day: 'numeric', weekday: 'short' };
const CLOCK = { hour: 'numeric', minute: '2-digit' };

/** Words dates in a language, and instants on a zone's clocks. */
export function datesIn(language, timeZone) {
  const write = (instant, options) =>
    dateFormat(language, { timeZone, ...options }).format(new Date(instant));
  const isThisYear = (instant) => wallClock(timeZone)(instant).startsWith(todayIn(timeZone).slice(0, 4));
  return {
    /** For a `YYYY-MM-DD` date, which no zone may shift. */
    date: (date) => write(date, { ...DAY, year: 'numeric', timeZone: 'UTC' }),
    /** For an `HH:MM` time, likewise. */
    clock: (time) => write(`2000-01-01T${time}Z`, { ...CLOCK, timeZone: 'UTC' }),
    time: (instant) => write(instant, CLOCK),
    dateTime: (instant) =>
      write(instant, { ...DAY, ...CLOCK, year: isThisYear(instant) ? undefined : 'numeric' }),
    /** For paper, which outlasts the year. */
    fullDateTime: (instant) => write(instant, { ...DAY, ...CLOCK, year: 'numeric' }),
  };
}

/** When and where a post's event is. Its times are those of the community's clocks. */
export function wordEvent(t, dates, { date, time, endTime, place }) {
  const [from, to] = [time, endTime].map((each) => each && dates.clock(each));
  const hours = to ? t('posts.hours', { from, to }) : from;
  return [dates.date(date), hours, place].filter(Boolean).join(' ');
}
