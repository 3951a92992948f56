import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function UnreadMark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full bg-accent" />
      <Text variant="label" colour="accent-ink">
        {t('posts.unread')}
      </Text>
    </View>
  );
}
