import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RECIPIENT_FILTERS } from '../../domain/delivery';
import { usePostRecipientsInfiniteQuery } from '../../store/delivery';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/List';
import { Pills } from '../ui/Pills';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { GroupReach } from './GroupReach';
import { PrintUnreadButton } from './PrintUnreadButton';
import { ReachCard } from './ReachCard';
import { RecipientRow } from './RecipientRow';

const TOOL = { small: true, variant: 'tinted', tone: 'neutral', className: 'grow' };

const renderPerson = (person) => <RecipientRow person={person} />;

export function RecipientList({ post, reach, onExport }) {
  const { t } = useTranslation();
  const [show, setShow] = useState('unread');
  const [groupId, setGroupId] = useState();
  // A closed post keeps only the number of those who were invited then.
  const hasInvitees = post.status === 'open' && reach.invited > 0;
  const filters = RECIPIENT_FILTERS.filter((name) => name !== 'invited' || hasInvitees || name === show);
  const query = usePostRecipientsInfiniteQuery({
    communityId: post.communityId,
    postId: post.id,
    show,
    groupId,
  });
  return (
    <PagedList
      query={query}
      renderItem={renderPerson}
      estimatedItemSize={140}
      empty={<EmptyState icon="people" title={t(`followUp.empty.${show}`)} />}
      header={
        <>
          <ReachCard reach={reach}>
            {reach.deliveries.sent > 0 && <Text variant="caption">{t('followUp.sentMeans')}</Text>}
          </ReachCard>
          <GroupReach groups={reach.groups} chosenId={groupId} onChoose={setGroupId} />
          <View className="flex-row flex-wrap gap-2">
            <PrintUnreadButton post={post} groupId={groupId} withInvitees={hasInvitees} {...TOOL} />
            <Button icon="download" label={t('exports.readList')} onPress={onExport} {...TOOL} />
          </View>
          <Pills
            label={t('fields.show')}
            options={filters.map((value) => ({ value, label: t(`followUp.show.${value}`) }))}
            value={show}
            onChange={setShow}
          />
        </>
      }
    />
  );
}
