import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useChangeGroupMutation, useCreateGroupMutation, useGroups } from '../../store/groups';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { blaming, RecordSheet } from '../directory/RecordSheet';
import { Callout } from '../ui/Callout';
import { MenuRow } from '../ui/MenuRow';
import { GroupFields } from './GroupFields';
import { GroupLeaders, LeadersSheet } from './Leaders';
import { useGroupForm } from './useGroupForm';

function GroupActions({ group, onClose, onLeaders, onArchive }) {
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
      <GroupLeaders group={group} onPress={onLeaders} />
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
  // As the sheet opened: a new group whose reply was lost must not be refused for having its own name.
  const [others] = useState(groups.filter(({ id }) => id !== group?.id));
  const [clientId] = useState(newClientId);
  const [createGroup] = useCreateGroupMutation();
  const [changeGroup] = useChangeGroupMutation();

  async function save(values, message) {
    const saving = group
      ? changeGroup({ communityId, groupId: group.id, ...values })
      : createGroup({ communityId, clientId, ...values });
    const { name } = await saving.unwrap().catch(blaming('name', /name_taken/));
    onClose();
    showSuccess(t(message, { name }));
  }

  const form = useGroupForm({
    group,
    others,
    onSubmit: (_, changes) => save(changes, group ? 'common.saved' : 'groups.created'),
  });
  const selfJoin = useWatch({ control: form.control, name: 'selfJoin' });
  const [showsLeaders, setShowsLeaders] = useState(false);

  if (showsLeaders) return <LeadersSheet group={group} onClose={() => setShowsLeaders(false)} />;
  return (
    <RecordSheet
      form={form}
      title={t(group ? 'groups.edit' : 'groups.create')}
      fields={{ selfJoin: { word: (isOpen) => t(isOpen ? 'groups.open' : 'groups.assigned') } }}
      onClose={onClose}
    >
      <GroupFields form={form} autoFocus={!group} />
      {selfJoin && group?.selfJoin === false && (
        <Callout tone="attention" icon="warning" text={t('groups.openingWarning')} />
      )}
      {group && (
        <GroupActions
          group={group}
          onClose={onClose}
          onLeaders={() => setShowsLeaders(true)}
          onArchive={() => save({ archived: true, revision: group.revision }, 'groups.wasArchived')}
        />
      )}
    </RecordSheet>
  );
}
