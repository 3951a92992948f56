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
import { showSuccess } from '../../../utils/toast';

export function Register({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isBarred = useRegistrationQuery().data?.allowed === false;
  const [register] = useRegisterCommunityMutation();
  const [clientId] = useState(newClientId);
  const starterFor = useStarterPlans();
  const { control, submit, busy } = useSchemaForm({
    schema: registration,
    defaultValues: { name: '', type: '' },
    async onSubmit(values) {
      const { groups } = starterFor(values.type);
      const community = await register({ ...values, groups, clientId }).unwrap();
      navigation.replace('Community', { communityId: community.id });
      showSuccess(t('register.done', { name: community.name }));
    },
  });
  const { name, type } = useWatch({ control });
  const starter = type === '' ? null : starterFor(type);
  useLeaveGuard(name !== '');

  return (
    <Screen
      title={t('register.title')}
      footer={
        <>
          {starter?.groups.length > 0 && (
            <Text variant="caption" className="text-center">
              {t('starter.summary', { count: starter.groups.length })}
            </Text>
          )}
          <Button
            label={t('register.submit')}
            busy={busy}
            disabled={isOffline || isBarred}
            onPress={submit}
          />
        </>
      }
    >
      {isBarred && <Callout tone="attention" text={t('errors.registration_limited')} />}
      <CommunityFields control={control} hint={t('register.hint')} autoFocus={!isBarred} />
      {starter && <StarterGroups {...starter} />}
    </Screen>
  );
}
