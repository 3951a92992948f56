import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isShownInline } from '../../domain/storage';
import { useIsOffline } from '../../store/connection';
import { Photo } from '../files/Attachment';
import { useStoredSource } from '../files/useStoredSource';
import { Icon } from '../ui/Icon';

export const isPhoto = (file) => isShownInline(file.mimeType);

export const attachmentUrl = (file) => `/attachments/${file.id}`;

/** An attached photo, filling its parent. Unless `full` is set it is the server's lighter copy. */
export function PostPhoto({ file, full, contentFit = 'cover', onSize }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useStoredSource(attachmentUrl(file) + (full ? '' : '?small=true'));

  function show(event) {
    setIsLoaded(true);
    onSize?.(event.source);
  }

  return (
    <View className="absolute inset-0 items-center justify-center">
      {!isLoaded && <Icon name="image-outline" size={28} colour="quiet" />}
      {/* Mounting it afresh after a lost connection has it fetched again. */}
      {(isLoaded || !isOffline) && (
        <Photo
          label={t('transfers.photo', { name: file.name })}
          source={source}
          allowDownscaling={!full}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top center' : 'center'}
          style={StyleSheet.absoluteFill}
          onLoad={show}
        />
      )}
    </View>
  );
}
