import { useTranslation } from 'react-i18next';
import { ReadingField } from '../directory/RecordSheet';
import { GroupPicker } from '../groups/GroupPicker';
import { FormText } from '../ui/form';
import { ChangedMeanwhile } from '../ui/recordForm';
import { QueryState } from '../ui/states';
import { ChildrensGroups, FixedGroups } from './FixedGroups';

/** Takes what `useProfileForm` gives. */
export function ProfileFields({ form, edits, assigned, ofChildren, choices, query, asksReading }) {
  const { t } = useTranslation();
  return (
    <>
      <ChangedMeanwhile changes={form.changedMeanwhile} />
      <FormText
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        placeholder={t('profile.nameExample')}
        hint={t('profile.nameHint')}
        autoComplete="name"
      />
      {asksReading && <ReadingField control={form.control} />}
      <ChildrensGroups groups={ofChildren} />
      <FixedGroups groups={assigned} label={t('profile.assigned')} hint={t('profile.assignedHint')} />
      <QueryState query={query}>
        {() =>
          choices.length > 0 && (
            <GroupPicker
              hideCounts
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
