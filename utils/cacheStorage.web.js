import { lastingArea, tabArea } from './browserStorage';
import { isSharedComputer, TOKEN_KEY } from './token.web';

const AREAS = [tabArea, lastingArea];

/** Gives a browser storage area the AsyncStorage methods that the app uses. */
const asAsyncStorage = (area) => ({
  getItem: async (key) => area.getItem(key),
  setItem: async (key, value) => area.setItem(key, value),
  removeItem: async (key) => area.removeItem(key),
  getAllKeys: async () => Object.keys(area),
});

export const deviceStorage = asAsyncStorage(lastingArea);

/**
 * Personal data is only ever written beside its own token. So a shared computer's stays in the tab,
 * and a tab whose user has signed out elsewhere has nowhere to write.
 */
export function storageOf(token) {
  const area = token && AREAS.find((candidate) => candidate.getItem(TOKEN_KEY) === token);
  return area ? asAsyncStorage(area) : null;
}

export const vacatedStorages = () => AREAS.filter((area) => !area.getItem(TOKEN_KEY)).map(asAsyncStorage);

export function watchOtherTabs({ onSignedOut, onItemChanged }) {
  window.addEventListener('storage', ({ key }) => {
    // A shared computer's tab has a sign-in of its own.
    if (isSharedComputer()) return;
    // The key is null when the whole area was cleared.
    if (key && key !== TOKEN_KEY) onItemChanged(key, lastingArea.getItem(key));
    else if (lastingArea.getItem(TOKEN_KEY)) window.location.reload();
    else onSignedOut();
  });
}
