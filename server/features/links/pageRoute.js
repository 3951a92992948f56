import compression from 'compression';
import express from 'express';
import { LIMITS, MB } from '../../../domain/limits.js';
import { LANGUAGES } from '../../../locales/options.js';
import { errorReply } from '../../platform/errorReply.js';
import { translator } from '../../platform/translate.js';
import { isCrossSite } from './browserKey.js';
import { refusalPage } from './pages/layout.js';
import { typedTextsIn } from './postedAnswers.js';

const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
};

// Ten children's forms of twenty texts each, with every character escaped, stay under twice the API's limit.
const readText = express.text({ type: 'urlencoded', limit: LIMITS.jsonBytes + MB });
const compress = compression();

/**
 * What every page is drawn with, for the pages under `base`. Its language is the one chosen on the page,
 * or else the browser's, or else the `fallback` in which its mail was written.
 */
export function frameFor(req, base, fallback = LANGUAGES[0]) {
  const chosen = LANGUAGES.find((language) => language === req.query.lang);
  const language = chosen ?? (req.acceptsLanguages(fallback, ...LANGUAGES) || fallback);
  return {
    language,
    t: translator(language),
    urlOf: (page = '', lang = chosen) => `${base}${page}${lang ? `?lang=${lang}` : ''}`,
  };
}

export function sendPage({ req, res }, page, status = 200) {
  res.status(status).type('html');
  compress(req, res, () => res.send(page.source));
}

export const formOf = (req) => new URLSearchParams(req.body ?? '');

const preparePage = () => [
  (req, res, next) => {
    // The app has a screen at an invitation's address too, for accepting it under an account.
    if (req.query.app && req.path.startsWith('/invite/')) return next('route');
    res.set(HEADERS);
    next();
  },
  readText,
];

const drawRefusal =
  ({ log }) =>
  (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const frame = frameFor(req, '');
    const { status, body } = errorReply(error, frame.t, log);
    res.removeHeader('Content-Disposition');
    // Another site's form could put its own words on our page.
    const typed = isCrossSite(req) ? [] : typedTextsIn(formOf(req));
    sendPage({ req, res }, refusalPage(frame, status, body.error.message, typed), status);
  };

/** Makes `{method, path, summary, handle}` the route of a page. It takes no session: what is private is opened by a token in the path. */
export const asPage = (route) => ({
  ...route,
  access: 'public',
  isPage: true,
  readBody: preparePage,
  onError: drawRefusal,
});
