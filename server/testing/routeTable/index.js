import { fullPath, routeKey } from '../../platform/http/routes.js';
import { formWith } from '../uploads.js';
import { ROWS } from './rows.js';
import { createScene } from './scene.js';

export const keyOf = (route) => route.name ?? routeKey(route);

/** A sound request to a route or socket event, as `{params, query, body, file}`. */
export async function requestFor(route, scene, caller) {
  const [, build] = ROWS[keyOf(route)];
  const request = { params: {}, query: {}, ...(await build?.(scene, caller)) };
  for (const [, name] of route.name ? [] : fullPath(route).matchAll(/:(\w+)/g))
    request.params[name] ??= await scene[name];
  return request;
}

export function send(route, caller, { params, query, body, file, headers }) {
  const path = fullPath(route).replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const plain = route.isPage && body ? new URLSearchParams(body) : body;
  const content = file === undefined ? plain : formWith(file, { field: route.upload, fields: body });
  return caller[route.method](`${path}?${new URLSearchParams(query)}`, content, headers);
}

/** The most trusted role that may use a route. */
export const allowedRole = (route) =>
  Object.entries(ROWS[keyOf(route)][0]).findLast(([, status]) => status < 300)[0];

/** A scene in a new community of a test server. */
export async function freshScene(server) {
  const mailFrom = (cause, address) => cause().then(async () => (await server.gateways.next(address)).text);
  return createScene(
    { ...server, mailFrom },
    await server.addCommunity({ groups: ['1年1組', '1年2組', '役員'] }),
  );
}
