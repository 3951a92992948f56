import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { exportOf } from './exportQuery';
import { ExportSheet } from './ExportSheet';

/** `shown` is the list on screen, which Send CSV sends. Without one, it sends all the answers. */
export function ExportButtons({ post, shown }) {
  const { t } = useTranslation();
  const download = useDownload();
  const isOffline = useIsOffline();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasAnswers = post.type !== 'announcement';
  const { table, filters } = exportOf(shown);
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasAnswers && (
        <Button
          small
          className="grow"
          icon="share-outline"
          label={t('exports.sendCsv')}
          disabled={isOffline}
          onPress={() => download({ url: `/posts/${post.id}/results.csv`, params: { table, ...filters } })}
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
      {isChoosing && <ExportSheet post={post} shown={shown} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
