import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { householdForm } from '../../domain/households';
import { useIsOffline } from '../../store/connection';
import {
  useChangeHouseholdMutation,
  useFormHouseholdMutation,
  useJoinHouseholdsMutation,
} from '../../store/households';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { toggled } from '../../utils/toggled';
import { EntryPicker } from '../directory/EntrySearch';
import { RecordSheet } from '../directory/RecordSheet';
import { mergeOf, MERGING, useConfirmedChange } from '../directory/useConfirmedChange';
import { useDirectoryWording } from '../members/useMemberWording';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormText } from '../ui/form';
import { useRecordForm } from '../ui/recordForm';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function HouseholdNameSheet({ household, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const [changeHousehold] = useChangeHouseholdMutation();
  const form = useRecordForm({
    schema: householdForm,
    record: household,
    valuesOf: ({ ownName, number }) => ({ ownName, number }),
    async onSave(changes) {
      await changeHousehold({ communityId, id: household.id, ...changes }).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  const fields = { ownName: { label: t('households.name') }, number: { label: t('households.number') } };
  return (
    <RecordSheet form={form} title={t('households.edit')} fields={fields} onClose={onClose}>
      <FormText control={form.control} name="ownName" {...fields.ownName} hint={t('households.nameHint')} />
      <FormText control={form.control} name="number" {...fields.number} hint={t('households.numberHint')} />
    </RecordSheet>
  );
}

export function JoinSheet({ household, onClose }) {
  const { t } = useTranslation();
  const wording = useDirectoryWording();
  const join = useConfirmedChange(useJoinHouseholdsMutation(), 'households.joining', MERGING);

  async function joinWith(other) {
    const [one, another] = [household, other].map((each) => wording.households(each).detail);
    if (await join({ one, another }, mergeOf(household, other))) onClose();
  }

  return (
    <EntryPicker
      list="households"
      title={t('households.join')}
      hint={t('households.joinHint')}
      isOffered={({ id }) => id !== household.id}
      onChoose={joinWith}
      onClose={onClose}
    />
  );
}

export function SplitSheet({ household, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { nameOf } = useDirectoryWording();
  const isOffline = useIsOffline();
  const [formHousehold] = useFormHouseholdMutation();
  const [clientId] = useState(newClientId);
  const [tickedIds, setTickedIds] = useState([]);
  const [membershipIds, childIds] = [household.members, household.children].map((entries) =>
    entries.map(({ id }) => id).filter((id) => tickedIds.includes(id)),
  );
  const leavesAdultsInBoth = membershipIds.length > 0 && membershipIds.length < household.members.length;

  async function split() {
    const shown = { fromId: household.id, fromRevision: household.revision };
    await formHousehold({ communityId, membershipIds, childIds, clientId, ...shown }).unwrap();
    onClose();
    showSuccess(t('households.wasSplit'));
  }

  const rowOf = (id, label) => (
    <ChoiceRow
      key={id}
      multiple
      label={label}
      checked={tickedIds.includes(id)}
      onPress={() => setTickedIds(toggled(tickedIds, id))}
    />
  );

  return (
    <Sheet
      title={t('households.split')}
      onClose={onClose}
      footer={
        <Button
          label={t('households.splitOff')}
          disabled={isOffline || !leavesAdultsInBoth}
          onPress={split}
        />
      }
    >
      <Text>{t('households.splitHint')}</Text>
      <Section title={t('households.adults')}>
        {household.members.map((adult) => rowOf(adult.id, nameOf(adult)))}
      </Section>
      {household.children.length > 0 && (
        <Section title={t('fields.childIds')}>
          {household.children.map(({ id, name }) => rowOf(id, name))}
        </Section>
      )}
      <Text variant="caption">{t('households.splitAnswers')}</Text>
    </Sheet>
  );
}
