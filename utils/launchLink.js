import { addEventListener, getLinkingURL } from 'expo-linking';

let latest = getLinkingURL() ?? '';
addEventListener('url', ({ url }) => (latest = url));

/** The link that last opened the app, also one that arrived while sign-in was showing. */
export const launchLink = () => latest;

/** For when the link's screen is showing. Reading must not use it up, since React may discard that render. */
export const forgetLink = () => (latest = '');

/** Has the next sign-in lead to this path. */
export const keepLink = (path) => (latest = `ccn:/${path}`);

/** Starts the app afresh at `path`. `remount` draws the screens anew. */
export function relaunchAt(path, remount) {
  keepLink(path);
  remount();
}
