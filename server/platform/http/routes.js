import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import express from 'express';
import { id } from '../../../domain/fields.js';
import { LIMITS } from '../../../domain/limits.js';
import { LANGUAGES } from '../../../locales/options.js';
import { authorize, bearerTokenOf } from '../access.js';
import { found } from '../refusal.js';
import { translator } from '../translate.js';
import { validate } from '../validate.js';
import { sendJson } from './sendJson.js';

const readJson = promisify(express.json({ limit: LIMITS.jsonBytes }));

/** Starts once this turn's queries have left, and gives the body's fault if it has one. */
const readJsonSoon = (req, res) =>
  nextTurn()
    .then(() => readJson(req, res))
    .catch((fault) => fault);

export const languageOf = (req) => req.acceptsLanguages(...LANGUAGES) || LANGUAGES[0];

export function fullPath({ access, path, isPage }) {
  if (isPage) return path;
  return access === 'public' || access === 'user' ? `/api${path}` : `/api/communities/:communityId${path}`;
}

/** A route's short name, such as `GET C/posts`, where `C` is the community. */
export const routeKey = (route) =>
  `${route.method.toUpperCase()} ${fullPath(route)
    .replace('/api', '')
    .replace(/^\/communities\/:communityId/, 'C')}`;

/** A parameter named `…Id` that is not an id can match nothing. */
const checkedParams = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      name.endsWith('Id') ? found(id.safeParse(value).data) : value,
    ]),
  );

/**
 * Mounts `{method, path, access, summary, query, body, readBody, status, handle}`.
 * `access` is `public`, `user`, `member`, `leader` or `admin`; the last three put the path under the community.
 * `readBody` is middleware for bodies other than JSON. What `handle` returns is sent as JSON, nothing
 * as 204, unless it has answered through `res` itself.
 * One that `isPage` stands outside the API, and `onError(services)` gives the middleware that draws its refusals.
 */
export function mountRoute(app, route, services) {
  async function identify(req) {
    if (route.access === 'public') return;
    req.caller = await authorize(services.db, {
      token: bearerTokenOf(req),
      tokenHash: req.linkedTokenHash,
      access: route.access,
      communityId: req.params.communityId,
    });
  }

  // JSON is read while the database looks the caller up. One who is refused hears only that.
  async function admit(req, res, next) {
    const [, bodyFault] = await Promise.all([identify(req), route.body && readJsonSoon(req, res)]);
    next(bodyFault);
  }

  async function answer(req, res) {
    const language = languageOf(req);
    const t = translator(language);
    const params = checkedParams(req.params);
    const query = route.query && validate(route.query, req.query, t);
    const body = route.body && validate(route.body, req.body ?? {}, t);
    const context = Object.assign({ params, query, body, language, t, req, res }, services, req.caller);
    const result = await route.handle(context);
    if (res.headersSent || res.destroyed) return;
    if (result === undefined) res.status(204).end();
    else sendJson(req, res, route.status ?? 200, result);
  }

  // An upload may take minutes, in which its sender may be removed or demoted.
  const checkAgain = (req, res, next) => identify(req).then(() => next());
  const readUpload = route.readBody && [route.readBody(services), checkAgain];
  const steps = [admit, readUpload, answer, route.onError?.(services)];
  app[route.method](fullPath(route), steps.filter(Boolean));
}
