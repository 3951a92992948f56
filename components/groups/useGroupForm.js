import { useTranslation } from 'react-i18next';
import { groupForm, groupName } from '../../domain/groups';
import { isSameText } from '../../domain/text';
import { useRecordForm } from '../ui/recordForm';

/** A form for `group`'s name and kind. A name that one of `others` has is refused beside its field. */
export function useGroupForm({ group, others, onSubmit }) {
  const { t } = useTranslation();
  return useRecordForm({
    schema: groupForm.extend({
      name: groupName.refine((name) => !others.some((other) => isSameText(other.name, name)), {
        error: ({ input }) => t('errors.group_name_taken', { name: input }),
      }),
    }),
    record: group,
    valuesOf: ({ name = '', selfJoin } = {}) => ({ name, selfJoin }),
    onSave: async (changes, values) => void (await onSubmit(values, changes)),
  });
}
