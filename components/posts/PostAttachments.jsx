import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Attachment } from '../files/Attachment';
import { Badge } from '../ui/Badge';
import { PhotoViewer } from './PhotoViewer';
import { attachmentUrl, isPhoto, PostPhoto } from './PostPhoto';

const within = (least, most, value) => Math.min(Math.max(value, least), most);

/** As wide as the post, since it is often a handout to be read. */
function WholePhoto({ file, onPress }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="overflow-hidden rounded-2xl border border-line bg-neutral-tint active:opacity-70"
    >
      <View style={{ aspectRatio }}>
        <PostPhoto
          file={file}
          contentFit="contain"
          onSize={({ width, height }) => setAspectRatio(within(1 / 2, 3, width / height))}
        />
      </View>
      <View className="absolute bottom-2 right-2">
        <Badge filled icon="expand" label={t('posts.photos.enlarge')} />
      </View>
    </Pressable>
  );
}

export function PostAttachments({ files }) {
  const [viewedId, setViewedId] = useState(null);
  const photos = files.filter(isPhoto);
  const viewed = photos.findIndex(({ id }) => id === viewedId);
  return (
    <>
      {files.map((file) =>
        isPhoto(file) ? (
          <WholePhoto key={file.id} file={file} onPress={() => setViewedId(file.id)} />
        ) : (
          <Attachment key={file.id} url={attachmentUrl(file)} file={file} />
        ),
      )}
      {viewed >= 0 && (
        <PhotoViewer
          photos={photos}
          index={viewed}
          onTurn={(index) => setViewedId(photos[index].id)}
          onClose={() => setViewedId(null)}
        />
      )}
    </>
  );
}
