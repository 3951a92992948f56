import { View } from 'react-native';
import { Text } from './Text';

/** One line of a breakdown: what it is, and how much. */
export function SumRow({ label, sum }) {
  return (
    <View className="flex-row gap-3">
      <Text colour="neutral-ink" className="flex-1">
        {label}
      </Text>
      <Text variant="strong">{sum}</Text>
    </View>
  );
}
