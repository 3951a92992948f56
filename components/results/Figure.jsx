import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/useTextScale';

// With less room than this beside the number, the label takes a line of its own.
const NARROWEST_LABEL = 100;

/** A label with its number at the right, over the bar given as `children`. */
export function Figure({ label, value, variant = 'body', children }) {
  const flexBasis = NARROWEST_LABEL * useTextScale();
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className="gap-1.5">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text variant={variant} className="max-w-full shrink grow" style={{ flexBasis }}>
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
