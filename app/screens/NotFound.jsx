import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/states';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.missingTitle')}>
      <EmptyState icon="compass" title={t('common.missingTitle')} body={t('common.missingBody')} />
    </Screen>
  );
}
