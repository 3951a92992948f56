import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { ExportSheet } from './ExportSheet';

export function ExportButtons({ post }) {
  const { t } = useTranslation();
  const download = useDownload();
  const isOffline = useIsOffline();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasAnswers = post.type !== 'announcement';
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasAnswers && (
        <Button
          small
          className="grow"
          icon="share-outline"
          label={t('exports.sendCsv')}
          disabled={isOffline}
          onPress={() => download({ url: `/posts/${post.id}/results.csv` })}
        />
      )}
      <Button
        small
        className="grow"
        variant="tinted"
        label={t(hasAnswers ? 'exports.more' : 'exports.readList')}
        disabled={isOffline}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <ExportSheet post={post} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
