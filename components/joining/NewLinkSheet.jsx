import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { useCreateJoinLinkMutation } from '../../store/joining';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Field } from '../ui/TextField';

export function NewLinkSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [groupId, setGroupId] = useState(null);
  const [createLink] = useCreateJoinLinkMutation();
  const create = () => createLink({ communityId, groupId }).unwrap().then(onCreated);
  const options = [
    { value: null, label: t('joinLinks.whole') },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Sheet
      title={t('joinLinks.create')}
      onClose={onClose}
      footer={<Button label={t('joinLinks.confirmCreate')} disabled={isOffline} onPress={create} />}
    >
      <Field label={t('joinLinks.target')} hint={groups.length > 0 && t('joinLinks.groupHint')}>
        <Pills wrap label={t('joinLinks.target')} options={options} value={groupId} onChange={setGroupId} />
      </Field>
    </Sheet>
  );
}
