import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../store/connection';
import { dismissWhenAccessEnds, PushService } from '../../store/push';
import { watchTaps } from '../../utils/notify';
import { usePermission } from './usePermission';

/** Registers this device for push, and opens the post whose notification is tapped. */
export function NotificationRouter() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const permission = usePermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission === 'granted' && !isOffline) dispatch(PushService.register());
  }, [dispatch, permission, isOffline]);
  useEffect(() => dispatch(dismissWhenAccessEnds()), [dispatch]);
  useEffect(
    () =>
      watchTaps(({ communityId, postId }) =>
        navigation.navigate('Community', { communityId, screen: 'Post', initial: false, params: { postId } }),
      ),
    [navigation],
  );
  return null;
}
