// Load this module lazily: it is the web app's only door to moment and the calendar.
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { fiscalPeriodAround } from '../../domain/fiscalYear';
import { Pills } from '../ui/Pills';
import { RangeCalendar } from './RangeCalendar';

const FORMAT = 'YYYY-MM-DD';

const periodFrom = (start, unit) => ({
  from: start.format(FORMAT),
  to: start.clone().add(1, unit).subtract(1, 'day').format(FORMAT),
});

function periodsAround(today, fiscalStartMonth) {
  const startOf = (unit) => moment.utc(today).startOf(unit);
  return {
    day: periodFrom(startOf('day'), 'day'),
    week: periodFrom(startOf('week'), 'week'),
    month: periodFrom(startOf('month'), 'month'),
    year: fiscalPeriodAround(today, fiscalStartMonth),
  };
}

/** Chooses an inclusive `{from, to}`: one of the usual periods, or any two days on the calendar. */
export function RangePicker({ today, range, onChange }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const [firstDay, setFirstDay] = useState(null);
  const periods = periodsAround(today, community.fiscalStartMonth);
  const names = Object.keys(periods);

  function chooseDay(day) {
    const [from, to] = [firstDay ?? day, day].sort();
    setFirstDay(firstDay ? null : day);
    onChange({ from, to });
  }

  function choosePeriod(name) {
    setFirstDay(null);
    onChange(periods[name]);
  }

  return (
    <>
      <Pills
        wrap
        label={t('notices.period')}
        options={names.map((value) => ({ value, label: t(`notices.periods.${value}`) }))}
        value={names.find((name) => periods[name].from === range.from && periods[name].to === range.to)}
        onChange={choosePeriod}
      />
      <RangeCalendar
        today={today}
        range={range}
        hint={t(firstDay ? 'notices.pickLast' : 'notices.pickFirst')}
        onChooseDay={chooseDay}
      />
    </>
  );
}
