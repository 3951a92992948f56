import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
import { addressOf } from '../delivery/recipientWording';

/** Gives functions that word the directory's entries. None of them gives an empty name. */
export function useDirectoryWording() {
  const { t } = useTranslation();
  const { groupName } = useGroups(useCommunity().communityId);
  const listOf = (words) => words.filter(Boolean).join(t('common.separator'));
  const nameOf = ({ displayName, email, phone }) =>
    displayName || addressOf({ email, phone }) || t('members.unnamed');
  const groupNames = (groupIds) => listOf(groupIds.map(groupName));
  const groupsOrNone = (groupIds) => (groupIds.length > 0 ? groupNames(groupIds) : t('members.noGroup'));
  const childInClass = ({ name, groupIds }) =>
    groupIds.length > 0 ? t('households.childIn', { name, groups: groupNames(groupIds) }) : name;

  return {
    listOf,
    nameOf,
    groupNames,
    // Each of these gives a row's `label` and `detail`.
    members: (member) => ({ label: nameOf(member), detail: groupsOrNone(member.groupIds) }),
    households: ({ ownName, number, members, children }) => ({
      label: [number, ownName || t('households.nameAfter', { name: nameOf(members[0]) })].join(' ').trim(),
      detail: listOf([...members.map(nameOf), ...children.map(childInClass)]),
    }),
    children: ({ name, number, groupIds, householdName }) => ({
      label: name,
      detail: [groupsOrNone(groupIds), number && t('children.numbered', { number }), householdName]
        .filter(Boolean)
        .join(' · '),
    }),
  };
}

/** Gives a function that words a member as a row's `label` (their name) and `detail` (their groups). */
export const useMemberWording = () => useDirectoryWording().members;
