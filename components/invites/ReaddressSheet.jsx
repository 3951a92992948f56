import { useTranslation } from 'react-i18next';
import { readdressInput } from '../../domain/invites';
import { asDialled } from '../../domain/text';
import { useIsOffline } from '../../store/connection';
import { useReaddressInviteMutation } from '../../store/invites';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { FormSheet, useSchemaForm } from '../ui/form';
import { DestinationField } from './DestinationField';

export function ReaddressSheet({ invite: { id, communityId, destination }, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [readdress] = useReaddressInviteMutation();
  const { control, submit, busy } = useSchemaForm({
    schema: readdressInput,
    defaultValues: { destination: asDialled(destination) },
    async onSubmit(values) {
      await readdress({ communityId, id, ...values }).unwrap();
      onClose();
      showSuccess(t('invites.sent'));
    },
  });
  return (
    <FormSheet
      control={control}
      title={t('invites.readdress')}
      onClose={onClose}
      footer={
        <Button
          icon="paper-plane"
          label={t('invites.send')}
          busy={busy}
          disabled={isOffline}
          onPress={submit}
        />
      }
    >
      <DestinationField control={control} />
    </FormSheet>
  );
}
