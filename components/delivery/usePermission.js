import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { readPermission } from '../../utils/notify';

let permission = null;
const listeners = new Set();

export async function refreshPermission() {
  permission = await readPermission();
  listeners.forEach((listener) => listener());
}

// The user may have changed it in the system's settings while away.
function subscribe(listener) {
  const returning = AppState.addEventListener('change', refreshPermission);
  listeners.add(listener);
  refreshPermission();
  return () => {
    returning.remove();
    listeners.delete(listener);
    if (listeners.size === 0) permission = null;
  };
}

/** What `readPermission` gives, kept current; null until it is known. */
export const usePermission = () => useSyncExternalStore(subscribe, () => permission);
