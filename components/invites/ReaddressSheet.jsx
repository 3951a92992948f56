import { useTranslation } from 'react-i18next';
import { readdressInput } from '../../domain/invites';
import { asDialled } from '../../domain/text';
import { useReaddressInviteMutation } from '../../store/invites';
import { showSuccess } from '../../utils/toast';
import { useSchemaForm } from '../ui/form';
import { SendingSheet } from './SendingSheet';

export function ReaddressSheet({ invite: { id, communityId, destination }, onClose }) {
  const { t } = useTranslation();
  const [readdress] = useReaddressInviteMutation();
  const form = useSchemaForm({
    schema: readdressInput,
    defaultValues: { destination: asDialled(destination) },
    async onSubmit(values) {
      await readdress({ communityId, id, ...values }).unwrap();
      onClose();
      showSuccess(t('invites.sent'));
    },
  });
  return <SendingSheet form={form} title={t('invites.readdress')} onClose={onClose} />;
}
