import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';

/** Words an audience, naming at `most` that many groups, in the community's order. */
export function useAudienceName({ audienceAll, audienceGroupIds, toChosenPeople }, most = Infinity) {
  const { t } = useTranslation();
  const groups = useGroups(useCommunity().communityId).query.currentData ?? [];
  if (audienceAll) return t('posts.everyone');
  const chosen = groups.filter(({ id }) => audienceGroupIds.includes(id)).map(({ name }) => name);
  const names = chosen.slice(0, most).join(t('common.separator'));
  const groupNames =
    chosen.length > most ? t('posts.andMore', { names, count: chosen.length - most }) : names;
  return [groupNames, toChosenPeople && t('posts.chosenPeople')].filter(Boolean).join(t('common.separator'));
}
