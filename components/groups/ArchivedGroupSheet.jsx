import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useChangeGroupMutation, useGroups } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { RecordSheet } from '../directory/RecordSheet';
import { Callout } from '../ui/Callout';
import { FormText } from '../ui/form';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { useGroupForm } from './useGroupForm';

/** Leads to who was in a group, and restores it, under another name if this year's has taken its own. */
export function ArchivedGroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { communityId } = useCommunity();
  const [changeGroup] = useChangeGroupMutation();
  const form = useGroupForm({
    group,
    others: useGroups(communityId).groups,
    async onSubmit({ name }, changes) {
      await changeGroup({ communityId, groupId: group.id, ...changes, archived: false }).unwrap();
      onClose();
      showSuccess(t('groups.wasRestored', { name }));
    },
  });

  function showMembers() {
    onClose();
    navigation.navigate('Members', { groupId: group.id });
  }

  return (
    <RecordSheet form={form} title={group.name} saveLabel={t('groups.restore')} onClose={onClose}>
      <MenuRow icon="people" label={t('directory.formerMembers')} onPress={showMembers} />
      <Text>{t('groups.restoreBody', { count: group.memberCount })}</Text>
      {group.selfJoin && <Callout tone="attention" icon="warning" text={t('groups.openingWarning')} />}
      <FormText
        control={form.control}
        name="name"
        label={t('groups.name')}
        hint={t('groups.restoreNameHint')}
      />
    </RecordSheet>
  );
}
