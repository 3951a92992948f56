import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { Icon } from '../ui/Icon';
import { Picture } from './Picture';
import { useStoredSource } from './useStoredSource';

/** Kept out of the disk cache, which would outlive a sign-out. */
export const Photo = ({ label, ...props }) => (
  <Picture
    accessibilityLabel={label}
    cachePolicy="memory"
    contentFit="contain"
    style={{ width: '100%', height: 220 }}
    {...props}
  />
);

/** Fills its parent with `photo`: `{name, url}` under the community, or `{name, uri}` on the device. */
export function FillingPhoto({ photo: { name, url, uri }, contentFit = 'contain', onSize, ...props }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isLoaded, setIsLoaded] = useState(false);
  const stored = useStoredSource(url);

  function show(event) {
    setIsLoaded(true);
    onSize?.(event.source);
  }

  return (
    <View className="absolute inset-0 items-center justify-center">
      {!isLoaded && <Icon name="image-outline" size={28} colour="quiet" />}
      {/* Mounting it afresh after a lost connection has it fetched again. */}
      {(isLoaded || !isOffline || Boolean(uri)) && (
        <Photo
          label={t('transfers.photo', { name })}
          source={uri ?? stored}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top center' : 'center'}
          style={StyleSheet.absoluteFill}
          onLoad={show}
          {...props}
        />
      )}
    </View>
  );
}
