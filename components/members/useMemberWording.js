import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
import { addressOf } from '../delivery/recipientWording';

/** Gives a function that words a member as a row's `label` (their name) and `detail` (their groups). */
export function useMemberWording() {
  const { t } = useTranslation();
  const { groupName } = useGroups(useCommunity().communityId);
  return ({ displayName, email, phone, groupIds }) => ({
    label: displayName || addressOf({ email, phone }) || t('members.unnamed'),
    detail:
      groupIds.length > 0
        ? groupIds.map(groupName).filter(Boolean).join(t('common.separator'))
        : t('members.noGroup'),
  });
}
