import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { useMarkPostReadMutation } from '../../store/posts';

/**
 * Marks a post as read each time that it comes into view, or as soon as the connection is back.
 * A correction that arrives on a screen left open does not count as read.
 */
export function useReadMark(post) {
  const [markRead] = useMarkPostReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { communityId, id: postId, targeted } = post ?? {};
  useEffect(() => {
    if (!targeted || !isFocused || isOffline) return;
    const mark = (state) => ['background', 'inactive'].includes(state) || markRead({ communityId, postId });
    mark(AppState.currentState);
    const returning = AppState.addEventListener('change', mark);
    return () => returning.remove();
  }, [communityId, postId, targeted, isFocused, isOffline, markRead]);
}
