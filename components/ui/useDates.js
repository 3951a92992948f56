import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { dateFormat, todayIn, wallClock } from '../../domain/time';

const DAY = { month: 'short', day: 'numeric', weekday: 'short' };
const CLOCK = { hour: 'numeric', minute: '2-digit' };

/** Words dates in the user's language, and instants on the open community's clocks. */
export function useDates() {
  const { language } = useTranslation().i18n;
  const timeZone = useCommunity()?.community.timeZone;
  const write = (instant, options) =>
    dateFormat(language, { timeZone, ...options }).format(new Date(instant));
  const isThisYear = (instant) => wallClock(timeZone)(instant).startsWith(todayIn(timeZone).slice(0, 4));
  return {
    /** For a `YYYY-MM-DD` date, which no zone may shift. */
    date: (date) => write(date, { ...DAY, year: 'numeric', timeZone: 'UTC' }),
    time: (instant) => write(instant, CLOCK),
    dateTime: (instant) =>
      write(instant, { ...DAY, ...CLOCK, year: isThisYear(instant) ? undefined : 'numeric' }),
  };
}
