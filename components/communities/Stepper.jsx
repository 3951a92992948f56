import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function Stepper({ label, value, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="strong" className="flex-1 px-1">
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('starter.fewer', { label })}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-target text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('starter.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
