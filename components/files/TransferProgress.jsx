import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { COLUMN } from '../ui/Page';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TopLayer } from '../ui/TopLayer';

export function TransferProgress({ transfers }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <View className="absolute inset-x-0" style={{ top: top + 88 }} pointerEvents="box-none">
        <View className={`${COLUMN} gap-2`}>
          {transfers.map(({ id, direction, progress = 0, isSaving, cancel }) => (
            <View
              key={id}
              className="flex-row items-center gap-3 rounded-2xl border-2 border-accent bg-page px-4 py-3 shadow-lg"
            >
              <View className="flex-1 gap-2">
                <Text variant="label">
                  {isSaving
                    ? t('transfers.saving')
                    : `${t(`transfers.${direction}`)} ${Math.floor(progress * 100)}%`}
                </Text>
                <ProgressBar label={t(`transfers.${direction}`)} fraction={progress} />
              </View>
              {!isSaving && (
                <Button small variant="tinted" tone="neutral" label={t('transfers.stop')} onPress={cancel} />
              )}
            </View>
          ))}
        </View>
      </View>
    </TopLayer>
  );
}
