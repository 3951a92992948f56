import { useState } from 'react';
import { View } from 'react-native';
import { isShownInline } from '../../domain/storage';
import { Attachment } from '../files/Attachment';
import { FillingPhoto } from '../files/Photo';
import { Enlargeable, within } from '../files/PhotoViewer';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';

const SIDE_TILES = 2;

export const isPhoto = (file) => isShownInline(file.mimeType);

const attachmentUrl = (file) => `/attachments/${file.id}`;

/** The server's lighter copy of an attached photo, filling its parent. */
export const PostPhoto = ({ file, contentFit = 'cover', onSize }) => (
  <FillingPhoto
    photo={{ name: file.name, url: `${attachmentUrl(file)}?small=true` }}
    contentFit={contentFit}
    onSize={onSize}
  />
);

const Tile = ({ file, className }) => (
  <View className={`bg-neutral-tint ${className}`}>
    <PostPhoto file={file} />
  </View>
);

/** A card's first photos. Its height is fixed, so that the feed stays still while they load. */
export function PhotoMosaic({ files }) {
  const [first, ...others] = files.filter(isPhoto);
  const height = useIsWide() ? 'h-56' : 'h-36';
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

/** As wide as the post, since it is often a handout to be read. */
function WholePhoto({ file, among }) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Enlargeable
      photos={among.map((each) => ({ name: each.name, url: attachmentUrl(each) }))}
      index={among.indexOf(file)}
      className="overflow-hidden rounded-2xl border border-line bg-neutral-tint"
    >
      <View style={{ aspectRatio }}>
        <PostPhoto
          file={file}
          contentFit="contain"
          onSize={({ width, height }) => setAspectRatio(within(1 / 2, 3, width / height))}
        />
      </View>
    </Enlargeable>
  );
}

export const PostAttachments = ({ files }) =>
  files.map((file) =>
    isPhoto(file) ? (
      <WholePhoto key={file.id} file={file} among={files.filter(isPhoto)} />
    ) : (
      <Attachment key={file.id} url={attachmentUrl(file)} file={file} />
    ),
  );
