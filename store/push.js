import { addListener, nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { dismissNotifications } from '../utils/notify';
import { membershipLost } from './communityMemory';
import { deliveryApi } from './delivery';
import { signedOut } from './session';

/** The app's half of the PushService. The local version has no vendor to issue a token, so it makes one up. */
export const PushService = {
  register: () =>
    deliveryApi.endpoints.registerPushToken.initiate(
      { token: `local:${nanoid()}`, platform: Platform.OS },
      { track: false },
    ),
};

/** Dispatching this gives the function that stops listening. */
export const dismissWhenAccessEnds = () =>
  addListener({
    predicate: (action) => signedOut.match(action) || membershipLost.match(action),
    effect: (action) =>
      dismissNotifications((shown) => signedOut.match(action) || shown.communityId === action.payload),
  });
