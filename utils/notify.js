import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { html } from './html';
import { i18n } from './i18n';

/** notifee throws when it is loaded without its native half, and no failure of it may stop the app. */
async function withNotifee(work, otherwise) {
  try {
    const { default: notifee, ...constants } = await import('@notifee/react-native');
    return await work(notifee, constants);
  } catch {
    return otherwise;
  }
}

const permissionFrom = (method) =>
  withNotifee(async (notifee, { AuthorizationStatus: { NOT_DETERMINED, DENIED } }) => {
    const { authorizationStatus } = await notifee[method]();
    return { [NOT_DETERMINED]: 'default', [DENIED]: 'denied' }[authorizationStatus] ?? 'granted';
  }, 'unavailable');

/** Gives `granted`, `denied`, `default` (not asked yet) or `unavailable`. */
export const readPermission = () => permissionFrom('getNotificationSettings');

export const askPermission = () => permissionFrom('requestPermission');

/** Android reports "denied" before it has ever asked, so asking comes before the settings. */
export async function undoDenial() {
  if ((await askPermission()) === 'denied') await openSettings();
}

// On Android, notifee reads titles and bodies as HTML.
const asPlainText = (text) => (Platform.OS === 'android' ? html`${text}`.source : text);

/** A later notification about the same post replaces the earlier one. */
export const showNotification = ({ title, body, communityId, postId, urgent }) =>
  withNotifee(async (notifee, { AndroidImportance }) => {
    const channelId = urgent ? 'urgent' : 'posts';
    await notifee.createChannel({
      id: channelId,
      name: i18n.t(`notifications.channels.${channelId}`),
      importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: postId,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { communityId, postId },
      // app.config.js adds the icon. Android would draw the launcher's as a blank square.
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  });

/** Takes away the shown notifications whose `{communityId, postId}` matches. */
export const dismissNotifications = (matches) =>
  withNotifee(async (notifee) => {
    for (const { id, notification } of await notifee.getDisplayedNotifications())
      if (matches(notification.data)) await notifee.cancelNotification(id);
  });

/** Calls `open({communityId, postId})` for each tap, and for the one that started the app, until stopped. */
export function watchTaps(open) {
  let isWatching = true;
  const tapped = (detail) => isWatching && detail?.notification && open(detail.notification.data);
  const started = withNotifee((notifee, { EventType }) => {
    const hear = async ({ type, detail }) => type === EventType.PRESS && tapped(detail);
    notifee.onBackgroundEvent(hear);
    return notifee.onForegroundEvent(hear);
  });
  withNotifee(async (notifee) => tapped(await notifee.getInitialNotification()));
  return () => {
    isWatching = false;
    started.then((stop) => stop?.());
  };
}
