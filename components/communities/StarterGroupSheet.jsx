import { useTranslation } from 'react-i18next';
import { GroupFields } from '../groups/GroupFields';
import { useGroupForm } from '../groups/useGroupForm';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form';

/** Edits a group that is not saved yet. `onSave` gets it, or null to remove it. */
export function StarterGroupSheet({ group, others, onSave, onClose }) {
  const { t } = useTranslation();
  const isNew = group.name === '';
  const form = useGroupForm({ group, others, onSubmit: onSave });
  return (
    <FormSheet
      control={form.control}
      title={t(isNew ? 'starter.add' : 'groups.edit')}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={form.submit} />}
    >
      <GroupFields form={form} autoFocus={isNew} />
      {!isNew && (
        <Button
          small
          variant="tinted"
          tone="danger"
          icon="trash"
          label={t('starter.remove')}
          onPress={() => onSave(null)}
        />
      )}
    </FormSheet>
  );
}
