import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDownload } from '../../context/UploadProgressContext';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { ModalLayer } from '../ui/ModalLayer';
import { COLUMN } from '../ui/Page';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { FillingPhoto } from './Photo';

const WHOLE = { zoom: 1, x: 0, y: 0 };
const ENLARGED = { ...WHOLE, zoom: 2.5 };
const MOST_ZOOM = 8;
const KEY_STEPS = { ArrowLeft: [80, 0], ArrowRight: [-80, 0], ArrowUp: [0, 80], ArrowDown: [0, -80] };

export const within = (least, most, value) => Math.min(Math.max(value, least), most);

/** Where the fingers are, from the middle of `room`, and how far apart. */
function gripOf({ nativeEvent: { touches } }, room) {
  const [one, other = one] = touches;
  return {
    fingers: touches.length,
    x: (one.pageX + other.pageX) / 2 - room.x - room.width / 2,
    y: (one.pageY + other.pageY) / 2 - room.y - room.height / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
  };
}

// The web build has no gesture library, so this uses the responder system that phones and browsers share.
function Stage({ photo, view, onView }) {
  const [room, setRoom] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const [shape, setShape] = useState({ width: 1, height: 1 });
  const grip = useRef(null);
  const fit = Math.min(room.width / shape.width, room.height / shape.height);
  const size = { width: Math.floor(shape.width * fit), height: Math.floor(shape.height * fit) };

  function inSight({ zoom, x, y }) {
    const slack = (side) => Math.max(0, (size[side] * zoom - room[side]) / 2);
    return {
      zoom,
      x: within(-slack('width'), slack('width'), x),
      y: within(-slack('height'), slack('height'), y),
    };
  }

  const slide = (right, down) => onView(({ zoom, x, y }) => inSight({ zoom, x: x + right, y: y + down }));

  /** The point of the photo that was between the fingers stays between them. */
  function follow(event) {
    const [from, to] = [grip.current, gripOf(event, room)];
    grip.current = to;
    if (from?.fingers !== to.fingers) return;
    onView((before) => {
      const zoom = within(1, MOST_ZOOM, (before.zoom * to.spread) / from.spread);
      const along = (axis) => to[axis] - ((from[axis] - before[axis]) * zoom) / before.zoom;
      return inSight({ zoom, x: along('x'), y: along('y') });
    });
  }

  const { zoom, x, y } = inSight(view);
  return (
    <View
      testID="photo-stage"
      tabIndex={0}
      className="flex-1 items-center justify-center overflow-hidden web:touch-none web:select-none"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={(event) => void (grip.current = gripOf(event, room))}
      onResponderMove={follow}
      onWheel={({ deltaX, deltaY }) => slide(-deltaX, -deltaY)}
      onKeyDown={({ key }) => KEY_STEPS[key] && slide(...KEY_STEPS[key])}
    >
      <View
        pointerEvents="none"
        style={{ ...size, transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] }}
      >
        <FillingPhoto photo={photo} allowDownscaling={false} onSize={setShape} />
      </View>
    </View>
  );
}

/** Photos over the whole screen, from the one at `first`. Buttons zoom too, as not everyone can pinch. */
function PhotoViewer({ photos, first, onClose }) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const download = useDownload();
  const [place, setPlace] = useState(first);
  const [view, setView] = useState(WHOLE);
  // A correction may have taken photos away.
  const index = Math.min(place, photos.length - 1);
  const photo = photos[index];
  if (!useIsFocused()) return null;

  function step(by) {
    setView(WHOLE);
    setPlace((index + by + photos.length) % photos.length);
  }

  const isZoomed = view.zoom > 1;
  const hasOthers = photos.length > 1;
  return (
    <ModalLayer label={t('transfers.photo', { name: photo.name })} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className={`${COLUMN} flex-row items-center gap-3 py-3`}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text aria-live="polite" variant="strong" numberOfLines={1} className="flex-1 text-center">
            {hasOthers ? `${index + 1} / ${photos.length}` : photo.name}
          </Text>
          {photo.url && (
            <IconButton
              icon="download-outline"
              label={t('transfers.download')}
              onPress={() => download({ url: photo.url })}
            />
          )}
        </View>
        <Stage key={photo.url} photo={photo} view={view} onView={setView} />
        <View className={`${COLUMN} flex-row items-center gap-3 py-3`}>
          {hasOthers && (
            <IconButton icon="chevron-back" label={t('posts.photos.previous')} onPress={() => step(-1)} />
          )}
          <Button
            small
            variant="tinted"
            className="flex-1"
            icon={isZoomed ? 'remove' : 'add'}
            label={t(isZoomed ? 'posts.photos.zoomOut' : 'posts.photos.zoomIn')}
            onPress={() => setView(isZoomed ? WHOLE : ENLARGED)}
          />
          {hasOthers && (
            <IconButton icon="chevron-forward" label={t('posts.photos.next')} onPress={() => step(1)} />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}

/** Surrounds a picture of `photos[index]`, which a press opens in the viewer. `FillingPhoto` says what a photo is. */
export function Enlargeable({ photos, index = 0, className = '', children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" onPress={() => setIsOpen(true)} className={`active:opacity-70 ${className}`}>
        {children}
        <View className="absolute bottom-2 right-2">
          <Badge filled icon="expand" label={t('posts.photos.enlarge')} />
        </View>
      </Pressable>
      {isOpen && <PhotoViewer photos={photos} first={index} onClose={() => setIsOpen(false)} />}
    </>
  );
}
