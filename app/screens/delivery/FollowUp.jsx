import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientList } from '../../../components/delivery/RecipientList';
import { RemindButton } from '../../../components/delivery/RemindButton';
import { PostState } from '../../../components/posts/PostState';
import { ExportSheet } from '../../../components/exports/ExportSheet';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { showsReaders } from '../../../domain/delivery';
import { useReach } from '../../../store/delivery';
import { usePost } from '../../../store/posts';

function Readers({ post, reachQuery }) {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  if (!showsReaders(post)) {
    const reason = post.anonymous ? 'followUp.anonymous' : 'followUp.scheduled';
    return (
      <EmptyState icon="eye-off" tone="neutral" title={t(`${reason}.title`)} body={t(`${reason}.body`)} />
    );
  }
  return (
    <>
      <QueryState query={reachQuery}>
        {(reach) => <RecipientList post={post} reach={reach} onExport={() => setIsExporting(true)} />}
      </QueryState>
      {isExporting && (
        <ExportSheet post={post} shown={{ list: 'reads' }} onClose={() => setIsExporting(false)} />
      )}
    </>
  );
}

export function FollowUp({ route }) {
  const { t } = useTranslation();
  const postQuery = usePost(useCommunity().communityId, route.params.postId);
  const post = postQuery.currentData;
  const reachQuery = useReach(post);
  const reach = usableData(reachQuery);
  return (
    <Screen
      label={post?.title}
      title={t('followUp.title')}
      scroll={!reach}
      footer={reach?.unread > 0 && <RemindButton post={post} who="unread" variant="filled" />}
    >
      <PostState query={postQuery}>{(shown) => <Readers post={shown} reachQuery={reachQuery} />}</PostState>
    </Screen>
  );
}
