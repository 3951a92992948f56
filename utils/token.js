import * as SecureStore from 'expo-secure-store';

const KEY = 'ccn.token';

// What the keystore refused to take, which then holds until the app is closed.
let unsaved;

/** Null when nobody is signed in, and undefined when the keystore fails, as a locked or restored phone's may. */
export function readToken() {
  try {
    return unsaved === undefined ? SecureStore.getItem(KEY) : unsaved;
  } catch {
    return undefined;
  }
}

const remember = (token, write) =>
  write.then(
    () => (unsaved = undefined),
    () => (unsaved = token),
  );

export const saveToken = (token) => remember(token, SecureStore.setItemAsync(KEY, token));
export const forgetToken = () => remember(null, SecureStore.deleteItemAsync(KEY));

// Nothing erases a phone's keystore, so it needs no cookies.
export const wantsSessionCookies = () => false;
export const hasSessionCookies = () => false;
