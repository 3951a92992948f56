import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inYen } from '../../domain/accounts';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';

export function ExpenseRow({ expense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = useDates();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
      className="flex-row items-center gap-2 rounded-2xl border-2 border-line bg-card py-3 pl-4 pr-3 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <Text variant="strong" className="flex-1">
            {expense.category}
          </Text>
          <Text variant="strong">{inYen(expense.amount)}</Text>
        </View>
        {expense.memo ? <Text numberOfLines={1}>{expense.memo}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption">{date(expense.date)}</Text>
          {expense.receipt && <Badge icon="receipt" tone="amber" label={t('accounts.receipt')} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </Pressable>
  );
}
