import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { dateFormat } from '../../domain/time';
import { Toggle } from '../ui/ChoiceRow';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/TextField';

/**
 * A `{date, time}` on the community's clocks, labelled from the catalogue section `words`.
 * With `switchLabel` it may be null, and starts from `suggest()` when switched on.
 */
export function ClockField({ words, switchLabel, suggest, value, onChange, error }) {
  const { t } = useTranslation();
  const { timeZone } = useCommunity().community;
  const isAway = timeZone !== dateFormat('en', {}).resolvedOptions().timeZone;
  return (
    <View className="gap-2">
      {switchLabel && (
        <Toggle
          label={switchLabel}
          value={Boolean(value)}
          onChange={(on) => onChange(on ? suggest() : null)}
        />
      )}
      {value && (
        <Field error={error} hint={isAway && t('composer.zone', { zone: timeZone })}>
          <View className="flex-row flex-wrap gap-2">
            {['date', 'time'].map((part) => (
              <DateField
                key={part}
                mode={part}
                label={t(`${words}.${part}`)}
                value={value[part]}
                onChange={(chosen) => onChange({ ...value, [part]: chosen })}
                className={part === 'date' ? 'grow basis-[180px]' : 'grow basis-[150px]'}
              />
            ))}
          </View>
        </Field>
      )}
    </View>
  );
}
