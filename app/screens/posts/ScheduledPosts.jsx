import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostCard } from '../../../components/posts/PostCard';
import { Callout } from '../../../components/ui/Callout';
import { PagedList } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useScheduledPosts } from '../../../store/posts';

export function ScheduledPosts() {
  const { t } = useTranslation();
  const { query, posts } = useScheduledPosts(useCommunity().communityId);
  return (
    <Screen title={t('posts.schedule.title')} scroll={false}>
      <PagedList
        query={query}
        items={posts}
        renderItem={(post) => (
          <View className="gap-2">
            {post.heldBecause && (
              <Callout tone="danger" icon="warning" text={t(`posts.held.${post.heldBecause}`)} />
            )}
            <PostCard post={post} />
          </View>
        )}
        empty={
          <EmptyState icon="alarm" title={t('posts.schedule.empty')} body={t('posts.schedule.emptyBody')} />
        }
      />
    </Screen>
  );
}
