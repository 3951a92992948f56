import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Field, fieldBox } from './TextField';

export function DateField({ label, mode = 'date', value, onChange, optional, hint, error, className }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row items-center gap-2">
        <input
          type={mode}
          max={mode === 'date' ? '9998-12-31' : undefined}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          className={`w-full min-w-0 appearance-none ${fieldBox(error)}`}
        />
        {/* Safari's picker has no way to empty a time. */}
        {optional && value ? (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        ) : null}
      </View>
    </Field>
  );
}
