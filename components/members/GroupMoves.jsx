import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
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

/** What saving `change` would do. */
export function PendingMoves({ change: { addGroupIds, removeGroupIds } }) {
  const { groupName } = useGroups(useCommunity().communityId);
  return (
    <GroupMoves
      joinedGroups={addGroupIds.map(groupName)}
      leftGroups={removeGroupIds.map(groupName)}
      numberOfLines={2}
    />
  );
}
