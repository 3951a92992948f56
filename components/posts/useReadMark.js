import { useEffect } from 'react';
import { useIsOffline } from '../../store/connection';
import { useMarkPostReadMutation } from '../../store/posts';

/** Marks a post as read once it is on screen, or as soon as the connection is back. */
export function useReadMark(post) {
  const [markRead] = useMarkPostReadMutation();
  const isOffline = useIsOffline();
  const { communityId, id: postId, targeted } = post ?? {};
  useEffect(() => {
    if (targeted && !isOffline) markRead({ communityId, postId });
  }, [communityId, postId, targeted, isOffline, markRead]);
}
