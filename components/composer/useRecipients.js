import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useAudiencePreviewInfiniteQuery } from '../../store/posts';

/** The people whom an audience holds right now: their `query`, its `counts`, and a `summary` in words. */
export function useRecipients({ audienceAll, audienceGroupIds, audienceMemberIds }) {
  const { t } = useTranslation();
  const query = useAudiencePreviewInfiniteQuery({
    communityId: useCommunity().communityId,
    ...(audienceAll
      ? { audienceAll }
      : { audienceGroupIds: [...audienceGroupIds].sort(), audienceMemberIds }),
  });
  const counts = query.currentData?.pages[0];
  const uncounted = query.isError ? 'composer.notCounted' : 'composer.counting';
  return {
    query,
    counts,
    summary: counts ? t('composer.reach', { count: counts.recipients }) : t(uncounted),
  };
}
