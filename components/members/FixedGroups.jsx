import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { Field } from '../ui/TextField';

/** Those of `groups` that an adult is in through a child, and so cannot untick. `household` may still be loading. */
export const heldThroughChildren = (groups, { groupIds, ownGroupIds }, household) =>
  groups.filter(
    ({ id }) =>
      groupIds.includes(id) &&
      (!ownGroupIds.includes(id) || household?.children.some((child) => child.groupIds.includes(id))),
  );

/** Groups that are held, and cannot be changed in this form. */
export function FixedGroups({ groups, icon = 'lock-closed', tone = 'purple', ...wording }) {
  if (groups.length === 0) return null;
  return (
    <Field {...wording}>
      <View className="flex-row flex-wrap gap-2">
        {groups.map((group) => (
          <Badge key={group.id} icon={icon} tone={tone} label={group.name} />
        ))}
      </View>
    </Field>
  );
}

export function ChildrensGroups({ groups }) {
  const { t } = useTranslation();
  const wording = { label: t('children.theirGroups'), hint: t('children.theirGroupsHint') };
  return <FixedGroups groups={groups} icon="happy" tone="amber" {...wording} />;
}
