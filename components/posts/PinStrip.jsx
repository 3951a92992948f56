import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { usePinnedPosts } from '../../store/posts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';
import { UnreadMark } from './UnreadMark';

function Pin({ post, className }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Post', { postId: post.id })}
      className={`min-h-[54px] flex-row items-center gap-2 rounded-2xl bg-amber-tint px-4 py-2 active:opacity-70 ${className}`}
    >
      <Icon name="bookmark" size={18} colour="amber-ink" />
      <Text variant="label" colour="amber-ink" numberOfLines={2} className="shrink grow">
        {post.title}
      </Text>
      {post.unread ? <UnreadMark /> : <Icon name="chevron-forward" size={16} colour="amber-ink" />}
    </Pressable>
  );
}

export function PinStrip() {
  const { t } = useTranslation();
  const posts = usePinnedPosts(useCommunity().communityId);
  const wraps = useIsWide() || posts.length === 1;
  if (posts.length === 0) return null;
  const strip = (
    <View
      role="group"
      aria-label={t('posts.pinned')}
      className={`flex-row gap-2 ${wraps ? 'flex-wrap' : 'px-4'}`}
    >
      {posts.map((post) => (
        <Pin key={post.id} post={post} className={wraps ? 'max-w-full grow' : 'max-w-[240px]'} />
      ))}
    </View>
  );
  if (wraps) return strip;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      {strip}
    </ScrollView>
  );
}
