import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's index would also bring its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';
import { dateFormat } from '../../domain/time';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const SUNDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6, 7].map((day) => `2023-01-0${day}`);

const ChoiceContext = createContext(null);

function MonthHeader({ month, addMonth }) {
  const { t, i18n } = useTranslation();
  const write = (date, options) =>
    dateFormat(i18n.language, { ...options, timeZone: 'UTC' }).format(new Date(date));
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-2 px-2">
        <IconButton icon="chevron-back" label={t('notices.previousMonth')} onPress={() => addMonth(-1)} />
        <Text variant="strong" className="flex-1 text-center">
          {write(month.toString('yyyy-MM-dd'), { year: 'numeric', month: 'long' })}
        </Text>
        <IconButton icon="chevron-forward" label={t('notices.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row">
        {SUNDAY_TO_SATURDAY.map((date) => (
          <Text key={date} variant="caption" className="flex-1 text-center">
            {write(date, { weekday: 'short' })}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Day({ date: { dateString, day } }) {
  const { today, range, onChooseDay } = useContext(ChoiceContext);
  const { date } = useDates();
  const isEnd = dateString === range.from || dateString === range.to;
  const isChosen = dateString >= range.from && dateString <= range.to;
  const chosenGround = isEnd ? 'bg-accent-fill' : 'bg-line';
  return (
    <Pressable
      role="button"
      aria-label={date(dateString)}
      aria-pressed={isChosen}
      // Phones do not know `aria-pressed`.
      accessibilityState={{ selected: isChosen }}
      onPress={() => onChooseDay(dateString)}
      className={`min-h-target w-[96%] items-center justify-center rounded-2xl border-2 active:opacity-70 ${dateString === today ? 'border-accent' : 'border-transparent'} ${isChosen ? chosenGround : 'bg-transparent'}`}
    >
      <Text variant={isChosen ? 'strong' : 'body'} colour={isEnd ? 'inverse' : 'ink'}>
        {day}
      </Text>
    </Pressable>
  );
}

export function RangeCalendar({ hint, ...choice }) {
  return (
    <View className="gap-1 rounded-card border border-line bg-card px-1 py-3">
      <ChoiceContext value={choice}>
        <Calendar
          hideExtraDays
          initialDate={choice.today}
          theme={THEME}
          customHeader={MonthHeader}
          dayComponent={Day}
        />
      </ChoiceContext>
      <Text variant="caption" className="px-4 text-center">
        {hint}
      </Text>
    </View>
  );
}
