import { useTranslation } from 'react-i18next';
import { PostCard } from '../../../components/posts/PostCard';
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
        renderItem={(post) => <PostCard post={post} />}
        empty={
          <EmptyState icon="alarm" title={t('posts.schedule.empty')} body={t('posts.schedule.emptyBody')} />
        }
      />
    </Screen>
  );
}
