import { useTranslation } from 'react-i18next';
import { Composer } from '../../../components/composer/Composer';
import { PostState } from '../../../components/posts/PostState';
import { Screen } from '../../../components/ui/Screen';
import { useCommunity } from '../../../context/CommunityContext';
import { isQuestion } from '../../../domain/posts';
import { usePost } from '../../../store/posts';
import { useTallyQuery } from '../../../store/results';

export function EditPost({ route, navigation }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { communityId } = useCommunity();
  const query = usePost(communityId, postId);
  const post = query.currentData;
  const tally = useTallyQuery({ communityId, postId }, { skip: !post?.publishedAt || !isQuestion(post) });
  const isAnswered = (tally.currentData ?? post)?.responders > 0;
  if (post)
    return (
      <Composer
        key={post.id}
        post={post}
        isAnswered={isAnswered}
        onSent={() => navigation.popTo('Post', { postId })}
      />
    );
  return (
    <Screen title={t('composer.editTitle')}>
      <PostState query={query} />
    </Screen>
  );
}
