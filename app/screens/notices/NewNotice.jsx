import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TargetField } from '../../../components/notices/TargetField';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { FormControl, FormText, useSchemaForm } from '../../../components/ui/form';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { Field } from '../../../components/ui/TextField';
import { useLeaveGuard } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { noticeInput, REASONS } from '../../../domain/notices';
import { todayIn } from '../../../domain/time';
import { useIsOffline } from '../../../store/connection';
import { useSendNoticeMutation } from '../../../store/notices';
import { newClientId } from '../../../utils/clientId';
import { showSuccess } from '../../../utils/toast';

export function NewNotice({ navigation }) {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const isOffline = useIsOffline();
  const [sendNotice] = useSendNoticeMutation();
  const [clientId, setClientId] = useState(newClientId);

  async function send(notice) {
    const { error } = await sendNotice({ communityId, ...notice, clientId });
    // Once the sender knows that an earlier try arrived, sending again means a second notice.
    if (error?.code === 'notice_already_sent') setClientId(newClientId());
    if (error) throw error;
    showSuccess(t('notices.sent'));
    navigation.popTo('Tabs', { screen: 'Contact' });
  }

  const { control, submit, busy } = useSchemaForm({
    schema: noticeInput,
    defaultValues: {
      reason: REASONS[0],
      childId: null,
      targetName: '',
      date: todayIn(community.timeZone),
      time: '',
      note: '',
    },
    onSubmit: send,
  });
  useLeaveGuard(useFormState({ control }).isDirty);
  const optional = (name) => t('common.optional', { label: t(`fields.${name}`) });

  return (
    <Screen
      title={t('notices.writeTitle')}
      footer={
        <Button
          icon="paper-plane"
          label={t('notices.send')}
          busy={busy}
          disabled={isOffline}
          onPress={submit}
        />
      }
    >
      <Field label={t('fields.reason')}>
        <FormControl
          as={Pills}
          wrap
          control={control}
          name="reason"
          label={t('fields.reason')}
          options={REASONS.map((value) => ({ value, label: t(`notices.reasons.${value}`) }))}
        />
      </Field>
      <TargetField control={control} />
      <FormControl as={DateField} control={control} name="date" label={t('fields.date')} />
      <FormControl
        as={DateField}
        optional
        mode="time"
        control={control}
        name="time"
        label={optional('time')}
      />
      <FormText
        multiline
        control={control}
        name="note"
        label={optional('note')}
        hint={t('notices.privacy')}
      />
    </Screen>
  );
}
