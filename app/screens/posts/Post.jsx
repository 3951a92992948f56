import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '../../../components/answers/AnswerForm';
import { PostArticle } from '../../../components/posts/PostArticle';
import { PostState } from '../../../components/posts/PostState';
import { PostTools } from '../../../components/posts/PostTools';
import { ReadMark } from '../../../components/posts/ReadMark';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { usePost } from '../../../store/posts';
import { laterPart } from '../../navigation/laterScreen';

// A member who follows a link in a mail does not wait for what few posts show them.
const ManageSheet = laterPart('ManageSheet');
const ReachSummary = laterPart('ReachSummary');
const ResultsSummary = laterPart('ResultsSummary');
const ShownCounts = laterPart('ShownCounts');

function Sections({ post }) {
  const { t } = useTranslation();
  const isOut = post.publishedAt !== null;
  return (
    <>
      {post.heldBecause && (
        <Callout tone="danger" icon="warning" text={t(`posts.held.${post.heldBecause}`)} />
      )}
      <ReadMark post={post} />
      <PostArticle post={post} />
      <AnswerForm post={post} />
      {post.countsShown && !post.can.showCounts && <ShownCounts post={post} />}
      <PostTools post={post} />
      {post.can.followUp && <ResultsSummary post={post} />}
      {isOut && post.can.followUp && <ReachSummary post={post} />}
    </>
  );
}

export function Post({ route }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [isManaging, setIsManaging] = useState(false);
  const query = usePost(communityId, route.params.postId);
  const post = query.currentData;
  const canManage = post?.can.manage;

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
      <PostState query={query}>{(shown) => <Sections key={shown.id} post={shown} />}</PostState>
      {canManage && isManaging && <ManageSheet post={post} onClose={() => setIsManaging(false)} />}
    </Screen>
  );
}
