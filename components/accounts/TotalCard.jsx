import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { inYen } from '../../domain/accounts';
import { useIsOffline } from '../../store/connection';
import { printPage } from '../../utils/print';
import { CsvButton } from '../files/CsvButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SumRow } from '../ui/SumRow';
import { Text } from '../ui/Text';
import { statementPage } from './statementPage';

export function TotalCard({ statement: { from, to, total, categories }, refetch }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const isOffline = useIsOffline();
  // Another administrator may have added entries since this screen opened.
  const print = async () => printPage(statementPage(await refetch().unwrap(), community));
  return (
    <Card strip="amber">
      <View>
        <Text variant="label" colour="quiet">
          {t('accounts.total')}
        </Text>
        <Text variant="title">{inYen(total)}</Text>
      </View>
      <View className="gap-1 border-t border-line pt-3">
        {categories.map(({ category, subtotal }) => (
          <SumRow key={category} label={category} sum={inYen(subtotal)} />
        ))}
      </View>
      <Button
        variant="tinted"
        icon="document-text"
        label={t('accounts.generate')}
        disabled={isOffline}
        onPress={print}
      />
      <CsvButton variant="plain" url="/expenses.csv" period={{ from, to }} label={t('accounts.csv')} />
    </Card>
  );
}
