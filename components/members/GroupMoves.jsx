import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

/** A line for the names of groups joined, and one for those left. */
export function GroupMoves({ joinedGroups, leftGroups, numberOfLines }) {
  const { t } = useTranslation();
  const line = (names, wording, colour) =>
    names?.length > 0 && (
      <Text variant="label" colour={colour} numberOfLines={numberOfLines}>
        {t(wording, { names: names.join(t('common.separator')) })}
      </Text>
    );
  return (
    <>
      {line(joinedGroups, 'members.joinedGroups', 'success-ink')}
      {line(leftGroups, 'members.leftGroups', 'danger-ink')}
    </>
  );
}
