import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { landingCommunity } from '../../domain/landing';
import { itemsOf } from '../../store/api';
import { remembered, selectRemembered } from '../../store/communityMemory';
import { useMyInvitesQuery } from '../../store/invites';

/** Route params for a picker that was asked for, and so stays after a reload. */
export const STAY_ON_PICKER = { list: '1' };

const isSettled = ({ isFetching, isUninitialized }) => !isFetching && !isUninitialized;

/** For the picker, which lies under every other screen: when the app starts there, goes on to the feed. */
export function useLanding(communities) {
  const navigation = useNavigation();
  const store = useStore();
  const isFocused = useIsFocused();
  const invites = useMyInvitesQuery();
  const isDecided = useRef(Boolean(useRoute().params?.list));
  const openId = useNavigationState(({ routes, index }) => routes[index].params?.communityId);

  useEffect(() => {
    if (openId) store.dispatch(remembered({ communityId: openId, key: 'openedAt', value: Date.now() }));
  }, [openId, store]);

  useEffect(() => {
    if (!isFocused) isDecided.current = true;
    if (isDecided.current || ![communities, invites].every(isSettled)) return;
    isDecided.current = true;
    const community = landingCommunity({
      communities: itemsOf(communities.data),
      inviteCount: invites.data?.items.length,
      openedAt: (id) => selectRemembered(store.getState(), id, 'openedAt'),
    });
    if (community) navigation.navigate('Community', { communityId: community.id });
  }, [communities, invites, isFocused, navigation, store]);
}
