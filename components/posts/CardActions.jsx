import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { showsReaders } from '../../domain/delivery';
import { useIsOffline } from '../../store/connection';
import { useMarkPostReadMutation } from '../../store/posts';
import { Button } from '../ui/Button';

function MarkReadButton({ post }) {
  const { t } = useTranslation();
  const [markRead] = useMarkPostReadMutation();
  return (
    <Button
      small
      variant="tinted"
      icon="checkmark"
      label={t('posts.markRead')}
      disabled={useIsOffline()}
      onPress={() => markRead({ communityId: post.communityId, postId: post.id }).unwrap()}
    />
  );
}

function ProgressButton({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [screen, icon] =
    post.type === 'announcement' ? ['FollowUp', 'checkmark-done'] : ['Results', 'bar-chart-outline'];
  return (
    <Button
      small
      variant="tinted"
      tone="neutral"
      icon={icon}
      label={t(`posts.progress.${screen}`)}
      onPress={() => navigation.navigate(screen, { postId: post.id })}
    />
  );
}

/** The foot of a card. `isWhole` says that the card shows all there is to read. */
export function CardActions({ post, isWhole, onOpen }) {
  const { t } = useTranslation();
  const { can } = useCommunity();
  return (
    <View className="-mb-2 flex-row flex-wrap gap-2 border-t border-line pt-3">
      {post.unread && isWhole ? (
        <MarkReadButton post={post} />
      ) : (
        can.postToAnyone && showsReaders(post) && <ProgressButton post={post} />
      )}
      <Button
        small
        variant="plain"
        icon="reader-outline"
        className="-mr-2 ml-auto"
        label={t('posts.open')}
        onPress={onOpen}
      />
    </View>
  );
}
