import { READABLE_COOKIE } from '../domain/sessionCookie';
import { lastingArea, tabArea } from './browserStorage';

export const TOKEN_KEY = 'ccn.token';

export const isSharedComputer = () => tabArea.getItem(TOKEN_KEY) !== null;

export const readToken = () => (tabArea.getItem(TOKEN_KEY) ?? lastingArea.getItem(TOKEN_KEY)) || null;

export function saveToken(token, { sharedComputer }) {
  tabArea.removeItem(TOKEN_KEY);
  (sharedComputer ? tabArea : lastingArea).setItem(TOKEN_KEY, token);
}

const readableCookie = () => document.cookie.match(`(?:^|; )${READABLE_COOKIE}=([^;]+)`)?.[1];

export const wantsSessionCookies = () => !isSharedComputer();

export const hasSessionCookies = () => wantsSessionCookies() && Boolean(readableCookie());

export function forgetToken(token) {
  // It holds the token's second half. Without it the session cannot come back, even if the server was never told.
  if (token?.endsWith(readableCookie())) document.cookie = `${READABLE_COOKIE}=; Path=/; Max-Age=0`;
  // The blank keeps the tab marked as shared, so what waits for the user's return stays in the tab too.
  if (isSharedComputer()) tabArea.setItem(TOKEN_KEY, '');
  // Another tab may have signed in since.
  else if (lastingArea.getItem(TOKEN_KEY) === token) lastingArea.removeItem(TOKEN_KEY);
}
