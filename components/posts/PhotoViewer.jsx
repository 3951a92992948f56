import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDownload } from '../../context/UploadProgressContext';
import { Button, IconButton } from '../ui/Button';
import { ModalLayer } from '../ui/ModalLayer';
import { COLUMN } from '../ui/Page';
import { Text } from '../ui/Text';
import { attachmentUrl, PostPhoto } from './PostPhoto';

const ZOOM = 2.5;
const CENTRED = { flexGrow: 1, alignItems: 'center', justifyContent: 'center' };

function Stage({ file, zoom }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [{ width, height }, setShape] = useState({ width: 1, height: 1 });
  const scale = zoom * Math.min(room.width / width, room.height / height);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={CENTRED}>
          <View style={{ width: Math.floor(width * scale), height: Math.floor(height * scale) }}>
            <PostPhoto full file={file} contentFit="contain" onSize={setShape} />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

/** One of a post's photos over the whole screen. Buttons zoom and turn, as not everyone can pinch or swipe. */
export function PhotoViewer({ photos, index, onTurn, onClose }) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const download = useDownload();
  const [isZoomed, setIsZoomed] = useState(false);
  const file = photos[index];
  if (!useIsFocused()) return null;

  function turn(step) {
    setIsZoomed(false);
    onTurn((index + step + photos.length) % photos.length);
  }

  const hasOthers = photos.length > 1;
  return (
    <ModalLayer label={t('transfers.photo', { name: file.name })} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className={`${COLUMN} flex-row items-center gap-3 py-3`}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text aria-live="polite" variant="strong" className="flex-1 text-center">
            {`${index + 1} / ${photos.length}`}
          </Text>
          <IconButton
            icon="download-outline"
            label={t('transfers.download')}
            onPress={() => download({ url: attachmentUrl(file) })}
          />
        </View>
        <Stage key={file.id} file={file} zoom={isZoomed ? ZOOM : 1} />
        <View className={`${COLUMN} flex-row items-center gap-3 py-3`}>
          {hasOthers && (
            <IconButton icon="chevron-back" label={t('posts.photos.previous')} onPress={() => turn(-1)} />
          )}
          <Button
            small
            variant="tinted"
            className="flex-1"
            icon={isZoomed ? 'remove' : 'add'}
            label={t(isZoomed ? 'posts.photos.zoomOut' : 'posts.photos.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {hasOthers && (
            <IconButton icon="chevron-forward" label={t('posts.photos.next')} onPress={() => turn(1)} />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
