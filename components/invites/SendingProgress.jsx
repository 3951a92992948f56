import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function SendingProgress({ sending, batchSize }) {
  const { t } = useTranslation();
  const done = batchSize - sending;
  const label = t('invites.progress', { done, total: batchSize });
  return (
    <Card strip="accent">
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fraction={done / batchSize} />
      <Text variant="caption">{t('invites.progressHint')}</Text>
    </Card>
  );
}
