import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';
import { PostPhoto } from './PostPhoto';

const SIDE_TILES = 2;

const Tile = ({ file, className }) => (
  <View className={`bg-neutral-tint ${className}`}>
    <PostPhoto file={file} />
  </View>
);

/** A card's first photos. Its height is fixed, so that the feed stays still while they load. */
export function PhotoMosaic({ photos: [first, ...others] }) {
  const height = useIsWide() ? 'h-72' : 'h-48';
  const unseen = others.length - SIDE_TILES;
  if (!first) return null;
  return (
    <View className={`flex-row gap-0.5 overflow-hidden rounded-2xl border border-line ${height}`}>
      <Tile key={first.id} file={first} className={others.length > 1 ? 'flex-[2]' : 'flex-1'} />
      {others.length > 0 && (
        <View className="flex-1 gap-0.5">
          {others.slice(0, SIDE_TILES).map((file) => (
            <Tile key={file.id} file={file} className="flex-1" />
          ))}
        </View>
      )}
      {unseen > 0 && (
        <View className="absolute bottom-2 right-2 rounded-full bg-neutral-fill px-3 py-1">
          <Text variant="label" colour="inverse">{`+${unseen}`}</Text>
        </View>
      )}
    </View>
  );
}
