import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostArticle } from '../../../components/posts/PostArticle';
import { PostState } from '../../../components/posts/PostState';
import { useReadMark } from '../../../components/posts/useReadMark';
import { AnswerForm } from '../../../components/results/AnswerForm';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { usePost } from '../../../store/posts';
import { laterPart } from '../../navigation/laterScreen';

// A member who follows a link in a mail does not wait for what only administrators see.
const ManageSheet = laterPart('ManageSheet');
const ReachSummary = laterPart('ReachSummary');
const ResultsSummary = laterPart('ResultsSummary');

function Sections({ post, isAdmin }) {
  const { t } = useTranslation();
  const isOut = post.publishedAt !== null;
  return (
    <>
      {post.heldBecause && (
        <Callout tone="danger" icon="warning" text={t(`posts.held.${post.heldBecause}`)} />
      )}
      <PostArticle post={post} />
      <AnswerForm post={post} />
      {isAdmin && <ResultsSummary post={post} />}
      {isOut && isAdmin && <ReachSummary post={post} />}
    </>
  );
}

export function Post({ route }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isAdmin = can.postToAnyone;
  const isOffline = useIsOffline();
  const [isManaging, setIsManaging] = useState(false);
  const query = usePost(communityId, route.params.postId);
  const post = query.currentData;
  const canManage = isAdmin && post !== undefined;
  useReadMark(post);

  const manage = (
    <Button
      small
      variant="tinted"
      icon="options"
      label={t('posts.manage.open')}
      disabled={isOffline}
      onPress={() => setIsManaging(true)}
    />
  );
  return (
    <Screen title={t('posts.post')} actions={canManage && manage}>
      <PostState query={query}>
        {(shown) => <Sections key={shown.id} post={shown} isAdmin={isAdmin} />}
      </PostState>
      {canManage && isManaging && <ManageSheet post={post} onClose={() => setIsManaging(false)} />}
    </Screen>
  );
}
