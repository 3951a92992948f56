import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { itemsOf } from '../../store/api';

// A saved copy counts, so a return visit does not wait for the network.
const isSettled = ({ data, isError }) => data !== undefined || isError;

/** When the app starts on the picker with one community and no invite to show, goes on to that community. */
export function useLanding(communities, invites) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDecided = useRef(Boolean(useRoute().params?.list));

  useEffect(() => {
    if (!isFocused) isDecided.current = true;
    if (isDecided.current || ![communities, invites].every(isSettled)) return;
    isDecided.current = true;
    const [only, another] = itemsOf(communities.data);
    if (only && !another && !invites.data?.items.length)
      navigation.navigate('Community', { communityId: only.id });
  }, [communities, invites, isFocused, navigation]);
}
