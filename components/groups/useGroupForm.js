import { useTranslation } from 'react-i18next';
import { groupForm, groupName } from '../../domain/groups';
import { isSameText } from '../../domain/text';
import { useSchemaForm } from '../ui/form';
import { useFollowSaved } from '../ui/useFollowSaved';

/** A form for `group`'s name and kind. A name that one of `others` has is refused beside its field. */
export function useGroupForm({ group, others, onSubmit }) {
  const { t } = useTranslation();
  const saved = { name: group?.name ?? '', selfJoin: group?.selfJoin };
  const form = useSchemaForm({
    schema: groupForm.extend({
      name: groupName.refine((name) => !others.some((other) => isSameText(other.name, name)), {
        error: ({ input }) => t('errors.group_name_taken', { name: input }),
      }),
    }),
    defaultValues: saved,
    onSubmit,
  });
  useFollowSaved(form, saved);
  return form;
}
