import { AppState } from 'react-native';

/** A phone drops sockets in the background, so returning to the app is the moment to reconnect. */
export function watchNetwork({ onMaybeBack }) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && onMaybeBack());
  return () => subscription.remove();
}
