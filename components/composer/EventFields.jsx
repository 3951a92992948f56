import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLANK_EVENT } from '../../domain/postDraft';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateField } from '../ui/DateField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { AddButton } from './AddButton';

export function AddEventButton({ form }) {
  const { t } = useTranslation();
  if (useWatch({ control: form.control, name: 'event' })) return null;
  return (
    <AddButton
      icon={null}
      label={t('composer.event.add')}
      onPress={() => form.setValue('event', BLANK_EVENT)}
    />
  );
}

export function EventFields({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'event' });
  const { value: event, onChange } = field;
  if (!event) return null;
  const partProps = (part) => ({
    label: t(`composer.event.${part}`),
    value: event[part],
    error: fieldState.error?.[part]?.message,
  });
  const change = (part) => (value) => onChange({ ...event, [part]: value });
  return (
    <Card tight role="group" aria-label={t('fields.event')}>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1 px-1">
          {t('fields.event')}
        </Text>
        <IconButton
          icon="close"
          colour="quiet"
          label={t('composer.event.remove')}
          onPress={() => onChange(null)}
        />
      </View>
      <DateField {...partProps('date')} onChange={change('date')} />
      <View className="flex-row flex-wrap gap-2">
        {['time', 'endTime'].map((part) => (
          <DateField
            key={part}
            optional
            mode="time"
            {...partProps(part)}
            onChange={change(part)}
            className="grow basis-[140px]"
          />
        ))}
      </View>
      <TextField {...partProps('place')} onChangeText={change('place')} />
    </Card>
  );
}
