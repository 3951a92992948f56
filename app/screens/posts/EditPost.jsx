import { useTranslation } from 'react-i18next';
import { Composer } from '../../../components/composer/Composer';
import { PostState } from '../../../components/posts/PostState';
import { Screen } from '../../../components/ui/Screen';
import { useCommunity } from '../../../context/CommunityContext';
import { usePost } from '../../../store/posts';

export function EditPost({ route, navigation }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { communityId } = useCommunity();
  const query = usePost(communityId, postId);
  const post = query.currentData;
  if (post) return <Composer post={post} onSent={() => navigation.popTo('Post', { postId })} />;
  return (
    <Screen title={t('composer.editTitle')}>
      <PostState query={query} />
    </Screen>
  );
}
