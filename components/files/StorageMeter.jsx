import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { sizeInWords } from '../../domain/storage';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const NEARLY_FULL = 0.9;

export function StorageMeter({ children }) {
  const { t } = useTranslation();
  const { storageUsedBytes: used, storageLimitBytes: limit } = useCommunity().community;
  const tone = used / limit >= NEARLY_FULL ? 'attention' : 'accent';
  return (
    <Card strip={tone}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">
          {t('storage.used', { used: sizeInWords(used), limit: sizeInWords(limit) })}
        </Text>
        <Text variant="caption">{t('storage.free', { size: sizeInWords(limit - used) })}</Text>
      </View>
      <ProgressBar label={t('storage.title')} fraction={used / limit} tone={tone} />
      {children}
    </Card>
  );
}
