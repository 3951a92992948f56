import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { apiUrl, requestHeaders } from '../../store/request';
import { selectToken } from '../../store/session';

/** An image's `source` for a photo at `url` under the community. */
export function useStoredSource(url) {
  const { communityId } = useCommunity();
  const token = useSelector(selectToken);
  // The web fetches the picture again for each new source object.
  return useMemo(
    () => ({ uri: apiUrl(communityId, url), headers: requestHeaders(token) }),
    [communityId, url, token],
  );
}
