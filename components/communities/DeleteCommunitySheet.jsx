import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { RESTORE_DAYS } from '../../domain/communities';
import { isSameText } from '../../domain/text';
import { useDeleteCommunityMutation } from '../../store/communities';
import { membershipLost } from '../../store/communityMemory';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function DeleteCommunitySheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { communityId, community } = useCommunity();
  const [deleteCommunity] = useDeleteCommunityMutation();
  const [name, setName] = useState('');
  async function confirm() {
    await deleteCommunity({ communityId, name }).unwrap();
    dispatch(membershipLost(communityId));
    showSuccess(t('settings.deleted'));
  }
  return (
    <Sheet
      title={t('settings.delete')}
      onClose={onClose}
      footer={
        <Button
          tone="danger"
          label={t('settings.confirmDelete')}
          disabled={!isSameText(name, community.name)}
          onPress={confirm}
        />
      }
    >
      <Callout tone="danger" icon="warning" text={t('settings.deleteWarning', { days: RESTORE_DAYS })} />
      <TextField
        label={t('settings.typeName', { name: community.name })}
        value={name}
        onChangeText={setName}
        autoCorrect={false}
      />
    </Sheet>
  );
}
