import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupPicker } from '../groups/GroupPicker';
import { Badge } from '../ui/Badge';
import { FormText } from '../ui/form';
import { QueryState } from '../ui/states';
import { Field } from '../ui/TextField';

/** Takes what `useProfileForm` gives. */
export function ProfileFields({ form, edits, assigned, choices, query }) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        placeholder={t('profile.nameExample')}
        hint={t('profile.nameHint')}
        autoComplete="name"
      />
      {assigned.length > 0 && (
        <Field label={t('profile.assigned')} hint={t('profile.assignedHint')}>
          <View className="flex-row flex-wrap gap-2">
            {assigned.map((group) => (
              <Badge key={group.id} icon="lock-closed" tone="purple" label={group.name} />
            ))}
          </View>
        </Field>
      )}
      <QueryState query={query}>
        {() =>
          choices.length > 0 && (
            <GroupPicker
              label={t('profile.groups')}
              hint={t('profile.groupsHint')}
              groups={choices}
              value={edits.groupIds}
              onChange={edits.choose}
            />
          )
        }
      </QueryState>
    </>
  );
}
