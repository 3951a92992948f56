import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { useMarkRoomReadMutation } from '../../store/chat';
import { useIsOffline } from '../../store/connection';

/** Marks a room read on opening it, on returning to the app and on leaving it, but not for each message. */
export function useReadMark(roomId) {
  const { communityId } = useCommunity();
  const store = useStore();
  const [markRead] = useMarkRoomReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!roomId || !isFocused || isOffline) return;
    const mark = () => AppState.currentState !== 'background' && markRead({ communityId, roomId });
    mark();
    const subscription = AppState.addEventListener('change', mark);
    return () => {
      subscription.remove();
      // Going offline and signing out end up here too.
      if (store.getState().connection === 'online') mark();
    };
  }, [communityId, roomId, isFocused, isOffline, markRead, store]);
}
