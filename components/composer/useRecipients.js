import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useAudiencePreviewInfiniteQuery } from '../../store/posts';

/** The audience that the composer's form holds. */
export function useAudience(control) {
  const [audienceAll, audienceGroupIds, audienceMemberIds] = useWatch({
    control,
    name: ['audienceAll', 'audienceGroupIds', 'audienceMemberIds'],
  });
  return { audienceAll, audienceGroupIds, audienceMemberIds, toChosenPeople: audienceMemberIds.length > 0 };
}

/** The people whom an audience holds right now: their `query`, its `counts`, and a `summary` in words. */
export function useRecipients({ audienceAll, audienceGroupIds, audienceMemberIds }) {
  const { t } = useTranslation();
  const query = useAudiencePreviewInfiniteQuery({
    communityId: useCommunity().communityId,
    // Copies, as the store freezes them and the form owns these.
    ...(audienceAll
      ? { audienceAll }
      : { audienceGroupIds: [...audienceGroupIds].sort(), audienceMemberIds: [...audienceMemberIds] }),
  });
  const counts = query.currentData?.pages[0];
  const uncounted = query.isError ? 'composer.notCounted' : 'composer.counting';
  return {
    query,
    counts,
    summary: counts ? t('composer.reach', { count: counts.recipients }) : t(uncounted),
  };
}
