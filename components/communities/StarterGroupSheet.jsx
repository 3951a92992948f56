import { useTranslation } from 'react-i18next';
import { groupInput } from '../../domain/groups';
import { isSameText } from '../../domain/text';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl, FormText, useSchemaForm } from '../ui/form';
import { Sheet } from '../ui/Sheet';

/** Edits a group that is not saved yet. `onSave` gets it, or null to remove it. */
export function StarterGroupSheet({ group, others, onSave, onClose }) {
  const { t } = useTranslation();
  const isNew = group.name === '';
  const { control, submit } = useSchemaForm({
    schema: groupInput.refine(({ name }) => !others.some((other) => isSameText(other.name, name)), {
      path: ['name'],
      error: ({ input }) => t('errors.group_name_taken', { name: input.name }),
    }),
    defaultValues: group,
    onSubmit: onSave,
  });
  return (
    <Sheet
      title={t(isNew ? 'starter.add' : 'starter.edit')}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={submit} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('starter.name')}
        autoFocus={isNew}
        onSubmitEditing={submit}
      />
      <FormControl
        as={Toggle}
        control={control}
        name="selfJoin"
        label={t('starter.selfJoin')}
        detail={t('starter.selfJoinDetail')}
      />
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
    </Sheet>
  );
}
