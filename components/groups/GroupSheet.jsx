import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { groupForm } from '../../domain/groups';
import { useIsOffline } from '../../store/connection';
import { useChangeGroupMutation, useCreateGroupMutation } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormControl, FormText, useSchemaForm } from '../ui/form';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { Field } from '../ui/TextField';

function KindChoice({ value, onChange, error, wasAssigned }) {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.selfJoin')} error={error && t('groups.chooseKind')}>
      <View role="radiogroup" aria-label={t('fields.selfJoin')} className="gap-2">
        <ChoiceRow
          label={t('groups.open')}
          detail={t('groups.openDetail')}
          checked={value === true}
          onPress={() => onChange(true)}
        />
        <ChoiceRow
          label={t('groups.assigned')}
          detail={t('groups.assignedDetail')}
          checked={value === false}
          onPress={() => onChange(false)}
        />
      </View>
      {wasAssigned && value && <Callout tone="attention" icon="warning" text={t('groups.openingWarning')} />}
    </Field>
  );
}

function GroupActions({ group, onClose, onArchive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function showMembers() {
    onClose();
    navigation.navigate('Members', { groupId: group.id });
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
        onPress={onArchive}
      />
    </View>
  );
}

/** Edits `group`, or creates one without it. */
export function GroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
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

  const form = useSchemaForm({
    schema: groupForm,
    defaultValues: { name: group?.name ?? '', selfJoin: group?.selfJoin },
    onSubmit: (values) => save(values, group ? 'common.saved' : 'groups.created'),
  });

  return (
    <Sheet
      title={t(group ? 'groups.edit' : 'groups.create')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.busy} disabled={isOffline} onPress={form.submit} />}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.nameExample')}
      />
      <FormControl
        as={KindChoice}
        control={form.control}
        name="selfJoin"
        wasAssigned={group?.selfJoin === false}
      />
      {group && (
        <GroupActions
          group={group}
          onClose={onClose}
          onArchive={() => save({ archived: true }, 'groups.wasArchived')}
        />
      )}
    </Sheet>
  );
}
