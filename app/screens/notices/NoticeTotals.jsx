import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonTotals, ReasonTotals } from '../../../components/notices/Totals';
import { List } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { todayIn } from '../../../domain/time';
import { useNoticeTotalsQuery } from '../../../store/notices';
import { lazyModule } from '../../navigation/lazyModule';

const RangePicker = lazyModule(() => import('../../../components/notices/RangePicker')).component(
  'RangePicker',
);

const keyOf = (person) => person.childId ?? person.targetName;

export function NoticeTotals() {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const today = todayIn(community.timeZone);
  const [range, setRange] = useState({ from: today, to: today });
  const totals = useNoticeTotalsQuery({ communityId, ...range });

  return (
    <Screen title={t('notices.totalsTitle')} scroll={false}>
      <List
        items={usableData(totals)?.byPerson ?? []}
        keyExtractor={keyOf}
        renderItem={(person) => <PersonTotals person={person} />}
        header={
          <>
            <RangePicker today={today} range={range} onChange={setRange} />
            <QueryState query={totals}>{(data) => <ReasonTotals range={range} totals={data} />}</QueryState>
          </>
        }
      />
    </Screen>
  );
}
