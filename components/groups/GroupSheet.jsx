import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useChangeGroupMutation, useCreateGroupMutation, useGroups } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormSheet } from '../ui/form';
import { MenuRow } from '../ui/MenuRow';
import { GroupFields } from './GroupFields';
import { useGroupForm } from './useGroupForm';

function GroupActions({ group, onClose, onArchive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  function showMembers() {
    onClose();
    navigation.navigate('Members', { groupId: group.id });
  }

  async function archive() {
    const isSure = await confirm({
      title: t('groups.archiveTitle', { name: group.name }),
      body: t('groups.archiveBody'),
      confirmLabel: t('groups.archive'),
      tone: 'attention',
      icon: 'archive',
    });
    if (isSure) await onArchive();
  }

  return (
    <View className="gap-2">
      <MenuRow
        icon="people"
        label={t('groups.showMembers', { number: group.memberCount })}
        onPress={showMembers}
      />
      <MenuRow
        icon="archive"
        tone="attention"
        label={t('groups.archive')}
        detail={t('groups.archiveDetail')}
        disabled={isOffline}
        onPress={archive}
      />
    </View>
  );
}

/** Edits `group`, or creates one without it. */
export function GroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [createGroup] = useCreateGroupMutation();
  const [changeGroup] = useChangeGroupMutation();

  async function save(values, message) {
    const saving = group
      ? changeGroup({ communityId, groupId: group.id, ...values })
      : createGroup({ communityId, ...values });
    const { name } = await saving.unwrap();
    onClose();
    showSuccess(t(message, { name }));
  }

  const form = useGroupForm({
    group,
    others: groups.filter(({ id }) => id !== group?.id),
    onSubmit: (_, changes) => save(changes, group ? 'common.saved' : 'groups.created'),
  });
  const selfJoin = useWatch({ control: form.control, name: 'selfJoin' });

  return (
    <FormSheet
      control={form.control}
      title={t(group ? 'groups.edit' : 'groups.create')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.busy} disabled={isOffline} onPress={form.submit} />}
    >
      <GroupFields form={form} autoFocus={!group} />
      {selfJoin && group?.selfJoin === false && (
        <Callout tone="attention" icon="warning" text={t('groups.openingWarning')} />
      )}
      {group && (
        <GroupActions
          group={group}
          onClose={onClose}
          onArchive={() => save({ archived: true }, 'groups.wasArchived')}
        />
      )}
    </FormSheet>
  );
}
