import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, IconButton } from './Button';
import { Pressable } from './Pressable';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Field, fieldBox } from './TextField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** `value` is `YYYY-MM-DD`, or `HH:mm` with `mode="time"`, or empty. */
export function DateField({ label, mode = 'date', value, onChange, optional, ...field }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = (value ? moment(value, FORMATS[mode]) : moment()).toDate();
  const isWheel = Platform.OS === 'ios';

  function choose(date, { close }) {
    if (close) setOpen(false);
    onChange(moment(date).format(FORMATS[mode]));
  }

  const picker = (
    <DateTimePicker
      mode={mode}
      value={shown}
      locale={i18n.language}
      display={isWheel ? 'spinner' : 'default'}
      onValueChange={(_, date) => choose(date, { close: !isWheel })}
      onDismiss={() => setOpen(false)}
    />
  );
  return (
    <Field label={label} {...field}>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={value || t('common.notSet')}
          onPress={() => setOpen(!open)}
          className={`flex-1 justify-center active:opacity-70 ${fieldBox(field.error)}`}
        >
          <Text colour={value ? 'ink' : 'quiet'}>{value || t('common.notSet')}</Text>
        </Pressable>
        {optional && value ? (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        ) : null}
      </View>
      {open && !isWheel && picker}
      {/* The wheel is wider than a field that shares its row. */}
      {open && isWheel && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => choose(shown, { close: true })} />}
        >
          <View className="items-center">{picker}</View>
        </Sheet>
      )}
    </Field>
  );
}
