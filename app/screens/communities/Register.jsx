import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CommunityFields } from '../../../components/communities/CommunityFields';
import { StarterGroups } from '../../../components/communities/StarterGroups';
import { useStarterPlans } from '../../../components/communities/useStarterPlans';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { useSchemaForm } from '../../../components/ui/form';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { registration } from '../../../domain/communities';
import { useRegisterCommunityMutation, useRegistrationQuery } from '../../../store/communities';
import { useIsOffline } from '../../../store/connection';
import { newClientId } from '../../../utils/clientId';

export function Register({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isBarred = useRegistrationQuery().data?.allowed === false;
  const [register] = useRegisterCommunityMutation();
  const [clientId] = useState(newClientId);
  const planFor = useStarterPlans();
  const { control, submit, busy } = useSchemaForm({
    schema: registration,
    defaultValues: { name: '', type: '' },
    async onSubmit(values) {
      const { id } = await register({ ...values, groups: planFor(values.type).groups, clientId }).unwrap();
      navigation.replace('Community', { communityId: id });
    },
  });
  const { name, type } = useWatch({ control });
  useLeaveGuard(name !== '');

  return (
    <Screen
      title={t('register.title')}
      footer={
        <Button label={t('register.submit')} busy={busy} disabled={isOffline || isBarred} onPress={submit} />
      }
    >
      {isBarred ? (
        <Callout tone="attention" text={t('errors.registration_limited')} />
      ) : (
        <Text colour="quiet">{t('register.lead')}</Text>
      )}
      <CommunityFields control={control} autoFocus />
      {type !== '' && <StarterGroups plan={planFor(type)} />}
    </Screen>
  );
}
