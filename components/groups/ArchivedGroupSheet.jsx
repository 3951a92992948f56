import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useChangeGroupMutation, useGroups } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormText } from '../ui/form';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useGroupForm } from './useGroupForm';

/** Restores a group, under another name if this year's has taken its own. */
export function ArchivedGroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const [changeGroup] = useChangeGroupMutation();
  const form = useGroupForm({
    group,
    others: useGroups(communityId).groups,
    async onSubmit({ name }) {
      await changeGroup({ communityId, groupId: group.id, name, archived: false }).unwrap();
      onClose();
      showSuccess(t('groups.wasRestored', { name }));
    },
  });
  return (
    <Sheet
      title={group.name}
      onClose={onClose}
      footer={
        <Button label={t('groups.restore')} busy={form.busy} disabled={isOffline} onPress={form.submit} />
      }
    >
      <Text>{t('groups.restoreBody', { count: group.memberCount })}</Text>
      {group.selfJoin && <Callout tone="attention" icon="warning" text={t('groups.openingWarning')} />}
      <FormText
        control={form.control}
        name="name"
        label={t('groups.name')}
        hint={t('groups.restoreNameHint')}
      />
    </Sheet>
  );
}
