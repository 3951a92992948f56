import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/List';
import { Pills } from '../../components/ui/Pills';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/states';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useNoticesInfiniteQuery } from '../../store/notices';

const FILTERS = { all: {}, unchecked: { unchecked: true }, mine: { mine: true } };

/** An administrator's inbox, or the notices that a member has sent. */
export function Contact({ navigation }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState('all');
  const notices = useNoticesInfiniteQuery({ communityId, ...FILTERS[can.reviewNotices ? filter : 'mine'] });
  const wording = can.reviewNotices ? 'notices.inbox' : 'notices.own';

  return (
    <Screen
      title={t(`${wording}.title`)}
      scroll={false}
      actions={
        can.reviewNotices && (
          <Button
            small
            variant="tinted"
            icon="stats-chart"
            label={t('notices.totals')}
            onPress={() => navigation.navigate('NoticeTotals')}
          />
        )
      }
      toolbar={
        can.reviewNotices && (
          <Pills
            label={t('notices.filter')}
            options={Object.keys(FILTERS).map((value) => ({ value, label: t(`notices.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      floatingAction={{
        icon: 'paper-plane',
        label: t('notices.write'),
        disabled: isOffline,
        onPress: () => navigation.navigate('NewNotice'),
      }}
    >
      <PagedList
        query={notices}
        estimatedItemSize={200}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <EmptyState
            icon="paper-plane"
            tone="success"
            title={t(`${wording}.empty`)}
            body={t(`${wording}.hint`)}
          />
        }
      />
    </Screen>
  );
}
