import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { text } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { memberForm } from '../../domain/members';
import { asDialled } from '../../domain/text';
import { useGroups } from '../../store/groups';
import { useExtraColumnsQuery } from '../../store/households';
import { useAddMemberMutation, useChangeMemberMutation } from '../../store/members';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { blaming, ReadingField, RecordSheet } from '../directory/RecordSheet';
import { GroupPicker } from '../groups/GroupPicker';
import { DestinationField } from '../invites/DestinationField';
import { FormControl, FormText } from '../ui/form';
import { useRecordForm } from '../ui/recordForm';
import { Sheet } from '../ui/Sheet';
import { QueryState } from '../ui/states';
import { Field } from '../ui/TextField';

const asTyped = (destination) =>
  destination?.startsWith('+') ? asDialled(destination) : (destination ?? '');

// Each extra column is a field of its own, named by its id, so that a save sends only the values that were edited.
function PersonForm({ member, householdId, groupId, columns, title, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups } = useGroups(communityId);
  const [addMember] = useAddMemberMutation();
  const [changeMember] = useChangeMemberMutation();
  const [clientId] = useState(newClientId);
  const byColumn = (valueOf) => Object.fromEntries(columns.map((column) => [column.id, valueOf(column)]));

  const form = useRecordForm({
    schema: memberForm.omit({ extraValues: true }).extend(byColumn(() => text(LIMITS.extraValue))),
    record: member,
    valuesOf: ({ displayName = '', reading = '', destination, extraValues = {} } = {}) => ({
      displayName,
      reading,
      destination: asTyped(destination),
      groupIds: groupId ? [groupId] : [],
      ...byColumn(({ id }) => extraValues[id] ?? ''),
    }),
    async onSave({ displayName, reading, destination, groupIds, revision, ...extraValues }) {
      const fields = { communityId, displayName, reading, destination, extraValues };
      const saving = member
        ? changeMember({ ...fields, id: member.id, revision })
        : addMember({ ...fields, groupIds, householdId, clientId });
      const saved = await saving.unwrap().catch(blaming('destination', /destination|phone|contact/));
      const isInvited =
        Boolean(destination) && saved.reach === 'invited' && saved.inviteId !== member?.inviteId;
      onClose();
      showSuccess(
        t(`directory.${member ? 'saved' : 'added'}${isInvited ? 'AndInvited' : ''}`, {
          name: saved.displayName,
        }),
      );
    },
  });
  const { control } = form;

  return (
    <RecordSheet
      form={form}
      title={title}
      fields={{
        displayName: { label: t('fields.name') },
        destination: { label: t('directory.contact') },
        ...byColumn(({ name }) => ({ label: name })),
      }}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('fields.name')}
        placeholder={t('profile.nameExample')}
        autoComplete="off"
        autoFocus={!member}
      />
      <ReadingField control={control} />
      {!member?.userId && (
        <Field hint={t(member?.destination ? 'directory.newContactHint' : 'directory.contactHint')}>
          <DestinationField control={control} />
        </Field>
      )}
      {columns.map(({ id, name }) => (
        <FormText key={id} control={control} name={id} label={name} autoComplete="off" />
      ))}
      {!member && groups.length > 0 && (
        <FormControl
          as={GroupPicker}
          control={control}
          name="groupIds"
          label={t('fields.groupIds')}
          groups={groups}
        />
      )}
    </RecordSheet>
  );
}

/** Edits `member`'s details, or without one lists a person: in `householdId` and with `groupId` ticked, if given. */
export function PersonSheet(props) {
  const { t } = useTranslation();
  const query = useExtraColumnsQuery({ communityId: useCommunity().communityId });
  const title = t(props.member ? 'directory.editPerson' : 'directory.addPerson');
  if (query.currentData) return <PersonForm {...props} title={title} columns={query.currentData.items} />;
  return (
    <Sheet title={title} onClose={props.onClose}>
      <QueryState query={query} />
    </Sheet>
  );
}
