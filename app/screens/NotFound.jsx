import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/states';

export function NotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.missing')}>
      <EmptyState icon="compass" title={t('common.missingTitle')} body={t('common.missingBody')}>
        <Button variant="tinted" label={t('crash.leave')} onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}
