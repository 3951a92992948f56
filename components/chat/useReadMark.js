import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { itemsOf } from '../../store/api';
import { useMarkRoomReadMutation, watchRoom } from '../../store/chat';
import { useIsOffline } from '../../store/connection';

const isAppInSight = () => AppState.currentState !== 'background';

/** Marks what a room shows as read when it comes into sight and when it goes out of it, but not for each message. */
export function useReadMark(roomId, history) {
  const { communityId } = useCommunity();
  const store = useStore();
  const [markRead] = useMarkRoomReadMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [openedAt] = useState(Date.now);
  // Until the server has answered, only the device's copy shows.
  const isLoaded = history.status === 'fulfilled' && history.fulfilledTimeStamp >= openedAt;

  const mark = useEffectEvent(() => {
    const [newest] = itemsOf(history.currentData);
    if (newest) markRead({ communityId, roomId, position: newest.position });
  });

  useEffect(() => {
    if (!isLoaded || !isFocused || isOffline) return;
    if (isAppInSight()) mark();
    const subscription = AppState.addEventListener('change', () => mark());
    return () => {
      subscription.remove();
      // Going offline and signing out end up here too.
      if (store.getState().connection === 'online' && isAppInSight()) mark();
    };
  }, [isLoaded, isFocused, isOffline, store]);
}

/** Keeps "read by" live on every loaded message. */
export function useLiveReadCounts(roomId, history) {
  const fromPosition = itemsOf(history.currentData).at(-1)?.position;
  useEffect(() => watchRoom({ roomId, fromPosition }), [roomId, fromPosition]);
}
