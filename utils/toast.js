import Toast from 'react-native-toast-message';
import { i18n } from './i18n';

/** Refusals arrive worded for the user; anything else thrown is not fit to show. */
export const messageOf = (error) =>
  error?.status === undefined ? i18n.t('errors.unexpected') : error.message;

export const showSuccess = (text1) => Toast.show({ type: 'success', text1 });

export const showError = (error) =>
  Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 7000 });
