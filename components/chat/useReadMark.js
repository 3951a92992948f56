import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { useMarkRoomReadMutation } from '../../store/chat';
import { useIsOffline } from '../../store/connection';

const isAppInSight = () => AppState.currentState !== 'background';

/** Marks a room read when it comes into sight and when it goes out of it, but not for each message. */
export function useReadMark(roomId) {
  const { communityId } = useCommunity();
  const store = useStore();
  const [markRead] = useMarkRoomReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!roomId || !isFocused || isOffline) return;
    const mark = () => markRead({ communityId, roomId });
    if (isAppInSight()) mark();
    const subscription = AppState.addEventListener('change', mark);
    return () => {
      subscription.remove();
      // Going offline and signing out end up here too.
      if (store.getState().connection === 'online' && isAppInSight()) mark();
    };
  }, [communityId, roomId, isFocused, isOffline, markRead, store]);
}
