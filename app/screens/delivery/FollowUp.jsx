import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientList } from '../../../components/delivery/RecipientList';
import { RemindButton } from '../../../components/delivery/RemindButton';
import { PostState } from '../../../components/posts/PostState';
import { ExportSheet } from '../../../components/exports/ExportSheet';
import { IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { showsReaders } from '../../../domain/delivery';
import { useReach } from '../../../store/delivery';
import { usePost } from '../../../store/posts';

function Readers({ post, reachQuery, ...listProps }) {
  const { t } = useTranslation();
  if (!showsReaders(post)) {
    const reason = post.anonymous ? 'followUp.anonymous' : 'followUp.scheduled';
    return (
      <EmptyState icon="eye-off" tone="neutral" title={t(`${reason}.title`)} body={t(`${reason}.body`)} />
    );
  }
  return (
    <QueryState query={reachQuery}>
      {(reach) => <RecipientList post={post} reach={reach} {...listProps} />}
    </QueryState>
  );
}

export function FollowUp({ route }) {
  const { t } = useTranslation();
  const postQuery = usePost(useCommunity().communityId, route.params.postId);
  const post = postQuery.currentData;
  const reachQuery = useReach(post);
  const reach = usableData(reachQuery);
  const [isExporting, setIsExporting] = useState(false);
  const [chosenId, setChosenId] = useState();
  const groupId = reach?.groups.find(({ id }) => id === chosenId)?.id;
  return (
    <Screen
      label={post?.title}
      title={t('followUp.title')}
      scroll={!reach}
      actions={
        reach && (
          <IconButton icon="download" label={t('exports.readList')} onPress={() => setIsExporting(true)} />
        )
      }
      footer={reach?.unread > 0 && <RemindButton post={post} who="unread" variant="filled" />}
    >
      <PostState query={postQuery}>
        {(shown) => (
          <Readers post={shown} reachQuery={reachQuery} groupId={groupId} onChooseGroup={setChosenId} />
        )}
      </PostState>
      {reach && isExporting && (
        <ExportSheet post={post} shown={{ list: 'reads', groupId }} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
