import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Callout({ text, tone = 'accent', icon = 'information-circle', children, ...props }) {
  return (
    <View className={`gap-2 rounded-2xl p-4 bg-${tone}-tint`} {...props}>
      <View className="flex-row gap-3">
        <Icon name={icon} colour={`${tone}-ink`} />
        <Text colour={`${tone}-ink`} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
