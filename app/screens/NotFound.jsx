import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/states';

function DeadEnd({ icon, title, body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.missing')}>
      <EmptyState icon={icon} title={title} body={body}>
        <Button variant="tinted" label={t('crash.leave')} onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return <DeadEnd icon="compass" title={t('common.missingTitle')} body={t('common.missingBody')} />;
}

/** Stands in for a screen that needs a role, also one that was open when the role ended. */
export function RoleNeeded() {
  const { t } = useTranslation();
  return <DeadEnd icon="lock-closed" title={t('common.roleNeededTitle')} body={t('common.roleNeededBody')} />;
}
