import Toast from 'react-native-toast-message';
import { i18n } from './i18n';

/** Refusals arrive worded for the user; anything else thrown is not fit to show. */
export const messageOf = (error) =>
  error?.status === undefined ? i18n.t('errors.unexpected') : error.message;

let latest = { endsAt: 0 };

function show(toast, visibilityTime) {
  latest = { toast, endsAt: Date.now() + visibilityTime };
  Toast.show({ ...toast, visibilityTime });
}

export const showSuccess = (text1) => show({ type: 'success', text1 }, 4000);

/** For news that is no fault and that nobody asked for, so it stays as long as a refusal. */
export const showNews = (text1) => show({ type: 'success', text1 }, 7000);

export const showError = (error) => show({ type: 'error', text1: messageOf(error) }, 7000);

/** Takes down the toast of an `error` that has since been put right, unless another has replaced it. */
export function hideError(error) {
  if (latest.endsAt < Date.now() || latest.toast.text1 !== messageOf(error)) return;
  latest = { endsAt: 0 };
  Toast.hide();
}

/** Shows the latest toast again for the rest of its time. */
export function resumeToast() {
  const timeLeft = latest.endsAt - Date.now();
  if (timeLeft > 0) show(latest.toast, timeLeft);
}
