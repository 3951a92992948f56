import { addListener, nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { dismissNotifications, showNotification } from '../utils/notify';
import { membershipLost } from './communityMemory';
import { deliveryApi } from './delivery';
import { signedOut } from './session';
import { onSocketEvent } from './socket';

/** The app's half of the PushService. The local version has no vendor to issue a token, so it makes one up. */
export const PushService = {
  register: () =>
    deliveryApi.endpoints.registerPushToken.initiate(
      { token: `local:${nanoid()}`, platform: Platform.OS },
      { track: false },
    ),
};

onSocketEvent('notification:show', showNotification);

for (const event of ['post:read', 'post:retract'])
  onSocketEvent(event, ({ postId }) => dismissNotifications((shown) => shown.postId === postId));

/** Dispatching this gives the function that stops listening. */
export const dismissWhenAccessEnds = () =>
  addListener({
    predicate: (action) => signedOut.match(action) || membershipLost.match(action),
    effect: (action) =>
      dismissNotifications((shown) => signedOut.match(action) || shown.communityId === action.payload),
  });
