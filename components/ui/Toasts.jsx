import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { TopLayer } from './TopLayer';
import { useSpoken } from './useSpoken';

function Message({ text1, isVisible, tone, icon }) {
  useSpoken(isVisible && text1);
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className={`mx-4 max-w-[88%] flex-row items-center gap-3 rounded-2xl px-4 py-3 shadow-lg bg-${tone}-fill`}
    >
      <Icon name={icon} colour="inverse" />
      <Text variant="strong" colour="inverse" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const KINDS = {
  success: (toast) => <Message {...toast} tone="success" icon="checkmark-circle" />,
  error: (toast) => <Message {...toast} tone="danger" icon="alert-circle" />,
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <View className="pointer-events-none absolute inset-x-0 top-0 web:[&_*]:!pointer-events-none">
        <Toast config={KINDS} topOffset={top + 12} swipeable={false} />
      </View>
    </TopLayer>
  );
}
