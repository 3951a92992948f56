import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function Files() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Files')} />;
}
