import { View } from 'react-native';
import { Text } from '../ui/Text';

/** A label with its number at the right, over the bar given as `children`. */
export function Figure({ label, value, variant = 'body', children }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className="gap-1.5">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text variant={variant} className="max-w-full shrink">
          {label}
        </Text>
        <Text variant="strong" colour="accent-ink" className="ml-auto">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
