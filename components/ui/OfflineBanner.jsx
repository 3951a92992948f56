import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center gap-x-2 rounded-2xl bg-attention-tint px-4 py-2"
    >
      <Icon name="cloud-offline" size={18} colour="attention-ink" />
      <Text variant="label" colour="attention-ink">
        {t('common.offline')}
      </Text>
      <Text variant="caption" colour="attention-ink" className="shrink">
        {t('common.offlineDetail')}
      </Text>
    </View>
  );
}
