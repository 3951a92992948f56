import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral', filled }) {
  const colour = filled ? 'inverse' : `${tone}-ink`;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-3 py-1 bg-${tone}-${filled ? 'fill' : 'tint'}`}
    >
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text variant="tag" colour={colour} className="shrink">
        {label}
      </Text>
    </View>
  );
}
