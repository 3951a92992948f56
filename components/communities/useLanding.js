import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { itemsOf } from '../../store/api';

// A saved copy counts, so a return visit does not wait for the network.
const isSettled = ({ data, isError }) => data !== undefined || isError;

/**
 * When the app starts on the picker with one community and no invite to show, goes on to that community.
 * Gives whether the picker has been looked at, which most visits never do.
 */
export function useLanding(communities, invites) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [stage, setStage] = useState(useRoute().params?.list ? 'seen' : 'landing');

  const isChoosing = stage === 'landing' && isFocused && [communities, invites].every(isSettled);
  const [only, another] = itemsOf(communities.data);
  const onwardId = isChoosing && !another && !invites.data?.items.length && only?.id;
  if (stage === 'landing' && !isFocused) setStage('passed');
  if ((isChoosing && !onwardId) || (stage === 'passed' && isFocused)) setStage('seen');

  useEffect(() => {
    if (onwardId) navigation.navigate('Community', { communityId: onwardId });
  }, [onwardId, navigation]);
  return stage === 'seen';
}
