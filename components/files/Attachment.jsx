import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { isShownInline, sizeInWords } from '../../domain/storage';
import { useIsOffline } from '../../store/connection';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';
import { Photo } from './Photo';
import { Enlargeable } from './PhotoViewer';
import { useStoredSource } from './useStoredSource';

function StoredPhoto({ url, name }) {
  const { t } = useTranslation();
  const source = useStoredSource(url);
  const isOffline = useIsOffline();
  const [failed, setFailed] = useState(false);
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    // A picture that could not be fetched gets another try when the connection returns.
    if (!isOffline) setFailed(false);
  }
  if (failed) return null;
  return (
    <Enlargeable photos={[{ name, url }]}>
      <Photo label={t('transfers.photo', { name })} source={source} onError={() => setFailed(true)} />
    </Enlargeable>
  );
}

/** A stored file that downloads when pressed, with its picture if it is a photo. `url` is under the community. */
export function Attachment({ url, file: { name, mimeType, sizeBytes } }) {
  const { t } = useTranslation();
  const download = useDownload();
  const [save, saving] = useAction(() => download({ url }));
  return (
    <View className="min-w-[200px] overflow-hidden rounded-2xl border-2 border-line bg-card">
      {isShownInline(mimeType) && <StoredPhoto key={url} url={url} name={name} />}
      <Pressable
        role="button"
        onPress={() => save()}
        className={`min-h-[54px] flex-row items-center gap-3 px-4 py-2 active:opacity-70 ${saving ? 'opacity-50' : ''}`}
      >
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption">{sizeInWords(sizeBytes)}</Text>
        </View>
        <View role="img" aria-label={t('transfers.download')}>
          <Icon name="download-outline" colour="accent-ink" />
        </View>
      </Pressable>
    </View>
  );
}
