import cookie from 'cookie';
import { digest, mintToken } from '../../platform/secrets.js';

// A link may be forwarded, so a saved answer belongs to the browser that gave it, known by a random key.
// A browser without the cookie gets a key in its form. A double press, whose first reply is lost, then still
// carries the same key, and so does the next form in a browser that keeps no cookies.

const COOKIE = 'ccn_browser';
const LONGEST_COOKIE_MS = 400 * 86_400_000;

const ifWellFormed = (key) => (/^[\w-]{32}$/.test(key) ? key : undefined);

export const isCrossSite = (req) => req.get('Sec-Fetch-Site') === 'cross-site';

/** Gives `{hash, formKey, remember()}`. `formKey`, if there is one, must go into the page's forms as `browser`. */
export function identifyBrowser({ config, req, res }, form) {
  const kept = ifWellFormed(cookie.parse(req.headers.cookie ?? '')[COOKIE]);
  const key = kept ?? ifWellFormed(form.get('browser')) ?? mintToken();
  return {
    hash: digest(key),
    formKey: kept ? undefined : key,
    remember() {
      // Another site's form could plant a key that its author knows.
      if (isCrossSite(req)) return;
      res.cookie(COOKIE, key, {
        path: '/r',
        httpOnly: true,
        sameSite: 'lax',
        secure: config.PUBLIC_URL.startsWith('https:'),
        maxAge: LONGEST_COOKIE_MS,
      });
    },
  };
}
