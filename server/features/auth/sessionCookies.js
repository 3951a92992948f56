import cookie from 'cookie';
import { LIMITS } from '../../../domain/limits.js';
import { READABLE_COOKIE } from '../../../domain/sessionCookie.js';
import { DAY_MS } from '../../../domain/time.js';
import { bearerTokenOf, sessionIsLive } from '../../platform/access.js';
import { digest } from '../../platform/secrets.js';

// Safari erases what scripts have stored after a week without a visit, but not cookies that a server has set.
// Two of them hold half of the token each. One is hidden from scripts. The app can see the other, so it knows when
// to ask for the token back, and can erase it when it signs out offline. No route takes them in place of the token.
const HIDDEN_COOKIE = 'ccn_session';

const cookiesFor = ({ PUBLIC_URL }) => {
  const options = { sameSite: 'strict', secure: PUBLIC_URL.startsWith('https:') };
  return [
    [HIDDEN_COOKIE, { ...options, path: '/api/auth', httpOnly: true }],
    [READABLE_COOKIE, { ...options, path: '/' }],
  ];
};

function tokenInCookies(req) {
  const { [HIDDEN_COOKIE]: first = '', [READABLE_COOKIE]: second = '' } = cookie.parse(
    req.headers.cookie ?? '',
  );
  return first + second;
}

function clearCookies({ config, res }) {
  for (const [name, options] of cookiesFor(config)) res.clearCookie(name, options);
}

export function setSessionCookies({ config, req, res }) {
  const token = bearerTokenOf(req);
  const halves = [token.slice(0, token.length / 2), token.slice(token.length / 2)];
  cookiesFor(config).forEach(([name, options], index) =>
    res.cookie(name, halves[index], { ...options, maxAge: LIMITS.sessionIdleDays * DAY_MS }),
  );
}

export async function readSessionCookies(context) {
  const { db, req } = context;
  if (['cross-site', 'same-site'].includes(req.get('Sec-Fetch-Site'))) return undefined;
  const token = tokenInCookies(req);
  const userId = await db.value(
    `SELECT user_id FROM sessions s WHERE token_hash = $1 AND ${sessionIsLive('s')}`,
    [digest(token)],
  );
  return userId ? { token, userId } : clearCookies(context);
}

/** A shared computer's tab may stand beside another person's sign-in, whose cookies stay. */
export function clearOwnCookies(context) {
  if (tokenInCookies(context.req) === bearerTokenOf(context.req)) clearCookies(context);
}
