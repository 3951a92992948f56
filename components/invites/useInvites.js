import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCommunity } from '../../context/CommunityContext';
import { itemsOf } from '../../store/api';
import { useInvitesInfiniteQuery, useInviteSummaryQuery } from '../../store/invites';

const POLL_MS = 1500;

/** The invite list and its counts. They are polled while messages go out, which spares a socket event for each. */
export function useInvites(filter) {
  const { communityId } = useCommunity();
  const isFocused = useIsFocused();
  const query = useInvitesInfiniteQuery({ communityId, ...filter });
  const { currentData: summary, refetch: recount } = useInviteSummaryQuery({ communityId });
  const isSending = summary?.sending > 0 || itemsOf(query.currentData).some(({ sending }) => sending);

  const refresh = useEffectEvent(() => {
    query.refetch();
    recount();
  });
  useEffect(() => {
    if (!isSending || !isFocused) return undefined;
    const timer = setInterval(() => refresh(), POLL_MS);
    return () => clearInterval(timer);
  }, [isSending, isFocused]);

  return { query, summary };
}
