import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasPeopleOnPaper } from '../../domain/delivery';
import { itemsOf } from '../../store/api';
import { usePostRecipientsInfiniteQuery } from '../../store/delivery';
import { targetOf } from '../../store/results';
import { PrintCirculationButton, PrintUnreadButton } from '../paper/PrintButtons';
import { SEARCH_FROM } from '../results/views';
import { WriteToList } from '../results/WriteToList';
import { PagedList } from '../ui/List';
import { Pills } from '../ui/Pills';
import { SearchField } from '../ui/SearchField';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { GroupReach } from './GroupReach';
import { ReachCard } from './ReachCard';
import { RecipientRow } from './RecipientRow';

const TOOL = { small: true, variant: 'tinted', tone: 'neutral', className: 'grow' };

const ON_PAPER = { show: 'unread', hasAccount: false };

export function RecipientList({ post, reach, groupId, onChooseGroup }) {
  const { t } = useTranslation();
  const [show, setShow] = useState('unread');
  const [typed, setTyped] = useState('');
  // A closed post keeps only the number of those who were invited then.
  const hasInvitees = post.status === 'open' && reach.invited > 0;
  const offered = {
    unread: true,
    paper: hasPeopleOnPaper(reach),
    invited: hasInvitees,
    read: true,
    undelivered: true,
    all: true,
  };
  const filters = Object.keys(offered).filter((name) => offered[name] || name === show);
  const isShort = reach.audienceSize < SEARCH_FROM;
  const takesSearch = !isShort && show !== 'invited';
  const search = (takesSearch && typed) || undefined;
  const query = usePostRecipientsInfiniteQuery({
    ...targetOf(post),
    ...(show === 'paper' ? ON_PAPER : { show }),
    groupId,
    search,
  });
  const canWrite = ['unread', 'read'].includes(show) && itemsOf(query.currentData).length > 0;
  const write = canWrite && <WriteToList post={post} view={{ list: show, groupId, search }} {...TOOL} />;
  return (
    <PagedList
      query={query}
      renderItem={(person) => <RecipientRow post={post} person={person} />}
      estimatedItemSize={130}
      afterRows={isShort && write}
      empty={
        <EmptyState
          icon="people"
          title={t(search || show === 'paper' ? 'results.empty.matching' : `followUp.empty.${show}`)}
        />
      }
      header={
        <>
          <ReachCard tight post={post} reach={reach}>
            {reach.deliveries.sent > 0 && <Text variant="caption">{t('followUp.sentMeans')}</Text>}
          </ReachCard>
          <Pills
            label={t('fields.show')}
            options={filters.map((value) => ({
              value,
              label: t(value === 'paper' ? 'followUp.onPaper' : `followUp.show.${value}`),
            }))}
            value={show}
            onChange={setShow}
          />
          <View className="flex-row flex-wrap gap-2">
            <GroupReach
              post={post}
              groups={reach.groups}
              chosenId={groupId}
              onChoose={onChooseGroup}
              {...TOOL}
            />
            {show === 'paper' ? (
              <PrintCirculationButton post={post} groupId={groupId} {...TOOL} />
            ) : (
              <PrintUnreadButton
                post={post}
                groups={reach.groups}
                groupId={groupId}
                withInvitees={hasInvitees}
                {...TOOL}
              />
            )}
            {!isShort && write}
            {takesSearch && (
              <SearchField label={t('results.search')} onSearch={setTyped} className="w-44 grow" />
            )}
          </View>
        </>
      }
    />
  );
}
