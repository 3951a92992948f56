import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { childForm } from '../../domain/households';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import {
  useAddChildMutation,
  useChangeChildMutation,
  useMergeChildrenMutation,
  useRemoveChildMutation,
} from '../../store/households';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { EntryPicker } from '../directory/EntrySearch';
import { blaming, ReadingField, RecordSheet } from '../directory/RecordSheet';
import { EraseButton } from '../directory/Uncounted';
import { mergeOf, MERGING, REMOVING, useConfirmedChange } from '../directory/useConfirmedChange';
import { GroupPicker } from '../groups/GroupPicker';
import { FixedGroups } from '../members/FixedGroups';
import { useDirectoryWording } from '../members/useMemberWording';
import { Button } from '../ui/Button';
import { FormControl, FormText } from '../ui/form';
import { MenuRow } from '../ui/MenuRow';
import { useRecordForm } from '../ui/recordForm';

const MOVING = { tone: 'attention', icon: 'home' };

function MergeSheet({ child, onMerged, onClose }) {
  const { t } = useTranslation();
  const wording = useDirectoryWording();
  const merge = useConfirmedChange(useMergeChildrenMutation(), 'directory.merging', MERGING);
  const described = (entry) =>
    t('directory.described', { name: entry.name, facts: wording.children(entry).detail });

  async function mergeWith(other) {
    if (await merge({ kept: described(child), gone: described(other) }, mergeOf(child, other))) onMerged();
  }

  return (
    <EntryPicker
      list="children"
      title={t('directory.merge')}
      hint={t('directory.mergeHint', { name: child.name })}
      isOffered={({ id }) => id !== child.id}
      onChoose={mergeWith}
      onClose={onClose}
    />
  );
}

function MoveSheet({ child, onMoved, onClose }) {
  const { t } = useTranslation();
  const wording = useDirectoryWording();
  const move = useConfirmedChange(useChangeChildMutation(), 'children.moving', MOVING);
  const { id, name, revision } = child;

  async function moveTo(household) {
    const words = { name, household: wording.households(household).label };
    if (await move(words, { id, revision, householdId: household.id })) onMoved();
  }

  return (
    <EntryPicker
      list="households"
      title={t('children.move')}
      hint={t('children.moveHint', { name })}
      isOffered={(household) => household.id !== child.householdId}
      onChoose={moveTo}
      onClose={onClose}
    />
  );
}

function ChildActions({ child, isAssigned, showsHousehold, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useCommunity();
  const isOffline = useIsOffline();
  const remove = useConfirmedChange(useRemoveChildMutation(), 'children.removing', REMOVING);
  const { id, name, revision, householdId } = child;
  return (
    <View className="gap-2">
      {showsHousehold && (
        <MenuRow
          icon="home"
          tone="amber"
          label={t('households.open')}
          detail={child.householdName}
          onPress={() => navigation.navigate('Household', { householdId })}
        />
      )}
      {can.manageDirectory && (
        <>
          <MenuRow
            icon="swap-horizontal"
            tone="neutral"
            label={t('children.move')}
            disabled={isOffline}
            onPress={() => onOpen('move')}
          />
          <MenuRow
            icon="git-merge"
            tone="neutral"
            label={t('directory.merge')}
            disabled={isOffline}
            onPress={() => onOpen('merge')}
          />
        </>
      )}
      {!isAssigned && (
        <Button
          small
          variant="tinted"
          tone="danger"
          icon="person-remove"
          label={t('children.remove')}
          disabled={isOffline}
          onPress={async () => (await remove({ name }, { id, revision })) && onClose()}
        />
      )}
      {can.manageDirectory && <EraseButton list="children" entry={child} name={name} onDone={onClose} />}
    </View>
  );
}

/** Edits `child`, or adds one to `householdId`. A parent chooses among the groups that anyone can join. */
export function ChildSheet({ child, householdId, showsHousehold, onClose }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const { groups } = useGroups(communityId);
  const { groupNames } = useDirectoryWording();
  const [addChild] = useAddChildMutation();
  const [changeChild] = useChangeChildMutation();
  const [clientId] = useState(newClientId);
  const choices = groups.filter((group) => group.selfJoin || can.manageDirectory);
  const assigned = groups.filter((group) => !choices.includes(group) && child?.groupIds.includes(group.id));

  const form = useRecordForm({
    schema: childForm,
    record: child,
    valuesOf: ({ name = '', reading = '', number, groupIds = [] } = {}) => ({
      name,
      reading,
      number: String(number ?? ''),
      groupIds,
    }),
    async onSave(changes) {
      const saving = child
        ? changeChild({ communityId, id: child.id, ...changes })
        : addChild({ communityId, householdId, clientId, ...changes });
      const { name } = await saving.unwrap().catch(blaming('name', /name_taken/));
      onClose();
      showSuccess(t(child ? 'common.saved' : 'directory.added', { name }));
    },
  });
  const { control } = form;
  const [open, setOpen] = useState(null);

  if (open === 'merge') return <MergeSheet child={child} onMerged={onClose} onClose={() => setOpen(null)} />;
  if (open === 'move') return <MoveSheet child={child} onMoved={onClose} onClose={() => setOpen(null)} />;
  return (
    <RecordSheet
      form={form}
      title={t(child ? 'children.edit' : 'children.add')}
      fields={{ number: { label: t('children.number') }, groupIds: { word: groupNames } }}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('children.nameExample')}
        autoComplete="off"
        autoFocus={!child}
      />
      <ReadingField control={control} />
      <FormText
        control={control}
        name="number"
        label={t('common.optional', { label: t('children.number') })}
        inputMode="numeric"
      />
      <FixedGroups groups={assigned} label={t('profile.assigned')} hint={t('children.assignedHint')} />
      {choices.length > 0 && (
        <FormControl
          as={GroupPicker}
          control={control}
          name="groupIds"
          hideCounts
          label={t('children.groups')}
          hint={t('children.groupsHint')}
          groups={choices}
        />
      )}
      {child && (
        <ChildActions
          child={child}
          isAssigned={assigned.length > 0}
          showsHousehold={showsHousehold}
          onOpen={setOpen}
          onClose={onClose}
        />
      )}
    </RecordSheet>
  );
}
