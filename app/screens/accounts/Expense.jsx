import { useTranslation } from 'react-i18next';
import { ExpenseForm } from '../../../components/accounts/ExpenseForm';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useExpenseQuery } from '../../../store/accounts';

export function Expense({ route }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const query = useExpenseQuery({ communityId, expenseId: route.params.expenseId });
  if (query.currentData) return <ExpenseForm expense={query.currentData} refetch={query.refetch} />;
  return (
    <Screen title={t('accounts.correct')}>
      <QueryState query={query} />
    </Screen>
  );
}
