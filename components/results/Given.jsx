import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Confirms that the server has the member's answer. */
export function Given({ text }) {
  return (
    <View role="status" className="flex-row items-center gap-2 px-1">
      <Icon name="checkmark-circle" size={20} colour="success-ink" />
      <Text variant="label" colour="success-ink" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
