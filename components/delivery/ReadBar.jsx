import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ReadBar({ post, label, read, audienceSize }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Text variant="label" colour="neutral-ink">
          {t('followUp.readOf', { context: post.answerPer, read, total: audienceSize })}
        </Text>
      </View>
      <ProgressBar
        label={label}
        fraction={read / audienceSize}
        tone={read === audienceSize ? 'success' : 'accent'}
      />
    </View>
  );
}
