import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { inviteInput } from '../../domain/invites';
import { ROLES } from '../../domain/members';
import { useGroups } from '../../store/groups';
import { useInviteMutation } from '../../store/invites';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { GroupPicker } from '../groups/GroupPicker';
import { useSending } from '../sending/useSending';
import { FormControl, FormText, useSchemaForm } from '../ui/form';
import { Pills } from '../ui/Pills';
import { Field } from '../ui/TextField';
import { SendingSheet } from './SendingSheet';

const BLANK = { destination: '', role: 'member', displayName: '', groupIds: [] };

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const { wouldWait } = useSending();
  const [invite] = useInviteMutation();
  const [clientId] = useState(newClientId);
  const form = useSchemaForm({
    schema: inviteInput,
    defaultValues: BLANK,
    async onSubmit(values) {
      const { alreadyMember, channel } = await invite({ communityId, ...values, clientId }).unwrap();
      onClose();
      const outcome = wouldWait(channel) ? 'sending.inviteWaits' : 'invites.sent';
      showSuccess(t(alreadyMember ? 'invites.sentToMember' : outcome));
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const optional = (key) => t('common.optional', { label: t(key) });

  return (
    <SendingSheet form={form} title={t('invites.one')} onClose={onClose}>
      <Field label={t('fields.role')} hint={role === 'admin' && t('invites.adminHint')}>
        <FormControl
          as={Pills}
          wrap
          control={control}
          name="role"
          label={t('fields.role')}
          options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        />
      </Field>
      <FormText control={control} name="displayName" label={optional('fields.name')} autoComplete="off" />
      {groups.length > 0 && (
        <FormControl
          as={GroupPicker}
          control={control}
          name="groupIds"
          label={optional('fields.groupIds')}
          groups={groups}
        />
      )}
    </SendingSheet>
  );
}
