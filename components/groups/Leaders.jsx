import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { groupChange } from '../../domain/groups';
import { memberChange } from '../../domain/members';
import { useChangeGroupMutation, useGroups } from '../../store/groups';
import { useChangeMemberMutation } from '../../store/members';
import { showSuccess } from '../../utils/toast';
import { toggled } from '../../utils/toggled';
import { EntrySearch } from '../directory/EntrySearch';
import { RecordSheet } from '../directory/RecordSheet';
import { useDirectoryWording } from '../members/useMemberWording';
import { FormControl } from '../ui/form';
import { MenuRow } from '../ui/MenuRow';
import { useRecordForm } from '../ui/recordForm';
import { Text } from '../ui/Text';
import { GroupPicker } from './GroupPicker';

/** The form for one field of ids on a group or a member, which `change` saves. */
function useLeadingForm({ schema, record, name, change, onClose }) {
  const { t } = useTranslation();
  return useRecordForm({
    schema,
    record,
    valuesOf: (saved) => ({ [name]: saved[name] }),
    async onSave(changes) {
      await change(changes).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
}

export function LeadersSheet({ group, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { listOf, nameOf } = useDirectoryWording();
  const [changeGroup] = useChangeGroupMutation();
  const form = useLeadingForm({
    schema: groupChange,
    record: group,
    name: 'leaderIds',
    change: (changes) => changeGroup({ communityId, groupId: group.id, ...changes }),
    onClose,
  });
  const { value, onChange } = useController({ control: form.control, name: 'leaderIds' }).field;
  // Whoever has been in the form, so that a leader removed meanwhile can still be named.
  const [seen, setSeen] = useState(group.leaders);
  const known = [...group.leaders, ...seen];
  const namesOf = (ids) => listOf(ids.map((id) => nameOf(known.find((person) => person.id === id) ?? {})));

  function toggle(member) {
    setSeen([...seen, member]);
    onChange(toggled(value, member.id));
  }

  return (
    <RecordSheet
      form={form}
      title={t('leaders.of', { name: group.name })}
      fields={{ leaderIds: { word: namesOf } }}
      onClose={onClose}
    >
      <Text variant="caption">{t('leaders.powers')}</Text>
      <Text variant="label" colour="accent-ink">
        {t('groups.chosen', { names: namesOf(value) || t('leaders.none') })}
      </Text>
      <EntrySearch
        list="members"
        filterFor={(search) => ({ reach: 'account', groupId: search ? undefined : group.id })}
        rowProps={(member) => ({ checked: value.includes(member.id), onPress: () => toggle(member) })}
      />
      <Text variant="caption">{t('leaders.searchHint')}</Text>
    </RecordSheet>
  );
}

function GroupsLedSheet({ member, name, groups, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groupNames } = useDirectoryWording();
  const [changeMember] = useChangeMemberMutation();
  const form = useLeadingForm({
    schema: memberChange,
    record: member,
    name: 'leadsGroupIds',
    change: (changes) => changeMember({ communityId, id: member.id, ...changes }),
    onClose,
  });
  return (
    <RecordSheet form={form} title={name} fields={{ leadsGroupIds: { word: groupNames } }} onClose={onClose}>
      <Text variant="caption">{t('leaders.powers')}</Text>
      <FormControl
        as={GroupPicker}
        control={form.control}
        name="leadsGroupIds"
        label={t('fields.leadsGroupIds')}
        hint={t('leaders.joinsGroup')}
        groups={groups}
      />
    </RecordSheet>
  );
}

function LeadingRow({ names, ...props }) {
  const { t } = useTranslation();
  return <MenuRow icon="flag" tone="success" detail={names || t('leaders.none')} {...props} />;
}

/** Names a group's leaders, and leads to their `LeadersSheet`. */
export function GroupLeaders({ group, onPress }) {
  const { t } = useTranslation();
  const { listOf, nameOf } = useDirectoryWording();
  return (
    <LeadingRow label={t('fields.leaderIds')} names={listOf(group.leaders.map(nameOf))} onPress={onPress} />
  );
}

/** Names the groups that a member leads, and lets an administrator tick them. */
export function GroupsLed({ member, name }) {
  const { t } = useTranslation();
  const { groups } = useGroups(useCommunity().communityId);
  const { groupNames } = useDirectoryWording();
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length === 0) return null;
  return (
    <>
      <LeadingRow
        label={t('fields.leadsGroupIds')}
        names={groupNames(member.leadsGroupIds)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupsLedSheet member={member} name={name} groups={groups} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
