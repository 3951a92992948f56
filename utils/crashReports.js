import { captureException, getClient, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A browser names the page as a frame's file when it knows no better, and that address may hold a token.
const isInBundle = ({ filename, colno }) => colno !== undefined && /\.(js|jsbundle|bundle)$/.test(filename);

/** Built up rather than scrubbed, so nothing that the SDK adds gets through. A message may quote anything. */
const withoutPersonalData = ({ event_id, timestamp, level, platform, release, environment, exception }) => ({
  event_id,
  timestamp,
  level,
  platform,
  release,
  environment,
  tags: { os: Platform.OS },
  exception: {
    values: exception?.values.map(({ type, stacktrace }) => ({
      type,
      stacktrace: { frames: stacktrace?.frames?.filter(isInBundle) },
    })),
  },
});

/** From now on unhandled errors go to Sentry. So does `caught`, which it could not see for itself. */
export function reportCrashes(dsn, caught) {
  if (!getClient()) {
    init({
      dsn,
      release: Constants.expoConfig.version,
      beforeSend: withoutPersonalData,
      // The native SDKs bypass `beforeSend`, and send an id of the device.
      enableNative: false,
      enableNativeNagger: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
    });
  }
  if (caught) captureException(caught);
}
