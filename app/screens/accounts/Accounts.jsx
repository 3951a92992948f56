import { useTranslation } from 'react-i18next';
import { ExpenseRow } from '../../../components/accounts/ExpenseRow';
import { PeriodPicker } from '../../../components/accounts/PeriodPicker';
import { TotalCard } from '../../../components/accounts/TotalCard';
import { List } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { dateRange } from '../../../domain/fields';
import { fiscalPeriodAround } from '../../../domain/fiscalYear';
import { todayIn } from '../../../domain/time';
import { useStatementQuery } from '../../../store/accounts';
import { useIsOffline } from '../../../store/connection';

const latestFirst = (a, b) => (a.date + a.createdAt < b.date + b.createdAt ? 1 : -1);

export function Accounts({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const isOffline = useIsOffline();
  const period =
    dateRange.safeParse(route.params).data ??
    fiscalPeriodAround(todayIn(community.timeZone), community.fiscalStartMonth);
  // The rows come from the statement, so they always add up to its total.
  const query = useStatementQuery({ communityId, ...period });
  const statement = usableData(query);
  const expenses = statement?.categories.flatMap((category) => category.expenses).sort(latestFirst) ?? [];

  return (
    <Screen
      title={t('accounts.title')}
      scroll={false}
      toolbar={<PeriodPicker period={period} onChange={navigation.setParams} />}
      floatingAction={{
        label: t('accounts.add'),
        disabled: isOffline,
        onPress: () => navigation.navigate('NewExpense'),
      }}
    >
      <List
        items={expenses}
        header={expenses.length > 0 && <TotalCard statement={statement} refetch={query.refetch} />}
        footer={
          expenses.length === 0 && (
            <QueryState query={query}>
              {() => (
                <EmptyState
                  icon="wallet"
                  tone="amber"
                  title={t('accounts.emptyTitle')}
                  body={t('accounts.emptyBody')}
                />
              )}
            </QueryState>
          )
        }
        renderItem={(expense) => <ExpenseRow expense={expense} />}
      />
    </Screen>
  );
}
