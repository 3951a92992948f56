import { View } from 'react-native';
import { Text } from './Text';

/** `strip` names the tone of the thin line along the top. */
export function Card({ strip, tight, className = '', children, ...props }) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-line bg-card ${tight ? 'gap-2 p-4' : 'gap-3 p-5'} ${className}`}
      {...props}
    >
      {strip && <View className={`absolute left-0 right-0 top-0 h-[3px] bg-${strip}`} />}
      {children}
    </View>
  );
}

export function Section({ title, hint, children }) {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label" colour="quiet" className="px-1">
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
