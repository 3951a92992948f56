import { addEventListener, getLinkingURL } from 'expo-linking';

let latest = getLinkingURL();
addEventListener('url', ({ url }) => (latest = url));

/** The link that last opened the app, also one that arrived while sign-in was showing. It is given once. */
export function launchLink() {
  const url = latest;
  latest = null;
  return url;
}

/** Starts the app afresh at `path`. `remount` draws the screens anew. */
export function relaunchAt(path, remount) {
  keepLink(path);
  remount();
}

export const waitingLink = () => latest ?? '';

/** Has the next sign-in lead to this path. */
export const keepLink = (path) => (latest = `ccn:/${path}`);
